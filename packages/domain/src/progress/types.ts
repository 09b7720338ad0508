import type { HalfwayBreak, Hole } from '../course/index.ts';
import type { LatLng } from '../geometry/index.ts';
import type { Timestamp } from '../time.ts';

export const FLIGHT_STATUSES = ['waiting', 'playing', 'finished', 'abandoned'] as const;
export type FlightStatus = (typeof FLIGHT_STATUSES)[number];

export const HOLE_LOG_SOURCES = ['gps', 'manual', 'recovered', 'skipped'] as const;
export type HoleLogSource = (typeof HOLE_LOG_SOURCES)[number];

export interface TimedPosition extends LatLng {
  /** The recorded time, on the server's clock. */
  at: Timestamp;
}

export interface Fix extends TimedPosition {
  accuracyMeters: number;
}

export interface Suspension {
  startedAt: Timestamp;
  endedAt: Timestamp | null;
}

/** What a flight sets out to play. */
export interface FlightPlan {
  teeTime: Timestamp;
  startHole: number;
  holeCount: number;
  teeSetId: string | null;
  isShotgunStart: boolean;
  /** The stated size of the group, or its number of players if that is larger. */
  groupSize: number;
  usesCarts: boolean;
  /** The holes that the flight passes over. */
  closedHoleNumbers: number[];
}

export interface HoleLog {
  /** The physical hole. */
  holeId: string;
  holeNumber: number;
  enteredAt: Timestamp;
  leftAt: Timestamp | null;
  /** The par time that applied when the hole was played. */
  parTimeMin: number;
  source: HoleLogSource;
  /** True when `enteredAt` or `leftAt` was not observed. Such a hole stays out of statistics. */
  isEstimated: boolean;
  /**
   * Set on the hole after the halfway break. The time from `enteredAt` to this instant counts in
   * no delta or statistic. While the break lasts, it is the latest time that the break can end.
   */
  breakEndsAt: Timestamp | null;
}

/** What a golfer or a member of staff did, at the time `at` that they did it. */
export type FlightCommand =
  | { type: 'tee_off' | 'finish' | 'resume'; at: Timestamp }
  | { type: 'set_hole' | 'skip_hole'; at: Timestamp; holeNumber: number };

export type FlightInput =
  | ({ type: 'fix' } & Fix)
  | FlightCommand
  | { type: 'score'; at: Timestamp }
  | { type: 'correct_start_time'; startedAt: Timestamp }
  | { type: 'clear_position' }
  | { type: 'check_timeout'; at: Timestamp };

export interface FlightContext {
  plan: FlightPlan;
  /** Every hole of the course, sorted by number. */
  holes: readonly Hole[];
  halfwayBreak: HalfwayBreak | null;
  suspensions: readonly Suspension[];
  /** The course's offset at the tee time. */
  utcOffsetMinutes: number;
}

export const PROVISIONAL_STARTS = ['tee', 'early', 'score'] as const;

/** Reset on every hole change. An index is a hole's index in the playing order. */
export interface HoleDetectorState {
  /** True from a green exit until the flight reaches the tee of the hole that it entered. */
  isTeePending: boolean;
  /** Set once the flight has been near the current green. */
  greenVisit: { lastFixAt: Timestamp; wasOnGreen: boolean } | null;
  /** Set while the last automatic change can be undone. */
  revert: { holeIndex: number; greenFixCount: number; isRangeLimited: boolean } | null;
  /** The hole that the flight appears to play instead of the current one. */
  recovery: {
    holeIndex: number;
    firstFixAt: Timestamp;
    minProgressMeters: number;
    isEstimated: boolean;
  } | null;
  /** The hole that was current before a recovery. */
  recoveredFromIndex: number | null;
  /** The hole from which the flight was moved back manually. */
  blockedIndex: number | null;
}

/** Private to the reducer. It holds no coordinates, so erasing `lastFix` erases the position. */
export interface DetectorState extends HoleDetectorState {
  lastFixAt: Timestamp | null;
  lastCommand: FlightCommand | null;
  /** The time of the latest score or command. */
  lastActionAt: Timestamp | null;
  /** The time of the earliest score at or after the tee time. */
  firstScoreAt: Timestamp | null;
  /** The time of the last fix on the starting tee while the flight was waiting. */
  teeVisitAt: Timestamp | null;
  /** The cause of a clock start that a later input can still undo. */
  provisionalStart: (typeof PROVISIONAL_STARTS)[number] | null;
  /** The holes whose `enteredAt` was not observed. They stay estimated when they are reopened. */
  estimatedEntryIndexes: number[];
  /** True when a timeout, and not a fix or a command, finished the flight. */
  isFinishProvisional: boolean;
}

export interface FlightProgress {
  status: FlightStatus;
  /** One log for each hole of the playing order up to the current one, which is the last. */
  holeLogs: HoleLog[];
  finishedAt: Timestamp | null;
  lastFix: TimedPosition | null;
  detector: DetectorState;
}
