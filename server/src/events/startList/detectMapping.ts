import { deburr, mapValues, maxBy } from 'es-toolkit';

import type { ColumnName, Mapping, TableRow } from './startList.schemas.ts';

export const HEADER_SEARCH_ROW_COUNT = 50;

/** Normalised headers, best match first, in English, German, French, Spanish, Dutch and Swedish. */
const HEADERS: Record<ColumnName, string[]> = mapValues(
  {
    name: 'playername fullname golfername participantname name player golfer participant competitor spieler joueur jugador speler spelare nom nombre naam namn',
    firstName: 'firstname givenname forename first vorname prenom voornaam fornamn',
    lastName: 'lastname surname familyname last nachname apellido apellidos achternaam efternamn',
    email: 'email emailaddress playeremail mail emailadresse emailadres courriel correo epost',
    handicap:
      'handicapindex hcpindex hcpi whsindex whi hi index exacthandicap handicap hcp hcap hdcp whs',
    teeSet: 'teeset teename teecolour teecolor teebox tees tee abschlag',
    teeTime:
      'teetime starttime startingtime time startzeit zeit uhrzeit heure hora starttijd starttid start',
    startHole:
      'starthole startinghole starttee startingtee hole startloch loch trou hoyo tee start abschlag',
  },
  (headers) => headers.split(' '),
);
const KNOWN_HEADERS = new Set(Object.values(HEADERS).flat());
/** These name the starting hole in some files, and the tee set or tee time in others. */
const AMBIGUOUS_HEADERS = ['tee', 'start', 'abschlag'];
const HOLE_PATTERN = /^(hole |tee )?(0?[1-9]|1[0-8])(\.0|st|th| ?[ab])?$/i;

/** "Rd1 Tee Time (local)" gives "teetime". */
function normalizeHeader(cell: string): string {
  return deburr(cell)
    .toLowerCase()
    .replace(/[([].*/s, '')
    .replace(/[^a-z0-9]/g, '')
    .replace(/^(r|rd|round)1/, '');
}

function countKnownHeaders(cells: string[]): number {
  return cells.filter((cell) => KNOWN_HEADERS.has(normalizeHeader(cell))).length;
}

/** The number of known column names in the row that is most like a header. */
export function countKnownColumns(rows: string[][]): number {
  return Math.max(0, ...rows.map(countKnownHeaders));
}

function holdsHoleNumbers(dataRows: TableRow[], columnIndex: number): boolean {
  const values = dataRows.flatMap(({ cells }) => cells[columnIndex] || []);
  return values.filter((value) => HOLE_PATTERN.test(value)).length > values.length / 2;
}

function findColumnIndex(
  column: ColumnName,
  headers: string[],
  dataRows: TableRow[],
): number | null {
  const indexes = HEADERS[column].map((expectedHeader) =>
    headers.findIndex(
      (header, index) =>
        header === expectedHeader &&
        (!AMBIGUOUS_HEADERS.includes(header) ||
          holdsHoleNumbers(dataRows, index) === (column === 'startHole')),
    ),
  );
  return indexes.find((index) => index >= 0) ?? null;
}

/** Without a known column name, no column is mapped and the organiser chooses them. */
export function detectMapping(rows: TableRow[]): Mapping {
  const candidates = rows
    .slice(0, HEADER_SEARCH_ROW_COUNT)
    .filter(({ cells }) => countKnownHeaders(cells) > 0);
  const headerRow = maxBy(candidates, ({ cells }) => countKnownHeaders(cells));
  const headerRowNumber = headerRow?.rowNumber ?? 0;
  const headers = headerRow?.cells.map(normalizeHeader) ?? [];
  const dataRows = rows.filter((row) => row.rowNumber > headerRowNumber);
  const columns = mapValues(HEADERS, (_headers, column) =>
    findColumnIndex(column, headers, dataRows),
  );

  // Beside "First name", "Name" holds the last name; beside "Surname", it holds the first name.
  const { name, firstName, lastName } = columns;
  if ((firstName === null) === (lastName === null)) return { headerRowNumber, columns };
  return {
    headerRowNumber,
    columns: { ...columns, name: null, firstName: firstName ?? name, lastName: lastName ?? name },
  };
}
