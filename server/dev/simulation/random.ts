import { createHash } from 'node:crypto';

import { randomLcg } from 'd3-random';

/** Returns uniform values in [0, 1). */
export type RandomSource = () => number;

/** The key is hashed, because consecutive seeds give a linear generator correlated first values. */
export function createRandomSource(...key: (string | number)[]): RandomSource {
  return randomLcg(createHash('sha256').update(key.join(':')).digest().readUInt32BE());
}

export function drawItem<Item>(items: readonly Item[], random: RandomSource): Item {
  const item = items[Math.floor(random() * items.length)];
  if (item === undefined) throw new RangeError('items must not be empty');
  return item;
}

/** A version 4 UUID. */
export function drawUuid(random: RandomSource): string {
  return 'xxxxxxxx-xxxx-4xxx-8xxx-xxxxxxxxxxxx'.replaceAll('x', () =>
    Math.floor(random() * 16).toString(16),
  );
}
