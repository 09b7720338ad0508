import { Injectable } from '@nestjs/common';

import type { Room } from '../realtime/realtime.schemas.ts';
import { RealtimeService } from '../realtime/realtime.service.ts';
import { type FlightAudience, MessagesRepository } from './messages.repository.ts';
import type { Message } from './messages.schemas.ts';

function listStaffRooms({ clubId, eventId }: FlightAudience): Room[] {
  return eventId ? [`club:${clubId}`, `event:${eventId}`] : [`club:${clubId}`];
}

@Injectable()
export class MessagesNotifier {
  constructor(
    private readonly repository: MessagesRepository,
    private readonly realtime: RealtimeService,
  ) {}

  /** Sends each message to its flight's players, the club's staff and the event's organiser. */
  async emitMessages(name: 'message:new' | 'message:ack', messages: Message[]): Promise<void> {
    if (messages.length === 0) return;
    const audiences = await this.repository.listAudiences(messages.map(({ flightId }) => flightId));
    const version = Date.now();
    this.realtime.emitEvents(
      audiences.flatMap((audience) => {
        const rooms: Room[] = [`flight:${audience.flightId}`, ...listStaffRooms(audience)];
        return messages
          .filter((message) => message.flightId === audience.flightId)
          .map((message) => ({ rooms, name, payload: { message, version } }));
      }),
    );
  }

  async emitIntervention(flightId: string): Promise<void> {
    const audiences = await this.repository.listAudiences([flightId]);
    const payload = { flightId, version: Date.now() };
    this.realtime.emitEvent(audiences.flatMap(listStaffRooms), 'intervention:new', payload);
  }
}
