import { fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { http, HttpResponse } from 'msw';

import {
  flightRecords,
  applyMockInputs,
} from '../../../../dev/mock-server/handlers/flights/flights';
import {
  addMockLiveFlight,
  liveFlightRecords,
} from '../../../../dev/mock-server/handlers/flights/liveFlights';
import { addMockMessage, messageRecords } from '../../../../dev/mock-server/handlers/duty/messages';
import { mockServer } from '../../../../dev/mock-server/server';
import { failRoute } from '../../../../test/support/mockApi';
import { renderStaffScreen } from '../../../../test/support/renderApp';
import { fillFields, pressControl, pressTexts } from '../../../../test/support/userActions';

function renderFlight(flightId = 'flight-1', tab = undefined) {
  return renderStaffScreen('FlightDetail', { roles: ['marshal'], params: { flightId, tab } });
}

async function openOptions() {
  await screen.findByText('Jordan Vale, Pat Reyes');
  await fireEventAsync.press(screen.getByLabelText('Flight options'));
}

it('leads from a held-up flight to the cause of the delay', async () => {
  addMockLiveFlight({
    shotgunLabel: '1A',
    holeMinutes: [18, 19, 14, 1],
    pace: { delayCause: 'own_pace', blockedFlightCount: 1 },
  });
  addMockLiveFlight({ pace: { delayCause: 'flight_ahead' }, blockingFlightId: 'flight-1' });
  await renderFlight('flight-2');

  await pressTexts('Held up by 1A.');

  expect(
    await screen.findByText(/Holding up 1 flight. Most time lost on 1 and 3./),
  ).toBeOnTheScreen();
});

it('stores a message once when it is sent again after a lost response', async () => {
  addMockLiveFlight();
  const loseResponse = async ({ request }) => {
    addMockMessage(await request.json());
    return HttpResponse.error();
  };
  mockServer.use(http.post('*/messages', loseResponse, { once: true }));
  await renderFlight();

  await pressTexts('Thank you');
  await screen.findByText(/No connection/);
  await fireEventAsync.press(screen.getByLabelText('Thank you'));

  await screen.findByText(/Not acknowledged yet/);
  expect(messageRecords.messages).toMatchObject([{ body: 'Thank you', template: 'thank_you' }]);
});

it('keeps unsent text while the flight is closed', async () => {
  addMockLiveFlight({ shotgunLabel: '1A' });
  await renderFlight();
  await fillFields({ 'Message this flight': 'Your wedge is' });

  await pressControl('Back');
  await pressTexts('1A · Hole 1');

  expect(await screen.findByDisplayValue('Your wedge is')).toBeOnTheScreen();
});

it('marks the replies that it shows as read', async () => {
  addMockLiveFlight({ unreadReplyCount: 1 });
  const reply = addMockMessage({ senderRole: 'golfer', body: 'Lost a ball' });

  await renderFlight();

  await waitFor(() => expect(reply.ackAt).not.toBeNull());
});

it('opens the tab that the route names', async () => {
  addMockLiveFlight();

  await renderFlight('flight-1', 'holes');

  expect(await screen.findByLabelText('Hole times')).toBeOnTheScreen();
});

it('logs a dispatch', async () => {
  addMockLiveFlight();
  await renderFlight();

  await pressTexts('Interventions', 'Dispatch');

  expect(await screen.findByText('Marshal dispatched')).toBeOnTheScreen();
});

it('explains a skip request for a hole that the flight has left', async () => {
  addMockLiveFlight();
  failRoute('post', '/flights/:flightId/skip-requests', 409, 'hole_not_skippable', {
    holeLabel: 'Red 1',
  });
  await renderFlight();

  await pressTexts('Ask to skip', 'Send request');

  expect(await screen.findByText('This flight is no longer on Red 1.')).toBeOnTheScreen();
});

it('corrects the hole', async () => {
  addMockLiveFlight();
  await renderFlight();
  await openOptions();

  await pressTexts('Correct the hole');
  await fireEventAsync.press(await screen.findByLabelText('Now on: Hole 1'));
  await pressTexts('Hole 3', 'Save');

  await screen.findByText('The flight is now on hole 3');
  expect(flightRecords.commands).toMatchObject([{ type: 'set_hole', holeNumber: 3 }]);
});

it('corrects the start time', async () => {
  addMockLiveFlight({ holeMinutes: [], teeTime: Date.parse('2026-06-12T08:00Z') });
  await renderFlight();
  await openOptions();

  await pressTexts('Correct the start time');
  await fillFields({ 'Start time': '812' });
  await pressTexts('Save');

  await screen.findByText('Start time corrected');
  expect(flightRecords.flight.progress.holeLogs[0].enteredAt).toBe(Date.parse('2026-06-12T08:12Z'));
});

it('shows a past flight without marshalling actions', async () => {
  const teeTime = Date.parse('2026-06-12T08:00Z');
  const { progress } = applyMockInputs([
    { type: 'tee_off', at: teeTime },
    { type: 'finish', at: Date.parse('2026-06-12T08:19Z') },
  ]);
  addMockLiveFlight({ status: 'finished', teeTime, holeLogs: progress.holeLogs });
  liveFlightRecords.pastFlights = liveFlightRecords.flights.splice(0);

  await renderFlight();

  expect(await screen.findByLabelText('Delta, min: +5')).toBeOnTheScreen();
  expect(screen.queryByLabelText(/Dispatch|Message this flight/)).toBeNull();
});

it('shows "Not allowed" for a flight of another club', async () => {
  failRoute('get', '/flights/:flightId/live', 403, 'forbidden');

  await renderFlight();

  expect(await screen.findByText('Not allowed')).toBeOnTheScreen();
});
