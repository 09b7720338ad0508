import { GUEST_NAME, MAX_PLAYERS_PER_FLIGHT } from '@fairpace/domain';
import { groupBy, sortBy, sum, uniqBy } from 'es-toolkit';

import type { SheetEntry } from '../sheets.schemas.ts';

export interface SheetGroup<Entry extends SheetEntry = SheetEntry> {
  start: NonNullable<SheetEntry['start']>;
  entries: Entry[];
}

/** Players with the same course, time and starting hole form a group. Sorted by time and hole. */
export function groupEntries<Entry extends SheetEntry>(entries: Entry[]): SheetGroup<Entry>[] {
  const entriesByStart = groupBy(entries, ({ start, booking }) =>
    JSON.stringify([start, booking.courseName?.toLowerCase()]),
  );
  const groups = Object.values(entriesByStart).flatMap((members) =>
    members[0]?.start ? { start: members[0].start, entries: members } : [],
  );
  return sortBy(groups, [
    ({ start }) => start.localTime ?? '',
    ({ start }) => start.startHole,
    ({ start }) => start.shotgunLabel ?? '',
  ]);
}

/** Parties that share a tee time each have a count. A group's own count can repeat on its rows. */
function calculateGroupSize(entries: SheetEntry[]): number {
  const counts = uniqBy(entries, ({ booking, rowNumber }) => booking.reference ?? rowNumber).map(
    ({ booking }) => booking.playerCount ?? 0,
  );
  const isRepeatedSize =
    sum(counts) > MAX_PLAYERS_PER_FLIGHT ||
    entries.every(({ booking }) => !booking.reference && booking.playerCount === entries.length);
  return isRepeatedSize ? Math.max(...counts) : sum(counts);
}

/** A guest for each player whom a group's count includes but the file does not name. */
export function listUnnamedGuests(entries: SheetEntry[]): SheetEntry[] {
  return groupEntries(entries).flatMap(({ entries: members }) => {
    const [first] = members;
    if (!first) return [];
    return Array.from({ length: calculateGroupSize(members) - members.length }, () => ({
      ...first,
      name: GUEST_NAME,
      email: null,
      handicap: null,
      courseHandicap: null,
      gender: null,
      problems: [],
    }));
  });
}

/** On a tee sheet, every player needs a start, and a group has a size limit. */
export function addStartProblems(entries: SheetEntry[]): SheetEntry[] {
  const groupSizes = new Map(
    groupEntries(entries).flatMap((group) =>
      group.entries.map((entry) => [entry, group.entries.length]),
    ),
  );
  return entries.map((entry) => {
    const size = groupSizes.get(entry);
    if (entry.problems.length > 0 || (size && size <= MAX_PLAYERS_PER_FLIGHT)) return entry;
    const message = size
      ? `${size} players have this tee time and hole. A group has at most ${MAX_PLAYERS_PER_FLIGHT}`
      : 'This player has no tee time';
    return { ...entry, problems: [{ column: 'teeTime', message }] };
  });
}
