import { Injectable } from '@nestjs/common';
import { and, eq, inArray, isNull, sql } from 'drizzle-orm';

import { Database } from '../database/database.ts';
import { eventParticipants, flights, rounds, users } from '../database/schema/index.ts';
import { countUnreadReplies } from '../messages/messages.sql.ts';
import { PLAYER_NAME } from './pace.sql.ts';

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
    const playerNames = this.database.client
      .select({ name: PLAYER_NAME })
      .from(rounds)
      .leftJoin(users, eq(users.id, rounds.userId))
      .leftJoin(eventParticipants, eq(eventParticipants.id, rounds.participantId))
      .where(and(eq(rounds.flightId, flights.id), isNull(rounds.leftAt)))
      .orderBy(rounds.joinedAt, rounds.id);

    return this.database.client
      .select({
        id: flights.id,
        playerNames: sql<string[]>`array${playerNames}`,
        unreadReplyCount: countUnreadReplies(flights.id),
      })
      .from(flights)
      .where(inArray(flights.id, flightIds));
  }
}
