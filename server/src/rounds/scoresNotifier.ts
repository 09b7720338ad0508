import { Injectable } from '@nestjs/common';
import { uniq } from 'es-toolkit';

import { RealtimeService } from '../realtime/realtime.service.ts';
import { LeaderboardNotifier } from './leaderboardNotifier.ts';

@Injectable()
export class ScoresNotifier {
  constructor(
    private readonly realtime: RealtimeService,
    private readonly leaderboard: LeaderboardNotifier,
  ) {}

  /** Tells clients to refetch these flights' scorecards and these events' leaderboards. */
  async notifyChanges(flightIds: string[], eventIds: string[]): Promise<void> {
    this.realtime.emitEvents(
      uniq(flightIds).map((flightId) => ({
        rooms: [`flight:${flightId}`],
        name: 'scorecard:update',
        payload: { flightId, version: Date.now() },
      })),
    );
    for (const eventId of uniq(eventIds)) await this.leaderboard.notifyChange(eventId);
  }
}
