import { describe, expect, it } from 'vitest';

import {
  createContext,
  createFix,
  createHole,
  createRound,
  createTightContext,
  createWalk,
  getGreen,
  getHoleNumber,
  getTee,
  listEntries,
  reduceInputs,
  toPoint,
  toTimestamp,
} from '../../../test/progressFactories.ts';

const APPROACH = createWalk([0, 240], getTee(1), [0, 240]);

describe('tee rule', () => {
  it('starts the next hole at a fix within 25 m of its tee', () => {
    const progress = reduceInputs([APPROACH, createFix(300, [56, 300])]);

    expect(progress.holeLogs).toMatchObject([
      { holeNumber: 1, leftAt: toTimestamp(300), isEstimated: false },
      { holeNumber: 2, enteredAt: toTimestamp(300), leftAt: null, source: 'gps' },
    ]);
  });

  it('ignores a fix 26 m from the next tee', () => {
    expect(getHoleNumber(reduceInputs([APPROACH, createFix(300, [54, 300])]))).toBe(1);
  });

  it('accepts the second tee directly after the first', () => {
    const progress = reduceInputs([createFix(0, getTee(1)), createFix(15, getTee(2))]);

    expect(listEntries(progress)).toEqual([
      [1, 0],
      [2, 15],
    ]);
  });

  it("ignores other holes' tees", () => {
    expect(getHoleNumber(reduceInputs([APPROACH, createFix(300, getTee(4))]))).toBe(1);
  });

  it('ignores a fix within 5 m of the current green in a tight layout', () => {
    const progress = reduceInputs([APPROACH, createFix(300, [18, 300])], createTightContext());

    expect(getHoleNumber(progress)).toBe(1);
  });

  it('ignores the next tee while the current tee is nearer', () => {
    const holes = [createHole(1, [0, 0], [0, 300]), createHole(2, [20, 0], [320, 0])];

    const progress = reduceInputs([createFix(0, [5, 0])], createContext({ holes }));

    expect(getHoleNumber(progress)).toBe(1);
  });

  it("uses the point of the flight's tee set", () => {
    const teePoints = [{ teeSetId: 'red', point: toPoint([80, 240]) }];
    const holes = [
      createHole(1, getTee(1), getGreen(1)),
      createHole(2, getTee(2), getGreen(2), { teePoints }),
    ];

    const progress = reduceInputs(
      [APPROACH, createFix(300, [80, 240])],
      createContext({ holes, plan: { teeSetId: 'red' } }),
    );

    expect(getHoleNumber(progress)).toBe(2);
  });

  it('wraps from hole 18 to hole 1', () => {
    const progress = reduceInputs(createRound([18, 1]), createContext({ plan: { startHole: 18 } }));

    expect(listEntries(progress)).toEqual([
      [18, 0],
      [1, 330],
    ]);
  });

  it('marks both holes as estimated after lost signal', () => {
    const progress = reduceInputs([APPROACH, createFix(900, getTee(2))]);

    expect(progress.holeLogs).toMatchObject([{ isEstimated: true }, { isEstimated: true }]);
  });
});
