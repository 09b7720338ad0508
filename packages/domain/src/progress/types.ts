import type { HalfwayBreak, PlayingHole } from '../course/index.ts';
import type { LatLng } from '../geometry/index.ts';
import type { Timestamp } from '../time.ts';
import type { StageTimes, StageTracker } from './stageTimes.ts';

export const FLIGHT_STATUSES = ['waiting', 'playing', 'finished', 'abandoned'] as const;
export type FlightStatus = (typeof FLIGHT_STATUSES)[number];

export const HOLE_LOG_SOURCES = ['gps', 'manual', 'recovered', 'skipped'] as const;
export type HoleLogSource = (typeof HOLE_LOG_SOURCES)[number];

/** What showed that the flight is on the course. With `none`, it affects no other flight. */
export const FLIGHT_PLACEMENTS = ['none', 'staff', 'gps'] as const;
export type FlightPlacement = (typeof FLIGHT_PLACEMENTS)[number];

export interface TimedPosition extends LatLng {
  /** The recorded time, on the server's clock. */
  at: Timestamp;
}

export interface Fix extends TimedPosition {
  accuracyMeters: number;
}

/** A cart's stop beside a green. */
export interface Parking {
  startedAt: Timestamp;
  lastFixAt: Timestamp;
  fixCount: number;
  /** The mean distance from the next tee. */
  teeDistanceMeters: number;
}

export interface GreenApproach {
  arrivedAt: Timestamp;
  greenFixCount: number;
  parking?: Parking;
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
  /** From the start of each suspension until the flight was back where it had stopped. */
  absences?: Suspension[];
  /** Set while a flight that has played nine holes is neither on this hole's tee nor down it. */
  isAtTurn?: boolean;
  /** Set once a hole with fixes is closed. */
  stageTimes?: StageTimes;
}

/** What a golfer or a member of staff did, at the time `at` that they did it. */
export type FlightCommand = { at: Timestamp; isFromStaff?: boolean } & (
  | { type: 'tee_off' | 'finish' | 'resume' | 'return_to_waiting' }
  | { type: 'set_hole' | 'skip_hole'; holeNumber: number }
  | { type: 'correct_start_time'; startedAt: Timestamp }
);

export interface ScoreInput {
  type: 'score';
  at: Timestamp;
  /** Set when the edit gave a player's strokes, which shows that the hole is over. */
  holeNumber?: number;
}

export type FlightInput =
  | ({ type: 'fix' } & Fix)
  | FlightCommand
  | ScoreInput
  | { type: 'clear_position'; at: Timestamp }
  | { type: 'check_timeout'; at: Timestamp };

export interface FlightContext {
  plan: FlightPlan;
  /** Every hole of the course, sorted by number. */
  holes: readonly PlayingHole[];
  halfwayBreak: HalfwayBreak | null;
  suspensions: readonly Suspension[];
  /** The course's offset at the tee time. */
  utcOffsetMinutes: number;
  /** True when no player uses the app, so that no input is expected. */
  isWithoutPhone?: boolean;
}

export const PROVISIONAL_STARTS = ['tee', 'early'] as const;

/** Reset on every hole change. An index is a hole's index in the playing order. */
export interface HoleDetectorState {
  /** True from a green exit until the flight reaches the tee of the hole that it entered. */
  isTeePending: boolean;
  /** True from a hole change that nobody asked for until the flight is seen playing the hole. */
  isTeeShotPending: boolean;
  /** Set once the phone has come to the area beside the current green. */
  greenApproach: GreenApproach | null;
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
  /** What a manual move back, or a finish before the tee shot, replaced. */
  rewind: {
    at: Timestamp;
    holeLogs: HoleLog[];
    estimatedEntryIndexes: number[];
    /** The last fix since then on the tee of the hole that was left. */
    nextTeeFixAt?: Timestamp;
  } | null;
  /** Set from a suspension until the flight is back. Distances run along the hole's centre line. */
  shelter: { stopProgressMeters: number; minProgressMeters: number | null } | null;
  /** When a flight without a position first scored its last hole. */
  holedOutAt: Timestamp | null;
}

/** Private to the reducer. It holds no coordinates, so erasing `lastFix` erases the position. */
export interface DetectorState extends HoleDetectorState {
  lastFixAt: Timestamp | null;
  lastCommand: { type: string; at: Timestamp; holeNumber?: number } | null;
  /** The time of the latest score or command. */
  lastActionAt: Timestamp | null;
  /** The time of the last fix on the starting tee while the flight was waiting. */
  teeVisitAt: Timestamp | null;
  /** The cause of a clock start that a later input can still undo. */
  provisionalStart: (typeof PROVISIONAL_STARTS)[number] | null;
  /** The holes whose `enteredAt` was not observed. They stay estimated when they are reopened. */
  estimatedEntryIndexes: number[];
  /** True when a timeout, and not a fix or a command, finished the flight. */
  isFinishProvisional: boolean;
  stageTracker: StageTracker;
}

export interface FlightProgress {
  status: FlightStatus;
  placement: FlightPlacement;
  /** One log for each hole of the playing order up to the current one, which is the last. */
  holeLogs: HoleLog[];
  finishedAt: Timestamp | null;
  lastFix: TimedPosition | null;
  detector: DetectorState;
}
