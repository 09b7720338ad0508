import { Inject, Injectable } from '@nestjs/common';

import { generateToken, hashToken } from '../../access/tokens.ts';
import { SERVER_CONFIG, type ServerConfig } from '../../config/serverConfig.ts';
import { ApiError } from '../../errors/apiError.ts';
import { SponsorsService } from '../../sponsors/sponsors.service.ts';
import { ContestsService } from './contests.service.ts';
import { EventsRepository } from '../events.repository.ts';
import type { ClubhouseLeaderboard, ClubhouseLink } from './leaderboard.schemas.ts';
import { areStandingsPublished } from './leaderboard.service.ts';
import { StandingsService } from './standings.service.ts';
import { listOverallRows, listRows, type Standings } from './standings.ts';

const OTHER_BASIS_ROW_COUNT = 10;

function listOtherBoards(standings: Standings): ClubhouseLeaderboard['otherBoards'] {
  const boards = standings.result.boards.slice(1);
  if (boards.every(({ division }) => division === null)) return [];
  return boards.flatMap(({ division, basis, ranks }) => {
    if (basis === standings.event.rankingBasis)
      return { division, basis, rows: listRows(standings, ranks) };
    if (division !== null) return [];
    return { division, basis, rows: listRows(standings, ranks.slice(0, OTHER_BASIS_ROW_COUNT)) };
  });
}

@Injectable()
export class ClubhouseService {
  constructor(
    @Inject(SERVER_CONFIG) private readonly config: ServerConfig,
    private readonly events: EventsRepository,
    private readonly standings: StandingsService,
    private readonly contests: ContestsService,
    private readonly sponsors: SponsorsService,
  ) {}

  /** The token is in the URL's fragment, which a browser sends to no server. */
  async createLink(eventId: string): Promise<ClubhouseLink> {
    const token = generateToken();
    await this.events.updateEvent(eventId, { clubhouseTokenHash: hashToken(token) });
    return { url: `${this.config.CONSOLE_URL}/clubhouse#token=${token}` };
  }

  revokeLink(eventId: string): Promise<void> {
    return this.events.updateEvent(eventId, { clubhouseTokenHash: null });
  }

  async getLeaderboard(token: string): Promise<ClubhouseLeaderboard> {
    const eventId = await this.events.findIdByClubhouseToken(hashToken(token));
    if (!eventId) throw new ApiError('not_found', 'token is unknown or revoked');
    const standings = await this.standings.getStandings(eventId);
    const { event } = standings;
    const sponsors = await this.sponsors.listLeaderboardSponsors(eventId);
    if (!areStandingsPublished(event))
      return { event, sponsors, isVisible: false, rows: [], otherBoards: [], contests: [] };

    const contests = await this.contests.listContests(eventId);
    return {
      event,
      sponsors,
      isVisible: true,
      rows: listOverallRows(standings),
      otherBoards: listOtherBoards(standings),
      contests: contests.map(({ entries, winner, ...contest }) => ({
        ...contest,
        leader: winner ?? entries[0] ?? null,
        isConfirmed: winner !== null,
      })),
    };
  }
}
