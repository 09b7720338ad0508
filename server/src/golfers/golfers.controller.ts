import { Controller, Get, Query } from '@nestjs/common';

import { AllowRoles, STAFF_ROLES } from '../access/accessRules.ts';
import { IdParam, Returns } from '../http/decorators.ts';
import {
  type GolferMatch,
  golferMatchesSchema,
  type GolferQuery,
  golferQuerySchema,
  type GolferRounds,
  golferRoundsSchema,
  type GolferSearchQuery,
  golferSearchQuerySchema,
} from './golfers.schemas.ts';
import { GolfersService } from './golfers.service.ts';

@Controller('clubs/:clubId/golfers')
export class GolfersController {
  constructor(private readonly golfers: GolfersService) {}

  @Get()
  @AllowRoles('club', STAFF_ROLES)
  @Returns(golferMatchesSchema)
  searchGolfers(
    @IdParam('clubId') clubId: string,
    @Query({ schema: golferSearchQuerySchema }) { search }: GolferSearchQuery,
  ): Promise<GolferMatch[]> {
    return this.golfers.searchGolfers(clubId, search);
  }

  @Get('rounds')
  @AllowRoles('club', STAFF_ROLES)
  @Returns(golferRoundsSchema)
  getGolferRounds(
    @IdParam('clubId') clubId: string,
    @Query({ schema: golferQuerySchema }) golfer: GolferQuery,
  ): Promise<GolferRounds> {
    return this.golfers.getGolferRounds(clubId, golfer);
  }
}
