import type { ReactElement } from 'react';

import { Screen } from '@/components/layout';
import {
  describeScorecard,
  SaveStatusChip,
  ScorecardGrid,
  useScoreSheet,
} from '@/components/scorecard';
import { useActiveRound, useRoundPolling } from '@/hooks/useActiveRound';
import { useHasPassed } from '@/hooks/useHasPassed';
import { useScorecard } from '@/hooks/useScorecard';

export default function ScorecardScreen(): ReactElement {
  const { roundId, course, currentHole, progress } = useActiveRound();
  const scorecard = useScorecard();
  const isClosed = useHasPassed(scorecard.editDeadline);
  const { openScoreSheet } = useScoreSheet();
  useRoundPolling('scorecard');

  return (
    <Screen
      title="Scorecard"
      subtitle={describeScorecard(scorecard, roundId, isClosed)}
      trailing={<SaveStatusChip />}
      layout="fixed"
      hasHillFooter
    >
      <ScorecardGrid
        scorecard={scorecard}
        course={course}
        ownRoundId={roundId}
        currentHoleNumber={progress.status === 'finished' ? undefined : currentHole.number}
        onHolePress={openScoreSheet}
      />
    </Screen>
  );
}
