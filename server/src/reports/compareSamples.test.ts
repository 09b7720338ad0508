import { expect, it } from 'vitest';

import { compareSamples } from './compareSamples.ts';

function createDays(means) {
  return means.map((mean) => ({ flightCount: 10, sum: 10 * mean }));
}

it('gives the margin of a t test on the days', () => {
  const result = compareSamples(createDays([250, 260, 270]), createDays([240, 240, 240]));

  expect(result).toMatchObject({ difference: 20, margin: 24.83 });
});

it('gives no margin for two days, however many flights they have', () => {
  const result = compareSamples(createDays([250, 260]), createDays([240, 240, 240]));

  expect(result).toMatchObject({ difference: 15, margin: null });
});

it('gives no difference for fewer than five flights', () => {
  const result = compareSamples([{ flightCount: 4, sum: 1000 }], createDays([240]));

  expect(result).toMatchObject({ period: { mean: null, flightCount: 4 }, difference: null });
});
