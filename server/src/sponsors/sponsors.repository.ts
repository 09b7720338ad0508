import { Injectable } from '@nestjs/common';
import { and, eq, isNull, type Placeholder, type SQL, sql } from 'drizzle-orm';

import { COURSE_NINES } from '../courses/courses.sql.ts';
import { Database } from '../database/database.ts';
import {
  clubs,
  courseHoles,
  courses,
  events,
  flights,
  sponsorLogos,
  sponsors,
} from '../database/schema/index.ts';
import { LOGO_FIELDS } from './logos.repository.ts';
import type { ScopeHole } from './placements.ts';
import type { StoredSponsor } from './sponsors.schemas.ts';

/** An event, or the whole club when `eventId` is null. */
export interface SponsorScope {
  clubId: string;
  eventId: string | null;
  /** The event's or flight's course. Without it, all courses of the club. */
  courseId?: string;
}

type Id = string | Placeholder;

function matchScope({ clubId, eventId }: { clubId: Id; eventId: Id | null }): SQL | undefined {
  return eventId === null
    ? and(isNull(sponsors.eventId), eq(sponsors.clubId, clubId))
    : eq(sponsors.eventId, eventId);
}

@Injectable()
export class SponsorsRepository {
  constructor(private readonly database: Database) {}

  async findEventScope(eventId: string): Promise<SponsorScope | undefined> {
    const [scope] = await this.database.runPreparedQuery(
      'select_event_sponsor_scope',
      { eventId },
      (client) =>
        client
          .select({ clubId: courses.clubId, eventId: events.id, courseId: courses.id })
          .from(events)
          .innerJoin(courses, eq(courses.id, events.courseId))
          .where(eq(events.id, sql.placeholder('eventId'))),
    );
    return scope;
  }

  async findFlightScope(flightId: string): Promise<SponsorScope | undefined> {
    const [scope] = await this.database.client
      .select({ clubId: courses.clubId, eventId: flights.eventId, courseId: courses.id })
      .from(flights)
      .innerJoin(courses, eq(courses.id, flights.courseId))
      .where(eq(flights.id, flightId));
    return scope;
  }

  /** Serialises changes to the scope's sponsors. Returns false when its event was deleted. */
  async lockScope({ clubId, eventId }: SponsorScope): Promise<boolean> {
    const table = eventId === null ? clubs : events;
    const rows = await this.database.client
      .select({ id: table.id })
      .from(table)
      .where(eq(table.id, eventId ?? clubId))
      .for('no key update');
    return rows.length > 0;
  }

  /** Sorted by number. */
  listHoles({ clubId, courseId }: SponsorScope): Promise<ScopeHole[]> {
    return this.database.client
      .select({
        courseId: courses.id,
        holeId: courseHoles.holeId,
        number: courseHoles.number,
        nines: COURSE_NINES,
      })
      .from(courseHoles)
      .innerJoin(courses, eq(courses.id, courseHoles.courseId))
      .where(courseId ? eq(courses.id, courseId) : eq(courses.clubId, clubId))
      .orderBy(courseHoles.number, courses.id);
  }

  listSponsors(scope: SponsorScope): Promise<StoredSponsor[]> {
    const { clubId, eventId } = scope;
    const name = eventId === null ? 'select_club_sponsors' : 'select_event_sponsors';
    return this.database.runPreparedQuery(name, { clubId, eventId }, (client) =>
      client
        .select({
          id: sponsors.id,
          name: sponsors.name,
          logo: LOGO_FIELDS,
          holeIds: sponsors.holeIds,
          isOnLeaderboard: sponsors.isOnLeaderboard,
        })
        .from(sponsors)
        .innerJoin(sponsorLogos, eq(sponsorLogos.id, sponsors.logoId))
        .where(
          matchScope({
            clubId: sql.placeholder('clubId'),
            eventId: eventId === null ? null : sql.placeholder('eventId'),
          }),
        )
        .orderBy(sponsors.createdAt, sponsors.id),
    );
  }

  /** Returns false when the sponsor's id exists in another scope. */
  async upsertSponsor(
    scope: SponsorScope,
    { id, logo, ...fields }: StoredSponsor,
  ): Promise<boolean> {
    const values = { ...fields, logoId: logo.id };
    const rows = await this.database.client
      .insert(sponsors)
      .values({ id, clubId: scope.clubId, eventId: scope.eventId, ...values })
      .onConflictDoUpdate({ target: sponsors.id, set: values, setWhere: matchScope(scope) })
      .returning({ id: sponsors.id });
    return rows.length > 0;
  }

  async deleteSponsor(scope: SponsorScope, sponsorId: string): Promise<void> {
    await this.database.client
      .delete(sponsors)
      .where(and(eq(sponsors.id, sponsorId), matchScope(scope)));
  }
}
