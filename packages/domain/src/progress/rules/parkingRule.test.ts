import { describe, expect, it } from 'vitest';

import {
  createFix,
  createStay,
  createWalk,
  getGreen,
  getHoleNumber,
  getTee,
  listEntries,
  reduceInputs,
} from '../../../test/progressFactories.ts';

// The first green is at [0, 300] and the second tee at [80, 300].
const PARKING = [45, 300];
const DRIVE = [createStay([0, 120], getTee(1)), createWalk([135, 195], [0, 60], [0, 250])];

describe('a cart that is parked beside the green', () => {
  it('keeps the hole after the putting time', () => {
    const inputs = [...DRIVE, createFix(210, [25, 290]), createStay([225, 600], PARKING)];

    expect(getHoleNumber(reduceInputs(inputs))).toBe(1);
  });

  it('starts the next hole when it drives to the tee', () => {
    const inputs = [...DRIVE, createStay([210, 510], PARKING), createFix(525, getTee(2))];

    expect(listEntries(reduceInputs(inputs)).at(-1)).toEqual([2, 525]);
  });

  it('has its whole stop in the stage times', () => {
    const inputs = [...DRIVE, createStay([210, 510], PARKING), createFix(525, getTee(2))];

    expect(reduceInputs(inputs).holeLogs[0].stageTimes.greensideSeconds).toBe(330);
  });

  it('keeps the hole after one fix on the green on its way there', () => {
    const inputs = [...DRIVE, createFix(210, getGreen(1)), createStay([225, 600], PARKING)];

    expect(getHoleNumber(reduceInputs(inputs))).toBe(1);
  });

  it('keeps the hole after one stray fix', () => {
    const inputs = [
      ...DRIVE,
      createStay([210, 450], PARKING),
      createFix(465, [25, 290]),
      createStay([480, 600], PARKING),
    ];

    expect(getHoleNumber(reduceInputs(inputs))).toBe(1);
  });

  it('leaves the hole after 10 minutes', () => {
    const inputs = [...DRIVE, createFix(210, [25, 290]), createStay([225, 900], PARKING)];

    expect(listEntries(reduceInputs(inputs)).at(-1)).toEqual([2, 870]);
  });
});

it('takes a stop after the phone was on the green for one at a forward tee', () => {
  const inputs = [...DRIVE, createStay([210, 390], getGreen(1)), createStay([405, 480], PARKING)];

  expect(getHoleNumber(reduceInputs(inputs))).toBe(2);
});

it('allows a walker who stands beside the green only the putting time', () => {
  const inputs = [
    createWalk([0, 210], getTee(1), [0, 250]),
    createFix(225, [25, 290]),
    createStay([240, 420], PARKING),
  ];

  expect(getHoleNumber(reduceInputs(inputs))).toBe(2);
});
