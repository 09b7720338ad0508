import type { Timestamp } from '@fairpace/domain';
import { Injectable } from '@nestjs/common';
import { and, desc, eq, gt, inArray, isNull, lte, not, notExists, or, sql } from 'drizzle-orm';
import type { PgUpdateSetSource } from 'drizzle-orm/pg-core';

import { Database } from '../../database/database.ts';
import { flights, holeLogs, rounds } from '../../database/schema/index.ts';
import { IS_DRAFT_FLIGHT } from '../../pace/pace.sql.ts';
import { matchFlightCode } from './flightCodes.sql.ts';
import { NEXT_VERSION } from './flightState.sql.ts';

export type FlightRow = typeof flights.$inferSelect;
export type NewFlightRow = typeof flights.$inferInsert;

export type FlightsFilter = { eventId: string } | { courseIds: string[]; lastPlayDate: string };

const IS_ACTIVE = inArray(flights.status, ['waiting', 'playing']);

@Injectable()
export class FlightsRepository {
  constructor(private readonly database: Database) {}

  /** Leaves out each row whose id or code is in use. */
  insertFlights(rows: NewFlightRow[]): Promise<FlightRow[]> {
    return this.database.client.insert(flights).values(rows).onConflictDoNothing().returning();
  }

  async findIdByCode(code: string, minTeeTime: Timestamp): Promise<string | undefined> {
    const [row] = await this.database.client
      .select({ id: flights.id })
      .from(flights)
      .where(and(matchFlightCode(code), gt(flights.teeTime, minTeeTime)));
    return row?.id;
  }

  /** The user's waiting or playing flight, or else the one that they joined last. */
  async findLatestFlight(
    userId: string,
    maxEventTeeTime: Timestamp,
  ): Promise<Pick<FlightRow, 'id' | 'status'> | undefined> {
    const [row] = await this.database.client
      .select({ id: flights.id, status: flights.status })
      .from(rounds)
      .innerJoin(flights, eq(flights.id, rounds.flightId))
      .where(
        and(
          eq(rounds.userId, userId),
          isNull(rounds.leftAt),
          not(IS_DRAFT_FLIGHT),
          or(isNull(flights.eventId), lte(flights.teeTime, maxEventTeeTime)),
        ),
      )
      .orderBy(desc(IS_ACTIVE), desc(rounds.joinedAt))
      .limit(1);
    return row;
  }

  countCreatedFlights(userId: string, playDate: string): Promise<number> {
    return this.database.client.$count(
      flights,
      and(eq(flights.createdByUserId, userId), eq(flights.playDate, playDate)),
    );
  }

  async lockActiveFlights(filter: FlightsFilter): Promise<string[]> {
    const isInScope =
      'eventId' in filter
        ? eq(flights.eventId, filter.eventId)
        : and(
            inArray(flights.courseId, filter.courseIds),
            lte(flights.playDate, filter.lastPlayDate),
            not(IS_DRAFT_FLIGHT),
          );
    const rows = await this.database.client
      .select({ id: flights.id })
      .from(flights)
      .where(and(IS_ACTIVE, isNull(flights.removalReason), isInScope))
      .orderBy(flights.id)
      .for('no key update');
    return rows.map((row) => row.id);
  }

  delayTeeTimes(flightIds: string[], minutes: number): Promise<void> {
    return this.updateFlights(flightIds, {
      teeTime: sql`${flights.teeTime} + make_interval(mins => ${minutes})`,
      isBaselinePending: true,
    });
  }

  /** Also increases the version. */
  async updateFlights(
    flightIds: string[],
    changes: PgUpdateSetSource<typeof flights> = {},
  ): Promise<void> {
    await this.database.client
      .update(flights)
      .set({ ...changes, ...NEXT_VERSION })
      .where(inArray(flights.id, flightIds));
  }

  /** Makes the scheduled job calculate the days of these flights again. */
  async markHoleTimesOutdated(flightIds: string[]): Promise<void> {
    await this.database.client
      .update(holeLogs)
      .set({ elapsedMinutes: null, waitMinutes: null })
      .where(inArray(holeLogs.flightId, flightIds));
  }

  async deleteEmptyFlights(flightIds: string[]): Promise<void> {
    const { client } = this.database;
    const flightRounds = client
      .select({ id: rounds.id })
      .from(rounds)
      .where(eq(rounds.flightId, flights.id));
    await client
      .delete(flights)
      .where(and(inArray(flights.id, flightIds), notExists(flightRounds)));
  }

  async deleteFlight(flightId: string): Promise<void> {
    await this.database.client.delete(flights).where(eq(flights.id, flightId));
  }
}
