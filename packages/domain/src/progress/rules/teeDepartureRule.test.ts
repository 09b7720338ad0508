import { describe, expect, it } from 'vitest';

import {
  createInput,
  createStay,
  createTightContext,
  createWalk,
  getHoleNumber,
  getTee,
  listEntries,
  reduceInputs,
} from '../../../test/progressFactories.ts';

const NEXT_TEE = [35, 300];

describe('a flight that is moved back while its cart is at the next tee', () => {
  const context = createTightContext();
  const parkedInputs = [
    createStay([0, 120], getTee(1)),
    createWalk([135, 195], [0, 60], [0, 250]),
    createStay([210, 420], NEXT_TEE),
    createInput('set_hole', 425, 1),
    createStay([435, 600], NEXT_TEE),
  ];
  const teedOffInputs = [...parkedInputs, createWalk([615, 645], [80, 300], [200, 300])];

  it('keeps its hole while the cart stays there', () => {
    expect(getHoleNumber(reduceInputs(parkedInputs, context))).toBe(1);
  });

  it('starts the next hole at its last fix on the tee, once the cart is down that hole', () => {
    expect(listEntries(reduceInputs(teedOffInputs, context))).toEqual([
      [1, 0],
      [2, 600],
    ]);
  });

  it('has an estimated time for its hole, which includes the next tee shots', () => {
    expect(reduceInputs(teedOffInputs, context).holeLogs[0].isEstimated).toBe(true);
  });
});
