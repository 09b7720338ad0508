import { compact, isEqual } from 'es-toolkit';

import type { PublishedCourse } from '../../courses/courses.schemas.ts';
import {
  type CellResult,
  parseEmail,
  parseHandicap,
  parseName,
  parseStartHole,
  parseTeeSet,
  parseTeeTime,
} from './parseCells.ts';
import { resolveShotgunStarts } from './shotgunStarts.ts';
import type {
  ColumnName,
  Columns,
  RowProblem,
  StartListEntry,
  StartListRequest,
  TableRow,
} from './startList.schemas.ts';

type CourseSettings = Pick<PublishedCourse, 'holeCount' | 'teeSets' | 'teeIntervalMin'>;

const EMPTY_CELL_PATTERN = /^(-*|n\/a|n\.a\.|tb[acd])$/i;
const TENTH_HOLE = 10;
/** Reads the mapped cells of one row, and collects their problems. */
class RowReader {
  readonly problems: RowProblem[] = [];

  constructor(
    private readonly row: TableRow,
    private readonly columns: Columns,
  ) {}

  getText(column: ColumnName): string {
    const text = this.row.cells[this.columns[column] ?? -1] ?? '';
    return EMPTY_CELL_PATTERN.test(text) ? '' : text;
  }

  addProblem(column: ColumnName | null, message: string): null {
    this.problems.push({ column, message });
    return null;
  }

  /** Returns null for an empty or invalid cell. */
  readValue<Value>(
    column: ColumnName,
    parseText: (text: string) => CellResult<Value>,
    text = this.getText(column),
  ): Value | null {
    if (!text) return null;
    const result = parseText(text);
    return 'value' in result
      ? result.value
      : this.addProblem(column, `"${text}": ${result.problem}`);
  }
}

function readName(reader: RowReader): string {
  const splitName = compact([reader.getText('firstName'), reader.getText('lastName')]).join(' ');
  const text = reader.getText('name') || splitName;
  if (!text) reader.addProblem('name', 'The name is missing');
  return reader.readValue('name', parseName, text) ?? text;
}

function readStart(reader: RowReader, holeCount: number): StartListEntry['start'] {
  const time = reader.readValue('teeTime', parseTeeTime);
  const hole = reader.readValue('startHole', (text) => parseStartHole(text, holeCount));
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

/** One entry per row with a mapped value, except skipped rows and repetitions of the header. */
export function parseEntries(
  { rows, mapping, skippedRowNumbers }: Omit<StartListRequest, 'removedParticipantIds'>,
  course: CourseSettings,
): StartListEntry[] {
  const header = rows.find((row) => row.rowNumber === mapping.headerRowNumber);
  const mappedIndexes = Object.values(mapping.columns).filter((index) => index !== null);
  const dataRows = rows.filter(
    ({ rowNumber, cells }) =>
      rowNumber > mapping.headerRowNumber &&
      !skippedRowNumbers.includes(rowNumber) &&
      !isEqual(cells, header?.cells) &&
      mappedIndexes.some((index) => cells[index]),
  );
  const columnCount = Math.max(header?.cells.length ?? Infinity, Math.max(...mappedIndexes) + 1);

  const entries = dataRows.map((row) => {
    const reader = new RowReader(row, mapping.columns);
    if (row.cells.length > columnCount) {
      reader.addProblem(
        null,
        `"${row.cells.at(-1)}" is in a column without a heading. Add a heading, or put quotes around values that contain a comma`,
      );
    }
    return {
      rowNumber: row.rowNumber,
      name: readName(reader),
      email: reader.readValue('email', parseEmail),
      handicap: reader.readValue('handicap', parseHandicap),
      teeSetId: reader.readValue('teeSet', (text) => parseTeeSet(text, course.teeSets)),
      start: readStart(reader, course.holeCount),
      problems: reader.problems,
    };
  });
  return resolveShotgunStarts(entries, course.teeIntervalMin);
}
