import { createPlayerCard } from '../../../../test/support/scorecards';
import { listPlayerColumns, listPlayerScores } from '../playerColumns';
import { advanceCursor, createCursor } from './scoreCursor';

function createPlayers(samCard = createPlayerCard('Sam')) {
  return listPlayerScores(
    listPlayerColumns([createPlayerCard('Alex'), samCard, createPlayerCard('Kim')], 'Alex'),
    1,
  );
}

function scorePlayers(players, roundIds) {
  return roundIds.reduce(
    (cursor, roundId) => advanceCursor(cursor, players, roundId),
    createCursor(players),
  );
}

it('advances the strokes and leaves the details on the player just scored', () => {
  expect(scorePlayers(createPlayers(), ['Alex'])).toMatchObject({
    strokesRoundId: 'Sam',
    detailsRoundId: 'Alex',
  });
});

it('skips a player who is already scored', () => {
  const players = createPlayers(createPlayerCard('Sam', [5]));

  expect(scorePlayers(players, ['Alex']).strokesRoundId).toBe('Kim');
});

it('skips a locked entry without a score', () => {
  const players = createPlayers(createPlayerCard('Sam', [null], { correctedAt: 1 }));

  expect(scorePlayers(players, ['Alex']).strokesRoundId).toBe('Kim');
});

it('wraps from the last player to the first', () => {
  expect(scorePlayers(createPlayers(), ['Kim']).strokesRoundId).toBe('Alex');
});

it('does not return to a player whose edit is still being written', () => {
  expect(scorePlayers(createPlayers(), ['Alex', 'Sam', 'Kim']).strokesRoundId).toBe('Kim');
});
