import { calculateCoursePace, type CoursePace } from '@fairpace/domain';
import { Injectable } from '@nestjs/common';

import {
  type CourseFlight,
  CourseSnapshotsService,
  type DaySnapshot,
} from './courseSnapshots.service.ts';

export interface DayPace extends CoursePace<CourseFlight> {
  snapshot: DaySnapshot;
}

/** The one place where the pace model runs for a request. */
@Injectable()
export class CoursePaceService {
  constructor(private readonly snapshots: CourseSnapshotsService) {}

  /** The date defaults to today. */
  async getCoursePace(courseId: string, date?: string): Promise<DayPace> {
    const snapshot = await this.snapshots.loadSnapshot(courseId, date);
    return { ...calculateCoursePace(snapshot), snapshot };
  }
}
