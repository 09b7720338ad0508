import { Body, Controller, Delete, Get, Post, Put, Query } from '@nestjs/common';

import { AllowRoles, AllowSignedIn, CurrentSession } from '../access/accessRules.ts';
import type { Session } from '../access/sessions.repository.ts';
import { IdParam, Returns, ReturnsList, ReturnsNoContent } from '../http/decorators.ts';
import {
  type CreateEventRequest,
  createEventRequestSchema,
  type DuplicateEventRequest,
  duplicateEventRequestSchema,
  type EventDetail,
  eventDetailSchema,
  type EventListQuery,
  eventListQuerySchema,
  type EventSettings,
  eventSettingsSchema,
  type EventStatusRequest,
  eventStatusRequestSchema,
} from './events.schemas.ts';
import { EventsService } from './events.service.ts';

@Controller('events')
export class EventsController {
  constructor(private readonly events: EventsService) {}

  @Get()
  @AllowSignedIn()
  @ReturnsList(eventDetailSchema)
  listEvents(
    @CurrentSession() session: Session,
    @Query({ schema: eventListQuerySchema }) query: EventListQuery,
  ): Promise<EventDetail[]> {
    return this.events.listEvents(session.userId, query);
  }

  @Post()
  @AllowSignedIn()
  @Returns(eventDetailSchema)
  createEvent(
    @CurrentSession() session: Session,
    @Body({ schema: createEventRequestSchema }) request: CreateEventRequest,
  ): Promise<EventDetail> {
    return this.events.createEvent(session.userId, request);
  }

  @Post(':eventId/copies')
  @AllowRoles('event', ['event_organiser'])
  @Returns(eventDetailSchema)
  duplicateEvent(
    @CurrentSession() session: Session,
    @IdParam('eventId') eventId: string,
    @Body({ schema: duplicateEventRequestSchema }) request: DuplicateEventRequest,
  ): Promise<EventDetail> {
    return this.events.duplicateEvent(session.userId, eventId, request);
  }

  @Get(':eventId')
  @AllowRoles('event', ['event_organiser'])
  @Returns(eventDetailSchema)
  getEvent(@IdParam('eventId') eventId: string): Promise<EventDetail> {
    return this.events.getEvent(eventId);
  }

  @Put(':eventId')
  @AllowRoles('event', ['event_organiser'])
  @Returns(eventDetailSchema)
  updateEvent(
    @IdParam('eventId') eventId: string,
    @Body({ schema: eventSettingsSchema }) settings: EventSettings,
  ): Promise<EventDetail> {
    return this.events.updateEvent(eventId, settings);
  }

  @Put(':eventId/status')
  @AllowRoles('event', ['event_organiser'])
  @Returns(eventDetailSchema)
  setEventStatus(
    @IdParam('eventId') eventId: string,
    @Body({ schema: eventStatusRequestSchema }) request: EventStatusRequest,
  ): Promise<EventDetail> {
    return this.events.setStatus(eventId, request);
  }

  @Delete(':eventId')
  @AllowRoles('event', ['event_organiser'])
  @ReturnsNoContent()
  deleteEvent(@IdParam('eventId') eventId: string): Promise<void> {
    return this.events.deleteEvent(eventId);
  }
}
