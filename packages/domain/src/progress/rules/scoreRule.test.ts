import { range } from 'es-toolkit';
import { describe, expect, it } from 'vitest';

import {
  createFix,
  createHoleWalk,
  createInput,
  getHoleNumber,
  getTee,
  listEntries,
  reduceInputs,
  toTimestamp,
} from '../../../test/progressFactories.ts';
import { calculateDeltaMinutes } from '../../pace/delta.ts';

const SCORE = createInput('score', 800);

describe('a first score', () => {
  it('starts the clock from the tee time', () => {
    expect(reduceInputs([SCORE])).toMatchObject({
      status: 'playing',
      holeLogs: [{ enteredAt: toTimestamp(0), isEstimated: true }],
    });
  });

  it('does not start the clock before the tee time', () => {
    expect(reduceInputs([createInput('score', -60)]).status).toBe('waiting');
  });

  it('keeps its start when a later fix is on the tee', () => {
    expect(listEntries(reduceInputs([SCORE, createFix(900, getTee(1))]))).toEqual([[1, 0]]);
  });
});

describe('the scores of a flight without a position', () => {
  const TEE_OFF = createInput('tee_off', 0);

  it('move it to the next hole', () => {
    expect(listEntries(reduceInputs([TEE_OFF, createInput('score', 800, 1)])).at(-1)).toEqual([
      2, 800,
    ]);
  });

  it('put a round of four hours 12 minutes under its par time', () => {
    const scores = range(1, 19).map((holeNumber) =>
      createInput('score', holeNumber * 800, holeNumber),
    );

    const { holeLogs } = reduceInputs([TEE_OFF, scores, createInput('finish', 15_000)]);

    expect(calculateDeltaMinutes(holeLogs, [], toTimestamp(15_000))).toBeCloseTo(-12);
  });

  it('share the time among holes that are scored together', () => {
    const scores = [1, 2, 3].map((holeNumber) =>
      createInput('score', 2397 + holeNumber, holeNumber),
    );

    expect(listEntries(reduceInputs([TEE_OFF, scores])).flat()).toEqual([
      1, 0, 2, 800, 3, 1600, 4, 2400,
    ]);
  });

  it('do not move it for a hole that it cannot have reached', () => {
    expect(getHoleNumber(reduceInputs([TEE_OFF, createInput('score', 800, 11)]))).toBe(1);
  });

  it('do not move it for an edit without strokes', () => {
    expect(getHoleNumber(reduceInputs([TEE_OFF, SCORE]))).toBe(1);
  });

  it('end a round of nine holes at the ninth score', () => {
    const scores = range(1, 10).map((holeNumber) =>
      createInput('score', holeNumber * 800, holeNumber),
    );

    const progress = reduceInputs([TEE_OFF, scores, createInput('finish', 9000)]);

    expect([getHoleNumber(progress), progress.finishedAt]).toEqual([9, toTimestamp(7200)]);
  });
});

it('leaves a flight with a position on a hole that it has scored', () => {
  expect(getHoleNumber(reduceInputs([createHoleWalk(1), createInput('score', 310, 1)]))).toBe(1);
});
