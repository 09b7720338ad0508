import { isEqual } from 'es-toolkit';

import { getDeletionStatus, type SignInResponse, type User } from '@/api/generated';
import { useAccountPromptStore } from '@/stores/accountPromptStore';
import { useClockStore } from '@/stores/clockStore';
import { clearPreferences } from '@/stores/preferencesStore';
import { getSessionUserId, useSessionStore } from '@/stores/sessionStore';

import {
  listStoredUserIds,
  readStoredValue,
  removeStoredValue,
  removeUserValues,
  writeStoredValue,
} from '../storage/storage';
import type { TokenStorage } from '../storage/types';

const USER_KEY = 'session-user';

/** False without a connection. The next launch repeats the request. */
async function isAccountDeleted(userId: string): Promise<boolean> {
  const { data } = await getDeletionStatus({ path: { userId }, throwOnError: false });
  return data?.isDeleted === true;
}

async function removeUserData(userId: string): Promise<void> {
  await removeUserValues(userId);
  // The preferences belong to the device, so they stay for another user who is signed in.
  if (!getSessionUserId()) clearPreferences();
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

  async updateUser(user: User): Promise<void> {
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

  /** Ends a session that the server has rejected. The outbox stays unless the account is deleted. */
  async endRejectedSession(): Promise<void> {
    const userId = getSessionUserId();
    await this.endSession();
    if (!userId || !(await isAccountDeleted(userId))) return;
    useAccountPromptStore.setState({ prompt: 'account_deleted' });
    await removeUserData(userId);
  }

  /** Removes a deleted user's session and data from this device. Another user's outbox stays. */
  async eraseUser(userId: string): Promise<void> {
    useAccountPromptStore.setState({ prompt: 'account_deleted' });
    await this.endSession();
    await removeUserData(userId);
  }

  /** Removes the data of signed-out users who have since deleted their accounts elsewhere. */
  async eraseDeletedUsers(): Promise<void> {
    for (const userId of await listStoredUserIds()) {
      if (userId !== getSessionUserId() && (await isAccountDeleted(userId)))
        await removeUserData(userId);
    }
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
