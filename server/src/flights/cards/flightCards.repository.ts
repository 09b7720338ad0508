import { Injectable } from '@nestjs/common';
import { and, eq, gte, isNotNull, ne } from 'drizzle-orm';

import { Database } from '../../database/database.ts';
import { events, flights, rounds, scoreEntries } from '../../database/schema/index.ts';

@Injectable()
export class FlightCardsRepository {
  constructor(private readonly database: Database) {}

  async listUnfinishedFlightIds(courseId: string, firstPlayDate: string): Promise<string[]> {
    const rows = await this.database.client
      .select({ id: flights.id })
      .from(flights)
      .where(
        and(
          eq(flights.courseId, courseId),
          gte(flights.playDate, firstPlayDate),
          ne(flights.status, 'finished'),
        ),
      );
    return rows.map(({ id }) => id);
  }

  async listScoredHoleNumbers(flightId: string): Promise<number[]> {
    const rows = await this.database.client
      .selectDistinct({ holeNumber: scoreEntries.holeNumber })
      .from(scoreEntries)
      .innerJoin(rounds, eq(rounds.id, scoreEntries.roundId))
      .where(eq(rounds.flightId, flightId));
    return rows.map(({ holeNumber }) => holeNumber);
  }

  /** The organiser's choice, or else those of a started flight. Otherwise undefined. */
  async findEventClosedHoleNumbers(eventId: string): Promise<number[] | undefined> {
    const [row] = await this.database.client
      .select({ ofEvent: events.closedHoleNumbers, ofFlight: flights.closedHoleNumbers })
      .from(events)
      .leftJoin(flights, and(eq(flights.eventId, events.id), isNotNull(flights.startedAt)))
      .where(eq(events.id, eventId))
      .limit(1);
    return row?.ofEvent ?? row?.ofFlight ?? undefined;
  }
}
