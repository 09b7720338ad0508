import { screen, userEvent } from '@testing-library/react-native';

import { createFlightActions } from '@/services/flight/actions/flightActions';

import { getMockScorecard } from '../../../dev/mock-server/handlers/flights/scores';
import { mockServer } from '../../../dev/mock-server/server';
import { failRoute, setOffline } from '../../../test/support/mockApi';
import { renderPhoneApp } from '../../../test/support/renderApp';

const SCORE_PATH = '/rounds/:roundId/scores/:holeNumber';

async function saveScores({ flightRuntime }) {
  const client = await flightRuntime.loadClient();
  const { saveScore } = createFlightActions(client);
  const [ownCard, guestCard] = getMockScorecard().players;
  await saveScore('flight-1', ownCard, 3, { strokes: 5 });
  await saveScore('flight-1', ownCard, 3, { putts: 2 });
  await saveScore('flight-1', guestCard, 3, { strokes: 'picked_up' });
  await client.sender.flushOutbox();
}

function renderSyncStatus() {
  return renderPhoneApp({ routes: [{ name: 'SyncStatus' }], prepare: saveScores });
}

it("lists each hole's unsent scores by player", async () => {
  setOffline();

  await renderSyncStatus();

  expect(await screen.findByText('Hole 3')).toBeOnTheScreen();
  expect(
    screen.getByText('Alex Moreau: 5 strokes, 2 putts Sam Okafor: picked up'),
  ).toBeOnTheScreen();
});

it('says when there is no signal', async () => {
  setOffline();

  await renderSyncStatus();

  expect(await screen.findByText('No signal')).toBeOnTheScreen();
});

it('sends the outbox on "Send now"', async () => {
  failRoute('put', SCORE_PATH, 503, 'database_unavailable');
  await renderSyncStatus();
  const button = await screen.findByRole('button', { name: 'Send now' });
  mockServer.resetHandlers();

  await userEvent.press(button);

  expect(await screen.findByText('Everything is sent')).toBeOnTheScreen();
});

it('says that nothing is lost when "Send now" fails', async () => {
  setOffline();
  await renderSyncStatus();

  await userEvent.press(await screen.findByRole('button', { name: 'Send now' }));

  expect(await screen.findByText(/Everything stays saved on this phone/)).toBeOnTheScreen();
});

it('gives the reason for refused scores', async () => {
  failRoute('put', SCORE_PATH, 403, 'forbidden');

  await renderSyncStatus();

  expect(await screen.findByText('You are no longer in this flight.')).toBeOnTheScreen();
});

it('clears the refused scores after a confirmation', async () => {
  failRoute('put', SCORE_PATH, 409, 'card_closed');
  await renderSyncStatus();

  await userEvent.press(await screen.findByRole('button', { name: 'Clear this list' }));
  await userEvent.press(await screen.findByRole('button', { name: 'Clear' }));

  expect(await screen.findByText('Everything is sent')).toBeOnTheScreen();
});
