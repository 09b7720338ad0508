import { describe, expect, it } from 'vitest';

import {
  createContext,
  createFix,
  createHoleWalk,
  createInput,
  createRound,
  createWalk,
  getGreen,
  getHoleNumber,
  getTee,
  listEntries,
  reduceInputs,
  toTimestamp,
} from '../../../test/progressFactories.ts';

const TEE_OFF = createInput('tee_off', 0);

describe('set_hole', () => {
  it('moves the flight forwards', () => {
    const progress = reduceInputs([TEE_OFF, createInput('set_hole', 600, 2)]);

    expect(progress.holeLogs).toMatchObject([
      { holeNumber: 1, leftAt: toTimestamp(600), isEstimated: false },
      { holeNumber: 2, enteredAt: toTimestamp(600), source: 'manual' },
    ]);
  });

  it('logs quick steps through holes like one jump', () => {
    const steps = [2, 3, 4].map((holeNumber) =>
      createInput('set_hole', 2400 + holeNumber, holeNumber),
    );

    const progress = reduceInputs([TEE_OFF, ...steps]);

    expect(progress.holeLogs).toEqual(reduceInputs([TEE_OFF, steps.at(-1)]).holeLogs);
  });

  it('keeps the measured hole when a jump is corrected at once', () => {
    const progress = reduceInputs([
      TEE_OFF,
      createInput('set_hole', 600, 5),
      createInput('set_hole', 610, 2),
    ]);

    expect(progress.holeLogs).toMatchObject([
      { holeNumber: 1, leftAt: toTimestamp(610), isEstimated: false },
      { holeNumber: 2, leftAt: null, isEstimated: false },
    ]);
  });

  it('keeps a skipped hole through a change right after it', () => {
    const progress = reduceInputs([
      TEE_OFF,
      createInput('skip_hole', 600, 1),
      createInput('set_hole', 610, 3),
    ]);

    expect(progress.holeLogs[0]).toMatchObject({ source: 'skipped', leftAt: toTimestamp(600) });
  });

  it('moves the flight back to the original entry of a hole', () => {
    const progress = reduceInputs([
      TEE_OFF,
      createInput('set_hole', 600, 2),
      createInput('set_hole', 700, 5),
      createInput('set_hole', 710, 2),
    ]);

    expect(progress.holeLogs.slice(1)).toMatchObject([
      { enteredAt: toTimestamp(600), leftAt: null, isEstimated: false },
    ]);
  });

  it('starts a waiting flight from the tee time', () => {
    expect(listEntries(reduceInputs([createInput('set_hole', 780, 2)]))).toEqual([
      [1, 0],
      [2, 780],
    ]);
  });

  it('starts an early flight no later than the change', () => {
    expect(listEntries(reduceInputs([createInput('set_hole', -60, 2)]))).toEqual([
      [1, -60],
      [2, -60],
    ]);
  });

  it('ignores a hole outside the playing order', () => {
    const progress = reduceInputs(
      [TEE_OFF, createInput('set_hole', 60, 10)],
      createContext({ plan: { holeCount: 9 } }),
    );

    expect(getHoleNumber(progress)).toBe(1);
  });

  it('is not reverted by fixes on the previous green', () => {
    const progress = reduceInputs([
      createHoleWalk(1),
      createInput('set_hole', 305, 2),
      createWalk([315, 360], getGreen(1), getGreen(1)),
    ]);

    expect(getHoleNumber(progress)).toBe(2);
  });

  it('is not reverted by fixes on the hole that the flight was moved back from', () => {
    const progress = reduceInputs([
      createHoleWalk(1),
      createFix(330, getTee(2)),
      createInput('set_hole', 335, 1),
      createHoleWalk(2, 345),
    ]);

    expect(getHoleNumber(progress)).toBe(1);
  });

  it('lets detection continue once the flight is on the chosen hole', () => {
    const progress = reduceInputs([
      createHoleWalk(1),
      createFix(330, getTee(2)),
      createInput('set_hole', 335, 1),
      createFix(390, getGreen(1)),
      createFix(435, getTee(2)),
    ]);

    expect(listEntries(progress)).toEqual([
      [1, 0],
      [2, 435],
    ]);
  });
});

describe('skip_hole', () => {
  it('marks the current hole and starts the next one', () => {
    const progress = reduceInputs([TEE_OFF, createInput('skip_hole', 120, 1)]);

    expect(progress.holeLogs).toMatchObject([
      { holeNumber: 1, leftAt: toTimestamp(120), source: 'skipped' },
      { holeNumber: 2, source: 'manual' },
    ]);
  });

  it('gives a skipped next hole no time', () => {
    const progress = reduceInputs([TEE_OFF, createInput('skip_hole', 900, 2)]);

    expect(listEntries(progress)).toEqual([
      [1, 0],
      [2, 900],
      [3, 900],
    ]);
  });

  it('lapses when the flight has left the hole', () => {
    const progress = reduceInputs([createRound([1, 2]), createInput('skip_hole', 700, 1)]);

    expect(progress.holeLogs).toMatchObject([{ source: 'gps' }, { source: 'gps', leftAt: null }]);
  });

  it('finishes the flight on its last hole', () => {
    expect(reduceInputs([TEE_OFF, createInput('skip_hole', 900, 18)]).status).toBe('finished');
  });
});
