import { create } from 'zustand';

import type { SignInResponse } from '@/api/generated';

/** A session that the server ended, until someone signs in again. */
export interface EndedSession {
  /** The `reason` of the server's `unauthenticated` error. Null when it gave none. */
  reason: string | null;
  email: string | null;
}

interface SessionState {
  /** `unreadable`: storage failed, so it is unknown whether a session exists. */
  status: 'restoring' | 'unreadable' | 'ready';
  session: SignInResponse | null;
  endedSession: EndedSession | null;
}

/** Only `SessionService` writes it. */
export const useSessionStore = create<SessionState>(() => ({
  status: 'restoring',
  session: null,
  endedSession: null,
}));

export function getSessionToken(): string | undefined {
  return useSessionStore.getState().session?.token;
}

export function getSessionUserId(): string | undefined {
  return useSessionStore.getState().session?.user.id;
}
