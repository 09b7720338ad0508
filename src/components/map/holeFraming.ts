import {
  calculateBearingDegrees,
  calculateDistanceMeters,
  projectOntoLine,
  type Hole,
  type LatLng,
} from '@fairpace/domain';

import type { MapFraming } from '@/services/map/camera';
import type { MapInsets } from '@/services/map/types';

import { addMargin } from './insets';
import { listFramingPoints, listGreenFramingPoints } from './layers/holeGeometry';

/** Leaves room for the flag above the green, and for the halo around the golfer. */
const MARGIN = 28;
const MIN_SPAN_METERS = 60;
/** The camera follows the golfer in steps, so that the map holds still while it is read. */
const FOLLOW_STEP_METERS = 15;

/** The green at the top, and at the bottom the tee or, when given, the golfer at `origin`. */
export function createHoleFraming(
  hole: Hole,
  origin: LatLng | null,
  insets: MapInsets,
): MapFraming {
  const getProgressMeters = (point: LatLng): number =>
    projectOntoLine(point, hole.centreLine).progressMeters;
  const points = origin
    ? [
        origin,
        ...hole.centreLine.filter((point) => getProgressMeters(point) > getProgressMeters(origin)),
        ...listGreenFramingPoints(hole),
      ]
    : listFramingPoints(hole);
  return {
    points,
    // The heading is fixed for the hole: one from the golfer would spin around near the green.
    headingDegrees: calculateBearingDegrees(hole.tee, hole.greenCentre),
    insets: addMargin(insets, MARGIN),
    minSpanMeters: MIN_SPAN_METERS,
  };
}

/** Keeps `framedPosition` until the golfer at `position` is one step away from it. */
export function getNextFramedPosition(
  framedPosition: LatLng | null,
  position: LatLng | null,
): LatLng | null {
  const isWithinStep =
    framedPosition &&
    position &&
    calculateDistanceMeters(framedPosition, position) < FOLLOW_STEP_METERS;
  return isWithinStep ? framedPosition : position;
}
