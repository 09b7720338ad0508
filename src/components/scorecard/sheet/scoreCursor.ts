import { without } from 'es-toolkit';

import type { PlayerScore } from '../playerColumns';

/** The state from which the players that the sheet's controls edit follow. */
export interface ScoreCursor {
  /** The player just chosen or scored. The putts, fairway and penalties go to them. */
  roundId: string | undefined;
  /** True from a tap on the player's tile until their strokes. Only then do strokes replace a score. */
  isChosen: boolean;
  /** The players scored in this sheet. A fast tap can precede the previous edit's disk write. */
  scoredRoundIds: string[];
}

export const INITIAL_CURSOR: ScoreCursor = {
  roundId: undefined,
  isChosen: false,
  scoredRoundIds: [],
};

export function choosePlayer({ scoredRoundIds }: ScoreCursor, roundId: string): ScoreCursor {
  return { roundId, isChosen: true, scoredRoundIds: without(scoredRoundIds, roundId) };
}

export function advanceCursor({ scoredRoundIds }: ScoreCursor, roundId: string): ScoreCursor {
  return { roundId, isChosen: false, scoredRoundIds: [...scoredRoundIds, roundId] };
}

/**
 * The chosen player, or else the next one without a score. It follows `players`, so a score that
 * arrives from a partner's phone is passed over too.
 */
export function findStrokesPlayer(
  cursor: ScoreCursor,
  players: PlayerScore[],
): PlayerScore | undefined {
  const index = players.findIndex(({ card }) => card.roundId === cursor.roundId);
  if (cursor.isChosen && index >= 0) return players[index];
  return [...players.slice(index + 1), ...players.slice(0, index + 1)].find(
    ({ card, score, isPlaying }) =>
      isPlaying &&
      score.status === 'unscored' &&
      !score.isLocked &&
      !cursor.scoredRoundIds.includes(card.roundId),
  );
}
