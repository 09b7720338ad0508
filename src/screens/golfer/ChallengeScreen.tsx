import type { ReactElement } from 'react';

import { ChallengeView } from '@/components/challenge';
import { QueryView } from '@/components/common';
import { Screen } from '@/components/layout';
import { useRoundSummary } from '@/hooks/useRoundSummary';
import type { RootScreenProps } from '@/navigation/types';

/** The Challenge card that a round's summary opens. */
export default function ChallengeScreen({
  navigation,
  route,
}: RootScreenProps<'Challenge'>): ReactElement {
  const query = useRoundSummary(route.params.roundId);
  const goBack = (): void => navigation.goBack();

  if (!query.data) {
    return (
      <Screen title="Fairway challenge" onBack={goBack}>
        <QueryView query={query} onBack={goBack}>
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
      onBack={goBack}
    />
  );
}
