import type { Query, QueryClient, QueryKey } from '@tanstack/react-query';

/**
 * Refetches the active queries under `queryKey`. A request in progress may have been answered
 * before the change, so one more follows it. Cancelling it instead would starve a slow connection
 * during a burst of changes.
 */
export async function refetchAfterChange(
  client: QueryClient,
  queryKey: QueryKey,
  predicate?: (query: Query) => boolean,
): Promise<void> {
  const options = { cancelRefetch: false };
  if (client.isFetching({ queryKey, predicate }))
    await client.refetchQueries({ queryKey, predicate, fetchStatus: 'fetching' }, options);
  await client.invalidateQueries({ queryKey, predicate }, options);
}
