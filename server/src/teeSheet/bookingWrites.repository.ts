import { type BookingPlayer, DELETED_USER_NAME, GUEST_NAME } from '@fairpace/domain';
import { Injectable } from '@nestjs/common';
import { and, eq, exists, inArray, isNotNull, isNull, lt, type SQL, sql } from 'drizzle-orm';

import { Database } from '../database/database.ts';
import { getSingleRow } from '../database/rows.ts';
import {
  bookingPlayers,
  bookings,
  events,
  flightMerges,
  flights,
  posters,
  rounds,
} from '../database/schema/index.ts';
import { RoundWritesRepository } from '../flights/cards/roundWrites.repository.ts';

export type BookingRow = typeof bookings.$inferInsert;

@Injectable()
export class BookingWritesRepository {
  constructor(
    private readonly database: Database,
    private readonly roundWrites: RoundWritesRepository,
  ) {}

  /** Replaces the players. A value that a row omits keeps the stored one. */
  async upsertBookings(rows: (BookingRow & { players: BookingPlayer[] })[]): Promise<void> {
    if (rows.length === 0) return;
    const { client } = this.database;
    await client
      .insert(bookings)
      .values(rows)
      .onConflictDoUpdate({
        target: bookings.flightId,
        set: {
          reference: sql`coalesce(excluded.reference, ${bookings.reference})`,
          listedTeeTime: sql`coalesce(excluded.listed_tee_time, ${bookings.listedTeeTime})`,
          listedStartHole: sql`coalesce(excluded.listed_start_hole, ${bookings.listedStartHole})`,
        },
      });
    const flightIds = rows.map(({ flightId }) => flightId);
    await client.delete(bookingPlayers).where(inArray(bookingPlayers.flightId, flightIds));
    await client
      .insert(bookingPlayers)
      .values(
        rows.flatMap(({ flightId, players }) =>
          players.map((player, sequenceIndex) => ({ ...player, flightId, sequenceIndex })),
        ),
      );
  }

  /** Afterwards the groups count as added by staff, whom no import cancels. */
  async clearListings(flightIds: string[]): Promise<void> {
    await this.database.client
      .update(bookings)
      .set({ reference: null, listedTeeTime: null, listedStartHole: null })
      .where(inArray(bookings.flightId, flightIds));
  }

  async deleteMergedPlayers(keptFlightIds: string[]): Promise<void> {
    const { client } = this.database;
    const mergedFlightIds = client
      .select({ id: flightMerges.mergedFlightId })
      .from(flightMerges)
      .where(inArray(flightMerges.keptFlightId, keptFlightIds));
    await client.delete(bookingPlayers).where(inArray(bookingPlayers.flightId, mergedFlightIds));
  }

  /** Also renames the guests that were copied from these bookings to their flights' cards. */
  async anonymizeBookingsBefore(date: string): Promise<void> {
    const { client } = this.database;
    const isExpired = (flightId: typeof bookings.flightId | typeof bookingPlayers.flightId): SQL =>
      exists(
        client
          .select()
          .from(flights)
          .where(and(eq(flights.id, flightId), lt(flights.playDate, date))),
      );
    await this.renameCopiedGuests(isExpired(bookingPlayers.flightId), GUEST_NAME);
    await client.delete(bookingPlayers).where(isExpired(bookingPlayers.flightId));
    await client
      .update(bookings)
      .set({ reference: null })
      .where(and(isNotNull(bookings.reference), isExpired(bookings.flightId)));
  }

  async anonymizePlayersByEmail(email: string): Promise<void> {
    const hasEmail = eq(bookingPlayers.email, email);
    await this.renameCopiedGuests(hasEmail, DELETED_USER_NAME);
    await this.database.client
      .update(bookingPlayers)
      .set({ name: DELETED_USER_NAME, email: null, handicap: null })
      .where(hasEmail);
  }

  /** Keeps the stored code unless it is `replacedCode`. Returns the code in force. */
  async upsertPoster(
    clubId: string,
    code: string,
    replacedCode: string | undefined,
  ): Promise<string> {
    const rows = await this.database.client
      .insert(posters)
      .values({ clubId, code })
      .onConflictDoUpdate({
        target: posters.clubId,
        set: {
          code: sql`case when ${posters.code} = ${replacedCode ?? ''} then excluded.code else ${posters.code} end`,
        },
      })
      .returning();
    return getSingleRow(rows).code;
  }

  async isCodeInUse(code: string): Promise<boolean> {
    const { client } = this.database;
    const counts = await Promise.all(
      [flights, events, posters].map((table) => client.$count(table, eq(table.code, code))),
    );
    return counts.some((count) => count > 0);
  }

  private async renameCopiedGuests(isSelectedPlayer: SQL, guestName: string): Promise<void> {
    const rows = await this.database.client
      .select({ id: rounds.id })
      .from(bookingPlayers)
      .innerJoin(rounds, eq(rounds.flightId, bookingPlayers.flightId))
      .where(
        and(isSelectedPlayer, eq(rounds.guestName, bookingPlayers.name), isNull(rounds.userId)),
      );
    await this.roundWrites.updateRounds(
      rows.map(({ id }) => id),
      { guestName, handicap: null, gender: null },
    );
  }
}
