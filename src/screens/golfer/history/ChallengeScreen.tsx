import type { ReactElement } from 'react';

import { ChallengeView, FlightRankingCard } from '@/components/challenge';
import { QueryView } from '@/components/common';
import { Screen } from '@/components/layout';
import { useRoundCourse } from '@/hooks/history/useRoundCourse';
import { useRoundScorecard } from '@/hooks/history/useRoundScorecard';
import { useRoundSummary } from '@/hooks/history/useRoundSummary';
import { useCloseScreen } from '@/hooks/navigation/useCloseScreen';
import type { RootScreenProps } from '@/navigation/types';

/** The Challenge card that a round's summary opens. */
export default function ChallengeScreen({ route }: RootScreenProps<'Challenge'>): ReactElement {
  const { roundId } = route.params;
  const query = useRoundSummary(roundId);
  const scorecard = useRoundScorecard(roundId).data;
  const nines = useRoundCourse(roundId)?.nines;
  const closeScreen = useCloseScreen();

  if (!query.data) {
    return (
      <Screen title="Fairway challenge" onBack={closeScreen}>
        <QueryView query={query} onBack={closeScreen}>
          {() => null}
        </QueryView>
      </Screen>
    );
  }
  const { flightId, courseName, event, card } = query.data;
  return (
    <ChallengeView
      flightId={flightId}
      courseName={courseName}
      event={event}
      card={card}
      nines={nines}
      onBack={closeScreen}
    >
      {!event && scorecard && (
        <FlightRankingCard players={scorecard.players} ownRoundId={roundId} />
      )}
    </ChallengeView>
  );
}
