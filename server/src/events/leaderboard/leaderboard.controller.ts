import { Body, Controller, Delete, Get, Post, Query, type StreamableFile } from '@nestjs/common';

import { AllowAnonymous, AllowRoles, CurrentSession } from '../../access/accessRules.ts';
import type { Session } from '../../access/sessions.repository.ts';
import { ReturnsCsv } from '../../csv/csv.ts';
import { IdParam, Returns, ReturnsList, ReturnsNoContent } from '../../http/decorators.ts';
import { ClubhouseService } from './clubhouse.service.ts';
import {
  type BoardQuery,
  boardQuerySchema,
  type ClubhouseLeaderboard,
  clubhouseLeaderboardSchema,
  type ClubhouseLink,
  clubhouseLinkSchema,
  type ClubhouseRequest,
  clubhouseRequestSchema,
  type EventRanking,
  eventRankingSchema,
  type IncompleteCard,
  incompleteCardSchema,
  type Leaderboard,
  leaderboardSchema,
  type PrizeList,
  prizeListSchema,
  type PrizeQuery,
  prizeQuerySchema,
  type RankingQuery,
  rankingQuerySchema,
} from './leaderboard.schemas.ts';
import { LeaderboardService } from './leaderboard.service.ts';

@Controller()
export class LeaderboardController {
  constructor(
    private readonly leaderboard: LeaderboardService,
    private readonly clubhouse: ClubhouseService,
  ) {}

  @Get('events/:eventId/leaderboard')
  @AllowRoles('event', ['event_organiser'])
  @Returns(leaderboardSchema)
  getLeaderboard(
    @IdParam('eventId') eventId: string,
    @Query({ schema: boardQuerySchema }) query: BoardQuery,
  ): Promise<Leaderboard> {
    return this.leaderboard.getLeaderboard(eventId, query);
  }

  @Get('events/:eventId/prizes')
  @AllowRoles('event', ['event_organiser'])
  @ReturnsList(prizeListSchema)
  listPrizes(
    @IdParam('eventId') eventId: string,
    @Query({ schema: prizeQuerySchema }) query: PrizeQuery,
  ): Promise<PrizeList[]> {
    return this.leaderboard.listPrizes(eventId, query);
  }

  @Get('events/:eventId/ranking')
  @AllowRoles('event', ['player'])
  @Returns(eventRankingSchema)
  getEventRanking(
    @CurrentSession() session: Session,
    @IdParam('eventId') eventId: string,
    @Query({ schema: rankingQuerySchema }) query: RankingQuery,
  ): Promise<EventRanking> {
    return this.leaderboard.getGolferRanking(eventId, session.userId, query);
  }

  @Get('events/:eventId/incomplete-cards')
  @AllowRoles('event', ['event_organiser'])
  @ReturnsList(incompleteCardSchema)
  listIncompleteCards(@IdParam('eventId') eventId: string): Promise<IncompleteCard[]> {
    return this.leaderboard.listIncompleteCards(eventId);
  }

  @Get('events/:eventId/results.csv')
  @AllowRoles('event', ['event_organiser'])
  @ReturnsCsv()
  exportEventResults(@IdParam('eventId') eventId: string): Promise<StreamableFile> {
    return this.leaderboard.exportResults(eventId);
  }

  @Post('events/:eventId/clubhouse-link')
  @AllowRoles('event', ['event_organiser'])
  @Returns(clubhouseLinkSchema)
  createClubhouseLink(@IdParam('eventId') eventId: string): Promise<ClubhouseLink> {
    return this.clubhouse.createLink(eventId);
  }

  @Delete('events/:eventId/clubhouse-link')
  @AllowRoles('event', ['event_organiser'])
  @ReturnsNoContent()
  revokeClubhouseLink(@IdParam('eventId') eventId: string): Promise<void> {
    return this.clubhouse.revokeLink(eventId);
  }

  /** A POST keeps the token out of URLs, which proxies log. */
  @Post('clubhouse/leaderboard')
  @AllowAnonymous()
  @Returns(clubhouseLeaderboardSchema)
  getClubhouseLeaderboard(
    @Body({ schema: clubhouseRequestSchema }) { token }: ClubhouseRequest,
  ): Promise<ClubhouseLeaderboard> {
    return this.clubhouse.getLeaderboard(token);
  }
}
