import {
  countPhysicalHoles,
  type CourseSnapshot,
  MS_PER_DAY,
  MS_PER_HOUR,
  type PaceCourse,
} from '@fairpace/domain';
import { Injectable } from '@nestjs/common';
import { LRUCache } from 'lru-cache';
import { DateTime } from 'luxon';

import type { PublishedCourse } from '../courses/courses.schemas.ts';
import { CoursesService } from '../courses/courses.service.ts';
import { getLocalDate } from '../courses/localTime.ts';
import {
  type CourseDay,
  type CourseFlight,
  PaceRepository,
  type TimeRange,
} from './pace.repository.ts';
import type { CourseSuspension } from './pace.schemas.ts';
import { PlayingTimesRepository } from './playingTimes.repository.ts';

/** Flights that tee off this close to midnight can share the course with those of the other date. */
const MAX_ROUND_DURATION_MS = 8 * MS_PER_HOUR;
const MAX_CACHED_COURSES = 1000;
const PLAYING_TIMES_TTL_MS = MS_PER_HOUR;

export interface DaySnapshot extends CourseSnapshot<CourseFlight> {
  suspensions: CourseSuspension[];
  timeZone: string;
  playDate: string;
  today: string;
}

export function isOnCourseToday(flight: CourseFlight, { today }: DaySnapshot): boolean {
  return flight.playDate === today || flight.status === 'playing';
}

function getTeeTimeRange(playDate: string, timeZone: string): TimeRange {
  const dayStart = DateTime.fromISO(playDate, { zone: timeZone });
  return {
    from: dayStart.toMillis() - MAX_ROUND_DURATION_MS,
    to: dayStart.endOf('day').toMillis() + MAX_ROUND_DURATION_MS,
  };
}

@Injectable()
export class CourseSnapshotsService {
  private readonly playingMinutesCache = new LRUCache<string, Map<number, number>, CourseDay>({
    max: MAX_CACHED_COURSES,
    ttl: PLAYING_TIMES_TTL_MS,
    // An entry that is evicted while it loads must still answer the requests that wait for it.
    ignoreFetchAbort: true,
    fetchMethod: (_courseId, _staleValue, { context }) =>
      this.playingTimes.getMeanPlayingMinutes(context),
  });

  constructor(
    private readonly repository: PaceRepository,
    private readonly playingTimes: PlayingTimesRepository,
    private readonly courses: CoursesService,
  ) {}

  /** The input of the pace rules for one date at a course. The date defaults to today. */
  async loadSnapshot(courseId: string, date?: string): Promise<DaySnapshot> {
    const publishedCourse = await this.courses.getPublishedCourse(courseId);
    const { timeZone } = publishedCourse;
    const now = Date.now();
    const today = getLocalDate(now, timeZone);
    const playDate = date ?? today;
    const range = getTeeTimeRange(playDate, timeZone);

    const course = await this.getPaceCourse(publishedCourse, today);
    const flights = await this.repository.listFlights({ courseId, playDate }, range);
    // A flight that an overnight suspension interrupts plays outside `range`.
    const suspensions = await this.repository.listSuspensions(courseId, {
      from: range.from - MS_PER_DAY,
      to: range.to + MS_PER_DAY,
    });
    return { course, flights, suspensions, now, timeZone, playDate, today };
  }

  private async getPaceCourse(course: PublishedCourse, today: string): Promise<PaceCourse> {
    const playingMinutes = await this.playingMinutesCache.forceFetch(course.id, {
      context: { courseId: course.id, playDate: today },
    });
    return {
      holes: course.holes.map(({ number, par, parTimeMin }) => ({
        number,
        par,
        playingMinutes: playingMinutes.get(number) ?? parTimeMin,
      })),
      physicalHoleCount: countPhysicalHoles(course.holes),
      teeIntervalMin: course.teeIntervalMin,
      halfwayBreak: course.halfwayBreak,
    };
  }
}
