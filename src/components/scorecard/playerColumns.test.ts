import { createPlayerCard } from '../../../test/support/scorecards';
import { listPlayerColumns } from './playerColumns';

function listLabels(names) {
  const cards = names.map((name) => createPlayerCard(name));
  return listPlayerColumns({ players: cards, event: null }, 'Alex').map(({ label }) => label);
}

it("puts the user's column first", () => {
  expect(listLabels(['Sam Okafor', 'Alex'])).toEqual(['You', 'Sam Okafor']);
});

it('uses first names from three players', () => {
  expect(listLabels(['Alex', 'Sam Okafor', 'Kim Dahl'])).toEqual(['You', 'Sam', 'Kim']);
});

it('adds an initial to equal first names', () => {
  expect(listLabels(['Alex', 'Sam Okafor', 'Sam Dahl'])).toEqual(['You', 'Sam O', 'Sam D']);
});

it('extends equal initials until they differ', () => {
  expect(listLabels(['Alex', 'John Smith', 'John Stone'])).toEqual(['You', 'John Sm', 'John St']);
});

it('numbers equal names', () => {
  expect(listLabels(['Alex', 'John Smith', 'John Smith'])).toEqual(['You', 'John 1', 'John 2']);
});

it('marks a withdrawn player who has scores, and leaves out one who has none', () => {
  const players = [
    createPlayerCard('Alex'),
    ...[createPlayerCard('Sam', [5]), createPlayerCard('Kim')].map((card) => ({
      ...card,
      status: 'withdrawn',
    })),
  ];

  expect(listPlayerColumns({ players, event: null }, 'Alex')).toMatchObject([
    { label: 'You' },
    { label: 'Sam', absence: 'Withdrawn', isPlaying: false },
  ]);
});

it('does not shorten the name of a deleted user', () => {
  expect(listLabels(['Alex', 'Deleted user', 'Kim Dahl'])).toEqual(['You', 'Deleted user', 'Kim']);
});
