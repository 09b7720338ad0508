import { expect, it } from 'vitest';

import { MS_PER_MINUTE } from '../time.ts';
import { createFlightLabel } from './flightLabel.ts';

function createStart(startHoleLabel, changes = {}) {
  return { teeTime: 0, shotgunLabel: null, startHoleLabel, ...changes };
}

it.each([
  ['7:50', createStart('1'), createStart('10')],
  ['7:50 (10th)', createStart('10'), createStart('1')],
  ['7:50 (Red 1)', createStart('Red 1'), createStart('White 1')],
  ['7:50', createStart('10'), createStart('1', { teeTime: MS_PER_MINUTE })],
  ['7A', createStart('7', { shotgunLabel: '7A' }), createStart('1', { shotgunLabel: '1A' })],
])('is %s for %j beside %j', (expectedLabel, flight, otherFlight) => {
  expect(createFlightLabel(flight, [flight, otherFlight], () => '7:50')).toBe(expectedLabel);
});
