import { screen } from '@testing-library/react-native';
import { range } from 'es-toolkit';

import {
  createMockRankingRow,
  rankingRecords,
} from '../../../dev/mock-server/handlers/events/rankings';
import { renderPhoneApp } from '../../../test/support/renderApp';

async function renderField({ playerCount, ownPosition }) {
  rankingRecords.rows = range(1, playerCount + 1).map((position) =>
    createMockRankingRow({ playerNumber: position, position, isOwn: position === ownPosition }),
  );
  await renderPhoneApp({
    routes: [{ name: 'EventRanking', params: { eventId: 'event-1', flightId: 'flight-1' } }],
  });
  await screen.findByText('Player 1');
}

it('renders only the first rows of 288 players', async () => {
  await renderField({ playerCount: 288, ownPosition: 250 });

  expect(screen.getAllByText(/^Player \d+$/).length).toBeLessThan(50);
});

it("pins the golfer's row when it is far down the list", async () => {
  await renderField({ playerCount: 288, ownPosition: 250 });

  expect(screen.getByText('250')).toBeOnTheScreen();
});

it("does not repeat the golfer's row among the leaders", async () => {
  await renderField({ playerCount: 288, ownPosition: 3 });

  expect(screen.getAllByText('You')).toHaveLength(1);
});
