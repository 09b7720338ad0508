import { findOwnCard, type Timestamp } from '@fairpace/domain';
import { keyBy } from 'es-toolkit';
import { createStore, type StoreApi } from 'zustand';

import type { RoundSummary, Scorecard } from '@/api/generated';

import type { UserStorage } from '../../storage/userStorage';
import type { FlightState } from '../flightStore';
import { createOpenRoundSummary } from './roundSummary';
import { applyScoreOperation } from '../scores';

const COLLECTION = 'archived-rounds';

export interface ArchivedRound {
  summary: RoundSummary;
  scorecard: Scorecard;
  /** By the device's clock, like the time of a query's data. */
  closedAt: Timestamp;
}

/** Null for a round with neither a start nor a score, which the server does not list either. */
function createArchivedRound({
  cachedFlight,
  activeFlight,
  queuedOperations,
}: FlightState): ArchivedRound | null {
  if (!cachedFlight || !activeFlight) return null;
  const operations = queuedOperations.filter(({ flightId }) => flightId === cachedFlight.flight.id);
  const players = cachedFlight.scorecard.players.map((card) =>
    operations.reduce(applyScoreOperation, card),
  );
  const card = findOwnCard(players, activeFlight.roundId);
  if (!card) return null;

  const summary = createOpenRoundSummary(activeFlight, card, undefined);
  if (summary.time === null && summary.totals.thru === 0) return null;
  const hasLeft = operations.some(({ type }) => type === 'leave');
  const flightStatus = summary.flightStatus === 'finished' ? 'finished' : 'abandoned';
  return {
    summary: { ...summary, hasLeft, flightStatus },
    scorecard: { ...cachedFlight.scorecard, players },
    closedAt: Date.now(),
  };
}

/** Keeps each round that closes on this phone, until the server's history includes it. */
export class RoundArchive {
  readonly store: StoreApi<ArchivedRound[]> = createStore<ArchivedRound[]>(() => []);

  constructor(private readonly storage: UserStorage) {}

  async restoreRounds(): Promise<void> {
    const roundsById = await this.storage.readValues<Record<string, ArchivedRound>>(COLLECTION);
    this.store.setState(Object.values(roundsById), true);
  }

  /** A listener of the flight store. */
  async handleFlightChange(state: FlightState, previous: FlightState): Promise<void> {
    if (state.cachedFlight?.flight.id === previous.cachedFlight?.flight.id) return;
    const archivedRound = createArchivedRound(previous);
    if (!archivedRound) return;
    const rounds = keyBy([...this.store.getState(), archivedRound], ({ summary }) => summary.id);
    this.store.setState(Object.values(rounds), true);
    await this.storage.writeValues(COLLECTION, { [archivedRound.summary.id]: archivedRound });
  }

  async removeRounds(roundIds: string[]): Promise<void> {
    if (roundIds.length === 0) return;
    const rounds = this.store.getState().filter(({ summary }) => !roundIds.includes(summary.id));
    this.store.setState(rounds, true);
    await this.storage.removeValues(COLLECTION, roundIds);
  }
}
