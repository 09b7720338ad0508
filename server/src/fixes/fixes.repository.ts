import type { HoleLog } from '@fairpace/domain';
import { Injectable } from '@nestjs/common';
import DataLoader from 'dataloader';
import { eq, sql } from 'drizzle-orm';
import { uniqBy } from 'es-toolkit';
import { LRUCache } from 'lru-cache';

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
import { selectHoleLogsUnless } from '../pace/holeLogs.sql.ts';

const MAX_CACHED_FLIGHTS = 25_000;

/** Changes whenever the hole logs do. The code tells a flight from a deleted one with the same id. */
const HOLE_LOGS_TAG = sql<string>`${flights.code} || ' ' || ${flights.changeVersion}`;

const TRACKED_FLIGHT_FIELDS = {
  ...FLIGHT_STATE_FIELDS,
  holeLogs: selectHoleLogsUnless(sql`${HOLE_LOGS_TAG} = any(${sql.placeholder('cachedTags')})`),
  holeLogsTag: HOLE_LOGS_TAG,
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
  /** Most of a flight's data, which one upload in a hundred changes. Each read checks the tag. */
  private readonly holeLogsCache = new LRUCache<string, { tag: string; holeLogs: HoleLog[] }>({
    max: MAX_CACHED_FLIGHTS,
  });

  constructor(
    private readonly database: Database,
    private readonly flightWrites: FlightWritesRepository,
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
    const cachedEntries = flightIds.map((flightId) => this.holeLogsCache.get(flightId));
    const rows = await this.database.runPreparedQuery(
      'select_tracked_flights',
      { flightIds, cachedTags: cachedEntries.flatMap((entry) => entry?.tag ?? []) },
      (client) =>
        client
          .select(TRACKED_FLIGHT_FIELDS)
          .from(flights)
          .innerJoin(courses, eq(courses.id, flights.courseId))
          .where(IS_REQUESTED_FLIGHT),
    );

    return flightIds.map((flightId, index) => {
      const row = rows.find(({ state }) => state.id === flightId);
      if (!row) return undefined;
      const { state, holeLogs, holeLogsTag: tag, hasMessages } = row;
      if (holeLogs) this.holeLogsCache.set(flightId, { tag, holeLogs });
      return {
        state: toFlightState(state, holeLogs ?? cachedEntries[index]?.holeLogs ?? []),
        hasMessages,
      };
    });
  }

  private async writeFlights(writes: readonly FlightWrite[]): Promise<boolean[]> {
    const firstWrites = uniqBy(writes, (write) => write.after.id);
    const writtenIds = await this.flightWrites.writeFlights(firstWrites);
    return writes.map((write) => writtenIds.has(write.after.id) && firstWrites.includes(write));
  }
}
