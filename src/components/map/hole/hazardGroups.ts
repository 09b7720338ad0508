import type { HazardDistances, Hole, LatLng } from '@fairpace/domain';

import type { MapCamera } from '@/services/map/types';

import { getEnclosingBox, isOverlapping, type LabelBox } from '../markers/labelBoxes';

/** Neighbouring hazards that share one label: the reach of the nearest and the carry of the farthest. */
export interface HazardGroup extends Omit<HazardDistances, 'point'> {
  points: readonly LatLng[];
  box: LabelBox;
}

/** A larger hazard is labelled where it is nearest to play, and not beside its outline. */
const MAX_TARGET_SIZES = { bunker: 150, water: 90 };
/** Hazards closer than this on the screen look like one, and have no room for a label each. */
const MAX_MEMBER_GAP = 10;
const MAX_GROUP_SIZE = 56;

function getSize({ width, height }: LabelBox): number {
  return Math.max(width, height);
}

function createGroup(hazard: HazardDistances, hole: Hole, camera: MapCamera): HazardGroup {
  const outline = hole.hazards[hazard.hazardIndex]?.polygon ?? [hazard.point];
  const isLarge = getSize(getEnclosingBox(outline, camera)) > MAX_TARGET_SIZES[hazard.type];
  const points = isLarge ? [hazard.point] : outline;
  return { ...hazard, points, box: getEnclosingBox(points, camera) };
}

/** Null when the two must keep their own labels. */
function mergeGroups(
  first: HazardGroup,
  second: HazardGroup,
  camera: MapCamera,
): HazardGroup | null {
  const sides = [first.side, second.side];
  if (first.type !== second.type || (sides.includes('left') && sides.includes('right')))
    return null;
  if (!isOverlapping(first.box, second.box, MAX_MEMBER_GAP)) return null;
  const points = [...first.points, ...second.points];
  const box = getEnclosingBox(points, camera);
  if (getSize(box) > MAX_GROUP_SIZE) return null;
  return {
    ...first,
    points,
    box,
    reachMeters: Math.min(first.reachMeters, second.reachMeters),
    carryMeters: Math.max(first.carryMeters, second.carryMeters),
  };
}

/** A group separates into its hazards as the camera comes closer. */
export function groupHazards(
  hazards: readonly HazardDistances[],
  hole: Hole,
  camera: MapCamera,
): HazardGroup[] {
  const groups: HazardGroup[] = [];
  for (const hazard of hazards) {
    const single = createGroup(hazard, hole, camera);
    const mergedGroups = groups.map((group) => mergeGroups(group, single, camera));
    const index = mergedGroups.findIndex((group) => group !== null);
    groups[index < 0 ? groups.length : index] = mergedGroups[index] ?? single;
  }
  return groups;
}
