import { Body, Controller, Get, Put, Query } from '@nestjs/common';

import { AllowRoles, AllowSignedIn, CurrentSession } from '../../access/accessRules.ts';
import type { Session } from '../../access/sessions.repository.ts';
import { IdParam, Returns } from '../../http/decorators.ts';
import {
  type DailyFlags,
  dailyFlagsSchema,
  type DatedFlag,
  datedFlagSchema,
  type FlagsQuery,
  flagsQuerySchema,
  type FlagsRequest,
  flagsRequestSchema,
} from './flags.schemas.ts';
import { FlagsService } from './flags.service.ts';

@Controller('courses/:courseId/flags')
export class FlagsController {
  constructor(private readonly flags: FlagsService) {}

  @Get()
  @AllowSignedIn()
  @Returns(dailyFlagsSchema)
  getFlags(
    @CurrentSession() session: Session,
    @IdParam('courseId') courseId: string,
    @Query({ schema: flagsQuerySchema }) query: FlagsQuery,
  ): Promise<DailyFlags> {
    return this.flags.getFlags(courseId, session.userId, query.date);
  }

  @Get('upcoming')
  @AllowRoles('course', ['admin'])
  @Returns(datedFlagSchema.array())
  listUpcomingFlags(
    @CurrentSession() session: Session,
    @IdParam('courseId') courseId: string,
  ): Promise<DatedFlag[]> {
    return this.flags.listUpcomingFlags(courseId, session.userId);
  }

  @Put()
  @AllowRoles('course', ['admin'])
  @Returns(dailyFlagsSchema)
  setFlags(
    @IdParam('courseId') courseId: string,
    @Query({ schema: flagsQuerySchema }) query: FlagsQuery,
    @Body({ schema: flagsRequestSchema }) request: FlagsRequest,
  ): Promise<DailyFlags> {
    return this.flags.setFlags(courseId, request, query.date);
  }
}
