import { listColumnOptions } from './mappingOptions';

const ROWS = [
  { rowNumber: 1, cells: ['Player', '', ''] },
  { rowNumber: 2, cells: ['Jordan Vale', '', '8.2'] },
];

describe('listColumnOptions', () => {
  it('offers each column with content, by its heading or its letter', () => {
    expect(listColumnOptions(ROWS, 1)).toEqual([
      { value: null, label: 'Not used' },
      { value: 0, label: 'Player', description: 'Jordan Vale' },
      { value: 2, label: 'Column C', description: '8.2' },
    ]);
  });

  it('names the 27th column AA', () => {
    const rows = [{ rowNumber: 1, cells: [...Array(26).fill(''), 'Jordan Vale'] }];

    expect(listColumnOptions(rows, 0).at(-1).label).toBe('Column AA');
  });
});
