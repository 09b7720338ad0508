import { createScoreEntry, type ScoreEntry, type ScoreValues } from '@fairpace/domain';
import { Injectable } from '@nestjs/common';
import { and, eq, getTableColumns, type SQL, sql } from 'drizzle-orm';

import { matchAnyValue } from '../../database/conditions.ts';
import { Database, type DrizzleClient, type PreparableQuery } from '../../database/database.ts';
import { type RowQuery, toJsonObject } from '../../database/jsonRows.ts';
import { createPlaceholders } from '../../database/placeholders.ts';
import { rounds, scoreEntries, users } from '../../database/schema/index.ts';
import { pickExcludedColumns } from '../../database/upserts.ts';
import { toEpochMs } from '../../database/epochTime.ts';

export interface StoredScoreEntry extends ScoreEntry {
  roundId: string;
  correctedByUserId: string | null;
  correctedByName: string | null;
  fixedStrokes: number | null;
}

const ENTRY = toJsonObject({
  ...getTableColumns(scoreEntries),
  correctedByName: users.displayName,
});

const VALUE_KEYS = [
  'status',
  'strokes',
  'putts',
  'fairway',
  'penalties',
  'contestMeters',
  'fixedStrokes',
  'edits',
  'skippedAt',
  'correctedAt',
  'correctedByUserId',
] as const;

const REPLACE_VALUES = {
  target: [scoreEntries.roundId, scoreEntries.holeNumber],
  set: pickExcludedColumns([...VALUE_KEYS]),
};

/** One row per round, because a leaderboard reads thousands of entries for each update. */
const ROUND_SCORE_VALUES = sql<ScoreValues[]>`json_agg(json_build_object(
  'holeNumber', ${scoreEntries.holeNumber},
  'status', ${scoreEntries.status},
  'strokes', ${scoreEntries.strokes},
  'putts', ${scoreEntries.putts},
  'fairway', ${scoreEntries.fairway},
  'penalties', ${scoreEntries.penalties},
  'fixedStrokes', ${scoreEntries.fixedStrokes},
  'correctedAt', ${toEpochMs(scoreEntries.correctedAt)}))`;

/** For a prepared query with the parameter `holeNumber`, which selects every hole when undefined. */
export function selectStoredEntries(
  client: DrizzleClient,
  roundCondition: SQL,
): RowQuery<StoredScoreEntry> & PreparableQuery<{ row: StoredScoreEntry }[]> {
  const holeNumber = sql`coalesce(${sql.placeholder('holeNumber')}, ${scoreEntries.holeNumber})`;
  return client
    .select({ row: ENTRY })
    .from(scoreEntries)
    .leftJoin(users, eq(users.id, scoreEntries.correctedByUserId))
    .where(and(roundCondition, eq(scoreEntries.holeNumber, holeNumber)))
    .orderBy(scoreEntries.roundId, scoreEntries.holeNumber);
}

/** The matching element of `entries`, or an empty entry. */
export function selectEntry(
  entries: StoredScoreEntry[],
  roundId: string,
  holeNumber: number,
): StoredScoreEntry {
  return (
    entries.find((entry) => entry.roundId === roundId && entry.holeNumber === holeNumber) ?? {
      roundId,
      correctedByUserId: null,
      correctedByName: null,
      fixedStrokes: null,
      ...createScoreEntry(holeNumber),
    }
  );
}

@Injectable()
export class ScoreEntriesRepository {
  constructor(private readonly database: Database) {}

  /** The entries of each round, without their edits. A member of a one-ball team gets the team's. */
  async listScoreValues(roundIds: string[]): Promise<Map<string, ScoreValues[]>> {
    const rows = await this.database.runPreparedQuery(
      'select_score_values',
      { roundIds },
      (client) =>
        client
          .select({ roundId: rounds.id, entries: ROUND_SCORE_VALUES })
          .from(rounds)
          .innerJoin(
            scoreEntries,
            eq(scoreEntries.roundId, sql`coalesce(${rounds.cardRoundId}, ${rounds.id})`),
          )
          .where(matchAnyValue(rounds.id, 'roundIds'))
          .groupBy(rounds.id),
    );
    return new Map(rows.map((row) => [row.roundId, row.entries]));
  }

  /** Adds each round's entries, so that a row of `rounds` is a `RoundCard`. */
  async attachEntries<Round extends { id: string }>(
    cards: Round[],
  ): Promise<(Round & { entries: ScoreValues[] })[]> {
    const entriesByRoundId = await this.listScoreValues(cards.map((card) => card.id));
    return cards.map((card) => ({ ...card, entries: entriesByRoundId.get(card.id) ?? [] }));
  }

  /** An empty entry when none is stored. */
  async getEntry(roundId: string, holeNumber: number): Promise<StoredScoreEntry> {
    return selectEntry(await this.listEntries([roundId], holeNumber), roundId, holeNumber);
  }

  async listEntries(roundIds: string[], holeNumber?: number): Promise<StoredScoreEntry[]> {
    const rows = await this.database.runPreparedQuery(
      'select_score_entries',
      { roundIds, holeNumber },
      (client) => selectStoredEntries(client, matchAnyValue(scoreEntries.roundId, 'roundIds')),
    );
    return rows.map(({ row }) => row);
  }

  async upsertEntries(entries: (typeof scoreEntries.$inferInsert)[]): Promise<void> {
    if (entries.length === 0) return;
    await this.database.client
      .insert(scoreEntries)
      .values(entries)
      .onConflictDoUpdate(REPLACE_VALUES);
  }

  /** Faster than `upsertEntries` for one entry. */
  async upsertEntry(entry: StoredScoreEntry): Promise<void> {
    await this.database.runPreparedQuery('upsert_score_entry', { ...entry }, (client) =>
      client
        .insert(scoreEntries)
        .values(createPlaceholders(scoreEntries, ['roundId', 'holeNumber', ...VALUE_KEYS]))
        .onConflictDoUpdate(REPLACE_VALUES),
    );
  }
}
