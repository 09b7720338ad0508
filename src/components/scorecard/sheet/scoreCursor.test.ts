import { createPlayerCard } from '../../../../test/support/scorecards';
import { listPlayerColumns, listPlayerScores } from '../playerColumns';
import { advanceCursor, choosePlayer, findStrokesPlayer, INITIAL_CURSOR } from './scoreCursor';

function findRoundId(cursor, samCard = createPlayerCard('Sam')) {
  const players = [createPlayerCard('Alex'), samCard, createPlayerCard('Kim')];
  return findStrokesPlayer(
    cursor,
    listPlayerScores(listPlayerColumns({ players, event: null }, 'Alex'), 1),
  )?.card.roundId;
}

function scorePlayers(...roundIds) {
  return roundIds.reduce(advanceCursor, INITIAL_CURSOR);
}

it('advances to the next player', () => {
  expect(findRoundId(scorePlayers('Alex'))).toBe('Sam');
});

it.each([
  ['is already scored', createPlayerCard('Sam', [5])],
  ['has left', { ...createPlayerCard('Sam'), hasLeft: true }],
])('skips a player who %s', (_description, samCard) => {
  expect(findRoundId(scorePlayers('Alex'), samCard)).toBe('Kim');
});

it('wraps from the last player to the first', () => {
  expect(findRoundId(scorePlayers('Kim'))).toBe('Alex');
});

it('selects nobody once all are scored, even while their edits are being written', () => {
  expect(findRoundId(scorePlayers('Alex', 'Sam', 'Kim'))).toBeUndefined();
});

it('selects a scored player who is chosen', () => {
  expect(findRoundId(choosePlayer(INITIAL_CURSOR, 'Sam'), createPlayerCard('Sam', [5]))).toBe(
    'Sam',
  );
});
