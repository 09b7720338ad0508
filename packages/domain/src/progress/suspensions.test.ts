import { describe, expect, it } from 'vitest';

import {
  createContext,
  createFix,
  createHoleWalk,
  createInput,
  createRound,
  createSuspension,
  getGreen,
  getHoleNumber,
  getTee,
  listEntries,
  reduceInputs,
  toTimestamp,
} from '../../test/progressFactories.ts';

describe('a suspension', () => {
  const context = createContext({ suspensions: [createSuspension(310, 3910)] });

  it('pauses hole detection', () => {
    expect(getHoleNumber(reduceInputs(createRound([1, 2]), context))).toBe(1);
  });

  it('keeps the position current', () => {
    expect(reduceInputs(createRound([1, 2]), context).lastFix.at).toBe(toTimestamp(630));
  });

  it('does not count leaving the green for shelter as a green exit', () => {
    expect(
      getHoleNumber(reduceInputs([createHoleWalk(1), createFix(3930, [0, -100])], context)),
    ).toBe(1);
  });

  it('does not recover to a hole that the flight walks back along', () => {
    expect(getHoleNumber(reduceInputs([createHoleWalk(1), createHoleWalk(3, 3930)], context))).toBe(
      1,
    );
  });

  it('lets detection continue afterwards', () => {
    const progress = reduceInputs(
      [createHoleWalk(1), createFix(3930, getGreen(1)), createFix(3960, getTee(2))],
      context,
    );

    expect(listEntries(progress)).toEqual([
      [1, 0],
      [2, 3960],
    ]);
  });

  it.each([
    [5099, 'playing'],
    [5100, 'abandoned'],
  ])('is left out of the timeout: at second %d the flight is %s', (seconds, expectedStatus) => {
    expect(
      reduceInputs([createHoleWalk(1), createInput('check_timeout', seconds)], context).status,
    ).toBe(expectedStatus);
  });
});
