import { MS_PER_DAY } from '@fairpace/domain';
import { Injectable } from '@nestjs/common';
import { and, eq, gt, inArray, isNull, or, sql } from 'drizzle-orm';

import { STAFF_ROLES } from '../access/accessRules.ts';
import { Database } from '../database/database.ts';
import { NOW } from '../database/schema/columns.ts';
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

@Injectable()
export class RoomsRepository {
  constructor(private readonly database: Database) {}

  /** The rooms that each session may be in. An ended session has no entry. */
  async findRoomsBySessionId(sessionIds: string[]): Promise<Map<string, Room[]>> {
    const { client } = this.database;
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
      .select({
        room: sql`unnest(array['flight:' || ${flights.id}, 'course:' || ${flights.courseId}])`,
      })
      .from(rounds)
      .innerJoin(flights, eq(flights.id, rounds.flightId))
      .where(
        and(
          eq(rounds.userId, sessions.userId),
          isNull(rounds.leftAt),
          gt(flights.teeTime, Date.now() - FLIGHT_ROOM_LIFETIME_MS),
        ),
      );

    const userRoom = sql`'user:' || ${sessions.userId}`;
    const rooms = sql`array[${userRoom}] || array${clubRooms} || array${eventRooms} || array${playerRooms}`;
    const rows = await client
      .select({ sessionId: sessions.id, rooms: sql<Room[]>`to_json(${rooms})` })
      .from(sessions)
      .where(and(sql`${sessions.id} = any(${sql.param(sessionIds)})`, gt(sessions.expiresAt, NOW)));
    return new Map(rows.map((row) => [row.sessionId, row.rooms]));
  }
}
