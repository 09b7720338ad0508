import type { Timestamp } from '@fairpace/domain';
import { Injectable } from '@nestjs/common';
import { and, eq, exists, gte, inArray, isNotNull, isNull, or, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';

import { Database } from '../../database/database.ts';
import { formerPartners, rounds } from '../../database/schema/index.ts';
import { pickExcludedColumns } from '../../database/upserts.ts';

const ownRounds = alias(rounds, 'own_rounds');

/** Who could edit a round at an earlier time, for edits that arrive after their author's flight changed. */
@Injectable()
export class ScoringRightsRepository {
  constructor(private readonly database: Database) {}

  /** Call before a user or a round is taken out of one of these flights. */
  async recordPartners(flightIds: string[]): Promise<void> {
    const { client } = this.database;
    const endedAt = sql<number>`${new Date().toISOString()}::timestamptz`.as('ended_at');
    await client
      .insert(formerPartners)
      .select(
        client
          .select({ roundId: rounds.id, userId: ownRounds.userId, endedAt })
          .from(rounds)
          .innerJoin(ownRounds, eq(ownRounds.flightId, rounds.flightId))
          .where(
            and(
              inArray(rounds.flightId, flightIds),
              isNotNull(ownRounds.userId),
              isNull(ownRounds.leftAt),
            ),
          ),
      )
      .onConflictDoUpdate({
        target: [formerPartners.roundId, formerPartners.userId],
        set: pickExcludedColumns(['endedAt']),
      });
  }

  /** True when `userId` was parted from `roundId` at or after `editedAt`, by the organiser or by leaving. */
  async wasPartnerAt(userId: string, roundId: string, editedAt: Timestamp): Promise<boolean> {
    const { client } = this.database;
    const recordedPartner = client
      .select()
      .from(formerPartners)
      .where(
        and(
          eq(formerPartners.roundId, rounds.id),
          eq(formerPartners.userId, userId),
          gte(formerPartners.endedAt, editedAt),
        ),
      );
    const departedPartner = client
      .select({ id: ownRounds.id })
      .from(ownRounds)
      .where(
        and(
          eq(ownRounds.flightId, rounds.flightId),
          eq(ownRounds.userId, userId),
          gte(ownRounds.leftAt, editedAt),
        ),
      );
    return (
      (await client.$count(
        rounds,
        and(eq(rounds.id, roundId), or(exists(recordedPartner), exists(departedPartner))),
      )) > 0
    );
  }
}
