import {
  addMockLiveFlight,
  getMockLiveFlights,
} from '../../../../dev/mock-server/handlers/flights/liveFlights';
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

it('ranks the flights that need a marshal by the time that a visit can save', () => {
  const pace = { delayCause: 'own_pace', ownDelayMinutes: 10, blockedFlightCount: 1 };
  addMockLiveFlight({
    id: 'on 18',
    holeMinutes: Array(18).fill(15),
    pace: { ...pace, blockedFlightCount: 4 },
  });
  addMockLiveFlight({
    id: 'on 5, no queue',
    holeMinutes: Array(5).fill(15),
    pace: { ...pace, blockedFlightCount: 0 },
  });
  addMockLiveFlight({ id: 'on 5', holeMinutes: Array(5).fill(15), pace });

  expect(listFilteredIds('needs_marshal')).toEqual(['on 5', 'on 5, no queue', 'on 18']);
});
