import { range } from 'es-toolkit';
import { describe, expect, it } from 'vitest';

import {
  createFix,
  createHoleWalk,
  createInput,
  createRound,
  createStay,
  getTee,
  listEntries,
  reduceInputs,
} from '../../test/progressFactories.ts';

const ON_HOLE_8 = [...createRound(range(1, 8)), ...createStay([2310, 2400], getTee(8))];

describe('a move from hole 8 back to hole 3', () => {
  const MISTAKE = createInput('set_hole', 2410, 3);

  it('is undone by a move to hole 8 a few minutes later', () => {
    const progress = reduceInputs([ON_HOLE_8, MISTAKE, createInput('set_hole', 2700, 8)]);

    expect(progress.holeLogs).toEqual(reduceInputs(ON_HOLE_8).holeLogs);
  });

  it('stands when the flight had time to play those holes', () => {
    const progress = reduceInputs([ON_HOLE_8, MISTAKE, createInput('set_hole', 5400, 8)]);

    expect(listEntries(progress).at(-1)).toEqual([8, 5400]);
  });
});

describe('return_to_waiting', () => {
  const RETURNED = [createInput('tee_off', -3600), createInput('return_to_waiting', -3000)];

  it('clears the hole log', () => {
    expect(reduceInputs(RETURNED)).toMatchObject({ status: 'waiting', holeLogs: [] });
  });

  it('lets the flight start again', () => {
    expect(listEntries(reduceInputs([RETURNED, createHoleWalk(1)]))).toEqual([[1, 0]]);
  });
});

describe('a hole is estimated', () => {
  it('when it spans an abandonment', () => {
    const afterPause = [createHoleWalk(1, 12_000), createFix(12_330, getTee(2))];

    const { holeLogs } = reduceInputs([createFix(0, getTee(1)), ...afterPause]);

    expect(holeLogs.map((holeLog) => holeLog.isEstimated)).toEqual([true, false]);
  });

  it.each([
    [209, true],
    [210, false],
  ])('when it is implausibly short: %d s of 14 minutes gives %s', (seconds, expectedResult) => {
    const { holeLogs } = reduceInputs([
      createInput('tee_off', 0),
      createInput('set_hole', seconds, 2),
    ]);

    expect(holeLogs[0].isEstimated).toBe(expectedResult);
  });
});

it.each([
  ['none', 'taps without a position', [createInput('tee_off', 0), createInput('set_hole', 800, 2)]],
  ['none', 'a position beside the course', [createInput('tee_off', 0), createFix(15, [-300, 0])]],
  ['staff', 'a command from staff', [{ ...createInput('tee_off', 0), isFromStaff: true }]],
  ['gps', 'a position on its hole', [createFix(0, getTee(1))]],
])('gives a flight the placement %s after %s', (expectedPlacement, _description, inputs) => {
  expect(reduceInputs(inputs).placement).toBe(expectedPlacement);
});
