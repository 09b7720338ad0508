import { splitStartQueue, type Timestamp } from '@fairpace/domain';
import { countBy, groupBy, sortBy } from 'es-toolkit';

import type { TeeSheet, TeeSheetGroup } from '@/api/generated';

import { formatTeeName } from './sheetWording';

const SHOTGUN_KEY = 'shotgun';

export interface Tee {
  key: string;
  name: string;
  /** By tee time, with no-shows and cancellations. */
  groups: TeeSheetGroup[];
  departed: TeeSheetGroup[];
  waiting: TeeSheetGroup[];
  latenessMinutes: number | null;
}

/** A sheet at the time `now`. */
export interface SheetDay extends TeeSheet {
  now: Timestamp;
  isToday: boolean;
  tees: Tee[];
}

/** A shotgun's flights share one list, and not one for each hole. */
export function getTeeKey({ shotgunLabel, teeId }: TeeSheetGroup): string {
  return shotgunLabel === null ? teeId : SHOTGUN_KEY;
}

export function createSheetDay(sheet: TeeSheet, today: string, now: Timestamp): SheetDay {
  const groupCounts = countBy(sheet.groups, getTeeKey);
  const groupsByTee = groupBy(
    sortBy(sheet.groups, [
      ({ shotgunLabel }) => shotgunLabel !== null,
      'startHole',
      (group) => -(groupCounts[getTeeKey(group)] ?? 0),
    ]),
    getTeeKey,
  );
  // Nobody is assumed to tee off while play is suspended.
  const queueTime = Math.min(now, sheet.suspendedAt ?? now);
  const tees = Object.entries(groupsByTee).map(([key, teeGroups]): Tee => {
    const groups = sortBy(teeGroups, ['teeTime']);
    const activeGroups = groups.filter(({ absence }) => absence === null);
    const name = key === SHOTGUN_KEY || !groups[0] ? 'Shotgun' : formatTeeName(sheet, groups[0]);
    return { key, name, groups, ...splitStartQueue(activeGroups, sheet.teeIntervalMin, queueTime) };
  });
  return { ...sheet, now, isToday: sheet.date === today, tees };
}

export function findTee({ tees }: SheetDay, group: TeeSheetGroup): Tee | undefined {
  return tees.find(({ key }) => key === getTeeKey(group));
}

/** The group that left the same tee last. */
export function findGroupAhead(day: SheetDay, group: TeeSheetGroup): TeeSheetGroup | undefined {
  const departedGroups = (findTee(day, group)?.departed ?? []).filter(
    ({ id, teeId }) => id !== group.id && teeId === group.teeId,
  );
  return sortBy(departedGroups, [({ teedOffAt, teeTime }) => teedOffAt ?? teeTime]).at(-1);
}

/** The next group from the same tee that has not teed off. */
export function findGroupBehind(day: SheetDay, group: TeeSheetGroup): TeeSheetGroup | undefined {
  return findTee(day, group)?.groups.find(
    ({ teeTime, teeId, teedOffAt, absence }) =>
      teeTime > group.teeTime && teeId === group.teeId && teedOffAt === null && absence === null,
  );
}
