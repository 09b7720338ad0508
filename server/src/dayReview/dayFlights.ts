import {
  accountForDelay,
  calculateDeltaMinutes,
  getFlightClockTime,
  getHoleState,
  type GroupEstimate,
  type TimedHoleLog,
} from '@fairpace/domain';

import type { CourseFlight, DaySnapshot } from '../pace/courseSnapshots.service.ts';
import { getHoleLabel } from '../pace/liveGroups.ts';
import type { DayHole, StaffExplanation } from './dayReview.schemas.ts';

export function describeTrackedHoles(
  flight: CourseFlight,
  holeLogs: readonly TimedHoleLog[],
  { suspensions, now }: DaySnapshot,
): DayHole[] {
  const clockTime = getFlightClockTime(flight, now);
  return holeLogs.map((log, index) => ({
    holeId: log.holeId,
    enteredAt: log.enteredAt,
    leftAt: log.leftAt ?? clockTime,
    state: getHoleState(log),
    deltaMin: calculateDeltaMinutes(holeLogs.slice(0, index + 1), suspensions, clockTime),
  }));
}

/** `flight` gives the course. */
export function describeEstimatedHoles(
  flight: CourseFlight,
  { holes }: GroupEstimate,
  { now }: DaySnapshot,
): DayHole[] {
  return holes.flatMap(({ holeNumber, enteredAt, leftAt }) => {
    const holeId = flight.course.holes[holeNumber - 1]?.id;
    return holeId
      ? { holeId, enteredAt, leftAt: leftAt ?? now, state: 'estimated', deltaMin: null }
      : [];
  });
}

export function explainDelay(
  flight: CourseFlight,
  holeLogs: readonly TimedHoleLog[],
  deltaMin: number,
): StaffExplanation {
  const { slowHoleNumbers, waits, ...minutes } = accountForDelay(holeLogs, deltaMin);
  const toLabels = (numbers: number[]): string[] =>
    numbers.map((number) => getHoleLabel(flight, number));
  return {
    ...minutes,
    slowHoleLabels: toLabels(slowHoleNumbers),
    waits: waits.map(({ cause, minutes: waitMinutes, holeNumbers }) => ({
      causeType: cause?.type ?? 'queue',
      flightId: cause?.flightId ?? null,
      minutes: waitMinutes,
      holeLabels: toLabels(holeNumbers),
    })),
  };
}
