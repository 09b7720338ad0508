import type { ReactElement } from 'react';

import { Column, QueryView, Skeleton } from '@/components/common';
import { Screen } from '@/components/layout';
import { SummaryActions, SummaryCards, SummaryHero } from '@/components/summary';
import { useRoundSummary } from '@/hooks/history/useRoundSummary';
import { useSyncStatus } from '@/hooks/outbox/useSyncStatus';
import type { RootScreenProps } from '@/navigation/types';

const SKELETON = (
  <Column gap="md">
    <Skeleton width={160} height={72} radius="banner" />
    <Skeleton height={136} radius="card" />
    <Skeleton height={248} radius="card" />
    <Skeleton height={56} radius="card" />
  </Column>
);

export default function RoundSummaryScreen({
  navigation,
  route,
}: RootScreenProps<'RoundSummary'>): ReactElement {
  const query = useRoundSummary(route.params.roundId);
  const { pendingSummary } = useSyncStatus();
  const goHome = (): void => navigation.popTo('HomeTabs');
  const screenProps = query.data
    ? {
        hero: <SummaryHero summary={query.data} onClose={goHome} />,
        actions: <SummaryActions summary={query.data} />,
      }
    : { title: 'Round summary', onBack: goHome };

  return (
    <Screen {...screenProps}>
      <QueryView
        query={query}
        skeleton={SKELETON}
        onBack={goHome}
        pendingSummary={pendingSummary ?? undefined}
      >
        {(summary) => <SummaryCards summary={summary} />}
      </QueryView>
    </Screen>
  );
}
