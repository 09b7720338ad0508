import {
  calculateDeltaMinutes,
  calculateHoleMinutes,
  getFlightClockTime,
  getPaceStatus,
  type HoleLog,
  type Timestamp,
} from '@fairpace/domain';
import { sumBy } from 'es-toolkit';

import type { FlightState } from '../flights/flightState.ts';
import type { RoundTime } from './roundHistory.schemas.ts';

/** The hole logs as they were at `endedAt`. */
function truncateHoleLogs(holeLogs: HoleLog[], endedAt: Timestamp): HoleLog[] {
  return holeLogs
    .filter((log) => log.enteredAt <= endedAt)
    .map((log) => (log.leftAt !== null && log.leftAt > endedAt ? { ...log, leftAt: null } : log));
}

function isTimed({ leftAt, isEstimated, source }: HoleLog): boolean {
  return leftAt !== null && !isEstimated && source !== 'skipped';
}

/** The flight's times, up to `playerLeftAt` for a player who left it. */
export function calculateRoundTime(
  { progress, suspensions }: FlightState,
  playerLeftAt: Timestamp | null,
  now: Timestamp,
): RoundTime | null {
  const endedAt = Math.min(getFlightClockTime(progress, now), playerLeftAt ?? Infinity);
  const holeLogs = truncateHoleLogs(progress.holeLogs, endedAt);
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
