import { completeCourse } from '@fairpace/domain';
import { Injectable } from '@nestjs/common';
import { LRUCache } from 'lru-cache';

import { ApiError } from '../errors/apiError.ts';
import { CoursesRepository } from './courses.repository.ts';
import type { PublishedCourse } from './courses.schemas.ts';

const MAX_CACHED_COURSES = 1000;

function createNotFoundError(courseId: string): ApiError {
  return new ApiError('not_found', `No published course has id ${courseId}`);
}

@Injectable()
export class CoursesService {
  private readonly cache = new LRUCache<string, PublishedCourse>({ max: MAX_CACHED_COURSES });

  constructor(private readonly repository: CoursesRepository) {}

  /**
   * A course that is published, or was when its flights and events were created. Runs no query
   * when `revision` is the cached one. Callers share the result and must not change it.
   */
  async getPublishedCourse(courseId: string, revision?: number): Promise<PublishedCourse> {
    const cachedCourse = this.cache.get(courseId);
    if (!cachedCourse) return this.loadCourse(courseId);
    const currentRevision = revision ?? (await this.repository.findRevision(courseId));
    return cachedCourse.revision === currentRevision ? cachedCourse : this.loadCourse(courseId);
  }

  /** A course that is published now, and so accepts new flights and events. */
  async getOpenCourse(courseId: string): Promise<PublishedCourse> {
    const course = await this.getPublishedCourse(courseId);
    if (!course.isPublished) throw createNotFoundError(courseId);
    return course;
  }

  private async loadCourse(courseId: string): Promise<PublishedCourse> {
    const storedCourse = await this.repository.findCourse(courseId);
    const completedCourse = storedCourse && completeCourse(storedCourse);
    if (!completedCourse || !(storedCourse.isPublished || storedCourse.isInUse))
      throw createNotFoundError(courseId);
    const course = { ...storedCourse, ...completedCourse };
    this.cache.set(courseId, course);
    return course;
  }
}
