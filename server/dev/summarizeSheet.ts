import { uniq } from 'es-toolkit';

import { addStartProblems, groupEntries } from '#server/sheets/entries/groupEntries';
import { readEntries } from '#server/sheets/entries/readEntries';
import type { SheetEntry, SheetFile } from '#server/sheets/sheets.schemas';

const COURSE = { holeCount: 18, teeIntervalMin: 10, teeSets: null, omitsUnscheduledRows: true };

interface GroupSummary {
  teeTime: string | null;
  startHole: number | null;
  players: { name: string; handicapIndex: number | null }[];
}

function summarizeGroup(start: SheetEntry['start'], entries: SheetEntry[]): GroupSummary {
  return {
    teeTime: start?.localTime ?? null,
    startHole: start?.startHole ?? null,
    players: entries.map(({ name, handicap }) => ({ name, handicapIndex: handicap })),
  };
}

/** Players without a start form the last group. The preview's questions count as problems. */
export function summarizeSheet(
  file: SheetFile,
  date: string | undefined,
): { groups: GroupSummary[]; problems: string[] } {
  const content = readEntries({ ...file, skippedRowNumbers: [] }, { ...COURSE, date });
  const isOtherDate = date !== undefined && content.questions.some(({ name }) => name === 'date');
  const fileEntries = isOtherDate ? [] : content.entries;
  const isRoster = fileEntries.every(({ start }) => !start);
  const entries = isRoster ? fileEntries : addStartProblems(fileEntries);

  const groups = groupEntries(entries).map((group) => summarizeGroup(group.start, group.entries));
  const unassignedEntries = entries.filter(({ start }) => !start);
  if (unassignedEntries.length > 0) groups.push(summarizeGroup(null, unassignedEntries));
  const rowProblems = entries.flatMap(({ rowNumber, problems }) =>
    problems.map(({ message }) => `Row ${rowNumber}: ${message}`),
  );
  return {
    groups,
    problems: uniq([
      ...content.problems,
      ...content.questions.map(({ text }) => text),
      ...rowProblems,
    ]),
  };
}
