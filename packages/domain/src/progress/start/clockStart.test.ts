import { describe, expect, it } from 'vitest';

import {
  createContext,
  createFix,
  createHole,
  createHoles,
  createHoleWalk,
  createWalk,
  getGreen,
  getPosition,
  getTee,
  listEntries,
  reduceInputs,
  toPoint,
} from '../../../test/progressFactories.ts';

const PUTTING_GREEN = [-70, -20];

describe('clock start on the tee', () => {
  it('starts at the first fix within 50 m of the tee after the tee time', () => {
    const progress = reduceInputs([createFix(60, [0, -55]), createFix(75, [0, -45])]);

    expect(listEntries(progress)).toEqual([[1, 75]]);
  });

  it('does not count the time before the tee time', () => {
    const progress = reduceInputs(createWalk([-600, 60], getTee(1), getTee(1)));

    expect(listEntries(progress)).toEqual([[1, 0]]);
  });

  it('starts on a forward tee box beyond the 50 m', () => {
    const teeBoxes = [
      [
        [-5, 75],
        [5, 75],
        [5, 85],
        [-5, 85],
      ].map(toPoint),
    ];
    const holes = [createHole(1, getTee(1), getGreen(1), { teeBoxes }), ...createHoles().slice(1)];

    const progress = reduceInputs([createFix(30, [0, 80])], createContext({ holes }));

    expect(listEntries(progress)).toEqual([[1, 30]]);
  });

  it('starts on the starting hole of the plan', () => {
    const progress = reduceInputs(
      [createFix(0, getTee(10))],
      createContext({ plan: { startHole: 10 } }),
    );

    expect(listEntries(progress)).toEqual([[10, 0]]);
  });

  it('waits again when the flight leaves the tee in another direction', () => {
    const progress = reduceInputs(createWalk([0, 60], getTee(1), PUTTING_GREEN));

    expect(progress).toMatchObject({ status: 'waiting', holeLogs: [] });
  });

  it('restarts when the flight returns to the tee', () => {
    const progress = reduceInputs([
      createWalk([0, 60], getTee(1), PUTTING_GREEN),
      createFix(420, getTee(1)),
    ]);

    expect(listEntries(progress)).toEqual([[1, 420]]);
  });

  it('keeps the start when a path leads sideways and then down the hole', () => {
    const progress = reduceInputs([
      createFix(0, getTee(1)),
      createFix(120, [-65, 10]),
      createFix(180, [-20, 150]),
    ]);

    expect(listEntries(progress)).toEqual([[1, 0]]);
  });

  it('keeps the start once the flight has gone down the hole', () => {
    const progress = reduceInputs([
      createFix(0, getTee(1)),
      createFix(120, [0, 150]),
      createFix(240, PUTTING_GREEN),
    ]);

    expect(listEntries(progress)).toEqual([[1, 0]]);
  });

  it('keeps the start when the next fix is far away after lost signal', () => {
    const progress = reduceInputs([createFix(0, getTee(1)), createFix(1500, getTee(3))]);

    expect(listEntries(progress)).toEqual([[1, 0]]);
  });
});

describe('clock start away from the tee', () => {
  const earlyWalk = [
    createFix(-900, getTee(1)),
    createFix(-840, getTee(1)),
    createFix(-720, [0, 150]),
  ];

  it('starts before the tee time when the flight goes down the hole', () => {
    expect(listEntries(reduceInputs(earlyWalk))).toEqual([[1, -840]]);
  });

  it('waits again when an early flight comes back to the tee', () => {
    const progress = reduceInputs([earlyWalk, createFix(-300, getTee(1))]);

    expect(progress.status).toBe('waiting');
  });

  it('does not start for a walk up the hole towards the tee', () => {
    const progress = reduceInputs(createWalk([0, 240], [0, 260], [0, 60]));

    expect(progress.status).toBe('waiting');
  });

  it('starts from the tee time at a fix on the second tee', () => {
    const progress = reduceInputs([createFix(780, getTee(2))]);

    expect(listEntries(progress)).toEqual([
      [1, 0],
      [2, 780],
    ]);
  });

  it('ignores the second tee before the tee time', () => {
    expect(reduceInputs([createFix(-60, getTee(2))]).status).toBe('waiting');
  });

  it('starts when the flight plays the first hole without a fix on its tee', () => {
    const progress = reduceInputs(createWalk([300, 420], [0, 90], [0, 200]));

    expect(listEntries(progress)).toEqual([[1, 300]]);
  });

  it('starts from the tee time when the flight is first seen on the first green', () => {
    const progress = reduceInputs(createWalk([600, 720], getGreen(1), getGreen(1)));

    expect(listEntries(progress)).toEqual([[1, 0]]);
  });

  it('ignores the first green before the tee time', () => {
    const progress = reduceInputs(createWalk([-300, -60], getGreen(1), getGreen(1)));

    expect(progress.status).toBe('waiting');
  });

  it('recovers a flight whose only fixes before the third hole are on the first green', () => {
    const progress = reduceInputs([
      createWalk([600, 720], getGreen(1), getGreen(1)),
      createHoleWalk(3, 1680),
    ]);

    expect(progress.holeLogs.at(-1).holeNumber).toBe(3);
  });

  it('starts from the tee time when the flight plays the second hole', () => {
    const progress = reduceInputs(createWalk([900, 1020], getPosition(2, 60), getPosition(2, 180)));

    expect(listEntries(progress)).toEqual([
      [1, 0],
      [2, 900],
    ]);
  });
});

describe('shotgun start', () => {
  const context = createContext({ plan: { startHole: 7, isShotgunStart: true } });

  it('detects nothing before the tee time', () => {
    expect(reduceInputs(createHoleWalk(7, -600), context).status).toBe('waiting');
  });

  it('starts on the tee at the tee time', () => {
    const progress = reduceInputs(createWalk([-60, 60], getTee(7), getTee(7)), context);

    expect(listEntries(progress)).toEqual([[7, 0]]);
  });
});
