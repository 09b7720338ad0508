import { listScoreColumns } from './scoreColumns';

const ROW = { thru: 18, gross: 82, toPar: 10, net: 70, netToPar: -2, fairwayPoints: 7 };

function formatRow(format, rankingBasis, row = ROW) {
  return listScoreColumns({ format, rankingBasis, holeCount: 18 })
    .map(({ title, formatValue }) => `${title} ${formatValue(row)}`)
    .join(', ');
}

describe('listScoreColumns', () => {
  it.each([
    ['stroke', 'net', 'Thru F, Points 7, Gross 82, Net 70, To par −2'],
    ['stroke', 'gross', 'Thru F, Points 7, Net 70, Gross 82, To par +10'],
    ['fairway', 'net', 'Thru F, Net 70, Gross 82, To par +10, Points 7'],
  ])('ends a %s event ranked %s with its ranking figure', (format, rankingBasis, expected) => {
    expect(formatRow(format, rankingBasis)).toBe(expected);
  });

  it('shows no net score for an erased handicap', () => {
    const row = { ...ROW, isNetUnknown: true };

    expect(formatRow('stroke', 'net', row)).toBe('Thru F, Points 7, Gross 82, Net –, To par –');
  });

  it('shows dashes instead of level par before the first score', () => {
    const row = { thru: 0, gross: 0, toPar: 0, net: 0, netToPar: 0, fairwayPoints: 0 };

    expect(formatRow('stroke', 'net', row)).toBe('Thru –, Points –, Gross –, Net –, To par –');
  });
});
