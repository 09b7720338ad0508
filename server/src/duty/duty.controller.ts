import { Controller, Delete, Put, Query } from '@nestjs/common';

import { AllowRoles, CurrentSession, STAFF_ROLES } from '../access/accessRules.ts';
import type { Session } from '../access/sessions.repository.ts';
import { IdParam, ReturnsNoContent } from '../http/decorators.ts';
import { DutiesService } from './duties.service.ts';
import { type DutyEndQuery, dutyEndQuerySchema } from './duty.schemas.ts';

@Controller('courses/:courseId/duty')
export class DutyController {
  constructor(private readonly duties: DutiesService) {}

  @Put()
  @AllowRoles('course', STAFF_ROLES)
  @ReturnsNoContent()
  startDuty(
    @CurrentSession() { userId }: Session,
    @IdParam('courseId') courseId: string,
  ): Promise<void> {
    return this.duties.startDuty(courseId, userId);
  }

  @Delete()
  @AllowRoles('course', STAFF_ROLES)
  @ReturnsNoContent()
  endDuty(
    @CurrentSession() { userId }: Session,
    @IdParam('courseId') courseId: string,
    @Query({ schema: dutyEndQuerySchema }) { endedAt }: DutyEndQuery,
  ): Promise<void> {
    return this.duties.endDuty(courseId, userId, endedAt);
  }
}
