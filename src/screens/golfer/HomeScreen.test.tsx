import { act, fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';
import { range } from 'es-toolkit';
import { FlatList } from 'react-native';

import { createFlightActions } from '@/services/flight/actions/flightActions';

import { accountRecords, MOCK_CLUB } from '../../../dev/mock-server/handlers/account/accounts';
import { applyMockInputs } from '../../../dev/mock-server/handlers/flights/flights';
import {
  createMockPastRound,
  pastRoundRecords,
} from '../../../dev/mock-server/handlers/history/pastRounds';
import { addMockScore, getMockScorecard } from '../../../dev/mock-server/handlers/flights/scores';
import { failRoute, setOffline } from '../../../test/support/mockApi';
import { renderPhoneApp, restartPhoneApp } from '../../../test/support/renderApp';
import { trackFlight } from '../../../test/support/testServices';

function createPastRounds(roundCount) {
  return range(roundCount).map((index) => createMockPastRound({ id: `past-${index}` }));
}

async function renderHomeDuringRound() {
  applyMockInputs([{ type: 'tee_off', at: Date.now() }]);
  const { flightRuntime } = await renderPhoneApp({
    routes: [{ name: 'HomeTabs' }],
    prepare: trackFlight,
  });
  await screen.findByText('Round in play');
  return createFlightActions(await flightRuntime.loadClient());
}

it('shows "No rounds yet" to a new golfer', async () => {
  await renderPhoneApp();

  expect(await screen.findByText('No rounds yet')).toBeOnTheScreen();
});

it('shows the average score to one decimal', async () => {
  pastRoundRecords.rounds = [createMockPastRound()];
  pastRoundRecords.statistics.averageScore = 86.42;

  await renderPhoneApp();

  expect(await screen.findByText('86.4')).toBeOnTheScreen();
});

it('loads only the first page of rounds', async () => {
  pastRoundRecords.rounds = createPastRounds(25);

  await renderPhoneApp();

  await screen.findByText('Past rounds');
  expect(screen.UNSAFE_getByType(FlatList).props.data).toHaveLength(10);
});

it('loads the next page of rounds on request', async () => {
  pastRoundRecords.rounds = createPastRounds(11);
  await renderPhoneApp();

  await userEvent.press(await screen.findByRole('button', { name: 'Show more', busy: false }));

  await waitFor(() => expect(screen.UNSAFE_getByType(FlatList).props.data).toHaveLength(11));
});

it('shows the round in play when the past rounds fail to load', async () => {
  failRoute('get', '/me/rounds', 500, 'internal_error');
  addMockScore('round-1', 1, { strokes: 5 });

  await renderHomeDuringRound();

  expect(await screen.findByText('Try again')).toBeOnTheScreen();
  expect(screen.getByText('Hole 1 of 18 · +1 after 1 · Flight K7M2QX')).toBeOnTheScreen();
});

it('moves a round to the past rounds once its finish is sent', async () => {
  const { finishFlight } = await renderHomeDuringRound();
  await screen.findByText('Enjoy your round');
  pastRoundRecords.rounds = [createMockPastRound({ id: 'round-1' })];

  await act(finishFlight);

  expect(await screen.findByText('9/14 fairways')).toBeOnTheScreen();
  expect(screen.queryByText('Round finished')).toBeNull();
});

it('keeps the card of a round that was finished without signal', async () => {
  const { finishFlight } = await renderHomeDuringRound();
  act(() => setOffline());

  await act(finishFlight);

  expect(await screen.findByText('View summary')).toBeOnTheScreen();
});

it('leads from an unsent change to the list of unsent changes', async () => {
  const { setHole } = await renderHomeDuringRound();
  act(() => setOffline());
  await act(() => setHole(2));

  fireEvent.press(await screen.findByText('Review'));

  expect(await screen.findByText('Unsent changes')).toBeOnTheScreen();
});

it('offers staff the console', async () => {
  accountRecords.user.clubs = [{ ...MOCK_CLUB, roles: ['marshal'] }];

  await renderPhoneApp();

  expect(await screen.findByText('Staff console · Marshal')).toBeOnTheScreen();
});

it('does not offer a golfer the console', async () => {
  await renderPhoneApp();
  await screen.findByText('No rounds yet');

  expect(screen.queryByText(/Staff console/)).toBeNull();
});

it('lists and opens a round that ended without signal, after a restart', async () => {
  applyMockInputs([{ type: 'tee_off', at: Date.now() }]);
  const services = await renderPhoneApp({ routes: [{ name: 'HomeTabs' }], prepare: trackFlight });
  const actions = createFlightActions(await services.flightRuntime.loadClient());
  await act(async () => {
    setOffline();
    await actions.saveScore('flight-1', getMockScorecard().players[0], 1, { strokes: 7 });
    await actions.finishFlight();
    await actions.closeFlight();
  });

  await restartPhoneApp(services);
  await userEvent.press(await screen.findByText('1 of 18 holes'));

  expect(await screen.findByText(/1 of 18 holes scored/)).toBeOnTheScreen();
});

it("follows a partner's correction of a past round", async () => {
  const round = createMockPastRound();
  pastRoundRecords.rounds = [round];
  const { socket } = await renderPhoneApp();
  await screen.findByText('83');

  round.totals.gross = 84;
  await act(async () => socket.emit('scorecard:update', { flightId: round.flightId }));

  expect(await screen.findByText('84')).toBeOnTheScreen();
});

it.each([
  [18, '4:18 · Kept your place'],
  [0, '4:18'],
])('labels a slow round with %i minutes of waiting as "%s"', async (waitMinutes, expected) => {
  const time = { totalMinutes: 258, deltaMin: 19, paceStatus: 'behind', holes: [] };
  pastRoundRecords.rounds = [createMockPastRound({ time, waitMinutes })];

  await renderPhoneApp();

  expect(await screen.findByText(expected)).toBeOnTheScreen();
});
