import { isEqual, pick } from 'es-toolkit';

import type { HoleDraft } from './types.ts';

/** A course, or the second loop of a nine, can play a physical hole from tees of its own. */
export const TEE_FIELDS = ['tee', 'teePoints', 'teeBoxes', 'centreLine'] as const;

/** Equal in every course and loop that plays the physical hole. */
export const SHARED_FIELDS = ['greenCentre', 'greenPolygon', 'fairways', 'hazards'] as const;

export type HoleTees = Pick<HoleDraft, (typeof TEE_FIELDS)[number]>;
export type HoleGeometry = HoleTees & Pick<HoleDraft, (typeof SHARED_FIELDS)[number]>;

export function pickHoleGeometry(hole: HoleGeometry): HoleGeometry {
  return pick(hole, [...TEE_FIELDS, ...SHARED_FIELDS]);
}

export function hasEqualTees(hole: HoleTees, otherHole: HoleTees): boolean {
  return isEqual(pick(hole, TEE_FIELDS), pick(otherHole, TEE_FIELDS));
}
