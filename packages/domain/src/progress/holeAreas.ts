import { getTeePoint, type PlayingHole } from '../course/index.ts';
import {
  calculateDistanceMeters,
  calculateDistanceToPolygonMeters,
  calculateLineLengthMeters,
  type LatLng,
  type LineProjection,
  projectOntoLine,
} from '../geometry/index.ts';
import { memoizeLast } from './memoizeLast.ts';
import type { FlightPlan } from './types.ts';

export const TEE_RADIUS_METERS = 25;
export const ON_GREEN_METERS = 5;
export const NEAR_GREEN_METERS = 20;
/** Within this distance of its centre line, a flight is on a hole. */
export const ON_HOLE_METERS = 35;
/** Beyond this distance from its centre line, a flight is not on a hole. */
export const OFF_HOLE_METERS = 60;

const TEE_BOX_MARGIN_METERS = 10;
const DOWN_HOLE_METERS = 100;
/** Applies to holes that are too short for `DOWN_HOLE_METERS`. */
const DOWN_HOLE_LENGTH_RATIO = 0.6;

export function calculateTeeDistanceMeters(
  point: LatLng,
  hole: PlayingHole,
  plan: FlightPlan,
): number {
  return calculateDistanceMeters(point, getTeePoint(hole, plan.teeSetId));
}

export const calculateGreenDistanceMeters = memoizeLast(
  (point: LatLng, hole: PlayingHole): number =>
    calculateDistanceToPolygonMeters(point, hole.greenPolygon),
);

export const projectOntoHole = memoizeLast(
  (point: LatLng, hole: Pick<PlayingHole, 'centreLine'>): LineProjection =>
    projectOntoLine(point, hole.centreLine),
);

const calculateCentreDistanceMeters = memoizeLast((point: LatLng, hole: PlayingHole): number =>
  calculateDistanceMeters(point, hole.greenCentre),
);

const greenRadiiByHole = new WeakMap<PlayingHole, number>();

/** The distance from the green's centre to its farthest vertex. */
function getGreenRadiusMeters(hole: PlayingHole): number {
  const radiusMeters =
    greenRadiiByHole.get(hole) ??
    Math.max(
      ...hole.greenPolygon.map((vertex) => calculateDistanceMeters(vertex, hole.greenCentre)),
    );
  greenRadiiByHole.set(hole, radiusMeters);
  return radiusMeters;
}

export function calculateLineDistanceMeters(
  point: LatLng,
  hole: Pick<PlayingHole, 'centreLine'>,
): number {
  return projectOntoHole(point, hole).offsetMeters;
}

export function isNearGreen(point: LatLng, hole: PlayingHole, marginMeters: number): boolean {
  // The first test is the cheaper one, and decides for most fixes.
  return (
    calculateCentreDistanceMeters(point, hole) <= getGreenRadiusMeters(hole) + marginMeters &&
    calculateGreenDistanceMeters(point, hole) <= marginMeters
  );
}

export function isOnGreen(point: LatLng, hole: PlayingHole): boolean {
  return isNearGreen(point, hole, ON_GREEN_METERS);
}

/** Separates two holes whose greens are shared or adjacent. */
export function isNearerToGreen(point: LatLng, hole: PlayingHole, otherHole: PlayingHole): boolean {
  return (
    calculateDistanceMeters(point, hole.greenCentre) <
    calculateDistanceMeters(point, otherHole.greenCentre)
  );
}

/** Includes every tee box, because a course is often mapped with the back tee point only. */
export function isOnAnyTee(point: LatLng, hole: PlayingHole, plan: FlightPlan): boolean {
  return (
    calculateTeeDistanceMeters(point, hole, plan) <= TEE_RADIUS_METERS ||
    hole.teeBoxes.some(
      (teeBox) => calculateDistanceToPolygonMeters(point, teeBox) <= TEE_BOX_MARGIN_METERS,
    )
  );
}

interface HolePosition {
  offsetMeters: number;
  /** Along the centre line, from the flight's tee. */
  advanceMeters: number;
  /** From the flight's tee to the green. */
  lengthMeters: number;
}

function locateOnHole(point: LatLng, hole: PlayingHole, plan: FlightPlan): HolePosition {
  const { offsetMeters, progressMeters } = projectOntoHole(point, hole);
  const tee = projectOntoLine(getTeePoint(hole, plan.teeSetId), hole.centreLine);
  return {
    offsetMeters,
    advanceMeters: progressMeters - tee.progressMeters,
    lengthMeters: calculateLineLengthMeters(hole.centreLine) - tee.progressMeters,
  };
}

/** On the hole and so far from the tee that the tee shots have been played. */
export function isDownHole(point: LatLng, hole: PlayingHole, plan: FlightPlan): boolean {
  const { offsetMeters, advanceMeters, lengthMeters } = locateOnHole(point, hole, plan);
  return (
    offsetMeters <= ON_HOLE_METERS &&
    advanceMeters >= Math.min(DOWN_HOLE_METERS, lengthMeters * DOWN_HOLE_LENGTH_RATIO)
  );
}

/** Within 45 degrees of the line of play, seen from the tee. */
export function isInHoleDirection(point: LatLng, hole: PlayingHole, plan: FlightPlan): boolean {
  const { offsetMeters, advanceMeters } = locateOnHole(point, hole, plan);
  return advanceMeters >= offsetMeters;
}
