import { buffer } from 'node:stream/consumers';

import Papa from 'papaparse';
import { expect, it } from 'vitest';

import { createCsvFile } from './csv.ts';

const COLUMNS = [['Value', (value) => value]];

async function renderCsv(values) {
  return (await buffer(createCsvFile('Test', COLUMNS, values).getStream())).toString();
}

async function parseCell(value) {
  return Papa.parse(await renderCsv([value]), { delimiter: ',' }).data[1][0];
}

it('writes UTF-8 with a byte order mark and CRLF', async () => {
  expect(await renderCsv(['Zoë Müller'])).toBe('\uFEFFValue\r\nZoë Müller\r\n');
});

it('writes the header of an empty table', async () => {
  expect(await renderCsv([])).toBe('\uFEFFValue\r\n');
});

it.each(['=1+1', '+1', '-1+2', '@SUM(A1)', '\t=1', '=1\n+2'])(
  'escapes the formula %j',
  async (formula) => {
    expect(await parseCell(formula)).toBe(`'${formula}`);
  },
);

it('keeps a negative number numeric', async () => {
  expect(await parseCell(-2.4)).toBe('-2.4');
});

it.each(['a,b', 'a;b', 'a\n=1'])('quotes the cell %j', async (cell) => {
  expect(await renderCsv([cell])).toContain(`"${cell}"`);
});

it('derives an ASCII file name from the title', () => {
  const file = createCsvFile('Golf "Évian"\r\nholes 2026-05-14', COLUMNS, []);

  expect(file.getHeaders().disposition).toBe(
    'attachment; filename="golf-evian-holes-2026-05-14.csv"',
  );
});
