import { focusManager } from '@tanstack/react-query';
import { Mutex } from 'es-toolkit';
import { createStore } from 'zustand';

import { addPendingRoute } from '@/stores/pendingRouteStore';
import { getSessionUserId, useSessionStore } from '@/stores/sessionStore';

import { LocationAccessMonitor } from '../location/locationAccessMonitor';
import { TrackingSwitch } from '../location/trackingSwitch';
import type { DevicePosition } from '../location/types';
import { runExclusive } from '../runExclusive';
import { UserStorage } from '../storage/userStorage';
import { acknowledgeAlert } from './messageActions';
import { readOutbox } from './outbox';
import { readCachedRound } from './roundCache';
import { RoundClient } from './roundClient';
import { createRoundStore } from './roundStore';
import type { RoundServices } from './types';

interface RuntimeState {
  /** Null while nobody is signed in, and until the user's round and outbox are read from disk. */
  client: RoundClient | null;
  isUnreadable: boolean;
}

/**
 * Runs the signed-in user's `RoundClient` outside React. An entry point builds one, and passes it to
 * both the app and the system's background callbacks.
 */
export class RoundRuntime {
  readonly store = createStore<RuntimeState>(() => ({ client: null, isUnreadable: false }));
  readonly access: LocationAccessMonitor;
  private readonly trackingSwitch: TrackingSwitch;
  private readonly mutex = new Mutex();
  private readonly cleanupFunctions: (() => void)[];

  constructor(private readonly services: RoundServices) {
    this.access = new LocationAccessMonitor(services.location);
    this.trackingSwitch = new TrackingSwitch(services.location);
    this.cleanupFunctions = [
      useSessionStore.subscribe(() => {
        if (this.store.getState().client?.store.getState().userId !== getSessionUserId())
          this.stopClient();
        void this.loadClient();
      }),
      this.access.store.subscribe(() => void this.updateTracking()),
      focusManager.subscribe((isFocused) => {
        if (isFocused) this.handleForegrounding().catch(services.crashReporter.reportError);
      }),
    ];
  }

  /** The location task. It resolves after the upload, because Android then suspends the app. */
  async handlePositions(positions: DevicePosition[]): Promise<void> {
    const client = await this.restoreClient();
    await client?.tracker.recordPositions(positions);
    // In the foreground, timers retry the upload, and iOS calls this once a second.
    if (!focusManager.isFocused()) await client?.uploadAndAlert();
    await this.updateTracking();
  }

  /** Opens Messages for a message of the open round. A suspension's notice covers any screen. */
  async handleAlertPress(alertId: string): Promise<void> {
    const client = await this.restoreClient();
    if (client?.store.getState().round?.messages.some(({ id }) => id === alertId))
      addPendingRoute({ name: 'Round', params: { screen: 'Messages' } });
  }

  async handleAcknowledgement(alertId: string): Promise<void> {
    const client = await this.restoreClient();
    if (!client) return;
    await acknowledgeAlert(client, alertId);
    await client.uploadAndAlert();
  }

  /** Resolves to the signed-in user's client, which it creates on the first call. */
  loadClient(): Promise<RoundClient | null> {
    return runExclusive(this.mutex, async () => {
      const userId = getSessionUserId();
      if (userId && !this.store.getState().client) {
        await this.startClient(userId).catch((error: unknown) => {
          this.services.crashReporter.reportError(error);
          this.store.setState({ isUnreadable: true });
        });
      }
      await this.updateTracking();
      return this.store.getState().client;
    });
  }

  stop(): void {
    for (const runCleanup of this.cleanupFunctions) runCleanup();
    this.stopClient();
  }

  /** A system callback can start the process, and then no component has restored the session. */
  private async restoreClient(): Promise<RoundClient | null> {
    await this.services.session.restoreSession();
    return this.loadClient();
  }

  private async startClient(userId: string): Promise<void> {
    const { reportError } = this.services.crashReporter;
    const storage = new UserStorage(userId);
    const [outbox, round] = await Promise.all([
      readOutbox(storage),
      // Unlike the outbox, an unreadable round can be downloaded again.
      readCachedRound(storage).catch(reportError),
      this.access.refreshAccess().catch(reportError),
    ]);
    if (userId !== getSessionUserId()) return;

    const store = createRoundStore(userId, { ...outbox, round: round ?? null });
    const client = new RoundClient(store, storage, this.access, this.services);
    store.subscribe(() => {
      // In the background, `handlePositions` stops the updates after the last upload, because iOS
      // suspends an app that receives none.
      if (focusManager.isFocused()) void this.updateTracking();
    });
    if (focusManager.isFocused()) void client.synchronize();
    this.store.setState({ client, isUnreadable: false });
  }

  private stopClient(): void {
    this.store.getState().client?.stop();
    this.store.setState({ client: null, isUnreadable: false });
  }

  private async handleForegrounding(): Promise<void> {
    await this.access.refreshAccess();
    this.trackingSwitch.invalidateState();
    const client = await this.loadClient();
    await client?.synchronize();
  }

  private async updateTracking(): Promise<void> {
    const { client } = this.store.getState();
    const { status, session } = useSessionStore.getState();
    // Storage that is not read yet, or is unreadable, does not show that the round has ended.
    if (status !== 'ready' || (session && !client)) return;
    const shouldRun = client?.tracker.isTracking() ?? false;
    // Lost access does not stop the updates, so that they resume by themselves in the background.
    if (shouldRun && !this.access.isGranted()) return;
    await this.trackingSwitch.setRunning(shouldRun).catch(this.services.crashReporter.reportError);
  }
}
