import { Injectable } from '@nestjs/common';

import {
  type CourseChange,
  DomainEvents,
  type FlightChange,
} from '../domainEvents/domainEvents.ts';
import { RealtimeGateway } from './realtime.gateway.ts';
import type { FlightUpdate, Room } from './realtime.schemas.ts';

/** Tells this process's sockets of the changes to flights and courses. */
@Injectable()
export class ChangeNotifier {
  constructor(
    events: DomainEvents,
    private readonly gateway: RealtimeGateway,
  ) {
    events.subscribe('flights.changed', (changes) => this.emitFlightUpdates(changes, false));
    events.subscribe('flights.moved', (changes) => this.emitFlightUpdates(changes, true));
    events.subscribe('course.changed', (change) => this.emitCourseUpdate(change));
  }

  private emitFlightUpdates(changes: FlightChange[], isPositionOnly: boolean): void {
    const updatesByRoom = new Map<Room, FlightUpdate[]>();
    for (const { clubId, eventId, ...update } of changes) {
      const rooms: Room[] = [`club:${clubId}`];
      if (eventId) rooms.push(`event:${eventId}`);
      if (!isPositionOnly) rooms.push(`flight:${update.flightId}`);
      for (const room of rooms) {
        const updates = updatesByRoom.get(room) ?? [];
        updates.push({ isPositionOnly, ...update });
        updatesByRoom.set(room, updates);
      }
    }
    for (const [room, flights] of updatesByRoom)
      this.gateway.emitLocally([{ rooms: [room], name: 'flight:update', payload: { flights } }]);
  }

  private emitCourseUpdate({ clubId, eventIds = [], ...update }: CourseChange): void {
    const rooms: Room[] = [`club:${clubId}`, ...eventIds.map((id): Room => `event:${id}`)];
    if (update.change !== 'sighting') rooms.push(`course:${update.courseId}`);
    this.gateway.emitLocally([
      { rooms, name: 'course:update', payload: { ...update, version: Date.now() } },
    ]);
  }
}
