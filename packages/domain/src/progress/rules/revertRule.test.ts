import { describe, expect, it } from 'vitest';

import {
  createContext,
  createFix,
  createHole,
  createHoleWalk,
  createTightContext,
  createWalk,
  getGreen,
  getHoleNumber,
  getTee,
  listEntries,
  reduceInputs,
} from '../../../test/progressFactories.ts';

/** It ends a minute before the next fix, so that no putting time is allowed. */
const APPROACH = createWalk([0, 210], getTee(1), [0, 240]);

function createPutts(startSeconds) {
  return [createFix(startSeconds, getGreen(1)), createFix(startSeconds + 15, getGreen(1))];
}

describe('revert rule', () => {
  const context = createTightContext();
  const parkedByNextTee = [...APPROACH, createFix(270, [35, 300])];

  it('undoes a change after two fixes on the previous green', () => {
    const progress = reduceInputs([parkedByNextTee, createPutts(300)], context);

    expect(progress.holeLogs).toMatchObject([{ holeNumber: 1, leftAt: null }]);
  });

  it('keeps the change after one fix on the previous green', () => {
    expect(
      getHoleNumber(reduceInputs([parkedByNextTee, createFix(300, getGreen(1))], context)),
    ).toBe(2);
  });

  it('starts the next hole again after the putts', () => {
    const progress = reduceInputs(
      [parkedByNextTee, createPutts(300), createFix(345, [30, 300])],
      context,
    );

    expect(listEntries(progress)).toEqual([
      [1, 0],
      [2, 345],
    ]);
  });

  it('keeps the change once the flight has been 100 m from the green', () => {
    const progress = reduceInputs(
      [parkedByNextTee, createFix(360, [120, 300]), createPutts(450)],
      context,
    );

    expect(getHoleNumber(progress)).toBe(2);
  });

  it('undoes a green exit', () => {
    const progress = reduceInputs([createHoleWalk(1), createFix(375, [0, 345]), createPutts(420)]);

    expect(getHoleNumber(progress)).toBe(1);
  });

  it('undoes a change at a next tee beside the fairway, far from the green', () => {
    const holes = [createHole(1, [0, 0], [0, 300]), createHole(2, [20, 150], [320, 150])];

    const progress = reduceInputs([APPROACH, createPutts(300)], createContext({ holes }));

    expect(getHoleNumber(progress)).toBe(1);
  });
});
