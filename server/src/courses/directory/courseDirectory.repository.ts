import type { LatLng } from '@fairpace/domain';
import { Injectable } from '@nestjs/common';
import { and, eq, exists, getTableColumns, inArray, like, max, or, sql } from 'drizzle-orm';
import { omit } from 'es-toolkit';

import { Database } from '../../database/database.ts';
import {
  clubMemberships,
  clubs,
  courseHoles,
  courses,
  flights,
  holes,
  rounds,
} from '../../database/schema/index.ts';
import type { CourseSearchResult, CourseSummary } from '../courses.schemas.ts';
import { COURSE_HOLE_IDS, COURSE_NINES, IS_IN_USE } from '../courses.sql.ts';

const MAX_SEARCH_RESULTS = 50;

export type LocalTimeField = 'today' | 'utcOffsetMinutes' | 'clockChanges';
export type VisibleCourse = Pick<CourseSummary, 'timeZone'>;

export interface SearchTerm {
  /** Only letters and digits, so it needs no LIKE escaping. */
  text: string;
  /** The clubs whose name contains `text`. */
  clubIds: string[];
}

const SUMMARY_FIELDS = {
  ...omit(getTableColumns(courses), ['scenery', 'unassignedShapes']),
  clubName: clubs.name,
  nines: COURSE_NINES,
  holeIds: COURSE_HOLE_IDS,
  isInUse: IS_IN_USE,
  par: sql`(select coalesce(sum(${courseHoles.par}), 0) from ${courseHoles} where ${eq(courseHoles.courseId, courses.id)})`.mapWith(
    Number,
  ),
};

const CENTRE_OR_FIRST_TEE = sql<LatLng>`coalesce(
  ${courses.centre},
  (select ${holes.tee}
    from ${courseHoles} join ${holes} on ${eq(holes.id, courseHoles.holeId)}
    where ${eq(courseHoles.courseId, courses.id)} and ${courseHoles.number} = 1)
)`;

const LAST_TEE_SET_ID = sql<string | null>`
  (array_agg(${rounds.teeSetId} order by ${flights.teeTime} desc))[1]`;

@Injectable()
export class CourseDirectoryRepository {
  constructor(private readonly database: Database) {}

  listClubs(): Promise<{ id: string; name: string }[]> {
    return this.database.client.select({ id: clubs.id, name: clubs.name }).from(clubs);
  }

  searchPublishedCourses(
    userId: string,
    terms: SearchTerm[],
  ): Promise<Omit<CourseSearchResult, LocalTimeField>[]> {
    const { client } = this.database;
    const playedCourses = client
      .select({
        courseId: flights.courseId,
        lastPlayedAt: max(flights.teeTime).as('last_played_at'),
        lastTeeSetId: LAST_TEE_SET_ID.as('last_tee_set_id'),
      })
      .from(rounds)
      .innerJoin(flights, eq(flights.id, rounds.flightId))
      .where(eq(rounds.userId, userId))
      .groupBy(flights.courseId)
      .as('played_courses');
    return client
      .select({
        ...SUMMARY_FIELDS,
        centre: CENTRE_OR_FIRST_TEE,
        lastPlayedAt: playedCourses.lastPlayedAt,
        lastTeeSetId: playedCourses.lastTeeSetId,
      })
      .from(courses)
      .innerJoin(clubs, eq(clubs.id, courses.clubId))
      .leftJoin(playedCourses, eq(playedCourses.courseId, courses.id))
      .where(
        and(
          eq(courses.isPublished, true),
          ...terms.map(({ text, clubIds }) =>
            or(like(courses.searchText, `%${text}%`), inArray(courses.clubId, clubIds)),
          ),
        ),
      )
      .orderBy(sql`${playedCourses.lastPlayedAt} desc nulls last`, courses.searchText, courses.id)
      .limit(MAX_SEARCH_RESULTS);
  }

  listClubCourses(clubId: string): Promise<Omit<CourseSummary, LocalTimeField>[]> {
    return this.database.client
      .select(SUMMARY_FIELDS)
      .from(courses)
      .innerJoin(clubs, eq(clubs.id, courses.clubId))
      .where(eq(courses.clubId, clubId))
      .orderBy(courses.searchText, courses.id);
  }

  /** An unpublished course is visible to its club, and to those who have a round on it. */
  async findVisibleCourse(courseId: string, userId: string): Promise<VisibleCourse | undefined> {
    const { client } = this.database;
    const memberships = client
      .select()
      .from(clubMemberships)
      .where(and(eq(clubMemberships.userId, userId), eq(clubMemberships.clubId, courses.clubId)));
    const ownRounds = client
      .select({ id: rounds.id })
      .from(rounds)
      .innerJoin(flights, eq(flights.id, rounds.flightId))
      .where(and(eq(rounds.userId, userId), eq(flights.courseId, courseId)));
    const [course] = await client
      .select({ timeZone: courses.timeZone })
      .from(courses)
      .where(
        and(
          eq(courses.id, courseId),
          or(eq(courses.isPublished, true), exists(memberships), exists(ownRounds)),
        ),
      );
    return course;
  }
}
