import { DELETED_USER_NAME } from '@fairpace/domain';
import { Injectable } from '@nestjs/common';
import { eq, inArray, sql } from 'drizzle-orm';

import { Database } from '../../database/database.ts';
import { rounds } from '../../database/schema/index.ts';
import { pickExcludedColumns } from '../../database/upserts.ts';
import type { RoundRow } from '../state/flightPlayers.repository.ts';

export type NewRound = typeof rounds.$inferInsert;

/** The writes to `rounds` that other modules need. The caller locks the flights and notifies. */
@Injectable()
export class RoundWritesRepository {
  constructor(private readonly database: Database) {}

  async updateRounds(roundIds: string[], changes: Partial<RoundRow>): Promise<void> {
    await this.database.client.update(rounds).set(changes).where(inArray(rounds.id, roundIds));
  }

  async anonymizeRounds(roundIds: string[]): Promise<void> {
    await this.database.client
      .update(rounds)
      .set({
        guestName: sql`case when ${rounds.guestName} is not null then ${DELETED_USER_NAME} end`,
        handicap: null,
        gender: null,
        // A one-ball team's handicap is not this player's.
        playingHandicap: sql`case when ${rounds.cardRoundId} is not null then ${rounds.playingHandicap} end`,
        courseHandicap: null,
      })
      .where(inArray(rounds.id, roundIds));
  }

  /** One statement. A participant's existing round keeps its id, account and scores. */
  async upsertParticipantRounds(newRounds: NewRound[]): Promise<void> {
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

  async updateParticipantRound(participantId: string, changes: Partial<RoundRow>): Promise<void> {
    await this.database.client
      .update(rounds)
      .set(changes)
      .where(eq(rounds.participantId, participantId));
  }

  /** Either participant can be without a round. */
  async swapParticipants(firstId: string, secondId: string): Promise<void> {
    const [firstRound] = await this.database.client
      .select({ id: rounds.id })
      .from(rounds)
      .where(eq(rounds.participantId, firstId));
    // The unique constraint is checked for each row, so one round gives up its participant first.
    await this.updateParticipantRound(firstId, { participantId: null });
    await this.updateParticipantRound(secondId, { participantId: firstId });
    if (firstRound) await this.updateRounds([firstRound.id], { participantId: secondId });
  }

  async deleteParticipantRounds(participantIds: string[]): Promise<void> {
    await this.database.client.delete(rounds).where(inArray(rounds.participantId, participantIds));
  }
}
