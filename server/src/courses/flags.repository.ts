import type { FlagPosition } from '@fairpace/domain';
import { Injectable } from '@nestjs/common';
import { and, eq, gte, or } from 'drizzle-orm';

import { Database } from '../database/database.ts';
import { flagPositions } from '../database/schema/index.ts';

type FlagRow = typeof flagPositions.$inferSelect;

@Injectable()
export class FlagsRepository {
  constructor(private readonly database: Database) {}

  listFlags(courseId: string, date: string): Promise<FlagPosition[]> {
    return this.database.client
      .select({ holeNumber: flagPositions.holeNumber, point: flagPositions.point })
      .from(flagPositions)
      .where(and(eq(flagPositions.courseId, courseId), eq(flagPositions.date, date)))
      .orderBy(flagPositions.holeNumber);
  }

  listFlagsFromDate(courseId: string, firstDate: string): Promise<FlagRow[]> {
    return this.database.client
      .select()
      .from(flagPositions)
      .where(and(eq(flagPositions.courseId, courseId), gte(flagPositions.date, firstDate)));
  }

  async insertFlags(flags: FlagRow[]): Promise<void> {
    if (flags.length > 0) await this.database.client.insert(flagPositions).values(flags);
  }

  async deleteFlags(courseId: string, keys: Pick<FlagRow, 'date' | 'holeNumber'>[]): Promise<void> {
    if (keys.length === 0) return;
    const keyConditions = keys.map(({ date, holeNumber }) =>
      and(eq(flagPositions.date, date), eq(flagPositions.holeNumber, holeNumber)),
    );
    await this.database.client
      .delete(flagPositions)
      .where(and(eq(flagPositions.courseId, courseId), or(...keyConditions)));
  }
}
