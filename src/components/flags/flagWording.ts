import {
  calculateBearingDegrees,
  calculateDistanceMeters,
  type Hole,
  type LatLng,
} from '@fairpace/domain';

import { calculateApproachDegrees } from '@/components/map/greenGeometry';
import { formatDistance, joinDetails, type DistanceUnit } from '@/utils';

const MIN_SIDE_OFFSET_METERS = 1;

/** The offset of `point` from the green centre, as seen from the approach. */
function calculateOffset(
  hole: Hole,
  point: LatLng,
): { forwardMeters: number; rightMeters: number } {
  const distanceMeters = calculateDistanceMeters(hole.greenCentre, point);
  const degrees = calculateBearingDegrees(hole.greenCentre, point) - calculateApproachDegrees(hole);
  const radians = (degrees * Math.PI) / 180;
  return {
    forwardMeters: distanceMeters * Math.cos(radians),
    rightMeters: distanceMeters * Math.sin(radians),
  };
}

/** "18 m on · 4 m left", as on a pin sheet: from the front of the green and from its centre line. */
export function describeFlag(hole: Hole, flag: LatLng, unit: DistanceUnit): string {
  const { forwardMeters, rightMeters } = calculateOffset(hole, flag);
  const frontMeters = Math.min(
    ...hole.greenPolygon.map((vertex) => calculateOffset(hole, vertex).forwardMeters),
  );
  const sideMeters = Math.abs(rightMeters);
  return joinDetails(
    `${formatDistance(forwardMeters - frontMeters, unit)} on`,
    sideMeters < MIN_SIDE_OFFSET_METERS
      ? 'centre'
      : `${formatDistance(sideMeters, unit)} ${rightMeters < 0 ? 'left' : 'right'}`,
  );
}
