import { getDefaultParTimeMin } from '@fairpace/domain';

import type { SimulationHole } from './types.ts';

const PARS = [4, 5, 3, 4, 4, 3, 4, 5, 4, 4, 4, 3, 5, 4, 4, 3, 5, 4];

/** A par-72 course with the default par times. */
export const STANDARD_HOLES: SimulationHole[] = PARS.map((par, index) => ({
  number: index + 1,
  par,
  parTimeMin: getDefaultParTimeMin(par),
}));
