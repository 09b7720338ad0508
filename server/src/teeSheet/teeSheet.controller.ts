import { Body, Controller, Delete, Get, Post, Put, Query } from '@nestjs/common';

import { AllowRoles, STAFF_ROLES } from '../access/accessRules.ts';
import { IdParam, Returns, ReturnsNoContent } from '../http/decorators.ts';
import { BookingEditsService } from './bookingEdits.service.ts';
import { FlightMergesService } from './merging/flightMerges.service.ts';
import {
  type AbsenceRequest,
  absenceRequestSchema,
  type BookingsRequest,
  bookingsRequestSchema,
  type MergeRequest,
  mergeRequestSchema,
  type MergeResult,
  mergeResultSchema,
  type Poster,
  type PosterRequest,
  posterRequestSchema,
  posterSchema,
  type TeeSheet,
  type TeeSheetQuery,
  teeSheetQuerySchema,
  teeSheetSchema,
  type TeeTimesRequest,
  teeTimesRequestSchema,
} from './teeSheet.schemas.ts';
import { TeeSheetService } from './teeSheet.service.ts';

const SHEET_PATH = 'courses/:courseId/tee-sheet';

@Controller()
export class TeeSheetController {
  constructor(
    private readonly teeSheet: TeeSheetService,
    private readonly bookings: BookingEditsService,
    private readonly merges: FlightMergesService,
  ) {}

  @Get(SHEET_PATH)
  @AllowRoles('course', STAFF_ROLES)
  @Returns(teeSheetSchema)
  getTeeSheet(
    @IdParam('courseId') courseId: string,
    @Query({ schema: teeSheetQuerySchema }) query: TeeSheetQuery,
  ): Promise<TeeSheet> {
    return this.teeSheet.getTeeSheet(courseId, query);
  }

  @Put(`${SHEET_PATH}/bookings`)
  @AllowRoles('course', STAFF_ROLES)
  @ReturnsNoContent()
  saveBookings(
    @IdParam('courseId') courseId: string,
    @Body({ schema: bookingsRequestSchema }) request: BookingsRequest,
  ): Promise<void> {
    return this.bookings.saveBookings(courseId, request);
  }

  @Put(`${SHEET_PATH}/absences`)
  @AllowRoles('course', STAFF_ROLES)
  @ReturnsNoContent()
  setGroupAbsence(
    @IdParam('courseId') courseId: string,
    @Body({ schema: absenceRequestSchema }) request: AbsenceRequest,
  ): Promise<void> {
    return this.bookings.setAbsence(courseId, request);
  }

  @Put(`${SHEET_PATH}/tee-times`)
  @AllowRoles('course', STAFF_ROLES)
  @ReturnsNoContent()
  setTeeTimes(
    @IdParam('courseId') courseId: string,
    @Body({ schema: teeTimesRequestSchema }) request: TeeTimesRequest,
  ): Promise<void> {
    return this.bookings.setTeeTimes(courseId, request);
  }

  @Post(`${SHEET_PATH}/merges`)
  @AllowRoles('course', STAFF_ROLES)
  @Returns(mergeResultSchema)
  mergeFlights(
    @IdParam('courseId') courseId: string,
    @Body({ schema: mergeRequestSchema }) request: MergeRequest,
  ): Promise<MergeResult> {
    return this.merges.mergeFlights(courseId, request);
  }

  @Delete(`${SHEET_PATH}/merges/:mergedFlightId`)
  @AllowRoles('course', STAFF_ROLES)
  @ReturnsNoContent()
  separateFlight(
    @IdParam('courseId') courseId: string,
    @IdParam('mergedFlightId') mergedFlightId: string,
  ): Promise<void> {
    return this.merges.separateFlight(courseId, mergedFlightId);
  }

  @Put('clubs/:clubId/poster')
  @AllowRoles('club', STAFF_ROLES)
  @Returns(posterSchema)
  issuePoster(
    @IdParam('clubId') clubId: string,
    @Body({ schema: posterRequestSchema }) { replacedCode }: PosterRequest,
  ): Promise<Poster> {
    return this.teeSheet.issuePoster(clubId, replacedCode);
  }
}
