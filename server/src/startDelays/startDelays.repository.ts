import { randomUUID } from 'node:crypto';

import { MS_PER_MINUTE, type Timestamp } from '@fairpace/domain';
import { Injectable } from '@nestjs/common';
import {
  and,
  eq,
  gt,
  exists,
  inArray,
  isNotNull,
  isNull,
  notInArray,
  or,
  sql,
  sum,
} from 'drizzle-orm';

import { Database } from '../database/database.ts';
import { getSingleRow } from '../database/rows.ts';
import {
  courses,
  delayedFlights,
  flights,
  rounds,
  startDelays,
  users,
} from '../database/schema/index.ts';

/** A delay this recent can be a mistake, so it still applies to groups whose new time has passed. */
const CORRECTION_WINDOW_MS = 10 * MS_PER_MINUTE;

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

  /** Shortens the delay for `flightIds`. Its other flights keep the old length in a copy of it. */
  async shortenDelay({ id, flightIds }: StoredDelay, minutes: number): Promise<void> {
    const { client } = this.database;
    const isDelay = eq(startDelays.id, id);
    const isOtherFlight = and(
      eq(delayedFlights.delayId, id),
      notInArray(delayedFlights.flightId, flightIds),
    );
    if ((await client.$count(delayedFlights, isOtherFlight)) > 0) {
      const delay = getSingleRow(await client.select().from(startDelays).where(isDelay));
      const copyId = randomUUID();
      await client.insert(startDelays).values({ ...delay, id: copyId });
      await client.update(delayedFlights).set({ delayId: copyId }).where(isOtherFlight);
    }
    await client.update(startDelays).set({ minutes }).where(isDelay);
  }

  /**
   * The delays that apply to a waiting flight among `flightIds`, oldest first. A group without a
   * phone counts as gone once its tee time has passed, although nobody marked it.
   */
  listDelaysInForce(flightIds: string[]): Promise<StoredDelay[]> {
    const now = Date.now();
    const hasPhone = exists(
      this.database.client
        .select({ id: rounds.id })
        .from(rounds)
        .where(
          and(eq(rounds.flightId, flights.id), isNotNull(rounds.userId), isNull(rounds.leftAt)),
        ),
    );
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
          or(
            hasPhone,
            gt(flights.teeTime, now),
            gt(startDelays.createdAt, now - CORRECTION_WINDOW_MS),
          ),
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
