import { act, fireEventAsync, screen } from '@testing-library/react-native';

import { flightRecords } from '../../../../dev/mock-server/handlers/flights/flights';
import { pastRoundRecords } from '../../../../dev/mock-server/handlers/history/pastRounds';
import {
  createMockRankingRow,
  rankingRecords,
} from '../../../../dev/mock-server/handlers/events/rankings';
import { addMockScore } from '../../../../dev/mock-server/handlers/flights/scores';
import { failRoute } from '../../../../test/support/mockApi';
import { renderRound } from '../../../../test/support/renderApp';

function renderEventRound(eventOverrides = {}) {
  flightRecords.flight.event = Object.assign(rankingRecords.event, eventOverrides);
  return renderRound({ tab: 'LiveChallenge' });
}

it('counts the fairways of an open round', async () => {
  addMockScore('round-1', 1, { strokes: 4, fairway: 'hit' });
  addMockScore('round-1', 2, { strokes: 6, fairway: 'right' });

  await renderRound({ tab: 'LiveChallenge' });

  expect(await screen.findByText('1 of 2 fairways · 12 to play')).toBeOnTheScreen();
  expect(screen.getByLabelText('Hole 2: missed right')).toBeOnTheScreen();
});

it('ranks the flight of an open round by points', async () => {
  addMockScore('round-1', 1, { strokes: 4, fairway: 'left' });
  addMockScore('round-2', 1, { strokes: 6, fairway: 'hit' });

  await renderRound({ tab: 'LiveChallenge' });

  const names = await screen.findAllByText(/^(You|Sam Okafor)$/);
  expect(names.map(({ props }) => props.children)).toEqual(['Sam Okafor', 'You']);
});

it('shows what a fairway saves and the usual miss', async () => {
  pastRoundRecords.statistics.fairwayInsight = {
    strokesSavedPerHole: 0.81,
    usualMissSide: 'right',
    hitCount: 20,
    missCount: 20,
  };

  await renderRound({ tab: 'LiveChallenge' });

  expect(
    await screen.findByText(
      'You score 0.8 strokes a hole better from the fairway. Most of your misses go right.',
    ),
  ).toBeOnTheScreen();
});

it('shows a player of another flight by number', async () => {
  await renderEventRound();

  expect(await screen.findByText('Player 17')).toBeOnTheScreen();
});

it('updates the position on leaderboard:update', async () => {
  const { socket } = await renderEventRound();
  await screen.findByText('Player 17');
  rankingRecords.rows.push(createMockRankingRow({ playerNumber: 3, position: 2, isOwn: true }));

  await act(async () => socket.emit('leaderboard:update', { eventId: 'event-1', version: 2 }));

  expect(await screen.findByText('2nd')).toBeOnTheScreen();
});

it('shows net scores to par in a net stroke event', async () => {
  rankingRecords.rows[0].value = -4;
  await renderEventRound({ format: 'stroke', rankingBasis: 'net' });

  expect(await screen.findByText('−4')).toBeOnTheScreen();
});

it('explains the missing ranking while live scoring is off', async () => {
  rankingRecords.isVisible = false;

  await renderEventRound();

  expect(await screen.findByText('Results come at the end')).toBeOnTheScreen();
});

it("keeps the golfer's points when the ranking fails to load", async () => {
  addMockScore('round-1', 1, { fairway: 'hit' });
  failRoute('get', '/events/:eventId/ranking', 500, 'internal_error');

  await renderEventRound();

  expect(await screen.findByLabelText('Try again')).toBeOnTheScreen();
  expect(screen.getByText('1 of 1 fairway · 13 to play')).toBeOnTheScreen();
});

it('opens the whole field', async () => {
  await renderEventRound();

  await fireEventAsync.press(await screen.findByText('Show all 52 players'));

  expect(await screen.findByText('Midsummer Cup · Fairway challenge')).toBeOnTheScreen();
});
