import { Body, Controller, Get, Post } from '@nestjs/common';

import { AllowRoles, CurrentSession, STAFF_ROLES } from '../access/accessRules.ts';
import type { Session } from '../access/sessions.repository.ts';
import { IdParam, Returns, ReturnsList, ReturnsNoContent } from '../http/decorators.ts';
import { messageSchema } from '../payloads/message.schemas.ts';
import {
  type AcknowledgementRequest,
  acknowledgementRequestSchema,
  type Message,
  type ReplyRequest,
  replyRequestSchema,
} from './messages.schemas.ts';
import { MessagesService } from './messages.service.ts';

@Controller('flights/:flightId')
export class MessagesController {
  constructor(private readonly messages: MessagesService) {}

  @Get('messages')
  @AllowRoles('flight', ['player', ...STAFF_ROLES, 'event_organiser'])
  @ReturnsList(messageSchema)
  listMessages(@IdParam('flightId') flightId: string): Promise<Message[]> {
    return this.messages.listMessages(flightId);
  }

  @Post('messages/:messageId/acknowledgement')
  @AllowRoles('flight', ['player'])
  @Returns(messageSchema)
  acknowledgeMessage(
    @IdParam('flightId') flightId: string,
    @IdParam('messageId') messageId: string,
    @Body({ schema: acknowledgementRequestSchema }) request: AcknowledgementRequest,
  ): Promise<Message> {
    return this.messages.acknowledgeMessage(flightId, messageId, request.at);
  }

  @Post('replies')
  @AllowRoles('flight', ['player'])
  @Returns(messageSchema)
  sendReply(
    @CurrentSession() session: Session,
    @IdParam('flightId') flightId: string,
    @Body({ schema: replyRequestSchema }) request: ReplyRequest,
  ): Promise<Message> {
    return this.messages.sendReply(flightId, session.userId, request);
  }

  @Post('replies/read')
  @AllowRoles('flight', [...STAFF_ROLES, 'event_organiser'])
  @ReturnsNoContent()
  markRepliesRead(@IdParam('flightId') flightId: string): Promise<void> {
    return this.messages.markRepliesRead(flightId);
  }
}
