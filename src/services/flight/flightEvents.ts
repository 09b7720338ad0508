import { MS_PER_SECOND } from '@fairpace/domain';
import { debounce } from 'es-toolkit';

import type { SocketEvents } from '@/api/generated';
import type { SocketClient } from '@/api/socketClient';

import type { OutboxClient } from './outbox/outboxClient';
import type { FlightCache } from './flightCache';
import type { FlightFetcher, FlightResource } from './flightFetcher';

interface EventTargets extends OutboxClient {
  cache: FlightCache;
  fetcher: FlightFetcher;
  handleError: (error: unknown) => void;
}

/** Corrections can arrive in a burst, and each refetch downloads the whole card. */
const SCORECARD_DEBOUNCE_MS = MS_PER_SECOND;

/** Applies socket events to the flight. Returns the functions that remove the listeners. */
export function subscribeToFlightEvents(
  socket: SocketClient,
  targets: EventTargets,
): (() => void)[] {
  const { store, cache, fetcher, outbox, sender, handleError } = targets;
  const refreshResource = (resource: FlightResource): void =>
    void fetcher.refreshResource(resource).catch(handleError);
  const refreshAllResources = (): void => void fetcher.refreshAllResources().catch(handleError);
  const refreshScorecard = debounce(() => refreshResource('scorecard'), SCORECARD_DEBOUNCE_MS);
  const storeMessage = ({ message }: SocketEvents['message:new']): void =>
    void cache.storeMessages(message.flightId, [message]).catch(handleError);
  // A user who is also staff receives the events of other flights too.
  const isOpenFlight = ({ flightId }: { flightId: string }): boolean =>
    flightId === store.getState().cachedFlight?.flight.id;

  return [
    socket.subscribe('access:update', refreshAllResources),
    socket.subscribe('message:new', storeMessage),
    socket.subscribe('message:ack', storeMessage),
    socket.subscribe('flight:update', ({ flights }) => {
      // A user who is also staff receives positions too.
      const change = flights.find((update) => isOpenFlight(update) && !update.isPositionOnly);
      if (!change || cache.consumeProgressUpdate(change.version)) return;
      // The phone's own upload causes most of these, and is then still using the connection.
      void sender.waitUntilIdle().then(() => refreshResource('flight'));
    }),
    socket.subscribe(
      'flight:progress',
      (update) => void cache.storeProgressUpdate(update).catch(handleError),
    ),
    socket.subscribe(
      'flight:report',
      (report) => void cache.storeTrackingReport(report).catch(handleError),
    ),
    socket.subscribe('scorecard:update', (update) => {
      if (!update.savedEntry) outbox.requeueLateScores().catch(handleError);
      if (!isOpenFlight(update)) return;
      if (update.savedEntry)
        cache.storeScoreEntry(update.flightId, update.savedEntry).catch(handleError);
      else refreshScorecard();
    }),
    socket.subscribe('course:update', ({ courseId, change, suspension }) => {
      const flight = store.getState().cachedFlight?.flight;
      if (courseId !== flight?.courseId) return;
      if (suspension) cache.storeSuspension(flight.id, suspension).catch(handleError);
      else refreshResource(change === 'flags' ? 'flags' : 'flight');
    }),
    refreshScorecard.cancel,
  ];
}
