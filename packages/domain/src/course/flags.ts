import { isInsidePolygon } from '../geometry/index.ts';
import { getGreenPolygon } from './drafts.ts';
import type { FlagPosition, HoleDraft } from './types.ts';

/** False also when the hole does not exist or has no green yet. */
export function isFlagOnGreen(
  { holeNumber, point }: FlagPosition,
  holes: readonly HoleDraft[],
): boolean {
  const hole = holes.find(({ number }) => number === holeNumber);
  const greenPolygon = hole && getGreenPolygon(hole);
  return greenPolygon ? isInsidePolygon(point, greenPolygon) : false;
}
