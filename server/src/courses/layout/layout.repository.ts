import { type Nine, SHARED_FIELDS, TEE_FIELDS } from '@fairpace/domain';
import { Injectable } from '@nestjs/common';
import { and, eq, inArray, ne, notExists, sql } from 'drizzle-orm';

import { Database } from '../../database/database.ts';
import { courseHoles, holeLogs, holes, nines } from '../../database/schema/index.ts';
import { pickExcludedColumns } from '../../database/upserts.ts';
import type { CourseHoleRow, HoleRow } from './holeRows.ts';
import type { ClubNine } from './resolveNines.ts';

const NINE_GREENS = sql<ClubNine['holes']>`to_json(array(
  select json_build_object('greenCentre', green_centre)
  from holes where nine_id = nines.id order by number_in_nine))`;

const NINE_COURSE_IDS = sql<string[]>`to_json(array(
  select distinct course_id
  from course_holes join holes on holes.id = hole_id where nine_id = nines.id))`;

@Injectable()
export class LayoutRepository {
  constructor(private readonly database: Database) {}

  listClubNines(clubId: string): Promise<ClubNine[]> {
    return this.database.client
      .select({ id: nines.id, name: nines.name, holes: NINE_GREENS, courseIds: NINE_COURSE_IDS })
      .from(nines)
      .where(eq(nines.clubId, clubId))
      .orderBy(nines.id);
  }

  listHoles(nineIds: string[]): Promise<HoleRow[]> {
    return this.database.client.select().from(holes).where(inArray(holes.nineId, nineIds));
  }

  listCourseHoles(courseId: string): Promise<CourseHoleRow[]> {
    return this.database.client
      .select()
      .from(courseHoles)
      .where(eq(courseHoles.courseId, courseId));
  }

  /** Those of `nineIds` that belong to another club. */
  async listForeignNineIds(clubId: string, nineIds: string[]): Promise<string[]> {
    const rows = await this.database.client
      .select({ id: nines.id })
      .from(nines)
      .where(and(inArray(nines.id, nineIds), ne(nines.clubId, clubId)));
    return rows.map(({ id }) => id);
  }

  async upsertNine(clubId: string, { id, name }: Nine): Promise<void> {
    await this.database.client
      .insert(nines)
      .values({ id, clubId, name })
      .onConflictDoUpdate({ target: nines.id, set: { name }, setWhere: eq(nines.clubId, clubId) });
  }

  async upsertHoles(rows: HoleRow[]): Promise<void> {
    if (rows.length === 0) return;
    await this.database.client
      .insert(holes)
      .values(rows)
      .onConflictDoUpdate({
        target: holes.id,
        set: pickExcludedColumns([...TEE_FIELDS, ...SHARED_FIELDS]),
      });
  }

  async replaceCourseHoles(courseId: string, rows: CourseHoleRow[]): Promise<void> {
    await this.database.client.delete(courseHoles).where(eq(courseHoles.courseId, courseId));
    await this.database.client.insert(courseHoles).values(rows);
  }

  /** Changes the other courses that play the hole with the par and par time of `before`. */
  async spreadParTime(before: CourseHoleRow, parTimeMin: number | null): Promise<void> {
    await this.database.client
      .update(courseHoles)
      .set({ parTimeMin })
      .where(
        and(
          eq(courseHoles.holeId, before.holeId),
          ne(courseHoles.courseId, before.courseId),
          sql`${courseHoles.par} is not distinct from ${before.par}`,
          sql`${courseHoles.parTimeMin} is not distinct from ${before.parTimeMin}`,
        ),
      );
  }

  /** A nine that no course plays stays as long as a hole log refers to it. */
  async deleteUnusedNines(clubId: string): Promise<void> {
    const { client } = this.database;
    const usageConditions = [courseHoles, holeLogs].map((table) =>
      notExists(
        client
          .select({ id: holes.id })
          .from(holes)
          .innerJoin(table, eq(table.holeId, holes.id))
          .where(eq(holes.nineId, nines.id)),
      ),
    );
    await client.delete(nines).where(and(eq(nines.clubId, clubId), ...usageConditions));
  }
}
