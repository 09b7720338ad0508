import {
  type DelaySuspect,
  EPISODE_TIMEOUT_MS,
  formatHoleName,
  getCurrentHoleNumber,
  listDelaySuspects,
  MS_PER_MINUTE,
  recordSuspect,
} from '@fairpace/domain';
import { Injectable } from '@nestjs/common';
import { Cron, CronExpression } from '@nestjs/schedule';
import { LRUCache } from 'lru-cache';

import { Database } from '../database/database.ts';
import { JobRunner } from '../jobs/jobRunner.ts';
import { CoursePaceService, type DayPace } from '../pace/coursePace.service.ts';
import { describeSection, getHoleLabel } from '../pace/liveGroups.ts';
import { RealtimeService } from '../realtime/realtime.service.ts';
import { EpisodesRepository } from './episodes.repository.ts';
import { formatFlightLabel } from './flightLabel.ts';

/** Consoles and phones on duty request their alerts at least once a minute. */
const WATCH_TIMEOUT_MS = 15 * MS_PER_MINUTE;

function describeSuspect({ type, groupIds: [id] }: DelaySuspect, dayPace: DayPace): string {
  const flightResult =
    type === 'slow_flight' && dayPace.flights.find(({ flight }) => flight.id === id);
  if (flightResult) {
    const { flight, estimate } = flightResult;
    const holeNumber = getCurrentHoleNumber(estimate?.holes ?? flight.holeLogs, flight.startHole);
    const label = formatFlightLabel({ ...flight, flightId: flight.id }, dayPace.snapshot);
    return `The ${label} flight, on ${formatHoleName(getHoleLabel(flight, holeNumber))}`;
  }
  const section = dayPace.delaySections.find((candidate) => candidate.id === id);
  const firstHole = section && describeSection(section, dayPace)?.holes[0];
  return `${firstHole ? `From ${formatHoleName(firstHole.label)}. ` : ''}The slow group is not known yet`;
}

/** Turns the pace model's causes, which come and go, into episodes that alert once. */
@Injectable()
export class EpisodesService {
  private readonly watchedClubs = new LRUCache<string, true>({
    ttl: WATCH_TIMEOUT_MS,
    ttlAutopurge: true,
  });

  constructor(
    private readonly database: Database,
    private readonly repository: EpisodesRepository,
    private readonly coursePace: CoursePaceService,
    private readonly realtime: RealtimeService,
    private readonly jobs: JobRunner,
  ) {}

  /** A process follows only the clubs whose staff request alerts from it. */
  watchClub(clubId: string): void {
    this.watchedClubs.set(clubId, true);
  }

  /** Safe on every process: a second run in the same minute continues the same episodes. */
  @Cron(CronExpression.EVERY_MINUTE, { waitForCompletion: true })
  async updateEpisodes(): Promise<void> {
    const courses = await this.repository.listCoursesInPlay();
    const watchedCourses = courses.filter(({ clubId }) => this.watchedClubs.has(clubId));
    await this.jobs.processItems(watchedCourses, ({ courseId, clubId }) =>
      this.updateCourseEpisodes(courseId, clubId),
    );
  }

  private async updateCourseEpisodes(courseId: string, clubId: string): Promise<void> {
    const dayPace = await this.coursePace.getLivePace(courseId);
    const suspects = listDelaySuspects(dayPace);
    if (suspects.length === 0) return;

    await this.database.runInTransaction(async () => {
      const now = Date.now();
      const storedEpisodes = await this.repository.lockEpisodes(clubId, now - EPISODE_TIMEOUT_MS);
      for (const suspect of suspects) {
        const episode = recordSuspect(storedEpisodes, suspect, now);
        const isNewAlert = episode.alertedAt === now;
        const description = describeSuspect(suspect, dayPace);
        await this.repository.saveEpisode({
          courseId,
          description,
          ...episode,
          ...(isNewAlert && { description }),
        });
        if (isNewAlert)
          this.realtime.emitEvent([`club:${clubId}`], 'marshalling:update', { version: now });
      }
    });
  }
}
