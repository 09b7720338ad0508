import { Injectable } from '@nestjs/common';
import { inArray } from 'drizzle-orm';

import { Database } from '../database/database.ts';
import { flights } from '../database/schema/index.ts';
import { countUnreadReplies } from '../messages/messages.sql.ts';
import { selectPlayerNames } from './pace.sql.ts';

interface FlightDetails {
  id: string;
  playerNames: string[];
  unreadReplyCount: number;
}

@Injectable()
export class LiveFlightsRepository {
  constructor(private readonly database: Database) {}

  /** What staff see of a flight in addition to its pace. */
  listFlightDetails(flightIds: string[]): Promise<FlightDetails[]> {
    return this.database.client
      .select({
        id: flights.id,
        playerNames: selectPlayerNames(flights.id),
        unreadReplyCount: countUnreadReplies(flights.id),
      })
      .from(flights)
      .where(inArray(flights.id, flightIds));
  }
}
