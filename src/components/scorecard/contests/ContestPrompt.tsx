import type { ReactElement } from 'react';

import { useActiveFlight } from '@/hooks/activeFlight/useActiveFlight';
import { useScorecard } from '@/hooks/activeFlight/useScorecard';

import { listPlayerColumns, listPlayerScores } from '../playerColumns';
import ContestNotice from './ContestNotice';

/** Announces the contest on the hole that the open flight is playing. */
export default function ContestPrompt(): ReactElement | null {
  const { roundId, currentHole, progress } = useActiveFlight();
  const scorecard = useScorecard();
  const contest = scorecard.event?.contests.find(
    ({ holeNumber }) => holeNumber === currentHole.number,
  );
  if (!contest || progress.status !== 'playing') return null;
  const players = listPlayerScores(
    listPlayerColumns(scorecard, roundId),
    contest.holeNumber,
  ).filter(({ isPlaying }) => isPlaying);
  return <ContestNotice flightId={scorecard.flightId} contest={contest} players={players} />;
}
