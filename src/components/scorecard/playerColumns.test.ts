import { createPlayerCard } from '../../../test/support/scorecards';
import { listPlayerColumns } from './playerColumns';

function listLabels(names) {
  const cards = names.map((name) => createPlayerCard(name));
  return listPlayerColumns(cards, 'Alex').map(({ label }) => label);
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

it('does not shorten the name of a deleted user', () => {
  expect(listLabels(['Alex', 'Deleted user', 'Kim Dahl'])).toEqual(['You', 'Deleted user', 'Kim']);
});
