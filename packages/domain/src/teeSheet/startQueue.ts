import { maxBy, sortBy } from 'es-toolkit';

import { MS_PER_MINUTE, type Timestamp } from '../time.ts';

/** After this long without a recorded start, the last one says nothing about the tee. */
const RECENT_START_MS = 30 * MS_PER_MINUTE;

export interface QueuedGroup {
  teeTime: Timestamp;
  /** Recorded by a phone or by staff. */
  teedOffAt: Timestamp | null;
  /** The group's phone is on its first tee. */
  isOnTee: boolean;
}

export interface StartQueue<Group> {
  /** The groups that have teed off, or are assumed to have, in tee time order. */
  departed: Group[];
  /** The first of them is next off. */
  waiting: Group[];
  /** How late the last recent start was. Null without one. */
  latenessMinutes: number | null;
}

/**
 * Splits the groups of one tee. A group that nobody marks is assumed to have gone once half an
 * interval has passed, or a whole one after the expected time while starts are being recorded.
 */
export function splitStartQueue<Group extends QueuedGroup>(
  groups: readonly Group[],
  teeIntervalMin: number,
  now: Timestamp,
): StartQueue<Group> {
  const lastStarter = maxBy(groups, ({ teedOffAt }) => teedOffAt ?? -Infinity);
  const lastStartAt = lastStarter?.teedOffAt ?? -Infinity;
  const latenessMs =
    lastStarter && now - lastStartAt < RECENT_START_MS ? lastStartAt - lastStarter.teeTime : null;
  const intervalMs = teeIntervalMin * MS_PER_MINUTE;

  function hasDeparted({ teeTime, teedOffAt, isOnTee }: Group): boolean {
    if (teedOffAt !== null || isOnTee) return !isOnTee;
    const isAfterLastStart = latenessMs !== null && teeTime >= (lastStarter?.teeTime ?? 0);
    const graceMs = isAfterLastStart ? Math.max(0, latenessMs) + intervalMs : intervalMs / 2;
    return now >= teeTime + graceMs;
  }

  const sortedGroups = sortBy(groups, ['teeTime']);
  return {
    departed: sortedGroups.filter(hasDeparted),
    waiting: sortedGroups.filter((group) => !hasDeparted(group)),
    latenessMinutes: latenessMs === null ? null : Math.round(latenessMs / MS_PER_MINUTE),
  };
}
