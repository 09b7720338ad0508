import { Body, Controller, Delete, Post, Put } from '@nestjs/common';

import { AllowRoles, AllowSignedIn, CurrentSession } from '../../access/accessRules.ts';
import type { Session } from '../../access/sessions.repository.ts';
import { IdParam, Returns, ReturnsNoContent } from '../../http/decorators.ts';
import { FlightDetailsService } from '../details/flightDetails.service.ts';
import { FlightJoiningService } from './flightJoining.service.ts';
import { FlightPlayersService } from './flightPlayers.service.ts';
import {
  type Flight,
  flightSchema,
  type GuestRequest,
  guestRequestSchema,
  type JoinFlightRequest,
  joinFlightRequestSchema,
} from '../schemas/flights.schemas.ts';
import { type GuestChanges, guestChangesSchema } from '../schemas/guestChanges.schemas.ts';

@Controller('flights')
export class FlightPlayersController {
  constructor(
    private readonly joining: FlightJoiningService,
    private readonly players: FlightPlayersService,
    private readonly details: FlightDetailsService,
  ) {}

  @Post('join')
  @AllowSignedIn()
  @Returns(flightSchema)
  async joinFlight(
    @CurrentSession() session: Session,
    @Body({ schema: joinFlightRequestSchema }) request: JoinFlightRequest,
  ): Promise<Flight> {
    const flightId = await this.joining.joinFlight(session.userId, request);
    return this.details.getFlight(flightId, session);
  }

  @Post(':flightId/leave')
  @AllowSignedIn()
  @ReturnsNoContent()
  leaveFlight(
    @CurrentSession() session: Session,
    @IdParam('flightId') flightId: string,
  ): Promise<void> {
    return this.players.leaveFlight(flightId, session.userId);
  }

  @Post(':flightId/guests')
  @AllowRoles('flight', ['player'])
  @Returns(flightSchema)
  async addGuest(
    @CurrentSession() session: Session,
    @IdParam('flightId') flightId: string,
    @Body({ schema: guestRequestSchema }) request: GuestRequest,
  ): Promise<Flight> {
    await this.players.addGuest(flightId, request);
    return this.details.getFlight(flightId, session);
  }

  @Put(':flightId/guests/:roundId')
  @AllowRoles('flight', ['player'])
  @Returns(flightSchema)
  async updateGuest(
    @CurrentSession() session: Session,
    @IdParam('flightId') flightId: string,
    @IdParam('roundId') roundId: string,
    @Body({ schema: guestChangesSchema }) changes: GuestChanges,
  ): Promise<Flight> {
    await this.players.updateGuest(flightId, roundId, changes);
    return this.details.getFlight(flightId, session);
  }

  @Delete(':flightId/guests/:roundId')
  @AllowRoles('flight', ['player'])
  @Returns(flightSchema)
  async removeGuest(
    @CurrentSession() session: Session,
    @IdParam('flightId') flightId: string,
    @IdParam('roundId') roundId: string,
  ): Promise<Flight> {
    await this.players.removeGuest(flightId, roundId);
    return this.details.getFlight(flightId, session);
  }
}
