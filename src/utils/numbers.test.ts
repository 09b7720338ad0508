import {
  formatHandicap,
  parseHandicap,
  formatDelta,
  formatPaceDelta,
  formatNumber,
  formatOrdinal,
  formatPercent,
  formatScoreToPar,
  parseDecimal,
} from './numbers';

it.each([
  [3.4, '+3'],
  [2.5, '+3'],
  [-2.5, '−3'],
  [0.4, '0'],
  [-0.4, '0'],
])('formats a delta of %d as %s', (value, expected) => {
  expect(formatDelta(value)).toBe(expected);
});

it('keeps the requested fraction digits of a delta', () => {
  expect(formatDelta(-2.44, 1)).toBe('−2.4');
});

it('groups the thousands of the integer part only', () => {
  expect(formatNumber(1234567.1234, 4)).toBe('1,234,567.1234');
});

it.each([
  [4, '+4'],
  [0, 'E'],
  [-1, '−1'],
])('formats %d strokes over par as %s', (strokes, expected) => {
  expect(formatScoreToPar(strokes)).toBe(expected);
});

it('formats a ratio as a whole percentage', () => {
  expect(formatPercent(10 / 14)).toBe('71%');
});

it.each([
  [1, '1st'],
  [2, '2nd'],
  [4, '4th'],
  [11, '11th'],
  [23, '23rd'],
  [112, '112th'],
])('formats position %d as %s', (position, expected) => {
  expect(formatOrdinal(position)).toBe(expected);
});

it.each([
  ['12,4', 12.4],
  [' 12.4 ', 12.4],
  ['12,', 12],
  ['−3', -3],
  ['', null],
  ['1,2,3', NaN],
  ['1e3', NaN],
  ['+2', NaN],
])('parses "%s" as %p', (text, expected) => {
  expect(parseDecimal(text)).toBe(expected);
});

describe('plus handicaps', () => {
  it('formats a negative handicap with a plus', () => {
    expect(formatHandicap(-2.3)).toBe('+2.3');
  });

  it('parses a leading plus as a negative handicap', () => {
    expect(parseHandicap('+2,3')).toBe(-2.3);
  });
});

it.each([
  [2, '+2'],
  [2.2, '+3'],
  [5, '+5'],
  [5.2, '+6'],
  [7.2, '+7'],
])('shows a pace delta of %d as %s, a figure that has one status', (deltaMin, expected) => {
  expect(formatPaceDelta(deltaMin)).toBe(expected);
});
