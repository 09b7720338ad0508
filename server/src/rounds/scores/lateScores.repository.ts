import { Injectable } from '@nestjs/common';
import { and, eq, getTableColumns, inArray, sql } from 'drizzle-orm';

import { Database } from '../../database/database.ts';
import { flights, lateScores, rounds } from '../../database/schema/index.ts';

export type LateEdit = typeof lateScores.$inferSelect;

@Injectable()
export class LateScoresRepository {
  constructor(private readonly database: Database) {}

  async insertEdit(lateEdit: typeof lateScores.$inferInsert): Promise<void> {
    await this.database.client.insert(lateScores).values(lateEdit).onConflictDoNothing();
  }

  /** The row of this exact edit, if it arrived late before. */
  async findEdit({
    roundId,
    holeNumber,
    edit,
  }: Pick<LateEdit, 'roundId' | 'holeNumber' | 'edit'>): Promise<LateEdit | undefined> {
    const [lateEdit] = await this.database.runPreparedQuery(
      'select_late_score',
      { roundId, holeNumber, edit },
      (client) =>
        client
          .select()
          .from(lateScores)
          .where(
            and(
              eq(lateScores.roundId, sql.placeholder('roundId')),
              eq(lateScores.holeNumber, sql.placeholder('holeNumber')),
              eq(lateScores.edit, sql.param(sql.placeholder('edit'), lateScores.edit)),
            ),
          ),
    );
    return lateEdit;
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

  async updateStatus(editIds: string[], status: LateEdit['status']): Promise<void> {
    await this.database.client
      .update(lateScores)
      .set({ status })
      .where(inArray(lateScores.id, editIds));
  }
}
