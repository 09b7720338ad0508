import { Body, Controller, Delete, Patch, Post, Put } from '@nestjs/common';

import {
  AllowRoles,
  CurrentRoles,
  CurrentSession,
  type ResourceRole,
  STAFF_ROLES,
} from '../../access/accessRules.ts';
import type { Session } from '../../access/sessions.repository.ts';
import { IdParam, Returns } from '../../http/decorators.ts';
import { FlightDetailsService } from '../details/flightDetails.service.ts';
import { type Flight, flightSchema } from '../schemas/flights.schemas.ts';
import { FlightsService } from '../scheduling/flights.service.ts';
import type { CommandAuthor } from '../record/flightRecord.service.ts';
import {
  type FlightCommandRequest,
  flightCommandRequestSchema,
  type PlanChangeRequest,
  planChangeRequestSchema,
  type StartTimeRequest,
  startTimeRequestSchema,
} from '../schemas/commands.schemas.ts';
import { FlightCommandsService } from './flightCommands.service.ts';
import { PlanChangesService } from './planChanges.service.ts';

const CORRECTING_ROLES = ['player', 'event_organiser', ...STAFF_ROLES] as const;

/** A member of staff who plays in the flight acts as a player. */
function getAuthor({ userId }: Session, roles: ResourceRole[]): CommandAuthor {
  return { userId, role: roles.includes('player') ? 'player' : 'staff' };
}

@Controller('flights/:flightId')
export class FlightCommandsController {
  constructor(
    private readonly commands: FlightCommandsService,
    private readonly planChanges: PlanChangesService,
    private readonly flights: FlightsService,
    private readonly details: FlightDetailsService,
  ) {}

  @Post('commands')
  @AllowRoles('flight', CORRECTING_ROLES)
  @Returns(flightSchema)
  async sendFlightCommand(
    @CurrentSession() session: Session,
    @CurrentRoles() roles: ResourceRole[],
    @IdParam('flightId') flightId: string,
    @Body({ schema: flightCommandRequestSchema }) request: FlightCommandRequest,
  ): Promise<Flight> {
    await this.commands.executeCommand(flightId, request, getAuthor(session, roles));
    return this.details.getFlight(flightId, session);
  }

  @Delete('commands/:commandId')
  @AllowRoles('flight', CORRECTING_ROLES)
  @Returns(flightSchema)
  async undoFlightCommand(
    @CurrentSession() session: Session,
    @CurrentRoles() roles: ResourceRole[],
    @IdParam('flightId') flightId: string,
    @IdParam('commandId') commandId: string,
  ): Promise<Flight> {
    await this.commands.undoCommand(flightId, commandId, getAuthor(session, roles));
    return this.details.getFlight(flightId, session);
  }

  @Patch('plan')
  @AllowRoles('flight', CORRECTING_ROLES)
  @Returns(flightSchema)
  async changeFlightPlan(
    @CurrentSession() session: Session,
    @CurrentRoles() roles: ResourceRole[],
    @IdParam('flightId') flightId: string,
    @Body({ schema: planChangeRequestSchema }) request: PlanChangeRequest,
  ): Promise<Flight> {
    await this.planChanges.changePlan(flightId, request, getAuthor(session, roles));
    return this.details.getFlight(flightId, session);
  }

  @Put('start-time')
  @AllowRoles('flight', STAFF_ROLES)
  @Returns(flightSchema)
  async correctStartTime(
    @CurrentSession() session: Session,
    @CurrentRoles() roles: ResourceRole[],
    @IdParam('flightId') flightId: string,
    @Body({ schema: startTimeRequestSchema }) request: StartTimeRequest,
  ): Promise<Flight> {
    await this.commands.correctStartTime(flightId, request, getAuthor(session, roles));
    return this.details.getFlight(flightId, session);
  }

  @Put('removal')
  @AllowRoles('flight', STAFF_ROLES)
  @Returns(flightSchema)
  async removeFlight(
    @CurrentSession() session: Session,
    @IdParam('flightId') flightId: string,
  ): Promise<Flight> {
    await this.flights.removeFlights([flightId], 'removed');
    return this.details.getFlight(flightId, session);
  }

  @Delete('removal')
  @AllowRoles('flight', STAFF_ROLES)
  @Returns(flightSchema)
  async restoreFlight(
    @CurrentSession() session: Session,
    @IdParam('flightId') flightId: string,
  ): Promise<Flight> {
    await this.flights.restoreFlights([flightId]);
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
