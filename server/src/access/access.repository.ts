import { Injectable } from '@nestjs/common';
import { and, type Column, eq, exists, isNull, type SQL, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';

import { Database, type PreparableQuery } from '../database/database.ts';
import {
  clubMemberships,
  type ClubRole,
  clubs,
  courses,
  events,
  flights,
  rounds,
} from '../database/schema/index.ts';
import type { ResourceType } from './accessRules.ts';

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

const USER_ID = sql.placeholder('userId');
const RESOURCE_ID = sql.placeholder('resourceId');

const ownRounds = alias(rounds, 'own_rounds');
const ownFlights = alias(flights, 'own_flights');

@Injectable()
export class AccessRepository {
  constructor(private readonly database: Database) {}

  /** Returns undefined when the resource does not exist. */
  async findRelations(
    userId: string,
    { type, id }: Resource,
  ): Promise<ResourceRelations | undefined> {
    const [relations] = await this.database.runPreparedQuery(
      `select_${type}_relations`,
      { userId, resourceId: id },
      () => this.selectRelations(type),
    );
    return relations;
  }

  async listPlayedCourseIds(userId: string): Promise<string[]> {
    const rows = await this.database.client
      .select({ courseId: flights.courseId })
      .from(rounds)
      .innerJoin(flights, eq(flights.id, rounds.flightId))
      .where(eq(rounds.userId, userId));
    return rows.map(({ courseId }) => courseId);
  }

  private selectRelations(type: ResourceType): PreparableQuery<ResourceRelations[]> {
    const { client } = this.database;
    const courseFields = { clubRoles: this.selectClubRoles(courses.clubId) };
    const eventFields = { ...courseFields, organiserId: events.organiserId };
    const flightFields = {
      ...eventFields,
      isPlayer: this.selectIsPlayer(eq(ownFlights.id, flights.id)),
    };

    switch (type) {
      case 'club':
        return client
          .select({ clubRoles: this.selectClubRoles(clubs.id) })
          .from(clubs)
          .where(eq(clubs.id, RESOURCE_ID));
      case 'course':
        return client.select(courseFields).from(courses).where(eq(courses.id, RESOURCE_ID));
      case 'event':
        return client
          .select({
            ...eventFields,
            isPlayer: this.selectIsPlayer(eq(ownFlights.eventId, events.id)),
          })
          .from(events)
          .innerJoin(courses, eq(courses.id, events.courseId))
          .where(eq(events.id, RESOURCE_ID));
      case 'flight':
        return client
          .select(flightFields)
          .from(flights)
          .innerJoin(courses, eq(courses.id, flights.courseId))
          .leftJoin(events, eq(events.id, flights.eventId))
          .where(eq(flights.id, RESOURCE_ID));
      case 'round':
        return client
          .select({ ...flightFields, roundOwnerId: rounds.userId })
          .from(rounds)
          .innerJoin(flights, eq(flights.id, rounds.flightId))
          .innerJoin(courses, eq(courses.id, flights.courseId))
          .leftJoin(events, eq(events.id, flights.eventId))
          .where(eq(rounds.id, RESOURCE_ID));
    }
  }

  private selectClubRoles(clubId: Column): SQL<ClubRole[]> {
    const roles = this.database.client
      .select({ role: clubMemberships.role })
      .from(clubMemberships)
      .where(and(eq(clubMemberships.userId, USER_ID), eq(clubMemberships.clubId, clubId)));
    return sql`array${roles}`;
  }

  private selectIsPlayer(flightCondition: SQL): SQL<boolean> {
    return exists(
      this.database.client
        .select({ id: ownRounds.id })
        .from(ownRounds)
        .innerJoin(ownFlights, eq(ownFlights.id, ownRounds.flightId))
        .where(and(eq(ownRounds.userId, USER_ID), isNull(ownRounds.leftAt), flightCondition)),
    ).mapWith(Boolean);
  }
}
