import { useQueryClient } from '@tanstack/react-query';

import { countUnsentFlags } from '@/api/flagMutation';
import { removePersistedQueries } from '@/api/queryPersistence';
import { useConfirm } from '@/components/common';
import type { RoundClient } from '@/services/round/roundClient';
import { unsavedChangesStore } from '@/stores/unsavedChangesStore';

import { useServices } from './useServices';
import { useCurrentUser } from './useSession';
import { summarizeOperations } from './useSyncStatus';

function getSignOutWarning(
  client: RoundClient | null | undefined,
  unsentFlagCount: number,
): string | null {
  if (unsentFlagCount > 0) return 'Flags that are still waiting for a signal will be lost.';
  if (unsavedChangesStore.getState() > 0) return 'Your unsaved edits will be lost.';
  if (!client) return null;
  const pendingSummary = summarizeOperations(client.store.getState().entries);
  if (pendingSummary)
    return `Not sent yet: ${pendingSummary}. Nothing more is sent until you sign in on this phone again.`;
  return client.tracker.isTracking()
    ? 'Your round is still in play. This phone stops tracking it when you sign out.'
    : null;
}

/** Signs out, also without a connection. It asks first during a round or with unsent changes. */
export function useSignOut(): () => Promise<void> {
  const { session, roundRuntime } = useServices();
  const user = useCurrentUser();
  const confirm = useConfirm();
  const queryClient = useQueryClient();

  async function confirmSignOut(): Promise<boolean> {
    const client = roundRuntime?.store.getState().client;
    const message = getSignOutWarning(client, countUnsentFlags(queryClient));
    if (!message) return true;
    return confirm({
      title: 'Sign out?',
      message,
      confirmLabel: 'Sign out anyway',
      isDestructive: true,
    });
  }

  return async () => {
    if (!(await confirmSignOut())) return;
    await session.endSession();
    await removePersistedQueries(user.id);
  };
}
