import { Body, Controller, Get, Ip, Post, UseGuards } from '@nestjs/common';

import { AllowAnonymous, AllowSignedIn, CurrentSession } from '../access/accessRules.ts';
import type { Session } from '../access/sessions.repository.ts';
import { FlightDetailsService } from '../flights/details/flightDetails.service.ts';
import { type Flight, flightSchema } from '../flights/schemas/flights.schemas.ts';
import { IdParam, Returns, ReturnsList } from '../http/decorators.ts';
import { SignInRateLimitGuard } from '../rateLimits/signInRateLimit.guard.ts';
import { BookingJoiningService } from './bookingJoining.service.ts';
import {
  type BookingRequest,
  bookingRequestSchema,
  type CodeRequest,
  codeRequestSchema,
  type OwnBooking,
  ownBookingSchema,
  type TeeTime,
  type TeeTimeOffer,
  teeTimeOfferSchema,
  teeTimeSchema,
} from './bookings.schemas.ts';
import { TeeTimesService } from './teeTimes.service.ts';

@Controller()
export class BookingsController {
  constructor(
    private readonly teeTimes: TeeTimesService,
    private readonly joining: BookingJoiningService,
    private readonly details: FlightDetailsService,
  ) {}

  /** A POST, so that the code stays out of URLs and proxy logs. */
  @Post('codes/tee-times')
  @AllowAnonymous()
  @UseGuards(SignInRateLimitGuard)
  @Returns(teeTimeOfferSchema)
  getTeeTimeOffer(
    @Ip() clientAddress: string,
    @Body({ schema: codeRequestSchema }) { code }: CodeRequest,
  ): Promise<TeeTimeOffer> {
    return this.teeTimes.getOffer(clientAddress, code);
  }

  @Get('courses/:courseId/tee-times')
  @AllowSignedIn()
  @ReturnsList(teeTimeSchema)
  listComingTeeTimes(@IdParam('courseId') courseId: string): Promise<TeeTime[]> {
    return this.teeTimes.listTimes({ courseId });
  }

  @Get('me/bookings')
  @AllowSignedIn()
  @ReturnsList(ownBookingSchema)
  listOwnBookings(@CurrentSession() session: Session): Promise<OwnBooking[]> {
    return this.teeTimes.listOwnBookings(session.userId);
  }

  @Post('bookings/join')
  @AllowSignedIn()
  @Returns(flightSchema)
  async joinBooking(
    @CurrentSession() session: Session,
    @Ip() clientAddress: string,
    @Body({ schema: bookingRequestSchema }) request: BookingRequest,
  ): Promise<Flight> {
    const target = await this.joining.resolveTarget(clientAddress, request);
    await this.joining.joinTarget(session.userId, target, request);
    return this.details.getFlight(target.flight.id, session);
  }
}
