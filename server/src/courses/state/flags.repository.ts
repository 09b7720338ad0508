import type { FlagPosition } from '@fairpace/domain';
import { Injectable } from '@nestjs/common';
import { and, eq, getTableColumns, gte, or, type SQL } from 'drizzle-orm';

import { Database } from '../../database/database.ts';
import { courseHoles, flagPositions } from '../../database/schema/index.ts';

type FlagRow = typeof flagPositions.$inferSelect;
type CourseFlag = FlagRow & FlagPosition;

@Injectable()
export class FlagsRepository {
  constructor(private readonly database: Database) {}

  listFlags(courseId: string, date: string): Promise<CourseFlag[]> {
    return this.listCourseFlags(courseId, eq(flagPositions.date, date));
  }

  listFlagsFromDate(courseId: string, firstDate: string): Promise<CourseFlag[]> {
    return this.listCourseFlags(courseId, gte(flagPositions.date, firstDate));
  }

  async insertFlags(flags: FlagRow[]): Promise<void> {
    if (flags.length > 0) await this.database.client.insert(flagPositions).values(flags);
  }

  async deleteFlags(keys: Pick<FlagRow, 'date' | 'holeId'>[]): Promise<void> {
    if (keys.length === 0) return;
    const keyConditions = keys.map(({ date, holeId }) =>
      and(eq(flagPositions.date, date), eq(flagPositions.holeId, holeId)),
    );
    await this.database.client.delete(flagPositions).where(or(...keyConditions));
  }

  /** The flag of a hole that the course plays twice is listed under both numbers. */
  private listCourseFlags(courseId: string, dateCondition: SQL): Promise<CourseFlag[]> {
    return this.database.client
      .select({ ...getTableColumns(flagPositions), holeNumber: courseHoles.number })
      .from(flagPositions)
      .innerJoin(courseHoles, eq(courseHoles.holeId, flagPositions.holeId))
      .where(and(eq(courseHoles.courseId, courseId), dateCondition))
      .orderBy(courseHoles.number);
  }
}
