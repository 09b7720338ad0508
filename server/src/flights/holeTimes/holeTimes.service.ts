import { calculateHoleTimes, MS_PER_DAY, MS_PER_HOUR, MS_PER_MINUTE } from '@fairpace/domain';
import { Injectable } from '@nestjs/common';
import { Cron, CronExpression } from '@nestjs/schedule';
import { shuffle } from 'es-toolkit';

import { CourseChanges } from '../../courses/courseChanges.ts';
import { Database } from '../../database/database.ts';
import { JobRunner } from '../../jobs/jobRunner.ts';
import { CourseSnapshotsService } from '../../pace/courseSnapshots.service.ts';
import { HoleTimesRepository } from './holeTimes.repository.ts';
import type { CourseDay } from '../../pace/pace.repository.ts';

const INTERVAL_MINUTES = 10;

/**
 * Abandonment changes the waiting of the flight behind but rewrites no hole log, so the day is
 * recalculated for this long after the abandoned flight entered its last hole.
 */
const ABANDONMENT_WINDOW_MS = 2 * MS_PER_HOUR;

/** Late inputs can cause the recalculation of a day for this long. */
const RECALCULATION_WINDOW_MS = 2 * MS_PER_DAY;

/** Stores the elapsed and waiting minutes of closed hole logs, for statistics and the forecast. */
@Injectable()
export class HoleTimesService {
  constructor(
    private readonly database: Database,
    private readonly repository: HoleTimesRepository,
    private readonly snapshots: CourseSnapshotsService,
    private readonly jobs: JobRunner,
    courseChanges: CourseChanges,
  ) {
    courseChanges.subscribe((courseId) =>
      repository.finalizeHoleTimes(courseId, Date.now() - RECALCULATION_WINDOW_MS),
    );
  }

  /** Each course has its own minute of the interval, so that the work does not come at once. */
  @Cron(CronExpression.EVERY_MINUTE, { waitForCompletion: true })
  storeDueHoleTimes(): Promise<void> {
    const minute = Math.floor(Date.now() / MS_PER_MINUTE);
    return this.storeHoleTimes(
      (courseId) => (Number.parseInt(courseId.slice(0, 8), 16) + minute) % INTERVAL_MINUTES === 0,
    );
  }

  /** All processes run this at the same time. Each takes the days in its own order, so they share them. */
  async storeHoleTimes(isCourseDue: (courseId: string) => boolean = () => true): Promise<void> {
    const abandonedSince = Date.now() - ABANDONMENT_WINDOW_MS;
    const outdatedDays = await this.repository.listOutdatedDays(abandonedSince);
    const days = shuffle(outdatedDays.filter(({ courseId }) => isCourseDue(courseId)));
    await this.jobs.processItems(days, (day) =>
      this.database.runInTransaction(async () => {
        await this.repository.lockCourse(day.courseId);
        const [outdatedDay] = await this.repository.listOutdatedDays(abandonedSince, day);
        if (outdatedDay) await this.recalculateDay(outdatedDay);
      }),
    );
  }

  /** The whole day, because a log that arrives late changes the waiting of the flight behind. */
  private async recalculateDay({ courseId, playDate }: CourseDay): Promise<void> {
    const snapshot = await this.snapshots.loadSnapshot(courseId, playDate);
    const closedLogs = calculateHoleTimes(snapshot)
      // The snapshot can lack the flights ahead of another date's flights.
      .filter(({ flight }) => flight.playDate === playDate)
      .flatMap(({ flight, holeLogs }) => holeLogs.map((log) => ({ flightId: flight.id, ...log })))
      .filter(({ leftAt }) => leftAt !== null);
    await this.repository.updateHoleTimes(closedLogs);
  }
}
