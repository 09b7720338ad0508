import {
  type AccountedHole,
  type FlightWithPace,
  isPlaced,
  isTracked,
  MS_PER_DAY,
} from '@fairpace/domain';
import { Injectable } from '@nestjs/common';
import { groupBy, omit, sumBy } from 'es-toolkit';

import { CoursesService } from '../courses/courses.service.ts';
import { getTimestamp, getUtcOffsetMinutes, listClockChanges } from '../courses/localTime.ts';
import { ApiError } from '../errors/apiError.ts';
import { CoursePaceService } from '../pace/coursePace.service.ts';
import type { CourseFlight, DaySnapshot } from '../pace/courseSnapshots.service.ts';
import { findFlightOfGroup, getHoleLabel } from '../pace/liveGroups.ts';
import { PaceRepository } from '../pace/pace.repository.ts';
import { type AccountedHolesReader, createAccountedHolesReader } from './accountedHoles.ts';
import { describeEstimatedHoles, describeTrackedHoles, explainDelay } from './dayFlights.ts';
import { DayReviewRepository } from './dayReview.repository.ts';
import type { DayFlight, DayReview, DayTrack, FlightDelay } from './dayReview.schemas.ts';

/** Covers a round that an overnight suspension continues on the next day. */
const CLOCK_RANGE_MS = 2 * MS_PER_DAY;

function describePlay(
  { flight, pace, estimate, holeTimesByNumber }: FlightWithPace<CourseFlight>,
  accountedHoles: readonly AccountedHole[],
  snapshot: DaySnapshot,
): Pick<DayFlight, 'holes' | 'roundMinutes' | 'explanation'> {
  return {
    holes: estimate
      ? describeEstimatedHoles(flight, estimate, snapshot)
      : describeTrackedHoles(flight, accountedHoles, snapshot),
    roundMinutes:
      flight.status === 'finished' && isTracked(flight)
        ? sumBy([...holeTimesByNumber.values()], (time) => time.elapsedMinutes)
        : null,
    explanation: isTracked(flight) ? explainDelay(flight, accountedHoles, pace.deltaMin) : null,
  };
}

@Injectable()
export class DayReviewService {
  constructor(
    private readonly repository: DayReviewRepository,
    private readonly paceRepository: PaceRepository,
    private readonly coursePace: CoursePaceService,
    private readonly courses: CoursesService,
  ) {}

  async getDayReview(courseId: string, date: string): Promise<DayReview> {
    const dayPace = await this.coursePace.getDayPace(courseId, date);
    const { snapshot } = dayPace;
    const flightResults = dayPace.flights.filter(
      ({ flight, estimate }) =>
        flight.playDate === date && isPlaced(flight) && (estimate || flight.holeLogs.length > 0),
    );
    const flightIds = flightResults.map(({ flight }) => flight.id);
    const [listAccountedHoles, playerNames, interventions] = await Promise.all([
      this.loadAccountedHoles(snapshot),
      this.repository.getPlayerNames(flightIds),
      this.repository.listInterventions(flightIds),
    ]);
    const interventionsByFlight = groupBy(interventions, ({ flightId }) => flightId);
    const noon = getTimestamp(date, '12:00', snapshot.timeZone);

    return {
      date,
      utcOffsetMinutes: getUtcOffsetMinutes(noon, snapshot.timeZone),
      clockChanges: listClockChanges(
        noon - CLOCK_RANGE_MS,
        noon + CLOCK_RANGE_MS,
        snapshot.timeZone,
      ),
      courseIds: snapshot.courseIds,
      suspensions: snapshot.suspensions,
      flights: flightResults.map((flightResult) => {
        const { id, teeTime, shotgunLabel, startHole } = flightResult.flight;
        return {
          id,
          teeTime,
          shotgunLabel,
          startHoleLabel: getHoleLabel(flightResult.flight, startHole),
          playerNames: playerNames.get(id) ?? [],
          interventions: interventionsByFlight[id] ?? [],
          ...describePlay(flightResult, listAccountedHoles(flightResult), snapshot),
        };
      }),
      inferredGroups: dayPace.inferredGroups.flatMap(({ id, teeTime, estimate }) => {
        const flight = findFlightOfGroup(id, dayPace);
        if (flight?.playDate !== date) return [];
        return { id, teeTime, holes: describeEstimatedHoles(flight, estimate, snapshot) };
      }),
    };
  }

  async listDayTracks(courseId: string, date: string): Promise<DayTrack[]> {
    const courseIds = (await this.courses.listLinkedCourses(courseId)).map(({ id }) => id);
    return this.repository.listTracks(courseIds, date);
  }

  async getFlightDelay(flightId: string): Promise<FlightDelay> {
    const day = await this.paceRepository.findFlightDay(flightId);
    if (!day) throw new ApiError('not_found', `No flight has id ${flightId}`);
    const { flights, snapshot } = await this.coursePace.getDayPace(day.courseId, day.playDate);
    const flightResult = flights.find(({ flight }) => flight.id === flightId);
    if (!flightResult || !isTracked(flightResult.flight)) return { explanation: null };

    const holes = (await this.loadAccountedHoles(snapshot))(flightResult);
    const { waits, ...explanation } = explainDelay(
      flightResult.flight,
      holes,
      flightResult.pace.deltaMin,
    );
    return {
      explanation: { ...explanation, waits: waits.map((wait) => omit(wait, ['flightId'])) },
    };
  }

  private async loadAccountedHoles({
    courseIds,
    playDate,
  }: DaySnapshot): Promise<AccountedHolesReader> {
    return createAccountedHolesReader(
      await this.repository.listStoredHoleTimes(courseIds, playDate),
    );
  }
}
