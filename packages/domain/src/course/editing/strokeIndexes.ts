import { difference, range, sortBy, uniq } from 'es-toolkit';

import { calculateLineLengthMeters } from '../../geometry/index.ts';
import { getCentreLine } from '../drafts.ts';
import { getNineIndex } from '../nines.ts';
import type { HoleDraft } from '../types.ts';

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

/**
 * Where two nines use the same indexes, the first gets the odd ones and the second the even ones,
 * each in its own order of difficulty.
 */
export function interleaveStrokeIndexes(holes: HoleDraft[]): HoleDraft[] {
  const indexes = holes.flatMap(({ strokeIndex }) => strokeIndex ?? []);
  if (uniq(indexes).length === indexes.length) return holes;
  return holes.map((hole) => {
    const { number, strokeIndex } = hole;
    if (strokeIndex === null) return hole;
    const harderHoles = holes.filter(
      (other) =>
        getNineIndex(other.number) === getNineIndex(number) &&
        (other.strokeIndex ?? Infinity) < strokeIndex,
    );
    return { ...hole, strokeIndex: 2 * harderHoles.length + 1 + getNineIndex(number) };
  });
}
