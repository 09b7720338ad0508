import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';

import type { EventRanking } from '@/api/generated';
import { EmptyView, QueryView, SkeletonList } from '@/components/common';

interface RankingViewProps {
  query: UseQueryResult<EventRanking, unknown>;
  isInset?: boolean;
  children: (ranking: EventRanking) => ReactNode;
}

/** The states of an event's ranking, which the organiser's live scoring switch can hide. */
export default function RankingView(props: RankingViewProps): ReactElement {
  return (
    <QueryView
      {...props}
      skeleton={<SkeletonList variant="rows" />}
      isEmpty={({ isVisible }) => !isVisible}
      empty={
        <EmptyView
          illustration="trophy"
          title="Results come at the end"
          message="Live scoring is off. The ranking appears when the organiser closes the event."
        />
      }
    />
  );
}
