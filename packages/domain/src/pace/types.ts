import type { HalfwayBreak, Hole } from '../course/index.ts';
import type { FlightStatus, HoleLog, Suspension } from '../progress/types.ts';
import type { Timestamp } from '../time.ts';

export const PACE_STATUSES = ['ok', 'warning', 'behind'] as const;
export type PaceStatus = (typeof PACE_STATUSES)[number];

export const DELAY_CAUSES = ['none', 'unknown', 'flight_ahead', 'own_pace'] as const;
export type DelayCause = (typeof DELAY_CAUSES)[number];

export interface PaceHole extends Pick<Hole, 'number' | 'par'> {
  /** The historical mean time without waiting, or the par time when there is too little history. */
  playingMinutes: number;
}

export interface PaceCourse {
  /** Sorted by number. */
  holes: readonly PaceHole[];
  /** 9 when holes 10 to 18 repeat holes 1 to 9. See `countPhysicalHoles`. */
  physicalHoleCount: number;
  teeIntervalMin: number;
  halfwayBreak: HalfwayBreak | null;
}

export interface PaceFlight {
  id: string;
  status: FlightStatus;
  /** The course's local date of the tee time. */
  playDate: string;
  startHole: number;
  holeCount: number;
  /** In playing order. */
  holeLogs: readonly HoleLog[];
  lastFix: { at: Timestamp } | null;
}

/** Everything that is known about one course's play at the instant `now`. */
export interface CourseSnapshot<Flight extends PaceFlight = PaceFlight> {
  course: PaceCourse;
  flights: readonly Flight[];
  suspensions: readonly Suspension[];
  now: Timestamp;
}

export interface HoleTime {
  /** The time on the hole without suspensions and the halfway break. */
  elapsedMinutes: number;
  /** The part of `elapsedMinutes` that the flight ahead caused. */
  waitMinutes: number;
}

export type TimedHoleLog = HoleLog & HoleTime;

export interface FlightForecast {
  forecastFinishAt: Timestamp | null;
  nextTeeWaitMinutes: number | null;
}

/** Identifies no other flight, so golfers may receive it. */
export interface FlightPace extends FlightForecast {
  deltaMin: number;
  paceStatus: PaceStatus;
  gapAheadMin: number | null;
  waitMinutes: number;
  ownDelayMinutes: number;
  delayCause: DelayCause;
  blockedFlightCount: number;
}

export interface FlightWithPace<Flight extends PaceFlight = PaceFlight> {
  flight: Flight;
  pace: FlightPace;
  /** The `own_pace` flight at the front of the queue in which this flight waits. */
  blockingFlightId: string | null;
}
