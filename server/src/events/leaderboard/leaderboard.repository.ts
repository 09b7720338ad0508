import type { CardHole, EventPlayer, EventResult } from '@fairpace/domain';
import { Injectable } from '@nestjs/common';
import { eq, getTableColumns, sql } from 'drizzle-orm';
import { pick } from 'es-toolkit';

import { Database } from '../../database/database.ts';
import { eventParticipants, eventResults, rounds } from '../../database/schema/index.ts';

/** The round's properties are null for a participant without a flight. */
export interface FieldPlayer extends Omit<EventPlayer, 'card'> {
  participantId: string;
  name: string;
  roundId: string | null;
  cardRoundId: string | null;
  userId: string | null;
  teeSetName: string | null;
  playingHandicap: number | null;

  confirmedAt: number | null;
  holes: CardHole[] | null;
}

@Injectable()
export class LeaderboardRepository {
  constructor(private readonly database: Database) {}

  listPlayers(eventId: string): Promise<FieldPlayer[]> {
    return this.database.runPreparedQuery('select_event_players', { eventId }, (client) =>
      client
        .select({
          ...pick(getTableColumns(eventParticipants), [
            'playerNumber',
            'name',
            'handicap',
            'gender',
            'team',
            'division',
            'status',
            'isAnonymized',
          ]),
          ...pick(getTableColumns(rounds), [
            'flightId',
            'cardRoundId',
            'userId',
            'teeSetName',
            'playingHandicap',
            'courseHandicap',
            'confirmedAt',
            'holes',
          ]),
          participantId: eventParticipants.id,
          roundId: rounds.id,
        })
        .from(eventParticipants)
        .leftJoin(rounds, eq(rounds.participantId, eventParticipants.id))
        .where(eq(eventParticipants.eventId, sql.placeholder('eventId'))),
    );
  }

  async findResult(eventId: string): Promise<EventResult | undefined> {
    const [row] = await this.database.client
      .select()
      .from(eventResults)
      .where(eq(eventResults.eventId, eventId));
    return row?.result;
  }

  async upsertResult(eventId: string, result: EventResult): Promise<void> {
    await this.database.client
      .insert(eventResults)
      .values({ eventId, result })
      .onConflictDoUpdate({ target: eventResults.eventId, set: { result } });
  }

  async deleteResult(eventId: string): Promise<void> {
    await this.database.client.delete(eventResults).where(eq(eventResults.eventId, eventId));
  }
}
