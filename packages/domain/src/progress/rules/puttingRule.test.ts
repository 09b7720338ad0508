import { describe, expect, it } from 'vitest';

import {
  createFix,
  createStay,
  createTightContext,
  createWalk,
  getGreen,
  getHoleNumber,
  getPosition,
  getTee,
  listEntries,
  reduceInputs,
} from '../../../test/progressFactories.ts';

const DRIVE = [createStay([0, 120], getTee(1)), createWalk([135, 195], [0, 60], [0, 250])];

describe('a phone that stays in a cart', () => {
  const context = createTightContext();

  it('keeps the hole while it is parked by the next tee', () => {
    const progress = reduceInputs([...DRIVE, createStay([210, 375], [35, 300])], context);

    expect(getHoleNumber(progress)).toBe(1);
  });

  it('starts the next hole after the putting time', () => {
    const progress = reduceInputs([...DRIVE, createStay([210, 450], [35, 300])], context);

    expect(listEntries(progress)).toEqual([
      [1, 0],
      [2, 390],
    ]);
  });

  it('has not left a green that it drove past while it is parked on the way to the next tee', () => {
    const inputs = [...DRIVE, createFix(210, [25, 290]), createStay([225, 375], [45, 300])];

    expect(getHoleNumber(reduceInputs(inputs))).toBe(1);
  });

  it('leaves the green a minute after it drives on', () => {
    const inputs = [
      ...DRIVE,
      createFix(210, [25, 290]),
      createStay([225, 270], getPosition(2, 120)),
    ];

    expect(listEntries(reduceInputs(inputs)).at(-1)).toEqual([2, 270]);
  });
});

it('allows no putting time to a phone that was on the green', () => {
  const inputs = [...DRIVE, createFix(210, getGreen(1)), createFix(225, [35, 300])];

  expect(getHoleNumber(reduceInputs(inputs, createTightContext()))).toBe(2);
});
