import { and, type Column, eq, exists, isNull, type SQL } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';

import type { DrizzleClient } from '../database/database.ts';
import { type RowQuery, selectJsonArray, toJsonObject } from '../database/jsonRows.ts';
import {
  clubMemberships,
  type ClubRole,
  clubs,
  courses,
  events,
  flights,
  rounds,
  users,
} from '../database/schema/index.ts';
import type { ResourceType } from './accessRules.ts';

export interface ResourceRelations {
  clubRoles: ClubRole[];
  organiserId?: string | null;
  isPlayer?: boolean;
  roundOwnerId?: string | null;
}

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
export function selectRelations(
  client: DrizzleClient,
  type: ResourceType,
  resourceId: SQL,
): RowQuery<ResourceRelations> {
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
        .where(eq(clubs.id, resourceId));
    case 'course':
      return client
        .select({ row: toJsonObject(courseFields) })
        .from(courses)
        .where(eq(courses.id, resourceId));
    case 'event': {
      const isPlayer = selectIsPlayer(client, eq(ownFlights.eventId, events.id));
      return client
        .select({ row: toJsonObject({ ...eventFields, isPlayer }) })
        .from(events)
        .innerJoin(courses, eq(courses.id, events.courseId))
        .where(eq(events.id, resourceId));
    }
    case 'flight':
      return client
        .select({ row: toJsonObject(flightFields) })
        .from(flights)
        .innerJoin(courses, eq(courses.id, flights.courseId))
        .leftJoin(events, eq(events.id, flights.eventId))
        .where(eq(flights.id, resourceId));
    case 'round':
      return client
        .select({ row: toJsonObject({ ...flightFields, roundOwnerId: rounds.userId }) })
        .from(rounds)
        .innerJoin(flights, eq(flights.id, rounds.flightId))
        .innerJoin(courses, eq(courses.id, flights.courseId))
        .leftJoin(events, eq(events.id, flights.eventId))
        .where(eq(rounds.id, resourceId));
  }
}
