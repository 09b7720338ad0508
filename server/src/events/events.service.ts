import { Injectable } from '@nestjs/common';

import { AccessService } from '../access/access.service.ts';
import { generateCode } from '../access/tokens.ts';
import { CoursesService } from '../courses/courses.service.ts';
import { Database } from '../database/database.ts';
import { ApiError } from '../errors/apiError.ts';
import { RealtimeService } from '../realtime/realtime.service.ts';
import { SponsorsService } from '../sponsors/sponsors.service.ts';
import { EventEditor, requireLiveEvent } from './eventEditor.ts';
import { EventsRepository } from './events.repository.ts';
import {
  type CreateEventRequest,
  type DuplicateEventRequest,
  type EventDetail,
  type EventListQuery,
  type EventSettings,
  eventSettingsSchema,
  type EventStatusRequest,
} from './events.schemas.ts';
import { validateEventSettings } from './eventSettingsChecks.ts';
import { AssignmentsService } from './flights/assignments.service.ts';
import { EventFlightsService } from './flights/eventFlights.service.ts';
import { LeaderboardService } from './leaderboard/leaderboard.service.ts';
import { StandingsService } from './leaderboard/standings.service.ts';
import { requireTeamSizes } from './state/participantChecks.ts';
import { ParticipantsService } from './participants/participants.service.ts';

@Injectable()
export class EventsService {
  constructor(
    private readonly database: Database,
    private readonly repository: EventsRepository,
    private readonly editor: EventEditor,
    private readonly flights: EventFlightsService,
    private readonly assignments: AssignmentsService,
    private readonly leaderboard: LeaderboardService,
    private readonly standings: StandingsService,
    private readonly participants: ParticipantsService,
    private readonly sponsors: SponsorsService,
    private readonly courses: CoursesService,
    private readonly access: AccessService,
    private readonly realtime: RealtimeService,
  ) {}

  listEvents(userId: string, query: EventListQuery): Promise<EventDetail[]> {
    return this.repository.listManagedEvents(userId, query);
  }

  getEvent(eventId: string): Promise<EventDetail> {
    return this.repository.getEvent(eventId);
  }

  async createEvent(userId: string, request: CreateEventRequest): Promise<EventDetail> {
    const { id, courseId } = request;
    await this.access.requireRole(userId, { type: 'course', id: courseId }, ['organiser', 'admin']);
    validateEventSettings(await this.courses.getOpenCourse(courseId), request);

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
    this.realtime.syncUserRooms([userId, ...(await this.repository.listAdminIds(courseId))]);
    return this.getEvent(id);
  }

  /** A draft with the settings of `sourceId`, which `userId` organises. */
  async duplicateEvent(
    userId: string,
    sourceId: string,
    { includesParticipants, includesSponsors, ...values }: DuplicateEventRequest,
  ): Promise<EventDetail> {
    await this.database.runInTransaction(async () => {
      const source = await this.getEvent(sourceId);
      const copy = await this.createEvent(userId, {
        ...eventSettingsSchema.parse(source),
        courseId: source.courseId,
        ...values,
      });
      // A repeated request finds the participants of the first.
      if (includesParticipants && copy.participantCount === 0)
        await this.participants.copyParticipants(sourceId, copy.id);
      if (includesSponsors) await this.sponsors.copyEventSponsors(sourceId, copy.id);
    });
    return this.getEvent(values.id);
  }

  async updateEvent(eventId: string, settings: EventSettings): Promise<EventDetail> {
    await this.editor.editEvent(eventId, async ({ event, course }) => {
      validateEventSettings(course, { ...event, ...settings });
      const hasChanged = (...keys: (keyof EventSettings)[]): boolean =>
        keys.some((key) => key in settings && settings[key] !== event[key]);
      if (hasChanged('date', 'holeSelection')) await this.flights.requireNoPlay(eventId);
      requireTeamSizes(await this.participants.listParticipants(eventId), settings.format);

      await this.repository.updateEvent(eventId, settings);
      await this.flights.notifyAllFlights(eventId);
      const context = await this.editor.readContext(eventId);
      if (hasChanged('date', 'teeSetId', 'holeSelection'))
        await this.flights.applyEventSettings(context);
      if (hasChanged('handicapAllowancePercent', 'teeSetId', 'format', 'holeSelection'))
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
        ...(previousStatus === 'draft' && { cards: context.cards }),
      });
      await this.standings.updateStoredResult(eventId);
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
