import { sumBy } from 'es-toolkit';

import type { HoleLog, Suspension } from '../progress/types.ts';
import type { Timestamp } from '../time.ts';
import { calculateDeltaMinutes, calculateHoleMinutes, getPaceStatus } from './delta.ts';
import type { PaceStatus } from './types.ts';

interface RoundTime {
  /** Without suspensions and the halfway break. */
  totalMinutes: number;
  deltaMin: number;
  paceStatus: PaceStatus;
  /** `overParMinutes` is null for a hole that was not timed. */
  holes: { holeNumber: number; overParMinutes: number | null }[];
}

/** The hole logs as they were at `endedAt`. */
function truncateHoleLogs(holeLogs: HoleLog[], endedAt: Timestamp): HoleLog[] {
  return holeLogs
    .filter((log) => log.enteredAt <= endedAt)
    .map((log) => (log.leftAt !== null && log.leftAt > endedAt ? { ...log, leftAt: null } : log));
}

function isTimed({ leftAt, isEstimated, source }: HoleLog): boolean {
  return leftAt !== null && !isEstimated && source !== 'skipped';
}

/** The flight's times up to `endedAt`. Null when its clock had not started by then. */
export function calculateRoundTime(
  flightHoleLogs: HoleLog[],
  suspensions: readonly Suspension[],
  endedAt: Timestamp,
): RoundTime | null {
  const holeLogs = truncateHoleLogs(flightHoleLogs, endedAt);
  if (holeLogs.length === 0) return null;

  const getMinutes = (log: HoleLog): number => calculateHoleMinutes(log, suspensions, endedAt);
  const deltaMin = calculateDeltaMinutes(holeLogs, suspensions, endedAt);
  return {
    totalMinutes: sumBy(holeLogs, getMinutes),
    deltaMin,
    paceStatus: getPaceStatus(deltaMin),
    holes: holeLogs.map((log) => ({
      holeNumber: log.holeNumber,
      overParMinutes: isTimed(log) ? getMinutes(log) - log.parTimeMin : null,
    })),
  };
}
