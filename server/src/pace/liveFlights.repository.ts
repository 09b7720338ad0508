import type { Timestamp } from '@fairpace/domain';
import { Injectable } from '@nestjs/common';
import { and, eq, isNotNull, isNull, sql } from 'drizzle-orm';

import { matchAnyValue } from '../database/conditions.ts';
import { Database } from '../database/database.ts';
import { toEpochMs } from '../database/epochTime.ts';
import { toJsonObject } from '../database/jsonRows.ts';
import { flights, interventions, rounds } from '../database/schema/index.ts';
import { countUnreadReplies } from '../database/unreadReplies.sql.ts';
import type { LiveFlights } from './pace.schemas.ts';
import { selectPlayerNames } from './pace.sql.ts';

type FlightDetails = Pick<
  LiveFlights['flights'][number],
  'id' | 'lastFix' | 'version' | 'playerNames' | 'hasPhone' | 'unreadReplyCount' | 'dispatchedAt'
>;

const IS_ROUND_OF_USER = and(
  eq(rounds.flightId, flights.id),
  isNotNull(rounds.userId),
  isNull(rounds.leftAt),
);
const IS_DISPATCH = and(
  eq(interventions.flightId, flights.id),
  eq(interventions.type, 'dispatched'),
);
const LAST_DISPATCH_TIME = sql<Timestamp | null>`(select max(${toEpochMs(interventions.at)}) from ${interventions} where ${IS_DISPATCH})`;

@Injectable()
export class LiveFlightsRepository {
  constructor(private readonly database: Database) {}

  /** What staff see of a flight in addition to its pace. */
  async listFlightDetails(flightIds: string[]): Promise<FlightDetails[]> {
    const rows = await this.database.runPreparedQuery(
      'select_flight_details',
      { flightIds },
      (client) =>
        client
          .select({
            details: toJsonObject({
              id: flights.id,
              lastFix: flights.lastFix,
              version: flights.version,
              playerNames: selectPlayerNames(flights.id),
              hasPhone: sql<boolean>`exists (select from ${rounds} where ${IS_ROUND_OF_USER})`,
              unreadReplyCount: countUnreadReplies(flights.id),
              dispatchedAt: LAST_DISPATCH_TIME,
            }),
          })
          .from(flights)
          .where(matchAnyValue(flights.id, 'flightIds')),
    );
    return rows.map(({ details }) => details);
  }
}
