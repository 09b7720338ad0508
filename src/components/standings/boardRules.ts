import type { Board, EventHeader } from '@/api/generated';

/** The event's rules with the basis of the board that is shown. */
export function getBoardRules({
  event,
  boards,
  boardIndex,
}: {
  event: EventHeader;
  boards: Board[];
  boardIndex: number;
}): EventHeader {
  return { ...event, rankingBasis: boards[boardIndex]?.basis ?? event.rankingBasis };
}
