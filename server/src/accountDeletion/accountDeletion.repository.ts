import { Injectable } from '@nestjs/common';
import { and, eq, inArray, isNotNull, or, sql } from 'drizzle-orm';

import { Database } from '../database/database.ts';
import { getSingleRow } from '../database/rows.ts';
import { eventParticipants, events, flights, rounds, users } from '../database/schema/index.ts';
import type { UserRow } from '../users/users.repository.ts';

@Injectable()
export class AccountDeletionRepository {
  constructor(private readonly database: Database) {}

  /** Joining a flight takes the same lock, so the user gains no round during the deletion. */
  async lockUser(userId: string): Promise<UserRow> {
    return getSingleRow(
      await this.database.client
        .select()
        .from(users)
        .where(eq(users.id, userId))
        .for('no key update'),
    );
  }

  async isUserDeleted(userId: string): Promise<boolean> {
    const condition = and(eq(users.id, userId), isNotNull(users.deletionRequestedAt));
    return (await this.database.client.$count(users, condition)) > 0;
  }

  /** The start list rows that the user joined as, and those with `verifiedEmail`. */
  listParticipants(
    userId: string,
    verifiedEmail: string | null,
  ): Promise<{ id: string; eventId: string }[]> {
    const { client } = this.database;
    const joinedIds = client
      .select({ id: rounds.participantId })
      .from(rounds)
      .where(eq(rounds.userId, userId));
    return client
      .select({ id: eventParticipants.id, eventId: eventParticipants.eventId })
      .from(eventParticipants)
      .where(
        or(
          sql`${eventParticipants.id} = any(array${joinedIds})`,
          verifiedEmail === null ? undefined : eq(eventParticipants.email, verifiedEmail),
        ),
      );
  }

  /** Waits for the organisers' writes, which copy names and handicaps from start lists to rounds. */
  async lockEvents(eventIds: string[]): Promise<void> {
    await this.database.client
      .select({ id: events.id })
      .from(events)
      .where(inArray(events.id, eventIds))
      .orderBy(events.id)
      .for('no key update');
  }

  listRounds(
    userId: string,
    participantIds: string[],
  ): Promise<{ id: string; flightId: string; isInPlay: boolean }[]> {
    return this.database.client
      .select({
        id: rounds.id,
        flightId: rounds.flightId,
        isInPlay: inArray(flights.status, ['waiting', 'playing']).mapWith(Boolean),
      })
      .from(rounds)
      .innerJoin(flights, eq(flights.id, rounds.flightId))
      .where(or(eq(rounds.userId, userId), inArray(rounds.participantId, participantIds)));
  }
}
