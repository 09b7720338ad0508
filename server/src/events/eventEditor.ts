import { type CourseCards, pickCourseCards } from '@fairpace/domain';
import { Injectable } from '@nestjs/common';

import { unionBy } from 'es-toolkit';
import type { PublishedCourse } from '../courses/courses.schemas.ts';
import { CoursesService } from '../courses/courses.service.ts';
import { Database } from '../database/database.ts';
import { ApiError } from '../errors/apiError.ts';
import { LeaderboardNotifier } from '../rounds/leaderboardNotifier.ts';
import { EventsRepository } from './events.repository.ts';
import type { EventDetail } from './events.schemas.ts';

export interface EventContext {
  event: EventDetail;
  course: PublishedCourse;
  /** The same for all players: the event's copy, or the course's while it has none. */
  cards: CourseCards;
}

export function requireLiveEvent({ id, status }: EventDetail): void {
  if (status !== 'live')
    throw new ApiError('event_not_live', `Event ${id} has status ${status}`, { status });
}

/** Runs the changes to one event, its participants and its flights one at a time. */
@Injectable()
export class EventEditor {
  constructor(
    private readonly database: Database,
    private readonly events: EventsRepository,
    private readonly courses: CoursesService,
    private readonly leaderboardNotifier: LeaderboardNotifier,
  ) {}

  async readContext(eventId: string): Promise<EventContext> {
    const event = await this.events.getEvent(eventId);
    const course = await this.courses.getPublishedCourse(event.courseId);
    const cards = (await this.events.findCards(eventId)) ?? pickCourseCards(course);
    // A tee set that was added after the copy can still be chosen.
    const teeSets = unionBy(cards.teeSets, course.teeSets, ({ id }) => id);
    return { event, course, cards: { ...cards, teeSets } };
  }

  /** Runs `work` in a transaction that locks the event, then emits `leaderboard:update`. */
  runLocked<Result>(
    eventId: string,
    work: (context: EventContext) => Promise<Result>,
  ): Promise<Result> {
    return this.database.runInTransaction(async () => {
      await this.events.lockEvent(eventId);
      const result = await work(await this.readContext(eventId));
      await this.leaderboardNotifier.notifyChange(eventId);
      return result;
    });
  }

  /** Like `runLocked`, but refuses a closed event. */
  editEvent<Result>(
    eventId: string,
    work: (context: EventContext) => Promise<Result>,
  ): Promise<Result> {
    return this.runLocked(eventId, (context) => {
      if (context.event.status === 'closed')
        throw new ApiError('event_read_only', `Event ${eventId} is closed; reopen it to change it`);
      return work(context);
    });
  }
}
