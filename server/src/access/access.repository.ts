import { Injectable } from '@nestjs/common';
import DataLoader from 'dataloader';
import { and, eq, sql } from 'drizzle-orm';
import { memoize } from 'es-toolkit';

import { BATCH_OPTIONS } from '../database/batchOptions.ts';
import { toArrayParameter } from '../database/conditions.ts';
import { Database, type DrizzleClient } from '../database/database.ts';
import { type RowQuery, selectJsonRow, toJsonObject } from '../database/jsonRows.ts';
import { flights, rounds, sessions, users } from '../database/schema/index.ts';
import type { ResourceType } from './accessRules.ts';
import { type ResourceRelations, selectRelations } from './relations.sql.ts';
import { IS_VALID_SESSION, type Session, SESSION_FIELDS } from './sessions.repository.ts';

export interface Resource {
  type: ResourceType;
  id: string;
}

interface Caller {
  session: Session;
  /** Null when the resource does not exist. */
  relations: ResourceRelations | null;
}

interface CallerLookup {
  tokenHash: string;
  resourceId: string;
}

const LOOKUPS = sql`unnest(${toArrayParameter('tokenHashes', 'text')}, ${toArrayParameter('resourceIds', 'uuid')})
  with ordinality as lookups(token_hash, resource_id, position)`;

/** A subquery for a query of `LOOKUPS`. */
function selectCaller(client: DrizzleClient, type: ResourceType): RowQuery<Caller> {
  const relations = selectJsonRow(selectRelations(client, type, sql`lookups.resource_id`));
  return client
    .select({ row: toJsonObject({ session: toJsonObject(SESSION_FIELDS), relations }) })
    .from(sessions)
    .innerJoin(users, eq(users.id, sessions.userId))
    .where(and(eq(sessions.tokenHash, sql`lookups.token_hash`), IS_VALID_SESSION));
}

@Injectable()
export class AccessRepository {
  /** Scores and duty reports start in batches, whose lookups share a query. */
  private readonly getCallerLoader = memoize(
    (type: ResourceType) =>
      new DataLoader<CallerLookup, Caller | undefined>(
        (lookups) => this.listCallers(type, lookups),
        BATCH_OPTIONS,
      ),
  );

  constructor(private readonly database: Database) {}

  /** Returns null when the resource does not exist. */
  async findRelations(userId: string, { type, id }: Resource): Promise<ResourceRelations | null> {
    const [row] = await this.database.runPreparedQuery(
      `select_${type}_relations`,
      { userId, resourceId: id },
      (client) =>
        client
          .select({
            relations: selectJsonRow(
              selectRelations(client, type, sql`${sql.placeholder('resourceId')}`),
            ),
          })
          .from(users)
          .where(eq(users.id, sql.placeholder('userId'))),
    );
    return row?.relations ?? null;
  }

  /** Returns undefined when no valid session has `tokenHash`. */
  findCaller(tokenHash: string, { type, id }: Resource): Promise<Caller | undefined> {
    return this.getCallerLoader(type).load({ tokenHash, resourceId: id });
  }

  async listPlayedCourseIds(userId: string): Promise<string[]> {
    const rows = await this.database.client
      .select({ courseId: flights.courseId })
      .from(rounds)
      .innerJoin(flights, eq(flights.id, rounds.flightId))
      .where(eq(rounds.userId, userId));
    return rows.map(({ courseId }) => courseId);
  }

  private async listCallers(
    type: ResourceType,
    lookups: readonly CallerLookup[],
  ): Promise<(Caller | undefined)[]> {
    const rows = await this.database.runPreparedQuery(
      `select_${type}_callers`,
      {
        tokenHashes: lookups.map(({ tokenHash }) => tokenHash),
        resourceIds: lookups.map(({ resourceId }) => resourceId),
      },
      (client) =>
        client
          .select({ caller: selectJsonRow(selectCaller(client, type)) })
          .from(LOOKUPS)
          .orderBy(sql`lookups.position`),
    );
    return rows.map(({ caller }) => caller ?? undefined);
  }
}
