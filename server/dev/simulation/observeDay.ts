import {
  calculateHoleTimes,
  type CourseSnapshot,
  type PaceCourse,
  type PaceFlight,
  type TimedHoleLog,
  type Timestamp,
} from '@fairpace/domain';
import { meanBy } from 'es-toolkit';

import type { SimulatedFlight, SimulationHole } from './types.ts';

/** Only the gap depends on it, and no caller reads the gap. */
const TEE_INTERVAL_MINUTES = 10;

/** The pace rules only compare the dates of flights, so every simulated day can use the same. */
const PLAY_DATE = '2000-01-01';

export interface ObservedFlight extends PaceFlight {
  /** The ground truth, which the pace rules do not read. */
  simulatedFlight: SimulatedFlight;
}

export interface RecordedFlight {
  teeTime: Timestamp;
  startHole: number;
  holeLogs: TimedHoleLog[];
}

function observeFlight(flight: SimulatedFlight, id: string, now: Timestamp): ObservedFlight {
  const enteredHoles = flight.playedHoles.filter(({ enteredAt }) => enteredAt <= now);
  const isFinished = flight.playedHoles.every(({ leftAt }) => leftAt <= now);
  return {
    id,
    simulatedFlight: flight,
    status: isFinished ? 'finished' : 'playing',
    playDate: PLAY_DATE,
    startHole: flight.startHole,
    holeCount: flight.playedHoles.length,
    lastFix: { at: now },
    holeLogs: enteredHoles.map(({ hole, enteredAt, leftAt }) => ({
      holeId: String(hole.number),
      holeNumber: hole.number,
      enteredAt,
      leftAt: leftAt <= now ? leftAt : null,
      parTimeMin: hole.parTimeMin,
      source: 'gps',
      isEstimated: false,
      breakEndsAt: null,
    })),
  };
}

/** A course without history, whose hole times are its par times. */
export function createPaceCourse(holes: readonly SimulationHole[]): PaceCourse {
  return {
    holes: holes.map(({ number, par, parTimeMin }) => ({
      number,
      par,
      playingMinutes: parTimeMin,
    })),
    physicalHoleCount: holes.length,
    teeIntervalMin: TEE_INTERVAL_MINUTES,
    halfwayBreak: null,
  };
}

/** What a server with exact hole detection knows at `now` of the flights that have started. */
export function observeDay(
  flights: readonly SimulatedFlight[],
  course: PaceCourse,
  now: Timestamp,
): CourseSnapshot<ObservedFlight> {
  const observedFlights = flights
    .map((flight, index) => observeFlight(flight, String(index), now))
    .filter(({ holeLogs }) => holeLogs.length > 0);
  return { course, flights: observedFlights, suspensions: [], now };
}

/** The hole logs that the server would store for the finished day, waiting minutes included. */
export function recordDay(
  flights: readonly SimulatedFlight[],
  holes: readonly SimulationHole[],
): RecordedFlight[] {
  const snapshot = observeDay(flights, createPaceCourse(holes), Infinity);
  return calculateHoleTimes(snapshot).map(({ flight, holeLogs }) => ({
    teeTime: flight.simulatedFlight.teeTime,
    startHole: flight.startHole,
    holeLogs,
  }));
}

/** A course with the hole times that the server would derive from the hole logs of `days`. */
export function createCourseWithHistory(
  days: readonly SimulatedFlight[][],
  holes: readonly SimulationHole[],
): PaceCourse {
  const holeLogs = days
    .flatMap((flights) => recordDay(flights, holes))
    .flatMap((flight) => flight.holeLogs);
  const measuredHoles = holes.map(({ number, par }) => ({
    number,
    par,
    playingMinutes: meanBy(
      holeLogs.filter((holeLog) => holeLog.holeNumber === number),
      (holeLog) => holeLog.elapsedMinutes - holeLog.waitMinutes,
    ),
  }));
  return { ...createPaceCourse(holes), holes: measuredHoles };
}
