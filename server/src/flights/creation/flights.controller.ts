import { Body, Controller, Get, Post } from '@nestjs/common';

import {
  AllowRoles,
  AllowSignedIn,
  CurrentSession,
  STAFF_ROLES,
} from '../../access/accessRules.ts';
import type { Session } from '../../access/sessions.repository.ts';
import { IdParam, Returns } from '../../http/decorators.ts';
import { ActiveFlightsService } from '../players/activeFlights.service.ts';
import { FlightCreationService } from './flightCreation.service.ts';
import { FlightDetailsService } from '../details/flightDetails.service.ts';
import {
  type ActiveFlight,
  activeFlightSchema,
  type Flight,
  type FlightRequest,
  flightRequestSchema,
  flightSchema,
  type UntrackedFlightRequest,
  untrackedFlightRequestSchema,
} from '../schemas/flights.schemas.ts';

@Controller()
export class FlightsController {
  constructor(
    private readonly creation: FlightCreationService,
    private readonly details: FlightDetailsService,
    private readonly activeFlights: ActiveFlightsService,
  ) {}

  @Post('flights')
  @AllowSignedIn()
  @Returns(flightSchema)
  async createFlight(
    @CurrentSession() session: Session,
    @Body({ schema: flightRequestSchema }) request: FlightRequest,
  ): Promise<Flight> {
    await this.creation.createFlight(session, request);
    return this.details.getFlight(request.id, session);
  }

  @Post('courses/:courseId/flights')
  @AllowRoles('course', STAFF_ROLES)
  @Returns(flightSchema)
  async createUntrackedFlight(
    @CurrentSession() session: Session,
    @IdParam('courseId') courseId: string,
    @Body({ schema: untrackedFlightRequestSchema }) request: UntrackedFlightRequest,
  ): Promise<Flight> {
    await this.creation.createUntrackedFlight(courseId, session.userId, request);
    return this.details.getFlight(request.id, session);
  }

  @Get('flights/:flightId')
  @AllowRoles('flight', ['player', 'event_organiser', ...STAFF_ROLES])
  @Returns(flightSchema)
  getFlight(
    @CurrentSession() session: Session,
    @IdParam('flightId') flightId: string,
  ): Promise<Flight> {
    return this.details.getFlight(flightId, session);
  }

  @Get('me/active-flight')
  @AllowSignedIn()
  @Returns(activeFlightSchema)
  async getActiveFlight(@CurrentSession() session: Session): Promise<ActiveFlight> {
    return { flight: await this.activeFlights.findActiveFlight(session) };
  }
}
