import { MS_PER_MINUTE } from '@fairpace/domain';

import { MOCK_COURSE } from '../../../../dev/mock-server/handlers/courses/courses';
import {
  addMockDelaySection,
  addMockLiveFlight,
  getMockLiveFlights,
} from '../../../../dev/mock-server/handlers/flights/liveFlights';
import { resetRecords } from '../../../../dev/mock-server/records';
import { summarizeSections } from '../delays/sectionSummaries';
import { summarizeFlights } from '../flightSummaries';
import { calculateCourseTotals } from './courseTotals';

const NOW = Date.parse('2027-06-12T09:00:00Z');

beforeEach(() => {
  jest.useFakeTimers({ now: NOW });
  resetRecords();
});

function calculateMockTotals() {
  const live = getMockLiveFlights();
  return calculateCourseTotals(
    summarizeFlights(live, NOW),
    summarizeSections(live),
    MOCK_COURSE,
    live,
  );
}

it('leaves flights without a position out of the on-pace share', () => {
  addMockLiveFlight();
  addMockLiveFlight({ holeMinutes: [20] });
  addMockLiveFlight({ lastFix: null });
  addMockLiveFlight({ holeMinutes: [] });

  expect(calculateMockTotals()).toMatchObject({
    groupCount: 3,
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

it('counts a delay section as needing a marshal', () => {
  addMockDelaySection();

  expect(calculateMockTotals()).toMatchObject({
    groupCount: 3,
    delayCount: 1,
    delayText: 'holes 3 to 4',
  });
});

it.each([
  ['no group late', {}],
  ['no positions yet', { lastFix: null }],
  ['1 late, no cause found', { pace: { paceStatus: 'behind', delayCause: 'flight_ahead' } }],
])('says "%s" without a named flight or section', (delayText, overrides) => {
  addMockLiveFlight(overrides);

  expect(calculateMockTotals()).toMatchObject({ delayCount: 0, delayText });
});

it('does not say "no group late" while a group has no position', () => {
  addMockLiveFlight();
  addMockLiveFlight({ lastFix: null });

  expect(calculateMockTotals().delayText).toBe('no tracked flight late');
});
