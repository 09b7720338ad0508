import { Injectable } from '@nestjs/common';
import DataLoader from 'dataloader';
import { eq } from 'drizzle-orm';
import { uniqBy } from 'es-toolkit';

import { BATCH_OPTIONS } from '../database/batchOptions.ts';
import { Database } from '../database/database.ts';
import { courses, flights } from '../database/schema/index.ts';
import {
  FLIGHT_STATE_FIELDS,
  IS_REQUESTED_FLIGHT,
  toFlightState,
} from '../flights/state/flightState.sql.ts';
import type { FlightState, FlightWrite } from '../flights/state/flightState.ts';
import { FlightWritesRepository } from '../flights/state/flightWrites.repository.ts';
import { hasUnacknowledgedMessages } from '../messages/messages.sql.ts';
import { HoleLogsCache } from '../pace/holeLogs.cache.ts';

const TRACKED_FLIGHT_FIELDS = {
  ...FLIGHT_STATE_FIELDS,
  hasMessages: hasUnacknowledgedMessages(flights.id),
};

interface TrackedFlight {
  state: FlightState;
  hasMessages: boolean;
}

@Injectable()
export class FixesRepository {
  private readonly flightLoader = new DataLoader(
    (flightIds: readonly string[]) => this.loadFlights(flightIds),
    BATCH_OPTIONS,
  );
  private readonly flightWriter = new DataLoader(
    (writes: readonly FlightWrite[]) => this.writeFlights(writes),
    BATCH_OPTIONS,
  );

  constructor(
    private readonly database: Database,
    private readonly flightWrites: FlightWritesRepository,
    private readonly holeLogs: HoleLogsCache,
  ) {}

  /** Not for use inside a transaction. */
  findFlight(flightId: string): Promise<TrackedFlight | undefined> {
    return this.flightLoader.load(flightId);
  }

  /** Returns false, and stores nothing, when another request changed or locked the flight. */
  tryWrite(write: FlightWrite): Promise<boolean> {
    return this.flightWriter.load(write);
  }

  private async loadFlights(flightIds: readonly string[]): Promise<(TrackedFlight | undefined)[]> {
    const results = await this.holeLogs.readThrough(flightIds, (cachedTags) =>
      this.database.runPreparedQuery(
        'select_tracked_flights',
        { flightIds, cachedTags },
        (client) =>
          client
            .select(TRACKED_FLIGHT_FIELDS)
            .from(flights)
            .innerJoin(courses, eq(courses.id, flights.courseId))
            .where(IS_REQUESTED_FLIGHT),
      ),
    );
    const flightsById = new Map(
      results.map(({ row: { state, hasMessages }, holeLogs }) => [
        state.id,
        { state: toFlightState(state, holeLogs), hasMessages },
      ]),
    );
    return flightIds.map((flightId) => flightsById.get(flightId));
  }

  private async writeFlights(writes: readonly FlightWrite[]): Promise<boolean[]> {
    const firstWrites = uniqBy(writes, (write) => write.after.id);
    const writtenIds = await this.flightWrites.writeFlights(firstWrites);
    return writes.map((write) => writtenIds.has(write.after.id) && firstWrites.includes(write));
  }
}
