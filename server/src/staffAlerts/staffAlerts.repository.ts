import { MS_PER_DAY, MS_PER_MINUTE, type Timestamp } from '@fairpace/domain';
import { Injectable } from '@nestjs/common';
import { and, eq, gt, gte, isNull, ne, sql } from 'drizzle-orm';

import { Database } from '../database/database.ts';
import {
  courses,
  flights,
  interventions,
  messages,
  suspensions,
  users,
} from '../database/schema/index.ts';
import { IS_UNREAD_REPLY } from '../database/unreadReplies.sql.ts';

/** An older reply or dispatch is no longer news to someone who comes on duty. */
const MAX_ALERT_AGE_MS = 30 * MS_PER_MINUTE;

const FLIGHT_FIELDS = {
  flightId: flights.id,
  courseId: flights.courseId,
  teeTime: flights.teeTime,
  shotgunLabel: flights.shotgunLabel,
  timeZone: courses.timeZone,
};

export interface FlightNews {
  id: string;
  flightId: string;
  courseId: string;
  teeTime: Timestamp;
  shotgunLabel: string | null;
  timeZone: string;
  authorName: string;
}

const CLUB_ID = sql.placeholder('clubId');
const USER_ID = sql.placeholder('userId');
const IS_RECENT_CLUB_FLIGHT = and(
  eq(courses.clubId, CLUB_ID),
  gte(flights.playDate, sql.placeholder('firstDate')),
);

function createParameters(clubId: string, userId: string): Record<string, string> {
  const now = Date.now();
  return {
    clubId,
    userId,
    since: new Date(now - MAX_ALERT_AGE_MS).toISOString(),
    firstDate: new Date(now - MS_PER_DAY).toISOString().slice(0, 10),
  };
}

@Injectable()
export class StaffAlertsRepository {
  constructor(private readonly database: Database) {}

  listUnreadReplies(
    clubId: string,
    userId: string,
  ): Promise<(FlightNews & { body: string | null })[]> {
    return this.database.runPreparedQuery(
      'select_reply_alerts',
      createParameters(clubId, userId),
      (client) =>
        client
          .select({
            ...FLIGHT_FIELDS,
            id: messages.id,
            authorName: users.displayName,
            body: messages.body,
          })
          .from(messages)
          .innerJoin(flights, eq(flights.id, messages.flightId))
          .innerJoin(courses, eq(courses.id, flights.courseId))
          .innerJoin(users, eq(users.id, messages.fromUserId))
          .where(
            and(
              IS_RECENT_CLUB_FLIGHT,
              IS_UNREAD_REPLY,
              ne(users.id, USER_ID),
              gt(messages.sentAt, sql.placeholder('since')),
            ),
          )
          .orderBy(messages.sentAt),
    );
  }

  /** The dispatches in which a colleague named `userId`. */
  listDispatches(clubId: string, userId: string): Promise<FlightNews[]> {
    return this.database.runPreparedQuery(
      'select_dispatch_alerts',
      createParameters(clubId, userId),
      (client) =>
        client
          .select({ ...FLIGHT_FIELDS, id: interventions.id, authorName: users.displayName })
          .from(interventions)
          .innerJoin(flights, eq(flights.id, interventions.flightId))
          .innerJoin(courses, eq(courses.id, flights.courseId))
          .innerJoin(users, eq(users.id, interventions.staffId))
          .where(
            and(
              IS_RECENT_CLUB_FLIGHT,
              eq(interventions.marshalId, USER_ID),
              ne(interventions.staffId, USER_ID),
              gt(interventions.at, sql.placeholder('since')),
            ),
          ),
    );
  }

  listSuspensions(clubId: string): Promise<{ id: string; courseId: string; reason: string }[]> {
    return this.database.runPreparedQuery('select_suspension_alerts', { clubId }, (client) =>
      client
        .select({ id: suspensions.id, courseId: suspensions.courseId, reason: suspensions.reason })
        .from(suspensions)
        .innerJoin(courses, eq(courses.id, suspensions.courseId))
        .where(and(eq(courses.clubId, CLUB_ID), isNull(suspensions.endedAt)))
        .orderBy(suspensions.startedAt, suspensions.id),
    );
  }
}
