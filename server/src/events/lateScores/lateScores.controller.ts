import { Body, Controller, Get, Post } from '@nestjs/common';

import { AllowRoles } from '../../access/accessRules.ts';
import { IdParam, ReturnsList, ReturnsNoContent } from '../../http/decorators.ts';
import { LateScoresService } from './lateScores.service.ts';
import {
  type LateScore,
  type LateScoreResolution,
  lateScoreResolutionSchema,
  lateScoreSchema,
} from '../../rounds/scores/scores.schemas.ts';

@Controller('events/:eventId/late-scores')
export class LateScoresController {
  constructor(private readonly lateScores: LateScoresService) {}

  @Get()
  @AllowRoles('event', ['event_organiser'])
  @ReturnsList(lateScoreSchema)
  listLateScores(@IdParam('eventId') eventId: string): Promise<LateScore[]> {
    return this.lateScores.listLateScores(eventId);
  }

  @Post('resolution')
  @AllowRoles('event', ['event_organiser'])
  @ReturnsNoContent()
  resolveLateScores(
    @IdParam('eventId') eventId: string,
    @Body({ schema: lateScoreResolutionSchema }) resolution: LateScoreResolution,
  ): Promise<void> {
    return this.lateScores.resolveLateScores(eventId, resolution);
  }
}
