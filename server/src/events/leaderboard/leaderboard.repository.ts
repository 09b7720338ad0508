import {
  DELETED_USER_NAME,
  type FairwayResult,
  type ParticipantStatus,
  type Rank,
  type ScoreStatus,
} from '@fairpace/domain';
import { Injectable } from '@nestjs/common';
import { eq, sql } from 'drizzle-orm';

import { Database } from '../../database/database.ts';
import { eventParticipants, rounds, scoreEntries } from '../../database/schema/index.ts';

/** The values of a score entry that a ranking depends on. */
type EntryTuple = [
  holeNumber: number,
  status: ScoreStatus,
  strokes: number | null,
  fairway: FairwayResult | null,
];

/** The round's properties are null for a participant without a flight. */
export interface ParticipantCard {
  participantId: string;
  playerNumber: number;
  name: string;
  handicap: number | null;
  isNetUnknown: boolean;
  status: ParticipantStatus;
  frozenRank: Rank | null;
  flightId: string | null;
  roundId: string | null;
  userId: string | null;
  teeSetName: string | null;
  playingHandicap: number | null;
  /** The JSON text of `CardHole[]`. Most cards of an event have the same. */
  holesJson: string | null;
  entryTuples: EntryTuple[] | null;
}

const IS_HANDICAP_ERASED = sql<boolean>`
  ${eventParticipants.name} = ${DELETED_USER_NAME} and ${eventParticipants.handicap} is null`;

@Injectable()
export class LeaderboardRepository {
  constructor(private readonly database: Database) {}

  /** One row per participant: decoding a row per score would take most of the request's time. */
  listCards(eventId: string): Promise<ParticipantCard[]> {
    const { holeNumber, status, strokes, fairway, roundId } = scoreEntries;
    return this.database.runPreparedQuery('select_event_cards', { eventId }, (client) =>
      client
        .select({
          participantId: eventParticipants.id,
          playerNumber: eventParticipants.playerNumber,
          name: eventParticipants.name,
          handicap: eventParticipants.handicap,
          isNetUnknown: IS_HANDICAP_ERASED,
          status: eventParticipants.status,
          frozenRank: eventParticipants.frozenRank,
          flightId: rounds.flightId,
          roundId: rounds.id,
          userId: rounds.userId,
          teeSetName: rounds.teeSetName,
          playingHandicap: rounds.playingHandicap,
          holesJson: sql<string | null>`${rounds.holes}::text`,
          entryTuples: sql<EntryTuple[] | null>`(
          select json_agg(json_build_array(${holeNumber}, ${status}, ${strokes}, ${fairway}))
          from ${scoreEntries} where ${roundId} = ${rounds.id}
        )`,
        })
        .from(eventParticipants)
        .leftJoin(rounds, eq(rounds.participantId, eventParticipants.id))
        .where(eq(eventParticipants.eventId, sql.placeholder('eventId'))),
    );
  }

  async updateFrozenRanks(
    eventId: string,
    ranksByParticipantId: Record<string, Rank>,
  ): Promise<void> {
    await this.database.client
      .update(eventParticipants)
      .set({
        frozenRank: sql`${JSON.stringify(ranksByParticipantId)}::jsonb -> ${eventParticipants.id}::text`,
      })
      .where(eq(eventParticipants.eventId, eventId));
  }
}
