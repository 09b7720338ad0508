import { range } from 'es-toolkit';
import { describe, expect, it } from 'vitest';

import {
  createContext,
  createFix,
  createHoleWalk,
  createInput,
  createRound,
  getHoleNumber,
  getPosition,
  getTee,
  listEntries,
  reduceInputs,
  toTimestamp,
} from '../../test/progressFactories.ts';

const TEE_OFF = createInput('tee_off', 0);
const FINISH = createInput('finish', 600);
const SECONDS_TO_MIDNIGHT = 15 * 3600;

function createCorrection(seconds) {
  return { type: 'correct_start_time', startedAt: toTimestamp(seconds) };
}

describe('tee_off', () => {
  it('starts the clock at the time of the command', () => {
    expect(listEntries(reduceInputs([createInput('tee_off', -120)]))).toEqual([[1, -120]]);
  });

  it('keeps a clock that is running', () => {
    expect(
      listEntries(reduceInputs([createFix(0, getTee(1)), createInput('tee_off', 90)])),
    ).toEqual([[1, 0]]);
  });

  it('makes a start on the tee final', () => {
    const progress = reduceInputs([
      createFix(0, getTee(1)),
      createInput('tee_off', 5),
      createFix(60, [-70, -20]),
    ]);

    expect(progress.status).toBe('playing');
  });
});

describe('finish and resume', () => {
  it('finishes on any hole and marks that hole as estimated', () => {
    expect(reduceInputs([TEE_OFF, FINISH])).toMatchObject({
      status: 'finished',
      finishedAt: toTimestamp(600),
      holeLogs: [{ leftAt: toTimestamp(600), isEstimated: true }],
    });
  });

  it('dates the finish of an inactive flight at its last activity', () => {
    const progress = reduceInputs([createHoleWalk(1).slice(0, 11), createInput('finish', 7200)]);

    expect(progress.finishedAt).toBe(toTimestamp(150));
  });

  it('ignores fixes after the finish', () => {
    const progress = reduceInputs([TEE_OFF, FINISH, createFix(660, getTee(2))]);

    expect(progress).toMatchObject({ status: 'finished', lastFix: null });
  });

  it('resumes on the same day', () => {
    const progress = reduceInputs([
      TEE_OFF,
      FINISH,
      createInput('resume', SECONDS_TO_MIDNIGHT - 1),
    ]);

    expect(progress).toMatchObject({
      status: 'playing',
      finishedAt: null,
      holeLogs: [{ leftAt: null }],
    });
  });

  it('does not resume on the next day', () => {
    expect(reduceInputs([TEE_OFF, FINISH, createInput('resume', SECONDS_TO_MIDNIGHT)]).status).toBe(
      'finished',
    );
  });

  it('resumes a flight that never started as waiting', () => {
    expect(reduceInputs([FINISH, createInput('resume', 660)]).status).toBe('waiting');
  });

  it('does not repeat an automatic finish after a resume', () => {
    const beyondGreen = getPosition(9, 350);

    const progress = reduceInputs(
      [
        createRound(range(1, 10)),
        createFix(3015, beyondGreen),
        createInput('resume', 3060),
        createFix(3075, beyondGreen),
      ],
      createContext({ plan: { holeCount: 9 } }),
    );

    expect(progress.status).toBe('playing');
  });
});

describe('outdated commands', () => {
  it('ignores a finish that is repeated after the resume', () => {
    expect(reduceInputs([TEE_OFF, FINISH, createInput('resume', 660), FINISH]).status).toBe(
      'playing',
    );
  });

  it('ignores a hole change from before the current hole', () => {
    expect(
      getHoleNumber(reduceInputs([createRound([1, 2, 3]), createInput('set_hole', 320, 2)])),
    ).toBe(3);
  });

  it('applies a command that is only older than the last fix', () => {
    expect(getHoleNumber(reduceInputs([createHoleWalk(1), createInput('set_hole', 290, 2)]))).toBe(
      2,
    );
  });
});

describe('start time correction', () => {
  it('moves the entry of the first hole', () => {
    expect(listEntries(reduceInputs([createRound([1, 2]), createCorrection(120)]))).toEqual([
      [1, 120],
      [2, 330],
    ]);
  });

  it('starts a waiting flight', () => {
    expect(listEntries(reduceInputs([createCorrection(120)]))).toEqual([[1, 120]]);
  });

  it('does not pass the end of the first hole', () => {
    expect(listEntries(reduceInputs([createRound([1, 2]), createCorrection(400)]))).toEqual([
      [1, 330],
      [2, 330],
    ]);
  });
});
