import { clamp, sumBy } from 'es-toolkit';

import type { HoleLog, Suspension } from '../progress/index.ts';
import { MS_PER_MINUTE, type Timestamp } from '../time.ts';
import type { PaceFlight, PaceStatus } from './types.ts';

const MAX_OK_DELTA_MINUTES = 2;
const MAX_WARNING_DELTA_MINUTES = 5;

/** The minutes from `from` to `to` in which play was not suspended. Negative when `to < from`. */
export function calculateActiveMinutes(
  from: Timestamp,
  to: Timestamp,
  suspensions: readonly Suspension[],
): number {
  const suspendedMs = sumBy(suspensions, ({ startedAt, endedAt }) => {
    const end = endedAt ?? Infinity;
    return clamp(to, startedAt, end) - clamp(from, startedAt, end);
  });
  return (to - from - suspendedMs) / MS_PER_MINUTE;
}

/** When the hole's clock starts: on entry, or at the end of the halfway break. */
export function getHoleClockStart(holeLog: HoleLog): Timestamp {
  return Math.max(holeLog.enteredAt, holeLog.breakEndsAt ?? holeLog.enteredAt);
}

/** `now` while the flight plays. Otherwise the clock stands at its last fix or hole change. */
export function getFlightClockTime(
  { status, holeLogs, lastFix }: Pick<PaceFlight, 'status' | 'holeLogs' | 'lastFix'>,
  now: Timestamp,
): Timestamp {
  const lastLog = holeLogs.at(-1);
  if (status === 'playing' || !lastLog) return now;
  return lastLog.leftAt ?? Math.max(lastLog.enteredAt, lastFix?.at ?? lastLog.enteredAt);
}

/** The time on one hole, without suspensions and the halfway break. */
export function calculateHoleMinutes(
  holeLog: HoleLog,
  suspensions: readonly Suspension[],
  now: Timestamp,
): number {
  const end = holeLog.leftAt ?? now;
  return Math.max(0, calculateActiveMinutes(getHoleClockStart(holeLog), end, suspensions));
}

/** False for the current hole, and for a last hole that the flight was not seen to play out. */
function isCompleted(holeLog: HoleLog, holeLogs: readonly HoleLog[]): boolean {
  if (holeLog.leftAt === null) return false;
  return holeLog !== holeLogs.at(-1) || !holeLog.isEstimated || holeLog.source === 'skipped';
}

/** Actual minus expected time. Until a hole is completed, it can only add to the delta. */
export function calculateDeltaMinutes(
  holeLogs: readonly HoleLog[],
  suspensions: readonly Suspension[],
  now: Timestamp,
): number {
  return sumBy(holeLogs, (holeLog) => {
    const overParMinutes = calculateHoleMinutes(holeLog, suspensions, now) - holeLog.parTimeMin;
    return isCompleted(holeLog, holeLogs) ? overParMinutes : Math.max(0, overParMinutes);
  });
}

/** Takes the exact delta, not the rounded one that screens show. */
export function getPaceStatus(deltaMin: number): PaceStatus {
  if (deltaMin <= MAX_OK_DELTA_MINUTES) return 'ok';
  return deltaMin <= MAX_WARNING_DELTA_MINUTES ? 'warning' : 'behind';
}
