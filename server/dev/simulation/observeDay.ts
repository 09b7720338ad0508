import {
  calculateHoleTimes,
  type CourseSnapshot,
  MS_PER_SECOND,
  type PaceCourse,
  type PaceFlight,
  type StageTimes,
  type TimedHoleLog,
  type Timestamp,
} from '@fairpace/domain';
import { meanBy, sumBy } from 'es-toolkit';

import type { PlayedStage, SimulatedFlight, SimulationHole } from './types.ts';

const TEE_INTERVAL_MINUTES = 10;
const MOVING_METERS = 200;

/** The pace rules only compare the dates of flights, so every simulated day can use the same. */
const PLAY_DATE = '2000-01-01';

export interface ObservedFlight extends PaceFlight {
  /** The ground truth, which the pace rules do not read. */
  simulatedFlight: SimulatedFlight;
}

export interface RecordedFlight {
  id: string;
  teeTime: Timestamp;
  startHole: number;
  /** Empty for a group without a phone. */
  holeLogs: TimedHoleLog[];
}

/** The simulation has no distances, so every hole counts as `MOVING_METERS` long. */
function measureStages(stages: readonly PlayedStage[]): StageTimes {
  const green = stages.at(-1);
  const greenSeconds = green ? (green.endedAt - green.arrivedAt) / MS_PER_SECOND : null;
  const movingMs = sumBy(
    stages,
    (stage, index) => stage.arrivedAt - (stages[index - 1]?.endedAt ?? stage.arrivedAt),
  );
  return {
    greenSeconds,
    greensideSeconds: greenSeconds,
    movingMeters: MOVING_METERS,
    movingSeconds: movingMs / MS_PER_SECOND,
  };
}

function observeFlight(
  flight: SimulatedFlight,
  id: string,
  course: PaceCourse,
  now: Timestamp,
): ObservedFlight {
  const { playedHoles, isUntracked } = flight;
  const enteredHoles = isUntracked ? [] : playedHoles.filter(({ enteredAt }) => enteredAt <= now);
  const playingStatus = playedHoles.every(({ leftAt }) => leftAt <= now) ? 'finished' : 'playing';
  const untrackedPlacement = flight.isBooked ? 'staff' : 'none';
  return {
    id,
    simulatedFlight: flight,
    status: isUntracked ? 'waiting' : playingStatus,
    placement: isUntracked ? untrackedPlacement : 'gps',
    isRemoved: false,
    booking: flight.isBooked ? 'tee_sheet' : null,
    course,
    playDate: PLAY_DATE,
    teeTime: flight.teeTime,
    startHole: flight.startHole,
    holeCount: playedHoles.length,
    closedHoleNumbers: [],
    lastFix: isUntracked ? null : { at: now },
    holeLogs: enteredHoles.map(({ hole, enteredAt, leftAt, stages }) => ({
      holeId: String(hole.number),
      holeNumber: hole.number,
      enteredAt,
      leftAt: leftAt <= now ? leftAt : null,
      parTimeMin: hole.parTimeMin,
      source: 'gps',
      isEstimated: false,
      breakEndsAt: null,
      ...(leftAt <= now && { stageTimes: measureStages(stages) }),
    })),
  };
}

/** A course without history. */
export function createPaceCourse(holes: readonly SimulationHole[]): PaceCourse {
  return {
    holes: holes.map(({ number, par, parTimeMin }) => ({
      id: String(number),
      number,
      par,
      parTimeMin,
      history: null,
    })),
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
    .map((flight, index) => observeFlight(flight, flight.id ?? String(index), course, now))
    .filter(({ teeTime }) => teeTime <= now);
  return { flights: observedFlights, sightings: [], suspensions: [], now };
}

/** The hole logs that the server would store for the finished day, waiting minutes included. */
export function recordDay(
  flights: readonly SimulatedFlight[],
  holes: readonly SimulationHole[],
): RecordedFlight[] {
  const endOfPlay = Math.max(...flights.map(({ playedHoles }) => playedHoles.at(-1)?.leftAt ?? 0));
  const snapshot = observeDay(flights, createPaceCourse(holes), endOfPlay);
  return calculateHoleTimes(snapshot).map(({ flight: { id, teeTime, startHole }, holeLogs }) => ({
    id,
    teeTime,
    startHole,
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
    .flatMap((flight) => flight.holeLogs)
    .filter((holeLog) => holeLog.isWaitMeasured);
  const course = createPaceCourse(holes);
  const measuredHoles = course.holes.map((hole) => {
    const playingMinutes = meanBy(
      holeLogs.filter((holeLog) => holeLog.holeNumber === hole.number),
      (holeLog) => holeLog.elapsedMinutes - holeLog.waitMinutes,
    );
    return {
      ...hole,
      history: { playingMinutes, greenSeconds: null, walkingSecondsPerMeter: null },
    };
  });
  return { ...course, holes: measuredHoles };
}
