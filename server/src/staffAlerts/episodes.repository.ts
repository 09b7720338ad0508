import type { Timestamp } from '@fairpace/domain';
import { Injectable } from '@nestjs/common';
import { and, eq, gt, sql } from 'drizzle-orm';

import { Database } from '../database/database.ts';
import { courses, delayEpisodes, flights } from '../database/schema/index.ts';

export type EpisodeRow = typeof delayEpisodes.$inferSelect;

@Injectable()
export class EpisodesRepository {
  constructor(private readonly database: Database) {}

  listCoursesInPlay(): Promise<{ courseId: string; clubId: string }[]> {
    return this.database.client
      .selectDistinct({ courseId: courses.id, clubId: courses.clubId })
      .from(flights)
      .innerJoin(courses, eq(courses.id, flights.courseId))
      .where(eq(flights.status, 'playing'));
  }

  /** Also keeps other processes from the club's episodes until the transaction ends. */
  async lockEpisodes(clubId: string, seenSince: Timestamp): Promise<EpisodeRow[]> {
    await this.database.client.execute(
      sql`select pg_advisory_xact_lock(hashtext(${`episodes ${clubId}`}))`,
    );
    const rows = await this.database.client
      .select({ episode: delayEpisodes })
      .from(delayEpisodes)
      .innerJoin(courses, eq(courses.id, delayEpisodes.courseId))
      .where(and(eq(courses.clubId, clubId), gt(delayEpisodes.lastSeenAt, seenSince)));
    return rows.map(({ episode }) => episode);
  }

  async saveEpisode(episode: typeof delayEpisodes.$inferInsert): Promise<void> {
    await this.database.client
      .insert(delayEpisodes)
      .values(episode)
      .onConflictDoUpdate({ target: delayEpisodes.id, set: episode });
  }
}
