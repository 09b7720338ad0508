import { getEditDeadline, MS_PER_DAY, type ScoreEntry, type Timestamp } from '@fairpace/domain';

import { ApiError } from '../../errors/apiError.ts';
import type { CardFlight, CardRound } from '../rounds.repository.ts';

/** The client states `editedAt`, so without this limit a card could be changed indefinitely. */
const MAX_DELIVERY_DELAY_DAYS = 30;

export function requireRound<Row>(row: Row | undefined, roundId: string): Row {
  if (row === undefined) throw new ApiError('not_found', `No round has id ${roundId}`);
  return row;
}

/** Null in an open round, and while the event is not closed. */
export function getEventClosedAt({ event }: CardFlight): Timestamp | null {
  return event?.status === 'closed' ? event.closedAt : null;
}

/** Only a removed guest is not. A player who left stays, marked. */
export function isOnScorecard(round: CardRound, flight: CardFlight): boolean {
  return !round.hasLeft || round.userId !== null || flight.event !== null;
}

/** False for a member of a one-ball team whose card another member holds. */
export function holdsCard({
  roundId,
  cardRoundId,
}: {
  roundId: string | null;
  cardRoundId: string | null;
}): boolean {
  return cardRoundId === null || cardRoundId === roundId;
}

/** A participant who left the flight in the app is still ranked, so a partner keeps their score. */
export function isPlaying(round: CardRound, flight: CardFlight): boolean {
  if (round.cardRoundId !== null) return holdsCard(round);
  return flight.event ? round.status === 'active' : !round.hasLeft;
}

export function hasHole(round: CardRound, holeNumber: number): boolean {
  return round.holes.some((hole) => hole.number === holeNumber);
}

export function requireScorableHole(
  flight: CardFlight,
  round: CardRound,
  holeNumber: number,
): void {
  if (flight.event?.status === 'draft')
    throw new ApiError('flight_not_live', `Event ${flight.event.id} has status draft`);
  if (!hasHole(round, holeNumber))
    throw new ApiError(
      'hole_not_in_round',
      `holeNumber ${holeNumber} is not in round ${round.roundId}`,
      { holeNumber },
    );
}

/** Judges an edit by when it was made, so that time without signal costs the golfer nothing. */
export function requireOpenEditWindow(
  flight: CardFlight,
  editedAt: Timestamp,
  now: Timestamp,
): void {
  const editDeadline = getEditDeadline(flight, getEventClosedAt(flight));
  if (editDeadline === null) return;
  if (editedAt > editDeadline)
    throw new ApiError(
      'card_closed',
      `editedAt ${editedAt} is after editDeadline ${editDeadline}`,
      { editDeadline },
    );
  if (now > editDeadline + MAX_DELIVERY_DELAY_DAYS * MS_PER_DAY)
    throw new ApiError(
      'card_closed',
      `The edit arrived more than ${MAX_DELIVERY_DELAY_DAYS} days after editDeadline ${editDeadline}`,
      { editDeadline },
    );
}

export function requireEventNotClosed(flight: CardFlight): void {
  const closedAt = getEventClosedAt(flight);
  if (closedAt !== null)
    throw new ApiError('card_closed', `The event of flight ${flight.id} has status closed`, {
      editDeadline: closedAt,
    });
}

export function requireUnlockedEntry({ correctedAt, holeNumber }: ScoreEntry): void {
  if (correctedAt !== null)
    throw new ApiError(
      'score_locked',
      `The entry of holeNumber ${holeNumber} is locked by a correction`,
      { holeNumber },
    );
}
