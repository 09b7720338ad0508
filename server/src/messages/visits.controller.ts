import { Body, Controller, Delete, Post } from '@nestjs/common';

import { AllowRoles, CurrentSession, STAFF_ROLES } from '../access/accessRules.ts';
import type { Session } from '../access/sessions.repository.ts';
import { IdParam, ReturnsNoContent } from '../http/decorators.ts';
import { type VisitRequest, visitRequestSchema } from './messages.schemas.ts';
import { VisitsService } from './visits.service.ts';

@Controller('flights/:flightId/visits')
export class VisitsController {
  constructor(private readonly visits: VisitsService) {}

  @Post()
  @AllowRoles('flight', STAFF_ROLES)
  @ReturnsNoContent()
  logVisit(
    @CurrentSession() { userId }: Session,
    @IdParam('flightId') flightId: string,
    @Body({ schema: visitRequestSchema }) request: VisitRequest,
  ): Promise<void> {
    return this.visits.logVisit(flightId, userId, request);
  }

  @Delete(':visitId')
  @AllowRoles('flight', STAFF_ROLES)
  @ReturnsNoContent()
  deleteVisit(
    @IdParam('flightId') flightId: string,
    @IdParam('visitId') visitId: string,
  ): Promise<void> {
    return this.visits.deleteVisit(flightId, visitId);
  }
}
