import type { ScoreChanges } from '@fairpace/domain';
import { Body, Controller, Delete, Get, Param, Put } from '@nestjs/common';

import {
  AllowRoles,
  CurrentRoles,
  type ResourceRole,
  CurrentSession,
} from '../../access/accessRules.ts';
import type { Session } from '../../access/sessions.repository.ts';
import { IdParam, Returns, ReturnsNoContent } from '../../http/decorators.ts';
import { CorrectionsService } from './corrections.service.ts';
import { ScorecardsService } from '../scorecards.service.ts';
import type { StoredScoreEntry } from './scoreEntries.repository.ts';
import { scoreEntrySchema } from '../../payloads/scoreEntry.schemas.ts';
import {
  type CardConfirmation,
  cardConfirmationSchema,
  holeNumberParameterSchema,
  type PaperCardsRequest,
  paperCardsRequestSchema,
  type PlayerCard,
  playerCardSchema,
  type SavedScore,
  savedScoreSchema,
  type Scorecard,
  scorecardSchema,
  scoreCorrectionSchema,
  type ScoreEditRequest,
  scoreEditRequestSchema,
} from './scores.schemas.ts';
import { ScoresService } from './scores.service.ts';

@Controller()
export class ScoresController {
  constructor(
    private readonly scores: ScoresService,
    private readonly scorecards: ScorecardsService,
    private readonly corrections: CorrectionsService,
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

  /** The service checks that the caller was in the round's flight at `editedAt`. */
  @Put('rounds/:roundId/scores/:holeNumber')
  @AllowRoles('round', 'any')
  @Returns(savedScoreSchema)
  saveScore(
    @CurrentSession() { userId }: Session,
    @CurrentRoles() roles: ResourceRole[],
    @IdParam('roundId') roundId: string,
    @Param('holeNumber', { schema: holeNumberParameterSchema }) holeNumber: number,
    @Body({ schema: scoreEditRequestSchema }) request: ScoreEditRequest,
  ): Promise<SavedScore> {
    return this.scores.saveScore({ userId, roles }, roundId, holeNumber, request);
  }

  @Put('rounds/:roundId/confirmation')
  @AllowRoles('round', 'any')
  @ReturnsNoContent()
  confirmCard(
    @CurrentSession() { userId }: Session,
    @CurrentRoles() roles: ResourceRole[],
    @IdParam('roundId') roundId: string,
    @Body({ schema: cardConfirmationSchema }) request: CardConfirmation,
  ): Promise<void> {
    return this.scores.confirmCard({ userId, roles }, roundId, request);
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
    return this.corrections.correctScore(session.userId, roundId, holeNumber, changes);
  }

  @Delete('rounds/:roundId/scores/:holeNumber/correction')
  @AllowRoles('round', ['event_organiser'])
  @Returns(scoreEntrySchema)
  unlockScore(
    @IdParam('roundId') roundId: string,
    @Param('holeNumber', { schema: holeNumberParameterSchema }) holeNumber: number,
  ): Promise<StoredScoreEntry> {
    return this.corrections.unlockScore(roundId, holeNumber);
  }

  @Put('flights/:flightId/scorecard')
  @AllowRoles('flight', ['event_organiser'])
  @ReturnsNoContent()
  savePaperCards(
    @CurrentSession() session: Session,
    @IdParam('flightId') flightId: string,
    @Body({ schema: paperCardsRequestSchema }) request: PaperCardsRequest,
  ): Promise<void> {
    return this.corrections.savePaperCards(session.userId, flightId, request);
  }
}
