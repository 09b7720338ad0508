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
import { SharedLoader } from './sharedLoader.ts';
import { calculateStandings, type Standing } from './standings.ts';

const NEARBY_LEADER_COUNT = 3;

interface EventStandings {
  event: EventDetail;
  rows: Standing[];
}

@Injectable()
export class LeaderboardService {
  /** All phones of an event refetch at the same moment. Not for use inside a transaction. */
  private readonly standingsLoader = new SharedLoader((eventId) => this.readStandings(eventId));

  constructor(
    private readonly repository: LeaderboardRepository,
    private readonly events: EventsRepository,
    private readonly sponsors: SponsorsService,
  ) {}

  async getLeaderboard(eventId: string): Promise<Leaderboard> {
    const [standings, sponsors] = await Promise.all([
      this.standingsLoader.loadValue(eventId),
      this.sponsors.listLeaderboardSponsors(eventId),
    ]);
    return { ...standings, sponsors };
  }

  /** The standings for anyone but the organiser, which obey the live scoring switch. */
  async getPublishedStandings(eventId: string): Promise<EventStandings & { isVisible: boolean }> {
    const { event, rows } = await this.standingsLoader.loadValue(eventId);
    const isVisible = event.isLiveScoringEnabled || event.status === 'closed';
    return { event, isVisible, rows: isVisible ? rows : [] };
  }

  async getGolferRanking(
    eventId: string,
    userId: string,
    { scope }: RankingQuery,
  ): Promise<EventRanking> {
    const { event, isVisible, rows } = await this.getPublishedStandings(eventId);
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
    const { event, rows } = await this.readStandings(eventId);
    const holeNumbers = range(1, event.holeCount + 1);
    return rows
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
    const { event, rows } = await this.readStandings(eventId);
    return createCsvFile(`${event.name} results`, listResultColumns(event.holeCount), rows);
  }

  /** Keeps a closed event's positions until it is reopened or rescored. The caller locks the event. */
  async freezeRanks(eventId: string): Promise<void> {
    const { event, rows } = await this.readStandings(eventId);
    if (event.status !== 'closed') return;
    const entries = rows.map(
      ({ participantId, position, isTied, isDecidedByCountback }) =>
        [participantId, { position, isTied, isDecidedByCountback }] as const,
    );
    await this.repository.updateFrozenRanks(eventId, Object.fromEntries(entries));
  }

  unfreezeRanks(eventId: string): Promise<void> {
    return this.repository.updateFrozenRanks(eventId, {});
  }

  private async readStandings(eventId: string): Promise<EventStandings> {
    const event = await this.events.getEvent(eventId);
    return { event, rows: calculateStandings(await this.repository.listCards(eventId), event) };
  }
}
