import type { Sighting } from '@fairpace/domain';
import { Injectable } from '@nestjs/common';
import { and, between, eq, sql } from 'drizzle-orm';

import { matchAnyValue } from '../database/conditions.ts';
import { Database } from '../database/database.ts';
import { sightings } from '../database/schema/index.ts';
import type { TimeRange } from './pace.repository.ts';

const RANGE_START = sql.param(sql.placeholder('from'), sightings.at);
const RANGE_END = sql.param(sql.placeholder('to'), sightings.at);

@Injectable()
export class SightingsRepository {
  constructor(private readonly database: Database) {}

  /** Oldest first. */
  listSightings(courseIds: string[], range: TimeRange): Promise<Sighting[]> {
    return this.database.runPreparedQuery('select_sightings', { courseIds, ...range }, (client) =>
      client
        .select({
          id: sightings.id,
          groupId: sightings.groupId,
          holeNumber: sightings.holeNumber,
          at: sightings.at,
        })
        .from(sightings)
        .where(
          and(
            matchAnyValue(sightings.courseId, 'courseIds'),
            between(sightings.at, RANGE_START, RANGE_END),
          ),
        )
        .orderBy(sightings.at),
    );
  }

  /** Returns false when the id belongs to a sighting on another course. */
  async saveSighting(courseId: string, sighting: Sighting): Promise<boolean> {
    const rows = await this.database.client
      .insert(sightings)
      .values({ ...sighting, courseId })
      .onConflictDoUpdate({
        target: sightings.id,
        set: sighting,
        setWhere: eq(sightings.courseId, courseId),
      })
      .returning({ id: sightings.id });
    return rows.length > 0;
  }

  async deleteSighting(courseId: string, id: string): Promise<void> {
    await this.database.client
      .delete(sightings)
      .where(and(eq(sightings.courseId, courseId), eq(sightings.id, id)));
  }
}
