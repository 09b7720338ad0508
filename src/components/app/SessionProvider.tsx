import { hide as hideSplashScreen } from 'expo-splash-screen';
import { type ReactElement, type ReactNode, useDeferredValue, useEffect } from 'react';

import {
  UserContext,
  useSessionRestoration,
  useSessionSync,
  useSessionUser,
} from '@/hooks/account/useSession';
import { useServices } from '@/hooks/common/useServices';
import { useIncomingLinks } from '@/hooks/navigation/useLinks';
import { useAppFonts } from '@/theme';

import FullScreenError from './FullScreenError';
import QueryProvider from './QueryProvider';

interface SessionProviderProps {
  children: ReactNode;
}

function SessionSync(): null {
  useSessionSync();
  return null;
}

/** Waits for the stored session. A change of user remounts `children` with an empty query cache. */
export default function SessionProvider({ children }: SessionProviderProps): ReactElement | null {
  const { session } = useServices();
  const status = useSessionRestoration();
  const user = useSessionUser();
  const userId = user?.id ?? null;
  const isLoaded = useAppFonts() && status !== 'restoring';
  // React renders a deferred update in short tasks. In one, the first screen takes over 100 ms.
  const isReady = useDeferredValue(isLoaded) && isLoaded;
  useIncomingLinks();

  useEffect(() => {
    if (isReady) hideSplashScreen();
  }, [isReady]);

  if (!isReady) return null;
  if (status === 'unreadable') {
    return (
      <FullScreenError
        message="Fairpace could not read your sign-in on this device."
        onRetry={() => session.restoreSession()}
      />
    );
  }
  return (
    <QueryProvider key={userId} userId={userId}>
      <UserContext value={user}>
        <SessionSync />
        {children}
      </UserContext>
    </QueryProvider>
  );
}
