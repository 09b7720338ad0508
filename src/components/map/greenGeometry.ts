import {
  calculateBearingDegrees,
  calculateGreenDistances,
  findApproachPoint,
  movePoint,
  type Hole,
  type LatLng,
} from '@fairpace/domain';

export interface FlagPreset {
  name: 'front' | 'middle' | 'back';
  position: LatLng;
}

/** How far the front and back presets are from the centre, as a share of the way to the edge. */
const PRESET_EDGE_SHARE = 0.6;

/** The direction in which an approach shot arrives at the green. */
export function calculateApproachDegrees(hole: Hole): number {
  return calculateBearingDegrees(findApproachPoint(hole), hole.greenCentre);
}

export function listFlagPresets(hole: Hole): FlagPreset[] {
  const { frontMeters, centreMeters, backMeters } = calculateGreenDistances(
    findApproachPoint(hole),
    hole,
    null,
  );
  const moveTowardsEdge = (edgeMeters: number): LatLng =>
    movePoint(
      hole.greenCentre,
      (edgeMeters - centreMeters) * PRESET_EDGE_SHARE,
      calculateApproachDegrees(hole),
    );
  return [
    { name: 'front', position: moveTowardsEdge(frontMeters ?? 0) },
    { name: 'middle', position: hole.greenCentre },
    { name: 'back', position: moveTowardsEdge(backMeters) },
  ];
}
