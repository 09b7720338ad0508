import { MS_PER_MINUTE, type Timestamp } from '@fairpace/domain';
import { range } from 'es-toolkit';

import { simulateDay } from '../simulation/simulateDay.ts';
import type { FlightStart, SimulatedFlight, SimulationHole } from '../simulation/types.ts';

// The tee sheet repeats around the clock in cycles counted from the Unix epoch, so that every run
// of the simulator plans the same flights.
const CYCLE_DURATION_MS = 200 * MS_PER_MINUTE;

/** The first flight is slow. The empty tee times keep its queue to two or three flights. */
const TEE_TIME_OFFSETS_MINUTES = [0, 10, 20, 50, 60, 70, 80, 100, 110, 120, 130, 160, 170];
const SLOW_PACE_FACTOR = 1.22;
const NORMAL_PACE_FACTOR = 0.98;
/** In even and odd cycles. The slow flight is tracked in one, and in a delay section in the other. */
const UNTRACKED_FLIGHT_INDEXES = [
  [4, 7, 10, 12],
  [0, 1, 5, 10],
];

/** An account is free again two cycles after its tee time. */
export const ACCOUNT_COUNT = 2 * TEE_TIME_OFFSETS_MINUTES.length;

export interface PlannedFlight<
  CourseHole extends SimulationHole,
> extends SimulatedFlight<CourseHole> {
  accountIndex: number;
  /** Without a position, an event's flight still keeps score. Any other has no phone. */
  hasPosition: boolean;
  finishedAt: Timestamp;
}

function listCycleIndexes(from: Timestamp, to: Timestamp): number[] {
  return range(Math.floor(from / CYCLE_DURATION_MS), Math.floor(to / CYCLE_DURATION_MS) + 1);
}

function createStarts(cycleIndex: number): FlightStart[] {
  return TEE_TIME_OFFSETS_MINUTES.map((offsetMinutes, index) => ({
    teeTime: cycleIndex * CYCLE_DURATION_MS + offsetMinutes * MS_PER_MINUTE,
    startHole: 1,
    paceFactor: index === 0 ? SLOW_PACE_FACTOR : NORMAL_PACE_FACTOR,
  }));
}

/** The flights that are on the course at some time from `from` to `to`, by tee time. */
export function listPlannedFlights<CourseHole extends SimulationHole>(
  holes: readonly CourseHole[],
  from: Timestamp,
  to: Timestamp,
): PlannedFlight<CourseHole>[] {
  return listCycleIndexes(from - 2 * CYCLE_DURATION_MS, to)
    .flatMap((cycleIndex) => {
      const flights = simulateDay({ seed: cycleIndex, holes, starts: createStarts(cycleIndex) });
      return flights.map((flight, index) => ({
        ...flight,
        accountIndex: (cycleIndex * flights.length + index) % ACCOUNT_COUNT,
        hasPosition: !UNTRACKED_FLIGHT_INDEXES[cycleIndex % 2]?.includes(index),
        finishedAt: Math.max(...flight.playedHoles.map((hole) => hole.leftAt)),
      }));
    })
    .filter(({ teeTime, finishedAt }) => teeTime <= to && finishedAt >= from);
}
