import { isEqual } from 'es-toolkit';

import type { SignInResponse, User } from '@/api/generated';
import { useAccountPromptStore } from '@/stores/accountPromptStore';
import { useClockStore } from '@/stores/clockStore';
import { clearPreferences } from '@/stores/preferencesStore';
import { getSessionUserId, useSessionStore } from '@/stores/sessionStore';

import {
  createUserKey,
  readStoredValue,
  removeStoredValue,
  removeUserValues,
  writeStoredValue,
} from '../storage/storage';
import type { TokenStorage } from '../storage/types';

const USER_KEY = 'session-user';

function createDeletionKey(userId: string): string {
  return createUserKey(userId, 'deletion-requested');
}

/** Synchronizes the session store with the device's storage. */
export class SessionService {
  constructor(private readonly tokenStorage: TokenStorage) {}

  /** Loads the stored session. It does nothing once a session, or its absence, is known. */
  async restoreSession(): Promise<void> {
    if (useSessionStore.getState().status === 'ready') return;
    try {
      await useClockStore.persist.rehydrate();
      useSessionStore.setState({ status: 'ready', session: await this.readSession() });
    } catch {
      // The keychain is unreadable until the first unlock after a restart. That is no sign-out.
      useSessionStore.setState({ status: 'unreadable' });
    }
  }

  async startSession({ token, user }: SignInResponse): Promise<void> {
    await this.tokenStorage.writeToken(token);
    await writeStoredValue(USER_KEY, user);
    useSessionStore.setState({ status: 'ready', session: { token, user } });
  }

  /** Stores the server's `user`, which also shows that no deletion request has succeeded. */
  async updateUser(user: User): Promise<void> {
    void removeStoredValue(createDeletionKey(user.id));
    const { session } = useSessionStore.getState();
    if (session?.user.id !== user.id || isEqual(session.user, user)) return;
    useSessionStore.setState({ session: { ...session, user } });
    await writeStoredValue(USER_KEY, user);
  }

  async endSession(): Promise<void> {
    useSessionStore.setState({ session: null });
    await removeStoredValue(USER_KEY);
    await this.tokenStorage.removeToken();
  }

  /** Ends a session that the server has rejected. After a deletion request, that confirms it. */
  async endRejectedSession(): Promise<void> {
    const userId = getSessionUserId();
    await this.endSession();
    if (userId && (await readStoredValue(createDeletionKey(userId)))) await this.eraseUser(userId);
  }

  /** Call it before the request, whose response can be lost. */
  recordDeletionRequest(userId: string): Promise<void> {
    return writeStoredValue(createDeletionKey(userId), true);
  }

  /** Removes a deleted user's session and data from this device. Another user's outbox stays. */
  async eraseUser(userId: string): Promise<void> {
    useAccountPromptStore.setState({ prompt: 'account_deleted' });
    await this.endSession();
    await removeUserValues(userId);
    clearPreferences();
  }

  private async readSession(): Promise<SignInResponse | null> {
    const user = await readStoredValue<User>(USER_KEY);
    if (!user) {
      // The stored user is also the install marker: the iOS keychain survives a reinstall.
      await this.tokenStorage.removeToken();
      return null;
    }
    const token = await this.tokenStorage.readToken();
    return token ? { token, user } : null;
  }
}
