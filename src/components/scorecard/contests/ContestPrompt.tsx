import type { ReactElement } from 'react';

import { useActiveRound } from '@/hooks/rounds/useActiveRound';
import { useScorecard } from '@/hooks/rounds/useScorecard';

import { listPlayerColumns, listPlayerScores } from '../playerColumns';
import ContestNotice from './ContestNotice';

/** Announces the contest on the hole that the open round is playing. */
export default function ContestPrompt(): ReactElement | null {
  const { roundId, currentHole, progress } = useActiveRound();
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
