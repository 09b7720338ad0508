import {
  calculateBearingDegrees,
  calculateDistanceMeters,
  findApproachPoint,
  findPointAlongLine,
  measurePolygon,
  projectOntoLine,
  type Hole,
  type LatLng,
} from '@fairpace/domain';
import { minBy } from 'es-toolkit';

import { fitCamera, type MapFraming } from '@/services/map/camera';
import type { MapInsets, Size } from '@/services/map/types';

import { listFramingPoints, listGreenFramingPoints } from '../layers/holeGeometry';

/** From within this distance of its centre, the map labels the green's depth. */
export const NEAR_GREEN_METERS = 110;

/** The top leaves room for the flag, and the bottom for the halo around the golfer. */
const MARGINS = { top: 36, right: 12, bottom: 28, left: 12 };
/** Also leaves room for the label of the green's depth. */
const NEAR_GREEN_TOP_MARGIN = 56;
const GREENSIDE_METERS = 30;
const FAIRWAY_SIDE_METERS = 35;
const MIN_SPAN_METERS = 36;
/** The camera follows the golfer in steps, so that the map holds still while it is read. */
const FOLLOW_STEP_METERS = 15;

/** What covers the map: its edges, and the panel in the bottom left corner within them. */
export interface HoleOverlays {
  insets: MapInsets;
  panel: Size;
}

function getProgressMeters(point: LatLng, { centreLine }: Hole): number {
  return projectOntoLine(point, centreLine).progressMeters;
}

/** From the centre line, because a heading from the golfer would spin around near the green. */
function calculateHeadingDegrees(hole: Hole, origin: LatLng | null): number {
  const progressMeters = Math.min(
    getProgressMeters(origin ?? hole.tee, hole),
    getProgressMeters(findApproachPoint(hole), hole),
  );
  return calculateBearingDegrees(
    findPointAlongLine(hole.centreLine, progressMeters),
    hole.greenCentre,
  );
}

/** The middles of the bunkers at the green and the fairway that the golfer still has to clear. */
function listGuardPoints(hole: Hole, origin: LatLng): LatLng[] {
  const { hazards, greenCentre, centreLine } = hole;
  const isBesideLineAhead = (point: LatLng): boolean =>
    projectOntoLine(point, centreLine).offsetMeters <= FAIRWAY_SIDE_METERS &&
    getProgressMeters(point, hole) > getProgressMeters(origin, hole);
  const isNearGreen = (point: LatLng): boolean =>
    calculateDistanceMeters(point, greenCentre) <= GREENSIDE_METERS;
  if (isNearGreen(origin)) return [];
  return hazards
    .filter(({ type }) => type === 'bunker')
    .map(({ polygon }) => measurePolygon(polygon).centroid)
    .filter((point) => isNearGreen(point) || isBesideLineAhead(point));
}

function listPointsAhead(hole: Hole, origin: LatLng): LatLng[] {
  const originMeters = getProgressMeters(origin, hole);
  return [
    origin,
    ...hole.centreLine.filter((point) => getProgressMeters(point, hole) > originMeters),
    ...listGreenFramingPoints(hole),
    ...listGuardPoints(hole, origin),
  ];
}

/**
 * The green at the top, and at the bottom the tee or, when given, the golfer at `origin`. They fit
 * beside the panel or above it, whichever shows them larger.
 */
export function createHoleFraming(
  hole: Hole,
  origin: LatLng | null,
  { insets, panel }: HoleOverlays,
  size: Size,
): MapFraming {
  const isNearGreen =
    origin !== null && calculateDistanceMeters(origin, hole.greenCentre) <= NEAR_GREEN_METERS;
  const framing = {
    points: origin ? listPointsAhead(hole, origin) : listFramingPoints(hole),
    headingDegrees: calculateHeadingDegrees(hole, origin),
    minSpanMeters: MIN_SPAN_METERS,
  };
  const free = {
    top: insets.top + (isNearGreen ? NEAR_GREEN_TOP_MARGIN : MARGINS.top),
    right: insets.right + MARGINS.right,
    bottom: insets.bottom + MARGINS.bottom,
    left: insets.left + MARGINS.left,
  };
  const besidePanel = { ...framing, insets: { ...free, left: free.left + panel.width } };
  const abovePanel = {
    ...framing,
    insets: { ...free, left: free.right, bottom: free.bottom + panel.height },
  };
  const hasRoomAbove =
    size.height - abovePanel.insets.top - abovePanel.insets.bottom > size.height / 4;
  const candidates = hasRoomAbove ? [besidePanel, abovePanel] : [];
  return minBy(candidates, (candidate) => fitCamera(candidate, size).metersPerPoint) ?? besidePanel;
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
