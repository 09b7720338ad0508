import {
  applyFlightInputs,
  createFlightProgress,
  type FlightProgress,
  type StartHoleState,
} from '@fairpace/domain';
import { replaceEqualDeep } from '@tanstack/react-query';
import { createStore, type StoreApi } from 'zustand';

import type { DailyFlags, HelpStatus } from '@/api/generated';

import { type ActiveFlight, createActiveFlight, createFlightContext } from './activeFlight';
import { type DeadLetter, listFlightInputs, type QueuedOperation } from './outbox/operations';
import type { SavedEntry } from './scores';
import type { CachedFlight, TrackingStatus } from './types';

interface StoredState {
  cachedFlight: CachedFlight | null;
  /** The outbox, oldest first. */
  queuedOperations: QueuedOperation[];
  deadLetters: DeadLetter[];
}

export interface FlightState extends StoredState {
  userId: string;
  /** The server's progress, plus the phone's own run of the reducer on what it has not sent. */
  progress: FlightProgress;
  /** It outlasts a closed `cachedFlight`, whose screens stay mounted during their exit animation. */
  activeFlight: ActiveFlight | null;
  /** The entries of recent score edits. A card that was fetched before them lacks their edits. */
  savedEntries: SavedEntry[];
  /** Set while the phone sees the flight start on another hole than the planned one. */
  startHoleOffer: StartHoleState['offer'];
  /** The flight in which the golfer chose to play with notifications off. */
  silentFlightId: string | null;
  /** The response to the latest flag that the outbox delivered. */
  savedFlags: (DailyFlags & { courseId: string }) | null;
  /** The response to the latest call for help, or cancellation, that the outbox delivered. */
  savedHelpStatus: HelpStatus | null;
  /** The latest dead letter since the process started. */
  lastRejection: DeadLetter | null;
  /** True from a failed request until the outbox is empty. */
  isRetrying: boolean;
}

/** One user's flight and outbox. */
export type FlightStore = StoreApi<FlightState>;

/** Keeps the identity of each unchanged part, so that its consumers do not render again. */
function deriveActiveFlight(state: FlightState): FlightState {
  const { userId, cachedFlight, progress, queuedOperations } = state;
  const activeFlight =
    cachedFlight && createActiveFlight(userId, cachedFlight, progress, queuedOperations);
  return activeFlight
    ? { ...state, activeFlight: replaceEqualDeep(state.activeFlight, activeFlight) }
    : state;
}

/** Shows the server's progress, with every unsent input applied on top. */
export function replayOutbox(store: FlightStore, changes: Partial<StoredState> = {}): void {
  store.setState((previous) => {
    const state = { ...previous, ...changes };
    const { cachedFlight, queuedOperations } = state;
    if (!cachedFlight) return state;
    const inputs = listFlightInputs(cachedFlight.flight.id, queuedOperations);
    const progress = applyFlightInputs(
      cachedFlight.flight.progress,
      inputs,
      createFlightContext(cachedFlight),
    );
    return deriveActiveFlight({ ...state, progress });
  });
}

/** Advances the shown progress by a new operation, without replaying the earlier ones. */
export function appendOperation(store: FlightStore, operation: QueuedOperation): void {
  store.setState((previous) => {
    const state = { ...previous, queuedOperations: [...previous.queuedOperations, operation] };
    const { cachedFlight } = state;
    if (!cachedFlight) return state;
    const inputs = listFlightInputs(cachedFlight.flight.id, [operation]);
    const progress = applyFlightInputs(state.progress, inputs, createFlightContext(cachedFlight));
    return deriveActiveFlight({ ...state, progress });
  });
}

/**
 * Stores a response, or the removal of delivered operations. While a fix or a command is unsent, the
 * phone keeps its own progress: the server's lacks that input, and may have timed out without it.
 */
export function reconcileFlight(store: FlightStore, changes: Partial<StoredState>): void {
  const state = { ...store.getState(), ...changes };
  const inputs = state.cachedFlight
    ? listFlightInputs(state.cachedFlight.flight.id, state.queuedOperations)
    : [];
  if (inputs.every(({ type }) => type === 'score')) replayOutbox(store, changes);
  else store.setState(deriveActiveFlight(state));
}

export function createFlightStore(userId: string, storedState: StoredState): FlightStore {
  const store = createStore<FlightState>(() => ({
    userId,
    cachedFlight: null,
    queuedOperations: [],
    deadLetters: [],
    progress: createFlightProgress(),
    activeFlight: null,
    savedEntries: [],
    startHoleOffer: null,
    silentFlightId: null,
    savedFlags: null,
    savedHelpStatus: null,
    lastRejection: null,
    isRetrying: false,
  }));
  replayOutbox(store, storedState);
  return store;
}

export function getTrackingStatus({ cachedFlight, progress }: FlightState): TrackingStatus {
  if (!cachedFlight?.tracking) return 'not_started';
  if (progress.status === 'finished') return 'finished';
  return cachedFlight.tracking.stopReason ?? 'tracking';
}
