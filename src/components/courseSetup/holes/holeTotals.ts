import {
  calculateLineLengthMeters,
  getCentreLine,
  getParTimeMin,
  type HoleDraft,
  parField,
  parTimeField,
} from '@fairpace/domain';
import { sumBy } from 'es-toolkit';

interface HoleTotals {
  par: number;
  parTimeMin: number;
  lengthMeters: number;
}

function omitInvalidValues(hole: HoleDraft): HoleDraft {
  return {
    ...hole,
    par: parField.safeParse(hole.par).data ?? null,
    parTimeMin: parTimeField.safeParse(hole.parTimeMin).data ?? null,
  };
}

/** A value that is missing, or invalid while it is typed, is left out. */
export function calculateTotals(holes: HoleDraft[]): HoleTotals {
  const validHoles = holes.map(omitInvalidValues);
  return {
    par: sumBy(validHoles, ({ par }) => par ?? 0),
    parTimeMin: sumBy(validHoles, (hole) => getParTimeMin(hole) ?? 0),
    lengthMeters: sumBy(holes, (hole) => calculateLineLengthMeters(getCentreLine(hole) ?? [])),
  };
}
