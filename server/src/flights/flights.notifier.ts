import { Injectable } from '@nestjs/common';
import { Interval } from '@nestjs/schedule';

import { Database } from '../database/database.ts';
import type { FlightUpdate, Room } from '../realtime/realtime.schemas.ts';
import { RealtimeService } from '../realtime/realtime.service.ts';
import type { FlightState, FlightWrite } from './flightState.ts';

const POSITION_BATCH_INTERVAL_MS = 250;

type UpdatesByRoom = Map<Room, FlightUpdate[]>;

function addUpdate(
  updatesByRoom: UpdatesByRoom,
  state: FlightState,
  isPositionOnly: boolean,
): void {
  const { id: flightId, clubId, courseId, eventId, version } = state;
  const rooms: Room[] = [`club:${clubId}`];
  if (eventId) rooms.push(`event:${eventId}`);
  if (!isPositionOnly) rooms.push(`flight:${flightId}`);

  for (const room of rooms) {
    const updates = updatesByRoom.get(room) ?? [];
    updates.push({ flightId, courseId, version, lastFix: state.progress.lastFix, isPositionOnly });
    updatesByRoom.set(room, updates);
  }
}

@Injectable()
export class FlightsNotifier {
  private pendingPositions: UpdatesByRoom = new Map();

  constructor(
    private readonly database: Database,
    private readonly realtime: RealtimeService,
  ) {}

  /** Tells clients to refetch these flights. */
  notifyChanges(states: readonly FlightState[]): void {
    const updatesByRoom: UpdatesByRoom = new Map();
    for (const state of states) addUpdate(updatesByRoom, state, false);
    this.emitUpdates(updatesByRoom);
  }

  notifyWrites(writes: readonly FlightWrite[]): void {
    const changedStates: FlightState[] = [];
    for (const { before, after } of writes) {
      if (after.changeVersion !== before.changeVersion) changedStates.push(after);
      else if (after.progress.lastFix !== before.progress.lastFix)
        this.database.runAfterCommit(() => addUpdate(this.pendingPositions, after, true));
    }
    this.notifyChanges(changedStates);
  }

  @Interval(POSITION_BATCH_INTERVAL_MS)
  flushPositions(): void {
    this.emitUpdates(this.pendingPositions);
    this.pendingPositions = new Map();
  }

  private emitUpdates(updatesByRoom: UpdatesByRoom): void {
    this.realtime.emitEvents(
      Array.from(updatesByRoom, ([room, flights]) => ({
        rooms: [room],
        name: 'flight:update',
        payload: { flights },
      })),
    );
  }
}
