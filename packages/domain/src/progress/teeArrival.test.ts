import { describe, expect, it } from 'vitest';

import {
  createContext,
  createFix,
  createHoleWalk,
  createInput,
  createRound,
  getPosition,
  getTee,
  reduceInputs,
  toTimestamp,
} from '../../test/progressFactories.ts';

describe('halfway break', () => {
  const halfwayBreak = { afterHole: 9, maxMinutes: 10 };
  const context = createContext({ halfwayBreak, plan: { startHole: 9 } });
  const toHalfwayHouse = [...createHoleWalk(9), createFix(375, getPosition(9, 370))];

  it('lasts at most its maximum from the green exit', () => {
    const progress = reduceInputs([toHalfwayHouse, createFix(1200, getTee(10))], context);

    expect(progress.holeLogs[1]).toMatchObject({
      enteredAt: toTimestamp(360),
      breakEndsAt: toTimestamp(960),
    });
  });

  it.each([
    ['reaches the next tee', createFix(600, getTee(10))],
    ['is seen down the next hole', createFix(600, getPosition(10, 150))],
    ['leaves the next hole', createInput('set_hole', 600, 11)],
  ])('ends when the flight %s', (_description, input) => {
    expect(reduceInputs([toHalfwayHouse, input], context).holeLogs[1].breakEndsAt).toBe(
      toTimestamp(600),
    );
  });

  it('has no length when the flight goes straight to the tee', () => {
    expect(reduceInputs(createRound([9, 10]), context).holeLogs[1]).toMatchObject({
      enteredAt: toTimestamp(330),
      breakEndsAt: toTimestamp(330),
    });
  });

  it('does not apply to a flight that starts on the next hole', () => {
    const progress = reduceInputs(
      createRound([10, 11]),
      createContext({ halfwayBreak, plan: { startHole: 10 } }),
    );

    expect(progress.holeLogs).toMatchObject([{ breakEndsAt: null }, { breakEndsAt: null }]);
  });
});
