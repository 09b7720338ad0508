import { Injectable } from '@nestjs/common';

import type { Session } from '../../access/sessions.repository.ts';
import { CoursesService } from '../../courses/courses.service.ts';
import { getUtcOffsetMinutes } from '../../courses/localTime.ts';
import { PaceService } from '../../pace/pace.service.ts';
import { FlightPlayersRepository } from '../state/flightPlayers.repository.ts';
import { FlightsRepository } from '../state/flights.repository.ts';
import type { Flight } from '../schemas/flights.schemas.ts';
import { requireFlight } from '../../errors/requireFlight.ts';
import { FlightStatesRepository } from '../state/flightStates.repository.ts';
import { getDeviceRole } from '../state/primaryDevice.ts';
import { FlightInputsRepository } from '../record/flightInputs.repository.ts';

@Injectable()
export class FlightDetailsService {
  constructor(
    private readonly repository: FlightsRepository,
    private readonly states: FlightStatesRepository,
    private readonly players: FlightPlayersRepository,
    private readonly inputs: FlightInputsRepository,
    private readonly courses: CoursesService,
    private readonly pace: PaceService,
  ) {}

  async getFlight(flightId: string, session: Session): Promise<Flight> {
    const [state, labels, players, pace, lastCommand = null] = await Promise.all([
      this.states.getState(flightId),
      this.repository.findLabels(flightId),
      this.players.listPlayers(flightId),
      this.pace.getFlightPace(flightId),
      this.inputs.findLastUndoableCommand(flightId),
    ]);
    const course = await this.courses.getPublishedCourse(state.courseId, state.courseRevision);
    return {
      ...state,
      ...requireFlight(labels, flightId),
      players,
      pace,
      lastCommand,
      courseName: course.name,
      deviceRole: getDeviceRole(state.primaryDevice, session),
      utcOffsetMinutes: getUtcOffsetMinutes(state.plan.teeTime, course.timeZone),
      serverTime: Date.now(),
    };
  }
}
