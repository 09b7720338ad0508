import { uniq } from 'es-toolkit';

import { addStartProblems, groupPlayers } from '#server/sheets/players/groupPlayers';
import { readPlayers } from '#server/sheets/players/readPlayers';
import type { SheetPlayer, SheetFile } from '#server/sheets/sheets.schemas';

const COURSE = { holeCount: 18, teeIntervalMin: 10, teeSets: null, omitsUnscheduledRows: true };

interface GroupSummary {
  teeTime: string | null;
  startHole: number | null;
  players: { name: string; handicapIndex: number | null }[];
}

function summarizeGroup(start: SheetPlayer['start'], sheetPlayers: SheetPlayer[]): GroupSummary {
  return {
    teeTime: start?.localTime ?? null,
    startHole: start?.startHole ?? null,
    players: sheetPlayers.map(({ name, handicap }) => ({ name, handicapIndex: handicap })),
  };
}

/** Players without a start form the last group. The preview's questions count as problems. */
export function summarizeSheet(
  file: SheetFile,
  date: string | undefined,
): { groups: GroupSummary[]; problems: string[] } {
  const content = readPlayers({ ...file, skippedRowNumbers: [] }, { ...COURSE, date });
  const isOtherDate = date !== undefined && content.questions.some(({ name }) => name === 'date');
  const filePlayers = isOtherDate ? [] : content.sheetPlayers;
  const isRoster = filePlayers.every(({ start }) => !start);
  const sheetPlayers = isRoster ? filePlayers : addStartProblems(filePlayers);

  const groups = groupPlayers(sheetPlayers).map((group) =>
    summarizeGroup(group.start, group.sheetPlayers),
  );
  const unassignedPlayers = sheetPlayers.filter(({ start }) => !start);
  if (unassignedPlayers.length > 0) groups.push(summarizeGroup(null, unassignedPlayers));
  const rowProblems = sheetPlayers.flatMap(({ rowNumber, problems }) =>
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
