import {
  calculateHoleTimes,
  type FlightWithPace,
  isPlaced,
  isTracked,
  type TimedHoleLog,
} from '@fairpace/domain';
import { Injectable } from '@nestjs/common';
import { groupBy, keyBy, omit, sumBy } from 'es-toolkit';

import { CoursesService } from '../courses/courses.service.ts';
import { getUtcOffsetMinutes } from '../courses/localTime.ts';
import { ApiError } from '../errors/apiError.ts';
import { CoursePaceService } from '../pace/coursePace.service.ts';
import type { CourseFlight, DaySnapshot } from '../pace/courseSnapshots.service.ts';
import { findFlightOfGroup } from '../pace/liveGroups.ts';
import { PaceRepository } from '../pace/pace.repository.ts';
import { describeEstimatedHoles, describeTrackedHoles, explainDelay } from './dayFlights.ts';
import { DayReviewRepository } from './dayReview.repository.ts';
import type { DayFlight, DayReview, DayTrack, FlightDelay } from './dayReview.schemas.ts';

function describePlay(
  { flight, pace, estimate }: FlightWithPace<CourseFlight>,
  holeLogs: readonly TimedHoleLog[],
  snapshot: DaySnapshot,
): Pick<DayFlight, 'holes' | 'roundMinutes' | 'explanation'> {
  return {
    holes: estimate
      ? describeEstimatedHoles(flight, estimate, snapshot)
      : describeTrackedHoles(flight, holeLogs, snapshot),
    roundMinutes:
      flight.status === 'finished' && isTracked(flight)
        ? sumBy(holeLogs, (log) => log.elapsedMinutes)
        : null,
    explanation: isTracked(flight) ? explainDelay(flight, holeLogs, pace.deltaMin) : null,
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
    const entries = dayPace.flights.filter(
      ({ flight, estimate }) =>
        flight.playDate === date && isPlaced(flight) && (estimate || flight.holeLogs.length > 0),
    );
    const flightIds = entries.map(({ flight }) => flight.id);
    const [logsByFlight, playerNames, interventions] = await Promise.all([
      this.getTimedHoleLogs(snapshot),
      this.repository.getPlayerNames(flightIds),
      this.repository.listInterventions(flightIds),
    ]);
    const interventionsByFlight = groupBy(interventions, ({ flightId }) => flightId);

    return {
      date,
      utcOffsetMinutes: getUtcOffsetMinutes(
        entries[0]?.flight.teeTime ?? snapshot.now,
        snapshot.timeZone,
      ),
      courseIds: snapshot.courseIds,
      suspensions: snapshot.suspensions,
      flights: entries.map((entry) => {
        const { id, teeTime, shotgunLabel } = entry.flight;
        return {
          id,
          teeTime,
          shotgunLabel,
          playerNames: playerNames.get(id) ?? [],
          interventions: interventionsByFlight[id] ?? [],
          ...describePlay(entry, logsByFlight.get(id) ?? [], snapshot),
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
    const entry = flights.find(({ flight }) => flight.id === flightId);
    if (!entry || !isTracked(entry.flight)) return { explanation: null };

    const holeLogs = (await this.getTimedHoleLogs(snapshot)).get(flightId) ?? [];
    const { waits, ...explanation } = explainDelay(entry.flight, holeLogs, entry.pace.deltaMin);
    return {
      explanation: { ...explanation, waits: waits.map((wait) => omit(wait, ['flightId'])) },
    };
  }

  /** By flight id. Stored times take precedence, so that a change to the course leaves a past day alone. */
  private async getTimedHoleLogs(snapshot: DaySnapshot): Promise<Map<string, TimedHoleLog[]>> {
    const rows = await this.repository.listStoredHoleTimes(snapshot.courseIds, snapshot.playDate);
    const storedTimes = keyBy(rows, ({ flightId, holeNumber }) => `${flightId} ${holeNumber}`);
    // Releases up to 1.1.1 stored the waiting, but not its cause.
    const hasStoredCauses = rows.some(({ isSlow, waitCause }) => isSlow || waitCause !== null);
    return new Map(
      calculateHoleTimes(snapshot).map(({ flight, holeLogs }) => [
        flight.id,
        holeLogs.map((log) => {
          const stored = storedTimes[`${flight.id} ${log.holeNumber}`];
          if (!stored) return log;
          return hasStoredCauses
            ? { ...log, ...stored }
            : {
                ...log,
                waitMinutes: stored.waitMinutes,
                unattributedMinutes: stored.unattributedMinutes,
              };
        }),
      ]),
    );
  }
}
