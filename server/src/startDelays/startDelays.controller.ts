import { Body, Controller, Get, Post, Put } from '@nestjs/common';

import { AllowRoles, CurrentSession, STAFF_ROLES } from '../access/accessRules.ts';
import type { Session } from '../access/sessions.repository.ts';
import { IdParam, Returns, ReturnsList } from '../http/decorators.ts';
import { type BroadcastResult, broadcastResultSchema } from '../messages/broadcasts.schemas.ts';
import {
  type StartDelay,
  type StartDelayChange,
  startDelayChangeSchema,
  type StartDelayRequest,
  startDelayRequestSchema,
  startDelaySchema,
} from './startDelays.schemas.ts';
import { StartDelaysService } from './startDelays.service.ts';

@Controller()
export class StartDelaysController {
  constructor(private readonly delays: StartDelaysService) {}

  @Get('courses/:courseId/delays')
  @AllowRoles('course', STAFF_ROLES)
  @ReturnsList(startDelaySchema)
  listCourseDelays(@IdParam('courseId') courseId: string): Promise<StartDelay[]> {
    return this.delays.listDelays({ courseId });
  }

  @Post('courses/:courseId/delays')
  @AllowRoles('course', STAFF_ROLES)
  @Returns(broadcastResultSchema)
  delayCourseFlights(
    @CurrentSession() session: Session,
    @IdParam('courseId') courseId: string,
    @Body({ schema: startDelayRequestSchema }) request: StartDelayRequest,
  ): Promise<BroadcastResult> {
    return this.delays.addDelay({ courseId }, session.userId, request);
  }

  @Put('courses/:courseId/delays/:delayId')
  @AllowRoles('course', STAFF_ROLES)
  @Returns(broadcastResultSchema)
  shortenCourseDelay(
    @CurrentSession() session: Session,
    @IdParam('courseId') courseId: string,
    @IdParam('delayId') delayId: string,
    @Body({ schema: startDelayChangeSchema }) change: StartDelayChange,
  ): Promise<BroadcastResult> {
    return this.delays.shortenDelay({ courseId }, session.userId, delayId, change.minutes);
  }

  @Get('events/:eventId/delays')
  @AllowRoles('event', ['event_organiser'])
  @ReturnsList(startDelaySchema)
  listEventDelays(@IdParam('eventId') eventId: string): Promise<StartDelay[]> {
    return this.delays.listDelays({ eventId });
  }

  @Post('events/:eventId/delays')
  @AllowRoles('event', ['event_organiser'])
  @Returns(broadcastResultSchema)
  delayEventFlights(
    @CurrentSession() session: Session,
    @IdParam('eventId') eventId: string,
    @Body({ schema: startDelayRequestSchema }) request: StartDelayRequest,
  ): Promise<BroadcastResult> {
    return this.delays.addDelay({ eventId }, session.userId, request);
  }

  @Put('events/:eventId/delays/:delayId')
  @AllowRoles('event', ['event_organiser'])
  @Returns(broadcastResultSchema)
  shortenEventDelay(
    @CurrentSession() session: Session,
    @IdParam('eventId') eventId: string,
    @IdParam('delayId') delayId: string,
    @Body({ schema: startDelayChangeSchema }) change: StartDelayChange,
  ): Promise<BroadcastResult> {
    return this.delays.shortenDelay({ eventId }, session.userId, delayId, change.minutes);
  }
}
