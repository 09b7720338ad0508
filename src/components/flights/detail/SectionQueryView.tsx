import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { getErrorMessage } from '@/api/errors';
import { LoadingView, Notice, Skeleton } from '@/components/common';

import SectionMessage from './SectionMessage';

interface SectionQueryViewProps<Item> {
  query: UseQueryResult<Item[], unknown>;
  empty: ReactElement;
  children: (items: Item[]) => ReactElement;
}

/** The states of a small list on a screen whose `QueryView` already shows the offline notice. */
export default function SectionQueryView<Item>({
  query: { data, error, isPaused, refetch },
  empty,
  children,
}: SectionQueryViewProps<Item>): ReactElement {
  if (data) return data.length > 0 ? children(data) : empty;
  if (isPaused)
    return (
      <SectionMessage
        icon="cloud-off-outline"
        text="This will load as soon as you have a connection."
      />
    );
  if (error) {
    return (
      <Notice tone="behind" action={{ label: 'Try again', onPress: refetch }}>
        {getErrorMessage(error)}
      </Notice>
    );
  }
  return (
    <LoadingView>
      <Skeleton width="70%" height={36} radius="banner" />
    </LoadingView>
  );
}
