import { type ReactElement, useState } from 'react';

import { QueryView, SkeletonList } from '@/components/common';
import { Screen } from '@/components/layout';
import {
  describeScorecard,
  SaveStatusChip,
  ScorecardGrid,
  ScoreSheet,
} from '@/components/scorecard';
import { useHasPassed } from '@/hooks/useHasPassed';
import { useRoundScorecard } from '@/hooks/useRoundSummary';
import type { RootScreenProps } from '@/navigation/types';

export default function PastScorecardScreen({
  navigation,
  route,
}: RootScreenProps<'PastScorecard'>): ReactElement {
  const { roundId } = route.params;
  const query = useRoundScorecard(roundId);
  const isClosed = useHasPassed(query.data?.editDeadline ?? null);
  const [holeNumber, setHoleNumber] = useState<number | null>(null);
  const goBack = (): void => navigation.goBack();

  return (
    <Screen
      title="Scorecard"
      subtitle={query.data && describeScorecard(query.data, roundId, isClosed)}
      trailing={query.data && !isClosed && <SaveStatusChip />}
      layout="fixed"
      onBack={goBack}
    >
      <QueryView query={query} skeleton={<SkeletonList variant="rows" />} onBack={goBack} isInset>
        {(scorecard) => (
          <>
            <ScorecardGrid scorecard={scorecard} ownRoundId={roundId} onHolePress={setHoleNumber} />
            {holeNumber !== null && (
              <ScoreSheet
                scorecard={scorecard}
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
