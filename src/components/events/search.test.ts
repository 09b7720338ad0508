import { matchesSearch } from './search';

describe('matchesSearch', () => {
  it.each([
    ['rene', true],
    ['Sample, René', true],
    ['', true],
    ['rene other', false],
  ])('matches "%s" against René Sample: %s', (searchText, expected) => {
    expect(matchesSearch('René Sample', searchText)).toBe(expected);
  });
});
