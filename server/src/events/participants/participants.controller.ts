import { Body, Controller, Delete, Get, Post, Put } from '@nestjs/common';

import { AllowRoles } from '../../access/accessRules.ts';
import { IdParam, Returns, ReturnsList, ReturnsNoContent } from '../../http/decorators.ts';
import { CardTransfersService } from './cardTransfers.service.ts';
import {
  type CardSwapRequest,
  cardSwapRequestSchema,
  type MergeRequest,
  mergeRequestSchema,
  type Participant,
  type ParticipantRequest,
  participantRequestSchema,
  participantSchema,
  type ParticipantStatusRequest,
  participantStatusRequestSchema,
} from '../state/participants.schemas.ts';
import { ParticipantsService } from './participants.service.ts';

@Controller('events/:eventId/participants')
export class ParticipantsController {
  constructor(
    private readonly participants: ParticipantsService,
    private readonly transfers: CardTransfersService,
  ) {}

  @Get()
  @AllowRoles('event', ['event_organiser'])
  @ReturnsList(participantSchema)
  listParticipants(@IdParam('eventId') eventId: string): Promise<Participant[]> {
    return this.participants.listParticipants(eventId);
  }

  @Put(':participantId')
  @AllowRoles('event', ['event_organiser'])
  @Returns(participantSchema)
  saveParticipant(
    @IdParam('eventId') eventId: string,
    @IdParam('participantId') participantId: string,
    @Body({ schema: participantRequestSchema }) request: ParticipantRequest,
  ): Promise<Participant> {
    return this.participants.saveParticipant(eventId, { id: participantId, ...request });
  }

  @Put(':participantId/status')
  @AllowRoles('event', ['event_organiser'])
  @ReturnsNoContent()
  setParticipantStatus(
    @IdParam('eventId') eventId: string,
    @IdParam('participantId') participantId: string,
    @Body({ schema: participantStatusRequestSchema }) { status }: ParticipantStatusRequest,
  ): Promise<void> {
    return this.participants.setStatus(eventId, participantId, status);
  }

  @Post(':participantId/card-swap')
  @AllowRoles('event', ['event_organiser'])
  @ReturnsNoContent()
  swapCards(
    @IdParam('eventId') eventId: string,
    @IdParam('participantId') participantId: string,
    @Body({ schema: cardSwapRequestSchema }) request: CardSwapRequest,
  ): Promise<void> {
    return this.transfers.swapCards(eventId, participantId, request);
  }

  @Post(':participantId/merge')
  @AllowRoles('event', ['event_organiser'])
  @ReturnsNoContent()
  mergeParticipant(
    @IdParam('eventId') eventId: string,
    @IdParam('participantId') participantId: string,
    @Body({ schema: mergeRequestSchema }) request: MergeRequest,
  ): Promise<void> {
    return this.transfers.mergeParticipant(eventId, participantId, request.participantId);
  }

  @Delete(':participantId/account')
  @AllowRoles('event', ['event_organiser'])
  @ReturnsNoContent()
  releaseParticipant(
    @IdParam('eventId') eventId: string,
    @IdParam('participantId') participantId: string,
  ): Promise<void> {
    return this.participants.releaseParticipant(eventId, participantId);
  }

  @Delete(':participantId')
  @AllowRoles('event', ['event_organiser'])
  @ReturnsNoContent()
  removeParticipant(
    @IdParam('eventId') eventId: string,
    @IdParam('participantId') participantId: string,
  ): Promise<void> {
    return this.participants.removeParticipant(eventId, participantId);
  }
}
