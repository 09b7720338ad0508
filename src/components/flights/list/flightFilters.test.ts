import {
  addMockLiveFlight,
  getMockLiveFlights,
} from '../../../../dev/mock-server/handlers/liveFlights';
import { resetRecords } from '../../../../dev/mock-server/records';
import { summarizeFlights } from '../flightSummaries';
import { getFlightFilter } from './flightFilters';

beforeEach(resetRecords);

function listFilteredIds(filterKey) {
  return getFlightFilter(filterKey)
    .selectFlights(summarizeFlights(getMockLiveFlights(), Date.now()))
    .map(({ flight }) => flight.id);
}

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
