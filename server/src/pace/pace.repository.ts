import type { HoleLog, PaceFlight, TimedPosition, Timestamp } from '@fairpace/domain';
import { Injectable } from '@nestjs/common';
import { and, between, eq, gte, inArray, isNull, lte, not, or, sql } from 'drizzle-orm';
import { groupBy } from 'es-toolkit';

import { Database } from '../database/database.ts';
import { events, flights, holeLogs, suspensions } from '../database/schema/index.ts';
import type { CourseSuspension } from './pace.schemas.ts';
import { IS_DRAFT_FLIGHT } from './pace.sql.ts';

export interface CourseDay {
  courseId: string;
  playDate: string;
}

export interface TimeRange {
  from: Timestamp;
  to: Timestamp;
}

export interface CourseFlight extends PaceFlight {
  eventId: string | null;
  teeTime: Timestamp;
  shotgunLabel: string | null;
  lastFix: TimedPosition | null;
  isPositionUnavailable: boolean;
  version: number;
  holeLogs: HoleLog[];
}

@Injectable()
export class PaceRepository {
  constructor(private readonly database: Database) {}

  async findFlightDay(flightId: string): Promise<CourseDay | undefined> {
    const [day] = await this.database.client
      .select({ courseId: flights.courseId, playDate: flights.playDate })
      .from(flights)
      .where(eq(flights.id, flightId));
    return day;
  }

  async findEventDay(eventId: string): Promise<CourseDay | undefined> {
    const [day] = await this.database.client
      .select({ courseId: events.courseId, playDate: events.date })
      .from(events)
      .where(eq(events.id, eventId));
    return day;
  }

  /**
   * The flights with a tee time in `range`, by tee time, and those of the dates next to `playDate`
   * that are still playing. Flights of a draft event are left out.
   */
  async listFlights({ courseId, playDate }: CourseDay, range: TimeRange): Promise<CourseFlight[]> {
    const flightRows = await this.database.client
      .select({
        id: flights.id,
        eventId: flights.eventId,
        status: flights.status,
        playDate: flights.playDate,
        teeTime: flights.teeTime,
        startHole: flights.startHole,
        holeCount: flights.holeCount,
        shotgunLabel: flights.shotgunLabel,
        lastFix: flights.lastFix,
        isPositionUnavailable: flights.isPositionUnavailable,
        version: flights.version,
      })
      .from(flights)
      .where(
        and(
          eq(flights.courseId, courseId),
          between(flights.playDate, sql`${playDate}::date - 1`, sql`${playDate}::date + 1`),
          or(between(flights.teeTime, range.from, range.to), eq(flights.status, 'playing')),
          not(IS_DRAFT_FLIGHT),
        ),
      )
      .orderBy(flights.teeTime, flights.startHole, flights.id);

    const logRows = await this.listHoleLogs(flightRows.map((flight) => flight.id));
    const logsByFlight = groupBy(logRows, (holeLog) => holeLog.flightId);
    return flightRows.map((flight) => ({ ...flight, holeLogs: logsByFlight[flight.id] ?? [] }));
  }

  /** The suspensions that overlap `range`, oldest first. */
  listSuspensions(courseId: string, range: TimeRange): Promise<CourseSuspension[]> {
    return this.database.client
      .select({
        id: suspensions.id,
        reason: suspensions.reason,
        startedAt: suspensions.startedAt,
        endedAt: suspensions.endedAt,
      })
      .from(suspensions)
      .where(
        and(
          eq(suspensions.courseId, courseId),
          or(isNull(suspensions.endedAt), gte(suspensions.endedAt, range.from)),
          lte(suspensions.startedAt, range.to),
        ),
      )
      .orderBy(suspensions.startedAt);
  }

  private listHoleLogs(flightIds: string[]): Promise<(HoleLog & { flightId: string })[]> {
    return this.database.client
      .select({
        flightId: holeLogs.flightId,
        holeNumber: holeLogs.holeNumber,
        enteredAt: holeLogs.enteredAt,
        leftAt: holeLogs.leftAt,
        parTimeMin: holeLogs.parTimeMin,
        source: holeLogs.source,
        isEstimated: holeLogs.isEstimated,
        breakEndsAt: holeLogs.breakEndsAt,
      })
      .from(holeLogs)
      .where(inArray(holeLogs.flightId, flightIds))
      .orderBy(holeLogs.sequenceIndex);
  }
}
