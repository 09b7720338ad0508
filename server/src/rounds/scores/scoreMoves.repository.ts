import { Injectable } from '@nestjs/common';
import { and, eq } from 'drizzle-orm';

import { Database } from '../../database/database.ts';
import { scoreMoves } from '../../database/schema/index.ts';

type ScoreMove = typeof scoreMoves.$inferSelect;

@Injectable()
export class ScoreMovesRepository {
  constructor(private readonly database: Database) {}

  async findMove(flightId: string, firstHoleNumber: number): Promise<ScoreMove | undefined> {
    const [move] = await this.database.client
      .select()
      .from(scoreMoves)
      .where(
        and(eq(scoreMoves.flightId, flightId), eq(scoreMoves.firstHoleNumber, firstHoleNumber)),
      );
    return move;
  }

  async upsertMove(move: ScoreMove): Promise<void> {
    await this.database.client
      .insert(scoreMoves)
      .values(move)
      .onConflictDoUpdate({ target: [scoreMoves.flightId, scoreMoves.firstHoleNumber], set: move });
  }
}
