import { describe, expect, it } from 'vitest';

import {
  createFix,
  createHoleWalk,
  createInput,
  getTee,
  listEntries,
  reduceInputs,
  toTimestamp,
} from '../../test/progressFactories.ts';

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
