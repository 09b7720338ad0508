import { Injectable } from '@nestjs/common';
import { and, eq, getTableColumns, inArray } from 'drizzle-orm';

import { Database } from '../database/database.ts';
import {
  eventParticipants,
  events,
  flights,
  lateScores,
  rounds,
} from '../database/schema/index.ts';

export type LateEdit = typeof lateScores.$inferSelect;

@Injectable()
export class LateScoresRepository {
  constructor(private readonly database: Database) {}

  async insertEdit(lateEdit: typeof lateScores.$inferInsert): Promise<void> {
    await this.database.client.insert(lateScores).values(lateEdit).onConflictDoNothing();
  }

  /** Excludes every score write of the event until the transaction ends. */
  async lockEvent(eventId: string): Promise<void> {
    await this.database.client
      .select({ id: events.id })
      .from(events)
      .where(eq(events.id, eventId))
      .for('no key update');
  }

  listPendingEdits(eventId: string, editIds?: string[]): Promise<LateEdit[]> {
    return this.database.client
      .select(getTableColumns(lateScores))
      .from(lateScores)
      .innerJoin(rounds, eq(rounds.id, lateScores.roundId))
      .innerJoin(flights, eq(flights.id, rounds.flightId))
      .where(
        and(
          eq(flights.eventId, eventId),
          eq(lateScores.status, 'pending'),
          editIds && inArray(lateScores.id, editIds),
        ),
      );
  }

  /** Positions follow from the scores again. */
  async clearFrozenRanks(eventId: string): Promise<void> {
    await this.database.client
      .update(eventParticipants)
      .set({ frozenRank: null })
      .where(eq(eventParticipants.eventId, eventId));
  }

  async updateStatus(editIds: string[], status: LateEdit['status']): Promise<void> {
    await this.database.client
      .update(lateScores)
      .set({ status })
      .where(inArray(lateScores.id, editIds));
  }
}
