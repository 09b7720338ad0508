import { Injectable } from '@nestjs/common';

import type { Session } from '../../access/sessions.repository.ts';
import { CoursesService } from '../../courses/courses.service.ts';
import { getUtcOffsetMinutes } from '../../courses/localTime.ts';
import { requireFlight } from '../../errors/requireFlight.ts';
import { PaceService } from '../../pace/pace.service.ts';
import type { Flight } from '../schemas/flights.schemas.ts';
import { getDeviceRole } from '../state/primaryDevice.ts';
import { FlightDetailsRepository } from './flightDetails.repository.ts';

@Injectable()
export class FlightDetailsService {
  constructor(
    private readonly repository: FlightDetailsRepository,
    private readonly courses: CoursesService,
    private readonly pace: PaceService,
  ) {}

  async getFlight(flightId: string, session: Session): Promise<Flight> {
    const details = requireFlight(await this.repository.findDetails(flightId), flightId);
    const course = await this.courses.getPublishedCourse(details.courseId, details.courseRevision);
    return {
      pace: await this.pace.getFlightPace(flightId, details),
      courseName: course.name,
      deviceRole: getDeviceRole(details.primaryDevice, session),
      utcOffsetMinutes: getUtcOffsetMinutes(details.plan.teeTime, course.timeZone),
      serverTime: Date.now(),
      ...details,
    };
  }
}
