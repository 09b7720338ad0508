import { createMockRankingRow } from '../../../dev/mock-server/handlers/events/rankings';
import { formatChipLabel } from './challengeWording';

const FAIRWAY = { format: 'fairway' };
const NET = { format: 'stroke', rankingBasis: 'net' };
const TOTALS = { thru: 6, toPar: 4, netToPar: -1, fairwayPoints: 4 };

function createRanking(event, row) {
  return { event, rows: [createMockRankingRow({ isOwn: true, ...row })] };
}

describe('formatChipLabel', () => {
  it('shows only the points without a ranking', () => {
    expect(formatChipLabel(TOTALS, FAIRWAY, undefined)).toBe('4 pts');
  });

  it('adds a tied position in a fairway challenge', () => {
    const ranking = createRanking(FAIRWAY, { position: 3, isTied: true });

    expect(formatChipLabel(TOTALS, FAIRWAY, ranking)).toBe('4 pts · T3');
  });

  it('shows the net score in a net stroke event', () => {
    const ranking = createRanking(NET, { position: 2 });

    expect(formatChipLabel(TOTALS, NET, ranking)).toBe('−1 · 2nd');
  });
});
