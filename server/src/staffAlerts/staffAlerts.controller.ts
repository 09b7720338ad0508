import { Body, Controller, Get, Post } from '@nestjs/common';

import { AllowRoles, CurrentSession, STAFF_ROLES } from '../access/accessRules.ts';
import type { Session } from '../access/sessions.repository.ts';
import { type DutyReport, dutyReportSchema } from '../duty/duty.schemas.ts';
import { IdParam, Returns } from '../http/decorators.ts';
import {
  type DutyReportResult,
  dutyReportResultSchema,
  type MarshallingStatus,
  marshallingStatusSchema,
} from './staffAlerts.schemas.ts';
import { StaffAlertsService } from './staffAlerts.service.ts';

@Controller()
export class StaffAlertsController {
  constructor(private readonly alerts: StaffAlertsService) {}

  @Post('courses/:courseId/duty/reports')
  @AllowRoles('course', STAFF_ROLES)
  @Returns(dutyReportResultSchema)
  reportDuty(
    @CurrentSession() { userId }: Session,
    @IdParam('courseId') courseId: string,
    @Body({ schema: dutyReportSchema }) report: DutyReport,
  ): Promise<DutyReportResult> {
    return this.alerts.reportDuty(courseId, userId, report);
  }

  @Get('clubs/:clubId/marshalling')
  @AllowRoles('club', STAFF_ROLES)
  @Returns(marshallingStatusSchema)
  getMarshallingStatus(
    @CurrentSession() { userId }: Session,
    @IdParam('clubId') clubId: string,
  ): Promise<MarshallingStatus> {
    return this.alerts.getStatus(clubId, userId);
  }
}
