import { MS_PER_MINUTE, type Timestamp } from '@fairpace/domain';
import { range } from 'es-toolkit';

import type { TeeSheetGroup } from '@/api/generated';

import type { SheetDay } from '../sheetDay';

/** A longer gap is one row. */
const MAX_FREE_ROW_COUNT = 3;

export interface FreeTime {
  teeTime: Timestamp;
  /** The next booked time, when the row stands for several tee times. */
  until?: Timestamp;
  /** The group before it, whose tee a new group shares. */
  previousGroup: TeeSheetGroup;
}

function listFreeTimes(day: SheetDay, previousGroup: TeeSheetGroup, until: Timestamp): FreeTime[] {
  const intervalMs = day.teeIntervalMin * MS_PER_MINUTE;
  const slotCount = Math.floor((until - previousGroup.teeTime) / intervalMs);
  const freeTimes = range(1, slotCount)
    .map((index) => ({ teeTime: previousGroup.teeTime + index * intervalMs, previousGroup }))
    .filter(({ teeTime }) => teeTime >= day.now);
  return freeTimes.length > MAX_FREE_ROW_COUNT
    ? freeTimes.slice(0, 1).map((freeTime) => ({ ...freeTime, until }))
    : freeTimes;
}

/** The groups of one tee, with the coming free times between them. */
export function listSheetRows(
  day: SheetDay,
  groups: TeeSheetGroup[],
): (TeeSheetGroup | FreeTime)[] {
  return groups.flatMap((group, index) => {
    const nextGroup = groups[index + 1];
    const hasGap = nextGroup && group.shotgunLabel === null;
    return [group, ...(hasGap ? listFreeTimes(day, group, nextGroup.teeTime) : [])];
  });
}
