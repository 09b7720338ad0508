import { Body, Controller, Post, Put } from '@nestjs/common';

import {
  AllowRoles,
  CurrentRoles,
  CurrentSession,
  type ResourceRole,
  STAFF_ROLES,
} from '../access/accessRules.ts';
import type { Session } from '../access/sessions.repository.ts';
import { IdParam, Returns } from '../http/decorators.ts';
import { FlightCommandsService } from './flightCommands.service.ts';
import { FlightDetailsService } from './flightDetails.service.ts';
import {
  type Flight,
  type FlightCommandRequest,
  flightCommandRequestSchema,
  flightSchema,
  type StartTimeRequest,
  startTimeRequestSchema,
} from './flights.schemas.ts';

@Controller('flights/:flightId')
export class FlightCommandsController {
  constructor(
    private readonly commands: FlightCommandsService,
    private readonly details: FlightDetailsService,
  ) {}

  @Post('commands')
  @AllowRoles('flight', ['player', ...STAFF_ROLES])
  @Returns(flightSchema)
  async sendFlightCommand(
    @CurrentSession() session: Session,
    @CurrentRoles() roles: ResourceRole[],
    @IdParam('flightId') flightId: string,
    @Body({ schema: flightCommandRequestSchema }) request: FlightCommandRequest,
  ): Promise<Flight> {
    const playerId = roles.includes('player') ? session.userId : undefined;
    await this.commands.executeCommand(flightId, request, playerId);
    return this.details.getFlight(flightId, session);
  }

  @Put('start-time')
  @AllowRoles('flight', STAFF_ROLES)
  @Returns(flightSchema)
  async correctStartTime(
    @CurrentSession() session: Session,
    @IdParam('flightId') flightId: string,
    @Body({ schema: startTimeRequestSchema }) { startedAt }: StartTimeRequest,
  ): Promise<Flight> {
    await this.commands.correctStartTime(flightId, startedAt);
    return this.details.getFlight(flightId, session);
  }

  @Put('primary-device')
  @AllowRoles('flight', ['player'])
  @Returns(flightSchema)
  async claimPrimaryDevice(
    @CurrentSession() session: Session,
    @IdParam('flightId') flightId: string,
  ): Promise<Flight> {
    await this.commands.claimPrimaryDevice(flightId, session);
    return this.details.getFlight(flightId, session);
  }
}
