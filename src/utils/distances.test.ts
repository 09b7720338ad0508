import { formatDistance } from './distances';

it.each([
  ['meters', '352 m'],
  ['yards', '385 yd'],
])('formats a distance in %s', (unit, expected) => {
  expect(formatDistance(352.2, unit)).toBe(expected);
});
