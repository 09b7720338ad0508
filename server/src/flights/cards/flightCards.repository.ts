import { Injectable } from '@nestjs/common';
import { and, eq, gte, isNotNull, ne } from 'drizzle-orm';

import { Database } from '../../database/database.ts';
import { flights, rounds, scoreEntries } from '../../database/schema/index.ts';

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

  /** Undefined until a flight of the event has started. */
  async findEventClosedHoleNumbers(eventId: string): Promise<number[] | undefined> {
    const [row] = await this.database.client
      .select({ closedHoleNumbers: flights.closedHoleNumbers })
      .from(flights)
      .where(and(eq(flights.eventId, eventId), isNotNull(flights.startedAt)))
      .limit(1);
    return row?.closedHoleNumbers;
  }
}
