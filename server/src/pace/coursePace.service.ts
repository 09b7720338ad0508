import {
  calculateCoursePace,
  type CoursePace,
  MS_PER_SECOND,
  type Timestamp,
} from '@fairpace/domain';
import { Injectable } from '@nestjs/common';
import { LRUCache } from 'lru-cache';

import { Database } from '../database/database.ts';
import { DomainEvents } from '../domainEvents/domainEvents.ts';
import {
  type CourseFlight,
  CourseSnapshotsService,
  type DaySnapshot,
  type FlightScope,
} from './courseSnapshots.service.ts';

/** Bounds the age of a result, also when the event of another process's change was lost. */
export const MAX_PACE_AGE_MS = 30 * MS_PER_SECOND;
const MAX_CACHED_RESULTS = 2000;

export interface DayPace extends CoursePace<CourseFlight> {
  snapshot: DaySnapshot;
}

interface Calculation {
  result: Promise<DayPace>;
  startedAt: Timestamp;
  /** The number of changes, on any course, that preceded the calculation. */
  changeCount: number;
}

/** Runs the pace model once per change of a course. Callers share the result and must not change it. */
@Injectable()
export class CoursePaceService {
  private readonly calculations = new LRUCache<string, Calculation>({
    max: MAX_CACHED_RESULTS,
    ttl: 2 * MAX_PACE_AGE_MS,
    ttlAutopurge: true,
  });
  private readonly lastChangeByCourseId = new Map<string, number>();
  private changeCount = 0;

  constructor(
    private readonly database: Database,
    private readonly snapshots: CourseSnapshotsService,
    events: DomainEvents,
  ) {
    events.subscribe('flights.changed', (changes) => {
      for (const { courseId } of changes) this.recordChange(courseId);
    });
    events.subscribe('course.changed', ({ courseId }) => this.recordChange(courseId));
  }

  /** Today, without the flights that ended over an hour ago. Its cost does not grow over the day. */
  getLivePace(courseId: string): Promise<DayPace> {
    return this.getPace(courseId, undefined, 'live');
  }

  /** The date defaults to today. */
  getDayPace(courseId: string, date?: string): Promise<DayPace> {
    return this.getPace(courseId, date, 'day');
  }

  private async getPace(
    courseId: string,
    date: string | undefined,
    scope: FlightScope,
  ): Promise<DayPace> {
    const calculatePace = async (): Promise<DayPace> => {
      const snapshot = await this.snapshots.loadSnapshot(courseId, date, scope);
      return { snapshot, ...calculateCoursePace(snapshot) };
    };
    // A transaction must see its own writes, and nobody else may.
    if (this.database.isInTransaction) return calculatePace();

    const key = [courseId, date, scope].join();
    const cached = this.calculations.get(key);
    if (cached && (await this.isCurrent(cached))) return cached.result;

    // Another request can have replaced `cached` meanwhile.
    const replacement = this.calculations.get(key);
    if (replacement && replacement !== cached) return replacement.result;
    const result = calculatePace();
    this.calculations.set(key, { result, startedAt: Date.now(), changeCount: this.changeCount });
    return result;
  }

  private async isCurrent({ result, startedAt, changeCount }: Calculation): Promise<boolean> {
    if (Math.abs(Date.now() - startedAt) >= MAX_PACE_AGE_MS) return false;
    return result.then(
      ({ snapshot }) =>
        snapshot.courseIds.every((id) => (this.lastChangeByCourseId.get(id) ?? 0) <= changeCount),
      () => false,
    );
  }

  private recordChange(courseId: string): void {
    this.changeCount += 1;
    this.lastChangeByCourseId.set(courseId, this.changeCount);
  }
}
