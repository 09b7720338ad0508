import {
  calculateCoursePace,
  type FlightPace,
  hasRecentPosition,
  listFlightsAhead,
} from '@fairpace/domain';
import { Injectable } from '@nestjs/common';
import { pick } from 'es-toolkit';

import { AccessService } from '../access/access.service.ts';
import { requireFlight } from '../flights/flightStates.repository.ts';
import {
  CourseSnapshotsService,
  type DaySnapshot,
  isOnCourseToday,
} from './courseSnapshots.service.ts';
import { PaceRepository } from './pace.repository.ts';
import type { FlightsAhead } from './pace.schemas.ts';

/** Snapshots hold no flight of a draft event. */
const DRAFT_FLIGHT_PACE: FlightPace = {
  deltaMin: 0,
  paceStatus: 'ok',
  gapAheadMin: null,
  waitMinutes: 0,
  ownDelayMinutes: 0,
  delayCause: 'none',
  blockedFlightCount: 0,
  forecastFinishAt: null,
  nextTeeWaitMinutes: null,
};

@Injectable()
export class PaceService {
  constructor(
    private readonly repository: PaceRepository,
    private readonly snapshots: CourseSnapshotsService,
    private readonly access: AccessService,
  ) {}

  async getFlightPace(flightId: string): Promise<FlightPace> {
    const paces = calculateCoursePace(await this.loadSnapshotOfFlight(flightId));
    return paces.find(({ flight }) => flight.id === flightId)?.pace ?? DRAFT_FLIGHT_PACE;
  }

  async getFlightsAhead(userId: string, flightId: string): Promise<FlightsAhead> {
    await this.access.requireRole(userId, { type: 'flight', id: flightId }, ['player']);
    const snapshot = await this.loadSnapshotOfFlight(flightId);
    const paces = calculateCoursePace(snapshot);
    const own = paces.find(({ flight }) => flight.id === flightId);
    const flightsAhead =
      own && isOnCourseToday(own.flight, snapshot)
        ? listFlightsAhead(own.flight, paces, snapshot.course)
        : [];

    return {
      serverTime: snapshot.now,
      pace: own?.pace ?? DRAFT_FLIGHT_PACE,
      flights: flightsAhead.map(({ flight, pace, holeNumber }) => ({
        ...pick(pace, ['deltaMin', 'paceStatus', 'gapAheadMin', 'delayCause']),
        holeNumber,
        hasPosition: hasRecentPosition(flight, snapshot.now),
        isBlocking: flight.id === own?.blockingFlightId,
      })),
    };
  }

  private async loadSnapshotOfFlight(flightId: string): Promise<DaySnapshot> {
    const day = requireFlight(await this.repository.findFlightDay(flightId), flightId);
    return this.snapshots.loadSnapshot(day.courseId, day.playDate);
  }
}
