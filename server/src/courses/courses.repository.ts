import type { CourseDraft, HoleDraft } from '@fairpace/domain';
import { Injectable } from '@nestjs/common';
import { eq, sql } from 'drizzle-orm';
import { omit } from 'es-toolkit';

import { Database } from '../database/database.ts';
import { courses, events, flights, holes } from '../database/schema/index.ts';
import { createSearchText } from './searchText.ts';

export interface StoredCourse extends CourseDraft {
  id: string;
  clubId: string;
  revision: number;
  isPublished: boolean;
  /** Whether a flight or an event refers to the course. */
  isInUse: boolean;
}

type NewCourse = CourseDraft & Pick<StoredCourse, 'id' | 'clubId' | 'isPublished'>;

const IS_IN_USE = sql<boolean>`
  exists (select from ${flights} where ${eq(flights.courseId, courses.id)})
  or exists (select from ${events} where ${eq(events.courseId, courses.id)})`;

@Injectable()
export class CoursesRepository {
  constructor(private readonly database: Database) {}

  async findRevision(courseId: string): Promise<number | undefined> {
    const [course] = await this.database.client
      .select({ revision: courses.revision })
      .from(courses)
      .where(eq(courses.id, courseId));
    return course?.revision;
  }

  /** One statement, so that the holes belong to the returned revision. */
  async findCourse(courseId: string): Promise<StoredCourse | undefined> {
    const rows = await this.database.client
      .select({ course: courses, isInUse: IS_IN_USE, hole: holes })
      .from(courses)
      .innerJoin(holes, eq(holes.courseId, courses.id))
      .where(eq(courses.id, courseId))
      .orderBy(holes.number);
    if (!rows[0]) return undefined;
    return {
      ...omit(rows[0].course, ['searchText']),
      isInUse: rows[0].isInUse,
      holes: rows.map(({ hole }) => omit(hole, ['courseId'])),
    };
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

  private async insertHoles(courseId: string, holeDrafts: HoleDraft[]): Promise<void> {
    await this.database.client
      .insert(holes)
      .values(holeDrafts.map((hole) => ({ ...hole, courseId })));
  }
}
