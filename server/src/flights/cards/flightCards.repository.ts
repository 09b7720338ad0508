import { Injectable } from '@nestjs/common';
import { and, eq, gte, inArray, isNotNull, ne, sql } from 'drizzle-orm';

import { Database } from '../../database/database.ts';
import { events, flights, rounds, scoreEntries } from '../../database/schema/index.ts';
import type { RoundRow } from '../state/flightPlayers.repository.ts';

export type ClosedHolesByEventId = Map<string | null, number[] | null>;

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

  listRounds(flightIds: string[]): Promise<RoundRow[]> {
    return this.database.client.select().from(rounds).where(inArray(rounds.flightId, flightIds));
  }

  /** Stores the fields of `buildRoundValues` in one statement. */
  async updateRoundValues(changedRounds: RoundRow[]): Promise<void> {
    if (changedRounds.length === 0) return;
    await this.database.client.execute(sql`
      update ${rounds}
      set handicap = changed.handicap, playing_handicap = "playingHandicap", tee_set_id = "teeSetId",
        tee_set_name = "teeSetName", gender = changed.gender, holes = changed.holes
      from json_to_recordset(${JSON.stringify(changedRounds)}) as changed(
        id uuid, handicap float8, "playingHandicap" int, "teeSetId" text, "teeSetName" text,
        gender text, holes jsonb)
      where ${rounds.id} = changed.id`);
  }

  listScoredHoles(flightIds: string[]): Promise<{ flightId: string; holeNumber: number }[]> {
    return this.database.client
      .selectDistinct({ flightId: rounds.flightId, holeNumber: scoreEntries.holeNumber })
      .from(scoreEntries)
      .innerJoin(rounds, eq(rounds.id, scoreEntries.roundId))
      .where(inArray(rounds.flightId, flightIds));
  }

  /** For each event, the organiser's choice, or else those of a started flight. Otherwise null. */
  async getEventClosedHoleNumbers(eventIds: string[]): Promise<ClosedHolesByEventId> {
    if (eventIds.length === 0) return new Map();
    const rows = await this.database.client
      .selectDistinctOn([events.id], {
        id: events.id,
        ofEvent: events.closedHoleNumbers,
        ofFlight: flights.closedHoleNumbers,
      })
      .from(events)
      .leftJoin(flights, and(eq(flights.eventId, events.id), isNotNull(flights.startedAt)))
      .where(inArray(events.id, eventIds));
    return new Map(rows.map(({ id, ofEvent, ofFlight }) => [id, ofEvent ?? ofFlight]));
  }
}
