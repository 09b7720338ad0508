import { Body, Controller, Delete, Get, Put } from '@nestjs/common';

import { AllowRoles, CurrentSession, STAFF_ROLES } from '../access/accessRules.ts';
import type { Session } from '../access/sessions.repository.ts';
import { IdParam, Returns, ReturnsNoContent } from '../http/decorators.ts';
import {
  type HelpClaim,
  helpClaimSchema,
  type HelpRequest,
  helpRequestSchema,
  type HelpStatus,
  helpStatusSchema,
} from './helpCalls.schemas.ts';
import { HelpCallsService } from './helpCalls.service.ts';

@Controller('flights/:flightId/help')
export class HelpCallsController {
  constructor(private readonly helpCalls: HelpCallsService) {}

  @Get()
  @AllowRoles('flight', ['player'])
  @Returns(helpStatusSchema)
  getHelpStatus(@IdParam('flightId') flightId: string): Promise<HelpStatus> {
    return this.helpCalls.getStatus(flightId);
  }

  @Put(':callId')
  @AllowRoles('flight', ['player'])
  @Returns(helpStatusSchema)
  callForHelp(
    @CurrentSession() { userId }: Session,
    @IdParam('flightId') flightId: string,
    @IdParam('callId') callId: string,
    @Body({ schema: helpRequestSchema }) request: HelpRequest,
  ): Promise<HelpStatus> {
    return this.helpCalls.callForHelp({ flightId, callId, userId }, request);
  }

  @Delete(':callId')
  @AllowRoles('flight', ['player'])
  @Returns(helpStatusSchema)
  cancelHelpCall(
    @CurrentSession() { userId }: Session,
    @IdParam('flightId') flightId: string,
    @IdParam('callId') callId: string,
  ): Promise<HelpStatus> {
    return this.helpCalls.cancelCall({ flightId, callId, userId });
  }

  @Put(':callId/claim')
  @AllowRoles('flight', STAFF_ROLES)
  @ReturnsNoContent()
  claimHelpCall(
    @CurrentSession() { userId }: Session,
    @IdParam('flightId') flightId: string,
    @IdParam('callId') callId: string,
    @Body({ schema: helpClaimSchema }) { isTaken }: HelpClaim,
  ): Promise<void> {
    return this.helpCalls.claimCall({ flightId, callId, userId }, isTaken);
  }
}
