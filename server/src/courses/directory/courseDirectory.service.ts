import { MS_PER_DAY } from '@fairpace/domain';
import { Injectable } from '@nestjs/common';

import {
  CourseDirectoryRepository,
  type LocalTimeField,
  type SearchTerm,
  type VisibleCourse,
} from './courseDirectory.repository.ts';
import type { CourseSearchResult, CourseSummary } from '../courses.schemas.ts';
import { CoursesService, createCourseNotFoundError } from '../courses.service.ts';
import { getLocalDate, getUtcOffsetMinutes, listClockChanges } from '../localTime.ts';
import { listSearchTerms } from '../searchText.ts';

const PAST_CLOCK_RANGE_MS = 366 * MS_PER_DAY;
const FUTURE_CLOCK_RANGE_MS = 60 * MS_PER_DAY;

function getLocalTime(timeZone: string): Pick<CourseSummary, LocalTimeField> {
  const now = Date.now();
  return {
    today: getLocalDate(now, timeZone),
    utcOffsetMinutes: getUtcOffsetMinutes(now, timeZone),
    clockChanges: listClockChanges(
      now - PAST_CLOCK_RANGE_MS,
      now + FUTURE_CLOCK_RANGE_MS,
      timeZone,
    ),
  };
}

/** Finds the courses that a user may see. */
@Injectable()
export class CourseDirectoryService {
  constructor(
    private readonly repository: CourseDirectoryRepository,
    private readonly courses: CoursesService,
  ) {}

  async searchCourses(userId: string, search = ''): Promise<CourseSearchResult[]> {
    const terms = await this.createSearchTerms(search);
    const courses = await this.repository.searchPublishedCourses(userId, terms);
    return courses.map((course) => ({ ...course, ...getLocalTime(course.timeZone) }));
  }

  async listClubCourses(clubId: string): Promise<CourseSummary[]> {
    const courses = await this.repository.listClubCourses(clubId);
    return courses.map((course) => ({ ...course, ...getLocalTime(course.timeZone) }));
  }

  async getCourseJson(courseId: string, userId: string): Promise<string> {
    await this.requireVisibleCourse(courseId, userId);
    return this.courses.getCourseJson(courseId);
  }

  async requireVisibleCourse(courseId: string, userId: string): Promise<VisibleCourse> {
    const course = await this.repository.findVisibleCourse(courseId, userId);
    if (!course) throw createCourseNotFoundError(courseId);
    return course;
  }

  /** A course such as "Red / White" is known by its club's name. */
  private async createSearchTerms(search: string): Promise<SearchTerm[]> {
    const texts = listSearchTerms(search);
    const clubs = (texts.length > 0 ? await this.repository.listClubs() : []).map(
      ({ id, name }) => ({ id, searchText: listSearchTerms(name).join(' ') }),
    );
    return texts.map((text) => ({
      text,
      clubIds: clubs.filter(({ searchText }) => searchText.includes(text)).map(({ id }) => id),
    }));
  }
}
