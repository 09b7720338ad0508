import { MS_PER_HOUR, MS_PER_MINUTE, type Timestamp } from '@fairpace/domain';
import { minBy, range } from 'es-toolkit';

import type { DayHole, DayReview } from '@/api/generated';
import { getUtcOffsetMinutes, type LocalClock } from '@/utils';

export interface TimeRange {
  from: Timestamp;
  to: Timestamp;
}

/** Converts times and physical holes to points of the plot. The first hole is at the bottom. */
export interface DayScales extends TimeRange {
  width: number;
  height: number;
  rowHeight: number;
  rowIndexes: ReadonlyMap<string, number>;
}

/** Leaves room for the label of an hour. */
const MIN_TICK_DISTANCE = 44;

export function getTimeRange({ flights }: DayReview): TimeRange {
  const holes = flights.flatMap((flight) => flight.holes);
  const from = Math.min(...holes.map(({ enteredAt }) => enteredAt));
  return { from, to: Math.max(from + MS_PER_HOUR, ...holes.map(({ leftAt }) => leftAt)) };
}

export function getX(at: Timestamp, { from, to, width }: DayScales): number {
  return ((at - from) / (to - from)) * width;
}

/** The height of a group that is at `at` on `hole`. Null for a hole that has no row. */
export function getY(hole: DayHole, at: Timestamp, scales: DayScales): number | null {
  const rowIndex = scales.rowIndexes.get(hole.holeId);
  if (rowIndex === undefined) return null;
  const progress = (at - hole.enteredAt) / (hole.leftAt - hole.enteredAt || 1);
  return scales.height - (rowIndex + progress) * scales.rowHeight;
}

export function findHoleAt(holes: readonly DayHole[], at: Timestamp): DayHole | undefined {
  return holes.find(({ enteredAt, leftAt }) => enteredAt <= at && at < leftAt);
}

/** One path for all of `holes`, so that a day of any size needs few elements. */
export function createPath(holes: readonly DayHole[], scales: DayScales): string {
  const formatPoint = (hole: DayHole, at: Timestamp): string =>
    `${getX(at, scales).toFixed(1)} ${getY(hole, at, scales)?.toFixed(1)}`;
  return holes
    .filter((hole) => scales.rowIndexes.has(hole.holeId))
    .map((hole) => `M${formatPoint(hole, hole.enteredAt)}L${formatPoint(hole, hole.leftAt)}`)
    .join('');
}

/** Whole local hours in the range, as many as have room for their labels. */
export function listHourTicks({ from, to, width }: DayScales, clock: LocalClock): Timestamp[] {
  const utcOffsetMs = getUtcOffsetMinutes(from, clock) * MS_PER_MINUTE;
  const hourWidth = Math.max(1, (width * MS_PER_HOUR) / (to - from));
  const stepMs = Math.ceil(MIN_TICK_DISTANCE / hourWidth) * MS_PER_HOUR;
  return range(Math.ceil((from + utcOffsetMs) / stepMs) * stepMs - utcOffsetMs, to, stepMs);
}

/** The flight whose line passes nearest to a point along the time axis, and when it does. */
export function findNearestCrossing(
  { flights }: DayReview,
  x: number,
  y: number,
  scales: DayScales,
): { id: string; at: Timestamp } | undefined {
  const rowPosition = (scales.height - y) / scales.rowHeight;
  const crossings = flights.flatMap(({ id, holes }) =>
    holes
      .filter(({ holeId }) => scales.rowIndexes.get(holeId) === Math.floor(rowPosition))
      .map(({ enteredAt, leftAt }) => ({
        id,
        at: enteredAt + (leftAt - enteredAt) * (rowPosition % 1),
      })),
  );
  return minBy(crossings, ({ at }) => Math.abs(getX(at, scales) - x));
}
