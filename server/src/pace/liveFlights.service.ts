import { calculateCoursePace } from '@fairpace/domain';
import { Injectable } from '@nestjs/common';
import { keyBy } from 'es-toolkit';

import { getUtcOffsetMinutes } from '../courses/localTime.ts';
import { ApiError } from '../errors/apiError.ts';
import {
  CourseSnapshotsService,
  type DaySnapshot,
  isOnCourseToday,
} from './courseSnapshots.service.ts';
import { LiveFlightsRepository } from './liveFlights.repository.ts';
import { type CourseFlight, PaceRepository } from './pace.repository.ts';
import type { LiveFlights } from './pace.schemas.ts';

@Injectable()
export class LiveFlightsService {
  constructor(
    private readonly repository: LiveFlightsRepository,
    private readonly paceRepository: PaceRepository,
    private readonly snapshots: CourseSnapshotsService,
  ) {}

  /** Today's flights, and yesterday's that are still playing. */
  async getCourseFlights(courseId: string): Promise<LiveFlights> {
    const snapshot = await this.snapshots.loadSnapshot(courseId);
    return this.describeFlights(snapshot, (flight) => isOnCourseToday(flight, snapshot));
  }

  async getEventFlights(eventId: string): Promise<LiveFlights> {
    const day = await this.paceRepository.findEventDay(eventId);
    if (!day) throw new ApiError('not_found', `No event has id ${eventId}`);
    const snapshot = await this.snapshots.loadSnapshot(day.courseId, day.playDate);
    return this.describeFlights(snapshot, (flight) => flight.eventId === eventId);
  }

  /** Pace depends on all flights of `snapshot`, but the result names only the listed ones. */
  private async describeFlights(
    snapshot: DaySnapshot,
    isListed: (flight: CourseFlight) => boolean,
  ): Promise<LiveFlights> {
    const paces = calculateCoursePace(snapshot).filter(({ flight }) => isListed(flight));
    const flightIds = paces.map(({ flight }) => flight.id);
    const details = keyBy(await this.repository.listFlightDetails(flightIds), ({ id }) => id);

    return {
      serverTime: snapshot.now,
      date: snapshot.playDate,
      utcOffsetMinutes: getUtcOffsetMinutes(
        paces.at(-1)?.flight.teeTime ?? snapshot.now,
        snapshot.timeZone,
      ),
      suspensions: snapshot.suspensions,
      flights: paces.map(({ flight, pace, blockingFlightId }) => ({
        ...flight,
        currentHole: flight.holeLogs.at(-1)?.holeNumber ?? flight.startHole,
        playerNames: details[flight.id]?.playerNames ?? [],
        unreadReplyCount: details[flight.id]?.unreadReplyCount ?? 0,
        hasPhone: details[flight.id]?.hasPhone ?? false,
        dispatchedAt: details[flight.id]?.dispatchedAt ?? null,
        pace,
        blockingFlightId: flightIds.find((id) => id === blockingFlightId) ?? null,
      })),
    };
  }
}
