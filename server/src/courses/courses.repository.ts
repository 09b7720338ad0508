import type { CourseDraft, Nine, SceneryShape, UnassignedShape } from '@fairpace/domain';
import { Injectable } from '@nestjs/common';
import {
  and,
  type Column,
  eq,
  getTableColumns,
  gte,
  inArray,
  ne,
  or,
  type SQL,
  sql,
} from 'drizzle-orm';
import { omit } from 'es-toolkit';

import { Database } from '../database/database.ts';
import {
  clubs,
  courseHoles,
  courses,
  eventParticipants,
  events,
  flights,
  holes,
} from '../database/schema/index.ts';
import { COURSE_NINES, IS_IN_USE } from './courses.sql.ts';
import type { CourseSetup } from './courseSetup.schemas.ts';
import { createHoleDraftFromRows } from './layout/holeRows.ts';
import { createSearchText } from './searchText.ts';

export type NewCourse = CourseDraft & Pick<CourseSetup, 'id' | 'clubId' | 'isPublished'>;

export interface StoredSetup extends CourseSetup {
  course: Omit<CourseDraft, 'nines'> & { nines: Nine[] };
}

export interface ClubCourse extends Pick<CourseSetup, 'id' | 'revision'> {
  name: string;
  nines: Nine[];
  /** Published, or with flights or events. */
  isPlayable: boolean;
}

/** A flight or an event that can still be played. */
export interface CourseBooking {
  teeSetId: string | null;
  isPlaying: boolean;
}

export interface SetupOptions {
  /** Fairways, hazards and scenery, which are most of a course's size. Otherwise they are empty. */
  includeMapAreas: boolean;
}

export const WITHOUT_MAP_AREAS: SetupOptions = { includeMapAreas: false };

const EMPTY_MAP_AREAS = { fairways: sql<never[]>`'[]'::jsonb`, hazards: sql<never[]>`'[]'::jsonb` };

/** Reads a large list of the course in the first hole's row only. */
function selectOnce<Item>(column: Column, isIncluded: boolean): SQL<Item[]> {
  return sql`case when ${isIncluded} and ${courseHoles.number} = 1 then ${column} else '[]'::jsonb end`;
}

@Injectable()
export class CoursesRepository {
  constructor(private readonly database: Database) {}

  async findRevision(courseId: string): Promise<number | undefined> {
    const [course] = await this.database.runPreparedQuery(
      'select_course_revision',
      { courseId },
      (client) =>
        client
          .select({ revision: courses.revision })
          .from(courses)
          .where(eq(courses.id, sql.placeholder('courseId'))),
    );
    return course?.revision;
  }

  /** One statement, so that the holes belong to the returned revision. */
  async findSetup(
    courseId: string,
    { includeMapAreas }: SetupOptions = { includeMapAreas: true },
  ): Promise<StoredSetup | undefined> {
    const holeFields = { ...getTableColumns(holes), ...(!includeMapAreas && EMPTY_MAP_AREAS) };
    const courseFields = {
      ...getTableColumns(courses),
      scenery: selectOnce<SceneryShape>(courses.scenery, includeMapAreas),
      unassignedShapes: selectOnce<UnassignedShape>(courses.unassignedShapes, includeMapAreas),
    };
    const rows = await this.database.client
      .select({
        course: courseFields,
        isInUse: IS_IN_USE,
        nines: COURSE_NINES,
        courseHole: courseHoles,
        hole: holeFields,
      })
      .from(courses)
      .innerJoin(courseHoles, eq(courseHoles.courseId, courses.id))
      .innerJoin(holes, eq(holes.id, courseHoles.holeId))
      .where(eq(courses.id, courseId))
      .orderBy(courseHoles.number);
    if (!rows[0]) return undefined;

    const { id, clubId, revision, isPublished, ...settings } = omit(rows[0].course, ['searchText']);
    const { isInUse, nines } = rows[0];
    const holeDrafts = rows.map((row) =>
      createHoleDraftFromRows(row.courseHole, row.hole, settings.teeSets),
    );
    const course = { ...settings, nines, holes: holeDrafts };
    const holeIds = rows.map(({ hole }) => hole.id);
    return { id, clubId, revision, isPublished, isInUse, course, holeIds };
  }

  /** Every course of the club that owns `courseId`. */
  listClubCourses(courseId: string): Promise<ClubCourse[]> {
    return this.database.runPreparedQuery('select_club_courses', { courseId }, (client) =>
      client
        .select({
          id: courses.id,
          name: courses.name,
          revision: courses.revision,
          nines: COURSE_NINES,
          isPlayable: sql<boolean>`${courses.isPublished} or ${IS_IN_USE}`,
        })
        .from(courses)
        .where(
          eq(
            courses.clubId,
            sql`(select club_id from courses where id = ${sql.placeholder('courseId')})`,
          ),
        )
        .orderBy(courses.searchText, courses.id),
    );
  }

  /** Serialises the edits of a club's courses, which can share holes, until the transaction ends. */
  async lockClub(clubId: string): Promise<void> {
    await this.database.client
      .select({ id: clubs.id })
      .from(clubs)
      .where(eq(clubs.id, clubId))
      .for('no key update');
  }

  /** Blocks other edits in the club, and the course's new flights and events, until the transaction ends. */
  async lockCourse(courseId: string): Promise<void> {
    const { client } = this.database;
    const isCourse = eq(courses.id, courseId);
    const [course] = await client.select({ clubId: courses.clubId }).from(courses).where(isCourse);
    if (!course) return;
    await this.lockClub(course.clubId);
    await client.select({ id: courses.id }).from(courses).where(isCourse).for('update');
  }

  /** Includes today's finished and abandoned flights, because they can resume. */
  listBookings(courseId: string, today: string): Promise<CourseBooking[]> {
    const { client } = this.database;
    const canBePlayed = or(
      gte(flights.playDate, today),
      inArray(flights.status, ['waiting', 'playing']),
    );
    const isOpenEvent = and(eq(events.courseId, courseId), ne(events.status, 'closed'));
    return client
      .select({
        teeSetId: flights.teeSetId,
        isPlaying: sql<boolean>`${flights.status} = 'playing'`,
      })
      .from(flights)
      .where(and(eq(flights.courseId, courseId), canBePlayed))
      .union(
        client
          .select({ teeSetId: events.teeSetId, isPlaying: sql<boolean>`false` })
          .from(events)
          .where(isOpenEvent),
      )
      .union(
        client
          .select({ teeSetId: eventParticipants.teeSetId, isPlaying: sql<boolean>`false` })
          .from(eventParticipants)
          .innerJoin(events, eq(events.id, eventParticipants.eventId))
          .where(isOpenEvent),
      );
  }

  /** Stores the course without its holes. Returns false when a course with this id exists. */
  async insertCourse(course: NewCourse): Promise<boolean> {
    const { rowCount } = await this.database.client
      .insert(courses)
      .values({ ...omit(course, ['holes', 'nines']), searchText: createSearchText(course) })
      .onConflictDoNothing();
    return rowCount === 1;
  }

  /** Stores all but the holes. The caller holds the course's lock. */
  async updateSettings({ id, revision, isPublished, course }: CourseSetup): Promise<void> {
    const settings = omit(course, ['holes', 'nines']);
    await this.database.client
      .update(courses)
      .set({ ...settings, revision, isPublished, searchText: createSearchText(course) })
      .where(eq(courses.id, id));
  }

  async incrementRevisions(courseIds: string[]): Promise<void> {
    await this.database.client
      .update(courses)
      .set({ revision: sql`${courses.revision} + 1` })
      .where(inArray(courses.id, courseIds));
  }

  async deleteCourse(courseId: string): Promise<void> {
    await this.database.client.delete(courses).where(eq(courses.id, courseId));
  }
}
