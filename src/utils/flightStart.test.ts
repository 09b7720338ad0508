import { formatFlightStart } from './flightStart';

const NOW = Date.parse('2027-06-11T20:00:00Z');

it.each([
  ['2027-06-11T21:00:00Z', 'Today 23:00 · Hole 1'],
  ['2027-06-11T23:00:00Z', 'Tomorrow 1:00 · Hole 1'],
  ['2027-06-13T06:30:00Z', 'Sun 13 June 8:30 · Hole 1'],
])("formats the tee time %s on the course's clock", (instant, expected) => {
  const start = { teeTime: Date.parse(instant), startHole: 1, utcOffsetMinutes: 120 };

  expect(formatFlightStart(start, NOW)).toBe(expected);
});

it('prefers the shotgun label to the hole number', () => {
  const start = { teeTime: NOW, startHole: 7, shotgunLabel: '7B', utcOffsetMinutes: 0 };

  expect(formatFlightStart(start, NOW)).toBe('Today 20:00 · Hole 7B');
});
