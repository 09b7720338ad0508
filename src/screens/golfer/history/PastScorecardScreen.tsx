import { type ReactElement, useState } from 'react';

import { QueryView, SkeletonList } from '@/components/common';
import { Screen } from '@/components/layout';
import {
  describeScorecard,
  SaveStatusChip,
  ScorecardGrid,
  ScoreSheet,
} from '@/components/scorecard';
import { useHasPassed } from '@/hooks/common/useHasPassed';
import { useRoundScorecard } from '@/hooks/history/useRoundScorecard';
import { useCloseScreen } from '@/hooks/navigation/useCloseScreen';
import { useRoundCourse } from '@/hooks/history/useRoundCourse';
import type { RootScreenProps } from '@/navigation/types';

export default function PastScorecardScreen({
  route,
}: RootScreenProps<'PastScorecard'>): ReactElement {
  const { roundId } = route.params;
  const query = useRoundScorecard(roundId);
  const course = useRoundCourse(roundId);
  const isClosed = useHasPassed(query.data?.editDeadline ?? null);
  const [holeNumber, setHoleNumber] = useState<number | null>(null);
  const closeScreen = useCloseScreen();

  return (
    <Screen
      title="Scorecard"
      subtitle={query.data && describeScorecard(query.data, roundId, isClosed)}
      trailing={query.data && !isClosed && <SaveStatusChip />}
      layout="fixed"
      onBack={closeScreen}
    >
      <QueryView
        query={query}
        skeleton={<SkeletonList variant="rows" />}
        onBack={closeScreen}
        isInset
      >
        {(scorecard) => (
          <>
            <ScorecardGrid
              scorecard={scorecard}
              course={course}
              ownRoundId={roundId}
              onHolePress={setHoleNumber}
            />
            {holeNumber !== null && (
              <ScoreSheet
                scorecard={scorecard}
                course={course}
                ownRoundId={roundId}
                holeNumber={holeNumber}
                onHoleChange={setHoleNumber}
                onClose={() => setHoleNumber(null)}
              />
            )}
          </>
        )}
      </QueryView>
    </Screen>
  );
}
