import {
  BACKGROUND_FIX_INTERVAL_MS,
  detectMissedStart,
  detectStartHole,
  type Fix,
  FIX_INTERVAL_MS,
  getTrackingStopReason,
  INITIAL_MISSED_START_STATE,
  INITIAL_START_HOLE_STATE,
  isFixDue,
  isFixReportable,
  isWithGroup,
  MS_PER_MINUTE,
  MS_PER_SECOND,
  type StartHoleState,
  type Timestamp,
  updateTrackingTimers,
} from '@fairpace/domain';
import { focusManager } from '@tanstack/react-query';
import { isEqual, Mutex, round, sortBy } from 'es-toolkit';
import { randomUUID } from 'expo-crypto';

import { getServerTime, toServerTime } from '@/stores/clockStore';

import type { DevicePosition } from '../../location/types';
import { runExclusive } from '../../runExclusive';
import { createFlightContext } from '../activeFlight';
import type { Outbox } from '../outbox/outbox';
import type { FlightCache } from '../flightCache';
import { getTrackingStatus, type FlightStore } from '../flightStore';

/** About 10 cm. */
const COORDINATE_DECIMALS = 6;
/** A standby device that has missed its heartbeat detects holes itself, at the full rate. */
const STANDBY_OFFLINE_TIMEOUT_MS = 90 * MS_PER_SECOND;
/** Enough for the server to tell whether a standby device is with the flight. */
const STANDBY_FIX_INTERVAL_MS = MS_PER_MINUTE;

function toFix({ lat, lng, accuracyMeters, recordedAt }: DevicePosition): Fix {
  return {
    lat: round(lat, COORDINATE_DECIMALS),
    lng: round(lng, COORDINATE_DECIMALS),
    accuracyMeters: Math.ceil(accuracyMeters ?? 0),
    at: Math.min(toServerTime(recordedAt), getServerTime()),
  };
}

function getFixIntervalMs(isStandby: boolean): number {
  if (isStandby) return STANDBY_FIX_INTERVAL_MS;
  return focusManager.isFocused() ? FIX_INTERVAL_MS : BACKGROUND_FIX_INTERVAL_MS;
}

/** Turns the device's positions into the flight's fixes, and decides when tracking ends. */
export class Tracker {
  private readonly mutex = new Mutex();
  private missedStart = INITIAL_MISSED_START_STATE;
  /** Null once the golfer has answered the offer. */
  private startHole: StartHoleState | null = INITIAL_START_HOLE_STATE;
  private lastFixAt: Timestamp | null = null;
  private partnerCheck: { reportedAt: Timestamp; isNearby: boolean } | null = null;

  constructor(
    private readonly store: FlightStore,
    private readonly cache: FlightCache,
    private readonly outbox: Outbox,
  ) {}

  isTracking(): boolean {
    return getTrackingStatus(this.store.getState()) === 'tracking';
  }

  startTracking(): Promise<void> {
    this.missedStart = INITIAL_MISSED_START_STATE;
    this.setStartHole(INITIAL_START_HOLE_STATE);
    const timers = { startedAt: getServerTime(), awaySince: null };
    return this.cache.updateCachedFlight({ tracking: { timers, stopReason: null } });
  }

  closeStartHoleOffer(): void {
    this.setStartHole(null);
  }

  recordPositions(positions: DevicePosition[]): Promise<void> {
    return runExclusive(this.mutex, async () => {
      for (const fix of sortBy(positions.map(toFix), ['at'])) await this.recordFix(fix);
      await this.applyStopRules();
    });
  }

  async applyStopRules(): Promise<void> {
    const { cachedFlight, progress } = this.store.getState();
    if (!cachedFlight?.tracking || !this.isTracking()) return;
    const { timers } = cachedFlight.tracking;
    const context = createFlightContext(cachedFlight);
    const stopReason = getTrackingStopReason(timers, getServerTime(), progress, context);
    if (stopReason) await this.cache.updateCachedFlight({ tracking: { timers, stopReason } });
  }

  private setStartHole(startHole: StartHoleState | null): void {
    this.startHole = startHole;
    const startHoleOffer = startHole?.offer ?? null;
    if (startHoleOffer !== this.store.getState().startHoleOffer)
      this.store.setState({ startHoleOffer });
  }

  /** The server would discard such a device's fixes. The first position after each report decides. */
  private isWithTrackingPartner(fix: Fix): boolean {
    const report = this.cache.findTrackingReport();
    if (!report) return false;
    if (this.partnerCheck?.reportedAt !== report.serverTime)
      this.partnerCheck = { reportedAt: report.serverTime, isNearby: isWithGroup(report, fix) };
    return this.partnerCheck.isNearby;
  }

  private async recordFix(fix: Fix): Promise<void> {
    const { cachedFlight, progress } = this.store.getState();
    // The system's first position can be a cached one from before the flight.
    if (
      !cachedFlight?.tracking ||
      !this.isTracking() ||
      fix.at < cachedFlight.tracking.timers.startedAt
    )
      return;

    const context = createFlightContext(cachedFlight);
    const timers = updateTrackingTimers(cachedFlight.tracking.timers, fix, progress, context);
    if (!isEqual(timers, cachedFlight.tracking.timers))
      await this.cache.updateCachedFlight({ tracking: { timers, stopReason: null } });

    // Only the organiser can change the starting hole of an event's flight.
    if (this.startHole && !cachedFlight.flight.event)
      this.setStartHole(detectStartHole(this.startHole, fix, progress, context));

    const isStandby =
      cachedFlight.flight.deviceRole !== 'primary' &&
      fix.at - cachedFlight.syncedAt <= STANDBY_OFFLINE_TIMEOUT_MS;
    if (this.isWithTrackingPartner(fix)) return;
    if (!isFixDue(fix.at, this.lastFixAt, getFixIntervalMs(isStandby))) return;
    if (!isFixReportable(progress, fix, context)) {
      this.missedStart = detectMissedStart(this.missedStart, fix, progress, context);
      const { command } = this.missedStart;
      if (command)
        await this.outbox.addOperation({
          ...command,
          commandId: randomUUID(),
          flightId: cachedFlight.flight.id,
        });
      return;
    }

    await this.outbox.addOperation({
      type: 'fix',
      flightId: cachedFlight.flight.id,
      ...fix,
      ...(isStandby && { isStandby }),
    });
    this.lastFixAt = fix.at;
  }
}
