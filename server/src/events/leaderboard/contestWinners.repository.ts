import { Injectable } from '@nestjs/common';
import { and, eq } from 'drizzle-orm';

import { Database } from '../../database/database.ts';
import { contestWinners } from '../../database/schema/index.ts';

type ContestWinner = typeof contestWinners.$inferSelect;

@Injectable()
export class ContestWinnersRepository {
  constructor(private readonly database: Database) {}

  listWinners(eventId: string): Promise<ContestWinner[]> {
    return this.database.client
      .select()
      .from(contestWinners)
      .where(eq(contestWinners.eventId, eventId));
  }

  async insertWinner(winner: ContestWinner): Promise<void> {
    await this.database.client.insert(contestWinners).values(winner);
  }

  async deleteWinner(eventId: string, holeNumber: number): Promise<void> {
    await this.database.client
      .delete(contestWinners)
      .where(and(eq(contestWinners.eventId, eventId), eq(contestWinners.holeNumber, holeNumber)));
  }
}
