import { sortUnstartedRows } from './sortUnstartedRows';

it('sorts only the players who have yet to score by name', () => {
  const rows = [
    { name: 'Toni', status: 'active', thru: 3 },
    { name: 'Noor', status: 'active', thru: 0, position: null },
    { name: 'Åsa', status: 'active', thru: 0, position: null },
    { name: 'Ari', status: 'no_show', thru: 0, position: null },
  ];

  expect(sortUnstartedRows(rows).map(({ name }) => name)).toEqual(['Toni', 'Åsa', 'Noor', 'Ari']);
});
