import type { HoleLog, PaceFlight, TimedPosition, Timestamp } from '@fairpace/domain';
import { Injectable } from '@nestjs/common';
import { and, between, eq, gt, gte, isNull, lte, not, or, sql } from 'drizzle-orm';
import { LRUCache } from 'lru-cache';

import { matchAnyValue } from '../database/conditions.ts';
import { Database } from '../database/database.ts';
import { toJsonObject } from '../database/jsonRows.ts';
import { events, flights, suspensions } from '../database/schema/index.ts';
import { CACHED_HOLE_LOG_FIELDS, HoleLogsCache } from './holeLogs.cache.ts';
import { countUnreadReplies } from '../database/unreadReplies.sql.ts';
import type { CourseSuspension } from './pace.schemas.ts';
import { BOOKING, IS_DRAFT_FLIGHT, PLACEMENT, PLAYER_IDS } from './pace.sql.ts';

export interface CourseDay {
  courseId: string;
  playDate: string;
}

interface FlightDay extends CourseDay {
  playerIds: string[];
}

export interface TimeRange {
  from: Timestamp;
  to: Timestamp;
}

export interface FlightRow extends Omit<PaceFlight, 'course'> {
  courseId: string;
  eventId: string | null;
  shotgunLabel: string | null;
  lastFix: TimedPosition | null;
  isPositionUnavailable: boolean;
  version: number;
  holeLogs: HoleLog[];
}

const MAX_CACHED_LISTS = 2000;

const COURSE_ID = sql.placeholder('courseId');
const PLAY_DATE = sql`${sql.placeholder('playDate')}::date`;
const RANGE_START = sql.param(sql.placeholder('from'), flights.teeTime);
const FINISHED_FROM = sql.param(sql.placeholder('finishedFrom'), flights.finishedAt);
const RANGE_END = sql.param(sql.placeholder('to'), flights.teeTime);

const FLIGHT_WITHOUT_HOLE_LOGS = toJsonObject({
  id: flights.id,
  courseId: flights.courseId,
  eventId: flights.eventId,
  placement: PLACEMENT,
  isRemoved: sql<boolean>`${flights.removalReason} is not null`,
  booking: BOOKING,
  closedHoleNumbers: flights.closedHoleNumbers,
  status: flights.status,
  playDate: flights.playDate,
  teeTime: flights.teeTime,
  startHole: flights.startHole,
  holeCount: flights.holeCount,
  shotgunLabel: flights.shotgunLabel,
  lastFix: flights.lastFix,
  isPositionUnavailable: flights.isPositionUnavailable,
  version: flights.version,
});

@Injectable()
export class PaceRepository {
  /** The ids of each list's previous result, whose hole logs can be cached. */
  private readonly flightIdsByList = new LRUCache<string, string[]>({ max: MAX_CACHED_LISTS });

  constructor(
    private readonly database: Database,
    private readonly holeLogs: HoleLogsCache,
  ) {}

  async findFlightDay(flightId: string): Promise<FlightDay | undefined> {
    const [row] = await this.database.runPreparedQuery(
      'select_flight_day',
      { flightId },
      (client) =>
        client
          .select({
            day: toJsonObject({
              courseId: flights.courseId,
              playDate: flights.playDate,
              playerIds: PLAYER_IDS,
            }),
          })
          .from(flights)
          .where(eq(flights.id, sql.placeholder('flightId'))),
    );
    return row?.day;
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
   * that are still playing. Flights of a draft event are left out, and so are those that finished
   * before `finishedFrom` and have no unread reply.
   */
  async listFlights(
    courseIds: string[],
    playDate: string,
    range: TimeRange & { finishedFrom: Timestamp },
  ): Promise<FlightRow[]> {
    const key = [courseIds, playDate, range.finishedFrom === 0].join();
    const results = await this.holeLogs.readThrough(
      this.flightIdsByList.get(key) ?? [],
      (cachedTags) =>
        this.database.runPreparedQuery(
          'select_course_flights',
          { courseIds, playDate, cachedTags, ...range },
          (client) =>
            client
              .select({
                ...CACHED_HOLE_LOG_FIELDS,
                flight: FLIGHT_WITHOUT_HOLE_LOGS,
              })
              .from(flights)
              .where(
                and(
                  matchAnyValue(flights.courseId, 'courseIds'),
                  between(flights.playDate, sql`${PLAY_DATE} - 1`, sql`${PLAY_DATE} + 1`),
                  or(
                    between(flights.teeTime, RANGE_START, RANGE_END),
                    eq(flights.status, 'playing'),
                  ),
                  or(
                    isNull(flights.finishedAt),
                    gte(flights.finishedAt, FINISHED_FROM),
                    gt(countUnreadReplies(flights.id), 0),
                  ),
                  not(IS_DRAFT_FLIGHT),
                ),
              )
              .orderBy(flights.teeTime, flights.startHole, flights.id),
        ),
    );
    this.flightIdsByList.set(
      key,
      results.map(({ row }) => row.flightId),
    );
    return results.map(({ row, holeLogs }) => ({ holeLogs, ...row.flight }));
  }

  /** The suspensions that overlap `range`, oldest first. */
  listSuspensions(courseId: string, range: TimeRange): Promise<CourseSuspension[]> {
    return this.database.runPreparedQuery(
      'select_course_suspensions',
      { courseId, ...range },
      (client) =>
        client
          .select({
            id: suspensions.id,
            reason: suspensions.reason,
            startedAt: suspensions.startedAt,
            endedAt: suspensions.endedAt,
          })
          .from(suspensions)
          .where(
            and(
              eq(suspensions.courseId, COURSE_ID),
              or(isNull(suspensions.endedAt), gte(suspensions.endedAt, RANGE_START)),
              lte(suspensions.startedAt, RANGE_END),
            ),
          )
          .orderBy(suspensions.startedAt),
    );
  }
}
