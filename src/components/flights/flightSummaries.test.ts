import { MS_PER_MINUTE } from '@fairpace/domain';

import { MOCK_COURSE } from '../../../dev/mock-server/handlers/courses';
import {
  addMockLiveFlight,
  getMockLiveFlights,
  liveFlightRecords,
} from '../../../dev/mock-server/handlers/liveFlights';
import { resetRecords } from '../../../dev/mock-server/records';
import { summarizeFlights, toMapFlights } from './flightSummaries';
import { getFlightFilter } from './list/flightFilters';
import { calculateCourseTotals } from './overview/courseTotals';

const NOW = Date.parse('2027-06-12T09:00:00Z');

beforeEach(() => {
  jest.useFakeTimers({ now: NOW });
  resetRecords();
});

function summarizeAfter(minutes = 0) {
  return summarizeFlights(getMockLiveFlights(), NOW + minutes * MS_PER_MINUTE);
}

function listFilteredIds(filterKey) {
  return getFlightFilter(filterKey)
    .selectFlights(summarizeAfter())
    .map(({ flight }) => flight.id);
}

describe('summarizeFlights', () => {
  it('advances the delta and status with the clock', () => {
    addMockLiveFlight({ holeMinutes: [18] });

    expect(summarizeAfter(0)).toMatchObject([{ deltaMin: 4, status: 'warning' }]);
    expect(summarizeAfter(2)).toMatchObject([{ deltaMin: 6, status: 'behind' }]);
  });

  it('stops the delta during a suspension', () => {
    addMockLiveFlight({ holeMinutes: [18] });
    liveFlightRecords.suspensions = [{ startedAt: NOW, endedAt: null }];

    expect(summarizeAfter(2)).toMatchObject([{ deltaMin: 4 }]);
  });

  it('shows a position over 3 minutes old as missing', () => {
    addMockLiveFlight();

    expect(summarizeAfter(4)).toMatchObject([
      { status: 'no_position', description: 'Last seen 4 min ago' },
    ]);
  });

  it.each([
    ['Holding up 2 flights', { pace: { delayCause: 'own_pace', blockedFlightCount: 2 } }],
    ['Slow, no queue yet', { pace: { delayCause: 'own_pace' } }],
    ['Held up ahead', { pace: { delayCause: 'flight_ahead' } }],
    ['Gap +7 min', { pace: { gapAheadMin: 7.2 } }],
    ['No flight ahead', {}],
    ['No position', { isPositionUnavailable: true }],
    ['No phone', { hasPhone: false }],
    ['Waiting to start', { holeMinutes: [] }],
    ['Lost contact', { status: 'abandoned' }],
    ['Did not start', { status: 'abandoned', holeMinutes: [] }],
  ])('describes a flight as "%s"', (description, overrides) => {
    addMockLiveFlight(overrides);

    expect(summarizeAfter()).toMatchObject([{ description }]);
  });
});

describe('filters', () => {
  it('lists playing flights by descending delta, then waiting flights', () => {
    addMockLiveFlight({ id: 'waiting', holeMinutes: [] });
    addMockLiveFlight({ id: 'fast', holeMinutes: [10, 1] });
    addMockLiveFlight({ id: 'finished', status: 'finished' });
    addMockLiveFlight({ id: 'slow', holeMinutes: [20] });

    expect(listFilteredIds(undefined)).toEqual(['slow', 'fast', 'waiting']);
  });

  it('keeps an ended flight listed while it has an unread reply', () => {
    addMockLiveFlight({ id: 'finished', status: 'finished', unreadReplyCount: 1 });

    expect(listFilteredIds(undefined)).toEqual(['finished']);
  });

  it('ranks the flights that need a marshal by queue length, then by delta', () => {
    const pace = { delayCause: 'own_pace' };
    addMockLiveFlight({ id: 'slow', holeMinutes: [19], pace });
    addMockLiveFlight({ id: 'slowest', holeMinutes: [25], pace });
    addMockLiveFlight({
      id: 'blocking',
      holeMinutes: [20],
      pace: { ...pace, blockedFlightCount: 1 },
    });
    addMockLiveFlight({ id: 'blocked', holeMinutes: [30], pace: { delayCause: 'flight_ahead' } });

    expect(listFilteredIds('needs_marshal')).toEqual(['blocking', 'slowest', 'slow']);
  });
});

it('maps only flights on the course that have a position', () => {
  addMockLiveFlight({ id: 'playing' });
  addMockLiveFlight({ lastFix: null });
  addMockLiveFlight({ status: 'finished' });

  expect(toMapFlights(summarizeAfter())).toMatchObject([{ id: 'playing', label: '8:55' }]);
});

describe('calculateCourseTotals', () => {
  it('leaves flights without a position out of the on-pace share', () => {
    addMockLiveFlight();
    addMockLiveFlight({ holeMinutes: [20] });
    addMockLiveFlight({ lastFix: null });
    addMockLiveFlight({ holeMinutes: [] });

    expect(calculateCourseTotals(summarizeAfter(), MOCK_COURSE, [])).toMatchObject({
      playingFlightCount: 3,
      locatedFlightCount: 2,
      onPaceFlightCount: 1,
    });
  });

  it('leaves nine-hole rounds out of the forecast round', () => {
    addMockLiveFlight({ pace: { forecastFinishAt: NOW + 235 * MS_PER_MINUTE } });
    addMockLiveFlight({ pace: { forecastFinishAt: NOW + 255 * MS_PER_MINUTE } });
    addMockLiveFlight({ holeCount: 9, pace: { forecastFinishAt: NOW + 115 * MS_PER_MINUTE } });

    expect(calculateCourseTotals(summarizeAfter(), MOCK_COURSE, []).forecastRoundMinutes).toBe(250);
  });
});
