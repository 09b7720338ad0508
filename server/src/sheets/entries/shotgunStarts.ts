import { groupBy, mapValues, uniq } from 'es-toolkit';
import { DateTime } from 'luxon';

import type { SheetEntry } from '../sheets.schemas.ts';

/** One or two starting holes are a one-tee or two-tee start. */
const MIN_SHOTGUN_HOLE_COUNT = 3;
const LETTERS = ['A', 'B'];

function getHoleKey({ start, booking }: SheetEntry): string {
  return start ? `${booking.courseName} ${start.startHole}` : '';
}

/** Sorts in starting order, and differs between the flights of one hole. */
function getFlightKey({ start, booking }: SheetEntry): string {
  const isLast = start?.shotgunLabel?.endsWith('B') ?? false;
  return `${start?.localTime} ${Number(isLast)} ${booking.groupName?.padStart(10) ?? ''}`;
}

function addMinutes(localTime: string, minutes: number): string {
  return DateTime.fromISO(localTime, { zone: 'utc' }).plus({ minutes }).toFormat('HH:mm');
}

/** Labels a shotgun's flights. A B flight that is listed with A's time starts one interval later. */
export function resolveShotgunStarts<Entry extends SheetEntry>(
  entries: Entry[],
  intervalMinutes: number,
): Entry[] {
  const flightKeysByHole = mapValues(groupBy(entries, getHoleKey), (holeEntries) =>
    uniq(holeEntries.map(getFlightKey)).sort(),
  );
  const listFlightKeys = (entry: SheetEntry): string[] => flightKeysByHole[getHoleKey(entry)] ?? [];
  // More flights than letters from one hole are consecutive tee times.
  const shotgunHoles = uniq(
    entries.flatMap((entry) =>
      entry.start && listFlightKeys(entry).length <= LETTERS.length ? entry.start.startHole : [],
    ),
  );
  const hasLabels = entries.some(({ start }) => start?.shotgunLabel);
  if (shotgunHoles.length < MIN_SHOTGUN_HOLE_COUNT && !hasLabels) return entries;

  return entries.map((entry) => {
    const flightKeys = listFlightKeys(entry);
    if (!entry.start || (!entry.start.shotgunLabel && flightKeys.length > LETTERS.length))
      return entry;
    const { localTime, startHole } = entry.start;
    const index = flightKeys.indexOf(getFlightKey(entry));
    const letter = flightKeys.length > 1 ? LETTERS[index] : '';
    const shotgunLabel = entry.start.shotgunLabel ?? `${startHole}${letter}`;
    const sharesTime =
      localTime && shotgunLabel.endsWith('B') && flightKeys[index - 1]?.startsWith(localTime);
    return {
      ...entry,
      start: {
        localTime: sharesTime ? addMinutes(localTime, intervalMinutes) : localTime,
        startHole,
        shotgunLabel,
      },
    };
  });
}
