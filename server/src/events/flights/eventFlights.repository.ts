import type { StartSlot } from '@fairpace/domain';
import { Injectable } from '@nestjs/common';
import { eq, inArray, sql } from 'drizzle-orm';

import { Database } from '../../database/database.ts';
import { events, flights, type PrimaryDevice, rounds } from '../../database/schema/index.ts';
import type { RoundRow } from '../../flights/state/flightPlayers.repository.ts';

export interface EventFlight extends StartSlot {
  id: string;
  code: string;
  holeCount: number;
  /** Those of its cards. Its route keeps a hole that the organiser closed after it was reached. */
  closedHoleNumbers: number[];
  hasStarted: boolean;
  primaryDevice: PrimaryDevice | null;
}

/** An event's flights, and the rounds that put its participants in them. */
@Injectable()
export class EventFlightsRepository {
  constructor(private readonly database: Database) {}

  /** In start sheet order: a shotgun by hole, other starts by time. */
  listFlights(eventId: string): Promise<EventFlight[]> {
    const { id, code, teeTime, startHole, shotgunLabel, holeCount, primaryDevice } = flights;
    const closedHoleNumbers = sql<
      number[]
    >`coalesce(${events.closedHoleNumbers}, ${flights.closedHoleNumbers})`;
    const hasStarted = sql<boolean>`${flights.startedAt} is not null or ${flights.status} = 'finished'`;
    return this.database.client
      .select({
        id,
        code,
        teeTime,
        startHole,
        shotgunLabel,
        holeCount,
        closedHoleNumbers,
        primaryDevice,
        hasStarted,
      })
      .from(flights)
      .innerJoin(events, eq(events.id, flights.eventId))
      .where(eq(flights.eventId, eventId))
      .orderBy(
        sql`case when ${shotgunLabel} is not null then ${startHole} end`,
        teeTime,
        startHole,
        id,
      );
  }

  listRounds(participantIds: string[]): Promise<RoundRow[]> {
    return this.database.client
      .select()
      .from(rounds)
      .where(inArray(rounds.participantId, participantIds));
  }
}
