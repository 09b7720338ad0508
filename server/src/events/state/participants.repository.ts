import { DELETED_USER_NAME } from '@fairpace/domain';
import { Injectable } from '@nestjs/common';
import { and, eq, getTableColumns, gt, inArray, isNotNull, ne, or, sql } from 'drizzle-orm';

import { Database, type DrizzleClient, type PreparableQuery } from '../../database/database.ts';
import { eventParticipants, rounds, scoreEntries, users } from '../../database/schema/index.ts';
import { pickExcludedColumns } from '../../database/upserts.ts';
import type { Participant } from './participants.schemas.ts';

export interface StoredParticipant extends Participant {
  userId: string | null;
  isAnonymized: boolean;
}

const NAME_COLLATOR = new Intl.Collator('en', { numeric: true });

function selectParticipants(client: DrizzleClient): PreparableQuery<StoredParticipant[]> {
  // For `exists`, PostgreSQL can choose to hash the entries of every round.
  const recordedEntryCount = client.$count(
    scoreEntries,
    and(
      eq(scoreEntries.roundId, rounds.id),
      or(ne(scoreEntries.status, 'unscored'), isNotNull(scoreEntries.fairway)),
    ),
  );
  return client
    .select({
      ...getTableColumns(eventParticipants),
      flightId: rounds.flightId,
      roundId: rounds.id,
      playingHandicap: rounds.playingHandicap,
      teeSetName: rounds.teeSetName,
      userId: rounds.userId,
      accountName: users.displayName,
      hasScores: gt(recordedEntryCount, 0).mapWith(Boolean),
    })
    .from(eventParticipants)
    .leftJoin(rounds, eq(rounds.participantId, eventParticipants.id))
    .leftJoin(users, eq(users.id, rounds.userId))
    .where(eq(eventParticipants.eventId, sql.placeholder('eventId')))
    .orderBy(eventParticipants.playerNumber);
}

@Injectable()
export class ParticipantsRepository {
  constructor(private readonly database: Database) {}

  /** Sorted by name. */
  async listParticipants(eventId: string): Promise<StoredParticipant[]> {
    const participants = await this.database.runPreparedQuery(
      'select_participants',
      { eventId },
      selectParticipants,
    );
    return participants.sort((first, second) => NAME_COLLATOR.compare(first.name, second.name));
  }

  /** One statement. Skips an id that belongs to another event. */
  async upsertParticipants(participants: (typeof eventParticipants.$inferInsert)[]): Promise<void> {
    if (participants.length === 0) return;
    await this.database.client
      .insert(eventParticipants)
      .values(participants)
      .onConflictDoUpdate({
        target: eventParticipants.id,
        set: pickExcludedColumns([
          'name',
          'email',
          'handicap',
          'courseHandicap',
          'teeSetId',
          'gender',
          'team',
          'division',
          'status',
        ]),
        setWhere: sql`${eventParticipants.eventId} = excluded.event_id`,
      });
  }

  async anonymizeParticipants(participantIds: string[]): Promise<void> {
    await this.database.client
      .update(eventParticipants)
      .set({
        name: DELETED_USER_NAME,
        email: null,
        handicap: null,
        courseHandicap: null,
        gender: null,
        isAnonymized: true,
      })
      .where(inArray(eventParticipants.id, participantIds));
  }

  async deleteParticipants(participantIds: string[]): Promise<void> {
    await this.database.client
      .delete(eventParticipants)
      .where(inArray(eventParticipants.id, participantIds));
  }
}
