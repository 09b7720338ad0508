import { focusManager, onlineManager, useQuery, useQueryClient } from '@tanstack/react-query';
import { createContext, use, useEffect } from 'react';

import type { User } from '@/api/generated';
import { getCurrentUserOptions } from '@/api/generated/@tanstack/react-query.gen';
import { type EndedSession, useSessionStore } from '@/stores/sessionStore';

import { useServices } from '../common/useServices';
import { useSocketEvent } from '../common/useSocket';

/** Unlike the store, it never changes to null or to another user under a mounted screen. */
export const UserContext = createContext<User | null>(null);

/** The signed-in user. Use it on screens that require a session. */
export function useCurrentUser(): User {
  const user = useOptionalUser();
  if (!user) throw new Error('useCurrentUser must be called while a user is signed in');
  return user;
}

export function useOptionalUser(): User | null {
  return use(UserContext);
}

/** The source of `UserContext`. */
export function useSessionUser(): User | null {
  return useSessionStore((state) => state.session?.user ?? null);
}

export function useEndedSession(): EndedSession | null {
  return useSessionStore((state) => state.endedSession);
}

/** Restores the stored session, and tries again on each foregrounding if that failed. */
export function useSessionRestoration(): 'restoring' | 'unreadable' | 'ready' {
  const { session, crashReporter } = useServices();
  useEffect(() => {
    session
      .restoreSession()
      .then(() => session.eraseDeletedUsers())
      .catch(crashReporter.reportError);
    return focusManager.subscribe(() => void session.restoreSession());
  }, [session, crashReporter]);
  useEffect(() => {
    const completeSignOuts = (): void => void session.completeSignOuts();
    completeSignOuts();
    const cleanupFunctions = [onlineManager, focusManager].map((manager) =>
      manager.subscribe(completeSignOuts),
    );
    return () => cleanupFunctions.forEach((runCleanup) => runCleanup());
  }, [session]);
  return useSessionStore((state) => state.status);
}

/** Synchronizes the socket, the crash reporter and the stored user with the session. */
export function useSessionSync(): void {
  const { session, socket, crashReporter } = useServices();
  const queryClient = useQueryClient();
  const token = useSessionStore((state) => state.session?.token);
  const userId = useOptionalUser()?.id ?? null;

  const {
    data: user,
    dataUpdatedAt,
    refetch: refetchUser,
  } = useQuery({
    ...getCurrentUserOptions(),
    enabled: token !== undefined,
  });
  useEffect(() => {
    if (user) void session.updateUser(user);
  }, [session, user, dataUpdatedAt]);

  useEffect(() => crashReporter.setUserId(userId), [crashReporter, userId]);

  useEffect(() => {
    if (!token) return;
    socket.connect();
    return socket.disconnect;
  }, [socket, token]);

  useSocketEvent(
    'connect',
    () => void queryClient.invalidateQueries(undefined, { cancelRefetch: false }),
  );
  useSocketEvent('access:update', () => void refetchUser());
}
