import { randomUUID } from 'node:crypto';

import { hasLeftFirstTee } from '@fairpace/domain';
import { Injectable } from '@nestjs/common';
import { differenceBy, sortBy } from 'es-toolkit';

import { generateCode } from '../../access/tokens.ts';
import type { PublishedCourse } from '../../courses/courses.schemas.ts';
import { CoursesService } from '../../courses/courses.service.ts';
import { getLocalDate } from '../../courses/localTime.ts';
import { Database } from '../../database/database.ts';
import { getSingleRow } from '../../database/rows.ts';
import type { RemovalReason } from '../../database/schema/index.ts';
import { ApiError } from '../../errors/apiError.ts';
import { createFieldError } from '../../errors/fieldError.ts';
import { FlightCardsService } from '../cards/flightCards.service.ts';
import type { PlanValues } from './flightPlans.ts';
import { FlightProgressService } from '../record/flightProgress.service.ts';
import { FlightsNotifier } from '../state/flights.notifier.ts';
import {
  type FlightRow,
  type FlightsFilter,
  FlightsRepository,
  type NewFlightRow,
} from '../state/flights.repository.ts';
import type { FlightState } from '../state/flightState.ts';
import { FlightStatesRepository } from '../state/flightStates.repository.ts';

const MAX_CODE_ATTEMPTS = 6;

type FlightCourse = Pick<PublishedCourse, 'id' | 'timeZone'>;

export type NewFlight = PlanValues &
  Pick<
    NewFlightRow,
    | 'id'
    | 'eventId'
    | 'shotgunLabel'
    | 'primaryDevice'
    | 'isPositionUnavailable'
    | 'createdByUserId'
  >;

/** Creates and schedules flights. Every method joins the caller's transaction. */
@Injectable()
export class FlightsService {
  constructor(
    private readonly database: Database,
    private readonly repository: FlightsRepository,
    private readonly states: FlightStatesRepository,
    private readonly progress: FlightProgressService,
    private readonly cards: FlightCardsService,
    private readonly courses: CoursesService,
    private readonly notifier: FlightsNotifier,
  ) {}

  async insertFlight(course: FlightCourse, flight: NewFlight): Promise<FlightRow> {
    return getSingleRow(await this.insertFlights(course, [flight]));
  }

  /** Inserts flights without players, each with an unused code. The result keeps their order. */
  async insertFlights(course: FlightCourse, flights: readonly NewFlight[]): Promise<FlightRow[]> {
    const publishedCourse = await this.courses.getPublishedCourse(course.id);
    let pendingRows = [];
    for (const { id = randomUUID(), ...flight } of flights) {
      pendingRows.push({
        ...flight,
        id,
        courseId: course.id,
        isBaselinePending: false,
        playDate: getLocalDate(flight.teeTime, course.timeZone),
        closedHoleNumbers: await this.cards.getClosedHoleNumbers(publishedCourse, flight),
      });
    }
    const flightIds = pendingRows.map((row) => row.id);
    const insertedRows: FlightRow[] = [];
    for (let attempt = 0; attempt < MAX_CODE_ATTEMPTS && pendingRows.length > 0; attempt++) {
      const rows = pendingRows.map((row) => ({ ...row, code: generateCode() }));
      insertedRows.push(...(await this.repository.insertFlights(rows)));
      pendingRows = differenceBy(pendingRows, insertedRows, (row) => row.id);
    }
    if (pendingRows[0]) throw createFieldError('id', pendingRows[0].id, 'Expected an unused id');

    await this.notifyChanges(flightIds);
    return sortBy(insertedRows, [(row) => flightIds.indexOf(row.id)]);
  }

  /** The caller rebuilds the flight's rounds when the holes or the tee set change. */
  async updateFlightPlan(
    course: FlightCourse,
    flightId: string,
    changes: Partial<PlanValues & Pick<FlightRow, 'shotgunLabel'>>,
  ): Promise<void> {
    await this.database.runInTransaction(async () => {
      const { plan, progress } = await this.states.lockState(flightId);
      if (progress.holeLogs.length > 0 || progress.status === 'finished')
        throw new ApiError('flight_started', `Flight ${flightId} has status ${progress.status}`);
      const playDate = getLocalDate(changes.teeTime ?? plan.teeTime, course.timeZone);
      await this.repository.updateFlights([flightId], {
        ...changes,
        playDate,
        status: 'waiting',
        isBaselinePending: true,
      });
      // Another day can have other closed holes.
      await this.cards.refreshFlights(await this.courses.getPublishedCourse(course.id), [flightId]);
      await this.notifyChanges([flightId]);
    });
  }

  /**
   * Delays the flights of an event, or today's on a course and its linked courses, that have not
   * left their first tee. One without a phone is assumed to have left if it is due before
   * `firstTeeTime`. Returns their ids.
   */
  delayWaitingFlights(
    scope: { courseId: string } | { eventId: string },
    minutes: number,
    firstTeeTime = -Infinity,
  ): Promise<string[]> {
    return this.database.runInTransaction(async () => {
      const activeIds = await this.repository.lockActiveFlights(
        'eventId' in scope ? scope : await this.createTodayFilter(scope.courseId),
      );
      const flightIds: string[] = [];
      for (const state of await this.states.listStates(activeIds)) {
        const isAssumedGone = state.playerIds.length === 0 && state.plan.teeTime < firstTeeTime;
        if (!isAssumedGone && (await this.returnToWaitingFromTee(state))) flightIds.push(state.id);
      }
      await this.repository.delayTeeTimes(flightIds, minutes);
      await this.notifyChanges(flightIds);
      return flightIds;
    });
  }

  /** Moves the tee times of waiting flights. `minutes` is negative for an earlier time. */
  async moveTeeTimes(flightIds: string[], minutes: number): Promise<void> {
    await this.database.runInTransaction(async () => {
      await this.states.lockFlights(flightIds);
      await this.repository.delayTeeTimes(flightIds, minutes);
      await this.notifyChanges(flightIds);
    });
  }

  /** Stops the clock of a locked flight that is still on its first tee. False when it has left. */
  async returnToWaitingFromTee(state: FlightState): Promise<boolean> {
    if (hasLeftFirstTee(state.progress, await this.progress.createContext(state))) return false;
    if (state.progress.holeLogs.length > 0)
      await this.progress.applyInputs(state.id, [{ type: 'return_to_waiting', at: Date.now() }]);
    return true;
  }

  /** Call after a change to the closed holes of the flights' event. */
  refreshRoutes(course: PublishedCourse, flightIds: string[]): Promise<void> {
    return this.cards.refreshFlights(course, flightIds);
  }

  /** Takes flights off the course. Their rows, codes and cards stay. */
  removeFlights(flightIds: string[], removalReason: RemovalReason): Promise<void> {
    return this.setRemovalReason(flightIds, removalReason);
  }

  restoreFlights(flightIds: string[]): Promise<void> {
    return this.setRemovalReason(flightIds, null);
  }

  /** Call after a change to the flights' players, so that clients refetch them. */
  markFlightsChanged(flightIds: string[]): Promise<void> {
    return this.updateFlights(flightIds, {});
  }

  /** Deletes those of the flights that have no round. */
  async deleteEmptyFlights(flightIds: string[]): Promise<void> {
    await this.markFlightsChanged(flightIds);
    await this.repository.deleteEmptyFlights(flightIds);
  }

  async deleteFlight(flightId: string): Promise<void> {
    await this.markFlightsChanged([flightId]);
    await this.repository.deleteFlight(flightId);
  }

  /** The stored waiting of the flights behind depends on these flights. */
  private async setRemovalReason(
    flightIds: string[],
    removalReason: RemovalReason | null,
  ): Promise<void> {
    await this.database.runInTransaction(async () => {
      await this.updateFlights(flightIds, { removalReason });
      await this.repository.markHoleTimesOutdated(flightIds);
    });
  }

  private async updateFlights(flightIds: string[], changes: Partial<FlightRow>): Promise<void> {
    if (flightIds.length === 0) return;
    await this.database.runInTransaction(async () => {
      await this.states.lockFlights(flightIds);
      await this.repository.updateFlights(flightIds, changes);
      await this.notifyChanges(flightIds);
    });
  }

  private async createTodayFilter(courseId: string): Promise<FlightsFilter> {
    const { timeZone } = await this.courses.getPublishedCourse(courseId);
    const courses = await this.courses.listLinkedCourses(courseId);
    return {
      courseIds: courses.map(({ id }) => id),
      lastPlayDate: getLocalDate(Date.now(), timeZone),
    };
  }

  private async notifyChanges(flightIds: string[]): Promise<void> {
    this.notifier.notifyChanges(await this.states.listStates(flightIds));
  }
}
