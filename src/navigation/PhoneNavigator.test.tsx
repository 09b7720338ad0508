import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen, waitFor } from '@testing-library/react-native';

import { applyMockInputs } from '../../dev/mock-server/handlers/flights/flights';
import { addMockMessage } from '../../dev/mock-server/handlers/duty/messages';
import {
  createMockPastRound,
  pastRoundRecords,
} from '../../dev/mock-server/handlers/history/pastRounds';
import { failRoute, setOffline } from '../../test/support/mockApi';
import { renderPhoneApp, renderRound, restartPhoneApp } from '../../test/support/renderApp';
import { pressControl, pressTexts } from '../../test/support/userActions';

function readQueryCache() {
  return AsyncStorage.getItem('user:user-1:queries');
}

function waitForQueryCache(expected) {
  return waitFor(async () => expect(await readQueryCache()).toContain(expected));
}

describe('a cold start without signal', () => {
  it('shows the past rounds on Home', async () => {
    pastRoundRecords.rounds = [createMockPastRound({ id: 'past-round' })];
    const services = await renderPhoneApp();
    await waitForQueryCache('past-round');

    await restartPhoneApp(services, () => setOffline());

    expect(await screen.findByText('9/14 fairways')).toBeOnTheScreen();
  });

  it('opens the Hole view of the round in play', async () => {
    applyMockInputs([{ type: 'set_hole', holeNumber: 7, at: Date.now() }]);
    const services = await renderRound();

    await restartPhoneApp(services, () => setOffline());

    expect(await screen.findByText('Hole 7')).toBeOnTheScreen();
  });

  it('shows an unsent score on the scorecard', async () => {
    const services = await renderRound();
    await act(async () => setOffline());
    await pressTexts('Score', 'Bogey');

    await restartPhoneApp(services);
    await pressTexts('Card');

    expect(await screen.findByLabelText(/^You: 5 strokes/)).toBeOnTheScreen();
  });
});

it('stores no session token with a query whose refetch failed', async () => {
  const { socket } = await renderPhoneApp();
  await screen.findByText('No rounds yet');
  failRoute('get', '/me/rounds', 500, 'internal_error');

  await act(async () => socket.emit('connect'));
  await waitForQueryCache('"status":"error"');

  expect(await readQueryCache()).not.toContain('Bearer');
});

describe('a press on a message alert', () => {
  it('opens Messages from another screen', async () => {
    const { id } = addMockMessage();
    const { flightRuntime } = await renderRound({ routes: [{ name: 'SyncStatus' }] });

    await act(() => flightRuntime.handleAlertPress(id));

    expect(await screen.findByLabelText('Message the staff')).toBeOnTheScreen();
  });

  it.each([
    ['Hole', 'Score', 'Enter scores'],
    ['Messages', 'Score', 'Enter scores'],
    ['Hole', 'Round menu', 'Heron Lakes'],
  ])('on the %s tab closes what "%s" opened', async (tab, buttonName, dialogLabel) => {
    const { id } = addMockMessage();
    const { flightRuntime } = await renderRound({ tab });
    await pressControl(buttonName);
    await screen.findByLabelText(dialogLabel);

    await act(() => flightRuntime.handleAlertPress(id));

    expect(await screen.findByLabelText('Message the staff')).toBeOnTheScreen();
    expect(screen.queryByLabelText(dialogLabel)).toBeNull();
  });

  it('opens Messages when it starts the app', async () => {
    const { id } = addMockMessage();
    const services = await renderRound();

    await restartPhoneApp(services, ({ flightRuntime }) => flightRuntime.handleAlertPress(id));

    expect(await screen.findByLabelText('Message the staff')).toBeOnTheScreen();
  });
});

it('goes to Home from a screen whose round has closed beneath it', async () => {
  const { flightRuntime } = await renderRound({ routes: [{ name: 'SyncStatus' }] });
  await act(() => flightRuntime.store.getState().client.cache.closeFlight('flight-1'));

  await pressControl('Done');

  expect(await screen.findByLabelText('Profile')).toBeOnTheScreen();
});
