import { MS_PER_SECOND } from '@fairpace/domain';
import { debounce } from 'es-toolkit';

import type { SocketEvents } from '@/api/generated';
import type { SocketClient } from '@/api/socketClient';

import type { OutboxClient } from './outboxClient';
import type { RoundCache } from './roundCache';
import type { RoundFetcher, RoundResource } from './roundFetcher';

interface EventTargets extends OutboxClient {
  cache: RoundCache;
  fetcher: RoundFetcher;
  handleError: (error: unknown) => void;
}

/** Corrections can arrive in a burst, and each refetch downloads the whole card. */
const SCORECARD_DEBOUNCE_MS = MS_PER_SECOND;

/** Applies socket events to the round. Returns the functions that remove the listeners. */
export function subscribeToRoundEvents(
  socket: SocketClient,
  targets: EventTargets,
): (() => void)[] {
  const { store, cache, fetcher, outbox, sender, handleError } = targets;
  const refreshResource = (resource: RoundResource): void =>
    void fetcher.refreshResource(resource).catch(handleError);
  const refreshRound = (): void => void fetcher.refreshRound().catch(handleError);
  const refreshScorecard = debounce(() => refreshResource('scorecard'), SCORECARD_DEBOUNCE_MS);
  const storeMessage = ({ message }: SocketEvents['message:new']): void =>
    void cache.storeMessages(message.flightId, [message]).catch(handleError);
  // A user who is also staff receives the events of other flights too.
  const isOpenFlight = ({ flightId }: { flightId: string }): boolean =>
    flightId === store.getState().round?.flight.id;

  return [
    socket.subscribe('access:update', refreshRound),
    socket.subscribe('message:new', storeMessage),
    socket.subscribe('message:ack', storeMessage),
    socket.subscribe('flight:update', ({ flights }) => {
      // The phone's own upload causes most of these, and is then still using the connection.
      if (flights.some(isOpenFlight))
        void sender.waitUntilIdle().then(() => refreshResource('flight'));
    }),
    socket.subscribe('scorecard:update', (update) => {
      if (!update.savedEntry) outbox.requeueLateScores().catch(handleError);
      if (!isOpenFlight(update)) return;
      if (update.savedEntry)
        cache.storeScoreEntry(update.flightId, update.savedEntry).catch(handleError);
      else refreshScorecard();
    }),
    socket.subscribe('course:update', ({ courseId, change, suspension }) => {
      const flight = store.getState().round?.flight;
      if (courseId !== flight?.courseId) return;
      if (suspension) cache.storeSuspension(flight.id, suspension).catch(handleError);
      refreshResource(change === 'flags' ? 'flags' : 'flight');
    }),
    refreshScorecard.cancel,
  ];
}
