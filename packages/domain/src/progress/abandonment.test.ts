import { range } from 'es-toolkit';
import { describe, expect, it } from 'vitest';

import {
  createContext,
  createFix,
  createInput,
  createRound,
  getGreen,
  getPosition,
  getTee,
  reduceInputs,
  toTimestamp,
} from '../../test/progressFactories.ts';
import { getResumeDeadline } from './abandonment.ts';

const FIRST_FIX = createFix(0, getTee(1));
const TEE_OFF = createInput('tee_off', 0);

function getStatusAfter(seconds, inputs) {
  return reduceInputs([...inputs, createInput('check_timeout', seconds)]).status;
}

describe.each([
  ['a playing flight without a fix', 20, [FIRST_FIX]],
  ['a flight that scores while its fixes are missing', 20, [FIRST_FIX, createInput('score', 600)]],
  ['a flight without a position', 60, [TEE_OFF]],
  ['a flight that lost its position', 60, [FIRST_FIX, createInput('clear_position', 0)]],
  ['a flight without a position that scored', 70, [TEE_OFF, createInput('score', 600)]],
  ['a flight without a position that changed hole', 70, [TEE_OFF, createInput('set_hole', 600, 2)]],
  ['a flight that scores after its fixes timed out', 90, [FIRST_FIX, createInput('score', 1800)]],
  ['a waiting flight', 120, []],
])('%s', (_description, minutes, inputs) => {
  it(`is abandoned at minute ${minutes}`, () => {
    expect(getStatusAfter(minutes * 60, inputs)).toBe('abandoned');
  });

  it('is not abandoned a second earlier', () => {
    expect(getStatusAfter(minutes * 60 - 1, inputs)).not.toBe('abandoned');
  });
});

describe('resumption', () => {
  const abandonment = [FIRST_FIX, createInput('check_timeout', 1200)];

  it.each([
    ['fix', createFix(1500, [0, 150])],
    ['score', createInput('score', 1500)],
    ['hole change', createInput('set_hole', 1500, 1)],
  ])('resumes with its hole log at a later %s', (_description, input) => {
    expect(reduceInputs([abandonment, input])).toMatchObject({
      status: 'playing',
      holeLogs: [{ enteredAt: toTimestamp(0), leftAt: null }],
    });
  });

  it('does not resume at a repeated fix', () => {
    expect(reduceInputs([abandonment, FIRST_FIX]).status).toBe('abandoned');
  });

  it('does not resume on the next day', () => {
    expect(reduceInputs([abandonment, createFix(86_400, [0, 150])]).status).toBe('abandoned');
  });

  it("ends at the course's local midnight", () => {
    expect(getResumeDeadline(Date.UTC(2027, 5, 12, 22), 600)).toBe(Date.UTC(2027, 5, 13, 14));
  });

  it('lasts 8 hours for a tee time in the late evening', () => {
    expect(getResumeDeadline(Date.UTC(2027, 5, 12, 22), 0)).toBe(Date.UTC(2027, 5, 13, 6));
  });
});

describe('fixes that end on the last green', () => {
  const context = createContext({ plan: { holeCount: 9 } });
  const timedOutRound = [...createRound(range(1, 10)), createInput('check_timeout', 4200)];

  it('finishes the flight', () => {
    expect(reduceInputs(timedOutRound, context)).toMatchObject({
      status: 'finished',
      finishedAt: toTimestamp(3000),
    });
  });

  it('corrects that finish when the remaining fixes arrive', () => {
    const progress = reduceInputs(
      [timedOutRound, createFix(3060, getGreen(9)), createFix(3135, getPosition(9, 350))],
      context,
    );

    expect(progress.holeLogs.at(-1)).toMatchObject({
      leftAt: toTimestamp(3120),
      isEstimated: false,
    });
  });
});
