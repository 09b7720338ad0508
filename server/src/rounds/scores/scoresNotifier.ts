import type { ScoreChanges } from '@fairpace/domain';
import { Injectable } from '@nestjs/common';
import { uniq } from 'es-toolkit';

import { RealtimeService } from '../../realtime/realtime.service.ts';
import { LeaderboardNotifier } from '../leaderboardNotifier.ts';
import type { CardFlight } from '../rounds.repository.ts';
import type { StoredScoreEntry } from './scoreEntries.repository.ts';
import { scoreEntrySchema } from '../../payloads/scoreEntry.schemas.ts';

/** No ranking or contest counts putts or penalties, and recalculating a large field is costly. */
function affectsStandings({ strokes, fairway, contestMeters }: ScoreChanges): boolean {
  return strokes !== undefined || fairway !== undefined || contestMeters !== undefined;
}

@Injectable()
export class ScoresNotifier {
  constructor(
    private readonly realtime: RealtimeService,
    private readonly leaderboard: LeaderboardNotifier,
  ) {}

  /** Sends a player's edit to the flight, which saves each phone a download of the whole card. */
  async notifyEdit(
    { id: flightId, event }: CardFlight,
    entry: StoredScoreEntry,
    changes: ScoreChanges,
  ): Promise<void> {
    this.realtime.emitEvent([`flight:${flightId}`], 'scorecard:update', {
      flightId,
      savedEntry: { roundId: entry.roundId, entry: scoreEntrySchema.parse(entry) },
      version: Date.now(),
    });
    if (event && affectsStandings(changes))
      await this.leaderboard.notifyChange(event.id, entry.roundId);
  }

  notifyFlight({ id, event }: CardFlight): Promise<void> {
    return this.notifyChanges([id], event ? [event.id] : []);
  }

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
