import { MS_PER_SECOND } from '@fairpace/domain';
import { focusManager } from '@tanstack/react-query';
import { Mutex } from 'es-toolkit';
import { createStore } from 'zustand';

import { addPendingRoute } from '@/stores/pendingRouteStore';
import { getSessionUserId, useSessionStore } from '@/stores/sessionStore';

import { readStoredDuty } from '../duty/dutyClient';
import { LocationAccessMonitor } from '../location/locationAccessMonitor';
import { TrackingSwitch } from '../location/trackingSwitch';
import type { DevicePosition } from '../location/types';
import { AlertAccessMonitor } from '../notifications/alertAccessMonitor';
import { TrackingWatchdog } from '../notifications/trackingWatchdog';
import { runExclusive } from '../runExclusive';
import { UserStorage } from '../storage/userStorage';
import { waitAtMost } from '../waitAtMost';
import { acknowledgeAlert } from './actions/messageActions';
import { readOutbox } from './outbox/outbox';
import { queueVersion1Flags } from './outbox/queueVersion1Flags';
import { RoundArchive } from './history/roundArchive';
import { readCachedFlight } from './flightCache';
import { FlightClient } from './flightClient';
import { createFlightStore } from './flightStore';
import type { FlightServices } from './types';

/** Android 16 charges each run of the location task to a daily job quota. */
const UPLOAD_WAIT_TIMEOUT_MS = 2 * MS_PER_SECOND;

interface RuntimeState {
  /** Null while nobody is signed in, and until the user's flight and outbox are read from disk. */
  client: FlightClient | null;
  archive: RoundArchive | null;
  isUnreadable: boolean;
}

/**
 * Runs the signed-in user's `FlightClient` outside React. An entry point builds one, and passes it to
 * both the app and the system's background callbacks.
 */
export class FlightRuntime {
  readonly store = createStore<RuntimeState>(() => ({
    client: null,
    archive: null,
    isUnreadable: false,
  }));
  readonly access: LocationAccessMonitor;
  readonly alertAccess: AlertAccessMonitor;
  private readonly trackingSwitch: TrackingSwitch;
  private readonly watchdog: TrackingWatchdog;
  private readonly mutex = new Mutex();
  private readonly cleanupFunctions: (() => void)[];
  private isStopped = false;

  constructor(private readonly services: FlightServices) {
    this.access = new LocationAccessMonitor(services.location);
    this.trackingSwitch = new TrackingSwitch(services.location);
    this.alertAccess = new AlertAccessMonitor(services.notifications);
    this.watchdog = new TrackingWatchdog(services.notifications);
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

  /** The location task. It resolves once the fixes are on disk, and waits only briefly for the upload. */
  async handlePositions(positions: DevicePosition[]): Promise<void> {
    const client = await this.restoreClient();
    client?.duty.recordPositions(positions);
    await client?.tracker.recordPositions(positions);
    // In the foreground, timers retry the upload, and iOS calls this once a second.
    if (!client || focusManager.isFocused()) {
      void client?.reportDuty();
      return this.updateTracking();
    }
    const upload = client.uploadAndAlert().then(() => this.updateTracking());
    await waitAtMost(upload, UPLOAD_WAIT_TIMEOUT_MS);
  }

  /** Opens what the alert reports. A golfer's notice of a suspension covers any screen. */
  async handleAlertPress(alertId: string): Promise<void> {
    const client = await this.restoreClient();
    if (client?.store.getState().cachedFlight?.messages.some(({ id }) => id === alertId))
      addPendingRoute({ name: 'Round', params: { screen: 'Messages' } });
    const target = client?.duty.findAlertTarget(alertId);
    if (target)
      addPendingRoute({ name: 'Staff', params: { screen: 'CourseOverview', params: target } });
  }

  async handleAcknowledgement(alertId: string): Promise<void> {
    const client = await this.restoreClient();
    if (!client) return;
    await acknowledgeAlert(client, alertId);
    await client.uploadAndAlert();
  }

  /** Resolves to the signed-in user's client, which it creates on the first call. */
  loadClient(): Promise<FlightClient | null> {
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
    this.isStopped = true;
    for (const runCleanup of this.cleanupFunctions) runCleanup();
    this.stopClient();
  }

  /** A system callback can start the process, and then no component has restored the session. */
  private async restoreClient(): Promise<FlightClient | null> {
    await this.services.session.restoreSession();
    return this.loadClient();
  }

  private async startClient(userId: string): Promise<void> {
    const { reportError } = this.services.crashReporter;
    const storage = new UserStorage(userId);
    const archive = new RoundArchive(storage);
    const [outbox, storedDuty, cachedFlight] = await Promise.all([
      readOutbox(storage),
      readStoredDuty(storage),
      // Unlike the outbox, an unreadable flight can be downloaded again.
      readCachedFlight(storage).catch(reportError),
      archive.restoreRounds().catch(reportError),
      this.access.refreshAccess().catch(reportError),
      this.alertAccess.refreshAccess().catch(reportError),
    ]);
    if (this.isStopped || userId !== getSessionUserId()) return;

    const store = createFlightStore(userId, { ...outbox, cachedFlight: cachedFlight ?? null });
    const client = new FlightClient(
      store,
      storage,
      this.access,
      this.alertAccess,
      storedDuty,
      this.services,
    );
    client.duty.store.subscribe(() => this.handleStateChange());
    store.subscribe((state, previous) => {
      archive.handleFlightChange(state, previous).catch(reportError);
      this.handleStateChange();
    });
    if (focusManager.isFocused()) void client.synchronizeFlight();
    this.store.setState({ client, archive, isUnreadable: false });
    await queueVersion1Flags(userId, client.outbox).catch(reportError);
  }

  private handleStateChange(): void {
    // In the background, `handlePositions` stops the updates after the last upload, because iOS
    // suspends an app that receives none.
    if (focusManager.isFocused()) void this.updateTracking();
  }

  private stopClient(): void {
    this.store.getState().client?.stop();
    this.store.setState({ client: null, archive: null, isUnreadable: false });
  }

  private async handleForegrounding(): Promise<void> {
    await this.access.refreshAccess();
    await this.alertAccess.refreshAccess();
    this.trackingSwitch.invalidateState();
    const client = await this.loadClient();
    await client?.synchronizeFlight();
  }

  private async updateTracking(): Promise<void> {
    const { client } = this.store.getState();
    const { status, session } = useSessionStore.getState();
    // Storage that is not read yet, or is unreadable, does not show that the flight has ended.
    if (status !== 'ready' || (session && !client)) return;
    const shouldRun = client?.needsPositions() ?? false;
    const { reportError } = this.services.crashReporter;
    const expectsPositions = shouldRun && this.access.isGranted();
    const watchdogUpdate = expectsPositions
      ? this.watchdog.postponeAlert()
      : this.watchdog.cancelAlert();
    // Lost access does not stop the updates, so that they resume by themselves in the background.
    const switchUpdate =
      shouldRun && !expectsPositions ? null : this.trackingSwitch.setRunning(shouldRun);
    await Promise.all([watchdogUpdate, switchUpdate]).catch(reportError);
  }
}
