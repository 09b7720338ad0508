import { applyFlightInputs, type Fix, type FlightInput, MS_PER_SECOND } from '@fairpace/domain';
import { replaceEqualDeep } from '@tanstack/react-query';
import { pickBy, union } from 'es-toolkit';

import type {
  FixBatchResult,
  Flight,
  Message,
  ProgressUpdate,
  Suspension,
  TrackingReport,
} from '@/api/generated';
import { getServerTime } from '@/stores/clockStore';

import type { UserStorage } from '../storage/userStorage';
import { createFlightContext } from './activeFlight';
import { applyMessageOperations, mergeMessages } from './messages';
import { type FlightOperation, listFlightInputs, type Operation } from './outbox/operations';
import { reconcileFlight, replayOutbox, type FlightStore } from './flightStore';
import { applyScoreOperation, mergeSavedEntry, type SavedEntry } from './scores';
import { keepRecentSuspensions, mergeSuspensions } from './suspensions';
import type { CachedFlight } from './types';

/** One value for each property of `CachedFlight`, so that a fix does not rewrite the course. */
const COLLECTION = 'round'; // The name is part of the stored format.
const MAX_SAVED_ENTRY_COUNT = 100;
/** A tracking phone causes a report every minute. This allows for one missed fix. */
const TRACKING_REPORT_TIMEOUT_MS = 80 * MS_PER_SECOND;

export async function readCachedFlight(storage: UserStorage): Promise<CachedFlight | null> {
  const cachedFlight = await storage.readValues<CachedFlight>(COLLECTION);
  return Object.keys(cachedFlight).length > 0 ? cachedFlight : null;
}

function applyInputs(cachedFlight: CachedFlight, inputs: FlightInput[]): Flight {
  const progress = applyFlightInputs(
    cachedFlight.flight.progress,
    inputs,
    createFlightContext(cachedFlight),
  );
  return { ...cachedFlight.flight, progress };
}

/** Caches the server's state of the open flight, in the store and on disk. */
export class FlightCache {
  /** True after a fix response reported a change, until the whole flight is stored again. */
  isFlightOutdated = false;
  private trackingReport: TrackingReport | null = null;
  private storedProgressVersion: number | null = null;

  constructor(
    private readonly store: FlightStore,
    private readonly storage: UserStorage,
  ) {}

  openFlight(cachedFlight: CachedFlight): Promise<void> {
    replayOutbox(this.store, { cachedFlight });
    return this.storage.writeValues(COLLECTION, { ...cachedFlight });
  }

  async closeFlight(flightId: string): Promise<void> {
    const { cachedFlight } = this.store.getState();
    if (cachedFlight?.flight.id !== flightId) return;
    this.store.setState({ cachedFlight: null });
    await this.storage.removeValues(COLLECTION, Object.keys(cachedFlight));
  }

  async updateCachedFlight(changes: Partial<CachedFlight>): Promise<void> {
    const previous = this.store.getState().cachedFlight;
    if (!previous) return;
    const cachedFlight = replaceEqualDeep(previous, { ...previous, ...changes });
    if (cachedFlight === previous) return;
    // The phone's own progress follows the playing order of the previous starting hole.
    if (cachedFlight.flight.plan.startHole !== previous.flight.plan.startHole)
      replayOutbox(this.store, { cachedFlight });
    else reconcileFlight(this.store, { cachedFlight });
    await this.storage.writeValues(
      COLLECTION,
      pickBy(cachedFlight, (value, name) => value !== previous[name]),
    );
  }

  /** Ignores a response for a flight that is not the open one. */
  async storeResponse(
    flightId: string,
    getChanges: (cachedFlight: CachedFlight) => Partial<CachedFlight>,
  ): Promise<void> {
    const { cachedFlight } = this.store.getState();
    if (cachedFlight?.flight.id === flightId)
      await this.updateCachedFlight(getChanges(cachedFlight));
  }

  storeFlight(flight: Flight): Promise<void> {
    // Staff can still read a flight after they were removed from it.
    if (!flight.players.some(({ userId }) => userId === this.store.getState().userId))
      return this.closeFlight(flight.id);
    return this.storeResponse(flight.id, (cachedFlight) => {
      if (flight.version < cachedFlight.flight.version) return {};
      this.isFlightOutdated = false;
      const suspensions = keepRecentSuspensions(cachedFlight.flight.suspensions, flight);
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
    return this.storeResponse(flightId, (cachedFlight) => ({
      flight: applyInputs(cachedFlight, inputs),
    }));
  }

  storeFixResult(flightId: string, fixes: Fix[], result: FixBatchResult): Promise<void> {
    const { deviceRole, version, serverTime, update } = result;
    return this.storeResponse(flightId, (cachedFlight) => {
      const messages = mergeMessages(cachedFlight.messages, result.messages);
      if (version < cachedFlight.flight.version) return { messages };
      if (update && version > cachedFlight.flight.version) this.isFlightOutdated = true;
      // Without `update`, only the position changed, and a standby device's fixes did not count.
      const countedFixes = deviceRole === 'primary' ? fixes : [];
      const flight = update
        ? { ...cachedFlight.flight, ...update }
        : applyInputs(
            cachedFlight,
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

  /** Ignores an update that the phone has, or that follows a change that it lacks. */
  storeProgressUpdate(update: ProgressUpdate): Promise<void> {
    const { flightId, version, previousChangeVersion, progress } = update;
    return this.storeResponse(flightId, ({ flight }) => {
      if (flight.version < previousChangeVersion || flight.version >= version) return {};
      // Another phone would not get the pace on the new hole without a refetch.
      if (flight.deviceRole === 'primary' || this.findTrackingReport())
        this.storedProgressVersion = version;
      return { flight: { ...flight, version, progress } };
    });
  }

  /** True, once, when `storeProgressUpdate` has left nothing to refetch for the change with `version`. */
  consumeProgressUpdate(version: number): boolean {
    const isStored = this.storedProgressVersion === version;
    this.storedProgressVersion = null;
    return isStored;
  }

  /** Ignores a report after a change that the phone lacks, so that its own upload fetches it. */
  storeTrackingReport(report: TrackingReport): Promise<void> {
    const { flightId, changeVersion, serverTime, pace } = report;
    return this.storeResponse(flightId, ({ flight }) => {
      if (flight.deviceRole === 'primary' || flight.version < changeVersion) return {};
      this.trackingReport = report;
      const suspensions = keepRecentSuspensions(flight.suspensions, report);
      return { flight: { ...flight, serverTime, pace, suspensions }, syncedAt: getServerTime() };
    });
  }

  /** The latest report, while it shows that a partner's phone tracks the open flight. */
  findTrackingReport(): TrackingReport | null {
    const report = this.trackingReport;
    const flight = this.store.getState().cachedFlight?.flight;
    if (!report || report.flightId !== flight?.id || flight.deviceRole === 'primary') return null;
    return getServerTime() - report.lastFix.at <= TRACKING_REPORT_TIMEOUT_MS ? report : null;
  }

  storeMessages(flightId: string, messages: Message[]): Promise<void> {
    return this.storeResponse(flightId, (cachedFlight) => ({
      messages: mergeMessages(cachedFlight.messages, messages),
    }));
  }

  storeSuspensionAcknowledgement(
    operation: Operation & { type: 'acknowledge_suspension' },
  ): Promise<void> {
    const { flightId, suspensionId } = operation;
    return this.storeResponse(flightId, (cachedFlight) => ({
      messages: applyMessageOperations(flightId, cachedFlight.messages, [operation]),
      acknowledgedSuspensionIds: union(cachedFlight.acknowledgedSuspensionIds, [suspensionId]),
    }));
  }

  storeAcceptedSkip(operation: FlightOperation): Promise<void> {
    return this.storeResponse(operation.flightId, (cachedFlight) => ({
      flight: applyInputs(cachedFlight, listFlightInputs(operation.flightId, [operation])),
      scorecard: {
        ...cachedFlight.scorecard,
        players: cachedFlight.scorecard.players.map((card) => applyScoreOperation(card, operation)),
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
