import type { QueryState } from '@/api/queryState';

/** The state of two queries for one `QueryView`. The age of the content is that of `primary`. */
export function combineQueries<Primary, Secondary>(
  primary: QueryState<Primary>,
  secondary: QueryState<Secondary>,
): QueryState<[Primary, Secondary]> {
  return {
    data:
      primary.data === undefined || secondary.data === undefined
        ? undefined
        : [primary.data, secondary.data],
    dataUpdatedAt: primary.dataUpdatedAt,
    isOutdated: primary.isOutdated,
    error: primary.error ?? secondary.error,
    refetch: () => Promise.all([primary.refetch(), secondary.refetch()]),
  };
}
