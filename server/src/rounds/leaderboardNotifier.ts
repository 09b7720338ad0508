import { MS_PER_SECOND } from '@fairpace/domain';
import { Injectable, type OnModuleDestroy } from '@nestjs/common';

import { Database } from '../database/database.ts';
import type { Room } from '../realtime/realtime.schemas.ts';
import { RealtimeService } from '../realtime/realtime.service.ts';
import { EventVersionsRepository } from './eventVersions.repository.ts';

/** Every phone in the event refetches the ranking on each update, so updates are coalesced. */
const PLAYER_UPDATE_DELAY_MS = 3 * MS_PER_SECOND;

@Injectable()
export class LeaderboardNotifier implements OnModuleDestroy {
  private readonly timersByEventId = new Map<string, NodeJS.Timeout>();

  constructor(
    private readonly database: Database,
    private readonly versions: EventVersionsRepository,
    private readonly realtime: RealtimeService,
  ) {}

  /**
   * Outdates the cached standings. After commit, emits `leaderboard:update` to the organiser at once
   * and to the players later. `roundId` is set when only that round's scores changed.
   */
  async notifyChange(eventId: string, roundId: string | null = null): Promise<void> {
    await this.versions.incrementVersion(eventId, roundId);
    this.emitUpdate(eventId, `event:${eventId}`, roundId !== null);
    this.database.runAfterCommit(() => this.schedulePlayerUpdate(eventId));
  }

  onModuleDestroy(): void {
    for (const timer of this.timersByEventId.values()) clearTimeout(timer);
  }

  private schedulePlayerUpdate(eventId: string): void {
    if (this.timersByEventId.has(eventId)) return;
    const timer = setTimeout(() => {
      this.timersByEventId.delete(eventId);
      this.emitUpdate(eventId, `event-players:${eventId}`, false);
    }, PLAYER_UPDATE_DELAY_MS);
    this.timersByEventId.set(eventId, timer.unref());
  }

  private emitUpdate(eventId: string, room: Room, isScoreOnly: boolean): void {
    this.realtime.emitEvent([room], 'leaderboard:update', {
      eventId,
      isScoreOnly,
      version: Date.now(),
    });
  }
}
