import { calculateHoleMinutes, listHolesInPlayingOrder, type Timestamp } from '@fairpace/domain';
import { range } from 'es-toolkit';

import type { HoleLog, LiveFlight, Suspension } from '@/api/generated';

export interface TimelineHole extends HoleLog {
  label: string;
  /** Null for a hole that was skipped or could not be timed. */
  elapsedMinutes: number | null;
  /** Minutes over par time. The current hole is never under it. */
  deltaMinutes: number | null;
}

export function listPlannedHoleNumbers(
  courseHoleCount: number,
  plan: Pick<LiveFlight, 'startHole' | 'holeCount'>,
): number[] {
  const holes = range(1, courseHoleCount + 1).map((number) => ({ number }));
  return listHolesInPlayingOrder(holes, plan).map(({ number }) => number);
}

export function toTimelineHole(
  log: HoleLog,
  suspensions: readonly Suspension[],
  clockTime: Timestamp,
): Omit<TimelineHole, 'label'> {
  if (log.source === 'skipped' || log.isEstimated)
    return { ...log, elapsedMinutes: null, deltaMinutes: null };

  const elapsedMinutes = calculateHoleMinutes(log, suspensions, clockTime);
  const overParMinutes = elapsedMinutes - log.parTimeMin;
  const deltaMinutes = log.leftAt === null ? Math.max(0, overParMinutes) : overParMinutes;
  return { ...log, elapsedMinutes, deltaMinutes };
}
