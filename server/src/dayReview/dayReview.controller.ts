import { Controller, Get, Param } from '@nestjs/common';

import { AllowRoles, STAFF_ROLES } from '../access/accessRules.ts';
import { IdParam, Returns, ReturnsList } from '../http/decorators.ts';
import { localDateSchema } from '../http/schemas.ts';
import {
  type DayReview,
  dayReviewSchema,
  type DayTrack,
  dayTrackSchema,
  type FlightDelay,
  flightDelaySchema,
} from './dayReview.schemas.ts';
import { DayReviewService } from './dayReview.service.ts';

@Controller()
export class DayReviewController {
  constructor(private readonly dayReview: DayReviewService) {}

  @Get('courses/:courseId/days/:date')
  @AllowRoles('course', STAFF_ROLES)
  @Returns(dayReviewSchema)
  getDayReview(
    @IdParam('courseId') courseId: string,
    @Param('date', { schema: localDateSchema }) date: string,
  ): Promise<DayReview> {
    return this.dayReview.getDayReview(courseId, date);
  }

  @Get('courses/:courseId/days/:date/tracks')
  @AllowRoles('course', STAFF_ROLES)
  @ReturnsList(dayTrackSchema)
  listDayTracks(
    @IdParam('courseId') courseId: string,
    @Param('date', { schema: localDateSchema }) date: string,
  ): Promise<DayTrack[]> {
    return this.dayReview.listDayTracks(courseId, date);
  }

  @Get('flights/:flightId/delay')
  @AllowRoles('flight', ['player'])
  @Returns(flightDelaySchema)
  getFlightDelay(@IdParam('flightId') flightId: string): Promise<FlightDelay> {
    return this.dayReview.getFlightDelay(flightId);
  }
}
