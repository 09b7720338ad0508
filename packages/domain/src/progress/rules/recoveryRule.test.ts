import { range } from 'es-toolkit';
import { describe, expect, it } from 'vitest';

import {
  createContext,
  createFix,
  createHole,
  createHoles,
  createInput,
  createRound,
  createWalk,
  getGreen,
  getHoleNumber,
  getPosition,
  getTee,
  listEntries,
  reduceInputs,
  toTimestamp,
} from '../../../test/progressFactories.ts';

const DRIVE = createWalk([0, 150], getTee(1), [0, 150]);

function createFairwayWalk(holeNumber, startSeconds) {
  return createWalk(
    [startSeconds, startSeconds + 120],
    getPosition(holeNumber, 100),
    getPosition(holeNumber, 160),
  );
}

describe('recovery rule', () => {
  it('starts a later hole from the first fix on it', () => {
    const progress = reduceInputs([DRIVE, createFairwayWalk(3, 1800)]);

    expect(progress.holeLogs.at(-1)).toMatchObject({
      holeNumber: 3,
      enteredAt: toTimestamp(1800),
      source: 'recovered',
    });
  });

  it('gives the unobserved holes estimated logs', () => {
    const progress = reduceInputs([DRIVE, createFairwayWalk(3, 1800)]);

    expect(progress.holeLogs).toMatchObject([
      { leftAt: toTimestamp(900), isEstimated: true },
      { enteredAt: toTimestamp(900), leftAt: toTimestamp(1800), isEstimated: true },
      { isEstimated: true },
    ]);
  });

  it.each([
    ['under 2 minutes', createWalk([1800, 1905], [160, 100], [160, 200])],
    ['under 50 m of progress', createWalk([1800, 2100], [160, 100], [160, 145])],
    ['movement towards the tee', createWalk([1800, 2100], [160, 250], [160, 50])],
    ['over 35 m from the centre line', createWalk([1800, 2100], [198, 50], [198, 250])],
  ])('does not recover with %s', (_description, walk) => {
    expect(getHoleNumber(reduceInputs([DRIVE, walk]))).toBe(1);
  });

  it.each([
    ['green', getGreen(3)],
    ['tee', getTee(3)],
  ])(
    'needs no progress on the %s of a hole that the flight had time to reach',
    (_description, position) => {
      expect(
        getHoleNumber(reduceInputs([DRIVE, createWalk([1800, 1920], position, position)])),
      ).toBe(3);
    },
  );

  it('does not recover on a green that the flight had no time to reach', () => {
    expect(
      getHoleNumber(reduceInputs([DRIVE, createWalk([300, 600], getGreen(3), getGreen(3))])),
    ).toBe(1);
  });

  it('does not recover within 60 m of the current hole', () => {
    const holes = [...createHoles().slice(0, 2), createHole(3, [-55, 0], [-55, 300])];

    const progress = reduceInputs(
      [DRIVE, createWalk([180, 360], [-55, 150], [-55, 250])],
      createContext({ holes }),
    );

    expect(getHoleNumber(progress)).toBe(1);
  });

  it('does not return to an earlier hole', () => {
    const progress = reduceInputs([
      createRound([1, 2]),
      createFix(660, getTee(3)),
      createFairwayWalk(1, 720),
    ]);

    expect(getHoleNumber(progress)).toBe(3);
  });

  it('undoes a recovery after a stray shot when the flight reaches its green', () => {
    const progress = reduceInputs([
      DRIVE,
      createFairwayWalk(3, 240),
      createWalk([480, 495], getGreen(1), getGreen(1)),
    ]);

    expect(progress.holeLogs).toMatchObject([{ holeNumber: 1, leftAt: null, isEstimated: false }]);
  });

  it('corrects a recovery when the flight plays a hole that it passed over', () => {
    const progress = reduceInputs([DRIVE, createFairwayWalk(3, 240), createFairwayWalk(2, 900)]);

    expect(listEntries(progress)).toEqual([
      [1, 0],
      [2, 900],
    ]);
  });
});

describe('a nine that is repeated as holes 10 to 18', () => {
  const context = createContext({ holes: createHoles(9) });

  it('logs 18 holes in order', () => {
    const progress = reduceInputs(createRound([...range(1, 10), ...range(1, 10)]), context);

    expect(progress.holeLogs.map((holeLog) => holeLog.holeNumber)).toEqual(range(1, 19));
  });

  it('recovers to the first loop', () => {
    expect(getHoleNumber(reduceInputs([DRIVE, createFairwayWalk(3, 1800)], context))).toBe(3);
  });

  it('recovers into the second loop', () => {
    const progress = reduceInputs([createRound(range(1, 9)), createFairwayWalk(2, 4400)], context);

    expect(getHoleNumber(progress)).toBe(11);
  });

  it('does not take a walk on the previous hole for the second loop', () => {
    const progress = reduceInputs(
      [DRIVE, createInput('skip_hole', 160, 1), createFairwayWalk(1, 180)],
      context,
    );

    expect(getHoleNumber(progress)).toBe(2);
  });
});
