import { MS_PER_DAY, MS_PER_MINUTE, type Timestamp } from '@fairpace/domain';
import { Injectable } from '@nestjs/common';
import {
  and,
  eq,
  exists,
  getTableColumns,
  gt,
  gte,
  isNotNull,
  isNull,
  ne,
  type SQL,
  sql,
} from 'drizzle-orm';

import { Database, type DrizzleClient } from '../database/database.ts';
import { selectJsonArray, toJsonObject } from '../database/jsonRows.ts';
import { getSingleRow } from '../database/rows.ts';
import {
  clubs,
  courses,
  delayEpisodes,
  flights,
  helpCalls,
  interventions,
  messages,
  suspensions,
  users,
} from '../database/schema/index.ts';
import { IS_UNREAD_REPLY } from '../database/unreadReplies.sql.ts';
import { IS_LISTED_CALL, TAKEN_CALL_DURATION_MS } from '../helpCalls/helpCalls.sql.ts';
import type { EpisodeRow } from './episodes.repository.ts';

/** An older reply or dispatch causes no alert. */
const MAX_ALERT_AGE_MS = 30 * MS_PER_MINUTE;

/** An episode that the model has not confirmed for this long is no longer announced. */
const EPISODE_ALERT_TIMEOUT_MS = 3 * MS_PER_MINUTE;

const FLIGHT_FIELDS = {
  flightId: flights.id,
  courseId: flights.courseId,
  teeTime: flights.teeTime,
  shotgunLabel: flights.shotgunLabel,
  authorName: users.displayName,
};

export interface FlightAlertSource {
  id: string;
  flightId: string;
  courseId: string;
  teeTime: Timestamp;
  shotgunLabel: string | null;
  authorName: string;
}

export interface AlertSources {
  /** There are rarely any, so their details take a query of their own. */
  hasHelpCalls: boolean;
  suspensions: { id: string; courseId: string; reason: string }[];
  /** Those in which a colleague named the user. */
  dispatches: FlightAlertSource[];
  replies: (FlightAlertSource & { body: string | null })[];
  episodes: EpisodeRow[];
}

const USER_ID = sql.placeholder('userId');
const IS_CLUB_COURSE = eq(courses.clubId, clubs.id);
const IS_RECENT_CLUB_FLIGHT = and(
  IS_CLUB_COURSE,
  gte(flights.playDate, sql.placeholder('firstDate')),
);

function selectHasHelpCalls(client: DrizzleClient): SQL<boolean> {
  return exists(
    client
      .select({ id: helpCalls.id })
      .from(helpCalls)
      .innerJoin(flights, eq(flights.id, helpCalls.flightId))
      .innerJoin(courses, eq(courses.id, flights.courseId))
      .where(and(IS_CLUB_COURSE, IS_LISTED_CALL)),
  ).mapWith(Boolean);
}

function selectSuspensions(client: DrizzleClient): SQL<AlertSources['suspensions']> {
  const { id, courseId, reason } = suspensions;
  return selectJsonArray(
    client
      .select({ row: toJsonObject({ id, courseId, reason }) })
      .from(suspensions)
      .innerJoin(courses, eq(courses.id, courseId))
      .where(and(IS_CLUB_COURSE, isNull(suspensions.endedAt)))
      .orderBy(suspensions.startedAt, id),
  );
}

function selectDispatches(client: DrizzleClient): SQL<AlertSources['dispatches']> {
  return selectJsonArray(
    client
      .select({ row: toJsonObject({ ...FLIGHT_FIELDS, id: interventions.id }) })
      .from(interventions)
      .innerJoin(flights, eq(flights.id, interventions.flightId))
      .innerJoin(courses, eq(courses.id, flights.courseId))
      .innerJoin(users, eq(users.id, interventions.staffId))
      .where(
        and(
          IS_RECENT_CLUB_FLIGHT,
          eq(interventions.marshalId, USER_ID),
          ne(interventions.staffId, USER_ID),
          gt(interventions.at, sql.placeholder('createdSince')),
        ),
      ),
  );
}

function selectReplies(client: DrizzleClient): SQL<AlertSources['replies']> {
  return selectJsonArray(
    client
      .select({ row: toJsonObject({ ...FLIGHT_FIELDS, id: messages.id, body: messages.body }) })
      .from(messages)
      .innerJoin(flights, eq(flights.id, messages.flightId))
      .innerJoin(courses, eq(courses.id, flights.courseId))
      .innerJoin(users, eq(users.id, messages.fromUserId))
      .where(
        and(
          IS_RECENT_CLUB_FLIGHT,
          IS_UNREAD_REPLY,
          ne(users.id, USER_ID),
          gt(messages.sentAt, sql.placeholder('createdSince')),
        ),
      )
      .orderBy(messages.sentAt),
  );
}

function selectEpisodes(client: DrizzleClient): SQL<AlertSources['episodes']> {
  return selectJsonArray(
    client
      .select({ row: toJsonObject(getTableColumns(delayEpisodes)) })
      .from(delayEpisodes)
      .innerJoin(courses, eq(courses.id, delayEpisodes.courseId))
      .where(
        and(
          IS_CLUB_COURSE,
          isNotNull(delayEpisodes.alertedAt),
          gt(delayEpisodes.lastSeenAt, sql.placeholder('episodesSince')),
        ),
      ),
  );
}

@Injectable()
export class StaffAlertsRepository {
  constructor(private readonly database: Database) {}

  async getAlertSources(clubId: string, userId: string): Promise<AlertSources> {
    const now = Date.now();
    const parameters = {
      clubId,
      userId,
      createdSince: new Date(now - MAX_ALERT_AGE_MS).toISOString(),
      episodesSince: new Date(now - EPISODE_ALERT_TIMEOUT_MS).toISOString(),
      takenSince: new Date(now - TAKEN_CALL_DURATION_MS).toISOString(),
      firstDate: new Date(now - MS_PER_DAY).toISOString().slice(0, 10),
    };
    return getSingleRow(
      await this.database.runPreparedQuery('select_alert_sources', parameters, (client) =>
        client
          .select({
            hasHelpCalls: selectHasHelpCalls(client),
            suspensions: selectSuspensions(client),
            dispatches: selectDispatches(client),
            replies: selectReplies(client),
            episodes: selectEpisodes(client),
          })
          .from(clubs)
          .where(eq(clubs.id, sql.placeholder('clubId'))),
      ),
    );
  }
}
