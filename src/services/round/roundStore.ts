import {
  applyFlightInput,
  applyFlightInputs,
  createFlightProgress,
  type Fix,
  type FlightProgress,
} from '@fairpace/domain';
import { replaceEqualDeep } from '@tanstack/react-query';
import { difference } from 'es-toolkit';
import { createStore, type StoreApi } from 'zustand';

import { type ActiveRound, createActiveRound, createFlightContext } from './activeRound';
import { type DeadLetter, listFlightInputs, type OutboxEntry } from './operations';
import type { SavedEntry } from './scores';
import type { CachedRound, TrackingStatus } from './types';

interface StoredState {
  round: CachedRound | null;
  /** The outbox, oldest first. */
  entries: OutboxEntry[];
  deadLetters: DeadLetter[];
}

export interface RoundState extends StoredState {
  userId: string;
  /** The server's progress, plus the phone's own run of the reducer on what it has not sent. */
  progress: FlightProgress;
  /** It outlasts a closed `round`, whose screens stay mounted during their exit animation. */
  activeRound: ActiveRound | null;
  /** The entries of recent score edits. A card that was fetched before them lacks their edits. */
  savedEntries: SavedEntry[];
}

/** One user's round and outbox. */
export type RoundStore = StoreApi<RoundState>;

function deriveProgress(previous: RoundState, { round, entries }: StoredState): FlightProgress {
  if (!round) return previous.progress;
  const { flight } = round;
  const context = createFlightContext(round);
  const pendingInputs = listFlightInputs(flight.id, entries);
  if (flight.id !== previous.round?.flight.id)
    return applyFlightInputs(flight.progress, pendingInputs, context);

  const hasServerResponded =
    flight !== previous.round.flight || entries.length < previous.entries.length;
  if (hasServerResponded && pendingInputs.length === 0) return flight.progress;

  const newInputs = listFlightInputs(flight.id, difference(entries, previous.entries));
  return applyFlightInputs(previous.progress, newInputs, context);
}

/** Keeps the identity of each unchanged part, so that its consumers do not render again. */
function deriveActiveRound(state: RoundState): RoundState {
  const { userId, round, progress, entries } = state;
  const activeRound = round && createActiveRound(userId, round, progress, entries);
  return activeRound
    ? { ...state, activeRound: replaceEqualDeep(state.activeRound, activeRound) }
    : state;
}

export function updateRoundState(store: RoundStore, changes: Partial<StoredState>): void {
  store.setState((previous) => {
    const state = { ...previous, ...changes };
    return deriveActiveRound({ ...state, progress: deriveProgress(previous, state) });
  });
}

/** Applies a fix that will not be uploaded. The server's next response replaces its effect. */
export function applyLocalFix(store: RoundStore, fix: Fix): void {
  store.setState((state) => {
    if (!state.round) return state;
    const progress = applyFlightInput(
      state.progress,
      { type: 'fix', ...fix },
      createFlightContext(state.round),
    );
    return deriveActiveRound({ ...state, progress });
  });
}

export function createRoundStore(userId: string, storedState: StoredState): RoundStore {
  const store = createStore<RoundState>(() => ({
    userId,
    round: null,
    entries: [],
    deadLetters: [],
    progress: createFlightProgress(),
    activeRound: null,
    savedEntries: [],
  }));
  updateRoundState(store, storedState);
  return store;
}

export function getTrackingStatus({ round, progress }: RoundState): TrackingStatus {
  if (!round?.tracking) return 'not_started';
  if (progress.status === 'finished') return 'finished';
  return round.tracking.stopReason ?? 'tracking';
}
