import { without } from 'es-toolkit';

import type { PlayerScore } from '../playerColumns';

/**
 * The players that the sheet's controls edit. A strokes tap advances only `strokesRoundId`, so the
 * putts, fairway and penalties that follow it still go to the player who was just scored.
 */
export interface ScoreCursor {
  strokesRoundId: string | undefined;
  detailsRoundId: string | undefined;
  /** The players scored in this sheet. A fast tap can precede the previous edit's disk write. */
  scoredRoundIds: string[];
}

function listUnscoredRoundIds(players: PlayerScore[], scoredRoundIds: string[]): string[] {
  const roundIds = players
    .filter(({ score }) => score.status === 'unscored' && !score.isLocked)
    .map(({ card }) => card.roundId);
  return without(roundIds, ...scoredRoundIds);
}

export function createCursor(players: PlayerScore[]): ScoreCursor {
  const roundId = listUnscoredRoundIds(players, [])[0] ?? players[0]?.card.roundId;
  return { strokesRoundId: roundId, detailsRoundId: roundId, scoredRoundIds: [] };
}

export function moveCursor({ scoredRoundIds }: ScoreCursor, roundId: string): ScoreCursor {
  return {
    strokesRoundId: roundId,
    detailsRoundId: roundId,
    scoredRoundIds: without(scoredRoundIds, roundId),
  };
}

/** Moves the strokes to the next unscored player after `roundId`, and wraps to the first. */
export function advanceCursor(
  cursor: ScoreCursor,
  players: PlayerScore[],
  roundId: string,
): ScoreCursor {
  const scoredRoundIds = [...cursor.scoredRoundIds, roundId];
  const index = players.findIndex(({ card }) => card.roundId === roundId);
  const [nextRoundId = roundId] = listUnscoredRoundIds(
    [...players.slice(index), ...players.slice(0, index)],
    scoredRoundIds,
  );
  return { strokesRoundId: nextRoundId, detailsRoundId: roundId, scoredRoundIds };
}
