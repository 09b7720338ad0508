import type { CourseCards } from '@fairpace/domain';
import { Injectable } from '@nestjs/common';
import {
  and,
  asc,
  desc,
  eq,
  getTableColumns,
  inArray,
  isNotNull,
  ne,
  notExists,
  or,
  type SQL,
  sql,
} from 'drizzle-orm';

import { omit } from 'es-toolkit';
import { COURSE_NINES } from '../courses/courses.sql.ts';
import { Database, type PreparableQuery } from '../database/database.ts';
import {
  clubMemberships,
  type ClubRole,
  courses,
  eventParticipants,
  events,
  flights,
} from '../database/schema/index.ts';
import { ApiError } from '../errors/apiError.ts';
import type { EventDetail, EventListQuery } from './events.schemas.ts';

type EventRow = typeof events.$inferInsert;

export interface CodeTarget {
  eventId: string;
  flightId?: string;
}

const HOLE_COUNT = sql<9 | 18>`case when ${events.holeSelection} = 'all'
  then coalesce(jsonb_array_length(${events.cards} -> 'holes'), ${courses.holeCount}) else 9 end`;

const DATE_ORDER = [desc(events.date), asc(events.name), asc(events.id)];

const ORDERS: Record<EventListQuery['order'], SQL[]> = {
  date: DATE_ORDER,
  status: [
    desc(eq(events.status, 'live')),
    sql`case when ${events.status} <> 'closed' then ${events.date} end nulls last`,
    ...DATE_ORDER,
  ],
};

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

  /** Null while the event follows its course's cards. */
  async findCards(eventId: string): Promise<CourseCards | null> {
    const [event] = await this.database.client
      .select({ cards: events.cards })
      .from(events)
      .where(eq(events.id, eventId));
    return event?.cards ?? null;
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

  /** An organiser's own events, and every event of an admin's clubs. */
  listManagedEvents(userId: string, query: EventListQuery): Promise<EventDetail[]> {
    const { clubId, order, offset = 0, limit } = query;
    const isClubRole = (role: ClubRole): SQL =>
      inArray(
        courses.clubId,
        this.database.client
          .select({ id: clubMemberships.clubId })
          .from(clubMemberships)
          .where(and(eq(clubMemberships.userId, userId), eq(clubMemberships.role, role))),
      );
    // Selected first, so that only the returned events have their participants and flights counted.
    const ids = this.database.client
      .select({ id: events.id })
      .from(events)
      .innerJoin(courses, eq(courses.id, events.courseId))
      .where(
        and(
          clubId ? eq(courses.clubId, clubId) : undefined,
          or(isClubRole('admin'), and(eq(events.organiserId, userId), isClubRole('organiser'))),
        ),
      )
      .orderBy(...ORDERS[order])
      .offset(offset);
    return this.selectEvents(
      inArray(events.id, limit === undefined ? ids : ids.limit(limit)),
      ORDERS[order],
    );
  }

  /** The events that are not closed and have no started flight. */
  async listUnstartedIds(courseId: string): Promise<string[]> {
    const startedFlights = this.database.client
      .select({ id: flights.id })
      .from(flights)
      .where(and(eq(flights.eventId, events.id), isNotNull(flights.startedAt)));
    const rows = await this.database.client
      .select({ id: events.id })
      .from(events)
      .where(
        and(eq(events.courseId, courseId), ne(events.status, 'closed'), notExists(startedFlights)),
      )
      .orderBy(events.id);
    return rows.map(({ id }) => id);
  }

  async listAdminIds(courseId: string): Promise<string[]> {
    const admins = await this.database.client
      .select({ userId: clubMemberships.userId })
      .from(clubMemberships)
      .innerJoin(courses, eq(courses.clubId, clubMemberships.clubId))
      .where(and(eq(courses.id, courseId), eq(clubMemberships.role, 'admin')));
    return admins.map(({ userId }) => userId);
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

  async transferEvents(clubId: string, fromUserId: string, toUserId: string): Promise<void> {
    await this.database.client
      .update(events)
      .set({ organiserId: toUserId })
      .from(courses)
      .where(
        and(
          eq(courses.id, events.courseId),
          eq(courses.clubId, clubId),
          eq(events.organiserId, fromUserId),
        ),
      );
  }

  async deleteEvent(eventId: string): Promise<void> {
    await this.database.client.delete(events).where(eq(events.id, eventId));
  }

  private selectEvents(
    condition: SQL | undefined,
    order = DATE_ORDER,
  ): Promise<EventDetail[]> & PreparableQuery<EventDetail[]> {
    const { client } = this.database;
    return client
      .select({
        ...omit(getTableColumns(events), ['cards']),
        clubId: courses.clubId,
        courseName: courses.name,
        nines: COURSE_NINES,
        holeCount: HOLE_COUNT,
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
      .orderBy(...order);
  }
}
