import { type FlightPace, hasRecentPosition, listFlightsAhead } from '@fairpace/domain';
import { Injectable } from '@nestjs/common';
import { pick } from 'es-toolkit';

import { ApiError } from '../errors/apiError.ts';
import { requireFlight } from '../errors/requireFlight.ts';
import { CoursePaceService, type DayPace } from './coursePace.service.ts';
import { isOnCourseToday } from './courseSnapshots.service.ts';
import { StoredTotalsRepository } from './storedTotals.repository.ts';
import { getHoleLabel } from './liveGroups.ts';
import { type CourseDay, PaceRepository } from './pace.repository.ts';
import type { FlightsAhead } from './pace.schemas.ts';

/** For a flight of a draft event, which no snapshot holds, and for a group that is only estimated. */
const NEUTRAL_PACE: FlightPace = {
  deltaMin: 0,
  paceStatus: 'ok',
  gapAheadMin: null,
  waitMinutes: 0,
  ownDelayMinutes: 0,
  delayCause: 'none',
  delayEvidence: null,
  blockedFlightCount: 0,
  forecastFinishAt: null,
  nextTeeWaitMinutes: null,
};

@Injectable()
export class PaceService {
  constructor(
    private readonly repository: PaceRepository,
    private readonly coursePace: CoursePaceService,
    private readonly storedTotals: StoredTotalsRepository,
  ) {}

  /** An ended flight keeps its stored waiting and gap, whatever has since changed on the course. */
  async getFlightPace(flightId: string, day?: CourseDay): Promise<FlightPace> {
    const { flights } = await this.getPaceAround(flightId, day);
    const flightResult = flights.find(({ flight }) => flight.id === flightId);
    if (!flightResult) return NEUTRAL_PACE;
    const { flight, pace } = flightResult;
    const totals =
      flight.status === 'finished' && (await this.storedTotals.findStoredTotals(flightId));
    if (!totals) return pace;
    const { waitMinutes, unattributedMinutes, gapAheadMin } = totals;
    const ownDelayMinutes = pace.deltaMin - waitMinutes - unattributedMinutes;
    return { ...pace, waitMinutes, ownDelayMinutes, gapAheadMin };
  }

  async getFlightsAhead(userId: string, flightId: string): Promise<FlightsAhead> {
    const day = requireFlight(await this.repository.findFlightDay(flightId), flightId);
    if (!day.playerIds.includes(userId))
      throw new ApiError('forbidden', `User ${userId} is not a player of flight ${flightId}`);
    const { snapshot, flights, delaySections } = await this.getPaceAround(flightId, day);
    const own = flights.find(({ flight }) => flight.id === flightId);
    if (!own) return { serverTime: Date.now(), pace: NEUTRAL_PACE, flights: [] };

    const flightsAhead = isOnCourseToday(own.flight, snapshot)
      ? listFlightsAhead(own.flight, flights)
      : [];
    const section = delaySections.find(({ id }) => id === own.blockingSectionId);
    const sectionFlight = snapshot.flights.find(({ id }) => id === section?.id) ?? own.flight;
    return {
      serverTime: Date.now(),
      pace: own.pace,
      delayHoleLabels: section?.holeNumbers.map((number) => getHoleLabel(sectionFlight, number)),
      flights: flightsAhead.map(({ flight, pace, estimate, holeNumber }) => ({
        holeNumber,
        hasPosition: hasRecentPosition(flight, snapshot.now),
        isEstimated: estimate !== null,
        isBlocking: flight.id === own.blockingFlightId,
        ...pick(estimate ? NEUTRAL_PACE : pace, [
          'deltaMin',
          'paceStatus',
          'gapAheadMin',
          'delayCause',
        ]),
      })),
    };
  }

  /** A caller that knows the flight's `day` saves a query. */
  private async getPaceAround(flightId: string, day?: CourseDay): Promise<DayPace> {
    const { courseId, playDate } =
      day ?? requireFlight(await this.repository.findFlightDay(flightId), flightId);
    const livePace = await this.coursePace.getLivePace(courseId);
    const isLive = livePace.snapshot.flights.some(
      (flight) => flight.id === flightId && isOnCourseToday(flight, livePace.snapshot),
    );
    return isLive ? livePace : this.coursePace.getDayPace(courseId, playDate);
  }
}
