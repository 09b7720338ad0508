import { range } from 'es-toolkit';

import { listDateCandidates } from '../cells/parseDates.ts';
import type { Mapping, TableRow } from '../sheets.schemas.ts';
import { isColumnOf, isHoleText, isTimeText } from './columnValues.ts';

const FULL_NAME_PATTERN = /^(guest|\p{L}[^@]*[ \n]\p{L}[^@]*)$/iu;

/** Maps a table without a header, such as pasted rows, by what its cells contain. */
export function inferMapping(rows: TableRow[]): Mapping {
  const indexes = range(Math.max(...rows.map(({ cells }) => cells.length)));
  const listColumns = (isMatch: (text: string) => boolean): number[] =>
    indexes.filter((index) => isColumnOf(rows, index, isMatch));

  const [teeTime = null] = listColumns(isTimeText);
  const [date = null] = listColumns((text) => listDateCandidates(text).length > 0);
  const [email = null] = listColumns((text) => text.includes('@'));
  const [name = null, ...otherNames] = listColumns((text) => FULL_NAME_PATTERN.test(text));
  // Elsewhere in the row, a small number can be a group's number or its size.
  const startHole = listColumns(isHoleText).find(
    (index) => index - 1 === teeTime && name !== null && index < name,
  );
  const handicaps = listColumns((text) => /^\+?\d\d?[.,]\d$/.test(text));
  const findHandicap = (nameIndex: number | null): number | null =>
    handicaps.find((index) => index - 1 === nameIndex) ?? null;
  return {
    headerRowNumber: 0,
    columns: { name, email, handicap: findHandicap(name), teeTime, startHole, date },
    otherPlayers: otherNames.map((index) => ({ name: index, handicap: findHandicap(index) })),
  };
}
