import type { Timestamp } from '@fairpace/domain';

/** The part of a `useQuery` or `useInfiniteQuery` result that selects the state. */
export interface QueryState<Data> {
  dataUpdatedAt: Timestamp;
  data: Data | undefined;
  /** True when `data` is too old to rely on, although no request has failed. */
  isOutdated?: boolean;
  error: unknown;
  /** The list's own footer reports such an error. */
  isFetchNextPageError?: boolean;
  refetch: () => unknown;
}
