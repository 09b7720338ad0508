import { hasDutyEnded, isNearCourse, MS_PER_MINUTE, type Timestamp } from '@fairpace/domain';
import { Injectable } from '@nestjs/common';
import { Cron, CronExpression } from '@nestjs/schedule';
import { LRUCache } from 'lru-cache';

import type { PublishedCourse } from '../courses/courses.schemas.ts';
import { CoursesService } from '../courses/courses.service.ts';
import { RealtimeService } from '../realtime/realtime.service.ts';
import { DutiesRepository } from './duties.repository.ts';
import type { DutyReport, StaffOnDuty } from './duty.schemas.ts';

const MAX_CACHED_COURSES = 1000;
const COURSE_CACHE_LIFETIME_MS = 5 * MS_PER_MINUTE;

/** A duty covers the whole club of the course on which it starts. */
@Injectable()
export class DutiesService {
  /** A report needs only the club and the rough area of its holes, which an edit hardly changes. */
  private readonly linkedCourses = new LRUCache<string, PublishedCourse[]>({
    max: MAX_CACHED_COURSES,
    ttl: COURSE_CACHE_LIFETIME_MS,
    ignoreFetchAbort: true,
    fetchMethod: (courseId) => this.courses.listLinkedCourses(courseId),
  });

  constructor(
    private readonly repository: DutiesRepository,
    private readonly courses: CoursesService,
    private readonly realtime: RealtimeService,
  ) {}

  listStaffOnDuty(clubId: string): Promise<StaffOnDuty[]> {
    return this.repository.listStaffOnDuty(clubId);
  }

  async startDuty(courseId: string, userId: string): Promise<void> {
    const { clubId } = await this.courses.getPublishedCourse(courseId);
    const now = Date.now();
    await this.repository.saveDuty({
      userId,
      clubId,
      startedAt: now,
      reportedAt: now,
      offCourseSince: null,
      position: null,
    });
    this.announceChange(clubId);
  }

  async endDuty(courseId: string, userId: string, endedAt?: Timestamp): Promise<void> {
    const { clubId } = await this.courses.getPublishedCourse(courseId);
    await this.repository.deleteDuties([userId], endedAt);
    this.announceChange(clubId);
  }

  eraseDuty(userId: string): Promise<void> {
    return this.repository.deleteDuties([userId]);
  }

  /** Returns the club of the duty, or null when the user is not on duty there any more. */
  async recordReport(
    courseId: string,
    userId: string,
    { position, isOffCourse }: DutyReport,
  ): Promise<string | null> {
    const linkedCourses = await this.linkedCourses.forceFetch(courseId);
    const [course] = linkedCourses;
    const duty = course && (await this.repository.findDuty(userId, course.clubId));
    if (!duty) return null;

    const now = Date.now();
    const updated = { ...duty, reportedAt: now };
    if (position && linkedCourses.some(({ holes }) => isNearCourse(position, holes))) {
      updated.position = { ...position, at: now };
      updated.offCourseSince = null;
    } else if (position || isOffCourse) {
      updated.position = null;
      updated.offCourseSince ??= now;
    }

    if (hasDutyEnded(updated, now)) {
      await this.endDuty(courseId, userId);
      return null;
    }
    await this.repository.updateDuty(updated);
    return duty.clubId;
  }

  /** For phones that stopped reporting. */
  @Cron(CronExpression.EVERY_5_MINUTES)
  async deleteEndedDuties(): Promise<void> {
    const endedDuties = (await this.repository.listDuties()).filter((duty) =>
      hasDutyEnded(duty, Date.now()),
    );
    await this.repository.deleteDuties(endedDuties.map(({ userId }) => userId));
  }

  private announceChange(clubId: string): void {
    this.realtime.emitEvent([`club:${clubId}`], 'marshalling:update', { version: Date.now() });
  }
}
