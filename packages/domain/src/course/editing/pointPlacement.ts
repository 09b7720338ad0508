import { calculateDistanceMeters, type LatLng } from '../../geometry/index.ts';
import type { HolePart } from './holeParts.ts';
import type { HoleDraft } from '../types.ts';

/** Two GPS readings of one spot differ by less, and the shortest pitch-and-putt hole is longer. */
const MIN_TEE_TO_GREEN_METERS = 20;
/** A tee can lie close beside a green, but not at its centre. */
const MIN_GREEN_TO_NEXT_TEE_METERS = 8;

/** Why `point` cannot be the tee or green centre of hole `holeNumber`, in the user's words. */
export function findPlacementProblem(
  holes: readonly HoleDraft[],
  holeNumber: number,
  { kind }: HolePart,
  point: LatLng,
): string | null {
  const isWithin = (other: LatLng | null | undefined, meters: number): boolean =>
    Boolean(other && calculateDistanceMeters(point, other) < meters);
  const hole = holes[holeNumber - 1];
  if (kind === 'greenCentre' && isWithin(hole?.tee, MIN_TEE_TO_GREEN_METERS))
    return `That is the tee of hole ${holeNumber}. Mark the middle of its green.`;
  if (kind !== 'tee') return null;
  if (isWithin(hole?.greenCentre, MIN_TEE_TO_GREEN_METERS))
    return `That is the green of hole ${holeNumber}. Mark its tee.`;
  return isWithin(holes[holeNumber - 2]?.greenCentre, MIN_GREEN_TO_NEXT_TEE_METERS)
    ? `That is the green of hole ${holeNumber - 1}. Mark the tee of hole ${holeNumber}.`
    : null;
}
