import {
  type AccountedHole,
  accountForDelay,
  calculateDeltaMinutes,
  getFlightClockTime,
  getHoleState,
  type GroupEstimate,
} from '@fairpace/domain';
import { round } from 'es-toolkit';

import type { CourseFlight, DaySnapshot } from '../pace/courseSnapshots.service.ts';
import { getHoleLabel } from '../pace/liveGroups.ts';
import type { DayHole, StaffExplanation } from './dayReview.schemas.ts';

const DELTA_DIGITS = 2;

export function describeTrackedHoles(
  flight: CourseFlight,
  accountedHoles: readonly AccountedHole[],
  { suspensions, now }: DaySnapshot,
): DayHole[] {
  const { holeLogs } = flight;
  const clockTime = getFlightClockTime(flight, now);
  return holeLogs.flatMap(({ holeId, holeNumber, enteredAt, leftAt }, index) => {
    const hole = accountedHoles.find((candidate) => candidate.holeNumber === holeNumber);
    if (!hole) return [];
    const deltaMin = calculateDeltaMinutes(holeLogs.slice(0, index + 1), suspensions, clockTime);
    return {
      holeId,
      enteredAt,
      leftAt: leftAt ?? clockTime,
      state: getHoleState(hole),
      deltaMin: round(deltaMin, DELTA_DIGITS),
    };
  });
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
  accountedHoles: readonly AccountedHole[],
  deltaMin: number,
): StaffExplanation {
  const { slowHoleNumbers, waits, ...minutes } = accountForDelay(accountedHoles, deltaMin);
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
