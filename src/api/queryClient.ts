import { MS_PER_SECOND } from '@fairpace/domain';
import { QueryClient } from '@tanstack/react-query';

import { getErrorResponse } from './errors';

/** The `refetchInterval` of live data. It recovers socket events that were lost. */
export const LIVE_REFETCH_INTERVAL_MS = 30 * MS_PER_SECOND;

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: { retry: (failureCount, error) => failureCount < 1 && !getErrorResponse(error) },
      // The default pauses an offline mutation, which would leave its button busy indefinitely.
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}
