import { MS_PER_MINUTE, MS_PER_SECOND } from '@fairpace/domain';
import { useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';

import type { FlightUpdate, TeeSheet } from '@/api/generated';
import { getTeeSheetOptions } from '@/api/generated/@tanstack/react-query.gen';
import { refetchAfterChange } from '@/api/refetchAfterChange';
import { getServerTime } from '@/stores/clockStore';

import { useSocketEvent } from '../common/useSocket';

/** The interval of a phone's fixes, which move the group ahead out of range. */
const REFETCH_INTERVAL_MS = 15 * MS_PER_SECOND;

/** Until then a start can still be undone, and the group can be in range of the tee. */
const RECENT_START_MS = 15 * MS_PER_MINUTE;

/** The hole changes of the groups out on the course can wait for the next poll. */
function affectsFirstTee({ flightId, isPositionOnly }: FlightUpdate, sheet?: TeeSheet): boolean {
  const teedOffAt = sheet?.groups.find(({ id }) => id === flightId)?.teedOffAt ?? Infinity;
  return !isPositionOnly && teedOffAt > getServerTime() - RECENT_START_MS;
}

export function useTeeSheetRefetch(): () => Promise<void> {
  const client = useQueryClient();
  return () => refetchAfterChange(client, [{ _id: 'getTeeSheet' }]);
}

export function useTeeSheet(courseId: string, date: string): UseQueryResult<TeeSheet, unknown> {
  const refetchSheet = useTeeSheetRefetch();
  useSocketEvent('connect', refetchSheet);
  const query = useQuery({
    ...getTeeSheetOptions({ path: { courseId }, query: { date } }),
    refetchInterval: REFETCH_INTERVAL_MS,
  });
  useSocketEvent('flight:update', ({ flights }) => {
    if (flights.some((update) => affectsFirstTee(update, query.data))) void refetchSheet();
  });
  return query;
}
