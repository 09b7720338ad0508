import { CLEARED_SCORE, type ScoreChanges } from '@fairpace/domain';
import { useState } from 'react';

import { useRoundActions } from '@/hooks/useActiveRound';
import { useServices } from '@/hooks/useServices';

import type { PlayerScore } from '../playerColumns';
import { getRecordedFairway } from '../scoreWording';
import { advanceCursor, createCursor, moveCursor } from './scoreCursor';

export type Strokes = NonNullable<ScoreChanges['strokes']>;

interface HoleScoring {
  strokesPlayer: PlayerScore | undefined;
  detailsPlayer: PlayerScore | undefined;
  /** True from the hole's last score until the next tap, unless details are likely to follow. */
  isAutoClosing: boolean;
  hasSaveFailed: boolean;
  selectPlayer: (player: PlayerScore) => void;
  saveStrokes: (player: PlayerScore, strokes: Strokes) => void;
  saveChanges: (player: PlayerScore, changes: ScoreChanges) => void;
  clearScore: (player: PlayerScore) => void;
}

function hasRecordedDetails({ scores }: PlayerScore): boolean {
  return scores.some((score) => score.putts !== null || getRecordedFairway(score) !== null);
}

/** The state of the score sheet for one hole. Each tap is saved as it is made. */
export function useHoleScoring(
  flightId: string,
  players: PlayerScore[],
  isFairwayEvent: boolean,
): HoleScoring {
  const { feedback, crashReporter } = useServices();
  const { saveScore } = useRoundActions();
  const [cursor, setCursor] = useState(() => createCursor(players));
  const [isAutoClosing, setIsAutoClosing] = useState(false);
  const [hasSaveFailed, setHasSaveFailed] = useState(false);

  // The selected player can leave the flight while the sheet is open.
  function findPlayer(roundId: string | undefined): PlayerScore | undefined {
    return players.find(({ card }) => card.roundId === roundId) ?? players[0];
  }

  function selectPlayer({ card }: PlayerScore): void {
    setIsAutoClosing(false);
    setCursor((current) => moveCursor(current, card.roundId));
  }

  function saveChanges(player: PlayerScore, changes: ScoreChanges): void {
    feedback.confirmSelection();
    setIsAutoClosing(false);
    setHasSaveFailed(false);
    saveScore(flightId, player.card, player.score.holeNumber, changes).catch((error: unknown) => {
      crashReporter.reportError(error);
      setHasSaveFailed(true);
      selectPlayer(player);
    });
  }

  function saveStrokes(player: PlayerScore, strokes: Strokes): void {
    const { card, score } = player;
    saveChanges(player, { strokes });
    const nextCursor = advanceCursor(cursor, players, card.roundId);
    const isLastScore = score.status === 'unscored' && nextCursor.strokesRoundId === card.roundId;
    const areDetailsExpected =
      hasRecordedDetails(player) || (isFairwayEvent && score.fairway !== 'na');
    setCursor(nextCursor);
    setIsAutoClosing(isLastScore && !areDetailsExpected);
  }

  function clearScore(player: PlayerScore): void {
    saveChanges(player, CLEARED_SCORE);
    selectPlayer(player);
  }

  return {
    strokesPlayer: findPlayer(cursor.strokesRoundId),
    detailsPlayer: findPlayer(cursor.detailsRoundId),
    isAutoClosing,
    hasSaveFailed,
    selectPlayer,
    saveStrokes,
    saveChanges,
    clearScore,
  };
}
