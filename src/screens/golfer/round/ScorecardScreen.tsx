import type { ReactElement } from 'react';

import { Screen } from '@/components/layout';
import {
  describeScorecard,
  SaveStatusChip,
  ScorecardGrid,
  useScoreSheet,
} from '@/components/scorecard';
import { useHasPassed } from '@/hooks/common/useHasPassed';
import { useActiveFlight, useFlightPolling } from '@/hooks/activeFlight/useActiveFlight';
import { useScorecard } from '@/hooks/activeFlight/useScorecard';

export default function ScorecardScreen(): ReactElement {
  const { roundId, course, currentHole, progress } = useActiveFlight();
  const scorecard = useScorecard();
  const isClosed = useHasPassed(scorecard.editDeadline);
  const { openScoreSheet } = useScoreSheet();
  useFlightPolling('scorecard');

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
