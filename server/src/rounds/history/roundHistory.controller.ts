import { Controller, Get, Query } from '@nestjs/common';

import { AllowRoles, AllowSignedIn, CurrentSession } from '../../access/accessRules.ts';
import type { Session } from '../../access/sessions.repository.ts';
import { IdParam, Returns } from '../../http/decorators.ts';
import {
  type GolferStatistics,
  golferStatisticsSchema,
  type PastRoundsPage,
  pastRoundsPageSchema,
  type PastRoundsQuery,
  pastRoundsQuerySchema,
  type RoundSummary,
  roundSummarySchema,
} from './roundHistory.schemas.ts';
import { RoundHistoryService } from './roundHistory.service.ts';

@Controller()
export class RoundHistoryController {
  constructor(private readonly history: RoundHistoryService) {}

  @Get('me/rounds')
  @AllowSignedIn()
  @Returns(pastRoundsPageSchema)
  listPastRounds(
    @CurrentSession() session: Session,
    @Query({ schema: pastRoundsQuerySchema }) query: PastRoundsQuery,
  ): Promise<PastRoundsPage> {
    return this.history.listPastRounds(session, query);
  }

  @Get('me/statistics')
  @AllowSignedIn()
  @Returns(golferStatisticsSchema)
  getGolferStatistics(@CurrentSession() session: Session): Promise<GolferStatistics> {
    return this.history.getStatistics(session.userId);
  }

  @Get('rounds/:roundId')
  @AllowRoles('round', ['round_owner'])
  @Returns(roundSummarySchema)
  getRoundSummary(
    @CurrentSession() session: Session,
    @IdParam('roundId') roundId: string,
  ): Promise<RoundSummary> {
    return this.history.getRoundSummary(session.userId, roundId);
  }
}
