import { sumBy } from 'es-toolkit';

import type { PlayingHole } from '../course/index.ts';
import { MS_PER_SECOND, type Timestamp } from '../time.ts';
import { isNearGreen, OFF_HOLE_METERS, projectOntoHole } from './holeAreas.ts';
import type { Fix } from './types.ts';

const GREEN_MARGIN_METERS = 20;
/** Carts park within this distance of the green. */
export const GREENSIDE_MARGIN_METERS = 50;
/** After a longer interval between two fixes, the time on the green is unknown. */
const MAX_FIX_INTERVAL_SECONDS = 100;

/** Several times the GPS error, so that a standing phone completes no segment. */
const MIN_SEGMENT_METERS = 26;
/** The error of a worse fix is close to the length of a segment. */
const MAX_MOVEMENT_ACCURACY_METERS = 15;
/** A segment that starts before this includes the way to the tee. */
const MIN_SEGMENT_START_METERS = 10;
/** A phone that moves this far back is still on its way to the tee. */
const MAX_BACKWARD_METERS = 15;
/** A segment whose speed is below this share of the hole's reference speed contains a stop. */
const MIN_MOVING_SPEED_RATIO = 0.62;
/** Above the median, because half of a cart's few segments can contain a stop. */
const REFERENCE_SPEED_QUANTILE = 0.67;
const MIN_MOVING_METERS_PER_SECOND = 0.35;

/** The parts of a hole in which a flight never waits for the flight ahead. */
export interface StageTimes {
  /** Within 20 m of the green. Null after a signal gap there. */
  greenSeconds: number | null;
  /** Within 50 m of the green, for a phone that stays in a cart. Null after a signal gap there. */
  greensideSeconds: number | null;
  /** The advance along the hole without stops, and the time that it took. */
  movingMeters: number;
  movingSeconds: number;
}

interface Segment {
  meters: number;
  seconds: number;
}

/** The stage times of the current hole so far. It holds no coordinates. */
export interface StageTracker {
  lastFixAt: Timestamp | null;
  greenSeconds: number;
  greensideSeconds: number;
  hasGapAtGreen: boolean;
  segmentStart: { at: Timestamp; progressMeters: number } | null;
  segments: Segment[];
}

/** For a new hole, or for a reopened one with the `stageTimes` that it was closed with. */
export function createStageTracker(stageTimes: StageTimes | null = null): StageTracker {
  return {
    lastFixAt: null,
    greenSeconds: stageTimes?.greenSeconds ?? 0,
    greensideSeconds: stageTimes?.greensideSeconds ?? 0,
    hasGapAtGreen: stageTimes?.greenSeconds === null,
    segmentStart: null,
    segments: stageTimes?.movingSeconds
      ? [{ meters: stageTimes.movingMeters, seconds: stageTimes.movingSeconds }]
      : [],
  };
}

function trackMovement(tracker: StageTracker, fix: Fix, hole: PlayingHole): StageTracker {
  if (fix.accuracyMeters > MAX_MOVEMENT_ACCURACY_METERS) return tracker;
  const { offsetMeters, progressMeters } = projectOntoHole(fix, hole);
  if (offsetMeters > OFF_HOLE_METERS) return { ...tracker, segmentStart: null };

  const segmentStart = { at: fix.at, progressMeters: Math.round(progressMeters) };
  if (!tracker.segmentStart) return { ...tracker, segmentStart };
  const meters = segmentStart.progressMeters - tracker.segmentStart.progressMeters;
  if (meters < -MAX_BACKWARD_METERS) return { ...tracker, segmentStart };
  if (meters < MIN_SEGMENT_METERS) return tracker;

  const seconds = Math.round((fix.at - tracker.segmentStart.at) / MS_PER_SECOND);
  const isMoving =
    tracker.segmentStart.progressMeters >= MIN_SEGMENT_START_METERS &&
    seconds > 0 &&
    meters / seconds >= MIN_MOVING_METERS_PER_SECOND;
  const segments = isMoving ? [...tracker.segments, { meters, seconds }] : tracker.segments;
  return { ...tracker, segmentStart, segments };
}

/** Adds one fix, in time order, that was recorded while `hole` was the current hole. */
export function trackStages(tracker: StageTracker, fix: Fix, hole: PlayingHole): StageTracker {
  const seconds = Math.round((fix.at - (tracker.lastFixAt ?? fix.at)) / MS_PER_SECOND);
  const isGreenside = isNearGreen(fix, hole, GREENSIDE_MARGIN_METERS);
  const isAtGreen = isGreenside && isNearGreen(fix, hole, GREEN_MARGIN_METERS);
  const isGap = seconds > MAX_FIX_INTERVAL_SECONDS;
  const result = {
    ...tracker,
    lastFixAt: fix.at,
    greenSeconds: tracker.greenSeconds + (isAtGreen ? seconds : 0),
    greensideSeconds: tracker.greensideSeconds + (isGreenside ? seconds : 0),
    hasGapAtGreen:
      tracker.hasGapAtGreen || (isGap && (isGreenside || tracker.greensideSeconds > 0)),
  };
  return isAtGreen ? { ...result, segmentStart: null } : trackMovement(result, fix, hole);
}

/** The value for the hole log when the hole is closed. Null for a hole without fixes. */
export function calculateStageTimes(tracker: StageTracker): StageTimes | null {
  if (tracker.lastFixAt === null) return null;
  const getSpeed = ({ meters, seconds }: Segment): number => meters / seconds;
  const speeds = tracker.segments.map(getSpeed).sort((first, second) => first - second);
  const referenceSpeed = speeds[Math.floor(speeds.length * REFERENCE_SPEED_QUANTILE)] ?? 0;
  const movingSegments = tracker.segments.filter(
    (segment) => getSpeed(segment) >= referenceSpeed * MIN_MOVING_SPEED_RATIO,
  );
  return {
    greenSeconds: tracker.hasGapAtGreen ? null : tracker.greenSeconds,
    greensideSeconds: tracker.hasGapAtGreen ? null : tracker.greensideSeconds,
    movingMeters: sumBy(movingSegments, ({ meters }) => meters),
    movingSeconds: sumBy(movingSegments, ({ seconds }) => seconds),
  };
}
