import type { FlightProgress, HoleLog } from '@fairpace/domain';
import { sql } from 'drizzle-orm';

import { matchAnyValue } from '../../database/conditions.ts';
import { toEpochMs } from '../../database/epochTime.ts';
import { toJsonObject } from '../../database/jsonRows.ts';
import { courses, flights, rounds, suspensions } from '../../database/schema/index.ts';
import { CACHED_HOLE_LOG_FIELDS } from '../../pace/holeLogs.cache.ts';
import type { CourseSuspension } from '../../pace/pace.schemas.ts';
import { IS_DRAFT_FLIGHT, PLAYER_IDS } from '../../pace/pace.sql.ts';
import type { FlightState } from './flightState.ts';

export const IS_REQUESTED_FLIGHT = matchAnyValue(flights.id, 'flightIds');

/** The range covers an early start, and resuming until the end of the day. */
const SUSPENSIONS = sql<CourseSuspension[]>`to_json(array(
  select json_build_object(
    'id', ${suspensions.id},
    'reason', ${suspensions.reason},
    'startedAt', ${toEpochMs(suspensions.startedAt)},
    'endedAt', ${toEpochMs(suspensions.endedAt)})
  from ${suspensions}
  where ${suspensions.courseId} = ${flights.courseId}
    and (${suspensions.endedAt} is null
      or ${suspensions.endedAt} > ${flights.teeTime} - interval '6 hours')
    and ${suspensions.startedAt} < ${flights.teeTime} + interval '24 hours'
  order by ${suspensions.startedAt}))`;

export const GROUP_SIZE = sql<number>`greatest(${flights.groupSize}, (
  select count(*)::int
  from ${rounds}
  where ${rounds.flightId} = ${flights.id} and ${rounds.leftAt} is null))`;

const STATE_WITHOUT_HOLE_LOGS = toJsonObject({
  id: flights.id,
  clubId: courses.clubId,
  courseId: flights.courseId,
  courseRevision: courses.revision,
  eventId: flights.eventId,
  isDraft: IS_DRAFT_FLIGHT,
  playDate: flights.playDate,
  removalReason: flights.removalReason,
  plan: toJsonObject({
    teeTime: flights.teeTime,
    startHole: flights.startHole,
    holeCount: flights.holeCount,
    teeSetId: flights.teeSetId,
    isShotgunStart: sql<boolean>`${flights.shotgunLabel} is not null`,
    groupSize: GROUP_SIZE,
    usesCarts: flights.usesCarts,
    closedHoleNumbers: flights.closedHoleNumbers,
  }),
  playerIds: PLAYER_IDS,
  suspensions: SUSPENSIONS,
  progress: toJsonObject({
    status: flights.status,
    placement: flights.placement,
    holeLogs: sql<HoleLog[]>`json_build_array()`,
    finishedAt: flights.finishedAt,
    lastFix: flights.lastFix,
    detector: flights.detector,
  } satisfies Record<keyof FlightProgress, unknown>),
  tracking: flights.tracking,
  isBaselinePending: flights.isBaselinePending,
  primaryDevice: flights.primaryDevice,
  lastFixUserId: flights.lastFixUserId,
  isPositionUnavailable: flights.isPositionUnavailable,
  version: flights.version,
  changeVersion: flights.changeVersion,
});

/** For `HoleLogsCache.readThrough` and `toFlightState`, from `flights` joined with `courses`. */
export const FLIGHT_STATE_FIELDS = { state: STATE_WITHOUT_HOLE_LOGS, ...CACHED_HOLE_LOG_FIELDS };

export function toFlightState(state: FlightState, holeLogs: HoleLog[]): FlightState {
  return { ...state, progress: { ...state.progress, holeLogs } };
}

/** For an UPDATE that changes more than the position. */
export const NEXT_VERSION = {
  version: sql`${flights.version} + 1`,
  changeVersion: sql`${flights.version} + 1`,
};
