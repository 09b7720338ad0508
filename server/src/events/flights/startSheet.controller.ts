import { Body, Controller, Delete, Get, Post, Put } from '@nestjs/common';

import { AllowRoles } from '../../access/accessRules.ts';
import { IdParam, Returns } from '../../http/decorators.ts';
import {
  type AssignmentsRequest,
  assignmentsRequestSchema,
  type DrawRequest,
  drawRequestSchema,
  type EventFlightRequest,
  eventFlightRequestSchema,
  type HoleClosureRequest,
  holeClosureRequestSchema,
  type StartSheet,
  startSheetSchema,
} from './eventFlights.schemas.ts';
import { StartSheetService } from './startSheet.service.ts';

@Controller('events/:eventId')
export class StartSheetController {
  constructor(private readonly startSheet: StartSheetService) {}

  @Get('flights')
  @AllowRoles('event', ['event_organiser'])
  @Returns(startSheetSchema)
  getStartSheet(@IdParam('eventId') eventId: string): Promise<StartSheet> {
    return this.startSheet.getStartSheet(eventId);
  }

  @Post('draw')
  @AllowRoles('event', ['event_organiser'])
  @Returns(startSheetSchema)
  drawEventFlights(
    @IdParam('eventId') eventId: string,
    @Body({ schema: drawRequestSchema }) request: DrawRequest,
  ): Promise<StartSheet> {
    return this.startSheet.drawFlights(eventId, request);
  }

  @Put('flights/:flightId')
  @AllowRoles('event', ['event_organiser'])
  @Returns(startSheetSchema)
  saveEventFlight(
    @IdParam('eventId') eventId: string,
    @IdParam('flightId') flightId: string,
    @Body({ schema: eventFlightRequestSchema }) request: EventFlightRequest,
  ): Promise<StartSheet> {
    return this.startSheet.saveFlight(eventId, flightId, request);
  }

  @Delete('flights/:flightId')
  @AllowRoles('event', ['event_organiser'])
  @Returns(startSheetSchema)
  deleteEventFlight(
    @IdParam('eventId') eventId: string,
    @IdParam('flightId') flightId: string,
  ): Promise<StartSheet> {
    return this.startSheet.deleteFlight(eventId, flightId);
  }

  @Post('hole-closures')
  @AllowRoles('event', ['event_organiser'])
  @Returns(startSheetSchema)
  setEventHoleClosure(
    @IdParam('eventId') eventId: string,
    @Body({ schema: holeClosureRequestSchema }) request: HoleClosureRequest,
  ): Promise<StartSheet> {
    return this.startSheet.setHoleClosure(eventId, request);
  }

  @Post('assignments')
  @AllowRoles('event', ['event_organiser'])
  @Returns(startSheetSchema)
  assignParticipants(
    @IdParam('eventId') eventId: string,
    @Body({ schema: assignmentsRequestSchema }) { assignments }: AssignmentsRequest,
  ): Promise<StartSheet> {
    return this.startSheet.assignParticipants(eventId, assignments);
  }
}
