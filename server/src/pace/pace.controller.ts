import { Controller, Get, Query } from '@nestjs/common';

import { AllowRoles, AllowSignedIn, CurrentSession, STAFF_ROLES } from '../access/accessRules.ts';
import type { Session } from '../access/sessions.repository.ts';
import { IdParam, Returns } from '../http/decorators.ts';
import { LiveFlightsService } from './liveFlights.service.ts';
import {
  type FlightsAhead,
  type FlightsAheadQuery,
  flightsAheadQuerySchema,
  flightsAheadSchema,
  type LiveFlights,
  type LiveFlightsQuery,
  liveFlightsQuerySchema,
  liveFlightsSchema,
} from './pace.schemas.ts';
import { PaceService } from './pace.service.ts';

@Controller()
export class PaceController {
  constructor(
    private readonly pace: PaceService,
    private readonly liveFlights: LiveFlightsService,
  ) {}

  @Get('flights/ahead')
  @AllowSignedIn()
  @Returns(flightsAheadSchema)
  getFlightsAhead(
    @CurrentSession() session: Session,
    @Query({ schema: flightsAheadQuerySchema }) query: FlightsAheadQuery,
  ): Promise<FlightsAhead> {
    return this.pace.getFlightsAhead(session.userId, query.flightId);
  }

  @Get('courses/:courseId/flights')
  @AllowRoles('course', STAFF_ROLES)
  @Returns(liveFlightsSchema)
  getCourseLiveFlights(
    @IdParam('courseId') courseId: string,
    @Query({ schema: liveFlightsQuerySchema }) { scope }: LiveFlightsQuery,
  ): Promise<LiveFlights> {
    return this.liveFlights.getCourseFlights(courseId, scope);
  }

  @Get('flights/:flightId/live')
  @AllowRoles('flight', STAFF_ROLES)
  @Returns(liveFlightsSchema)
  getLiveFlight(@IdParam('flightId') flightId: string): Promise<LiveFlights> {
    return this.liveFlights.getSingleFlight(flightId);
  }

  @Get('events/:eventId/live-flights')
  @AllowRoles('event', ['event_organiser'])
  @Returns(liveFlightsSchema)
  getEventLiveFlights(@IdParam('eventId') eventId: string): Promise<LiveFlights> {
    return this.liveFlights.getEventFlights(eventId);
  }
}
