import type { ScoreChanges } from '@fairpace/domain';
import { Body, Controller, Get, Param, Put } from '@nestjs/common';

import { AllowRoles, CurrentSession } from '../access/accessRules.ts';
import type { Session } from '../access/sessions.repository.ts';
import { IdParam, Returns } from '../http/decorators.ts';
import { ScorecardsService } from './scorecards.service.ts';
import type { StoredScoreEntry } from './scoreEntries.repository.ts';
import {
  holeNumberParameterSchema,
  type PlayerCard,
  playerCardSchema,
  type SavedScore,
  savedScoreSchema,
  type Scorecard,
  scorecardSchema,
  scoreCorrectionSchema,
  type ScoreEditRequest,
  scoreEditRequestSchema,
  scoreEntrySchema,
} from './scores.schemas.ts';
import { ScoresService } from './scores.service.ts';

@Controller()
export class ScoresController {
  constructor(
    private readonly scores: ScoresService,
    private readonly scorecards: ScorecardsService,
  ) {}

  @Get('flights/:flightId/scorecard')
  @AllowRoles('flight', ['player', 'event_organiser'])
  @Returns(scorecardSchema)
  getScorecard(@IdParam('flightId') flightId: string): Promise<Scorecard> {
    return this.scorecards.getScorecard(flightId);
  }

  @Get('rounds/:roundId/scores')
  @AllowRoles('round', ['player', 'round_owner', 'event_organiser'])
  @Returns(playerCardSchema)
  getPlayerCard(@IdParam('roundId') roundId: string): Promise<PlayerCard> {
    return this.scorecards.getPlayerCard(roundId);
  }

  @Put('rounds/:roundId/scores/:holeNumber')
  @AllowRoles('round', ['player', 'round_owner'])
  @Returns(savedScoreSchema)
  saveScore(
    @IdParam('roundId') roundId: string,
    @Param('holeNumber', { schema: holeNumberParameterSchema }) holeNumber: number,
    @Body({ schema: scoreEditRequestSchema }) request: ScoreEditRequest,
  ): Promise<SavedScore> {
    return this.scores.saveScore(roundId, holeNumber, request);
  }

  @Put('rounds/:roundId/scores/:holeNumber/correction')
  @AllowRoles('round', ['event_organiser'])
  @Returns(scoreEntrySchema)
  correctScore(
    @CurrentSession() session: Session,
    @IdParam('roundId') roundId: string,
    @Param('holeNumber', { schema: holeNumberParameterSchema }) holeNumber: number,
    @Body({ schema: scoreCorrectionSchema }) changes: ScoreChanges,
  ): Promise<StoredScoreEntry> {
    return this.scores.correctScore(session.userId, roundId, holeNumber, changes);
  }
}
