import { MS_PER_MINUTE, MS_PER_SECOND } from '@fairpace/domain';
import { useQuery, useQueryClient } from '@tanstack/react-query';

import type { FlightUpdate, TeeSheet } from '@/api/generated';
import { getTeeSheetOptions } from '@/api/generated/@tanstack/react-query.gen';
import type { QueryState } from '@/api/queryState';
import { refetchAfterChange } from '@/api/refetchAfterChange';
import { getServerTime } from '@/stores/clockStore';

import { useSocketEvent } from '../common/useSocket';
import { useStaffQueryPersistence } from '../staff/useStaffQueryPersistence';

/** The interval of a phone's fixes, which move the group ahead out of range. */
const TEE_REFETCH_INTERVAL_MS = 15 * MS_PER_SECOND;

/** Socket events announce the other changes. This covers a lost one. */
const DAY_REFETCH_INTERVAL_MS = 2 * MS_PER_MINUTE;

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

/** `tee` holds the groups that have just started. */
function applyTeeGroups(day: TeeSheet, tee: TeeSheet): TeeSheet {
  const groups = day.groups.map((group) => tee.groups.find(({ id }) => id === group.id) ?? group);
  return { ...tee, groups };
}

export function useTeeSheet(courseId: string, date: string): QueryState<TeeSheet> {
  const client = useQueryClient();
  const dayOptions = getTeeSheetOptions({ path: { courseId }, query: { date } });
  const refetchDay = (): void => void refetchAfterChange(client, dayOptions.queryKey);
  const teeQuery = useQuery({
    ...getTeeSheetOptions({ path: { courseId }, query: { date, scope: 'tee' } }),
    refetchInterval: TEE_REFETCH_INTERVAL_MS,
  });
  const query = useQuery({
    ...dayOptions,
    refetchInterval: DAY_REFETCH_INTERVAL_MS,
    ...useStaffQueryPersistence(),
  });

  useSocketEvent('connect', refetchDay);
  useSocketEvent('teeSheet:update', refetchDay);
  useSocketEvent('course:update', ({ change }) => change === 'suspension' && refetchDay());
  useSocketEvent('flight:update', ({ flights }) => {
    if (flights.some((update) => affectsFirstTee(update, query.data))) refetchDay();
  });

  const isTeeNewer = teeQuery.dataUpdatedAt > query.dataUpdatedAt;
  return {
    data:
      query.data && teeQuery.data && isTeeNewer
        ? applyTeeGroups(query.data, teeQuery.data)
        : query.data,
    dataUpdatedAt: Math.max(query.dataUpdatedAt, teeQuery.dataUpdatedAt),
    // The frequent poll is the first to notice a signal that is too weak.
    error: query.error ?? teeQuery.error,
    refetch: () => Promise.all([query.refetch(), teeQuery.refetch()]),
  };
}
