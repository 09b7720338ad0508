import type { CourseDraft, HoleDraft } from '@fairpace/domain';
import { Injectable } from '@nestjs/common';
import { and, eq, getTableColumns, gte, inArray, min, ne, notInArray, or, sql } from 'drizzle-orm';
import { isEqual, omit, partition } from 'es-toolkit';

import { Database } from '../database/database.ts';
import { courses, eventParticipants, events, flights, holes } from '../database/schema/index.ts';
import type { CourseSetup } from './courseSetup.schemas.ts';
import { createSearchText } from './searchText.ts';

type NewCourse = CourseDraft & Pick<CourseSetup, 'id' | 'clubId' | 'isPublished'>;

/** A flight or an event that can still be played. */
export interface CourseBooking {
  teeSetId: string | null;
  isPlaying: boolean;
}

/** `min` always reads the index. For `exists`, PostgreSQL scans all flights when courses are few. */
const IS_IN_USE = sql<boolean>`
  (select ${min(flights.playDate)} from ${flights} where ${eq(flights.courseId, courses.id)}) is not null
  or exists (select from ${events} where ${eq(events.courseId, courses.id)})`;

const EMPTY_MAP_AREAS = { fairways: sql<never[]>`'[]'::jsonb`, hazards: sql<never[]>`'[]'::jsonb` };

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
    { includeMapAreas } = { includeMapAreas: true },
  ): Promise<CourseSetup | undefined> {
    const holeFields = { ...getTableColumns(holes), ...(!includeMapAreas && EMPTY_MAP_AREAS) };
    const rows = await this.database.client
      .select({ course: courses, isInUse: IS_IN_USE, hole: holeFields })
      .from(courses)
      .innerJoin(holes, eq(holes.courseId, courses.id))
      .where(eq(courses.id, courseId))
      .orderBy(holes.number);
    if (!rows[0]) return undefined;

    const { id, clubId, revision, isPublished, ...settings } = omit(rows[0].course, ['searchText']);
    const course = { ...settings, holes: rows.map(({ hole }) => omit(hole, ['courseId'])) };
    return { id, clubId, revision, isPublished, isInUse: rows[0].isInUse, course };
  }

  /** Blocks other edits, and new flights and events, until the transaction ends. */
  async lockCourse(courseId: string): Promise<void> {
    await this.database.client
      .select({ id: courses.id })
      .from(courses)
      .where(eq(courses.id, courseId))
      .for('update');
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

  /** Does nothing when a course with this id exists. */
  async insertCourse({ holes: holeDrafts, ...course }: NewCourse): Promise<void> {
    await this.database.runInTransaction(async () => {
      const { rowCount } = await this.database.client
        .insert(courses)
        .values({ ...course, searchText: createSearchText(course) })
        .onConflictDoNothing();
      if (rowCount) await this.insertHoles(course.id, holeDrafts);
    });
  }

  /** Rewrites only the holes that differ from `before`. The caller holds the course's lock. */
  async updateSetup(before: CourseSetup, after: CourseSetup): Promise<void> {
    const { id, revision, isPublished, course } = after;
    const { holes: holeDrafts, ...settings } = course;
    await this.database.client
      .update(courses)
      .set({ ...settings, revision, isPublished, searchText: createSearchText(course) })
      .where(eq(courses.id, id));

    const [unchangedHoles, changedHoles] = partition(holeDrafts, (hole) =>
      isEqual(hole, before.course.holes[hole.number - 1]),
    );
    const unchangedNumbers = unchangedHoles.map(({ number }) => number);
    await this.database.client
      .delete(holes)
      .where(and(eq(holes.courseId, id), notInArray(holes.number, unchangedNumbers)));
    if (changedHoles.length > 0) await this.insertHoles(id, changedHoles);
  }

  async deleteCourse(courseId: string): Promise<void> {
    await this.database.client.delete(courses).where(eq(courses.id, courseId));
  }

  private async insertHoles(courseId: string, holeDrafts: HoleDraft[]): Promise<void> {
    await this.database.client
      .insert(holes)
      .values(holeDrafts.map((hole) => ({ ...hole, courseId })));
  }
}
