import { screen } from '@testing-library/react-native';

import { courseRecords, MOCK_COURSE } from '../../../../dev/mock-server/handlers/courses/courses';
import {
  applyMockInputs,
  flightRecords,
} from '../../../../dev/mock-server/handlers/flights/flights';
import { failRoute } from '../../../../test/support/mockApi';
import { renderRound } from '../../../../test/support/renderApp';

const SLOW_FLIGHT = {
  holeNumber: 2,
  deltaMin: 8.7,
  paceStatus: 'behind',
  gapAheadMin: 11,
  delayCause: 'own_pace',
  hasPosition: true,
  isBlocking: true,
};

beforeEach(() => void applyMockInputs([{ type: 'tee_off', at: Date.now() }]));

it('shows the hole, status, delta and gap of a flight ahead', async () => {
  flightRecords.flightsAhead = [SLOW_FLIGHT];

  await renderRound({ tab: 'FlightsAhead' });

  expect(
    await screen.findByLabelText('Next flight, hole 2, Behind, +9 min, Slow play, Gap +11 min'),
  ).toBeOnTheScreen();
});

it('names a hole of a named nine as its tee sign does', async () => {
  courseRecords.courses = [{ ...MOCK_COURSE, nines: [{ id: 'nine-1', name: 'Red' }] }];
  flightRecords.flightsAhead = [SLOW_FLIGHT];

  await renderRound({ tab: 'FlightsAhead' });

  expect(await screen.findByLabelText(/^Next flight, Red 2,/)).toBeOnTheScreen();
});

it('gives the likely wait on the next tee', async () => {
  flightRecords.flightsAhead = [SLOW_FLIGHT];
  flightRecords.flight.pace.nextTeeWaitMinutes = 3.2;

  await renderRound({ tab: 'FlightsAhead' });

  expect(await screen.findByText(/Expect to wait about 3 min on the 2nd tee/)).toBeOnTheScreen();
});

it('says when no flight is ahead', async () => {
  await renderRound({ tab: 'FlightsAhead' });

  expect(await screen.findByText('No flights known ahead')).toBeOnTheScreen();
});

it('forecasts no wait without a flight ahead', async () => {
  flightRecords.flight.pace.nextTeeWaitMinutes = 0;

  await renderRound({ tab: 'FlightsAhead' });

  await screen.findByText('No flights known ahead');
  expect(screen.queryByText(/No wait expected/)).toBeNull();
});

it('offers a retry after an error', async () => {
  failRoute('get', '/flights/ahead', 500, 'internal_error');

  await renderRound({ tab: 'FlightsAhead' });

  expect(await screen.findByText('Try again')).toBeOnTheScreen();
});
