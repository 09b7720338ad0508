import { pickCourseCards } from '@fairpace/domain';
import { Injectable, type OnModuleInit } from '@nestjs/common';

import { CourseChanges } from '../courses/courseChanges.ts';
import { EventEditor } from './eventEditor.ts';
import { EventsRepository } from './events.repository.ts';
import { AssignmentsService } from './flights/assignments.service.ts';
import { EventFlightsService } from './flights/eventFlights.service.ts';

/** Gives an event its course's corrections until play starts. From then on, its cards are fixed. */
@Injectable()
export class EventCardsUpdater implements OnModuleInit {
  constructor(
    private readonly courseChanges: CourseChanges,
    private readonly events: EventsRepository,
    private readonly editor: EventEditor,
    private readonly flights: EventFlightsService,
    private readonly assignments: AssignmentsService,
  ) {}

  onModuleInit(): void {
    this.courseChanges.subscribe(async (courseId) => {
      for (const eventId of await this.events.listUnstartedIds(courseId))
        await this.updateCards(eventId);
    });
  }

  private updateCards(eventId: string): Promise<void> {
    return this.editor.runLocked(eventId, async (context) => {
      if (context.event.status === 'closed' || (await this.flights.hasPlayStarted(eventId))) return;
      const cards = pickCourseCards(context.course);
      if (context.event.status === 'live') await this.events.updateEvent(eventId, { cards });
      await this.assignments.recalculateRounds({ ...context, cards });
    });
  }
}
