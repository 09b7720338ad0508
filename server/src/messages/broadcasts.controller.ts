import { Body, Controller, Post } from '@nestjs/common';

import { AllowRoles, CurrentSession, STAFF_ROLES } from '../access/accessRules.ts';
import type { Session } from '../access/sessions.repository.ts';
import { IdParam, Returns } from '../http/decorators.ts';
import {
  type BroadcastRequest,
  broadcastRequestSchema,
  type BroadcastResult,
  broadcastResultSchema,
} from './broadcasts.schemas.ts';
import { BroadcastsService } from './broadcasts.service.ts';

@Controller()
export class BroadcastsController {
  constructor(private readonly broadcasts: BroadcastsService) {}

  @Post('courses/:courseId/broadcasts')
  @AllowRoles('course', STAFF_ROLES)
  @Returns(broadcastResultSchema)
  sendCourseBroadcast(
    @CurrentSession() session: Session,
    @IdParam('courseId') courseId: string,
    @Body({ schema: broadcastRequestSchema }) request: BroadcastRequest,
  ): Promise<BroadcastResult> {
    return this.broadcasts.sendBroadcast({ courseId }, session.userId, request);
  }

  @Post('events/:eventId/broadcasts')
  @AllowRoles('event', ['event_organiser'])
  @Returns(broadcastResultSchema)
  sendEventBroadcast(
    @CurrentSession() session: Session,
    @IdParam('eventId') eventId: string,
    @Body({ schema: broadcastRequestSchema }) request: BroadcastRequest,
  ): Promise<BroadcastResult> {
    return this.broadcasts.sendBroadcast({ eventId }, session.userId, request);
  }
}
