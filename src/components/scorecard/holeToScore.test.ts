import { createPlayerCard } from '../../../test/support/scorecards';
import { findHoleToScore } from './holeToScore';
import { listPlayerColumns } from './playerColumns';

function findHole({ own = [], partner = [], holeNumbers, skippedHoleNumber }) {
  const columns = listPlayerColumns(
    { players: [createPlayerCard('Alex', own), createPlayerCard('Sam', partner)], event: null },
    'Alex',
  );
  const holeLogs = holeNumbers.map((holeNumber) => ({
    holeNumber,
    source: holeNumber === skippedHoleNumber ? 'skipped' : 'gps',
  }));
  return findHoleToScore(columns, holeLogs, holeNumbers.at(-1));
}

it('returns the starting hole before any hole change', () => {
  expect(findHole({ holeNumbers: [10] })).toBe(10);
});

it('returns the unscored hole just played', () => {
  expect(findHole({ holeNumbers: [18, 1] })).toBe(18);
});

it("returns the hole just played while a partner's score is missing", () => {
  expect(findHole({ own: [4, 5], partner: [4], holeNumbers: [1, 2, 3] })).toBe(2);
});

it('returns the current hole once the previous one is scored', () => {
  expect(findHole({ own: [4], partner: [4], holeNumbers: [1, 2] })).toBe(2);
});

it('ignores a partner who keeps no score', () => {
  expect(findHole({ own: [4, 5], holeNumbers: [1, 2, 3] })).toBe(3);
});

it('ignores a hole that a player left blank before scoring the next', () => {
  expect(findHole({ own: [null, 5], partner: [4], holeNumbers: [1, 2] })).toBe(2);
});

it('returns the first unscored hole while the flight has not moved', () => {
  expect(findHole({ own: [4, 6], partner: [5, 7], holeNumbers: [1] })).toBe(3);
});

it('looks past a skipped hole', () => {
  expect(findHole({ holeNumbers: [1, 2, 3], skippedHoleNumber: 2 })).toBe(1);
});
