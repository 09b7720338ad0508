import { compact } from 'es-toolkit';
import { DateTime } from 'luxon';

import type { StartListEntry } from './startList.schemas.ts';

/** One or two starting holes are a one-tee or two-tee start. */
const MIN_SHOTGUN_HOLE_COUNT = 3;

/** Labels a shotgun's flights. A B flight that is listed with A's time starts one interval later. */
export function resolveShotgunStarts(
  entries: StartListEntry[],
  intervalMinutes: number,
): StartListEntry[] {
  const starts = compact(entries.map((entry) => entry.start));
  const holeCount = new Set(starts.map((start) => start.startHole)).size;
  if (holeCount < MIN_SHOTGUN_HOLE_COUNT && !starts.some((start) => start.shotgunLabel))
    return entries;

  const firstFlightKeys = new Set(
    starts
      .filter((start) => !start.shotgunLabel?.endsWith('B'))
      .map((start) => `${start.localTime} ${start.startHole}`),
  );
  return entries.map((entry) => {
    if (!entry.start) return entry;
    const { localTime, startHole } = entry.start;
    const hasEarlierFlight = starts.some(
      (start) => start.startHole === startHole && start.localTime < localTime,
    );
    const shotgunLabel = entry.start.shotgunLabel ?? `${startHole}${hasEarlierFlight ? 'B' : 'A'}`;
    const minutes =
      shotgunLabel.endsWith('B') && firstFlightKeys.has(`${localTime} ${startHole}`)
        ? intervalMinutes
        : 0;
    const delayedTime = DateTime.fromISO(localTime, { zone: 'utc' }).plus({ minutes });
    return {
      ...entry,
      start: { localTime: delayedTime.toFormat('HH:mm'), startHole, shotgunLabel },
    };
  });
}
