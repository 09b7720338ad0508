import { Body, Controller, Delete, Put } from '@nestjs/common';

import { AllowRoles, STAFF_ROLES } from '../access/accessRules.ts';
import { IdParam, ReturnsNoContent } from '../http/decorators.ts';
import { type SightingRequest, sightingRequestSchema } from './groups.schemas.ts';
import { SightingsService } from './sightings.service.ts';

@Controller('courses/:courseId/sightings/:sightingId')
export class SightingsController {
  constructor(private readonly sightings: SightingsService) {}

  @Put()
  @AllowRoles('course', STAFF_ROLES)
  @ReturnsNoContent()
  saveSighting(
    @IdParam('courseId') courseId: string,
    @IdParam('sightingId') sightingId: string,
    @Body({ schema: sightingRequestSchema }) request: SightingRequest,
  ): Promise<void> {
    return this.sightings.saveSighting(courseId, sightingId, request);
  }

  @Delete()
  @AllowRoles('course', STAFF_ROLES)
  @ReturnsNoContent()
  deleteSighting(
    @IdParam('courseId') courseId: string,
    @IdParam('sightingId') sightingId: string,
  ): Promise<void> {
    return this.sightings.deleteSighting(courseId, sightingId);
  }
}
