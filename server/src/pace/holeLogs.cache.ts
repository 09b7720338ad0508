import { type HoleLog, MS_PER_MINUTE } from '@fairpace/domain';
import { Injectable } from '@nestjs/common';
import { Interval } from '@nestjs/schedule';
import { sql } from 'drizzle-orm';
import { LRUCache } from 'lru-cache';

import { Database } from '../database/database.ts';
import { flights } from '../database/schema/index.ts';
import { selectHoleLogsUnless } from './holeLogs.sql.ts';

const MAX_CACHED_FLIGHTS = 25_000;
/** Longer than most holes take. */
const LIFETIME_MS = 20 * MS_PER_MINUTE;

/** Changes whenever the hole logs do. The code tells a flight from a deleted one with the same id. */
const TAG = sql<string>`${flights.code} || ' ' || ${flights.changeVersion}`;

/** For a prepared query of `flights` with the parameter `cachedTags`. */
export const CACHED_HOLE_LOG_FIELDS = {
  flightId: flights.id,
  tag: TAG,
  holeLogs: selectHoleLogsUnless(sql`${TAG} = any(${sql.placeholder('cachedTags')})`),
};

interface TaggedRow {
  flightId: string;
  tag: string;
  holeLogs: HoleLog[] | null;
}

/**
 * Hole logs are most of a flight's data, and change once a hole. A query leaves out those that are
 * cached and unchanged, so the result is never stale. Callers share the logs and must not change them.
 */
@Injectable()
export class HoleLogsCache {
  private readonly entries = new LRUCache<string, { tag: string; holeLogs: HoleLog[] }>({
    max: MAX_CACHED_FLIGHTS,
    ttl: LIFETIME_MS,
    ttlResolution: MS_PER_MINUTE,
  });

  constructor(private readonly database: Database) {}

  /** `runQuery` selects `CACHED_HOLE_LOG_FIELDS`. It can return other flights than `expectedFlightIds`. */
  async readThrough<Row extends TaggedRow>(
    expectedFlightIds: readonly string[],
    runQuery: (cachedTags: string[]) => Promise<Row[]>,
  ): Promise<{ row: Row; holeLogs: HoleLog[] }[]> {
    const cachedEntries = expectedFlightIds.flatMap((flightId) => this.entries.get(flightId) ?? []);
    const holeLogsByTag = new Map(cachedEntries.map(({ tag, holeLogs }) => [tag, holeLogs]));
    const rows = await runQuery([...holeLogsByTag.keys()]);
    return rows.map((row) => {
      const { flightId, tag, holeLogs } = row;
      // After a rollback, another change would reuse the tag.
      if (holeLogs && !this.database.isInTransaction) this.entries.set(flightId, { tag, holeLogs });
      return {
        row,
        holeLogs: holeLogs ?? holeLogsByTag.get(tag) ?? [],
      };
    });
  }

  @Interval(LIFETIME_MS)
  deleteExpiredEntries(): void {
    this.entries.purgeStale();
  }
}
