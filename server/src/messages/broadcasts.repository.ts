import { Injectable } from '@nestjs/common';
import { eq } from 'drizzle-orm';

import { Database } from '../database/database.ts';
import { getSingleRow } from '../database/rows.ts';
import { broadcasts } from '../database/schema/index.ts';
import type { BroadcastResult } from './broadcasts.schemas.ts';

@Injectable()
export class BroadcastsRepository {
  constructor(private readonly database: Database) {}

  /** Returns false when `id` is already stored. Waits for a concurrent insert of the same `id`. */
  async insertBroadcast(id: string): Promise<boolean> {
    const { rowCount } = await this.database.client
      .insert(broadcasts)
      .values({ id })
      .onConflictDoNothing();
    return rowCount === 1;
  }

  async getResult(id: string): Promise<BroadcastResult> {
    return getSingleRow(
      await this.database.client
        .select({ flightCount: broadcasts.flightCount })
        .from(broadcasts)
        .where(eq(broadcasts.id, id)),
    );
  }

  async updateResult(id: string, result: BroadcastResult): Promise<void> {
    await this.database.client.update(broadcasts).set(result).where(eq(broadcasts.id, id));
  }
}
