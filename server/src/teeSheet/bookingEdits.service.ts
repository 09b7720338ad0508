import { type BookingPlayer, MS_PER_MINUTE, type Timestamp } from '@fairpace/domain';
import { Injectable } from '@nestjs/common';
import { keyBy, uniq, uniqBy } from 'es-toolkit';

import type { PublishedCourse } from '../courses/courses.schemas.ts';
import { getLocalDate, getTimestamp } from '../courses/localTime.ts';
import { ApiError } from '../errors/apiError.ts';
import { createFieldError } from '../errors/fieldError.ts';
import { rejectEventFlight } from '../flights/players/flightPlayers.service.ts';
import { FlightsService } from '../flights/scheduling/flights.service.ts';
import {
  type FlightSchedule,
  FlightSchedulingService,
} from '../flights/scheduling/flightScheduling.service.ts';
import { type BookingRow, BookingWritesRepository } from './bookingWrites.repository.ts';
import { hasStarted, type SheetFlight, SheetLoader, type SheetScope } from './sheetLoader.ts';
import type { AbsenceRequest, BookingsRequest, TeeTimesRequest } from './teeSheet.schemas.ts';

export interface BookingValues {
  course: PublishedCourse;
  teeTime: Timestamp;
  startHole: number;
  shotgunLabel: string | null;
  holeCount: 9 | 18;
  usesCarts: boolean;
  players: BookingPlayer[];
}

export interface BookingWrite extends BookingRow {
  values: BookingValues;
  /** Undefined for a new group. */
  stored: SheetFlight | undefined;
}

function toSchedule(values: BookingValues): FlightSchedule & { groupSize: number } {
  const { teeTime, startHole, shotgunLabel, holeCount, usesCarts, players } = values;
  return { teeTime, startHole, shotgunLabel, holeCount, usesCarts, groupSize: players.length };
}

export function resolveBookingValues(
  { courses }: SheetScope,
  date: string,
  request: BookingsRequest['bookings'][number],
  stored: SheetFlight | undefined,
): BookingValues {
  const { courseId, localTime, startHole, holeCount } = request;
  const course = courses.find(({ id }) => id === courseId);
  if (!course) throw createFieldError('courseId', courseId, 'Expected a course of this tee sheet');
  const holeLimit = `Expected at most ${course.holeCount}`;
  if (startHole > course.holeCount) throw createFieldError('startHole', startHole, holeLimit);
  if (holeCount > course.holeCount) throw createFieldError('holeCount', holeCount, holeLimit);

  // A flight that a golfer created has seconds in its tee time.
  const teeTime = getTimestamp(date, localTime, course.timeZone);
  const storedTime = stored?.state.plan.teeTime ?? -Infinity;
  const isSameMinute = storedTime >= teeTime && storedTime < teeTime + MS_PER_MINUTE;
  return {
    ...request,
    course,
    teeTime: isSameMinute ? storedTime : teeTime,
    shotgunLabel: stored?.state.plan.startHole === startHole ? stored.shotgunLabel : null,
  };
}

@Injectable()
export class BookingEditsService {
  constructor(
    private readonly loader: SheetLoader,
    private readonly repository: BookingWritesRepository,
    private readonly flights: FlightsService,
    private readonly scheduling: FlightSchedulingService,
  ) {}

  saveBookings(courseId: string, { date, bookings }: BookingsRequest): Promise<void> {
    return this.loader.editSheet(courseId, async (scope) => {
      const requests = uniqBy(bookings, ({ id }) => id);
      const flights = await this.loader.lockFlights(
        scope,
        requests.map(({ id }) => id),
      );
      for (const { state } of flights) rejectEventFlight(state);
      const flightsById = keyBy(flights, ({ id }) => id);
      await this.writeBookings(
        requests.map((request) => {
          const stored = flightsById[request.id];
          const values = resolveBookingValues(scope, date, request, stored);
          return { flightId: request.id, stored, values };
        }),
      );
      // The request names the whole group, also the players who came from a merged booking.
      await this.repository.deleteMergedPlayers(Object.keys(flightsById));
    });
  }

  /** Creates and updates flights with their bookings. The caller has locked the stored flights. */
  async writeBookings(writes: BookingWrite[]): Promise<void> {
    const newWrites = writes.filter(({ stored }) => !stored);
    for (const course of uniq(newWrites.map(({ values }) => values.course))) {
      const newFlights = newWrites
        .filter(({ values }) => values.course === course)
        .map(({ flightId, values }) => ({ ...toSchedule(values), id: flightId, teeSetId: null }));
      await this.flights.insertFlights(course, newFlights);
    }
    await this.scheduling.updateSchedules(
      writes.flatMap(({ stored, values }) =>
        stored ? { state: stored.state, course: values.course, changes: toSchedule(values) } : [],
      ),
    );
    await this.repository.upsertBookings(
      writes.map((write) => ({ ...write, players: write.values.players })),
    );
  }

  setAbsence(courseId: string, { flightIds, absence }: AbsenceRequest): Promise<void> {
    return this.loader.editSheet(courseId, async (scope) => {
      const flights = await this.loader.lockExistingFlights(scope, flightIds);
      const unmergedIds = flights.flatMap(({ id, removalReason }) =>
        removalReason === 'merged' ? [] : id,
      );
      if (!absence) return this.flights.restoreFlights(unmergedIds);
      const startedFlight = flights.find(hasStarted);
      if (startedFlight)
        throw new ApiError('flight_started', `Flight ${startedFlight.id} has started`);
      await this.flights.removeFlights(unmergedIds, absence);
    });
  }

  setTeeTimes(courseId: string, request: TeeTimesRequest): Promise<void> {
    return this.loader.editSheet(courseId, async (scope) => {
      const teeTimes = new Map(request.flights.map(({ id, teeTime }) => [id, teeTime]));
      for (const { id, state, course } of await this.loader.lockExistingFlights(scope, [
        ...teeTimes.keys(),
      ])) {
        const teeTime = teeTimes.get(id) ?? state.plan.teeTime;
        if (getLocalDate(teeTime, course.timeZone) !== state.playDate)
          throw createFieldError('teeTime', teeTime, `Expected a time on ${state.playDate}`);
        await this.scheduling.updateSchedule(state, course, { teeTime });
      }
    });
  }
}
