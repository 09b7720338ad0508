import { MAX_BOOKINGS_PER_REQUEST } from '@fairpace/domain';
import { Injectable } from '@nestjs/common';
import { compact, differenceBy, isNil } from 'es-toolkit';

import { CoursesService } from '../../courses/courses.service.ts';
import { FlightsService } from '../../flights/scheduling/flights.service.ts';
import { addStartProblems } from '../../sheets/players/groupPlayers.ts';
import {
  findFirstProblem,
  readPlayers,
  requireNoProblems,
  type SheetContent,
} from '../../sheets/players/readPlayers.ts';
import { StartDelaysRepository } from '../../startDelays/startDelays.repository.ts';
import { BookingEditsService } from '../bookingEdits.service.ts';
import { SheetLoader, type SheetScope } from '../sheetLoader.ts';
import { ImportUndoService } from './importUndo.service.ts';
import { planChanges, type PlannedChange } from './planChanges.ts';
import { addCourseProblems } from './resolveCourses.ts';
import { SheetFilesService } from './sheetFiles.service.ts';
import type { ImportPreview, ImportRequest, ImportResult } from './teeSheetImport.schemas.ts';

type ImportPlan = Omit<ImportPreview, 'changes' | 'entries'> &
  SheetContent & { changes: PlannedChange[] };

function getSheetDate({ date, answers }: ImportRequest): string {
  return answers?.date ?? date;
}

function toPreview({ sheetPlayers, ...plan }: ImportPlan): ImportPreview {
  return { ...plan, entries: sheetPlayers };
}

@Injectable()
export class TeeSheetImportService {
  constructor(
    private readonly loader: SheetLoader,
    private readonly files: SheetFilesService,
    private readonly bookings: BookingEditsService,
    private readonly undos: ImportUndoService,
    private readonly flights: FlightsService,
    private readonly delays: StartDelaysRepository,
    private readonly courses: CoursesService,
  ) {}

  async previewImport(courseId: string, request: ImportRequest): Promise<ImportPreview> {
    return toPreview(await this.createPlan(await this.loader.loadScope(courseId), request));
  }

  importSheet(courseId: string, request: ImportRequest): Promise<ImportResult> {
    return this.loader.editSheet(courseId, async (scope) => {
      const dayFlights = await this.loader.listDayFlights(scope, getSheetDate(request));
      const previousFlights = await this.loader.lockFlights(
        scope,
        dayFlights.map(({ id }) => id),
      );
      const plan = await this.createPlan(scope, request);
      requireNoProblems(plan);

      const listFlightIds = (type: PlannedChange['type']): string[] =>
        plan.changes.filter((change) => change.type === type).map(({ flightId }) => flightId);
      await this.bookings.writeBookings(compact(plan.changes.map(({ write }) => write)));
      await this.flights.removeFlights(listFlightIds('cancelled'), 'cancelled');
      await this.flights.restoreFlights(listFlightIds('restored'));
      await this.delays.shareDelays(
        plan.changes.flatMap(({ flightId, neighbourId }) =>
          neighbourId ? { flightId, neighbourId } : [],
        ),
      );
      await this.files.rememberMapping(scope.course.clubId, request);
      const undo = await this.undos.createUndo(scope, plan.date, plan.changes, previousFlights);
      return { ...toPreview(plan), undo };
    });
  }

  private async readContent(scope: SheetScope, request: ImportRequest): Promise<SheetContent> {
    const { course, courses } = scope;
    const content = readPlayers(request, {
      ...course,
      date: request.date,
      teeSets: null,
      omitsUnscheduledRows: true,
    });
    if (isNil(request.mapping.columns.teeTime) && content.sheetPlayers.every(({ start }) => !start))
      return {
        ...content,
        sheetPlayers: [],
        problems: ['Choose the column that holds the tee times'],
      };

    const clubCourses = await this.courses.listClubCourses(course.id);
    const otherCourseNames = differenceBy(clubCourses, courses, ({ id }) => id).map(
      ({ name }) => name,
    );
    return {
      ...content,
      sheetPlayers: addCourseProblems(
        addStartProblems(content.sheetPlayers),
        scope,
        otherCourseNames,
      ),
    };
  }

  private async createPlan(scope: SheetScope, request: ImportRequest): Promise<ImportPlan> {
    const date = getSheetDate(request);
    const content = await this.readContent(scope, request);
    const flights = await this.loader.listDayFlights(scope, date);
    const delayMinutesByFlightId = await this.delays.getDelayMinutes(flights.map(({ id }) => id));
    const target = { ...scope, ...request, date, now: Date.now(), flights, delayMinutesByFlightId };
    // Until then, the changes would show valid groups as cancelled.
    const changes = findFirstProblem(content) ? [] : planChanges(content.sheetPlayers, target);
    const problems = compact([
      ...content.problems,
      changes.length > MAX_BOOKINGS_PER_REQUEST &&
        `The file has ${changes.length} groups. A day has at most ${MAX_BOOKINGS_PER_REQUEST}`,
    ]);
    const plan = { ...content, problems, date, changes };
    return {
      ...plan,
      canImport: !findFirstProblem(plan),
    };
  }
}
