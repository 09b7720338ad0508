import { MS_PER_MINUTE } from '@fairpace/domain';
import { act, fireEventAsync, screen } from '@testing-library/react-native';

import {
  addMockLiveFlight,
  liveFlightRecords,
} from '../../../../dev/mock-server/handlers/flights/liveFlights';
import { addMockMessage } from '../../../../dev/mock-server/handlers/duty/messages';
import { delayRecords } from '../../../../dev/mock-server/handlers/teeSheet/startDelays';
import { acknowledgementRecords } from '../../../../dev/mock-server/handlers/duty/suspensions';
import { listFlightRows } from '../../../../test/support/flightRows';
import { failRoute, setOffline, stallRoute } from '../../../../test/support/mockApi';
import { renderStaffScreen } from '../../../../test/support/renderApp';
import { pressTexts } from '../../../../test/support/userActions';

function addQueue() {
  const slowFlight = addMockLiveFlight({
    shotgunLabel: '1A',
    holeMinutes: [23, 2],
    pace: { delayCause: 'own_pace', blockedFlightCount: 1 },
  });
  addMockLiveFlight({
    shotgunLabel: '1B',
    holeMinutes: [18],
    pace: { delayCause: 'flight_ahead' },
    blockingFlightId: slowFlight.id,
  });
}

async function renderOverview(options) {
  const services = await renderStaffScreen('CourseOverview', { roles: ['marshal'], ...options });
  await screen.findByLabelText('View');
  return services;
}

it('says who causes a delay and who is only held up', async () => {
  addQueue();

  await renderOverview();

  expect(listFlightRows()).toEqual([
    ['1A · Hole 2', 'Holding up 1 flight', 'Behind, +9 min'],
    ['1B · Hole 1', 'Held up by 1A', 'Warning, +4 min'],
  ]);
});

it('filters the list by status', async () => {
  addQueue();
  await renderOverview();

  await fireEventAsync.press(screen.getByLabelText('Warning: 1'));

  expect(listFlightRows()).toEqual([['1B · Hole 1', 'Held up by 1A', 'Warning, +4 min']]);
});

it('opens the only flight that needs a marshal', async () => {
  addQueue();
  await renderOverview();

  await pressTexts('Message');

  expect(await screen.findByText('1A flight')).toBeOnTheScreen();
});

it('marks the flight of a new reply', async () => {
  const flight = addMockLiveFlight();
  const { socket } = await renderOverview();

  flight.unreadReplyCount = 1;
  const message = addMockMessage({ senderRole: 'golfer' });
  await act(async () => socket.emit('message:new', { message }));

  expect(await screen.findByLabelText(/1 unread reply$/)).toBeOnTheScreen();
});

it('shows that the socket is disconnected', async () => {
  const { socket } = await renderOverview();

  act(() => socket.disconnect());

  expect(screen.getByText('Connecting')).toBeOnTheScreen();
});

it('keeps the flights and gives their age while offline', async () => {
  addQueue();
  await renderOverview();

  await act(async () => setOffline());

  expect(screen.getByText('Last update just now')).toBeOnTheScreen();
  expect(listFlightRows()).toHaveLength(2);
});

it('keeps the text of a broadcast that fails', async () => {
  failRoute('post', '/courses/:courseId/broadcasts', 500, 'internal_error');
  await renderOverview();

  await pressTexts('Whole course', 'Message all flights', 'Paths only', 'Send to all');

  expect(await screen.findByText(/wrong on our side/)).toBeOnTheScreen();
  expect(screen.getByDisplayValue('Buggies on paths only, please.')).toBeOnTheScreen();
});

it('suspends play although the flights fail to load', async () => {
  failRoute('get', '/courses/:courseId/flights', 500, 'internal_error');
  await renderStaffScreen('CourseOverview', { roles: ['marshal'] });
  await screen.findByText('That did not load');

  await pressTexts('Whole course', 'Suspend play', 'Lightning', 'Suspend now');

  expect(await screen.findByText('Play is suspended')).toBeOnTheScreen();
  expect(liveFlightRecords.suspensions).toMatchObject([{ reason: 'Lightning. Take shelter now.' }]);
});

it('keeps the course menu open when the flights arrive', async () => {
  addMockLiveFlight({ holeMinutes: [] });
  const releaseFlights = stallRoute('get', '/courses/:courseId/flights');
  await renderStaffScreen('CourseOverview', { roles: ['marshal'] });
  await pressTexts('Whole course');

  releaseFlights();

  await screen.findByLabelText('View', { includeHiddenElements: true });
  expect(screen.getByText('Delay waiting flights')).toBeOnTheScreen();
});

it('delays the waiting flights', async () => {
  addMockLiveFlight({ holeMinutes: [] });
  await renderOverview();

  await pressTexts('Whole course', 'Delay waiting flights', '60 min', 'Delay flights');

  expect(await screen.findByText('1 flight delayed by 60 min')).toBeOnTheScreen();
  expect(delayRecords.delays).toMatchObject([{ minutes: 60 }]);
});

it('lists the flights that have not acknowledged a suspension', async () => {
  acknowledgementRecords.unacknowledgedFlights = [
    addMockLiveFlight({ playerNames: ['Lee Novak'] }),
  ];
  await renderOverview();

  await pressTexts('Whole course', 'Suspend play', 'Lightning', 'Suspend now', 'See who');

  expect(await screen.findByText('Lee Novak')).toBeOnTheScreen();
});

it('marks an unacknowledged flight whose last position is 4 minutes old', async () => {
  const flight = addMockLiveFlight();
  flight.lastFix.at -= 4 * MS_PER_MINUTE;
  acknowledgementRecords.unacknowledgedFlights = [flight, addMockLiveFlight()];
  await renderOverview();

  await pressTexts('Whole course', 'Suspend play', 'Lightning', 'Suspend now', 'See who');

  expect(await screen.findAllByText('No contact')).toHaveLength(1);
});

it('numbers the unnamed players of an added group', async () => {
  await renderOverview();

  await pressTexts('Add a group', '3');
  await fireEventAsync.changeText(screen.getByLabelText('Names (optional)'), 'Una Marsh, ');
  await pressTexts('Add group');

  await screen.findByText('Group added');
  expect(liveFlightRecords.untrackedFlightRequests).toMatchObject([
    { playerNames: ['Una Marsh', 'Player 2', 'Player 3'], startHole: 1, holeCount: 18 },
  ]);
});
