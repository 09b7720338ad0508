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
}

export interface HoleLog {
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
