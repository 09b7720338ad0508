import { completeCourse, listLinkedCourses } from '@fairpace/domain';
import { Injectable } from '@nestjs/common';
import { omit } from 'es-toolkit';
import { LRUCache } from 'lru-cache';

import { Database } from '../database/database.ts';
import { ApiError } from '../errors/apiError.ts';
import { ConditionsRepository } from './state/conditions.repository.ts';
import {
  type ClubCourse,
  CoursesRepository,
  type SetupOptions,
  WITHOUT_MAP_AREAS,
} from './courses.repository.ts';
import { courseSchema, type CourseWithMap, type PublishedCourse } from './courses.schemas.ts';

const MAX_CACHED_COURSES = 1000;
/** About 30 courses. The players of a flight or an event fetch their course within minutes. */
const MAX_CACHED_JSON_LENGTH = 10_000_000;

export function createCourseNotFoundError(courseId: string): ApiError {
  return new ApiError('not_found', `No published course has id ${courseId}`);
}

@Injectable()
export class CoursesService {
  private readonly cache = new LRUCache<string, PublishedCourse>({ max: MAX_CACHED_COURSES });
  /** The course that each open transaction loaded last. It enters `cache` at the commit. */
  private readonly uncommittedCourses = new WeakMap<object, PublishedCourse>();
  private readonly jsonCache = new LRUCache<string, string>({
    maxSize: MAX_CACHED_JSON_LENGTH,
    sizeCalculation: (json) => json.length,
  });

  constructor(
    private readonly repository: CoursesRepository,
    private readonly conditions: ConditionsRepository,
    private readonly database: Database,
  ) {}

  /**
   * A course that is published, or was when its flights and events were created. Runs no query
   * when `revision` is the cached one. Callers share the result and must not change it.
   */
  async getPublishedCourse(courseId: string, revision?: number): Promise<PublishedCourse> {
    const cachedCourse = this.findCachedCourse(courseId);
    if (!cachedCourse) return this.refreshCache(courseId);
    const currentRevision = revision ?? (await this.repository.findRevision(courseId));
    return cachedCourse.revision === currentRevision ? cachedCourse : this.refreshCache(courseId);
  }

  /** Every course of the club that owns `courseId`, drafts included. */
  listClubCourses(courseId: string): Promise<ClubCourse[]> {
    return this.repository.listClubCourses(courseId);
  }

  /** The course, and the playable courses that share a nine with it, directly or through another. */
  async listLinkedCourses(courseId: string): Promise<PublishedCourse[]> {
    const clubCourses = await this.repository.listClubCourses(courseId);
    const linkedCourses = listLinkedCourses(
      clubCourses.filter(({ isPlayable }) => isPlayable),
      courseId,
    );
    if (linkedCourses.length === 0) throw createCourseNotFoundError(courseId);
    return Promise.all(
      linkedCourses.map(({ id, revision }) => this.getPublishedCourse(id, revision)),
    );
  }

  /** A course that is published now, and so accepts new flights and events. */
  async getOpenCourse(courseId: string): Promise<PublishedCourse> {
    const course = await this.getPublishedCourse(courseId);
    if (!course.isPublished) throw createCourseNotFoundError(courseId);
    return course;
  }

  /** The JSON text of a published course with its fairways and hazards, as `courseSchema` declares it. */
  async getCourseJson(courseId: string): Promise<string> {
    const cachedJson = this.jsonCache.get(
      `${courseId} ${await this.repository.findRevision(courseId)}`,
    );
    if (cachedJson) return cachedJson;

    const course = await this.loadCourse(courseId, { includeMapAreas: true });
    const json = JSON.stringify(courseSchema.parse(course));
    this.jsonCache.set(`${courseId} ${course.revision}`, json);
    return json;
  }

  private findCachedCourse(courseId: string): PublishedCourse | undefined {
    const { transactionKey } = this.database;
    const uncommittedCourse = transactionKey && this.uncommittedCourses.get(transactionKey);
    return uncommittedCourse?.id === courseId ? uncommittedCourse : this.cache.get(courseId);
  }

  private async refreshCache(courseId: string): Promise<PublishedCourse> {
    const { holes, ...settings } = await this.loadCourse(courseId, WITHOUT_MAP_AREAS);
    const course = {
      ...omit(settings, ['scenery']),
      holes: holes.map((hole) => omit(hole, ['fairways', 'hazards'])),
    };
    // A transaction that is rolled back would leave a revision that a later edit reuses.
    this.database.runAfterCommit(() => this.cache.set(courseId, course));
    const { transactionKey } = this.database;
    if (transactionKey) this.uncommittedCourses.set(transactionKey, course);
    return course;
  }

  private async loadCourse(courseId: string, options: SetupOptions): Promise<CourseWithMap> {
    const setup = await this.repository.findSetup(courseId, options);
    const completedCourse = setup && completeCourse(setup.course, setup.holeIds);
    if (!completedCourse || !(setup.isPublished || setup.isInUse))
      throw createCourseNotFoundError(courseId);
    return {
      ...omit(setup, ['course', 'isInUse', 'holeIds']),
      ...completedCourse,
      nines: setup.course.nines,
      conditions: await this.conditions.listConditions(setup.holeIds),
    };
  }
}
