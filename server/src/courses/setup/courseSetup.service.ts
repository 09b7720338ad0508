import { listLinkedCourses } from '@fairpace/domain';
import { Injectable } from '@nestjs/common';
import { isEqual } from 'es-toolkit';

import { Database } from '../../database/database.ts';
import { ApiError } from '../../errors/apiError.ts';
import { CardHistoryRepository } from '../cardHistory.repository.ts';
import {
  requireCompatibleChange,
  requirePublishable,
  requireRevision,
  requireSameHoles,
} from './courseChangeRules.ts';
import { CourseChanges } from '../courseChanges.ts';
import { CourseNotifier } from '../courseNotifier.ts';
import {
  CoursesRepository,
  type NewCourse,
  type SetupOptions,
  type StoredSetup,
  WITHOUT_MAP_AREAS,
} from '../courses.repository.ts';
import type {
  CourseSetup,
  CreateCourseRequest,
  ParTimesRequest,
  SaveCourseRequest,
} from '../courseSetup.schemas.ts';
import { FlagPlacement } from '../state/flagPlacement.ts';
import { LayoutService } from '../layout/layout.service.ts';
import { getLocalDate } from '../localTime.ts';

type SetupChange = Partial<Pick<CourseSetup, 'course' | 'isPublished'>>;

@Injectable()
export class CourseSetupService {
  constructor(
    private readonly database: Database,
    private readonly repository: CoursesRepository,
    private readonly layout: LayoutService,
    private readonly flagPlacement: FlagPlacement,
    private readonly cardHistory: CardHistoryRepository,
    private readonly changes: CourseChanges,
    private readonly notifier: CourseNotifier,
  ) {}

  async getSetup(courseId: string, options?: SetupOptions): Promise<StoredSetup> {
    const setup = await this.repository.findSetup(courseId, options);
    if (!setup) throw new ApiError('not_found', `No course has id ${courseId}`);
    return setup;
  }

  /** Runs `work` in a transaction in which no one else can change the course. */
  runWithLock<Result>(
    courseId: string,
    work: (setup: StoredSetup) => Promise<Result>,
    options?: SetupOptions,
  ): Promise<Result> {
    return this.database.runInTransaction(async () => {
      await this.repository.lockCourse(courseId);
      return work(await this.getSetup(courseId, options));
    });
  }

  async createCourse(clubId: string, { id, course }: CreateCourseRequest): Promise<CourseSetup> {
    await this.insertCourse({ ...course, id, clubId, isPublished: false });
    const setup = await this.getSetup(id);
    if (setup.clubId !== clubId)
      throw new ApiError('forbidden', `id ${id} belongs to a course of another club`);
    this.notifier.emitUpdate(setup, 'setup');
    return setup;
  }

  /** Does nothing when a course with this id exists. */
  insertCourse(course: NewCourse): Promise<void> {
    return this.database.runInTransaction(async () => {
      await this.repository.lockClub(course.clubId);
      if (!(await this.repository.insertCourse(course))) return;
      await this.reviseCourses(await this.layout.saveHoles(course, course));
    });
  }

  saveCourse(courseId: string, { revision, course }: SaveCourseRequest): Promise<CourseSetup> {
    return this.runWithLock(courseId, (setup) =>
      // A request without the optional settings keeps them.
      this.applyChange(
        setup,
        { course: { parTimeFactors: setup.course.parTimeFactors, ...course } },
        revision,
      ),
    );
  }

  publishCourse(courseId: string, revision: number): Promise<CourseSetup> {
    return this.runWithLock(courseId, (setup) =>
      this.applyChange(setup, { isPublished: true }, revision),
    );
  }

  /** Existing flights and events carry on; new ones are refused. */
  unpublishCourse(courseId: string): Promise<CourseSetup> {
    return this.runWithLock(courseId, (setup) => this.applyChange(setup, { isPublished: false }));
  }

  async updateParTimes(courseId: string, { parTimes }: ParTimesRequest): Promise<void> {
    await this.runWithLock(courseId, (setup) => {
      const holes = [...setup.course.holes];
      for (const { holeNumber, parTimeMin } of parTimes) {
        const hole = holes[holeNumber - 1];
        if (!hole)
          throw new ApiError('invalid_input', `Course ${courseId} has no holeNumber ${holeNumber}`);
        holes[holeNumber - 1] = { ...hole, parTimeMin };
      }
      return this.applyChange(setup, { course: { ...setup.course, holes } });
    });
  }

  deleteCourse(courseId: string): Promise<void> {
    return this.runWithLock(courseId, async (setup) => {
      if (setup.isPublished || setup.isInUse)
        throw new ApiError(
          'course_not_deletable',
          `Course ${courseId} is published, or has flights or events`,
        );
      await this.repository.deleteCourse(courseId);
      await this.layout.deleteUnusedNines(setup.clubId);
      this.notifier.emitUpdate(setup, 'setup');
    });
  }

  /**
   * Gives a new revision to the course whose hole conditions have changed, and to those that share
   * a nine with it. The caller holds the club's lock.
   */
  async reviseConditions(setup: CourseSetup): Promise<void> {
    const clubCourses = await this.repository.listClubCourses(setup.id);
    const courseIds = listLinkedCourses(clubCourses, setup.id).map(({ id }) => id);
    await this.repository.incrementRevisions(courseIds);
    for (const id of courseIds)
      await this.completeChange(
        id === setup.id ? setup : await this.getSetup(id, WITHOUT_MAP_AREAS),
      );
  }

  /**
   * Gives a new revision to courses whose physical holes have changed. Throws when that leaves a
   * playable one incomplete. The caller holds the club's lock.
   */
  private async reviseCourses(courseIds: string[]): Promise<void> {
    await this.repository.incrementRevisions(courseIds);
    for (const courseId of courseIds) {
      const setup = await this.getSetup(courseId);
      if (setup.isPublished || setup.isInUse)
        requirePublishable(setup.course, `${setup.course.name}: `);
      await this.completeChange(setup);
    }
  }

  private async applyChange(
    before: StoredSetup,
    change: SetupChange,
    expectedRevision = before.revision,
  ): Promise<CourseSetup> {
    // A request that is repeated after a lost response has a stale revision, but changes nothing.
    const course = { nines: before.course.nines, ...(change.course ?? before.course) };
    if (isEqual(before, { ...before, ...change, course })) return before;
    requireRevision(before, expectedRevision);

    const after = { ...before, ...change, revision: before.revision + 1 };
    const today = getLocalDate(Date.now(), before.course.timeZone);
    const bookings = await this.repository.listBookings(before.id, today);
    requireCompatibleChange(before.course, after.course, bookings);
    if (after.isPublished || after.isInUse) requirePublishable(after.course);

    await this.cardHistory.keepReplacedCards(before, after.course);
    await this.repository.updateSettings(after);
    const saved = change.course ? await this.saveHoles(before, after) : after;
    requireSameHoles(before, saved, bookings);
    await this.completeChange(saved);
    return saved;
  }

  private async saveHoles(before: StoredSetup, after: CourseSetup): Promise<CourseSetup> {
    await this.reviseCourses(await this.layout.saveHoles(after, after.course, before.course));
    return this.getSetup(after.id);
  }

  private async completeChange(setup: CourseSetup): Promise<void> {
    await this.flagPlacement.deleteFlagsOffGreens(setup);
    if (setup.isPublished || setup.isInUse) await this.changes.publishChange(setup.id);
    this.notifier.emitUpdate(setup, 'setup');
  }
}
