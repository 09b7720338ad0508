import { isEqual } from 'es-toolkit';

import type { SignInResponse, User } from '@/api/generated';
import { useClockStore } from '@/stores/clockStore';
import { useSessionStore } from '@/stores/sessionStore';

import { readStoredValue, removeStoredValue, writeStoredValue } from '../storage/storage';
import type { TokenStorage } from '../storage/types';

const USER_KEY = 'session-user';

/** Keeps the session store and the device's storage in step. */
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
