import { formatEventFormat, formatPosition, formatThru } from './standings';

describe('formatPosition', () => {
  it.each([
    [{ position: 1, isTied: false, status: 'active' }, '1'],
    [{ position: 3, isTied: true, status: 'active' }, 'T3'],
    [{ position: null, isTied: false, status: 'active' }, '–'],
    [{ position: null, isTied: false, status: 'withdrawn' }, 'WD'],
  ])('formats %j as %s', (standing, expected) => {
    expect(formatPosition(standing)).toBe(expected);
  });
});

describe('formatThru', () => {
  it.each([
    [0, 18, '–'],
    [9, 18, '9'],
    [9, 9, 'F'],
  ])('formats %i of %i holes as %s', (thru, holeCount, expected) => {
    expect(formatThru(thru, holeCount)).toBe(expected);
  });
});

describe('formatEventFormat', () => {
  it.each([
    ['stroke', 'Stroke play, net'],
    ['fairway', 'Fairway challenge'],
  ])('formats a net %s event as %s', (format, expected) => {
    expect(formatEventFormat({ format, rankingBasis: 'net' })).toBe(expected);
  });
});
