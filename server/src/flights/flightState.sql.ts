import type { FlightProgress, HoleLog } from '@fairpace/domain';
import { type Column, type SQL, sql } from 'drizzle-orm';

import { matchAnyValue } from '../database/conditions.ts';
import {
  courses,
  flights,
  holeLogs,
  rounds,
  suspensions,
  users,
} from '../database/schema/index.ts';
import type { CourseSuspension } from '../pace/pace.schemas.ts';
import { IS_DRAFT_FLIGHT } from '../pace/pace.sql.ts';

export function toEpochMs(column: Column): SQL {
  return sql`(date_part('epoch', ${column}) * 1000)::bigint`;
}

export const IS_REQUESTED_FLIGHT = matchAnyValue(flights.id, 'flightIds');

type HoleLogRow = Omit<HoleLog, 'absences' | 'isAtTurn' | 'stageTimes'> &
  Pick<typeof holeLogs.$inferSelect, 'absences' | 'isAtTurn' | 'stageTimes'>;

function toHoleLog({ absences, isAtTurn, stageTimes, ...holeLog }: HoleLogRow): HoleLog {
  return {
    ...holeLog,
    ...(absences && { absences }),
    ...(isAtTurn && { isAtTurn }),
    ...(stageTimes && { stageTimes }),
  };
}

export const HOLE_LOGS = sql`to_json(array(
  select json_build_object(
    'holeId', ${holeLogs.holeId},
    'holeNumber', ${holeLogs.holeNumber},
    'enteredAt', ${toEpochMs(holeLogs.enteredAt)},
    'leftAt', ${toEpochMs(holeLogs.leftAt)},
    'parTimeMin', ${holeLogs.parTimeMin},
    'source', ${holeLogs.source},
    'isEstimated', ${holeLogs.isEstimated},
    'breakEndsAt', ${toEpochMs(holeLogs.breakEndsAt)},
    'absences', ${holeLogs.absences},
    'isAtTurn', ${holeLogs.isAtTurn},
    'stageTimes', ${holeLogs.stageTimes})
  from ${holeLogs}
  where ${holeLogs.flightId} = ${flights.id}
  order by ${holeLogs.sequenceIndex}))`.mapWith((rows: HoleLogRow[]) => rows.map(toHoleLog));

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

/** Without deleted users, whose request in progress must not store another position. */
const PLAYER_IDS = sql<string[]>`to_json(array(
  select ${rounds.userId}
  from ${rounds}
  join ${users} on ${users.id} = ${rounds.userId}
  where ${rounds.flightId} = ${flights.id}
    and ${users.deletionRequestedAt} is null
    and ${rounds.leftAt} is null))`;

export const GROUP_SIZE = sql<number>`greatest(${flights.groupSize}, (
  select count(*)::int
  from ${rounds}
  where ${rounds.flightId} = ${flights.id} and ${rounds.leftAt} is null))`;

/** Selects a `FlightState` from `flights` joined with `courses`. */
export const FLIGHT_STATE_FIELDS = {
  id: flights.id,
  clubId: courses.clubId,
  courseId: flights.courseId,
  courseRevision: courses.revision,
  eventId: flights.eventId,
  isDraft: IS_DRAFT_FLIGHT,
  playDate: flights.playDate,
  removalReason: flights.removalReason,
  plan: {
    teeTime: flights.teeTime,
    startHole: flights.startHole,
    holeCount: flights.holeCount,
    teeSetId: flights.teeSetId,
    isShotgunStart: sql<boolean>`${flights.shotgunLabel} is not null`,
    groupSize: GROUP_SIZE,
    usesCarts: flights.usesCarts,
    closedHoleNumbers: flights.closedHoleNumbers,
  },
  playerIds: PLAYER_IDS,
  suspensions: SUSPENSIONS,
  progress: {
    status: flights.status,
    placement: flights.placement,
    holeLogs: HOLE_LOGS,
    finishedAt: flights.finishedAt,
    lastFix: flights.lastFix,
    detector: flights.detector,
  } satisfies Record<keyof FlightProgress, unknown>,
  tracking: flights.tracking,
  isBaselinePending: flights.isBaselinePending,
  primaryDevice: flights.primaryDevice,
  lastFixUserId: flights.lastFixUserId,
  isPositionUnavailable: flights.isPositionUnavailable,
  version: flights.version,
  changeVersion: flights.changeVersion,
};

/** For an UPDATE that changes more than the position. */
export const NEXT_VERSION = {
  version: sql`${flights.version} + 1`,
  changeVersion: sql`${flights.version} + 1`,
};
