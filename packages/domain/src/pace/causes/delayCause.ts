import { sumBy } from 'es-toolkit';

import type { DelayOrigins } from './delayOrigins.ts';
import type { Group } from '../traffic/groups.ts';
import type { DelayCause, DelaySection, FlightPace, HoleTime } from '../types.ts';

/** The current hole and the three before it. */
const RECENT_HOLE_COUNT = 4;
const MIN_QUEUE_WAIT_MINUTES = 1;
/** A flight that lost more on the recent holes is no longer late only from earlier waiting. */
const MAX_RECENT_LOSS_MINUTES = 3;

/** One for each of a group's visits. */
export type HoleTimesByGroup = ReadonlyMap<Group, readonly HoleTime[]>;

function summarizeRecentHoles(
  { visits }: Group,
  holeTimes: readonly HoleTime[],
): { waitMinutes: number; lostMinutes: number } {
  const recentTimes = holeTimes.slice(-RECENT_HOLE_COUNT);
  return {
    waitMinutes: sumBy(recentTimes, (holeTime) => holeTime.waitMinutes),
    lostMinutes: sumBy(visits.slice(-RECENT_HOLE_COUNT), (visit, index) => {
      const waitMinutes = recentTimes[index]?.waitMinutes ?? 0;
      const minutes = visit.elapsedMinutes - waitMinutes - visit.holeLog.parTimeMin;
      return visit.exitMinute === null ? Math.max(0, minutes) : minutes;
    }),
  };
}

function isQueuing(group: Group, holeTimes: readonly HoleTime[]): boolean {
  const { waitMinutes, lostMinutes } = summarizeRecentHoles(group, holeTimes);
  // A flight that is up with the one ahead would be no further on without the time that it lost.
  const isInPosition = (holeTimes.at(-1)?.gapAheadMin ?? Infinity) <= 0;
  return waitMinutes >= Math.max(MIN_QUEUE_WAIT_MINUTES, isInPosition ? 0 : lostMinutes);
}

export function getDelayCause(
  group: Group,
  holeTimes: readonly HoleTime[],
  {
    paceStatus,
    deltaMin,
    waitMinutes,
  }: Pick<FlightPace, 'paceStatus' | 'deltaMin' | 'waitMinutes'>,
  origins: DelayOrigins,
): DelayCause {
  const isNamed = origins.evidenceByGroup.has(group);
  if (isNamed && !group.isTracked) return 'own_pace';
  if (group.flight.status !== 'playing' || paceStatus === 'ok') return 'none';
  if (group.visits.at(-1)?.holeLog.isAtTurn) return 'none';
  if (group.isUnobserved) return 'unknown';
  if (isNamed) return 'own_pace';

  const blocker = origins.blockersByGroup.get(group);
  if (blocker && 'groupIds' in blocker && blocker.groupIds.includes(group.flight.id))
    return 'unknown';
  const wasHeldUpEarlier =
    waitMinutes >= deltaMin / 2 &&
    summarizeRecentHoles(group, holeTimes).lostMinutes <= MAX_RECENT_LOSS_MINUTES;
  if (blocker || isQueuing(group, holeTimes) || wasHeldUpEarlier) return 'flight_ahead';
  return group.visits.at(-1)?.traffic.isFullyKnown ? 'none' : 'unknown';
}

/** Follows the queue in which `follower` waits forward to the named group or section that leads it. */
export function findBlocker(
  follower: Group,
  holeTimesByGroup: HoleTimesByGroup,
  origins: DelayOrigins,
): Group | DelaySection | null {
  // After a shotgun start the flights form a cycle.
  const visitedGroups = new Set<Group>();
  let group: Group | undefined = follower;
  while (group?.flight.status === 'playing' && !visitedGroups.has(group)) {
    if (origins.evidenceByGroup.has(group)) return group;
    const blocker = origins.blockersByGroup.get(group);
    if (blocker) return blocker;
    if (!isQueuing(group, holeTimesByGroup.get(group) ?? [])) return null;
    visitedGroups.add(group);
    group = group.visits.at(-1)?.traffic.visitAhead?.step.group;
  }
  return null;
}
