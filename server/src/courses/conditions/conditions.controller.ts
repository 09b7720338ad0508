import type { HoleCondition } from '@fairpace/domain';
import { Body, Controller, Delete, Put } from '@nestjs/common';

import { AllowRoles } from '../../access/accessRules.ts';
import { IdParam, Returns, ReturnsNoContent } from '../../http/decorators.ts';
import { type ConditionRequest, conditionRequestSchema } from './conditions.schemas.ts';
import { ConditionsService } from './conditions.service.ts';
import { holeConditionSchema } from '../courses.schemas.ts';

@Controller('courses/:courseId/conditions/:conditionId')
export class ConditionsController {
  constructor(private readonly conditions: ConditionsService) {}

  @Put()
  @AllowRoles('course', ['admin'])
  @Returns(holeConditionSchema)
  saveHoleCondition(
    @IdParam('courseId') courseId: string,
    @IdParam('conditionId') conditionId: string,
    @Body({ schema: conditionRequestSchema }) request: ConditionRequest,
  ): Promise<HoleCondition> {
    return this.conditions.saveCondition(courseId, conditionId, request);
  }

  @Delete()
  @AllowRoles('course', ['admin'])
  @ReturnsNoContent()
  deleteHoleCondition(
    @IdParam('courseId') courseId: string,
    @IdParam('conditionId') conditionId: string,
  ): Promise<void> {
    return this.conditions.deleteCondition(courseId, conditionId);
  }
}
