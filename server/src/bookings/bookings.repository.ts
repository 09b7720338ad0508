import type { Timestamp } from '@fairpace/domain';
import { Injectable } from '@nestjs/common';
import { and, between, eq, exists, gt, isNotNull, isNull, ne, not, type SQL } from 'drizzle-orm';

import { Database } from '../database/database.ts';
import { matchPlayDatesSince } from '../database/playDates.sql.ts';
import {
  bookingPlayers,
  bookings,
  bookingTimeClaims,
  clubs,
  courses,
  events,
  flights,
  posters,
  rounds,
} from '../database/schema/index.ts';
import { matchFlightCode } from '../flights/state/flightCodes.sql.ts';

type FlightColumns = Pick<
  typeof flights.$inferSelect,
  | 'id'
  | 'code'
  | 'courseId'
  | 'eventId'
  | 'teeTime'
  | 'startHole'
  | 'holeCount'
  | 'groupSize'
  | 'usesCarts'
>;

export interface BookingRow extends FlightColumns {
  clubName: string;
  isBooking: boolean;
  /** The flight has a round, also one whose player has left. */
  isTaken: boolean;
  isClaimedByTime: boolean;
}

export type BookedPlayer = typeof bookingPlayers.$inferSelect;

export interface Poster {
  clubId: string;
  clubName: string;
}

const IS_OPEN_BOOKING = and(
  isNotNull(bookings.flightId),
  ne(flights.status, 'finished'),
  isNull(flights.removalReason),
);

@Injectable()
export class BookingsRepository {
  constructor(private readonly database: Database) {}

  async findPoster(code: string): Promise<Poster | undefined> {
    const [poster] = await this.database.client
      .select({ clubId: clubs.id, clubName: clubs.name })
      .from(posters)
      .innerJoin(clubs, eq(clubs.id, posters.clubId))
      .where(eq(posters.code, code));
    return poster;
  }

  async isEventCode(code: string): Promise<boolean> {
    return (await this.database.client.$count(events, eq(events.code, code))) > 0;
  }

  async findFlight(flightId: string): Promise<BookingRow | undefined> {
    return (await this.selectFlights(eq(flights.id, flightId)))[0];
  }

  async findFlightByCode(code: string, minTeeTime: Timestamp): Promise<BookingRow | undefined> {
    const condition = and(matchFlightCode(code), gt(flights.teeTime, minTeeTime));
    return (await this.selectFlights(condition))[0];
  }

  listBookings(
    { clubId, courseId }: { clubId?: string; courseId?: string },
    [minTeeTime, maxTeeTime]: [Timestamp, Timestamp],
  ): Promise<BookingRow[]> {
    return this.selectFlights(
      and(
        IS_OPEN_BOOKING,
        clubId ? eq(courses.clubId, clubId) : undefined,
        courseId ? eq(flights.courseId, courseId) : undefined,
        matchPlayDatesSince(minTeeTime),
        between(flights.teeTime, minTeeTime, maxTeeTime),
      ),
    );
  }

  /** The bookings that list `email`, except those that the user plays in. */
  listUserBookings(userId: string, email: string, minTeeTime: Timestamp): Promise<BookingRow[]> {
    const { client } = this.database;
    const listings = client
      .select()
      .from(bookingPlayers)
      .where(and(eq(bookingPlayers.flightId, flights.id), eq(bookingPlayers.email, email)));
    const ownRounds = client
      .select()
      .from(rounds)
      .where(
        and(eq(rounds.flightId, flights.id), eq(rounds.userId, userId), isNull(rounds.leftAt)),
      );
    return this.selectFlights(
      and(
        IS_OPEN_BOOKING,
        gt(flights.teeTime, minTeeTime),
        exists(listings),
        not(exists(ownRounds)),
      ),
    );
  }

  listBookedPlayers(flightId: string): Promise<BookedPlayer[]> {
    return this.database.client
      .select()
      .from(bookingPlayers)
      .where(eq(bookingPlayers.flightId, flightId))
      .orderBy(bookingPlayers.sequenceIndex);
  }

  async insertTimeClaim(flightId: string): Promise<void> {
    await this.database.client.insert(bookingTimeClaims).values({ flightId }).onConflictDoNothing();
  }

  private selectFlights(condition: SQL | undefined): Promise<BookingRow[]> {
    const { client } = this.database;
    const flightRounds = client.select().from(rounds).where(eq(rounds.flightId, flights.id));
    return client
      .select({
        id: flights.id,
        code: flights.code,
        courseId: flights.courseId,
        eventId: flights.eventId,
        teeTime: flights.teeTime,
        startHole: flights.startHole,
        holeCount: flights.holeCount,
        groupSize: flights.groupSize,
        usesCarts: flights.usesCarts,
        clubName: clubs.name,
        isBooking: isNotNull(bookings.flightId).mapWith(Boolean),
        isTaken: exists(flightRounds).mapWith(Boolean),
        isClaimedByTime: isNotNull(bookingTimeClaims.flightId).mapWith(Boolean),
      })
      .from(flights)
      .innerJoin(courses, eq(courses.id, flights.courseId))
      .innerJoin(clubs, eq(clubs.id, courses.clubId))
      .leftJoin(bookings, eq(bookings.flightId, flights.id))
      .leftJoin(bookingTimeClaims, eq(bookingTimeClaims.flightId, flights.id))
      .where(condition)
      .orderBy(flights.teeTime, courses.name, flights.startHole);
  }
}
