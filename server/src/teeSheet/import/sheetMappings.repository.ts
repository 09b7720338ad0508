import { Injectable } from '@nestjs/common';
import { and, eq, inArray } from 'drizzle-orm';

import { Database } from '../../database/database.ts';
import { sheetMappings } from '../../database/schema/index.ts';

type MappingRow = typeof sheetMappings.$inferSelect;

@Injectable()
export class SheetMappingsRepository {
  constructor(private readonly database: Database) {}

  listMappings(clubId: string, layoutHashes: string[]): Promise<MappingRow[]> {
    return this.database.client
      .select()
      .from(sheetMappings)
      .where(
        and(eq(sheetMappings.clubId, clubId), inArray(sheetMappings.layoutHash, layoutHashes)),
      );
  }

  async upsertMapping(row: MappingRow): Promise<void> {
    await this.database.client
      .insert(sheetMappings)
      .values(row)
      .onConflictDoUpdate({ target: [sheetMappings.clubId, sheetMappings.layoutHash], set: row });
  }
}
