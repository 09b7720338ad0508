import { findOwnCard, getEditDeadline } from '@fairpace/domain';
import { Injectable } from '@nestjs/common';
import { groupBy } from 'es-toolkit';

import { requireFlight } from '../errors/requireFlight.ts';
import { type CardColumn, listCardColumns } from './cardColumns.ts';
import { ContestEntriesRepository } from './scores/contestEntries.repository.ts';
import { type CardFlight, RoundsRepository } from './rounds.repository.ts';
import { ScoreEntriesRepository } from './scores/scoreEntries.repository.ts';
import { getEventClosedAt, isOnScorecard, requireRound } from './scores/scoreRules.ts';
import type { PlayerCard, Scorecard } from './scores/scores.schemas.ts';

@Injectable()
export class ScorecardsService {
  constructor(
    private readonly rounds: RoundsRepository,
    private readonly entries: ScoreEntriesRepository,
    private readonly contestEntries: ContestEntriesRepository,
  ) {}

  async getScorecard(flightId: string): Promise<Scorecard> {
    const { flight, rounds } = requireFlight(await this.rounds.findFlight(flightId), flightId);
    return {
      flightId,
      courseName: flight.courseName,
      editDeadline: getEditDeadline(flight, getEventClosedAt(flight)),
      event: await this.describeEvent(flight),
      players: await this.loadCards(
        listCardColumns(
          rounds.filter((round) => isOnScorecard(round, flight)),
          flight,
        ),
      ),
    };
  }

  /** For a member of a one-ball team, the team's card. */
  async getPlayerCard(roundId: string): Promise<PlayerCard> {
    const { flight, rounds } = requireRound(await this.rounds.findFlightOfRound(roundId), roundId);
    const columns = listCardColumns(rounds, flight);
    const [card] = await this.loadCards([requireRound(findOwnCard(columns, roundId), roundId)]);
    return requireRound(card, roundId);
  }

  private async describeEvent({ event }: CardFlight): Promise<Scorecard['event']> {
    if (!event) return null;
    const contests = await this.contestEntries.attachEntries(event.id, event.contests);
    return {
      ...event,
      contests: contests.map(({ entries, ...contest }) => ({
        ...contest,
        bestMeters: entries[0]?.distanceMeters ?? null,
      })),
    };
  }

  private async loadCards(columns: CardColumn[]): Promise<PlayerCard[]> {
    const entries = await this.entries.listEntries(columns.map((column) => column.roundId));
    const entriesByRoundId = groupBy(entries, (entry) => entry.roundId);
    return columns.map((column) => ({
      entries: entriesByRoundId[column.roundId] ?? [],
      ...column,
    }));
  }
}
