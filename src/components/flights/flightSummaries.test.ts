import { MS_PER_MINUTE } from '@fairpace/domain';

import {
  addMockLiveFlight,
  getMockLiveFlights,
  liveFlightRecords,
} from '../../../dev/mock-server/handlers/flights/liveFlights';
import { resetRecords } from '../../../dev/mock-server/records';
import { summarizeFlights, toMapFlights } from './flightSummaries';

const NOW = Date.parse('2027-06-12T09:00:00Z');

beforeEach(() => {
  jest.useFakeTimers({ now: NOW });
  resetRecords();
});

function summarizeAfter(minutes = 0) {
  return summarizeFlights(getMockLiveFlights(), NOW + minutes * MS_PER_MINUTE);
}

describe('summarizeFlights', () => {
  it.each([
    [
      ['1', '10'],
      ['9:00', '9:00 (10th)'],
    ],
    [
      ['Red 1', 'Blue 1'],
      ['9:00 (Red 1)', '9:00 (Blue 1)'],
    ],
    [['10'], ['9:00']],
  ])('labels flights that start together from the holes %j as %j', (holeLabels, expected) => {
    for (const startHoleLabel of holeLabels)
      addMockLiveFlight({ holeMinutes: [], startHoleLabel, utcOffsetMinutes: 0 });

    expect(summarizeAfter().map(({ label }) => label)).toEqual(expected);
  });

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
    ['Gap +7 min', { pace: { paceStatus: 'warning', gapAheadMin: 7.2 } }],
    ['Cause unclear', { pace: { delayCause: 'unknown' } }],
    ['On pace', {}],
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

it('maps only flights on the course that have a position', () => {
  addMockLiveFlight({ id: 'playing' });
  addMockLiveFlight({ lastFix: null });
  addMockLiveFlight({ status: 'finished' });

  expect(toMapFlights(summarizeAfter())).toMatchObject([{ id: 'playing', label: '8:55' }]);
});
