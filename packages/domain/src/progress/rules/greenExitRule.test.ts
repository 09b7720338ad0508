import { range } from 'es-toolkit';
import { describe, expect, it } from 'vitest';

import {
  createContext,
  createFix,
  createHole,
  createHoleWalk,
  createRound,
  createWalk,
  getHoleNumber,
  getPosition,
  getTee,
  listEntries,
  reduceInputs,
  toTimestamp,
} from '../../../test/progressFactories.ts';

describe('green exit rule', () => {
  const beyondGreen = [0, 340];

  it('starts the next hole 60 s after the last fix near the green', () => {
    const progress = reduceInputs([
      createHoleWalk(1),
      createFix(330, [0, 333]),
      createFix(405, beyondGreen),
    ]);

    expect(listEntries(progress)).toEqual([
      [1, 0],
      [2, 390],
    ]);
  });

  it('waits the full 60 s', () => {
    expect(getHoleNumber(reduceInputs([createHoleWalk(1), createFix(359, beyondGreen)]))).toBe(1);
  });

  it('stays on the hole while the flight is within 20 m of the green', () => {
    const progress = reduceInputs([createHoleWalk(1), createFix(420, [0, 333])]);

    expect(getHoleNumber(progress)).toBe(1);
  });

  it("ignores the new hole's green on the way to its tee", () => {
    const holes = [
      createHole(1, [0, 0], [0, 300]),
      createHole(2, [0, 600], [25, 420]),
      createHole(3, [100, 420], [400, 420]),
    ];

    const progress = reduceInputs(
      [createHoleWalk(1), createWalk([315, 615], [0, 300], [0, 600])],
      createContext({ holes }),
    );

    expect(getHoleNumber(progress)).toBe(2);
  });
});

describe('finish', () => {
  const context = createContext({ plan: { holeCount: 9 } });
  const approach = [
    createRound(range(1, 9)),
    createWalk([2640, 2910], getTee(9), getPosition(9, 270)),
  ].flat();

  it('finishes 60 s after the flight left its last green', () => {
    const progress = reduceInputs(
      [createRound(range(1, 10)), createFix(3015, getPosition(9, 340))],
      context,
    );

    expect(progress).toMatchObject({ status: 'finished', finishedAt: toTimestamp(3000) });
  });

  it('does not finish while a flight that has not been on the green parks nearby', () => {
    const progress = reduceInputs([approach, createFix(3000, getPosition(9, 350))], context);

    expect(progress.status).toBe('playing');
  });

  it('does not finish after a walk along the last hole in mid-round', () => {
    const progress = reduceInputs(
      [createRound([1, 2]), createHoleWalk(9, 660), createFix(1050, getPosition(9, 420))],
      context,
    );

    expect(progress.status).toBe('playing');
  });

  it.each([
    ['goes 100 m away', createFix(3000, getPosition(9, 420))],
    ['stays away for 5 minutes', createFix(3210, getPosition(9, 350))],
  ])('finishes when a phone that was only near the green %s', (_description, fix) => {
    expect(reduceInputs([approach, fix], context).finishedAt).toBe(toTimestamp(2970));
  });
});
