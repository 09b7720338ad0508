import { isEqual, noop } from 'es-toolkit';

import { getErrorResponse } from '@/api/errors';
import { getCurrentUser, getDeletionStatus, type SignInResponse, type User } from '@/api/generated';
import { useAccountPromptStore } from '@/stores/accountPromptStore';
import { useClockStore } from '@/stores/clockStore';
import { clearPreferences } from '@/stores/preferencesStore';
import { type EndedSession, getSessionUserId, useSessionStore } from '@/stores/sessionStore';

import {
  listStoredUserIds,
  readStoredValue,
  removeStoredValue,
  removeUserValues,
  writeStoredValue,
} from '../storage/storage';
import type { TokenStorage } from '../storage/types';
import { TokenRevoker } from './tokenRevoker';

const TOKEN_KEY = 'session-token';
const USER_KEY = 'session-user';
const ENDED_SESSION_KEY = 'ended-session';

/** A rejected socket carries no reason, so this repeats a request with the rejected token. */
async function fetchEndReason(token: string): Promise<string | null> {
  const reason = await getCurrentUser({ auth: token }).then(
    noop,
    (error: unknown) => getErrorResponse(error)?.params.reason,
  );
  return typeof reason === 'string' ? reason : null;
}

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
  private readonly revoker: TokenRevoker;

  constructor(private readonly tokenStorage: TokenStorage) {
    this.revoker = new TokenRevoker(tokenStorage);
  }

  /** Loads the stored session. It does nothing once a session, or its absence, is known. */
  async restoreSession(): Promise<void> {
    if (useSessionStore.getState().status === 'ready') return;
    try {
      await useClockStore.persist.rehydrate();
      const endedSession = await readStoredValue<EndedSession>(ENDED_SESSION_KEY);
      useSessionStore.setState({
        status: 'ready',
        session: await this.readSession(),
        endedSession,
      });
    } catch {
      // The keychain is unreadable until the first unlock after a restart. That is no sign-out.
      useSessionStore.setState({ status: 'unreadable' });
    }
  }

  /** Signs out of the previous session, if there is one. */
  async startSession({ token, user }: SignInResponse): Promise<void> {
    const previous = useSessionStore.getState().session;
    await this.tokenStorage.writeToken(TOKEN_KEY, token);
    await writeStoredValue(USER_KEY, user);
    await removeStoredValue(ENDED_SESSION_KEY);
    useSessionStore.setState({ status: 'ready', session: { token, user }, endedSession: null });
    if (previous && previous.token !== token) await this.discardSession(previous);
  }

  async updateUser(user: User): Promise<void> {
    const { session } = useSessionStore.getState();
    if (session?.user.id !== user.id || isEqual(session.user, user)) return;
    useSessionStore.setState({ session: { ...session, user } });
    await writeStoredValue(USER_KEY, user);
  }

  /** Needs no connection: `completeSignOuts` ends the server's session later. */
  async endSession(): Promise<void> {
    const { session } = useSessionStore.getState();
    await this.clearSession();
    if (session) await this.discardSession(session);
  }

  /** Repeats the sign-outs that have not reached the server. A failure waits for the next call. */
  completeSignOuts(): Promise<void> {
    return this.revoker.revokeQueuedTokens().catch(noop);
  }

  /** Ends a session that the server has rejected. The outbox stays unless the account is deleted. */
  async endRejectedSession(): Promise<void> {
    const { session } = useSessionStore.getState();
    if (!session) return;
    const { id: userId, email } = session.user;
    await Promise.all([this.clearSession(), this.storeEndedSession({ reason: null, email })]);

    if (await isAccountDeleted(userId)) {
      useAccountPromptStore.setState({ prompt: 'account_deleted' });
      await this.storeEndedSession(null);
      await removeUserData(userId);
    } else await this.storeEndedSession({ reason: await fetchEndReason(session.token), email });
  }

  /** Removes a deleted user's session and data from this device. Another user's outbox stays. */
  async eraseUser(userId: string): Promise<void> {
    useAccountPromptStore.setState({ prompt: 'account_deleted' });
    await this.clearSession();
    await this.storeEndedSession(null);
    await removeUserData(userId);
  }

  /** Removes the data of signed-out users who have since deleted their accounts elsewhere. */
  async eraseDeletedUsers(): Promise<void> {
    for (const userId of await listStoredUserIds()) {
      if (userId !== getSessionUserId() && (await isAccountDeleted(userId)))
        await removeUserData(userId);
    }
  }

  private async clearSession(): Promise<void> {
    useSessionStore.setState({ session: null });
    await removeStoredValue(USER_KEY);
    await this.tokenStorage.removeToken(TOKEN_KEY);
  }

  private async discardSession({ token, user }: SignInResponse): Promise<void> {
    await this.revoker.queueToken(token);
    // A guest cannot sign in again, and the phone's next guest must not find their data.
    if (user.isGuest && user.id !== getSessionUserId()) await removeUserValues(user.id);
    void this.completeSignOuts();
  }

  /** Stored, because the session can end in the background, long before the app is opened. */
  private async storeEndedSession(endedSession: EndedSession | null): Promise<void> {
    if (getSessionUserId()) return;
    useSessionStore.setState({ endedSession });
    await writeStoredValue(ENDED_SESSION_KEY, endedSession);
  }

  private async readSession(): Promise<SignInResponse | null> {
    const user = await readStoredValue<User>(USER_KEY);
    if (!user) {
      // The stored user is also the install marker: the iOS keychain survives a reinstall.
      await this.tokenStorage.removeToken(TOKEN_KEY);
      return null;
    }
    const token = await this.tokenStorage.readToken(TOKEN_KEY);
    return token ? { token, user } : null;
  }
}
