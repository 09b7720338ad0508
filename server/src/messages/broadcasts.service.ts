import { Injectable } from '@nestjs/common';

import { Database } from '../database/database.ts';
import { LiveFlightsService } from '../pace/liveFlights.service.ts';
import type { LiveFlights } from '../pace/pace.schemas.ts';
import { BroadcastsRepository } from './broadcasts.repository.ts';
import type { BroadcastRequest, BroadcastResult } from './broadcasts.schemas.ts';
import type { NewMessage } from './messages.repository.ts';
import { MessagesService } from './messages.service.ts';

/** Staff address a course, and an organiser an event. */
export type BroadcastScope = { courseId: string } | { eventId: string };

interface Broadcast {
  id: string;
  scope: BroadcastScope;
  fromUserId: string;
}

export type MessageContent = Pick<NewMessage, 'flightId' | 'body' | 'template'>;

/** A broadcast is not aimed at one flight's pace, so it records no intervention. */
@Injectable()
export class BroadcastsService {
  constructor(
    private readonly database: Database,
    private readonly repository: BroadcastsRepository,
    private readonly messages: MessagesService,
    private readonly liveFlights: LiveFlightsService,
  ) {}

  /**
   * Every flight of an event, or today's flights that can still be on a course. That includes one
   * abandoned during play, which may only have lost its signal.
   */
  async getRecipients(scope: BroadcastScope): Promise<LiveFlights> {
    if ('eventId' in scope) return this.liveFlights.getEventFlights(scope.eventId);
    const overview = await this.liveFlights.getCourseFlights(scope.courseId, 'live');
    const flights = overview.flights.filter(({ status, holeLogs }) =>
      status === 'abandoned' ? holeLogs.length > 0 : status !== 'finished',
    );
    return { ...overview, flights };
  }

  async sendBroadcast(
    scope: BroadcastScope,
    fromUserId: string,
    request: BroadcastRequest,
  ): Promise<BroadcastResult> {
    const { flights } = await this.getRecipients(scope);
    const flightsWithPhone = flights.filter(({ hasPhone }) => hasPhone);
    // The others get it too, for a player who joins later, but nobody reads it now.
    await this.sendToFlights(scope, fromUserId, request, flights);
    return { flightCount: flightsWithPhone.length };
  }

  /** For a caller that already has the result of `getRecipients`. */
  sendToFlights(
    scope: BroadcastScope,
    fromUserId: string,
    { id, ...content }: BroadcastRequest & { template?: string },
    flights: { id: string }[],
  ): Promise<BroadcastResult> {
    return this.sendBroadcastOnce({ id, scope, fromUserId }, () =>
      flights.map((flight) => ({ ...content, flightId: flight.id })),
    );
  }

  /** Runs `createContents`, with its side effects, only for an `id` that is new. */
  sendBroadcastOnce(
    { id, scope, fromUserId }: Broadcast,
    createContents: () => MessageContent[] | Promise<MessageContent[]>,
  ): Promise<BroadcastResult> {
    return this.database.runInTransaction(async () => {
      if (!(await this.repository.insertBroadcast(id))) return this.repository.getResult(id);

      const contents = await createContents();
      const senderRole = 'eventId' in scope ? 'organiser' : 'marshal';
      const sentAt = Date.now();
      await this.messages.sendMessages(
        contents.map((content) => ({
          ...content,
          broadcastId: id,
          fromUserId,
          senderRole,
          sentAt,
        })),
      );
      const result = { flightCount: contents.length };
      await this.repository.updateResult(id, result);
      return result;
    });
  }
}
