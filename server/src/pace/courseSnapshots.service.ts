import {
  type CourseSnapshot,
  type PlayingHole,
  type HoleHistory,
  MS_PER_DAY,
  MS_PER_HOUR,
  type PaceCourse,
  type PaceHole,
} from '@fairpace/domain';
import { Injectable } from '@nestjs/common';
import { pick } from 'es-toolkit';
import { LRUCache } from 'lru-cache';
import { DateTime } from 'luxon';

import type { PublishedCourse } from '../courses/courses.schemas.ts';
import { CoursesService } from '../courses/courses.service.ts';
import { getLocalDate } from '../courses/localTime.ts';
import { HoleHistoryRepository } from './holeHistory.repository.ts';
import { type FlightRow, PaceRepository, type TimeRange } from './pace.repository.ts';
import type { CourseSuspension } from './pace.schemas.ts';
import { SightingsRepository } from './sightings.repository.ts';

/** Flights that tee off this close to midnight can share the course with those of the other date. */
const MAX_ROUND_DURATION_MS = 8 * MS_PER_HOUR;
/** A finished flight matters for this long to the waiting of those behind it. */
const LIVE_AFTER_FINISH_MS = MS_PER_HOUR;
const MAX_CACHED_COURSES = 1000;
const HISTORY_TTL_MS = MS_PER_HOUR;

/** Cached, because Luxon's zone lookups are slow. */
const teeTimeRanges = new LRUCache<string, TimeRange>({ max: MAX_CACHED_COURSES });

export type FlightScope = 'day' | 'live';

interface LabelledCourse extends PaceCourse {
  holes: (PaceHole & Pick<PlayingHole, 'label' | 'centreLine'>)[];
}

export interface CourseFlight extends FlightRow {
  course: LabelledCourse;
}

export interface DaySnapshot extends CourseSnapshot<CourseFlight> {
  suspensions: CourseSuspension[];
  /** The requested course and those that share a nine with it. */
  courseIds: string[];
  timeZone: string;
  playDate: string;
  today: string;
}

export function isOnCourseToday(flight: CourseFlight, { today }: DaySnapshot): boolean {
  return flight.playDate === today || flight.status === 'playing';
}

function getTeeTimeRange(playDate: string, timeZone: string): TimeRange {
  const key = `${playDate} ${timeZone}`;
  const cachedRange = teeTimeRanges.get(key);
  if (cachedRange) return cachedRange;
  const dayStart = DateTime.fromISO(playDate, { zone: timeZone });
  const range = {
    from: dayStart.toMillis() - MAX_ROUND_DURATION_MS,
    to: dayStart.endOf('day').toMillis() + MAX_ROUND_DURATION_MS,
  };
  teeTimeRanges.set(key, range);
  return range;
}

function createPaceCourse(
  { holes, teeIntervalMin, halfwayBreak }: PublishedCourse,
  histories: ReadonlyMap<string, HoleHistory>,
): LabelledCourse {
  return {
    holes: holes.map((hole) => ({
      history: histories.get(hole.id) ?? null,
      ...pick(hole, ['id', 'number', 'label', 'par', 'parTimeMin', 'centreLine']),
    })),
    teeIntervalMin,
    halfwayBreak,
  };
}

@Injectable()
export class CourseSnapshotsService {
  private readonly historyCache = new LRUCache<
    string,
    Map<string, HoleHistory>,
    { courseIds: string[]; playDate: string }
  >({
    max: MAX_CACHED_COURSES,
    ttl: HISTORY_TTL_MS,
    // An entry that is evicted while it loads must still answer the requests that wait for it.
    ignoreFetchAbort: true,
    fetchMethod: (_key, _staleValue, { context }) =>
      this.holeHistory.getHoleHistories(context.courseIds, context.playDate),
  });

  constructor(
    private readonly repository: PaceRepository,
    private readonly holeHistory: HoleHistoryRepository,
    private readonly sightings: SightingsRepository,
    private readonly courses: CoursesService,
  ) {}

  /**
   * The input of the pace rules for one date at a course and those that share a nine with it. The
   * date defaults to today.
   */
  async loadSnapshot(
    courseId: string,
    date?: string,
    scope: FlightScope = 'day',
  ): Promise<DaySnapshot> {
    const linkedCourses = await this.courses.listLinkedCourses(courseId);
    const courseIds = linkedCourses.map(({ id }) => id);
    const timeZone = linkedCourses.find(({ id }) => id === courseId)?.timeZone ?? 'UTC';
    const now = Date.now();
    const today = getLocalDate(now, timeZone);
    const playDate = date ?? today;
    const range = getTeeTimeRange(playDate, timeZone);

    const liveRange =
      scope === 'live'
        ? {
            from: now - MAX_ROUND_DURATION_MS,
            to: range.to,
            finishedFrom: now - LIVE_AFTER_FINISH_MS,
          }
        : null;

    const histories = await this.historyCache.forceFetch(courseIds.join(), {
      context: { courseIds, playDate: today },
    });
    const coursesById = new Map(
      linkedCourses.map((course) => [course.id, createPaceCourse(course, histories)]),
    );
    const rows = await this.repository.listFlights(
      courseIds,
      playDate,
      liveRange ?? { ...range, finishedFrom: 0 },
    );
    const flights = rows.flatMap((row) => {
      const course = coursesById.get(row.courseId);
      return course ? { course, ...row } : [];
    });
    const sightings = await this.sightings.listSightings(courseIds, range);
    // A flight that an overnight suspension interrupts plays outside `range`.
    const suspensions = await this.repository.listSuspensions(courseId, {
      from: range.from - MS_PER_DAY,
      to: range.to + MS_PER_DAY,
    });
    return { flights, sightings, suspensions, now, courseIds, timeZone, playDate, today };
  }
}
