import { Injectable } from '@nestjs/common';
import { eq, sql } from 'drizzle-orm';

import { Database } from '../../database/database.ts';
import { selectJsonArray, selectJsonRow, toJsonObject } from '../../database/jsonRows.ts';
import { courses, events, flights } from '../../database/schema/index.ts';
import { HoleLogsCache } from '../../pace/holeLogs.cache.ts';
import { selectLastUndoableCommand } from '../record/flightInputs.repository.ts';
import type { Flight } from '../schemas/flights.schemas.ts';
import { selectPlayers } from '../state/flightPlayers.repository.ts';
import { FLIGHT_STATE_FIELDS, toFlightState } from '../state/flightState.sql.ts';
import type { FlightState } from '../state/flightState.ts';

type FlightDetails = FlightState &
  Pick<Flight, 'code' | 'shotgunLabel' | 'event' | 'players' | 'lastCommand'>;

const EVENT = toJsonObject({
  id: events.id,
  name: events.name,
  format: events.format,
  status: events.status,
});

@Injectable()
export class FlightDetailsRepository {
  constructor(
    private readonly database: Database,
    private readonly holeLogs: HoleLogsCache,
  ) {}

  async findDetails(flightId: string): Promise<FlightDetails | undefined> {
    const [result] = await this.holeLogs.readThrough([flightId], (cachedTags) =>
      this.database.runPreparedQuery(
        'select_flight_with_players',
        { flightId, cachedTags },
        (client) =>
          client
            .select({
              ...FLIGHT_STATE_FIELDS,
              code: flights.code,
              shotgunLabel: flights.shotgunLabel,
              event: selectJsonRow(
                client.select({ row: EVENT }).from(events).where(eq(events.id, flights.eventId)),
              ),
              players: selectJsonArray(selectPlayers(client, flights.id)),
              lastCommand: selectJsonRow(selectLastUndoableCommand(client)),
            })
            .from(flights)
            .innerJoin(courses, eq(courses.id, flights.courseId))
            .where(eq(flights.id, sql.placeholder('flightId'))),
      ),
    );
    if (!result) return undefined;
    const { state, code, shotgunLabel, event, players, lastCommand } = result.row;
    return {
      code,
      shotgunLabel,
      event,
      players,
      lastCommand,
      ...toFlightState(state, result.holeLogs),
    };
  }
}
