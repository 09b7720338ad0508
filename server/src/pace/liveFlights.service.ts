import { getCurrentHoleNumber, isTracked } from '@fairpace/domain';
import { Injectable } from '@nestjs/common';
import { keyBy, pick } from 'es-toolkit';

import { getUtcOffsetMinutes } from '../courses/localTime.ts';
import { ApiError } from '../errors/apiError.ts';
import { CoursePaceService, type DayPace } from './coursePace.service.ts';
import { type CourseFlight, type FlightScope, isOnCourseToday } from './courseSnapshots.service.ts';
import { LiveFlightsRepository } from './liveFlights.repository.ts';
import {
  describeEstimate,
  describeSection,
  findFlightOfGroup,
  getHoleLabel,
} from './liveGroups.ts';
import { PaceRepository } from './pace.repository.ts';
import type { LiveFlights } from './pace.schemas.ts';

function omitUnlistedReferences(liveFlights: LiveFlights): LiveFlights {
  const findListedId = (flightId: string | null): string | null =>
    liveFlights.flights.find(({ id }) => id === flightId)?.id ?? null;
  const delaySections = liveFlights.delaySections
    .filter(({ id }) => findListedId(id))
    .map((section) => ({
      ...section,
      flightAheadId: findListedId(section.flightAheadId),
      groupIds: section.groupIds.filter(findListedId),
    }));
  const flights = liveFlights.flights.map((flight) => ({
    ...flight,
    blockingFlightId: findListedId(flight.blockingFlightId),
    blockingSectionId: findListedId(flight.blockingSectionId),
  }));
  return { ...liveFlights, flights, delaySections };
}

@Injectable()
export class LiveFlightsService {
  constructor(
    private readonly repository: LiveFlightsRepository,
    private readonly paceRepository: PaceRepository,
    private readonly coursePace: CoursePaceService,
  ) {}

  /** Today's flights, and yesterday's that are still playing, on every course that shares a nine. */
  async getCourseFlights(courseId: string, scope: FlightScope): Promise<LiveFlights> {
    const dayPace = await (scope === 'live'
      ? this.coursePace.getLivePace(courseId)
      : this.coursePace.getDayPace(courseId));
    const liveFlights = await this.describeFlights(
      dayPace,
      (flight) => !flight.isRemoved && isOnCourseToday(flight, dayPace.snapshot),
    );
    const inferredGroups = dayPace.inferredGroups.flatMap((group) => {
      const flight = findFlightOfGroup(group.id, dayPace);
      const estimate = flight && describeEstimate(group.estimate, flight);
      return estimate?.hasFinished === false && flight
        ? { ...group, courseId: flight.courseId, estimate }
        : [];
    });
    return { ...liveFlights, inferredGroups };
  }

  async getEventFlights(eventId: string): Promise<LiveFlights> {
    const day = await this.paceRepository.findEventDay(eventId);
    if (!day) throw new ApiError('not_found', `No event has id ${eventId}`);
    const dayPace = await this.coursePace.getDayPace(day.courseId, day.playDate);
    const liveFlights = await this.describeFlights(
      dayPace,
      (flight) => !flight.isRemoved && flight.eventId === eventId,
    );
    // An organiser learns of no flight outside the event.
    return omitUnlistedReferences(liveFlights);
  }

  /** One flight of any day, also after its removal from the tee sheet. */
  async getSingleFlight(flightId: string): Promise<LiveFlights> {
    const day = await this.paceRepository.findFlightDay(flightId);
    const dayPace = day && (await this.coursePace.getDayPace(day.courseId, day.playDate));
    if (!dayPace?.flights.some(({ flight }) => flight.id === flightId))
      throw new ApiError('not_found', `No scheduled flight has id ${flightId}`);
    return omitUnlistedReferences(await this.describeFlights(dayPace, ({ id }) => id === flightId));
  }

  /** Pace depends on all flights of the day, but the result has only the listed ones. */
  private async describeFlights(
    dayPace: DayPace,
    isListed: (flight: CourseFlight) => boolean,
  ): Promise<LiveFlights> {
    const { snapshot } = dayPace;
    const listedFlights = dayPace.flights.filter(({ flight }) => isListed(flight));
    const flightIds = listedFlights.map(({ flight }) => flight.id);
    const details = keyBy(await this.repository.listFlightDetails(flightIds), ({ id }) => id);

    return {
      serverTime: Date.now(),
      date: snapshot.playDate,
      utcOffsetMinutes: getUtcOffsetMinutes(
        snapshot.playDate === snapshot.today
          ? snapshot.now
          : (listedFlights.at(-1)?.flight.teeTime ?? snapshot.now),
        snapshot.timeZone,
      ),
      courseIds: snapshot.courseIds,
      suspensions: snapshot.suspensions,
      flights: listedFlights.map(({ flight, estimate, ...result }) => {
        const currentHole = getCurrentHoleNumber(flight.holeLogs, flight.startHole);
        return {
          currentHole,
          utcOffsetMinutes: getUtcOffsetMinutes(flight.teeTime, snapshot.timeZone),
          currentHoleLabel: getHoleLabel(flight, currentHole),
          startHoleLabel: getHoleLabel(flight, flight.startHole),
          isTracked: isTracked(flight),
          estimate: estimate && describeEstimate(estimate, flight),
          playerNames: details[flight.id]?.playerNames ?? [],
          unreadReplyCount: details[flight.id]?.unreadReplyCount ?? 0,
          hasPhone: details[flight.id]?.hasPhone ?? false,
          dispatchedAt: details[flight.id]?.dispatchedAt ?? null,
          // Node.js 20 creates a hidden class per object when new keys follow a leading spread.
          ...flight,
          ...result,
          // A shared result is not recalculated for a new position.
          ...pick(details[flight.id] ?? flight, ['lastFix', 'version']),
        };
      }),
      inferredGroups: [],
      delaySections: dayPace.delaySections.flatMap(
        (section) => describeSection(section, dayPace) ?? [],
      ),
    };
  }
}
