import {
  applyFlightInputs,
  createFlightProgress,
  type FlightProgress,
  type StartHoleState,
} from '@fairpace/domain';
import { replaceEqualDeep } from '@tanstack/react-query';
import { createStore, type StoreApi } from 'zustand';

import type { DailyFlags } from '@/api/generated';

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
  /** Set while the phone sees the flight start on another hole than the planned one. */
  startHoleOffer: StartHoleState['offer'];
  /** The flight in which the golfer chose to play with notifications off. */
  silentFlightId: string | null;
  /** The response to the latest flag that the outbox delivered. */
  savedFlags: (DailyFlags & { courseId: string }) | null;
  /** The latest dead letter since the process started. */
  lastRejection: DeadLetter | null;
  /** True from a failed request until the outbox is empty. */
  isRetrying: boolean;
}

/** One user's round and outbox. */
export type RoundStore = StoreApi<RoundState>;

/** Keeps the identity of each unchanged part, so that its consumers do not render again. */
function deriveActiveRound(state: RoundState): RoundState {
  const { userId, round, progress, entries } = state;
  const activeRound = round && createActiveRound(userId, round, progress, entries);
  return activeRound
    ? { ...state, activeRound: replaceEqualDeep(state.activeRound, activeRound) }
    : state;
}

/** Shows the server's progress, with every unsent input applied on top. */
export function replayOutbox(store: RoundStore, changes: Partial<StoredState> = {}): void {
  store.setState((previous) => {
    const state = { ...previous, ...changes };
    const { round, entries } = state;
    if (!round) return state;
    const inputs = listFlightInputs(round.flight.id, entries);
    const progress = applyFlightInputs(round.flight.progress, inputs, createFlightContext(round));
    return deriveActiveRound({ ...state, progress });
  });
}

/** Advances the shown progress by a new entry, without replaying the earlier ones. */
export function appendEntry(store: RoundStore, entry: OutboxEntry): void {
  store.setState((previous) => {
    const state = { ...previous, entries: [...previous.entries, entry] };
    const { round } = state;
    if (!round) return state;
    const inputs = listFlightInputs(round.flight.id, [entry]);
    const progress = applyFlightInputs(state.progress, inputs, createFlightContext(round));
    return deriveActiveRound({ ...state, progress });
  });
}

/**
 * Stores a response, or the removal of delivered entries. While a fix or a command is unsent, the
 * phone keeps its own progress: the server's lacks that input, and may have timed out without it.
 */
export function reconcileRound(store: RoundStore, changes: Partial<StoredState>): void {
  const state = { ...store.getState(), ...changes };
  const inputs = state.round ? listFlightInputs(state.round.flight.id, state.entries) : [];
  if (inputs.every(({ type }) => type === 'score')) replayOutbox(store, changes);
  else store.setState(deriveActiveRound(state));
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
    startHoleOffer: null,
    silentFlightId: null,
    savedFlags: null,
    lastRejection: null,
    isRetrying: false,
  }));
  replayOutbox(store, storedState);
  return store;
}

export function getTrackingStatus({ round, progress }: RoundState): TrackingStatus {
  if (!round?.tracking) return 'not_started';
  if (progress.status === 'finished') return 'finished';
  return round.tracking.stopReason ?? 'tracking';
}
