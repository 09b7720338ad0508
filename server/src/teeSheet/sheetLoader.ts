import type { Timestamp } from '@fairpace/domain';
import { Injectable } from '@nestjs/common';
import { keyBy } from 'es-toolkit';

import type { PublishedCourse } from '../courses/courses.schemas.ts';
import { CoursesService, createCourseNotFoundError } from '../courses/courses.service.ts';
import { Database } from '../database/database.ts';
import type { FlightState } from '../flights/state/flightState.ts';
import { requireFlight } from '../errors/requireFlight.ts';
import { FlightStatesRepository } from '../flights/state/flightStates.repository.ts';
import { RealtimeService } from '../realtime/realtime.service.ts';
import { type SheetRow, TeeSheetRepository } from './teeSheet.repository.ts';

/** One sheet covers the courses that share a nine, because their groups share tees. */
export interface SheetScope {
  course: PublishedCourse;
  courses: PublishedCourse[];
}

export interface SheetFlight extends SheetRow {
  state: FlightState;
  course: PublishedCourse;
}

export function hasStarted({ state: { progress } }: SheetFlight): boolean {
  return progress.holeLogs.length > 0 || progress.status === 'finished';
}

@Injectable()
export class SheetLoader {
  constructor(
    private readonly database: Database,
    private readonly repository: TeeSheetRepository,
    private readonly states: FlightStatesRepository,
    private readonly courses: CoursesService,
    private readonly realtime: RealtimeService,
  ) {}

  async loadScope(courseId: string): Promise<SheetScope> {
    const courses = await this.courses.listLinkedCourses(courseId);
    const course = courses.find(({ id }) => id === courseId);
    if (!course) throw createCourseNotFoundError(courseId);
    return { course, courses };
  }

  /** Runs `work` in a transaction, after every other change to the club's sheets, and announces it. */
  editSheet<Result>(
    courseId: string,
    work: (scope: SheetScope) => Promise<Result>,
  ): Promise<Result> {
    return this.database.runInTransaction(async () => {
      const scope = await this.loadScope(courseId);
      const { clubId } = scope.course;
      await this.repository.lockSheets(clubId);
      this.realtime.emitEvent([`club:${clubId}`], 'teeSheet:update', { version: Date.now() });
      return work(scope);
    });
  }

  /** By tee time. */
  async listDayFlights(
    scope: SheetScope,
    date: string,
    startedSince: Timestamp | null = null,
  ): Promise<SheetFlight[]> {
    const courseIds = scope.courses.map(({ id }) => id);
    return this.addStates(scope, await this.repository.listDayRows(courseIds, date, startedSince));
  }

  /** Leaves out an id that is unknown or belongs to another course. */
  async lockFlights(scope: SheetScope, flightIds: string[]): Promise<SheetFlight[]> {
    const courseIds = scope.courses.map(({ id }) => id);
    const ownRows = await this.repository.listRowsById(courseIds, flightIds);
    await this.states.lockFlights(ownRows.map(({ id }) => id));
    return this.addStates(scope, await this.repository.listRowsById(courseIds, flightIds));
  }

  /** In the order of `flightIds`. Throws `not_found` for an id that is not on the sheet. */
  async lockExistingFlights(scope: SheetScope, flightIds: string[]): Promise<SheetFlight[]> {
    const flightsById = keyBy(await this.lockFlights(scope, flightIds), ({ id }) => id);
    return flightIds.map((id) => requireFlight(flightsById[id], id));
  }

  private async addStates({ courses }: SheetScope, rows: SheetRow[]): Promise<SheetFlight[]> {
    const states = await this.states.listStates(rows.map(({ id }) => id));
    const statesById = keyBy(states, ({ id }) => id);
    return rows.flatMap((row) => {
      const state = statesById[row.id];
      const course = courses.find(({ id }) => id === state?.courseId);
      return state && course ? { state, course, ...row } : [];
    });
  }
}
