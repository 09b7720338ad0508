import { Injectable } from '@nestjs/common';
import { eq, inArray, sql, type SQLWrapper } from 'drizzle-orm';

import { Database } from '../database/database.ts';
import {
  courses,
  eventParticipants,
  events,
  flights,
  rounds,
  users,
} from '../database/schema/index.ts';
import type { FlightRow } from '../flights/flights.repository.ts';
import { PLAYER_NAME } from '../pace/pace.sql.ts';
import type { PlayerCard } from './scores.schemas.ts';

export interface CardRound extends Omit<PlayerCard, 'entries'> {
  flightId: string;
  hasLeft: boolean;
}

export interface CardFlight extends Pick<FlightRow, 'id' | 'status' | 'teeTime' | 'finishedAt'> {
  courseName: string;
  event: Pick<typeof events.$inferSelect, 'id' | 'status' | 'closedAt'> | null;
}

export const HAS_LEFT = sql<boolean>`${rounds.leftAt} is not null`;

@Injectable()
export class RoundsRepository {
  constructor(private readonly database: Database) {}

  /**
   * Locks the flight against other score writes, and its event against closing, until the
   * transaction ends. The event comes first, as in the organiser's writes.
   */
  async lockFlight(flightId: string | SQLWrapper): Promise<CardFlight | undefined> {
    const { client } = this.database;
    const isFlight = eq(flights.id, flightId);
    const eventId = client.select({ id: flights.eventId }).from(flights).where(isFlight);
    await client.select({ id: events.id }).from(events).where(eq(events.id, eventId)).for('share');
    await client.select({ id: flights.id }).from(flights).where(isFlight).for('no key update');
    return this.findFlight(flightId);
  }

  /** Each statement resolves the flight again, since the round can move until its event is locked. */
  lockFlightOfRound(roundId: string): Promise<CardFlight | undefined> {
    const { client } = this.database;
    return this.lockFlight(
      client.select({ id: rounds.flightId }).from(rounds).where(eq(rounds.id, roundId)),
    );
  }

  async findFlight(flightId: string | SQLWrapper): Promise<CardFlight | undefined> {
    const [flight] = await this.database.client
      .select({
        id: flights.id,
        status: flights.status,
        teeTime: flights.teeTime,
        finishedAt: flights.finishedAt,
        courseName: courses.name,
        event: { id: events.id, status: events.status, closedAt: events.closedAt },
      })
      .from(flights)
      .innerJoin(courses, eq(courses.id, flights.courseId))
      .leftJoin(events, eq(events.id, flights.eventId))
      .where(eq(flights.id, flightId));
    return flight;
  }

  /** In the order in which the players joined. Includes those who left. */
  listRounds(filter: { flightId: string } | { roundIds: string[] }): Promise<CardRound[]> {
    return this.database.client
      .select({
        roundId: rounds.id,
        flightId: rounds.flightId,
        userId: rounds.userId,
        name: PLAYER_NAME,
        teeSetName: rounds.teeSetName,
        playingHandicap: rounds.playingHandicap,
        holes: rounds.holes,
        hasLeft: HAS_LEFT,
      })
      .from(rounds)
      .leftJoin(users, eq(users.id, rounds.userId))
      .leftJoin(eventParticipants, eq(eventParticipants.id, rounds.participantId))
      .where(
        'flightId' in filter
          ? eq(rounds.flightId, filter.flightId)
          : inArray(rounds.id, filter.roundIds),
      )
      .orderBy(rounds.joinedAt, rounds.id);
  }

  async listEventFlightIds(eventId: string): Promise<string[]> {
    const rows = await this.database.client
      .select({ id: flights.id })
      .from(flights)
      .where(eq(flights.eventId, eventId));
    return rows.map((flight) => flight.id);
  }
}
