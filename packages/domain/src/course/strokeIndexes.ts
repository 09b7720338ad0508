import { difference, range, sortBy } from 'es-toolkit';

import { calculateLineLengthMeters } from '../geometry/index.ts';
import { getCentreLine } from './drafts.ts';
import type { HoleDraft } from './types.ts';

const TYPICAL_LENGTH_METERS_BY_PAR: Record<number, number> = { 3: 165, 4: 340, 5: 460 };

/** The hole's length relative to a typical hole of its par. */
function estimateDifficulty(hole: HoleDraft): number {
  const typicalLengthMeters = TYPICAL_LENGTH_METERS_BY_PAR[hole.par ?? 0];
  const centreLine = getCentreLine(hole);
  return typicalLengthMeters && centreLine
    ? calculateLineLengthMeters(centreLine) / typicalLengthMeters
    : 0;
}

/**
 * Gives each hole without a stroke index a free one, hardest hole first. On 18 holes the front
 * nine takes odd indexes and the back nine even ones, while any are free.
 */
export function suggestStrokeIndexes(holes: readonly HoleDraft[]): HoleDraft[] {
  const usedIndexes = holes.flatMap((hole) => hole.strokeIndex ?? []);
  const unindexedHoles = holes.filter((hole) => hole.strokeIndex === null);
  const suggestions = new Map<HoleDraft, number>();

  for (const hole of sortBy(unindexedHoles, [(candidate) => -estimateDifficulty(candidate)])) {
    const freeIndexes = difference(range(1, holes.length + 1), usedIndexes);
    const parity = hole.number <= 9 ? 1 : 0;
    const index =
      freeIndexes.find((candidate) => holes.length <= 9 || candidate % 2 === parity) ??
      Math.min(...freeIndexes);
    usedIndexes.push(index);
    suggestions.set(hole, index);
  }
  return holes.map((hole) => ({ ...hole, strokeIndex: suggestions.get(hole) ?? hole.strokeIndex }));
}
