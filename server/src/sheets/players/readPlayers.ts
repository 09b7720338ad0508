import type { TeeSet } from '@fairpace/domain';
import { compact, difference, isEqual, isNil, partition, sortBy } from 'es-toolkit';

import { ApiError } from '../../errors/apiError.ts';
import { hasNameColumn } from '../mapping/detectMapping.ts';
import { parseHeader } from '../mapping/headers.ts';
import type {
  Answers,
  Mapping,
  Question,
  SheetPlayer,
  SheetReport,
  SheetRequest,
  TableRow,
} from '../sheets.schemas.ts';
import { fillDown } from './fillDown.ts';
import { listUnnamedGuests } from './groupPlayers.ts';
import { readRow, type RowPlayer } from './readRow.ts';
import { getCellText } from './rowReader.ts';
import { getHeadingDate, selectDate } from './selectDate.ts';
import { isCancelledRow, isUnscheduledRow, selectPlayerRows } from './selectPlayerRows.ts';
import { selectRound } from './selectRound.ts';
import { resolveShotgunStarts } from './shotgunStarts.ts';

export interface SheetSettings {
  /** The day of play. Rows of other dates are left out. */
  date: string | undefined;
  holeCount: number;
  teeIntervalMin: number;
  /** Null ignores the tee set column. */
  teeSets: TeeSet[] | null;
  /** Leaves out the rows whose time is a placeholder such as "TBA" or "null". */
  omitsUnscheduledRows?: boolean;
}

export interface SheetContent extends Omit<SheetReport, 'canImport'> {
  sheetPlayers: SheetPlayer[];
}

/** A date above the header can be that of the export, so it counts only if more dates follow. */
function listDataRows(
  rows: TableRow[],
  headerRowNumber: number,
  headerCells: string[],
): TableRow[] {
  const [titleRows, bodyRows] = partition(rows, (row) => row.rowNumber <= headerRowNumber);
  const dateRows = bodyRows.some(getHeadingDate) ? titleRows.filter(getHeadingDate) : [];
  return [...dateRows, ...bodyRows.filter(({ cells }) => !isEqual(cells, headerCells))];
}

/** An unquoted comma in a value shifts the row's later cells to the right. */
function addOverflowProblem(sheetPlayer: RowPlayer, row: TableRow, columnCount: number): RowPlayer {
  if (row.cells.length <= columnCount) return sheetPlayer;
  const message = `"${row.cells.at(-1)}" is in a column without a heading. Add a heading, or put quotes around values that contain a comma`;
  return { ...sheetPlayer, problems: [{ column: null, message }, ...sheetPlayer.problems] };
}

function countColumns({ columns, otherPlayers = [] }: Mapping, headerCells: string[]): number {
  const indexes = [columns, ...otherPlayers].flatMap((mapped) => Object.values(mapped));
  return Math.max(headerCells.length || Infinity, ...indexes.map((index) => (index ?? 0) + 1));
}

function listPlayerQuestions(
  sheetPlayers: RowPlayer[],
  hasNoTimes: boolean,
  answers: Answers,
): Question[] {
  const example = sheetPlayers.find((sheetPlayer) => sheetPlayer.ambiguousHandicapText);
  return compact([
    hasNoTimes &&
      sheetPlayers.some((sheetPlayer) => sheetPlayer.start) && {
        name: 'startTime' as const,
        text: 'The file has starting holes but no tee times. When does the shotgun start?',
        options: [],
        isAnswered: Boolean(answers.startTime),
      },
    example && {
      name: 'handicapKind' as const,
      text: `Is the ${example.ambiguousHandicapText} after ${example.name} a handicap index or a course handicap?`,
      options: [
        { value: 'index', label: 'Handicap index' },
        { value: 'course', label: 'Course handicap' },
      ],
      isAnswered: Boolean(answers.handicapKind),
    },
  ]);
}

/** Reads the players of a start list or tee sheet from its rows. */
export function readPlayers(request: SheetRequest, settings: SheetSettings): SheetContent {
  const { mapping, skippedRowNumbers, answers = {} } = request;
  const { headerRowNumber, otherPlayers = [] } = mapping;
  const headerCells = request.rows.find((row) => row.rowNumber === headerRowNumber)?.cells ?? [];
  const dataRows = listDataRows(request.rows, headerRowNumber, headerCells);

  const round = selectRound(dataRows, headerCells, mapping.columns, answers.round);
  const { columns } = round;
  const day = selectDate(round.rows, columns, settings.date, answers.date);
  // A skipped or cancelled row can hold the start of the rows below it.
  const rows = fillDown(day.rows, columns)
    .filter(({ rowNumber }) => !skippedRowNumbers.includes(rowNumber))
    .filter((row) => !(settings.omitsUnscheduledRows && isUnscheduledRow(row, columns)));
  const [cancelledRows, activeRows] = partition(rows, (row) => isCancelledRow(row, columns));

  const canNamePlayers = hasNameColumn(columns) || !isNil(columns.playerCount);
  const hasNoTimes = !rows.some((row) => getCellText(row, columns.teeTime));
  const nameHeader = headerCells[columns.name ?? -1];
  const isListColumn = !nameHeader || parseHeader(nameHeader).key.endsWith('s');
  const rowSettings = { ...settings, columns, otherPlayers, isListColumn, hasNoTimes, answers };
  const columnCount = countColumns(mapping, headerCells);
  const rowPlayers = selectPlayerRows(
    canNamePlayers ? activeRows : [],
    columns,
    otherPlayers,
  ).flatMap((row) =>
    readRow(row, rowSettings).map((sheetPlayer) =>
      addOverflowProblem(sheetPlayer, row, columnCount),
    ),
  );
  const sheetPlayers = resolveShotgunStarts(rowPlayers, settings.teeIntervalMin);

  return {
    sheetPlayers: sortBy([...sheetPlayers, ...listUnnamedGuests(sheetPlayers)], ['rowNumber']),
    questions: [
      ...compact([round.question, day.question]),
      ...listPlayerQuestions(sheetPlayers, hasNoTimes, answers),
    ],
    problems: compact([
      !canNamePlayers && "Choose the column that holds the players' names",
      canNamePlayers &&
        sheetPlayers.length + cancelledRows.length === 0 &&
        'The file has no players below its headings',
    ]),
    ignoredRowNumbers: difference(
      day.rows.map(({ rowNumber }) => rowNumber),
      [...sheetPlayers, ...cancelledRows].map(({ rowNumber }) => rowNumber),
    ),
    cancelledRowCount: cancelledRows.length,
    otherDateRowCount: day.otherDateRowCount,
  };
}

/** The first reason why the content cannot be imported, or undefined. */
export function findFirstProblem({
  problems,
  questions,
  sheetPlayers,
}: SheetContent): string | undefined {
  const sheetPlayer = sheetPlayers.find((candidate) => candidate.problems.length > 0);
  return (
    problems[0] ??
    questions.find(({ isAnswered }) => !isAnswered)?.text ??
    (sheetPlayer && `row ${sheetPlayer.rowNumber}: ${sheetPlayer.problems[0]?.message}`)
  );
}

export function requireNoProblems(content: SheetContent): void {
  const problem = findFirstProblem(content);
  if (problem)
    throw new ApiError(
      'start_list_has_problems',
      `No rows were imported. First problem: ${problem}`,
    );
}
