import { expect, it } from 'vitest';

import {
  createContext,
  createFix,
  createInput,
  createWalk,
  getPosition,
  getTee,
  reduceInputs,
  toTimestamp,
} from '../../../test/progressFactories.ts';
import { getEarlyTeeOffLevel, hasLeftFirstTee } from './startRules.ts';

it.each([
  [30, 'on_time'],
  [31, 'early'],
  [13 * 60, 'too_early'],
])('rates a tee-off %d minutes before the tee time as %s', (minutes, expectedLevel) => {
  expect(getEarlyTeeOffLevel(toTimestamp(-minutes * 60), createContext().plan)).toBe(expectedLevel);
});

it.each([
  ['is waiting', [], false],
  ['stands 36 m from the tee after its time', [createFix(30, [-36, 0])], false],
  [
    'tapped "Tee off" and is on the tee',
    [createInput('tee_off', 0), createFix(15, getTee(1))],
    false,
  ],
  ['tapped "Tee off" without a position', [createInput('tee_off', 0)], true],
  ['is down the hole', createWalk([0, 150], getTee(1), getPosition(1, 150)), true],
])(
  'decides whether a flight that %s has left its first tee',
  (_description, inputs, expectedResult) => {
    expect(hasLeftFirstTee(reduceInputs(inputs), createContext())).toBe(expectedResult);
  },
);
