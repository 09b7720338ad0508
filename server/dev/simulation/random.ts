import { createHash } from 'node:crypto';

import { randomLcg } from 'd3-random';

/** Returns uniform values in [0, 1). */
export type RandomSource = () => number;

/** The key is hashed, because consecutive seeds give a linear generator correlated first values. */
export function createRandomSource(...key: (string | number)[]): RandomSource {
  return randomLcg(createHash('sha256').update(key.join(':')).digest().readUInt32BE());
}
