import { Injectable } from '@nestjs/common';
import DataLoader from 'dataloader';
import { eq } from 'drizzle-orm';
import { uniqBy } from 'es-toolkit';

import { BATCH_OPTIONS } from '../database/batchOptions.ts';
import { Database } from '../database/database.ts';
import { courses, flights } from '../database/schema/index.ts';
import { FLIGHT_STATE_FIELDS, IS_REQUESTED_FLIGHT } from '../flights/state/flightState.sql.ts';
import type { FlightState, FlightWrite } from '../flights/state/flightState.ts';
import { FlightWritesRepository } from '../flights/state/flightWrites.repository.ts';
import { hasUnacknowledgedMessages } from '../messages/messages.sql.ts';

interface TrackedFlight extends FlightState {
  hasMessages: boolean;
}

@Injectable()
export class FixesRepository {
  private readonly flightLoader: DataLoader<string, TrackedFlight | undefined>;
  private readonly flightWriter: DataLoader<FlightWrite, boolean>;

  constructor(database: Database, flightWrites: FlightWritesRepository) {
    const selectFlights = database.client
      .select({ ...FLIGHT_STATE_FIELDS, hasMessages: hasUnacknowledgedMessages(flights.id) })
      .from(flights)
      .innerJoin(courses, eq(courses.id, flights.courseId))
      .where(IS_REQUESTED_FLIGHT)
      .prepare('select_tracked_flights');

    this.flightLoader = new DataLoader(async (flightIds) => {
      const rows = await selectFlights.execute({ flightIds });
      const flightsById = new Map(rows.map((flight) => [flight.id, flight]));
      return flightIds.map((flightId) => flightsById.get(flightId));
    }, BATCH_OPTIONS);

    this.flightWriter = new DataLoader(async (writes) => {
      const firstWrites = uniqBy(writes, (write) => write.after.id);
      const writtenIds = await flightWrites.writeFlights(firstWrites);
      return writes.map((write) => writtenIds.has(write.after.id) && firstWrites.includes(write));
    }, BATCH_OPTIONS);
  }

  findFlight(flightId: string): Promise<TrackedFlight | undefined> {
    return this.flightLoader.load(flightId);
  }

  /** Returns false, and stores nothing, when another request changed or locked the flight. */
  tryWrite(write: FlightWrite): Promise<boolean> {
    return this.flightWriter.load(write);
  }
}
