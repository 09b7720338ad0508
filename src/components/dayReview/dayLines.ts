import { MS_PER_HOUR, MS_PER_MINUTE, type Timestamp } from '@fairpace/domain';
import { minBy, range } from 'es-toolkit';

import type { DayHole, DayReview, HoleState } from '@/api/generated';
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

/** One path for all holes in `state`, so that a day of any size needs few elements. */
export function createPath(holes: readonly DayHole[], state: HoleState, scales: DayScales): string {
  const formatPoint = (hole: DayHole, at: Timestamp): string =>
    `${getX(at, scales).toFixed(1)} ${getY(hole, at, scales)?.toFixed(1)}`;
  return holes
    .filter((hole) => hole.state === state && scales.rowIndexes.has(hole.holeId))
    .map((hole) => `M${formatPoint(hole, hole.enteredAt)}L${formatPoint(hole, hole.leftAt)}`)
    .join('');
}

/** The whole local hours in the range. */
export function listHourTicks({ from, to }: TimeRange, clock: LocalClock): Timestamp[] {
  const utcOffsetMs = getUtcOffsetMinutes(from, clock) * MS_PER_MINUTE;
  const firstTick = Math.ceil((from + utcOffsetMs) / MS_PER_HOUR) * MS_PER_HOUR - utcOffsetMs;
  return range(firstTick, to, MS_PER_HOUR);
}

/** The flight whose line passes nearest to a point of the plot, measured along the time axis. */
export function findNearestFlightId(
  { flights }: DayReview,
  x: number,
  y: number,
  scales: DayScales,
): string | undefined {
  const rowPosition = (scales.height - y) / scales.rowHeight;
  const crossings = flights.flatMap(({ id, holes }) =>
    holes
      .filter(({ holeId }) => scales.rowIndexes.get(holeId) === Math.floor(rowPosition))
      .map(({ enteredAt, leftAt }) => ({
        id,
        at: enteredAt + (leftAt - enteredAt) * (rowPosition % 1),
      })),
  );
  return minBy(crossings, ({ at }) => Math.abs(getX(at, scales) - x))?.id;
}
