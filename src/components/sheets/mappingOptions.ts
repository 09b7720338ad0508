import { compact, range } from 'es-toolkit';

import type { SheetColumns, SheetRow } from '@/api/generated';
import type { SelectOption } from '@/components/forms/inputs/Select';
import type { SheetFileOptions } from '@/hooks/sheets/sheetSource';
import { joinDetails } from '@/utils';

const SAMPLE_VALUE_COUNT = 2;
const HEADER_OPTION_COUNT = 20;
const ALPHABET = 'ABCDEFGHIJKLMNOPQRSTUVWXYZ';

export const UNUSED_COLUMN_LABEL = 'Not used';

export const COLUMN_LABELS: Record<keyof SheetColumns, string> = {
  name: 'Name',
  firstName: 'First name',
  lastName: 'Last name',
  email: 'E-mail',
  handicap: 'Handicap index',
  courseHandicap: 'Course handicap',
  gender: 'Gender',
  team: 'Team',
  division: 'Division',
  teeSet: 'Tee',
  teeTime: 'Tee time',
  startHole: 'Start hole',
  date: 'Date',
  round: 'Round',
  group: 'Group',
  reference: 'Booking number',
  status: 'Status',
  cancelled: 'Cancelled',
  playerCount: 'Group size',
  holeCount: 'Holes',
  cart: 'Carts',
  course: 'Course',
};

export const ENCODING_OPTIONS: SelectOption<SheetFileOptions['encoding']>[] = [
  { value: undefined, label: 'Automatic', description: 'Choose another if accents look wrong' },
  { value: 'utf-8', label: 'Unicode' },
  { value: 'windows-1252', label: 'Western European' },
  { value: 'windows-1250', label: 'Central European' },
  { value: 'windows-1251', label: 'Cyrillic' },
  { value: 'macintosh', label: 'Older Mac' },
  { value: 'shift_jis', label: 'Japanese' },
  { value: 'gb18030', label: 'Chinese' },
  { value: 'euc-kr', label: 'Korean' },
];

/** A spreadsheet's name for the column at `index`: "A", "Z", "AA". */
function getColumnLetters(index: number): string {
  const prefix = ALPHABET.charAt(Math.floor(index / ALPHABET.length) - 1);
  return prefix + ALPHABET.charAt(index % ALPHABET.length);
}

function formatSample(values: (string | undefined)[]): string {
  return joinDetails(...compact(values).slice(0, SAMPLE_VALUE_COUNT));
}

/** One option for each column that has a heading or a value, described by its first values. */
export function listColumnOptions(
  rows: SheetRow[],
  headerRowNumber: number,
): SelectOption<number | null>[] {
  const headings = rows.find(({ rowNumber }) => rowNumber === headerRowNumber)?.cells ?? [];
  const playerRows = rows.filter(({ rowNumber }) => rowNumber > headerRowNumber);
  const columnCount = Math.max(...rows.map(({ cells }) => cells.length));
  const options = range(columnCount).flatMap((index) => {
    const sample = formatSample(playerRows.map(({ cells }) => cells[index]));
    if (!headings[index] && !sample) return [];
    return {
      value: index,
      label: headings[index] || `Column ${getColumnLetters(index)}`,
      description: sample || 'Empty',
    };
  });
  return [{ value: null, label: UNUSED_COLUMN_LABEL }, ...options];
}

export function listHeaderRowOptions(rows: SheetRow[]): SelectOption<number>[] {
  return [
    { value: 0, label: 'None' },
    ...rows.slice(0, HEADER_OPTION_COUNT).map(({ rowNumber, cells }) => ({
      value: rowNumber,
      label: `Row ${rowNumber}`,
      description: formatSample(cells),
    })),
  ];
}
