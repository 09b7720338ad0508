import { groupBy, range, sortBy } from 'es-toolkit';

import { calculateActiveMinutes } from '../delta.ts';
import { fromPlayMinute, type PlayClock, toPlayMinute } from '../playClock.ts';
import { getScheduledStart, isPlaced } from './tracking.ts';
import type { CourseSnapshot, PaceFlight } from '../types.ts';

/** A longer gap between two starts is more often a quiet course than a run of untracked groups. */
const MAX_INFERRED_GROUP_COUNT = 5;

export interface InferredFlight extends PaceFlight {
  previousFlightId: string;
}

/** The tee times that fit into `gapMinutes` between two flights. None between booked flights. */
export function countFreeTeeTimes(
  ahead: PaceFlight,
  behind: PaceFlight,
  gapMinutes: number,
): number {
  if (ahead.booking !== null && behind.booking !== null) return 0;
  return Math.max(0, Math.round(gapMinutes / behind.course.teeIntervalMin) - 1);
}

function inferGroupsBetween(
  ahead: PaceFlight,
  behind: PaceFlight,
  clock: PlayClock,
): InferredFlight[] {
  const startMinute = toPlayMinute(getScheduledStart(ahead), clock);
  const gapMinutes = toPlayMinute(getScheduledStart(behind), clock) - startMinute;
  // A late start of the flight ahead shortens the gap, but not the distance of the tee times.
  const teeTimeGapMinutes = calculateActiveMinutes(
    ahead.teeTime,
    behind.teeTime,
    clock.suspensions,
  );
  const groupCount = countFreeTeeTimes(ahead, behind, Math.max(gapMinutes, teeTimeGapMinutes));
  if (groupCount > MAX_INFERRED_GROUP_COUNT) return [];

  return range(1, groupCount + 1).map((position) => ({
    id: `${ahead.id}+${position}`,
    previousFlightId: ahead.id,
    status: 'waiting',
    placement: 'staff',
    isRemoved: false,
    booking: null,
    course: ahead.course,
    playDate: ahead.playDate,
    teeTime: fromPlayMinute(startMinute + (gapMinutes * position) / (groupCount + 1), clock),
    startHole: ahead.startHole,
    holeCount: Math.max(ahead.holeCount, behind.holeCount),
    closedHoleNumbers: ahead.closedHoleNumbers,
    holeLogs: [],
    lastFix: null,
  }));
}

/** One group for each free tee time between two starts from the same tee. */
export function inferGroups(snapshot: CourseSnapshot): InferredFlight[] {
  const startedFlights = snapshot.flights.filter(
    (flight) => isPlaced(flight) && getScheduledStart(flight) <= snapshot.now,
  );
  const flightsByTee = groupBy(
    sortBy(startedFlights, [getScheduledStart, 'id']),
    ({ course, startHole }) => course.holes[startHole - 1]?.id ?? '',
  );
  return Object.values(flightsByTee).flatMap((flights) =>
    flights.flatMap((behind, index) => {
      const ahead = flights[index - 1];
      return ahead ? inferGroupsBetween(ahead, behind, snapshot) : [];
    }),
  );
}
