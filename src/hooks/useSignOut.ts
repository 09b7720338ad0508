import { signOut } from '@/api/generated';
import { removePersistedQueries } from '@/api/queryPersistence';
import { getSessionToken } from '@/stores/sessionStore';

import { useServices } from './useServices';
import { useCurrentUser } from './useSession';

/** Signs out at once, also without a connection. */
export function useSignOut(): () => Promise<void> {
  const { session } = useServices();
  const user = useCurrentUser();
  return async () => {
    void signOut({ auth: getSessionToken(), throwOnError: false });
    await session.endSession();
    await removePersistedQueries(user.id);
  };
}
