import { createMockRankingRow } from '../../../dev/mock-server/handlers/rankings';
import { formatChipLabel, formatRankedValue } from './challengeWording';

const TOTALS = { thru: 6, toPar: 4, netToPar: -1, fairwayPoints: 4 };

function createRanking(event, row) {
  return { event, rows: [createMockRankingRow({ isOwn: true, ...row })] };
}

describe('formatChipLabel', () => {
  it('shows only the points without a ranking', () => {
    expect(formatChipLabel(TOTALS, undefined)).toBe('4 pts');
  });

  it('adds a tied position in a fairway challenge', () => {
    const ranking = createRanking({ format: 'fairway' }, { position: 3, isTied: true });

    expect(formatChipLabel(TOTALS, ranking)).toBe('4 pts · T3');
  });

  it('shows the net score in a net stroke event', () => {
    const ranking = createRanking({ format: 'stroke', rankingBasis: 'net' }, { position: 2 });

    expect(formatChipLabel(TOTALS, ranking)).toBe('−1 · 2nd');
  });
});

describe('formatRankedValue', () => {
  it('shows no net score for an erased handicap', () => {
    const totals = { ...TOTALS, isNetUnknown: true };

    expect(formatRankedValue(totals, { format: 'stroke', rankingBasis: 'net' })).toBe('–');
  });
});
