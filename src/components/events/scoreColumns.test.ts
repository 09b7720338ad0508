import { listScoreColumns } from './scoreColumns';

const ROW = { thru: 18, holeCount: 18, gross: 82, toPar: 10, net: 70 };

function formatRow(format, rankingBasis, row) {
  return listScoreColumns({ format, rankingBasis })
    .map(({ title, formatValue }) => `${title} ${formatValue({ ...ROW, ...row })}`)
    .join(', ');
}

describe('listScoreColumns', () => {
  it.each([
    ['stroke', 'net', -2, 'Thru F, Gross 82, Net 70, To par −2'],
    ['stroke', 'gross', 10, 'Thru F, Net 70, Gross 82, To par +10'],
    ['stableford', 'net', 38, 'Thru F, Gross 82, Points 38'],
    ['fairway', 'net', 7, 'Thru F, Gross 82, To par +10, Points 7'],
  ])(
    'ends a %s event ranked %s with its ranking figure',
    (format, rankingBasis, value, expected) => {
      expect(formatRow(format, rankingBasis, { value })).toBe(expected);
    },
  );

  it.each([
    [
      'no net score for an erased handicap',
      { isNetUnknown: true },
      'Thru F, Gross 82, Net –, To par –',
    ],
    ['no total for a no-return', { isNoReturn: true }, 'Thru F, Gross –, Net –, To par –'],
    ['dashes before the first score', { thru: 0 }, 'Thru –, Gross –, Net –, To par –'],
  ])('shows %s', (_description, row, expected) => {
    expect(formatRow('stroke', 'net', { ...row, value: null })).toBe(expected);
  });
});
