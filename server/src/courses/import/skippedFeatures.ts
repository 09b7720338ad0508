import { isValidLatLng, type LatLng, swapLatLng } from '@fairpace/domain';
import { groupBy } from 'es-toolkit';

import type { PlayKind } from './mapFeatures.ts';

const NOUNS: Record<PlayKind, [singular: string, plural: string]> = {
  hole: ['hole', 'holes'],
  green: ['green', 'greens'],
  tee: ['tee box', 'tee boxes'],
  fairway: ['fairway', 'fairways'],
  bunker: ['bunker', 'bunkers'],
  water: ['water hazard', 'water hazards'],
  boundary: ['course boundary', 'course boundaries'],
};

const REASONS = {
  no_geometry: 'no complete geometry in the file. Export it again with "out geom"',
  swapped_coordinates: 'latitude and longitude are swapped',
  projected_coordinates: 'the coordinates are not degrees. Export the file in WGS 84 (EPSG:4326)',
  not_a_line: 'not drawn as a line from the tee to the green',
  not_an_outline: 'not drawn as a closed outline',
  no_number: 'no hole number in the "ref" tag',
  implausible_length: 'too short or too long for a golf hole',
  implausible_size: 'the outline stretches over several kilometres',
  self_crossing: 'the outline crosses itself or encloses nothing',
};

export type SkipReason = keyof typeof REASONS;

export interface SkippedFeature {
  kind: PlayKind;
  reason: SkipReason;
}

export function findCoordinateFault(points: LatLng[]): SkipReason | undefined {
  if (points.every(isValidLatLng)) return undefined;
  return points.map(swapLatLng).every(isValidLatLng)
    ? 'swapped_coordinates'
    : 'projected_coordinates';
}

/** One sentence in the user's words for each kind and reason. */
export function describeSkippedFeatures(skippedFeatures: SkippedFeature[]): string[] {
  const groups = groupBy(skippedFeatures, ({ kind, reason }) => `${kind} ${reason}`);
  return Object.values(groups).flatMap(([first, ...others]) => {
    if (!first) return [];
    const [singular, plural] = NOUNS[first.kind];
    const subject =
      others.length === 0 ? `1 ${singular} was` : `${others.length + 1} ${plural} were`;
    return `${subject} left out: ${REASONS[first.reason]}.`;
  });
}
