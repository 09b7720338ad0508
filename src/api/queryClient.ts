import { MS_PER_DAY, MS_PER_SECOND } from '@fairpace/domain';
import { QueryClient } from '@tanstack/react-query';

import { getErrorResponse } from './errors';

declare module '@tanstack/react-query' {
  interface Register {
    /** `isPersisted` keeps the query's data on the device, for a start without signal. */
    queryMeta: { isPersisted?: boolean };
  }
}

/** The `refetchInterval` of live data. It recovers socket events that were lost. */
export const LIVE_REFETCH_INTERVAL_MS = 30 * MS_PER_SECOND;

export const PERSISTED_QUERY_LIFETIME_MS = 21 * MS_PER_DAY;

/** Spread into a query's options to keep its data on the device. */
export const PERSISTED_QUERY_OPTIONS = { meta: { isPersisted: true }, gcTime: Infinity };

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: { retry: (failureCount, error) => failureCount < 1 && !getErrorResponse(error) },
      // The default pauses an offline mutation, which would leave its button busy indefinitely.
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}
