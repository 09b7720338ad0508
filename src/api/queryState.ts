import type { Timestamp } from '@fairpace/domain';

/** The part of a `useQuery` or `useInfiniteQuery` result that selects the state. */
export interface QueryState<Data> {
  dataUpdatedAt: Timestamp;
  data: Data | undefined;
  error: unknown;
  refetch: () => unknown;
}
