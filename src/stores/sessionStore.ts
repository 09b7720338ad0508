import { create } from 'zustand';

import type { SignInResponse } from '@/api/generated';

interface SessionState {
  /** `unreadable`: storage failed, so it is unknown whether a session exists. */
  status: 'restoring' | 'unreadable' | 'ready';
  session: SignInResponse | null;
}

/** Only `SessionService` writes it. */
export const useSessionStore = create<SessionState>(() => ({ status: 'restoring', session: null }));

export function getSessionToken(): string | undefined {
  return useSessionStore.getState().session?.token;
}

export function getSessionUserId(): string | undefined {
  return useSessionStore.getState().session?.user.id;
}
