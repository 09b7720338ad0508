import { applyFlightInputs, type Fix, type FlightInput } from '@fairpace/domain';
import { replaceEqualDeep } from '@tanstack/react-query';
import { pickBy, union } from 'es-toolkit';

import type { FixBatchResult, Flight, Message, Suspension } from '@/api/generated';
import { getServerTime } from '@/stores/clockStore';

import type { UserStorage } from '../storage/userStorage';
import { createFlightContext } from './activeRound';
import { applyMessageOperations, mergeMessages } from './messages';
import { type FlightOperation, listFlightInputs, type Operation } from './operations';
import { reconcileRound, replayOutbox, type RoundStore } from './roundStore';
import { applyScoreOperation, mergeSavedEntry, type SavedEntry } from './scores';
import { keepRecentSuspensions, mergeSuspensions } from './suspensions';
import type { CachedRound } from './types';

/** One value for each property of `CachedRound`, so that a fix does not rewrite the course. */
const COLLECTION = 'round';
const MAX_SAVED_ENTRY_COUNT = 100;

export async function readCachedRound(storage: UserStorage): Promise<CachedRound | null> {
  const round = await storage.readValues<CachedRound>(COLLECTION);
  return Object.keys(round).length > 0 ? round : null;
}

function applyInputs(round: CachedRound, inputs: FlightInput[]): Flight {
  const progress = applyFlightInputs(round.flight.progress, inputs, createFlightContext(round));
  return { ...round.flight, progress };
}

/** Caches the server's state of the open round, in the store and on disk. */
export class RoundCache {
  constructor(
    private readonly store: RoundStore,
    private readonly storage: UserStorage,
  ) {}

  openRound(round: CachedRound): Promise<void> {
    replayOutbox(this.store, { round });
    return this.storage.writeValues(COLLECTION, { ...round });
  }

  async closeRound(flightId: string): Promise<void> {
    const { round } = this.store.getState();
    if (round?.flight.id !== flightId) return;
    this.store.setState({ round: null });
    await this.storage.removeValues(COLLECTION, Object.keys(round));
  }

  async updateRound(changes: Partial<CachedRound>): Promise<void> {
    const previous = this.store.getState().round;
    if (!previous) return;
    const round = replaceEqualDeep(previous, { ...previous, ...changes });
    if (round === previous) return;
    // The phone's own progress follows the playing order of the previous starting hole.
    if (round.flight.plan.startHole !== previous.flight.plan.startHole)
      replayOutbox(this.store, { round });
    else reconcileRound(this.store, { round });
    await this.storage.writeValues(
      COLLECTION,
      pickBy(round, (value, name) => value !== previous[name]),
    );
  }

  /** Ignores a response for a flight that is not the open one. */
  async storeResponse(
    flightId: string,
    getChanges: (round: CachedRound) => Partial<CachedRound>,
  ): Promise<void> {
    const { round } = this.store.getState();
    if (round?.flight.id === flightId) await this.updateRound(getChanges(round));
  }

  storeFlight(flight: Flight): Promise<void> {
    // Staff can still read a flight after they were removed from it.
    if (!flight.players.some(({ userId }) => userId === this.store.getState().userId))
      return this.closeRound(flight.id);
    return this.storeResponse(flight.id, (round) => {
      if (flight.version < round.flight.version) return {};
      const suspensions = keepRecentSuspensions(round.flight.suspensions, flight);
      return { flight: { ...flight, suspensions }, syncedAt: getServerTime() };
    });
  }

  storeSuspension(flightId: string, suspension: Suspension): Promise<void> {
    return this.storeResponse(flightId, ({ flight }) => ({
      flight: { ...flight, suspensions: mergeSuspensions(flight.suspensions, [suspension]) },
    }));
  }

  /** Repeats what the server did with `inputs`, for a response that does not return the progress. */
  storeInputs(flightId: string, inputs: FlightInput[]): Promise<void> {
    return this.storeResponse(flightId, (round) => ({ flight: applyInputs(round, inputs) }));
  }

  storeFixResult(flightId: string, fixes: Fix[], result: FixBatchResult): Promise<void> {
    const { deviceRole, version, serverTime, update } = result;
    return this.storeResponse(flightId, (round) => {
      const messages = mergeMessages(round.messages, result.messages);
      if (version < round.flight.version) return { messages };
      // Without `update`, only the position changed, and a standby device's fixes did not count.
      const countedFixes = deviceRole === 'primary' ? fixes : [];
      const flight = update
        ? { ...round.flight, ...update }
        : applyInputs(
            round,
            countedFixes.map((fix) => ({ type: 'fix', ...fix })),
          );
      const suspensions = keepRecentSuspensions(flight.suspensions, result);
      const { pace = flight.pace } = result;
      return {
        messages,
        flight: { ...flight, deviceRole, version, serverTime, suspensions, pace },
        syncedAt: getServerTime(),
      };
    });
  }

  storeMessages(flightId: string, messages: Message[]): Promise<void> {
    return this.storeResponse(flightId, (round) => ({
      messages: mergeMessages(round.messages, messages),
    }));
  }

  storeSuspensionAcknowledgement(
    operation: Operation & { type: 'acknowledge_suspension' },
  ): Promise<void> {
    const { flightId, suspensionId } = operation;
    return this.storeResponse(flightId, (round) => ({
      messages: applyMessageOperations(flightId, round.messages, [operation]),
      acknowledgedSuspensionIds: union(round.acknowledgedSuspensionIds, [suspensionId]),
    }));
  }

  storeAcceptedSkip(operation: FlightOperation): Promise<void> {
    return this.storeResponse(operation.flightId, (round) => ({
      flight: applyInputs(round, listFlightInputs(operation.flightId, [operation])),
      scorecard: {
        ...round.scorecard,
        players: round.scorecard.players.map((card) => applyScoreOperation(card, operation)),
      },
    }));
  }

  storeScoreEntry(flightId: string, savedEntry: SavedEntry): Promise<void> {
    this.store.setState(({ savedEntries }) => ({
      savedEntries: [...savedEntries, savedEntry].slice(-MAX_SAVED_ENTRY_COUNT),
    }));
    return this.storeResponse(flightId, ({ scorecard }) => ({
      scorecard: {
        ...scorecard,
        players: scorecard.players.map((card) => mergeSavedEntry(card, savedEntry)),
      },
    }));
  }
}
