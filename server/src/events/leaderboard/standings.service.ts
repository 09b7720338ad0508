import {
  calculateEventResult,
  eraseNetFigures,
  type EventResult,
  listEventHoleNumbers,
  MS_PER_MINUTE,
} from '@fairpace/domain';
import { Injectable } from '@nestjs/common';
import { LRUCache } from 'lru-cache';

import { EventVersionsRepository } from '../../rounds/eventVersions.repository.ts';
import { ScoreEntriesRepository } from '../../rounds/scoreEntries.repository.ts';
import { holdsCard } from '../../rounds/scoreRules.ts';
import { EventsRepository } from '../events.repository.ts';
import type { EventDetail } from '../events.schemas.ts';
import { type FieldPlayer, LeaderboardRepository } from './leaderboard.repository.ts';
import { SharedLoader } from './sharedLoader.ts';
import { createStandings, type Standings } from './standings.ts';

const MAX_CACHED_PLAYER_COUNT = 20_000;

/** Limits the age of the one value that changes without the version: the course's name. */
const CACHE_LIFETIME_MS = 5 * MS_PER_MINUTE;

@Injectable()
export class StandingsService {
  private readonly cache = new LRUCache<string, { version: number; standings: Standings }>({
    maxSize: MAX_CACHED_PLAYER_COUNT,
    sizeCalculation: ({ standings }) => standings.event.participantCount + 1,
    ttl: CACHE_LIFETIME_MS,
  });

  /** All phones of an event refetch at the same moment. */
  private readonly loader = new SharedLoader((eventId) => this.refreshCache(eventId));

  constructor(
    private readonly repository: LeaderboardRepository,
    private readonly events: EventsRepository,
    private readonly entries: ScoreEntriesRepository,
    private readonly versions: EventVersionsRepository,
  ) {}

  /** Calculated once for each version of the event. Not for use inside a transaction. */
  getStandings(eventId: string): Promise<Standings> {
    return this.loader.loadValue(eventId);
  }

  /** Bypasses the cache, so it sees the enclosing transaction's writes. */
  async readStandings(eventId: string): Promise<Standings> {
    const event = await this.events.getEvent(eventId);
    const players = await this.repository.listPlayers(eventId);
    const storedResult =
      event.status === 'closed' ? await this.repository.findResult(eventId) : undefined;
    return createStandings(
      event,
      storedResult ?? (await this.calculateResult(event, players)),
      players,
    );
  }

  /** Stores a closed event's result from its cards, and deletes that of any other. The caller locks the event. */
  async updateStoredResult(eventId: string): Promise<void> {
    const event = await this.events.getEvent(eventId);
    if (event.status !== 'closed') return this.repository.deleteResult(eventId);
    await this.repository.upsertResult(
      eventId,
      await this.calculateResult(event, await this.repository.listPlayers(eventId)),
    );
  }

  /** The caller locks the event. */
  async eraseStoredFigures(event: EventDetail, playerNumber: number): Promise<void> {
    const { result } = await this.readStandings(event.id);
    await this.repository.upsertResult(event.id, eraseNetFigures(result, [playerNumber], event));
  }

  /** The version is read first, so cached standings are never older than their version. */
  private async refreshCache(eventId: string): Promise<Standings> {
    const version = await this.versions.getVersion(eventId);
    const cached = this.cache.get(eventId);
    if (cached?.version === version) return cached.standings;
    const standings = await this.readStandings(eventId);
    this.cache.set(eventId, { version, standings });
    return standings;
  }

  private async calculateResult(event: EventDetail, players: FieldPlayer[]): Promise<EventResult> {
    const entriesByRoundId = await this.entries.listScoreValues(
      players.flatMap(({ roundId }) => roundId ?? []),
    );
    const eventPlayers = players.map((player) => {
      const { roundId, holes, playingHandicap, courseHandicap } = player;
      const card =
        roundId && holes && holdsCard(player)
          ? { holes, playingHandicap, courseHandicap, entries: entriesByRoundId.get(roundId) ?? [] }
          : null;
      return { card, ...player };
    });
    return calculateEventResult(eventPlayers, {
      ...event,
      holeNumbers: listEventHoleNumbers(event),
    });
  }
}
