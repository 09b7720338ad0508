import type { StartSlot } from '@fairpace/domain';
import { Injectable } from '@nestjs/common';
import { and, eq, inArray, notExists, sql } from 'drizzle-orm';

import { Database } from '../../database/database.ts';
import { flights, type PrimaryDevice, rounds } from '../../database/schema/index.ts';
import { pickExcludedColumns } from '../../database/upserts.ts';
import type { RoundRow } from '../../flights/flightPlayers.repository.ts';

export interface EventFlight extends StartSlot {
  id: string;
  code: string;
  holeCount: number;
  closedHoleNumbers: number[];
  hasStarted: boolean;
  primaryDevice: PrimaryDevice | null;
}

export type NewRound = typeof rounds.$inferInsert;

/** An event's flights, and the rounds that put its participants in them. */
@Injectable()
export class EventFlightsRepository {
  constructor(private readonly database: Database) {}

  /** In start sheet order: a shotgun by hole, other starts by time. */
  listFlights(eventId: string): Promise<EventFlight[]> {
    const {
      id,
      code,
      teeTime,
      startHole,
      shotgunLabel,
      holeCount,
      closedHoleNumbers,
      primaryDevice,
    } = flights;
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
      .where(eq(flights.eventId, eventId))
      .orderBy(
        sql`case when ${shotgunLabel} is not null then ${startHole} end`,
        teeTime,
        startHole,
        id,
      );
  }

  async deleteEmptyFlights(flightIds: string[]): Promise<void> {
    const { client } = this.database;
    const flightRounds = client
      .select({ id: rounds.id })
      .from(rounds)
      .where(eq(rounds.flightId, flights.id));
    await client
      .delete(flights)
      .where(and(inArray(flights.id, flightIds), notExists(flightRounds)));
  }

  listRounds(participantIds: string[]): Promise<RoundRow[]> {
    return this.database.client
      .select()
      .from(rounds)
      .where(inArray(rounds.participantId, participantIds));
  }

  /** One statement. A participant's existing round keeps its id, account and scores. */
  async upsertRounds(newRounds: NewRound[]): Promise<void> {
    if (newRounds.length === 0) return;
    await this.database.client
      .insert(rounds)
      .values(newRounds)
      .onConflictDoUpdate({
        target: rounds.participantId,
        set: pickExcludedColumns([
          'flightId',
          'guestName',
          'teeSetId',
          'teeSetName',
          'gender',
          'handicap',
          'playingHandicap',
          'courseHandicap',
          'cardRoundId',
          'holes',
        ]),
      });
  }

  async updateRound(participantId: string, changes: Partial<RoundRow>): Promise<void> {
    await this.database.client
      .update(rounds)
      .set(changes)
      .where(eq(rounds.participantId, participantId));
  }

  /** Either participant can be without a round. */
  async swapParticipants(firstId: string, secondId: string): Promise<void> {
    const [firstRound] = await this.listRounds([firstId]);
    // The unique constraint is checked for each row, so one round gives up its participant first.
    await this.updateRound(firstId, { participantId: null });
    await this.updateRound(secondId, { participantId: firstId });
    if (firstRound)
      await this.database.client
        .update(rounds)
        .set({ participantId: secondId })
        .where(eq(rounds.id, firstRound.id));
  }

  async deleteRounds(participantIds: string[]): Promise<void> {
    await this.database.client.delete(rounds).where(inArray(rounds.participantId, participantIds));
  }
}
