import { MS_PER_SECOND } from '@fairpace/domain';
import { debounce } from 'es-toolkit';

import type { SocketEvents } from '@/api/generated';
import type { SocketClient } from '@/api/socketClient';

import type { RoundClient } from './roundClient';
import type { RoundResource } from './roundFetcher';

/** Corrections can arrive in a burst, and each refetch downloads the whole card. */
const SCORECARD_DEBOUNCE_MS = MS_PER_SECOND;

/** Applies socket events to the round. Returns the functions that remove the listeners. */
export function subscribeToRoundEvents(socket: SocketClient, client: RoundClient): (() => void)[] {
  const { store, cache, fetcher, sender, handleError } = client;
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
    socket.subscribe('connect', () => void client.synchronize()),
    socket.subscribe('access:update', refreshRound),
    socket.subscribe('message:new', storeMessage),
    socket.subscribe('message:ack', storeMessage),
    socket.subscribe('flight:update', ({ flights }) => {
      // The phone's own upload causes most of these, and is then still using the connection.
      if (flights.some(isOpenFlight))
        void sender.waitUntilIdle().then(() => refreshResource('flight'));
    }),
    socket.subscribe('scorecard:update', (update) => {
      if (!isOpenFlight(update)) return;
      if (update.savedEntry)
        cache.storeScoreEntry(update.flightId, update.savedEntry).catch(handleError);
      else refreshScorecard();
    }),
    socket.subscribe('course:update', ({ courseId, change }) => {
      if (courseId === store.getState().round?.course.id)
        refreshResource(change === 'flags' ? 'flags' : 'flight');
    }),
    refreshScorecard.cancel,
  ];
}
