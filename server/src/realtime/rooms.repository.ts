import { MS_PER_DAY } from '@fairpace/domain';
import { Injectable } from '@nestjs/common';
import { and, eq, gt, inArray, isNull, or, type SQL, sql } from 'drizzle-orm';

import { STAFF_ROLES } from '../access/accessRules.ts';
import { IS_VALID_SESSION } from '../access/sessions.repository.ts';
import { matchAnyValue } from '../database/conditions.ts';
import { Database, type DrizzleClient } from '../database/database.ts';
import { getSingleRow } from '../database/rows.ts';
import {
  clubMemberships,
  courses,
  events,
  flights,
  rounds,
  sessions,
} from '../database/schema/index.ts';
import type { Room } from './realtime.schemas.ts';

/** Covers the round and the 24 hours in which its card stays editable. */
const FLIGHT_ROOM_LIFETIME_MS = 2 * MS_PER_DAY;

const FLIGHT_ROOMS = sql`array['flight:' || ${flights.id}, 'course:' || ${flights.courseId}, 'event-players:' || ${flights.eventId}]`;

/** For a query of `sessions` with the parameter `teeTimesSince`. */
function selectRooms(client: DrizzleClient): SQL<Room[]> {
  const isOwnMembership = eq(clubMemberships.userId, sessions.userId);

  const clubRooms = client
    .select({ room: sql`'club:' || ${clubMemberships.clubId}` })
    .from(clubMemberships)
    .where(and(isOwnMembership, inArray(clubMemberships.role, STAFF_ROLES)));

  const eventRooms = client
    .select({ room: sql`'event:' || ${events.id}` })
    .from(events)
    .innerJoin(courses, eq(courses.id, events.courseId))
    .innerJoin(clubMemberships, eq(clubMemberships.clubId, courses.clubId))
    .where(
      and(
        isOwnMembership,
        or(
          eq(clubMemberships.role, 'admin'),
          and(eq(clubMemberships.role, 'organiser'), eq(events.organiserId, sessions.userId)),
        ),
      ),
    );

  const playerRooms = client
    .select({ room: sql`unnest(array_remove(${FLIGHT_ROOMS}, null))` })
    .from(rounds)
    .innerJoin(flights, eq(flights.id, rounds.flightId))
    .where(
      and(
        eq(rounds.userId, sessions.userId),
        isNull(rounds.leftAt),
        gt(flights.teeTime, sql.placeholder('teeTimesSince')),
      ),
    );

  const userRoom = sql`'user:' || ${sessions.userId}`;
  return sql`to_json(array[${userRoom}] || array${clubRooms} || array${eventRooms} || array${playerRooms})`;
}

@Injectable()
export class RoomsRepository {
  constructor(private readonly database: Database) {}

  /** The rooms that each session may be in. An ended session has no entry. */
  async findRoomsBySessionId(sessionIds: string[]): Promise<Map<string, Room[]>> {
    const teeTimesSince = new Date(Date.now() - FLIGHT_ROOM_LIFETIME_MS);
    const { entries } = getSingleRow(
      await this.database.runPreparedQuery(
        'select_rooms',
        { sessionIds, teeTimesSince },
        (client) =>
          client
            .select({
              entries: sql<
                [string, Room[]][] | null
              >`json_agg(json_build_array(${sessions.id}, ${selectRooms(client)}))`,
            })
            .from(sessions)
            .where(and(matchAnyValue(sessions.id, 'sessionIds'), IS_VALID_SESSION)),
      ),
    );
    return new Map(entries);
  }
}
