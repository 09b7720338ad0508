import { type Contest, sortContestEntries } from '@fairpace/domain';
import { Injectable } from '@nestjs/common';
import { and, eq, inArray, isNotNull, ne, sql } from 'drizzle-orm';

import { Database } from '../../database/database.ts';
import { eventParticipants, rounds, scoreEntries } from '../../database/schema/index.ts';

interface ContestEntry {
  participantId: string;
  distanceMeters: number;
}

@Injectable()
export class ContestEntriesRepository {
  constructor(private readonly database: Database) {}

  /** Adds each contest's entries, best first, without those of a disqualified player. */
  async attachEntries(
    eventId: string,
    contests: Contest[],
  ): Promise<(Contest & { entries: ContestEntry[] })[]> {
    if (contests.length === 0) return [];
    const entries = await this.database.client
      .select({
        holeNumber: scoreEntries.holeNumber,
        participantId: eventParticipants.id,
        distanceMeters: sql<number>`${scoreEntries.contestMeters}`,
      })
      .from(eventParticipants)
      .innerJoin(rounds, eq(rounds.participantId, eventParticipants.id))
      .innerJoin(scoreEntries, eq(scoreEntries.roundId, rounds.id))
      .where(
        and(
          eq(eventParticipants.eventId, eventId),
          ne(eventParticipants.status, 'disqualified'),
          inArray(
            scoreEntries.holeNumber,
            contests.map(({ holeNumber }) => holeNumber),
          ),
          isNotNull(scoreEntries.contestMeters),
        ),
      )
      .orderBy(eventParticipants.playerNumber);
    return contests.map((contest) => ({
      ...contest,
      entries: sortContestEntries(
        contest.type,
        entries.filter(({ holeNumber }) => holeNumber === contest.holeNumber),
      ),
    }));
  }
}
