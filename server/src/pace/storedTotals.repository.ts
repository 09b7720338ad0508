import type { HoleTime } from '@fairpace/domain';
import { Injectable } from '@nestjs/common';
import { eq, sql } from 'drizzle-orm';

import { Database } from '../database/database.ts';
import { holeLogs } from '../database/schema/index.ts';

type StoredTotals = Pick<HoleTime, 'waitMinutes' | 'unattributedMinutes' | 'gapAheadMin'>;

@Injectable()
export class StoredTotalsRepository {
  constructor(private readonly database: Database) {}

  /** Undefined until every hole log of the flight has its minutes. The gap is that of its last hole. */
  async findStoredTotals(flightId: string): Promise<StoredTotals | undefined> {
    const { elapsedMinutes, waitMinutes, unattributedMinutes, gapAheadMin } = holeLogs;
    const [totals] = await this.database.client
      .select({
        waitMinutes: sql<number>`sum(${waitMinutes})`,
        unattributedMinutes: sql<number>`sum(${unattributedMinutes})`,
        gapAheadMin: sql<
          number | null
        >`(array_agg(${gapAheadMin} order by ${holeLogs.sequenceIndex} desc))[1]`,
      })
      .from(holeLogs)
      .where(eq(holeLogs.flightId, flightId))
      .having(sql`bool_and(${elapsedMinutes} is not null)`);
    return totals;
  }
}
