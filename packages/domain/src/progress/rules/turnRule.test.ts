import { range } from 'es-toolkit';
import { describe, expect, it } from 'vitest';

import {
  createFix,
  createInput,
  createRound,
  createStay,
  createWalk,
  getHoleNumber,
  getPosition,
  getTee,
  reduceInputs,
  toTimestamp,
} from '../../../test/progressFactories.ts';
import { calculateDeltaMinutes } from '../../pace/delta.ts';

const FRONT_NINE = createRound(range(1, 10));
const CLUBHOUSE = [700, 420];
/** The flight is on the ninth green at second 2940, and leaves it a minute later. */
const NINE_AND_LUNCH = [...FRONT_NINE, ...createStay([2985, 4620], CLUBHOUSE)];
const FINISH = createInput('finish', 4630);

describe('a flight in the clubhouse after nine holes', () => {
  it('is at the turn', () => {
    expect(reduceInputs(NINE_AND_LUNCH).holeLogs.at(-1)).toMatchObject({
      holeNumber: 10,
      isAtTurn: true,
    });
  });

  it('loses no time', () => {
    const { holeLogs } = reduceInputs(NINE_AND_LUNCH);

    expect(calculateDeltaMinutes(holeLogs, [], toTimestamp(4620))).toBe(50 - 9 * 14);
  });

  it('ends its round at the ninth green when it finishes', () => {
    const progress = reduceInputs([NINE_AND_LUNCH, FINISH]);

    expect([getHoleNumber(progress), progress.finishedAt]).toEqual([9, toTimestamp(3000)]);
  });

  it('ends its round at the ninth green when the clubhouse blocks GPS', () => {
    const progress = reduceInputs([FRONT_NINE, FINISH]);

    expect([getHoleNumber(progress), progress.finishedAt]).toEqual([9, toTimestamp(3000)]);
  });

  it('is at the turn again when it resumes', () => {
    const progress = reduceInputs([NINE_AND_LUNCH, FINISH, createInput('resume', 4640)]);

    expect(progress.holeLogs).toEqual(reduceInputs(NINE_AND_LUNCH).holeLogs);
  });

  it('is no longer at the turn on the tenth tee', () => {
    const { holeLogs } = reduceInputs([NINE_AND_LUNCH, createFix(4680, getTee(10))]);

    expect(holeLogs.at(-1).isAtTurn).toBeUndefined();
  });
});

it('keeps a hole that the flight had started when it finished', () => {
  const halfHole = createWalk([2970, 3200], getTee(10), getPosition(10, 150));

  expect(getHoleNumber(reduceInputs([FRONT_NINE, halfHole, createInput('finish', 3210)]))).toBe(10);
});
