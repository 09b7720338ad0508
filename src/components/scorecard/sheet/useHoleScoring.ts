import { CLEARED_SCORE, type HoleScore, type ScoreChanges } from '@fairpace/domain';
import { useState } from 'react';

import { useServices } from '@/hooks/common/useServices';
import { useFlightActions } from '@/hooks/activeFlight/useActiveFlight';

import type { PlayerScore } from '../playerColumns';
import { getRecordedFairway } from '../scoreWording';
import { advanceCursor, choosePlayer, findStrokesPlayer, INITIAL_CURSOR } from './scoreCursor';

export type Strokes = NonNullable<ScoreChanges['strokes']>;

interface HoleScoring {
  /** Undefined while every player has a score and none is chosen. */
  strokesPlayer: PlayerScore | undefined;
  detailsPlayer: PlayerScore | undefined;
  /** True from the hole's last score until the next tap, unless details are likely to follow. */
  isAutoClosing: boolean;
  hasSaveFailed: boolean;
  selectPlayer: (player: PlayerScore) => void;
  saveStrokes: (player: PlayerScore, strokes: Strokes) => void;
  saveChanges: (player: PlayerScore, changes: ScoreChanges) => void;
  clearScore: (player: PlayerScore) => void;
  /** Restores the score that the last tap replaced or cleared. */
  undoChange: (() => void) | undefined;
}

/** The changes that give a hole `score` again. */
function toScoreChanges({ status, strokes, putts, fairway, penalties }: HoleScore): ScoreChanges {
  const holedStrokes = status === 'holed' ? strokes : null;
  return { strokes: status === 'picked_up' ? status : holedStrokes, putts, fairway, penalties };
}

function hasRecordedDetails({ scores }: PlayerScore): boolean {
  return scores.some((score) => score.putts !== null || getRecordedFairway(score) !== null);
}

/** The state of the score sheet for one hole. Each tap is saved as it is made. */
export function useHoleScoring(
  flightId: string,
  players: PlayerScore[],
  expectsDetails: boolean,
): HoleScoring {
  const { feedback, crashReporter } = useServices();
  const { saveScore } = useFlightActions();
  const [cursor, setCursor] = useState(INITIAL_CURSOR);
  const [replacedScore, setReplacedScore] = useState<PlayerScore>();
  const [isAutoClosing, setIsAutoClosing] = useState(false);
  const [hasSaveFailed, setHasSaveFailed] = useState(false);

  const strokesPlayer = findStrokesPlayer(cursor, players);
  // The selected player can leave the flight while the sheet is open.
  const cursorPlayer = players.find(({ card }) => card.roundId === cursor.roundId);

  function selectPlayer({ card }: PlayerScore): void {
    setIsAutoClosing(false);
    setCursor((current) => choosePlayer(current, card.roundId));
  }

  function saveChanges(player: PlayerScore, changes: ScoreChanges): void {
    feedback.confirmSelection();
    setIsAutoClosing(false);
    setHasSaveFailed(false);
    setReplacedScore(undefined);
    saveScore(flightId, player.card, player.score.holeNumber, changes).catch((error: unknown) => {
      crashReporter.reportError(error);
      setHasSaveFailed(true);
      selectPlayer(player);
    });
  }

  function saveStrokes(player: PlayerScore, strokes: Strokes): void {
    const { card, score } = player;
    saveChanges(player, { strokes });
    const nextCursor = advanceCursor(cursor, card.roundId);
    const isLastScore = score.status === 'unscored' && !findStrokesPlayer(nextCursor, players);
    const areDetailsExpected = hasRecordedDetails(player) || expectsDetails;
    if (score.status !== 'unscored') setReplacedScore(player);
    setCursor(nextCursor);
    setIsAutoClosing(isLastScore && !areDetailsExpected);
  }

  function clearScore(player: PlayerScore): void {
    saveChanges(player, CLEARED_SCORE);
    setReplacedScore(player);
    selectPlayer(player);
  }

  function restoreScore({ card, score }: PlayerScore): void {
    const player = players.find((candidate) => candidate.card.roundId === card.roundId);
    if (!player) return;
    saveChanges(player, toScoreChanges(score));
    if (score.status !== 'unscored') setCursor(advanceCursor(cursor, card.roundId));
  }

  return {
    strokesPlayer,
    detailsPlayer: cursorPlayer ?? strokesPlayer ?? players[0],
    isAutoClosing,
    hasSaveFailed,
    selectPlayer,
    saveStrokes,
    saveChanges,
    clearScore,
    undoChange:
      replacedScore && replacedScore.card.roundId === cursor.roundId
        ? () => restoreScore(replacedScore)
        : undefined,
  };
}
