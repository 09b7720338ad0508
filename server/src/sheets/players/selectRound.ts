import { compact, isNil, mapValues, uniq } from 'es-toolkit';

import { type Header, normalizeHeader, parseHeader } from '../mapping/headers.ts';
import type { Columns, Question, TableRow } from '../sheets.schemas.ts';
import { getCellText } from './rowReader.ts';

interface RoundSelection {
  columns: Columns;
  rows: TableRow[];
  question?: Question;
}

function findRoundColumn(headers: Header[], index: number, round: string): number | null {
  const header = headers[index];
  if (!header?.roundNumber) return index;
  const roundIndex = headers.findIndex(
    ({ key, roundNumber }) => key === header.key && String(roundNumber) === round,
  );
  return roundIndex < 0 ? null : roundIndex;
}

/** The rounds that have a tee time, from headers such as "r3_teetime" or from a Round column. */
function listRounds(rows: TableRow[], headers: Header[], columns: Columns): string[] {
  const timeKey = headers[columns.teeTime ?? -1]?.key;
  const headerRounds = headers.flatMap(({ key, roundNumber }, index) =>
    key === timeKey && roundNumber && rows.some((row) => getCellText(row, index))
      ? String(roundNumber)
      : [],
  );
  if (headerRounds.length > 0) return headerRounds;
  const cellRounds = uniq(compact(rows.map((row) => getCellText(row, columns.round))));
  // Some booking systems put a row's id, or 9 and 18 for its length, under this header.
  return cellRounds.every((round) => /^\D*[1-6]$/.test(round)) ? cellRounds : [];
}

/** Without `answer`, selects the round that the file calls current, or else its first. */
export function selectRound(
  rows: TableRow[],
  headerCells: string[],
  columns: Columns,
  answer: string | undefined,
): RoundSelection {
  const headers = headerCells.map(parseHeader);
  const rounds = listRounds(rows, headers, columns);
  const currentIndex = headerCells.map(normalizeHeader).indexOf('currentround');
  const preferredRounds = [answer, rows[0]?.cells[currentIndex], rounds[0]];
  const round = preferredRounds.find((candidate) => candidate && rounds.includes(candidate));
  if (!round) return { columns, rows };

  return {
    columns: mapValues(columns, (index) =>
      isNil(index) ? null : findRoundColumn(headers, index, round),
    ),
    rows: rows.filter((row) => {
      const rowRound = getCellText(row, columns.round);
      return rowRound === round || !rounds.includes(rowRound);
    }),
    ...(rounds.length > 1 && {
      question: {
        name: 'round',
        text: 'The file has tee times for several rounds. Which round is this?',
        options: rounds.map((value) => ({ value, label: value.replace(/^\D*/, 'Round ') })),
        isAnswered: round === answer,
      },
    }),
  };
}
