import { groupBy, sortBy, sumBy } from 'es-toolkit';

import type { TimedHoleLog, WaitCause } from '../types.ts';

/** Less is within the error of the hole times. */
const MIN_NOTABLE_WAIT_MINUTES = 1;
const MAX_NAMED_HOLE_COUNT = 3;

export const HOLE_STATES = ['playing', 'waiting', 'slow', 'estimated'] as const;
export type HoleState = (typeof HOLE_STATES)[number];

export type AccountedHole = Pick<
  TimedHoleLog,
  'holeNumber' | 'isEstimated' | 'isSlow' | 'waitMinutes' | 'unattributedMinutes' | 'waitCause'
>;

export interface AccountedWait {
  /** Null for a queue that no slow group led. */
  cause: WaitCause | null;
  minutes: number;
  /** The holes with most of it, in playing order. */
  holeNumbers: number[];
}

/** Where a flight's time against par went. The three parts add up to `deltaMin`. */
export interface DelayAccount {
  deltaMin: number;
  waitMinutes: number;
  unattributedMinutes: number;
  ownDelayMinutes: number;
  /** The holes on which the evidence names the flight as slow. */
  slowHoleNumbers: number[];
  /** The longest first. */
  waits: AccountedWait[];
}

export function getHoleState({ isEstimated, isSlow, waitMinutes }: AccountedHole): HoleState {
  if (isEstimated) return 'estimated';
  if (isSlow) return 'slow';
  return waitMinutes >= MIN_NOTABLE_WAIT_MINUTES ? 'waiting' : 'playing';
}

function summarizeWaits(holeLogs: readonly AccountedHole[]): AccountedWait {
  const longestLogs = sortBy(holeLogs, ['waitMinutes']).slice(-MAX_NAMED_HOLE_COUNT);
  return {
    cause: holeLogs[0]?.waitCause ?? null,
    minutes: sumBy(holeLogs, (log) => log.waitMinutes),
    holeNumbers: holeLogs.filter((log) => longestLogs.includes(log)).map((log) => log.holeNumber),
  };
}

export function accountForDelay(
  holeLogs: readonly AccountedHole[],
  deltaMin: number,
): DelayAccount {
  const waitMinutes = sumBy(holeLogs, (log) => log.waitMinutes);
  const unattributedMinutes = sumBy(holeLogs, (log) => log.unattributedMinutes);
  // A section's rear flight changes as flights pass each other, so all sections count as one cause.
  const logsByCause = groupBy(
    holeLogs.filter((log) => log.waitMinutes > 0),
    ({ waitCause }) =>
      waitCause?.type === 'flight' ? waitCause.flightId : String(waitCause?.type),
  );
  const waits = Object.values(logsByCause)
    .map(summarizeWaits)
    .filter(({ minutes }) => minutes >= MIN_NOTABLE_WAIT_MINUTES);
  return {
    deltaMin,
    waitMinutes,
    unattributedMinutes,
    ownDelayMinutes: deltaMin - waitMinutes - unattributedMinutes,
    slowHoleNumbers: holeLogs.filter((log) => log.isSlow).map((log) => log.holeNumber),
    waits: sortBy(waits, [({ minutes }) => -minutes]),
  };
}
