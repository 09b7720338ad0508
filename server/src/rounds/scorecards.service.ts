import { getEditDeadline } from '@fairpace/domain';
import { Injectable } from '@nestjs/common';
import { groupBy } from 'es-toolkit';

import { requireFlight } from '../flights/flightStates.repository.ts';
import { type CardRound, RoundsRepository } from './rounds.repository.ts';
import { ScoreEntriesRepository } from './scoreEntries.repository.ts';
import { getEventClosedAt, isOnScorecard, requireRound } from './scoreRules.ts';
import type { PlayerCard, Scorecard } from './scores.schemas.ts';

@Injectable()
export class ScorecardsService {
  constructor(
    private readonly rounds: RoundsRepository,
    private readonly entries: ScoreEntriesRepository,
  ) {}

  async getScorecard(flightId: string): Promise<Scorecard> {
    const flight = requireFlight(await this.rounds.findFlight(flightId), flightId);
    const rounds = await this.rounds.listRounds({ flightId });
    return {
      flightId,
      courseName: flight.courseName,
      editDeadline: getEditDeadline(flight, getEventClosedAt(flight)),
      players: await this.loadCards(rounds.filter((round) => isOnScorecard(round, flight))),
    };
  }

  async getPlayerCard(roundId: string): Promise<PlayerCard> {
    const [card] = await this.loadCards(await this.rounds.listRounds({ roundIds: [roundId] }));
    return requireRound(card, roundId);
  }

  private async loadCards(rounds: CardRound[]): Promise<PlayerCard[]> {
    const entries = await this.entries.listEntries(rounds.map((round) => round.roundId));
    const entriesByRoundId = groupBy(entries, (entry) => entry.roundId);
    return rounds.map((round) => ({ ...round, entries: entriesByRoundId[round.roundId] ?? [] }));
  }
}
