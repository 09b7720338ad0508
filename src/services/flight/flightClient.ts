import { MS_PER_SECOND } from '@fairpace/domain';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { isAxiosError } from 'axios';

import { LIVE_REFETCH_INTERVAL_MS } from '@/api/queryClient';
import { getServerTime } from '@/stores/clockStore';

import { DutyClient } from '../duty/dutyClient';
import type { StoredDuty } from '../duty/storedDuty';
import type { LocationAccessMonitor } from '../location/locationAccessMonitor';
import type { AlertAccessMonitor } from '../notifications/alertAccessMonitor';
import { AlertPresenter } from '../notifications/alertPresenter';
import type { UserStorage } from '../storage/userStorage';
import { waitAtMost } from '../waitAtMost';
import { isFlightExpired } from './activeFlight';
import { OperationTransport } from './outbox/operationTransport';
import { Outbox } from './outbox/outbox';
import { OutboxSender } from './outbox/outboxSender';
import { createFlightAlertSource } from './flightAlerts';
import { FlightCache } from './flightCache';
import { subscribeToFlightEvents } from './flightEvents';
import { FlightFetcher, type FlightResource } from './flightFetcher';
import type { FlightStore } from './flightStore';
import { Tracker } from './tracking/tracker';
import type { FlightServices } from './types';

const SIGN_OUT_FLUSH_TIMEOUT_MS = 2 * MS_PER_SECOND;

/** One user's flight, outbox, tracker, duty and alerts. It exists from sign-in to sign-out. */
export class FlightClient {
  readonly cache: FlightCache;
  readonly fetcher: FlightFetcher;
  readonly outbox: Outbox;
  readonly sender: OutboxSender;
  readonly tracker: Tracker;
  readonly duty: DutyClient;
  private readonly transport: OperationTransport;
  private readonly alerts: AlertPresenter;
  private readonly cleanupFunctions: (() => void)[];

  constructor(
    readonly store: FlightStore,
    private readonly storage: UserStorage,
    private readonly access: LocationAccessMonitor,
    readonly alertAccess: AlertAccessMonitor,
    storedDuty: StoredDuty | null,
    readonly services: FlightServices,
  ) {
    this.cache = new FlightCache(store, storage);
    this.fetcher = new FlightFetcher(store, this.cache);
    this.outbox = new Outbox(store, storage, () => this.sender.requestFlush());
    this.transport = new OperationTransport(store, this.cache, access);
    this.sender = new OutboxSender(
      store,
      this.outbox,
      (batch) => this.transport.sendBatch(batch),
      this.handleError,
    );
    this.tracker = new Tracker(store, this.cache, this.outbox);
    this.duty = new DutyClient(
      storedDuty,
      storage,
      this.outbox,
      alertAccess,
      services.notifications,
    );
    this.alerts = new AlertPresenter(
      createFlightAlertSource(store, this.cache, services.feedback),
      alertAccess,
      services.notifications,
    );

    const timer = setInterval(
      () => void this.runPeriodicTasks().catch(this.handleError),
      LIVE_REFETCH_INTERVAL_MS,
    );
    this.cleanupFunctions = [
      () => clearInterval(timer),
      store.subscribe(() => void this.updateAlerts()),
      alertAccess.store.subscribe(() => void this.updateAlerts()),
      services.socket.subscribe('connect', () => void this.synchronizeFlight()),
      access.store.subscribe(() => void this.sendHeartbeat()),
      onlineManager.subscribe((isOnline) => {
        if (isOnline) void this.synchronizeFlight();
      }),
      ...subscribeToFlightEvents(services.socket, this),
    ];
  }

  /** For promises that no screen awaits. A failed request is repeated later, so it is not reported. */
  readonly handleError = (error: unknown): void => {
    if (!isAxiosError(error)) this.services.crashReporter.reportError(error);
  };

  /** Flushes the outbox, then refetches the flight to recover lost socket events. */
  async synchronizeFlight(): Promise<void> {
    await this.applyTimeouts().catch(this.handleError);
    await this.outbox.requeueLateScores().catch(this.handleError);
    await this.uploadAndAlert();
    await this.fetcher.refreshAllResources().catch(this.handleError);
  }

  /** For a screen that opens on `resource`. */
  async refreshUnlessCurrent(resource: FlightResource): Promise<void> {
    const isCurrent = this.services.socket.isConnected() && this.fetcher.isRecent(resource);
    if (!isCurrent) await this.fetcher.refreshResource(resource);
  }

  /** Uses no timer, because Android runs none in the background. */
  async uploadAndAlert(): Promise<void> {
    const dutyReport = this.reportDuty();
    await this.sender.flushOutbox();
    await this.sendHeartbeat();
    await this.updateAlerts();
    await dutyReport;
  }

  reportDuty(): Promise<void> {
    return this.duty.reportIfDue().catch(this.handleError);
  }

  /** For a sign-out, after which the outbox sends nothing. */
  async endDutyAndFlush(): Promise<void> {
    if (!this.duty.getDuty()) return;
    await this.duty.endDuty();
    await waitAtMost(this.sender.flushOutbox(), SIGN_OUT_FLUSH_TIMEOUT_MS);
  }

  /** True while a flight or a duty needs the location task. */
  needsPositions(): boolean {
    return this.tracker.isTracking() || this.duty.getDuty() !== null;
  }

  async sendHeartbeat(): Promise<void> {
    const { cachedFlight } = this.store.getState();
    if (cachedFlight && this.tracker.isTracking() && !this.cache.findTrackingReport())
      await this.transport.sendHeartbeatIfDue(cachedFlight.flight.id).catch(this.handleError);
  }

  async applyTimeouts(): Promise<void> {
    const { cachedFlight, progress } = this.store.getState();
    if (cachedFlight && isFlightExpired(cachedFlight, progress, getServerTime()))
      await this.cache.closeFlight(cachedFlight.flight.id);
    await this.tracker.applyStopRules();
  }

  stop(): void {
    for (const runCleanup of this.cleanupFunctions) runCleanup();
    this.sender.stop();
    this.storage.close();
    // Work that is still running finds no flight, so it sends nothing with the next user's token.
    this.store.setState({ cachedFlight: null });
    this.duty.stop().catch(this.handleError);
    this.alerts.cancelAlerts().catch(this.handleError);
  }

  private updateAlerts(): Promise<void> {
    return this.alerts.updateAlerts().catch(this.handleError);
  }

  private async runPeriodicTasks(): Promise<void> {
    await this.reportDuty();
    if (!this.store.getState().cachedFlight) return;
    await this.updateAlerts();
    await this.applyTimeouts();
    await this.access.refreshAccess();
    await this.sendHeartbeat();
    if (focusManager.isFocused()) await this.fetcher.pollFlight();
  }
}
