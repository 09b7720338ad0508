import { onlineManager } from '@tanstack/react-query';
import { isAxiosError } from 'axios';
import { createStore, type StoreApi } from 'zustand';

import { getSessionUserId, useSessionStore } from '@/stores/sessionStore';

import type { CrashReporter } from '../../crashReports/types';
import { UserStorage } from '../../storage/userStorage';
import { Outbox, readOutbox } from './outbox';
import { OutboxSender } from './outboxSender';
import { queueVersion1Flags } from './queueVersion1Flags';
import { createFlightStore, type FlightStore } from '../flightStore';
import { sendStaffOperation } from './staffOperations';

/** The part of a `FlightClient` that the staff console has too. */
export interface OutboxClient {
  store: FlightStore;
  outbox: Outbox;
  sender: OutboxSender;
}

/** `client` is null while nobody is signed in, and until the user's outbox is read from disk. */
export type OutboxClientStore = Pick<
  StoreApi<{ client: OutboxClient | null }>,
  'getState' | 'getInitialState' | 'subscribe'
>;

/** Runs the signed-in user's outbox in the staff console, which has no flight. */
export function startConsoleOutbox({ reportError }: CrashReporter): OutboxClientStore {
  const clientStore = createStore<{ client: OutboxClient | null }>(() => ({ client: null }));

  function handleError(error: unknown): void {
    if (!isAxiosError(error)) reportError(error);
  }

  async function startClient(userId: string): Promise<void> {
    const storage = new UserStorage(userId);
    const store = createFlightStore(userId, { ...(await readOutbox(storage)), cachedFlight: null });
    if (userId !== getSessionUserId()) return;
    const outbox = new Outbox(store, storage, () => sender.requestFlush());
    const sender: OutboxSender = new OutboxSender(
      store,
      outbox,
      async ([operation]) => {
        if (operation.flightId === null) await sendStaffOperation(store, operation);
      },
      handleError,
    );
    clientStore.setState({ client: { store, outbox, sender } });
    await queueVersion1Flags(userId, outbox);
    await sender.flushOutbox();
  }

  useSessionStore.subscribe(({ session }, previous) => {
    if (session?.user.id === previous.session?.user.id) return;
    clientStore.getState().client?.sender.stop();
    clientStore.setState({ client: null });
    if (session) startClient(session.user.id).catch(reportError);
  });
  onlineManager.subscribe((isOnline) => {
    if (isOnline) void clientStore.getState().client?.sender.flushOutbox();
  });
  return clientStore;
}
