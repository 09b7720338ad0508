import type { HalfwayBreak, Hole } from '../course/index.ts';
import type { FlightPlacement, FlightStatus, HoleLog, Suspension } from '../progress/types.ts';
import type { Timestamp } from '../time.ts';

export const PACE_STATUSES = ['ok', 'warning', 'behind'] as const;
export type PaceStatus = (typeof PACE_STATUSES)[number];

export const DELAY_CAUSES = ['none', 'unknown', 'flight_ahead', 'own_pace'] as const;
export type DelayCause = (typeof DELAY_CAUSES)[number];

/** How a hole was played on earlier days. */
export interface HoleHistory {
  /** The mean time without waiting. */
  playingMinutes: number;
  /** The medians of walking flights. Null with too few stage times. */
  greenSeconds: number | null;
  walkingSecondsPerMeter: number | null;
}

export interface PaceHole extends Pick<Hole, 'id' | 'number' | 'par' | 'parTimeMin'> {
  history: HoleHistory | null;
}

export interface PaceCourse {
  /** Sorted by number. */
  holes: readonly PaceHole[];
  teeIntervalMin: number;
  halfwayBreak: HalfwayBreak | null;
}

export interface PaceFlight {
  id: string;
  status: FlightStatus;
  /** Also `staff` for a flight that staff or an organiser scheduled. */
  placement: FlightPlacement;
  /** True for a flight that staff removed, a no-show and a cancelled booking. */
  isRemoved: boolean;
  /** The list that has the flight. Between two listed flights, a free tee time is empty. */
  booking: 'tee_sheet' | 'event' | null;
  course: PaceCourse;
  /** The course's local date of the tee time. */
  playDate: string;
  teeTime: Timestamp;
  startHole: number;
  holeCount: number;
  closedHoleNumbers: readonly number[];
  /** In playing order. */
  holeLogs: readonly HoleLog[];
  lastFix: { at: Timestamp } | null;
}

/** Staff saw a group on a hole. */
export interface Sighting {
  id: string;
  /** The id of a flight or of an inferred group. */
  groupId: string;
  holeNumber: number;
  at: Timestamp;
}

/** Everything that is known at the instant `now` about play on courses that share their holes. */
export interface CourseSnapshot<Flight extends PaceFlight = PaceFlight> {
  flights: readonly Flight[];
  /** Oldest first. */
  sightings: readonly Sighting[];
  suspensions: readonly Suspension[];
  now: Timestamp;
}

export const DELAY_EVIDENCE_TYPES = ['lost_touch', 'slow_play', 'sighting'] as const;
export type DelayEvidence = (typeof DELAY_EVIDENCE_TYPES)[number];

/** What a wait was for: a named flight, or the groups without a phone ahead of a tracked flight. */
export interface WaitCause {
  type: 'flight' | 'section';
  flightId: string;
}

export interface HoleTime {
  /** The time on the hole without suspensions and the halfway break. */
  elapsedMinutes: number;
  /** The part of `elapsedMinutes` that the groups ahead caused. */
  waitMinutes: number;
  /** Time over par that can be either waiting behind a group without a phone or own play. */
  unattributedMinutes: number;
  /** False when `waitMinutes` depends on groups without a phone. */
  isWaitMeasured: boolean;
  /** The known and inferred groups between this flight and the tracked flight ahead. */
  untrackedAheadCount: number;
  gapAheadMin: number | null;
  /** True when the evidence names this flight as slow on the hole. */
  isSlow: boolean;
  /** Null without waiting, and in a queue that no slow group leads. */
  waitCause: WaitCause | null;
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
  /** The delta without waiting and without time that cannot be attributed. */
  ownDelayMinutes: number;
  delayCause: DelayCause;
  /** Set when `delayCause` is `own_pace`. */
  delayEvidence: DelayEvidence | null;
  blockedFlightCount: number;
}

export interface EstimatedHole {
  holeNumber: number;
  enteredAt: Timestamp;
  leftAt: Timestamp | null;
}

/** Where a group without a phone probably is. */
export interface GroupEstimate {
  /** The holes so far, in playing order. The last is open while the group is on the course. */
  holes: EstimatedHole[];
  /** From 0 on the tee to 1 on the green of the last hole. */
  holeProgress: number;
  lastSighting: Sighting | null;
}

export interface FlightWithPace<Flight extends PaceFlight = PaceFlight> {
  flight: Flight;
  pace: FlightPace;
  holeTimesByNumber: ReadonlyMap<number, HoleTime>;
  /** Null for a tracked flight, and before the start. */
  estimate: GroupEstimate | null;
  /** The `own_pace` flight at the front of the queue in which this flight waits. */
  blockingFlightId: string | null;
  /** The delay section at the front of that queue. */
  blockingSectionId: string | null;
}

/** A group that only a gap between two starts suggests. */
export interface InferredGroup {
  id: string;
  /** The flight that started before the gap. The group is taken to play the same holes. */
  previousFlightId: string;
  teeTime: Timestamp;
  estimate: GroupEstimate;
}

/** The groups and holes among which a delay starts, when the evidence names no flight. */
export interface DelaySection {
  /** The id of the last group that can be the cause or is held up directly behind it. */
  id: string;
  /** The last tracked flight that is in position. */
  flightAheadId: string | null;
  /** The first tracked flight that is not. Null when only a sighting shows the delay. */
  flightBehindId: string | null;
  /** The flights and inferred groups that can be the cause, from front to back. */
  groupIds: string[];
  /** In playing order, on the course of the group `id`. */
  holeNumbers: number[];
  /** The time lost since the delay began. */
  lostMinutes: number;
  /** What the stage times of the flight behind show. */
  playBehind: 'normal' | 'unclear';
}

export interface CoursePace<Flight extends PaceFlight = PaceFlight> {
  /** In the order of the snapshot. */
  flights: FlightWithPace<Flight>[];
  inferredGroups: InferredGroup[];
  delaySections: DelaySection[];
}
