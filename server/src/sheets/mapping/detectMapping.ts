import { MAX_PLAYERS_PER_FLIGHT } from '@fairpace/domain';
import { isNil, mapValues, maxBy, pick, range } from 'es-toolkit';

import {
  type ColumnName,
  type Columns,
  type Mapping,
  PLAYER_COLUMN_NAMES,
  type PlayerColumns,
  type TableRow,
} from '../sheets.schemas.ts';
import { isColumnOf, isHoleText, isNumberText } from './columnValues.ts';
import { countKnownHeaders, HEADER_SEARCH_ROW_COUNT, HEADERS, parseHeader } from './headers.ts';
import { inferMapping } from './inferMapping.ts';

interface ValueTest {
  isMatch: (text: string) => boolean;
  /** A header names this column if its values match, and otherwise its other meaning. */
  column: ColumnName;
}

const HOLE_TEST: ValueTest = { isMatch: isHoleText, column: 'startHole' };
const COUNT_TEST: ValueTest = { isMatch: isNumberText, column: 'playerCount' };
const AMBIGUOUS_HEADERS: Partial<Record<string, ValueTest>> = {
  tee: HOLE_TEST,
  start: HOLE_TEST,
  abschlag: HOLE_TEST,
  side: HOLE_TEST,
  players: COUNT_TEST,
  golfers: COUNT_TEST,
  participants: COUNT_TEST,
  member: COUNT_TEST,
  // A numbered flight is a group in Europe and a division in America.
  flight: { isMatch: isNumberText, column: 'group' },
  day: { isMatch: (text) => text.length > 5 && /\d/.test(text), column: 'date' },
};
const IDENTIFYING_KEYS = [...HEADERS.name, ...HEADERS.lastName, ...HEADERS.teeTime];

export function hasNameColumn({ name, firstName, lastName }: PlayerColumns): boolean {
  return !isNil(name ?? firstName ?? lastName);
}

/** A header without a number belongs to the nth player at its nth occurrence. */
function listPlayerKeys(headerRow: TableRow, playerNumber: number): string[] {
  const headers = headerRow.cells.map(parseHeader);
  return headers.map((header, index) => {
    const occurrenceCount = headers
      .slice(0, index + 1)
      .filter(({ key, roundNumber }) => key === header.key && roundNumber === header.roundNumber);
    return (header.playerNumber ?? occurrenceCount.length) === playerNumber ? header.key : '';
  });
}

function findColumnIndex(column: ColumnName, keys: string[], dataRows: TableRow[]): number | null {
  const indexes = HEADERS[column].map((expectedKey) =>
    keys.findIndex((key, index) => {
      if (key !== expectedKey) return false;
      const test = AMBIGUOUS_HEADERS[key];
      return !test || isColumnOf(dataRows, index, test.isMatch) === (column === test.column);
    }),
  );
  return indexes.find((index) => index >= 0) ?? null;
}

function findColumns(keys: string[], dataRows: TableRow[]): Columns {
  const columns = mapValues(HEADERS, (_headers, column) => findColumnIndex(column, keys, dataRows));
  // Beside "First name", "Name" holds the last name; beside "Surname", it holds the first name.
  const { name, firstName, lastName } = columns;
  if (firstName === null && lastName === null) return columns;
  return { ...columns, name: null, firstName: firstName ?? name, lastName: lastName ?? name };
}

export function detectMapping(rows: TableRow[]): Mapping {
  const candidates = rows
    .slice(0, HEADER_SEARCH_ROW_COUNT)
    .filter(({ cells }) => cells.some((cell) => IDENTIFYING_KEYS.includes(parseHeader(cell).key)));
  const headerRow = maxBy(candidates, ({ cells }) => countKnownHeaders(cells));
  if (!headerRow) return inferMapping(rows);

  const dataRows = rows.filter((row) => row.rowNumber > headerRow.rowNumber);
  const findPlayerColumns = (playerNumber: number): Columns =>
    findColumns(listPlayerKeys(headerRow, playerNumber), dataRows);
  return {
    headerRowNumber: headerRow.rowNumber,
    columns: findPlayerColumns(1),
    // One player past the limit is read, so that a larger group is reported and not truncated.
    otherPlayers: range(2, MAX_PLAYERS_PER_FLIGHT + 2)
      .map((playerNumber) => pick(findPlayerColumns(playerNumber), PLAYER_COLUMN_NAMES))
      .filter(hasNameColumn),
  };
}
