import { listClosedHoleNumbers } from '@fairpace/domain';
import { Injectable } from '@nestjs/common';
import { isEqual, pick } from 'es-toolkit';

import type { PublishedCourse } from '../../courses/courses.schemas.ts';
import { getLocalDate } from '../../courses/localTime.ts';
import { ApiError } from '../../errors/apiError.ts';
import { RealtimeService } from '../../realtime/realtime.service.ts';
import { FlightPlayersRepository } from '../state/flightPlayers.repository.ts';
import { FlightProgressService } from '../record/flightProgress.service.ts';
import { type FlightRow, FlightsRepository } from '../state/flights.repository.ts';
import { FlightsService } from './flights.service.ts';
import type { FlightState } from '../state/flightState.ts';
import { releaseUserDevice } from '../state/primaryDevice.ts';
import { buildRoundValues } from '../cards/roundValues.ts';

export type FlightSchedule = Pick<
  FlightRow,
  'teeTime' | 'startHole' | 'shotgunLabel' | 'holeCount' | 'usesCarts' | 'groupSize'
>;

interface ScheduleUpdate {
  state: FlightState;
  course: PublishedCourse;
  changes: Partial<FlightSchedule>;
}

const ROUTE_FIELDS = ['startHole', 'holeCount'] as const;

/** Applies the tee sheet's changes to a flight that the caller has locked. */
@Injectable()
export class FlightSchedulingService {
  constructor(
    private readonly repository: FlightsRepository,
    private readonly players: FlightPlayersRepository,
    private readonly flights: FlightsService,
    private readonly progress: FlightProgressService,
    private readonly realtime: RealtimeService,
  ) {}

  /** Once a flight has left its first tee, only its size and its use of carts can change. */
  async updateSchedules(updates: ScheduleUpdate[]): Promise<void> {
    for (const update of updates) await this.applyUpdate(update);
    await this.flights.markFlightsChanged(updates.map(({ state }) => state.id));
  }

  updateSchedule(
    state: FlightState,
    course: PublishedCourse,
    changes: Partial<FlightSchedule>,
  ): Promise<void> {
    return this.updateSchedules([{ state, course, changes }]);
  }

  /** Moves cards, with their scores and golfers, between two flights that play the same holes. */
  async moveRounds(roundIds: string[], fromFlightId: string, toFlightId: string): Promise<void> {
    const rounds = (await this.players.listRounds(fromFlightId)).filter(({ id }) =>
      roundIds.includes(id),
    );
    const userIds = rounds.flatMap(({ userId }) => userId ?? []);
    for (const { id } of rounds) await this.players.updateRound(id, { flightId: toFlightId });
    await this.progress.changeFlight(fromFlightId, ({ primaryDevice }) => ({
      primaryDevice: userIds.reduce(releaseUserDevice, primaryDevice),
    }));
    await this.flights.markFlightsChanged([fromFlightId, toFlightId]);
    this.realtime.syncUserRooms(userIds);
  }

  private async applyUpdate({ state, course, changes }: ScheduleUpdate): Promise<void> {
    const { id, plan } = state;
    const newPlan = { ...plan, ...pick(changes, ['teeTime', ...ROUTE_FIELDS]) };
    const isRouteChanged =
      course.id !== state.courseId ||
      !isEqual(pick(plan, ROUTE_FIELDS), pick(newPlan, ROUTE_FIELDS));
    const isMoved = newPlan.teeTime !== plan.teeTime;
    // An import can move every booking, and a waiting flight on the same day needs one statement.
    const isWaitingOnSameDate =
      state.progress.status === 'waiting' &&
      getLocalDate(newPlan.teeTime, course.timeZone) === state.playDate;
    if (isRouteChanged || (isMoved && !isWaitingOnSameDate)) {
      await this.flights.returnToWaitingFromTee(state);
      await this.flights.updateFlightPlan(course, id, { teeTime: newPlan.teeTime });
    }
    if (isRouteChanged) await this.changeRoute(state, course, newPlan);
    await this.repository.updateFlights([id], {
      ...changes,
      ...(isMoved && { isBaselinePending: true }),
    });
  }

  private async changeRoute(
    { id, playDate }: FlightState,
    course: PublishedCourse,
    plan: FlightState['plan'],
  ): Promise<void> {
    if (await this.players.hasScores(id))
      throw new ApiError('flight_started', `Flight ${id} has scores`);
    const closedHoleNumbers = listClosedHoleNumbers(course, playDate);
    await this.repository.updateFlights([id], { courseId: course.id, closedHoleNumbers });
    for (const round of await this.players.listRounds(id))
      await this.players.updateRound(
        round.id,
        buildRoundValues(course, { ...plan, closedHoleNumbers }, round),
      );
  }
}
