import { MS_PER_MINUTE } from '@fairpace/domain';

import { MOCK_COURSE } from '../../../../dev/mock-server/handlers/courses';
import {
  addMockLiveFlight,
  getMockLiveFlights,
} from '../../../../dev/mock-server/handlers/liveFlights';
import { resetRecords } from '../../../../dev/mock-server/records';
import { summarizeFlights } from '../flightSummaries';
import { calculateCourseTotals } from './courseTotals';

const NOW = Date.parse('2027-06-12T09:00:00Z');

beforeEach(() => {
  jest.useFakeTimers({ now: NOW });
  resetRecords();
});

function calculateMockTotals() {
  return calculateCourseTotals(summarizeFlights(getMockLiveFlights(), NOW), MOCK_COURSE, []);
}

it('leaves flights without a position out of the on-pace share', () => {
  addMockLiveFlight();
  addMockLiveFlight({ holeMinutes: [20] });
  addMockLiveFlight({ lastFix: null });
  addMockLiveFlight({ holeMinutes: [] });

  expect(calculateMockTotals()).toMatchObject({
    playingFlightCount: 3,
    locatedFlightCount: 2,
    onPaceFlightCount: 1,
  });
});

it('leaves nine-hole rounds out of the forecast round', () => {
  addMockLiveFlight({ pace: { forecastFinishAt: NOW + 235 * MS_PER_MINUTE } });
  addMockLiveFlight({ pace: { forecastFinishAt: NOW + 255 * MS_PER_MINUTE } });
  addMockLiveFlight({ holeCount: 9, pace: { forecastFinishAt: NOW + 115 * MS_PER_MINUTE } });

  expect(calculateMockTotals().forecastRoundMinutes).toBe(250);
});
