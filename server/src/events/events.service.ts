import { Injectable } from '@nestjs/common';

import { AccessService } from '../access/access.service.ts';
import { generateCode } from '../access/tokens.ts';
import { CoursesService } from '../courses/courses.service.ts';
import { ApiError } from '../errors/apiError.ts';
import { validateTeeSetId } from '../flights/flightPlans.ts';
import { RealtimeService } from '../realtime/realtime.service.ts';
import { EventEditor, requireLiveEvent } from './eventEditor.ts';
import { EventsRepository } from './events.repository.ts';
import type {
  CreateEventRequest,
  EventDetail,
  EventSettings,
  EventStatusRequest,
} from './events.schemas.ts';
import { AssignmentsService } from './flights/assignments.service.ts';
import { EventFlightsService } from './flights/eventFlights.service.ts';
import { LeaderboardService } from './leaderboard/leaderboard.service.ts';

@Injectable()
export class EventsService {
  constructor(
    private readonly repository: EventsRepository,
    private readonly editor: EventEditor,
    private readonly flights: EventFlightsService,
    private readonly assignments: AssignmentsService,
    private readonly leaderboard: LeaderboardService,
    private readonly courses: CoursesService,
    private readonly access: AccessService,
    private readonly realtime: RealtimeService,
  ) {}

  listEvents(userId: string): Promise<EventDetail[]> {
    return this.repository.listOrganisedEvents(userId);
  }

  getEvent(eventId: string): Promise<EventDetail> {
    return this.repository.getEvent(eventId);
  }

  async createEvent(userId: string, request: CreateEventRequest): Promise<EventDetail> {
    const { id, courseId } = request;
    await this.access.requireRole(userId, { type: 'course', id: courseId }, ['organiser', 'admin']);
    validateTeeSetId(await this.courses.getOpenCourse(courseId), request.teeSetId);

    let isStored = false;
    while (!isStored) {
      isStored = await this.repository.insertEvent({
        ...request,
        organiserId: userId,
        code: generateCode(),
      });
    }
    // The id can belong to another organiser's event.
    await this.access.requireRole(userId, { type: 'event', id }, ['event_organiser']);
    this.realtime.syncUserRooms([userId]);
    return this.getEvent(id);
  }

  async updateEvent(eventId: string, settings: EventSettings): Promise<EventDetail> {
    await this.editor.editEvent(eventId, async ({ event, course }) => {
      validateTeeSetId(course, settings.teeSetId);
      const hasChanged = (key: keyof EventSettings): boolean => settings[key] !== event[key];
      if (hasChanged('date')) await this.flights.requireNoPlay(eventId);
      await this.repository.updateEvent(eventId, settings);
      await this.flights.notifyAllFlights(eventId);

      const context = { event: { ...event, ...settings }, course };
      if (hasChanged('date') || hasChanged('teeSetId'))
        await this.flights.applyEventSettings(context);
      if (hasChanged('handicapAllowancePercent') || hasChanged('teeSetId'))
        await this.assignments.recalculateRounds(context);
    });
    return this.getEvent(eventId);
  }

  async setStatus(
    eventId: string,
    { status, acceptIncompleteCards }: EventStatusRequest,
  ): Promise<EventDetail> {
    await this.editor.runLocked(eventId, async (context) => {
      const previousStatus = context.event.status;
      if (status === previousStatus) return;
      if (status === 'closed') {
        requireLiveEvent(context.event);
        if (!acceptIncompleteCards) await this.requireCompleteCards(eventId);
      }
      await this.repository.updateEvent(eventId, {
        status,
        closedAt: status === 'closed' ? Date.now() : null,
      });
      if (previousStatus === 'closed') await this.leaderboard.unfreezeRanks(eventId);
      // The course's pars and ratings can have changed since the draw.
      if (previousStatus === 'draft') await this.assignments.recalculateRounds(context);
      else await this.flights.notifyAllFlights(eventId);
    });
    return this.getEvent(eventId);
  }

  deleteEvent(eventId: string): Promise<void> {
    return this.editor.runLocked(eventId, async (context) => {
      await this.flights.replaceFlights(context, []);
      await this.repository.deleteEvent(eventId);
    });
  }

  private async requireCompleteCards(eventId: string): Promise<void> {
    const { length: cardCount } = await this.leaderboard.listIncompleteCards(eventId);
    if (cardCount === 0) return;
    throw new ApiError(
      'incomplete_cards',
      `Event ${eventId} has ${cardCount} incomplete cards; set acceptIncompleteCards to close it`,
      { cardCount },
    );
  }
}
