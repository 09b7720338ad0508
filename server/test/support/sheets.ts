import { summarizeSheet } from '../../dev/summarizeSheet.ts';
import { readPlayers } from '../../src/sheets/players/readPlayers.ts';
import { readSheetFile } from '../../src/sheets/files/readSheetFile.ts';

const SETTINGS = { date: '2027-06-12', holeCount: 18, teeIntervalMin: 10, teeSets: null };

export async function readContent(csv, answers = {}) {
  const file = await readSheetFile(Buffer.from(csv), {});
  return readPlayers({ ...file, skippedRowNumbers: [], answers }, SETTINGS);
}

export async function summarizeCsv(csv, date) {
  return summarizeSheet(await readSheetFile(Buffer.from(csv), {}), date);
}

/** One "08:00 1 Kim Dahl, Lee Novak" per group, then the problems. */
export async function listGroups(csv, date = SETTINGS.date) {
  const { groups, problems } = await summarizeCsv(csv, date);
  const lines = groups.map(
    ({ teeTime, startHole, players }) =>
      `${teeTime} ${startHole} ${players.map(({ name }) => name).join(', ')}`,
  );
  return [...lines, ...problems];
}

export function listStarts({ sheetPlayers }) {
  return sheetPlayers.map(
    ({ start }) => start && `${start.localTime} ${start.shotgunLabel ?? start.startHole}`,
  );
}
