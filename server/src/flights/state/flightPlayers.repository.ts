import { Injectable } from '@nestjs/common';
import { and, type Column, count, eq, gt, isNotNull, isNull, ne } from 'drizzle-orm';

import { Database, type DrizzleClient } from '../../database/database.ts';
import { type RowQuery, toJsonObject } from '../../database/jsonRows.ts';
import {
  bookings,
  eventParticipants,
  flightMerges,
  rounds,
  scoreEntries,
  users,
} from '../../database/schema/index.ts';
import { PLAYER_NAME } from '../../pace/pace.sql.ts';
import type { FlightPlayer } from '../schemas/flights.schemas.ts';

export type RoundRow = typeof rounds.$inferSelect;
export type PlayerProfile = Pick<RoundRow, 'handicap' | 'gender'>;

const PLAYER = toJsonObject({
  roundId: rounds.id,
  userId: rounds.userId,
  name: PLAYER_NAME,
  handicap: rounds.handicap,
  playingHandicap: rounds.playingHandicap,
  gender: rounds.gender,
  teeSetId: rounds.teeSetId,
  teeSetName: rounds.teeSetName,
});

/** The players who have not left, in the order in which they joined. */
export function selectPlayers(
  client: DrizzleClient,
  flightId: string | Column,
): RowQuery<FlightPlayer> & Promise<{ row: FlightPlayer }[]> {
  return client
    .select({ row: PLAYER })
    .from(rounds)
    .leftJoin(users, eq(users.id, rounds.userId))
    .leftJoin(eventParticipants, eq(eventParticipants.id, rounds.participantId))
    .where(and(eq(rounds.flightId, flightId), isNull(rounds.leftAt)))
    .orderBy(rounds.sequenceNumber);
}

@Injectable()
export class FlightPlayersRepository {
  constructor(private readonly database: Database) {}

  /** Serialises the user's joins until the transaction ends. Undefined for a deleted account. */
  async lockUser(userId: string): Promise<PlayerProfile | undefined> {
    const [user] = await this.database.client
      .select({ handicap: users.handicap, gender: users.gender })
      .from(users)
      .where(and(eq(users.id, userId), isNull(users.deletionRequestedAt)))
      .for('no key update');
    return user;
  }

  async listPlayers(flightId: string): Promise<FlightPlayer[]> {
    const rows = await selectPlayers(this.database.client, flightId);
    return rows.map(({ row }) => row);
  }

  listRounds(flightId: string): Promise<RoundRow[]> {
    return this.database.client.select().from(rounds).where(eq(rounds.flightId, flightId));
  }

  async findUserRound(
    flightId: string,
    userId: string,
  ): Promise<{ id: string; hasScores: boolean } | undefined> {
    const [round] = await this.database.client
      .select({ id: rounds.id, hasScores: gt(count(scoreEntries.roundId), 0).mapWith(Boolean) })
      .from(rounds)
      .leftJoin(
        scoreEntries,
        and(eq(scoreEntries.roundId, rounds.id), ne(scoreEntries.status, 'unscored')),
      )
      .where(and(eq(rounds.flightId, flightId), eq(rounds.userId, userId)))
      .groupBy(rounds.id);
    return round;
  }

  async findGuest(flightId: string, roundId: string): Promise<RoundRow | undefined> {
    const [guest] = await this.database.client
      .select()
      .from(rounds)
      .where(
        and(
          eq(rounds.id, roundId),
          eq(rounds.flightId, flightId),
          isNull(rounds.userId),
          isNull(rounds.leftAt),
        ),
      );
    return guest;
  }

  async hasScores(flightId: string): Promise<boolean> {
    const rows = await this.database.client
      .select({ id: rounds.id })
      .from(rounds)
      .innerJoin(scoreEntries, eq(scoreEntries.roundId, rounds.id))
      .where(eq(rounds.flightId, flightId))
      .limit(1);
    return rows.length > 0;
  }

  /** Returns undefined when the id is in use. */
  async insertRound(round: typeof rounds.$inferInsert): Promise<RoundRow | undefined> {
    const [row] = await this.database.client
      .insert(rounds)
      .values(round)
      .onConflictDoNothing({ target: rounds.id })
      .returning();
    return row;
  }

  /** Returns false when the user has no round in the flight that they left. */
  async restoreRound(flightId: string, userId: string): Promise<boolean> {
    const { rowCount } = await this.database.client
      .update(rounds)
      .set({ leftAt: null })
      .where(
        and(eq(rounds.flightId, flightId), eq(rounds.userId, userId), isNotNull(rounds.leftAt)),
      );
    return rowCount === 1;
  }

  async updateRound(roundId: string, changes: Partial<RoundRow>): Promise<void> {
    await this.database.client.update(rounds).set(changes).where(eq(rounds.id, roundId));
  }

  /** True for a flight on the tee sheet, whose group plays with or without a phone. */
  async isBooked(flightId: string): Promise<boolean> {
    const { client } = this.database;
    const bookingCount = await client.$count(bookings, eq(bookings.flightId, flightId));
    const mergeCount = await client.$count(flightMerges, eq(flightMerges.keptFlightId, flightId));
    return bookingCount + mergeCount > 0;
  }

  async deleteFlightRounds(flightId: string): Promise<void> {
    await this.database.client.delete(rounds).where(eq(rounds.flightId, flightId));
  }

  async deleteRound(roundId: string): Promise<void> {
    await this.database.client.delete(rounds).where(eq(rounds.id, roundId));
  }
}
