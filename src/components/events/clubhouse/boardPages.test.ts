import { listBoardPages } from './boardPages';

const EVENT = { format: 'stroke', rankingBasis: 'net', status: 'closed' };
const ROW = { name: 'Ann', status: 'active', position: 1, thru: 18 };

function listPages(overrides) {
  return listBoardPages(
    { event: EVENT, rows: [ROW], otherBoards: [], contests: [], ...overrides },
    10,
  );
}

it('follows the whole field with each division and the contests', () => {
  const pages = listPages({
    otherBoards: [{ division: 'Women', basis: 'net', rows: [ROW] }],
    contests: [{}],
  });

  expect(pages.map(({ title }) => title)).toEqual(['Overall, net', 'Women, net', 'Contests']);
});

it('explains countback and each kind of unranked card on the page', () => {
  const rows = [
    { ...ROW, isDecidedByCountback: true },
    { ...ROW, position: null, isNoReturn: true },
  ];

  expect(listPages({ rows })[0].footnote).toBe(
    '* Countback: the better last 9, 6, 3, then 1 · NR: a hole was not holed out',
  );
});
