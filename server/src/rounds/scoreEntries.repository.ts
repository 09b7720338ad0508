import type { ScoreEntry } from '@fairpace/domain';
import { Injectable } from '@nestjs/common';
import { and, eq, getTableColumns, sql } from 'drizzle-orm';
import { groupBy } from 'es-toolkit';

import { Database } from '../database/database.ts';
import { scoreEntries, users } from '../database/schema/index.ts';

export interface StoredScoreEntry extends ScoreEntry {
  roundId: string;
  correctedByUserId: string | null;
  correctedByName: string | null;
}

@Injectable()
export class ScoreEntriesRepository {
  constructor(private readonly database: Database) {}

  /** Adds each round's entries with one query. A row of `rounds` then is a `RoundCard`. */
  async attachEntries<Round extends { id: string }>(
    rounds: Round[],
  ): Promise<(Round & { entries: StoredScoreEntry[] })[]> {
    const entries = await this.listEntries(rounds.map((round) => round.id));
    const entriesByRoundId = groupBy(entries, (entry) => entry.roundId);
    return rounds.map((round) => ({ ...round, entries: entriesByRoundId[round.id] ?? [] }));
  }

  listEntries(roundIds: string[], holeNumber?: number): Promise<StoredScoreEntry[]> {
    return this.database.client
      .select({ ...getTableColumns(scoreEntries), correctedByName: users.displayName })
      .from(scoreEntries)
      .leftJoin(users, eq(users.id, scoreEntries.correctedByUserId))
      .where(
        and(
          sql`${scoreEntries.roundId} = any(${sql.param(roundIds)})`,
          holeNumber === undefined ? undefined : eq(scoreEntries.holeNumber, holeNumber),
        ),
      )
      .orderBy(scoreEntries.roundId, scoreEntries.holeNumber);
  }

  async upsertEntries(entries: (typeof scoreEntries.$inferInsert)[]): Promise<void> {
    if (entries.length === 0) return;
    await this.database.client
      .insert(scoreEntries)
      .values(entries)
      .onConflictDoUpdate({
        target: [scoreEntries.roundId, scoreEntries.holeNumber],
        set: {
          status: sql`excluded.status`,
          strokes: sql`excluded.strokes`,
          putts: sql`excluded.putts`,
          fairway: sql`excluded.fairway`,
          penalties: sql`excluded.penalties`,
          edits: sql`excluded.edits`,
          skippedAt: sql`excluded.skipped_at`,
          correctedAt: sql`excluded.corrected_at`,
          correctedByUserId: sql`excluded.corrected_by_user_id`,
        },
      });
  }
}
