import { Body, Controller, Get, Param, Put } from '@nestjs/common';

import { AllowRoles } from '../../access/accessRules.ts';
import { IdParam, ReturnsList, ReturnsNoContent } from '../../http/decorators.ts';
import { holeNumberParameterSchema } from '../../rounds/scores/scores.schemas.ts';
import {
  type ContestResult,
  contestResultSchema,
  type ContestWinnerRequest,
  contestWinnerRequestSchema,
} from './contests.schemas.ts';
import { ContestsService } from './contests.service.ts';

@Controller('events/:eventId/contests')
export class ContestsController {
  constructor(private readonly contests: ContestsService) {}

  @Get()
  @AllowRoles('event', ['event_organiser'])
  @ReturnsList(contestResultSchema)
  listContests(@IdParam('eventId') eventId: string): Promise<ContestResult[]> {
    return this.contests.listContests(eventId);
  }

  @Put(':holeNumber/winner')
  @AllowRoles('event', ['event_organiser'])
  @ReturnsNoContent()
  setContestWinner(
    @IdParam('eventId') eventId: string,
    @Param('holeNumber', { schema: holeNumberParameterSchema }) holeNumber: number,
    @Body({ schema: contestWinnerRequestSchema }) { participantId }: ContestWinnerRequest,
  ): Promise<void> {
    return this.contests.setWinner(eventId, holeNumber, participantId);
  }
}
