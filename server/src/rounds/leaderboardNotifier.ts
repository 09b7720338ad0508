import { MS_PER_SECOND } from '@fairpace/domain';
import { Injectable, type OnModuleDestroy } from '@nestjs/common';

import { Database } from '../database/database.ts';
import type { Room } from '../realtime/realtime.schemas.ts';
import { RealtimeService } from '../realtime/realtime.service.ts';
import { EventVersionsRepository } from './eventVersions.repository.ts';
import { RoundsRepository } from './rounds.repository.ts';

/** Every phone in the event refetches the ranking on each update, so updates are coalesced. */
const FLIGHT_UPDATE_DELAY_MS = 3 * MS_PER_SECOND;

interface PendingUpdate {
  rooms: Room[];
  timer: NodeJS.Timeout;
}

@Injectable()
export class LeaderboardNotifier implements OnModuleDestroy {
  private readonly pendingUpdatesByEventId = new Map<string, PendingUpdate>();

  constructor(
    private readonly database: Database,
    private readonly repository: RoundsRepository,
    private readonly versions: EventVersionsRepository,
    private readonly realtime: RealtimeService,
  ) {}

  /**
   * Outdates the cached standings. After commit, emits `leaderboard:update` to the organiser at once
   * and to the flights later. `roundId` is set when only that round's scores changed.
   */
  async notifyChange(eventId: string, roundId: string | null = null): Promise<void> {
    const flightIds = await this.repository.listEventFlightIds(eventId);
    await this.versions.incrementVersion(eventId, roundId);
    this.emitUpdate(eventId, [`event:${eventId}`], roundId !== null);
    if (flightIds.length > 0)
      this.database.runAfterCommit(() => this.scheduleFlightUpdate(eventId, flightIds));
  }

  onModuleDestroy(): void {
    for (const { timer } of this.pendingUpdatesByEventId.values()) clearTimeout(timer);
  }

  private scheduleFlightUpdate(eventId: string, flightIds: string[]): void {
    const rooms = flightIds.map((flightId): Room => `flight:${flightId}`);
    const timer =
      this.pendingUpdatesByEventId.get(eventId)?.timer ??
      setTimeout(() => this.flushFlightUpdate(eventId), FLIGHT_UPDATE_DELAY_MS).unref();
    this.pendingUpdatesByEventId.set(eventId, { rooms, timer });
  }

  private flushFlightUpdate(eventId: string): void {
    const update = this.pendingUpdatesByEventId.get(eventId);
    this.pendingUpdatesByEventId.delete(eventId);
    if (update) this.emitUpdate(eventId, update.rooms);
  }

  private emitUpdate(eventId: string, rooms: Room[], isScoreOnly = false): void {
    this.realtime.emitEvent(rooms, 'leaderboard:update', {
      eventId,
      isScoreOnly,
      version: Date.now(),
    });
  }
}
