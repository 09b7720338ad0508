import { MS_PER_SECOND } from '@fairpace/domain';
import { useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';

import type { TeeSheet } from '@/api/generated';
import { getTeeSheetOptions } from '@/api/generated/@tanstack/react-query.gen';
import { refetchAfterChange } from '@/api/refetchAfterChange';

import { useSocketEvent } from '../useSocket';

/** The interval of a phone's fixes, which move the group ahead out of range. */
const REFETCH_INTERVAL_MS = 15 * MS_PER_SECOND;

export function useTeeSheetRefetch(): () => Promise<void> {
  const client = useQueryClient();
  return () => refetchAfterChange(client, [{ _id: 'getTeeSheet' }]);
}

export function useTeeSheet(courseId: string, date: string): UseQueryResult<TeeSheet, unknown> {
  const refetchSheet = useTeeSheetRefetch();
  useSocketEvent('connect', refetchSheet);
  useSocketEvent('flight:update', ({ flights }) => {
    if (flights.some(({ isPositionOnly }) => !isPositionOnly)) void refetchSheet();
  });
  return useQuery({
    ...getTeeSheetOptions({ path: { courseId }, query: { date } }),
    refetchInterval: REFETCH_INTERVAL_MS,
  });
}
