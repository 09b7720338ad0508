import type { HoleCondition } from '@fairpace/domain';
import { Injectable } from '@nestjs/common';
import { and, eq, gte, inArray, sql } from 'drizzle-orm';

import { Database } from '../../database/database.ts';
import { holeConditions } from '../../database/schema/index.ts';

/** Covers every time zone, and a phone that uploads yesterday's fixes. */
const OLDEST_LAST_DATE = sql`current_date - 3`;

@Injectable()
export class ConditionsRepository {
  constructor(private readonly database: Database) {}

  /** The conditions that can still apply to a flight. */
  listConditions(holeIds: string[]): Promise<HoleCondition[]> {
    return this.database.client
      .select()
      .from(holeConditions)
      .where(
        and(
          inArray(holeConditions.holeId, holeIds),
          gte(holeConditions.lastDate, OLDEST_LAST_DATE),
        ),
      )
      .orderBy(holeConditions.firstDate, holeConditions.id);
  }

  /** Returns false when the id belongs to a condition outside `holeIds`. */
  async upsertCondition(condition: HoleCondition, holeIds: string[]): Promise<boolean> {
    const { rowCount } = await this.database.client
      .insert(holeConditions)
      .values(condition)
      .onConflictDoUpdate({
        target: holeConditions.id,
        set: condition,
        setWhere: inArray(holeConditions.holeId, holeIds),
      });
    return rowCount === 1;
  }

  async deleteCondition(conditionId: string, holeIds: string[]): Promise<void> {
    await this.database.client
      .delete(holeConditions)
      .where(and(eq(holeConditions.id, conditionId), inArray(holeConditions.holeId, holeIds)));
  }
}
