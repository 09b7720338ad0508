import { isCardComplete } from '@fairpace/domain';
import { Injectable, type StreamableFile } from '@nestjs/common';
import { difference, range } from 'es-toolkit';

import { createCsvFile } from '../../csv/csv.ts';
import { SponsorsService } from '../../sponsors/sponsors.service.ts';
import { EventsRepository } from '../events.repository.ts';
import type { EventDetail } from '../events.schemas.ts';
import { LeaderboardRepository } from './leaderboard.repository.ts';
import type {
  EventRanking,
  IncompleteCard,
  Leaderboard,
  RankingQuery,
} from './leaderboard.schemas.ts';
import { listResultColumns } from './resultColumns.ts';
import { calculateStandings, type Standing } from './standings.ts';

const NEARBY_LEADER_COUNT = 3;

@Injectable()
export class LeaderboardService {
  constructor(
    private readonly repository: LeaderboardRepository,
    private readonly events: EventsRepository,
    private readonly sponsors: SponsorsService,
  ) {}

  async getLeaderboard(eventId: string): Promise<Leaderboard> {
    const event = await this.events.getEvent(eventId);
    const [rows, sponsors] = await Promise.all([
      this.listStandings(event),
      this.sponsors.listLeaderboardSponsors(eventId),
    ]);
    return { event, rows, sponsors };
  }

  /** The standings for anyone but the organiser, which obey the live scoring switch. */
  async getPublishedStandings(
    event: EventDetail,
  ): Promise<{ isVisible: boolean; rows: Standing[] }> {
    const isVisible = event.isLiveScoringEnabled || event.status === 'closed';
    return { isVisible, rows: isVisible ? await this.listStandings(event) : [] };
  }

  async getGolferRanking(
    eventId: string,
    userId: string,
    { scope }: RankingQuery,
  ): Promise<EventRanking> {
    const event = await this.events.getEvent(eventId);
    const { isVisible, rows } = await this.getPublishedStandings(event);
    const ownIndex = rows.findIndex((row) => row.userId === userId);
    const isInOwnFlight = (row: Standing): boolean => row.flightId === rows[ownIndex]?.flightId;
    const isNearby = (row: Standing, index: number): boolean =>
      index < NEARBY_LEADER_COUNT || Math.abs(index - ownIndex) <= 1 || isInOwnFlight(row);

    return {
      event,
      isVisible,
      rankedCount: rows.filter((row) => row.position !== null).length,
      participantCount: event.participantCount,
      rows: (scope === 'all' ? rows : rows.filter(isNearby)).map((row) => ({
        ...row,
        name: isInOwnFlight(row) ? row.name : null,
        isOwn: row.userId === userId,
      })),
    };
  }

  async listIncompleteCards(eventId: string): Promise<IncompleteCard[]> {
    const event = await this.events.getEvent(eventId);
    const holeNumbers = range(1, event.holeCount + 1);
    const standings = await this.listStandings(event);
    return standings
      .filter((standing) => standing.status === 'active' && !isCardComplete(standing))
      .map((standing) => ({
        ...standing,
        missingHoleNumbers: difference(
          holeNumbers,
          standing.scores.map((score) => score.holeNumber),
        ),
      }));
  }

  async exportResults(eventId: string): Promise<StreamableFile> {
    const event = await this.events.getEvent(eventId);
    return createCsvFile(
      `${event.name} results`,
      listResultColumns(event.holeCount),
      await this.listStandings(event),
    );
  }

  private async listStandings(event: EventDetail): Promise<Standing[]> {
    return calculateStandings(await this.repository.listCards(event.id), event);
  }
}
