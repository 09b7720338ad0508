import { Inject, Injectable } from '@nestjs/common';

import { generateToken, hashToken } from '../../access/tokens.ts';
import { SERVER_CONFIG, type ServerConfig } from '../../config/serverConfig.ts';
import { ApiError } from '../../errors/apiError.ts';
import { SponsorsService } from '../../sponsors/sponsors.service.ts';
import { EventsRepository } from '../events.repository.ts';
import type { ClubhouseLeaderboard, ClubhouseLink } from './leaderboard.schemas.ts';
import { LeaderboardService } from './leaderboard.service.ts';

@Injectable()
export class ClubhouseService {
  constructor(
    @Inject(SERVER_CONFIG) private readonly config: ServerConfig,
    private readonly events: EventsRepository,
    private readonly leaderboard: LeaderboardService,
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
    return {
      ...(await this.leaderboard.getPublishedStandings(eventId)),
      sponsors: await this.sponsors.listLeaderboardSponsors(eventId),
    };
  }
}
