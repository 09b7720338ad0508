import {
  MIN_RESUME_WINDOW_MS,
  MS_PER_MINUTE,
  NO_FIX_TIMEOUT_MINUTES,
  type Timestamp,
  WAITING_TIMEOUT_MINUTES,
} from '@fairpace/domain';
import { Injectable } from '@nestjs/common';
import { and, eq, lte, not, or, sql } from 'drizzle-orm';

import { Database } from '../../database/database.ts';
import { courses, fixes, flights, rounds } from '../../database/schema/index.ts';
import { requireFlight } from '../../errors/requireFlight.ts';
import { HoleLogsCache } from '../../pace/holeLogs.cache.ts';
import { IS_DRAFT_FLIGHT } from '../../pace/pace.sql.ts';
import { FLIGHT_STATE_FIELDS, IS_REQUESTED_FLIGHT, toFlightState } from './flightState.sql.ts';
import type { FlightState } from './flightState.ts';

const HAS_PHONE = sql`(${flights.placement} = 'gps' or exists (
  select from ${rounds} where ${rounds.flightId} = ${flights.id} and ${rounds.userId} is not null))`;

@Injectable()
export class FlightStatesRepository {
  constructor(
    private readonly database: Database,
    private readonly holeLogs: HoleLogsCache,
  ) {}

  async listStates(flightIds: string[]): Promise<FlightState[]> {
    const results = await this.holeLogs.readThrough(flightIds, (cachedTags) =>
      this.database.runPreparedQuery('select_flight_states', { flightIds, cachedTags }, (client) =>
        client
          .select(FLIGHT_STATE_FIELDS)
          .from(flights)
          .innerJoin(courses, eq(courses.id, flights.courseId))
          .where(IS_REQUESTED_FLIGHT),
      ),
    );
    return results.map(({ row, holeLogs }) => toFlightState(row.state, holeLogs));
  }

  async getState(flightId: string): Promise<FlightState> {
    const [state] = await this.listStates([flightId]);
    return requireFlight(state, flightId);
  }

  /**
   * Holds the rows until the transaction ends. Read in a later statement: one that waited for a
   * lock would combine the new flight row with the old hole logs.
   */
  async lockFlights(flightIds: string[]): Promise<void> {
    await this.database.runPreparedQuery('lock_flights', { flightIds }, (client) =>
      client
        .select({ id: flights.id })
        .from(flights)
        .where(IS_REQUESTED_FLIGHT)
        .orderBy(flights.id)
        .for('no key update'),
    );
  }

  async lockState(flightId: string): Promise<FlightState> {
    await this.lockFlights([flightId]);
    return this.getState(flightId);
  }

  /** A superset of the flights that have timed out. The reducer decides. */
  async listInactiveFlightIds(now: Timestamp): Promise<string[]> {
    const lastFixAt = sql`coalesce((${flights.lastFix} ->> 'at')::float8, 0)`;
    const rows = await this.database.client
      .select({ id: flights.id })
      .from(flights)
      .where(
        and(
          or(
            and(
              eq(flights.status, 'waiting'),
              lte(flights.teeTime, now - WAITING_TIMEOUT_MINUTES * MS_PER_MINUTE),
            ),
            and(
              eq(flights.status, 'playing'),
              lte(lastFixAt, now - NO_FIX_TIMEOUT_MINUTES * MS_PER_MINUTE),
            ),
          ),
          not(IS_DRAFT_FLIGHT),
          or(HAS_PHONE, lte(flights.teeTime, now - MIN_RESUME_WINDOW_MS)),
        ),
      );
    return rows.map((row) => row.id);
  }

  /** The flights that hold, or can still receive, a position of the user. */
  async listUserFlightIds(userId: string): Promise<string[]> {
    const { client } = this.database;
    const rows = await client
      .select({ id: rounds.flightId })
      .from(rounds)
      .where(eq(rounds.userId, userId))
      .union(client.select({ id: fixes.flightId }).from(fixes).where(eq(fixes.userId, userId)));
    return rows.map((row) => row.id);
  }
}
