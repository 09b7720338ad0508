import { getTeamName } from '@fairpace/domain';
import { Injectable, type StreamableFile } from '@nestjs/common';

import { createCsvFile } from '../../csv/csv.ts';
import { SponsorsService } from '../../sponsors/sponsors.service.ts';
import type { EventDetail } from '../events.schemas.ts';
import type {
  BoardQuery,
  EventRanking,
  IncompleteCard,
  Leaderboard,
  PrizeList,
  PrizeQuery,
  RankingQuery,
} from './leaderboard.schemas.ts';
import { listPrizes } from './prizeLists.ts';
import { listResultColumns, listResultLines } from './resultColumns.ts';
import { StandingsService } from './standings.service.ts';
import { listOverallRows, listRows, selectBoard, type Standing } from './standings.ts';

const NEARBY_LEADER_COUNT = 3;

/** Whether anyone but the organiser sees the standings. */
export function areStandingsPublished({ isLiveScoringEnabled, status }: EventDetail): boolean {
  return isLiveScoringEnabled || status === 'closed';
}

@Injectable()
export class LeaderboardService {
  constructor(
    private readonly standings: StandingsService,
    private readonly sponsors: SponsorsService,
  ) {}

  async getLeaderboard(eventId: string, query: BoardQuery): Promise<Leaderboard> {
    const [standings, sponsors] = await Promise.all([
      this.standings.getStandings(eventId),
      this.sponsors.listLeaderboardSponsors(eventId),
    ]);
    const { ranks, boardIndex } = selectBoard(standings, query.boardIndex);
    return {
      event: standings.event,
      boards: standings.result.boards,
      boardIndex,
      rows: listRows(standings, ranks),
      sponsors,
    };
  }

  /** Opens on the golfer's own division. */
  async getGolferRanking(
    eventId: string,
    userId: string,
    query: RankingQuery,
  ): Promise<EventRanking> {
    const standings = await this.standings.getStandings(eventId);
    const { event, result, playersByNumber } = standings;
    const ownPlayer = [...playersByNumber.values()].find((player) => player.userId === userId);
    const own =
      ownPlayer &&
      result.competitors.find(({ memberNumbers }) =>
        memberNumbers.includes(ownPlayer.playerNumber),
      );
    const board = selectBoard(standings, query.boardIndex, own?.division);
    const isVisible = areStandingsPublished(event);
    const ranks = isVisible ? board.ranks : [];

    const ownIndex = ranks.findIndex(({ playerNumber }) => playerNumber === own?.playerNumber);
    const isInOwnFlight = (playerNumber: number): boolean =>
      ownPlayer !== undefined && playersByNumber.get(playerNumber)?.flightId === ownPlayer.flightId;
    const shownRanks = ranks.filter(
      ({ playerNumber }, index) =>
        query.scope === 'all' ||
        index < NEARBY_LEADER_COUNT ||
        Math.abs(index - ownIndex) <= 1 ||
        isInOwnFlight(playerNumber),
    );
    function getShownName({ playerNumber, name, team }: Standing): string | null {
      if (isInOwnFlight(playerNumber)) return name;
      return event.areTeamNamesPublic ? getTeamName(team) : null;
    }

    return {
      event,
      isVisible,
      boards: result.boards,
      boardIndex: board.boardIndex,
      rankedCount: ranks.filter(({ position }) => position !== null).length,
      participantCount: board.ranks.length,
      rows: listRows(standings, shownRanks).map((row) => ({
        isOwn: row.playerNumber === own?.playerNumber,
        ...row,
        name: getShownName(row),
      })),
    };
  }

  async listIncompleteCards(eventId: string): Promise<IncompleteCard[]> {
    return listOverallRows(await this.standings.readStandings(eventId)).filter(
      ({ status, isNoReturn, missingHoleNumbers }) =>
        status === 'active' && !isNoReturn && missingHoleNumbers.length > 0,
    );
  }

  async listPrizes(eventId: string, query: PrizeQuery): Promise<PrizeList[]> {
    return listPrizes(await this.standings.getStandings(eventId), query);
  }

  async exportResults(eventId: string): Promise<StreamableFile> {
    const standings = await this.standings.getStandings(eventId);
    const { event } = standings;
    return createCsvFile(
      `${event.name} results`,
      listResultColumns(event),
      listResultLines(standings),
    );
  }
}
