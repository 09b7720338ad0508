import { Injectable } from '@nestjs/common';
import { and, type Column, eq, exists, isNull, type SQL, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';

import { Database } from '../database/database.ts';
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

const ownRounds = alias(rounds, 'own_rounds');
const ownFlights = alias(flights, 'own_flights');

@Injectable()
export class AccessRepository {
  constructor(private readonly database: Database) {}

  /** Returns undefined when the resource does not exist. */
  async findRelations(userId: string, resource: Resource): Promise<ResourceRelations | undefined> {
    const [relations] = await this.selectRelations(userId, resource);
    return relations;
  }

  private selectRelations(userId: string, { type, id }: Resource): Promise<ResourceRelations[]> {
    const { client } = this.database;
    const courseFields = { clubRoles: this.selectClubRoles(userId, courses.clubId) };
    const eventFields = { ...courseFields, organiserId: events.organiserId };
    const flightFields = {
      ...eventFields,
      isPlayer: this.selectIsPlayer(userId, eq(ownFlights.id, flights.id)),
    };

    switch (type) {
      case 'club':
        return client
          .select({ clubRoles: this.selectClubRoles(userId, clubs.id) })
          .from(clubs)
          .where(eq(clubs.id, id));
      case 'course':
        return client.select(courseFields).from(courses).where(eq(courses.id, id));
      case 'event':
        return client
          .select({
            ...eventFields,
            isPlayer: this.selectIsPlayer(userId, eq(ownFlights.eventId, events.id)),
          })
          .from(events)
          .innerJoin(courses, eq(courses.id, events.courseId))
          .where(eq(events.id, id));
      case 'flight':
        return client
          .select(flightFields)
          .from(flights)
          .innerJoin(courses, eq(courses.id, flights.courseId))
          .leftJoin(events, eq(events.id, flights.eventId))
          .where(eq(flights.id, id));
      case 'round':
        return client
          .select({ ...flightFields, roundOwnerId: rounds.userId })
          .from(rounds)
          .innerJoin(flights, eq(flights.id, rounds.flightId))
          .innerJoin(courses, eq(courses.id, flights.courseId))
          .leftJoin(events, eq(events.id, flights.eventId))
          .where(eq(rounds.id, id));
    }
  }

  private selectClubRoles(userId: string, clubId: Column): SQL<ClubRole[]> {
    const roles = this.database.client
      .select({ role: clubMemberships.role })
      .from(clubMemberships)
      .where(and(eq(clubMemberships.userId, userId), eq(clubMemberships.clubId, clubId)));
    return sql`array${roles}`;
  }

  private selectIsPlayer(userId: string, flightCondition: SQL): SQL<boolean> {
    return exists(
      this.database.client
        .select({ id: ownRounds.id })
        .from(ownRounds)
        .innerJoin(ownFlights, eq(ownFlights.id, ownRounds.flightId))
        .where(and(eq(ownRounds.userId, userId), isNull(ownRounds.leftAt), flightCondition)),
    ).mapWith(Boolean);
  }
}
