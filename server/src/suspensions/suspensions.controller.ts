import { Body, Controller, Get, Post } from '@nestjs/common';

import { AllowRoles, CurrentSession, STAFF_ROLES } from '../access/accessRules.ts';
import type { Session } from '../access/sessions.repository.ts';
import { IdParam, Returns, ReturnsNoContent } from '../http/decorators.ts';
import {
  type AcknowledgementRequest,
  acknowledgementRequestSchema,
} from '../messages/messages.schemas.ts';
import { type CourseSuspension, suspensionSchema } from '../pace/pace.schemas.ts';
import {
  type SuspensionAcknowledgements,
  suspensionAcknowledgementsSchema,
  type SuspensionRequest,
  suspensionRequestSchema,
} from './suspensions.schemas.ts';
import { SuspensionsService } from './suspensions.service.ts';

@Controller()
export class SuspensionsController {
  constructor(private readonly suspensions: SuspensionsService) {}

  @Post('courses/:courseId/suspensions')
  @AllowRoles('course', STAFF_ROLES)
  @Returns(suspensionSchema)
  suspendPlay(
    @CurrentSession() session: Session,
    @IdParam('courseId') courseId: string,
    @Body({ schema: suspensionRequestSchema }) request: SuspensionRequest,
  ): Promise<CourseSuspension> {
    return this.suspensions.suspendPlay(courseId, session.userId, request);
  }

  @Post('courses/:courseId/suspensions/:suspensionId/end')
  @AllowRoles('course', STAFF_ROLES)
  @Returns(suspensionSchema)
  resumePlay(
    @CurrentSession() session: Session,
    @IdParam('courseId') courseId: string,
    @IdParam('suspensionId') suspensionId: string,
  ): Promise<CourseSuspension> {
    return this.suspensions.resumePlay(courseId, session.userId, suspensionId);
  }

  @Get('courses/:courseId/suspensions/:suspensionId/acknowledgements')
  @AllowRoles('course', STAFF_ROLES)
  @Returns(suspensionAcknowledgementsSchema)
  getSuspensionAcknowledgements(
    @IdParam('courseId') courseId: string,
    @IdParam('suspensionId') suspensionId: string,
  ): Promise<SuspensionAcknowledgements> {
    return this.suspensions.getAcknowledgements(courseId, suspensionId);
  }

  @Post('flights/:flightId/suspensions/:suspensionId/acknowledgement')
  @AllowRoles('flight', ['player'])
  @ReturnsNoContent()
  acknowledgeSuspension(
    @IdParam('flightId') flightId: string,
    @IdParam('suspensionId') suspensionId: string,
    @Body({ schema: acknowledgementRequestSchema }) request: AcknowledgementRequest,
  ): Promise<void> {
    return this.suspensions.acknowledgeSuspension(flightId, suspensionId, request.at);
  }
}
