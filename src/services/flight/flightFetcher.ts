import { MS_PER_MINUTE, MS_PER_SECOND, type Timestamp } from '@fairpace/domain';
import { isEqual, Mutex } from 'es-toolkit';

import { getErrorCode } from '@/api/errors';
import * as api from '@/api/generated';
import { getServerTime } from '@/stores/clockStore';
import { toLocalDate } from '@/utils';

import { runExclusive } from '../runExclusive';
import type { FlightCache } from './flightCache';
import { getTrackingStatus, type FlightStore } from './flightStore';
import { mergeSavedEntry } from './scores';

const FLIGHT_RESOURCES = ['flight', 'messages', 'scorecard', 'flags'] as const;

export type FlightResource = (typeof FLIGHT_RESOURCES)[number];

/** A standby phone uploads once a minute, and its response carries the progress and the pace. */
const MAX_SYNC_AGE_MS = 70 * MS_PER_SECOND;

/** With a poll every 30 s, an uploading phone refetches the whole flight every 30 minutes. */
const MAX_SKIPPED_POLL_COUNT = 59;

/** Bounds how long a score is missing when the relay between server processes lost its event. */
const MAX_RESOURCE_AGE_MS = 30 * MS_PER_MINUTE;

async function fetchFlags({
  courseId,
  plan,
  utcOffsetMinutes,
}: api.Flight): Promise<api.FlagPosition[]> {
  // The date of play, so that a flight opened the evening before does not keep that day's flags.
  const query = { date: toLocalDate(plan.teeTime, utcOffsetMinutes) };
  return (await api.getFlags({ path: { courseId }, query })).data.flags;
}

function listScorecardInputs({ players, event, plan }: api.Flight): unknown[] {
  return [players, event, plan.startHole, plan.closedHoleNumbers];
}

/** Reads the open flight from the server into the cache. */
export class FlightFetcher {
  /** A socket event and the user's own request can open the same flight at once. */
  private readonly openingMutex = new Mutex();
  private skippedPollCount = 0;
  private readonly fetchTimes = new Map<FlightResource, Timestamp>();

  constructor(
    private readonly store: FlightStore,
    private readonly cache: FlightCache,
  ) {}

  /** Downloads everything that `flight` needs without a connection, and opens it. */
  openFlight(flight: api.Flight): Promise<void> {
    return runExclusive(this.openingMutex, () =>
      this.getFlight()?.id === flight.id ? this.updateFlight(flight) : this.downloadFlight(flight),
    );
  }

  /** Stores `flight`, and fetches what its changes have made outdated. */
  async updateFlight(flight: api.Flight): Promise<void> {
    const { cachedFlight } = this.store.getState();
    if (cachedFlight?.flight.id !== flight.id) return;
    await this.cache.storeFlight(flight);
    if (!isEqual(listScorecardInputs(flight), listScorecardInputs(cachedFlight.flight)))
      await this.refreshResource('scorecard');
    if (flight.courseRevision > cachedFlight.course.revision) {
      const { data: course } = await api.getCourse({ path: { courseId: flight.courseId } });
      await this.cache.storeResponse(flight.id, () => ({ course }));
    }
  }

  /** Refreshes the open flight, then opens the user's active flight if the phone does not know it. */
  async refreshAllResources(): Promise<void> {
    this.fetchTimes.clear();
    // In sequence, because each parallel HTTP/1.1 request costs a TLS handshake.
    for (const resource of FLIGHT_RESOURCES) await this.refreshResource(resource);
    await this.openActiveFlight();
  }

  /** While fix responses keep the progress and the pace current, most polls are skipped. */
  async pollFlight(): Promise<void> {
    const ageMs = getServerTime() - (this.store.getState().cachedFlight?.syncedAt ?? 0);
    const isCurrent = ageMs <= MAX_SYNC_AGE_MS && !this.cache.isFlightOutdated;
    const isSkipped = isCurrent && this.skippedPollCount < MAX_SKIPPED_POLL_COUNT;
    this.skippedPollCount = isSkipped ? this.skippedPollCount + 1 : 0;
    if (!isSkipped) await this.refreshResource('flight');
  }

  /** False after a failed refetch. While the socket is connected, its events keep a recent resource current. */
  isRecent(resource: FlightResource): boolean {
    return getServerTime() - (this.fetchTimes.get(resource) ?? 0) < MAX_RESOURCE_AGE_MS;
  }

  async refreshResource(resource: FlightResource): Promise<void> {
    const flight = this.getFlight();
    if (!flight) return;
    this.fetchTimes.delete(resource);
    await this.fetchResource(resource, flight);
    this.fetchTimes.set(resource, getServerTime());
  }

  private async fetchResource(resource: FlightResource, flight: api.Flight): Promise<void> {
    switch (resource) {
      case 'flight':
        return this.refreshFlight(flight.id);
      case 'scorecard':
        return this.refreshScorecard(flight.id);
      case 'messages': {
        const { data } = await api.listMessages({ path: { flightId: flight.id } });
        return this.cache.storeMessages(flight.id, data);
      }
      case 'flags': {
        const flags = await fetchFlags(flight);
        return this.cache.storeResponse(flight.id, () => ({ flags }));
      }
    }
  }

  private async downloadFlight(flight: api.Flight): Promise<void> {
    const path = { flightId: flight.id };
    const [course, scorecard, messages, flags] = await Promise.all([
      api.getCourse({ path: { courseId: flight.courseId } }),
      api.getScorecard({ path }),
      api.listMessages({ path }),
      fetchFlags(flight),
    ]);
    await this.cache.openFlight({
      flight,
      course: course.data,
      flags,
      scorecard: scorecard.data,
      messages: messages.data,
      syncedAt: getServerTime(),
      tracking: null,
      alertedIds: [],
      acknowledgedSuspensionIds: [],
    });
  }

  private async openActiveFlight(): Promise<void> {
    if (this.isFlightInPlay()) return;
    const { flight } = (await api.getActiveFlight()).data;
    if (flight && !this.isFlightInPlay() && !this.isEndPending(flight.id))
      await this.openFlight(flight);
  }

  /** A later flight that an organiser assigns must not replace such a flight. */
  private isFlightInPlay(): boolean {
    const state = this.store.getState();
    if (!state.cachedFlight) return false;
    const { status } = state.progress;
    return (
      status === 'playing' || (status === 'waiting' && getTrackingStatus(state) === 'tracking')
    );
  }

  private async refreshFlight(flightId: string): Promise<void> {
    const response = await api.getFlight({ path: { flightId } }).catch((error: unknown) => {
      const code = getErrorCode(error);
      if (code !== 'forbidden' && code !== 'not_found') throw error;
      return null;
    });
    await (response ? this.updateFlight(response.data) : this.cache.closeFlight(flightId));
  }

  private async refreshScorecard(flightId: string): Promise<void> {
    const { data } = await api.getScorecard({ path: { flightId } });
    const { savedEntries } = this.store.getState();
    const players = data.players.map((card) => savedEntries.reduce(mergeSavedEntry, card));
    await this.cache.storeResponse(flightId, () => ({ scorecard: { ...data, players } }));
  }

  /** The server reports a flight as active until it receives the queued `finish` or `leave`. */
  private isEndPending(flightId: string): boolean {
    const { queuedOperations } = this.store.getState();
    return queuedOperations.some(
      (operation) =>
        operation.flightId === flightId &&
        (operation.type === 'leave' || operation.type === 'finish'),
    );
  }

  private getFlight(): api.Flight | undefined {
    return this.store.getState().cachedFlight?.flight;
  }
}
