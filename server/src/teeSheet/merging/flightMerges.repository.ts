import { Injectable } from '@nestjs/common';
import { eq, inArray } from 'drizzle-orm';

import { Database } from '../../database/database.ts';
import { flightMerges } from '../../database/schema/index.ts';

export type MergeRow = typeof flightMerges.$inferSelect;

@Injectable()
export class FlightMergesRepository {
  constructor(private readonly database: Database) {}

  async insertMerge(merge: MergeRow): Promise<void> {
    await this.database.client.insert(flightMerges).values(merge);
  }

  async findMerge(mergedFlightId: string): Promise<MergeRow | undefined> {
    const [merge] = await this.database.client
      .select()
      .from(flightMerges)
      .where(eq(flightMerges.mergedFlightId, mergedFlightId));
    return merge;
  }

  listMergesInto(keptFlightIds: string[]): Promise<MergeRow[]> {
    return this.database.client
      .select()
      .from(flightMerges)
      .where(inArray(flightMerges.keptFlightId, keptFlightIds));
  }

  async deleteMerge(mergedFlightId: string): Promise<void> {
    await this.database.client
      .delete(flightMerges)
      .where(eq(flightMerges.mergedFlightId, mergedFlightId));
  }
}
