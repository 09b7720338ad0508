import { compareNames, formatCount, getInitials, joinDetails } from './text';

it('sorts numbers in names by value', () => {
  const players = [{ name: 'Guest 10' }, { name: 'Guest 2' }];

  expect(players.sort(compareNames)).toEqual([{ name: 'Guest 2' }, { name: 'Guest 10' }]);
});

it.each([
  [0, '0 flights'],
  [1, '1 flight'],
  [1284, '1,284 flights'],
])('formats a count of %d as %s', (count, expected) => {
  expect(formatCount(count, 'flight')).toBe(expected);
});

it.each([
  ['Dana Moss', 'DM'],
  [' émile  van der Berg ', 'ÉB'],
  ['Kim', 'K'],
  ['𠮷田', '𠮷'],
  ['', ''],
])('abbreviates "%s" as "%s"', (name, expected) => {
  expect(getInitials(name)).toBe(expected);
});

it('omits missing details', () => {
  expect(joinDetails('Par 4', null, false, '352 m')).toBe('Par 4 · 352 m');
});
