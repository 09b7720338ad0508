import { GUEST_NAME, nameField, type TeeSet } from '@fairpace/domain';
import { compact, isNil, omit } from 'es-toolkit';

import { type CellResult, validateField } from '../cells/cellResults.ts';
import { parseCartUse, parseHoleCount, parsePlayerCount } from '../cells/parseBookingValues.ts';
import { addMissingYear, listDateCandidates } from '../cells/parseDates.ts';
import { type NameCell, parseName, splitNameCell } from '../cells/parseNames.ts';
import { parseEmail, parseGender, parseHandicap, parseTeeSet } from '../cells/parsePlayerValues.ts';
import { parseStartHole, parseTeeTime, TENTH_HOLE } from '../cells/parseStarts.ts';
import {
  type Answers,
  type Columns,
  PLAYER_COLUMN_NAMES,
  type PlayerColumns,
  type SheetPlayer,
  type TableRow,
} from '../sheets.schemas.ts';
import { getCellText, getRawCell, RowReader } from './rowReader.ts';

export interface RowSettings {
  columns: Columns;
  otherPlayers: PlayerColumns[];
  /** The name column's header is a plural, such as "Players", or the table has none. */
  isListColumn: boolean;
  /** No row has a tee time, so the starting holes share `answers.startTime`. */
  hasNoTimes: boolean;
  answers: Answers;
  date: string | undefined;
  holeCount: number;
  /** Null ignores the tee set column. */
  teeSets: TeeSet[] | null;
}

export interface RowPlayer extends SheetPlayer {
  /** The name cell holds one figure, which is an index or a course handicap. */
  ambiguousHandicapText?: string;
}

type Player = Omit<RowPlayer, 'rowNumber' | 'team' | 'division' | 'start' | 'booking'>;

function parseLabel(text: string): CellResult<string> {
  return validateField(nameField, text);
}

/** A row with an unreadable date could belong to another day. */
function validateDate(text: string, expectedDate: string | undefined): CellResult<null> {
  return listDateCandidates(addMissingYear(text, expectedDate)).length > 0
    ? { value: null }
    : { problem: 'Enter a date, like 2027-06-12' };
}

function readStart(reader: RowReader, settings: RowSettings): SheetPlayer['start'] {
  const { holeCount, hasNoTimes, answers } = settings;
  const time = reader.readValue('teeTime', parseTeeTime);
  const hole = reader.readValue('startHole', (text) => parseStartHole(text, holeCount));
  if (hole && hasNoTimes) return { ...hole, localTime: answers.startTime ?? null };
  if (hole && !reader.getText('teeTime'))
    return reader.addProblem('teeTime', 'There is a starting hole but no tee time');
  if (!time) return null;

  const { localTime, isTenthTee } = time;
  const start = { localTime, startHole: isTenthTee ? TENTH_HOLE : 1, shotgunLabel: null, ...hole };
  if (start.startHole > holeCount)
    return reader.addProblem(
      'teeTime',
      `The asterisk means the tenth tee, but the course has ${holeCount} holes`,
    );
  if (isTenthTee && start.startHole !== TENTH_HOLE)
    return reader.addProblem(
      'startHole',
      `The asterisk means the tenth tee, but the starting hole is ${start.startHole}`,
    );
  return start;
}

function readTeeSetId(reader: RowReader, cell: NameCell, teeSets: TeeSet[] | null): string | null {
  if (!teeSets) return null;
  // The text after a name can also be a club, so it is no problem if it names no tee set.
  const suffix = parseTeeSet(cell.teeSetText ?? '', teeSets);
  const columnValue = reader.readValue('teeSet', (text) => parseTeeSet(text, teeSets));
  return columnValue ?? ('value' in suffix ? suffix.value : null);
}

function readPlayer(reader: RowReader, cell: NameCell, settings: RowSettings): Player {
  const kind = cell.handicapKind ?? settings.answers.handicapKind;
  const getFigure = (expectedKind: typeof kind): string =>
    (kind === expectedKind && cell.handicapText) || '';
  const indexText = reader.getText('handicap');
  const courseText = reader.getText('courseHandicap');
  const name = reader.readValue('name', parseName, cell.name) ?? cell.name;
  const handicap = reader.readValue('handicap', parseHandicap, indexText || getFigure('index'));
  return {
    name,
    email: reader.readValue('email', parseEmail),
    handicap,
    courseHandicap:
      handicap === null
        ? reader.readValue('courseHandicap', parseHandicap, courseText || getFigure('course'))
        : null,
    teeSetId: readTeeSetId(reader, cell, settings.teeSets),
    gender: parseGender(reader.getText('gender')),
    problems: reader.problems,
    ambiguousHandicapText:
      cell.handicapKind || indexText || courseText ? undefined : cell.handicapText,
  };
}

export function getNameText(row: TableRow, { name, firstName, lastName }: PlayerColumns): string {
  if (getCellText(row, name)) return getRawCell(row, name);
  return compact([firstName, lastName].map((index) => getCellText(row, index))).join(' ');
}

/** The other columns describe the first name of a cell that lists several. */
function readPlayers(row: TableRow, columns: PlayerColumns, settings: RowSettings): Player[] {
  const text = getNameText(row, columns);
  const isListColumn = settings.isListColumn && !isNil(columns.name);
  // Beside one player's details, a line break only wraps the name.
  const isWrapped =
    !isListColumn && [columns.email, columns.handicap].some((index) => getCellText(row, index));
  const cells = text
    ? splitNameCell(isWrapped ? text.replaceAll('\n', ' ') : text, isListColumn)
    : [];
  return cells.map((cell, index) =>
    readPlayer(new RowReader(row, index === 0 ? columns : {}), cell, settings),
  );
}

/** One player per player of the row. A row without any name gives one guest. */
export function readRow(row: TableRow, settings: RowSettings): RowPlayer[] {
  const { columns, otherPlayers } = settings;
  const reader = new RowReader(row, omit(columns, PLAYER_COLUMN_NAMES));
  reader.readValue('date', (text) => validateDate(text, settings.date));
  const shared = {
    rowNumber: row.rowNumber,
    start: readStart(reader, settings),
    team: reader.readValue('team', parseLabel),
    division: reader.readValue('division', parseLabel),
    booking: {
      groupName: reader.getText('group') || null,
      reference: reader.getText('reference') || null,
      courseName: reader.getText('course') || null,
      playerCount: reader.readValue('playerCount', parsePlayerCount),
      holeCount: reader.readValue('holeCount', parseHoleCount),
      isRiding: parseCartUse(reader.getText('cart')),
    },
  };

  const playerColumns = [columns, ...otherPlayers];
  const hasName = playerColumns.some((candidate) => getNameText(row, candidate));
  if (!hasName && !shared.start) reader.addProblem('name', 'The name is missing');
  const players = hasName
    ? playerColumns.flatMap((candidate) => readPlayers(row, candidate, settings))
    : [readPlayer(new RowReader(row, columns), { name: GUEST_NAME }, settings)];
  return players.map((player) => ({
    ...player,
    ...shared,
    problems: [...player.problems, ...reader.problems],
  }));
}
