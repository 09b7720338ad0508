import { clamp, sumBy } from 'es-toolkit';

import type { HoleLog, Suspension } from '../progress/types.ts';
import { MS_PER_MINUTE, type Timestamp } from '../time.ts';
import type { PaceFlight, PaceStatus } from './types.ts';

const MAX_OK_DELTA_MINUTES = 2;
export const MAX_WARNING_DELTA_MINUTES = 5;
/** Below one half, which is the ratio when a flight plays one hole and skips the next. */
export const MIN_PLAYED_PAR_TIME_RATIO = 0.4;

/** The longest time after a suspension that a flight's clock waits for it to walk back. */
export const MAX_RETURN_MS = 20 * MS_PER_MINUTE;

/** The minutes from `from` to `to` in which play was not suspended. Negative when `to < from`. */
export function calculateActiveMinutes(
  from: Timestamp,
  to: Timestamp,
  suspensions: readonly Suspension[],
): number {
  let suspendedMs = 0;
  for (const { startedAt, endedAt } of suspensions) {
    const end = endedAt ?? Infinity;
    suspendedMs += clamp(to, startedAt, end) - clamp(from, startedAt, end);
  }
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

/** Each suspension, extended until the flight was back on the hole. The results do not overlap. */
function listClockPauses(
  { absences }: HoleLog,
  suspensions: readonly Suspension[],
): readonly Suspension[] {
  if (!absences) return suspensions;
  return suspensions.map((suspension, index) => {
    const { startedAt, endedAt } = suspension;
    const absence = absences.filter((candidate) => candidate.startedAt <= startedAt).at(-1);
    if (endedAt === null || !absence) return suspension;
    const latestEnd = Math.min(
      endedAt + MAX_RETURN_MS,
      suspensions[index + 1]?.startedAt ?? Infinity,
    );
    return { startedAt, endedAt: clamp(absence.endedAt ?? Infinity, endedAt, latestEnd) };
  });
}

/** The time on one hole, without suspensions, the walk back after them and the halfway break. */
export function calculateHoleMinutes(
  holeLog: HoleLog,
  suspensions: readonly Suspension[],
  now: Timestamp,
): number {
  const end = holeLog.leftAt ?? now;
  const pauses = listClockPauses(holeLog, suspensions);
  return Math.max(0, calculateActiveMinutes(getHoleClockStart(holeLog), end, pauses));
}

/** True for a hole that a manual change passed in too little time for it to have been played. */
export function isBypassed(holeLog: HoleLog, nextLog: HoleLog | undefined): boolean {
  if (!holeLog.isEstimated || holeLog.source === 'skipped' || nextLog?.source !== 'manual')
    return false;
  const minutes = (nextLog.enteredAt - holeLog.enteredAt) / MS_PER_MINUTE;
  return minutes < holeLog.parTimeMin * MIN_PLAYED_PAR_TIME_RATIO;
}

/** False for the current hole, a bypassed hole, and a last hole that was not played out. */
function isCompleted(holeLog: HoleLog, nextLog: HoleLog | undefined): boolean {
  if (holeLog.leftAt === null || isBypassed(holeLog, nextLog)) return false;
  return nextLog !== undefined || !holeLog.isEstimated || holeLog.source === 'skipped';
}

/** Actual minus expected time. Until a hole is completed, it can only add to the delta. */
export function calculateDeltaMinutes(
  holeLogs: readonly HoleLog[],
  suspensions: readonly Suspension[],
  now: Timestamp,
): number {
  return sumBy(holeLogs, (holeLog, index) => {
    // The flight may be going home. If it plays on, its time at the turn counts from then.
    if (holeLog.isAtTurn) return 0;
    const overParMinutes = calculateHoleMinutes(holeLog, suspensions, now) - holeLog.parTimeMin;
    return isCompleted(holeLog, holeLogs[index + 1]) ? overParMinutes : Math.max(0, overParMinutes);
  });
}

/** Takes the exact delta, not the rounded one that screens show. */
export function getPaceStatus(deltaMin: number): PaceStatus {
  if (deltaMin <= MAX_OK_DELTA_MINUTES) return 'ok';
  return deltaMin <= MAX_WARNING_DELTA_MINUTES ? 'warning' : 'behind';
}
