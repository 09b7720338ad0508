import { range } from 'es-toolkit';
import fc from 'fast-check';
import { expect, it } from 'vitest';

import { drawFlights } from './draw.ts';
import { START_TYPES } from './types.ts';

const PARS = [4, 4, 3, 5, 4, 3, 4, 5, 4, 4, 4, 3, 5, 4, 4, 3, 4, 5];
const HOLES = PARS.map((par, index) => ({ number: index + 1, par }));
const OPTIONS = {
  startType: 'one_tee',
  firstTeeTime: 0,
  intervalMinutes: 10,
  flightSize: 4,
  holes: HOLES,
};

function drawPlayers(playerCount, overrides = {}) {
  return drawFlights(range(playerCount), { ...OPTIONS, ...overrides });
}

function formatSlot({ teeTime, startHole, shotgunLabel }) {
  return `${shotgunLabel ?? startHole} +${teeTime / 60_000}`;
}

it('starts one flight per interval from one tee', () => {
  expect(drawPlayers(12).map(formatSlot)).toEqual(['1 +0', '1 +10', '1 +20']);
});

it('spreads a remainder over the first flights', () => {
  expect(drawPlayers(10).map((flight) => flight.players)).toEqual([
    [0, 1, 2],
    [3, 4, 5],
    [6, 7, 8, 9],
  ]);
});

it('starts two flights per interval from holes 1 and 10', () => {
  const flights = drawPlayers(12, { startType: 'two_tees' });

  expect(flights.map(formatSlot)).toEqual(['1 +0', '10 +0', '1 +10']);
});

it('uses holes 1 and 5 for two tees on a nine-hole course', () => {
  const flights = drawPlayers(8, { startType: 'two_tees', holes: HOLES.slice(0, 9) });

  expect(flights.map(formatSlot)).toEqual(['1 +0', '5 +0']);
});

it('starts all A flights of a shotgun together', () => {
  const flights = drawPlayers(12, { startType: 'shotgun' });

  expect(flights.map(formatSlot)).toEqual(['1A +0', '2A +0', '3A +0']);
});

it('starts B flights one interval later, on par 5s first', () => {
  const slots = drawPlayers(92, { startType: 'shotgun' }).map(formatSlot);

  expect(slots.filter((slot) => slot.includes('B'))).toEqual([
    '1B +10',
    '4B +10',
    '8B +10',
    '13B +10',
    '18B +10',
  ]);
});

it('returns null for more than two flights per hole', () => {
  expect(drawPlayers(145, { startType: 'shotgun' })).toBeNull();
});

it('draws each player once, into distinct slots within the flight size', () => {
  const anyOptions = fc.record({
    startType: fc.constantFrom(...START_TYPES),
    flightSize: fc.integer({ min: 2, max: 5 }),
  });

  fc.assert(
    fc.property(fc.nat(72), anyOptions, (playerCount, options) => {
      const flights = drawPlayers(playerCount, options);

      expect(flights.flatMap((flight) => flight.players)).toEqual(range(playerCount));
      expect(new Set(flights.map(formatSlot)).size).toBe(flights.length);
      expect(flights.filter((flight) => flight.players.length > options.flightSize)).toEqual([]);
    }),
    { seed: 5 },
  );
});
