import { MAX_FLIGHTS_PER_DAY } from '@fairpace/domain';
import { Injectable } from '@nestjs/common';

import type { Session } from '../../access/sessions.repository.ts';
import { CoursesService } from '../../courses/courses.service.ts';
import { getLocalDate } from '../../courses/localTime.ts';
import { Database } from '../../database/database.ts';
import { ApiError } from '../../errors/apiError.ts';
import { ActiveFlightsService } from '../players/activeFlights.service.ts';
import { FlightCommandsService } from '../commands/flightCommands.service.ts';
import { resolvePlan } from '../scheduling/flightPlans.ts';
import { FlightPlayersService } from '../players/flightPlayers.service.ts';
import { FlightsRepository } from '../state/flights.repository.ts';
import type { FlightRequest, UntrackedFlightRequest } from '../schemas/flights.schemas.ts';
import { FlightsService } from '../scheduling/flights.service.ts';
import { FlightStatesRepository } from '../state/flightStates.repository.ts';
import { createPrimaryDevice } from '../state/primaryDevice.ts';

@Injectable()
export class FlightCreationService {
  constructor(
    private readonly database: Database,
    private readonly repository: FlightsRepository,
    private readonly states: FlightStatesRepository,
    private readonly flights: FlightsService,
    private readonly players: FlightPlayersService,
    private readonly activeFlights: ActiveFlightsService,
    private readonly commands: FlightCommandsService,
    private readonly courses: CoursesService,
  ) {}

  async createFlight(session: Session, request: FlightRequest): Promise<void> {
    const { id } = request;
    const { userId } = session;
    await this.database.runInTransaction(async () => {
      const profile = await this.activeFlights.requireNoOtherFlight(userId, id);
      const [existingFlight] = await this.states.listStates([id]);
      if (existingFlight?.playerIds.includes(userId)) return;

      const course = await this.courses.getOpenCourse(request.courseId);
      const plan = resolvePlan(course, request);
      await this.enforceDailyLimit(userId, getLocalDate(plan.teeTime, course.timeZone));
      const primaryDevice = createPrimaryDevice(session, Date.now());
      await this.flights.insertFlight(course, {
        ...plan,
        id,
        createdByUserId: userId,
        primaryDevice,
      });
      await this.players.addPlayer(id, { userId, ...profile });
    });
  }

  /** A group without a phone. With a tee time in the past, it has been playing since then. */
  async createUntrackedFlight(
    courseId: string,
    staffId: string,
    request: UntrackedFlightRequest,
  ): Promise<void> {
    const { id, playerNames, currentHole } = request;
    await this.database.runInTransaction(async () => {
      const [existingFlight] = await this.states.listStates([id]);
      if (existingFlight?.courseId === courseId) return;

      const course = await this.courses.getOpenCourse(courseId);
      const plan = resolvePlan(course, request);
      await this.flights.insertFlight(course, { ...plan, id, isPositionUnavailable: true });
      for (const guestName of playerNames) await this.players.addPlayer(id, { guestName });
      const author = { userId: staffId, role: 'staff' } as const;
      if (plan.teeTime <= Date.now())
        await this.commands.correctStartTime(id, { startedAt: plan.teeTime }, author);
      if (currentHole)
        await this.commands.executeCommand(
          id,
          { type: 'set_hole', holeNumber: currentHole },
          author,
        );
    });
  }

  private async enforceDailyLimit(userId: string, playDate: string): Promise<void> {
    const limit = MAX_FLIGHTS_PER_DAY;
    if ((await this.repository.countCreatedFlights(userId, playDate)) < limit) return;
    const message = `User ${userId} has created the limit of ${limit} flights for ${playDate}`;
    throw new ApiError('flight_limit_reached', message, { limit });
  }
}
