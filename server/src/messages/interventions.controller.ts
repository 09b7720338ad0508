import { Body, Controller, Get, Post } from '@nestjs/common';

import {
  AllowRoles,
  CurrentRoles,
  CurrentSession,
  type ResourceRole,
  STAFF_ROLES,
} from '../access/accessRules.ts';
import type { Session } from '../access/sessions.repository.ts';
import { IdParam, Returns, ReturnsList } from '../http/decorators.ts';
import { InterventionsService } from './interventions.service.ts';
import { messageSchema } from '../payloads/message.schemas.ts';
import {
  type DispatchRequest,
  dispatchRequestSchema,
  type Intervention,
  interventionSchema,
  type Message,
  type MessageRequest,
  messageRequestSchema,
  type SkipAnswerRequest,
  skipAnswerRequestSchema,
  type SkipRequest,
  skipRequestSchema,
} from './messages.schemas.ts';
import { SkipRequestsService } from './skipRequests.service.ts';

@Controller('flights/:flightId')
export class InterventionsController {
  constructor(
    private readonly interventions: InterventionsService,
    private readonly skipRequests: SkipRequestsService,
  ) {}

  @Get('interventions')
  @AllowRoles('flight', [...STAFF_ROLES, 'event_organiser'])
  @ReturnsList(interventionSchema)
  listInterventions(
    @CurrentRoles() roles: ResourceRole[],
    @IdParam('flightId') flightId: string,
  ): Promise<Intervention[]> {
    return this.interventions.listInterventions(flightId, roles);
  }

  @Post('messages')
  @AllowRoles('flight', [...STAFF_ROLES, 'event_organiser'])
  @Returns(messageSchema)
  sendMessage(
    @CurrentSession() session: Session,
    @CurrentRoles() roles: ResourceRole[],
    @IdParam('flightId') flightId: string,
    @Body({ schema: messageRequestSchema }) { id, ...content }: MessageRequest,
  ): Promise<Message> {
    return this.interventions.sendMessage(
      { id, flightId, staffId: session.userId },
      roles,
      content,
    );
  }

  @Post('dispatches')
  @AllowRoles('flight', STAFF_ROLES)
  @Returns(interventionSchema)
  dispatchMarshal(
    @CurrentSession() session: Session,
    @IdParam('flightId') flightId: string,
    @Body({ schema: dispatchRequestSchema }) request: DispatchRequest,
  ): Promise<Intervention> {
    return this.interventions.dispatchMarshal({ ...request, flightId, staffId: session.userId });
  }

  @Post('skip-requests')
  @AllowRoles('flight', STAFF_ROLES)
  @Returns(messageSchema)
  sendSkipRequest(
    @CurrentSession() session: Session,
    @IdParam('flightId') flightId: string,
    @Body({ schema: skipRequestSchema }) { id, holeNumber }: SkipRequest,
  ): Promise<Message> {
    return this.skipRequests.sendSkipRequest({ id, flightId, staffId: session.userId }, holeNumber);
  }

  @Post('skip-requests/:messageId/answer')
  @AllowRoles('flight', ['player'])
  @Returns(messageSchema)
  answerSkipRequest(
    @IdParam('flightId') flightId: string,
    @IdParam('messageId') messageId: string,
    @Body({ schema: skipAnswerRequestSchema }) request: SkipAnswerRequest,
  ): Promise<Message> {
    return this.skipRequests.answerSkipRequest(flightId, messageId, request);
  }
}
