import type { Timestamp } from '@fairpace/domain';
import { Injectable } from '@nestjs/common';
import { and, eq, gt, inArray, sql, sum } from 'drizzle-orm';

import { Database } from '../database/database.ts';
import { courses, delayedFlights, flights, startDelays, users } from '../database/schema/index.ts';

export interface FlightTeeTime {
  flightId: string;
  teeTime: Timestamp;
  timeZone: string;
}

export interface StoredDelay {
  id: string;
  eventId: string | null;
  minutes: number;
  authorName: string;
  createdAt: Timestamp;
  flightIds: string[];
}

@Injectable()
export class StartDelaysRepository {
  constructor(private readonly database: Database) {}

  /** Serialises changes to the delays of these flights' club until the transaction ends. */
  async lockDelays(flightIds: string[]): Promise<void> {
    await this.database.client
      .select({ lock: sql`pg_advisory_xact_lock(hashtext('start_delays' || ${courses.clubId}))` })
      .from(flights)
      .innerJoin(courses, eq(courses.id, flights.courseId))
      .where(inArray(flights.id, flightIds))
      .limit(1);
  }

  async insertDelay(delay: typeof startDelays.$inferInsert, flightIds: string[]): Promise<void> {
    if (flightIds.length === 0) return;
    await this.database.client.insert(startDelays).values(delay);
    await this.database.client
      .insert(delayedFlights)
      .values(flightIds.map((flightId) => ({ flightId, delayId: delay.id })));
  }

  async updateMinutes(delayId: string, minutes: number): Promise<void> {
    await this.database.client
      .update(startDelays)
      .set({ minutes })
      .where(eq(startDelays.id, delayId));
  }

  /** The delays that apply to a waiting flight among `flightIds`, oldest first. */
  listDelaysInForce(flightIds: string[]): Promise<StoredDelay[]> {
    return this.database.client
      .select({
        id: startDelays.id,
        eventId: startDelays.eventId,
        minutes: startDelays.minutes,
        authorName: users.displayName,
        createdAt: startDelays.createdAt,
        flightIds: sql<string[]>`array_agg(${flights.id})`,
      })
      .from(delayedFlights)
      .innerJoin(flights, eq(flights.id, delayedFlights.flightId))
      .innerJoin(startDelays, eq(startDelays.id, delayedFlights.delayId))
      .innerJoin(users, eq(users.id, startDelays.createdByUserId))
      .where(
        and(
          inArray(flights.id, flightIds),
          eq(flights.status, 'waiting'),
          gt(startDelays.minutes, 0),
        ),
      )
      .groupBy(startDelays.id, users.id)
      .orderBy(startDelays.createdAt);
  }

  /** The sum of each flight's delays. A flight that was never delayed has no entry. */
  async getDelayMinutes(flightIds: string[]): Promise<Map<string, number>> {
    const rows = await this.database.client
      .select({
        flightId: delayedFlights.flightId,
        minutes: sum(startDelays.minutes).mapWith(Number),
      })
      .from(delayedFlights)
      .innerJoin(startDelays, eq(startDelays.id, delayedFlights.delayId))
      .where(inArray(delayedFlights.flightId, flightIds))
      .groupBy(delayedFlights.flightId);
    return new Map(rows.map(({ flightId, minutes }) => [flightId, minutes]));
  }

  /** Puts each new flight under the delays of its neighbour, without changing its tee time. */
  async shareDelays(newFlights: { flightId: string; neighbourId: string }[]): Promise<void> {
    const { client } = this.database;
    const neighbourIds = newFlights.map(({ neighbourId }) => neighbourId);
    const neighbourRows = await client
      .select()
      .from(delayedFlights)
      .where(inArray(delayedFlights.flightId, neighbourIds));
    const rows = newFlights.flatMap(({ flightId, neighbourId }) =>
      neighbourRows
        .filter((row) => row.flightId === neighbourId)
        .map(({ delayId }) => ({ flightId, delayId })),
    );
    if (rows.length > 0) await client.insert(delayedFlights).values(rows).onConflictDoNothing();
  }

  listTeeTimes(flightIds: string[]): Promise<FlightTeeTime[]> {
    return this.database.client
      .select({ flightId: flights.id, teeTime: flights.teeTime, timeZone: courses.timeZone })
      .from(flights)
      .innerJoin(courses, eq(courses.id, flights.courseId))
      .where(inArray(flights.id, flightIds));
  }
}
