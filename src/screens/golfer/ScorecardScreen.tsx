import type { ReactElement } from 'react';

import { Screen } from '@/components/layout';
import {
  describeScorecard,
  SaveStatusChip,
  ScorecardGrid,
  useScoreSheet,
} from '@/components/scorecard';
import { useHasPassed } from '@/hooks/common/useHasPassed';
import { useActiveRound, useRoundPolling } from '@/hooks/rounds/useActiveRound';
import { useScorecard } from '@/hooks/rounds/useScorecard';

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
