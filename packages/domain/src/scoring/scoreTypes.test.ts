import { expect, it } from 'vitest';

import { countScoreTypes } from './scoreTypes.ts';

it('counts an eagle as a birdie and a triple bogey as a double', () => {
  const scores = [-2, -1, 0, 1, 2, 3].map((toPar) => ({ status: 'holed', toPar }));

  expect(countScoreTypes(scores)).toEqual({ birdie: 2, par: 1, bogey: 1, double_bogey: 2 });
});

it('counts a picked-up hole, and no skipped one', () => {
  const scores = ['picked_up', 'skipped', 'unscored'].map((status) => ({ status, toPar: null }));

  expect(countScoreTypes(scores)).toEqual({ birdie: 0, par: 0, bogey: 0, double_bogey: 1 });
});
