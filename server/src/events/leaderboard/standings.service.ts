import { eraseNetFigures, MS_PER_MINUTE } from '@fairpace/domain';
import { Injectable } from '@nestjs/common';
import { LRUCache } from 'lru-cache';

import {
  EventVersionsRepository,
  listChangedRoundIds,
} from '../../rounds/eventVersions.repository.ts';
import { ScoreEntriesRepository } from '../../rounds/scores/scoreEntries.repository.ts';
import { EventsRepository } from '../events.repository.ts';
import type { EventDetail } from '../events.schemas.ts';
import { calculateFieldResult, createField, type Field, replaceEntries } from './field.ts';
import { LeaderboardRepository } from './leaderboard.repository.ts';
import { SharedLoader } from './sharedLoader.ts';
import { createStandings, type Standings } from './standings.ts';

const MAX_CACHED_PLAYER_COUNT = 20_000;

/** Limits the age of the one value that changes without the version: the course's name. */
const CACHE_LIFETIME_MS = 5 * MS_PER_MINUTE;

interface CachedStandings {
  version: number;
  field: Field;
  standings: Standings;
}

@Injectable()
export class StandingsService {
  private readonly cache = new LRUCache<string, CachedStandings>({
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
    return this.rankField(await this.readField(await this.events.getEvent(eventId)));
  }

  /** Stores a closed event's result from its cards, and deletes that of any other. The caller locks the event. */
  async updateStoredResult(eventId: string): Promise<void> {
    const event = await this.events.getEvent(eventId);
    if (event.status !== 'closed') return this.repository.deleteResult(eventId);
    await this.repository.upsertResult(eventId, calculateFieldResult(await this.readField(event)));
  }

  /** The caller locks the event. */
  async eraseStoredFigures(event: EventDetail, playerNumber: number): Promise<void> {
    const { result } = await this.readStandings(event.id);
    await this.repository.upsertResult(event.id, eraseNetFigures(result, [playerNumber], event));
  }

  /** The version is read first, so cached standings are never older than their version. */
  private async refreshCache(eventId: string): Promise<Standings> {
    const current = await this.versions.getVersion(eventId);
    const cached = this.cache.get(eventId);
    if (cached?.version === current.version) return cached.standings;

    const roundIds = cached && listChangedRoundIds(current, cached.version);
    const field = roundIds
      ? replaceEntries(cached.field, await this.entries.listScoreValues(roundIds))
      : await this.readField(await this.events.getEvent(eventId));
    const standings = await this.rankField(field);
    this.cache.set(
      eventId,
      { version: current.version, field, standings },
      { noUpdateTTL: Boolean(roundIds) },
    );
    return standings;
  }

  private async readField(event: EventDetail): Promise<Field> {
    const players = await this.repository.listPlayers(event.id);
    const roundIds = players.flatMap(({ roundId }) => roundId ?? []);
    return createField(event, players, await this.entries.listScoreValues(roundIds));
  }

  private async rankField(field: Field): Promise<Standings> {
    const { event, players } = field;
    const storedResult =
      event.status === 'closed' ? await this.repository.findResult(event.id) : undefined;
    return createStandings(event, storedResult ?? calculateFieldResult(field), players);
  }
}
