import { TODAY_QUERY_OPTIONS } from '@/api/queryPersistence';

import { useServices } from '../common/useServices';

/**
 * Options for a query that staff need on the course, after a cold start without a signal. The
 * console stores nothing, because its computer can be shared.
 */
export function useStaffQueryPersistence(): Partial<typeof TODAY_QUERY_OPTIONS> {
  return useServices().browser === null ? TODAY_QUERY_OPTIONS : {};
}
