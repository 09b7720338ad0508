import { Injectable } from '@nestjs/common';
import { and, desc, eq, getTableColumns, inArray, isNotNull, type SQL, sql } from 'drizzle-orm';

import { Database, type PreparableQuery } from '../database/database.ts';
import {
  clubMemberships,
  courses,
  eventParticipants,
  events,
  flights,
} from '../database/schema/index.ts';
import { ApiError } from '../errors/apiError.ts';
import type { EventDetail } from './events.schemas.ts';

type EventRow = typeof events.$inferInsert;

export interface CodeTarget {
  eventId: string;
  flightId?: string;
}

@Injectable()
export class EventsRepository {
  constructor(private readonly database: Database) {}

  async getEvent(eventId: string): Promise<EventDetail> {
    const [event] = await this.database.runPreparedQuery('select_event', { eventId }, () =>
      this.selectEvents(eq(events.id, sql.placeholder('eventId'))),
    );
    if (!event) throw new ApiError('not_found', `No event has id ${eventId}`);
    return event;
  }

  async findIdByClubhouseToken(tokenHash: string): Promise<string | undefined> {
    const [event] = await this.database.client
      .select({ id: events.id })
      .from(events)
      .where(eq(events.clubhouseTokenHash, tokenHash));
    return event?.id;
  }

  /** `code` is an event's code, or the code of one of its flights. */
  async findCodeTarget(code: string): Promise<CodeTarget | undefined> {
    const { client } = this.database;
    const [event] = await client
      .select({ eventId: events.id })
      .from(events)
      .where(eq(events.code, code));
    if (event) return event;
    const [flight] = await client
      .select({ eventId: events.id, flightId: flights.id })
      .from(flights)
      .innerJoin(events, eq(events.id, flights.eventId))
      .where(eq(flights.code, code));
    return flight;
  }

  listOrganisedEvents(userId: string): Promise<EventDetail[]> {
    const clubIds = this.database.client
      .select({ id: clubMemberships.clubId })
      .from(clubMemberships)
      .where(
        and(
          eq(clubMemberships.userId, userId),
          inArray(clubMemberships.role, ['organiser', 'admin']),
        ),
      );
    return this.selectEvents(and(eq(events.organiserId, userId), inArray(courses.clubId, clubIds)));
  }

  /** Score writes hold a share lock on this row, so none is in progress after this call. */
  async lockEvent(eventId: string): Promise<void> {
    await this.database.client
      .select({ id: events.id })
      .from(events)
      .where(eq(events.id, eventId))
      .for('no key update');
  }

  /** Does nothing when the id or the code is taken. Returns whether an event with the id exists. */
  async insertEvent(event: EventRow & { id: string }): Promise<boolean> {
    await this.database.client.insert(events).values(event).onConflictDoNothing();
    return (await this.database.client.$count(events, eq(events.id, event.id))) > 0;
  }

  async updateEvent(eventId: string, changes: Partial<EventRow>): Promise<void> {
    await this.database.client.update(events).set(changes).where(eq(events.id, eventId));
  }

  async deleteEvent(eventId: string): Promise<void> {
    await this.database.client.delete(events).where(eq(events.id, eventId));
  }

  private selectEvents(
    condition: SQL | undefined,
  ): Promise<EventDetail[]> & PreparableQuery<EventDetail[]> {
    const { client } = this.database;
    return client
      .select({
        ...getTableColumns(events),
        clubId: courses.clubId,
        courseName: courses.name,
        holeCount: courses.holeCount,
        hasClubhouseLink: isNotNull(events.clubhouseTokenHash).mapWith(Boolean),
        participantCount: client.$count(
          eventParticipants,
          eq(eventParticipants.eventId, events.id),
        ),
        flightCount: client.$count(flights, eq(flights.eventId, events.id)),
      })
      .from(events)
      .innerJoin(courses, eq(courses.id, events.courseId))
      .where(condition)
      .orderBy(desc(events.date), events.name);
  }
}
