import { calculateLineLengthMeters } from '../../geometry/index.ts';
import { getCentreLine } from '../drafts.ts';
import type { HoleDraft } from '../types.ts';

/** From the back tee. Clubs differ near both limits, which is why a suggestion needs checking. */
const MAX_PAR_3_METERS = 225;
const MAX_PAR_4_METERS = 435;

/** The usual par for the hole's length. Null until the hole has a tee and a green. */
export function suggestPar(hole: HoleDraft): number | null {
  const centreLine = getCentreLine(hole);
  if (!centreLine) return null;
  const lengthMeters = calculateLineLengthMeters(centreLine);
  if (lengthMeters <= MAX_PAR_3_METERS) return 3;
  return lengthMeters <= MAX_PAR_4_METERS ? 4 : 5;
}

/** The holes whose par is unset and can be suggested, each with its suggestion as `par`. */
export function listParSuggestions(holes: readonly HoleDraft[]): { number: number; par: number }[] {
  return holes.flatMap((hole) => {
    const par = hole.par === null ? suggestPar(hole) : null;
    return par === null ? [] : { number: hole.number, par };
  });
}

export function applySuggestedPars(holes: readonly HoleDraft[]): HoleDraft[] {
  return holes.map((hole) => ({ ...hole, par: hole.par ?? suggestPar(hole) }));
}
