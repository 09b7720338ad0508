import { Injectable } from '@nestjs/common';
import { and, type Column, eq, exists, isNull, type SQL, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';

import { Database, type DrizzleClient } from '../database/database.ts';
import {
  type RowQuery,
  selectJsonArray,
  selectJsonRow,
  toJsonObject,
} from '../database/jsonRows.ts';
import {
  clubMemberships,
  type ClubRole,
  clubs,
  courses,
  events,
  flights,
  rounds,
  sessions,
  users,
} from '../database/schema/index.ts';
import type { ResourceType } from './accessRules.ts';
import { IS_VALID_SESSION, type Session, SESSION_FIELDS } from './sessions.repository.ts';

export interface Resource {
  type: ResourceType;
  id: string;
}

export interface ResourceRelations {
  clubRoles: ClubRole[];
  organiserId?: string | null;
  isPlayer?: boolean;
  roundOwnerId?: string | null;
}

interface Caller {
  session: Session;
  /** Null when the resource does not exist. */
  relations: ResourceRelations | null;
}

const RESOURCE_ID = sql.placeholder('resourceId');

const ownRounds = alias(rounds, 'own_rounds');
const ownFlights = alias(flights, 'own_flights');

function selectClubRoles(client: DrizzleClient, clubId: Column): SQL<ClubRole[]> {
  return selectJsonArray(
    client
      .select({ row: clubMemberships.role })
      .from(clubMemberships)
      .where(and(eq(clubMemberships.userId, users.id), eq(clubMemberships.clubId, clubId))),
  );
}

function selectIsPlayer(client: DrizzleClient, flightCondition: SQL): SQL<boolean> {
  return exists(
    client
      .select({ id: ownRounds.id })
      .from(ownRounds)
      .innerJoin(ownFlights, eq(ownFlights.id, ownRounds.flightId))
      .where(and(eq(ownRounds.userId, users.id), isNull(ownRounds.leftAt), flightCondition)),
  ).mapWith(Boolean);
}

/** A subquery for a query of `users`. */
function selectRelations(client: DrizzleClient, type: ResourceType): RowQuery<ResourceRelations> {
  const courseFields = { clubRoles: selectClubRoles(client, courses.clubId) };
  const eventFields = { ...courseFields, organiserId: events.organiserId };
  const flightFields = {
    ...eventFields,
    isPlayer: selectIsPlayer(client, eq(ownFlights.id, flights.id)),
  };

  switch (type) {
    case 'club':
      return client
        .select({ row: toJsonObject({ clubRoles: selectClubRoles(client, clubs.id) }) })
        .from(clubs)
        .where(eq(clubs.id, RESOURCE_ID));
    case 'course':
      return client
        .select({ row: toJsonObject(courseFields) })
        .from(courses)
        .where(eq(courses.id, RESOURCE_ID));
    case 'event': {
      const isPlayer = selectIsPlayer(client, eq(ownFlights.eventId, events.id));
      return client
        .select({ row: toJsonObject({ ...eventFields, isPlayer }) })
        .from(events)
        .innerJoin(courses, eq(courses.id, events.courseId))
        .where(eq(events.id, RESOURCE_ID));
    }
    case 'flight':
      return client
        .select({ row: toJsonObject(flightFields) })
        .from(flights)
        .innerJoin(courses, eq(courses.id, flights.courseId))
        .leftJoin(events, eq(events.id, flights.eventId))
        .where(eq(flights.id, RESOURCE_ID));
    case 'round':
      return client
        .select({ row: toJsonObject({ ...flightFields, roundOwnerId: rounds.userId }) })
        .from(rounds)
        .innerJoin(flights, eq(flights.id, rounds.flightId))
        .innerJoin(courses, eq(courses.id, flights.courseId))
        .leftJoin(events, eq(events.id, flights.eventId))
        .where(eq(rounds.id, RESOURCE_ID));
  }
}

@Injectable()
export class AccessRepository {
  constructor(private readonly database: Database) {}

  /** Returns null when the resource does not exist. */
  async findRelations(userId: string, { type, id }: Resource): Promise<ResourceRelations | null> {
    const [row] = await this.database.runPreparedQuery(
      `select_${type}_relations`,
      { userId, resourceId: id },
      (client) =>
        client
          .select({ relations: selectJsonRow(selectRelations(client, type)) })
          .from(users)
          .where(eq(users.id, sql.placeholder('userId'))),
    );
    return row?.relations ?? null;
  }

  /** Returns undefined when no valid session has `tokenHash`. */
  async findCaller(tokenHash: string, { type, id }: Resource): Promise<Caller | undefined> {
    const [caller] = await this.database.runPreparedQuery(
      `select_${type}_caller`,
      { tokenHash, resourceId: id },
      (client) =>
        client
          .select({
            session: toJsonObject(SESSION_FIELDS),
            relations: selectJsonRow(selectRelations(client, type)),
          })
          .from(sessions)
          .innerJoin(users, eq(users.id, sessions.userId))
          .where(and(eq(sessions.tokenHash, sql.placeholder('tokenHash')), IS_VALID_SESSION)),
    );
    return caller;
  }

  async listPlayedCourseIds(userId: string): Promise<string[]> {
    const rows = await this.database.client
      .select({ courseId: flights.courseId })
      .from(rounds)
      .innerJoin(flights, eq(flights.id, rounds.flightId))
      .where(eq(rounds.userId, userId));
    return rows.map(({ courseId }) => courseId);
  }
}
