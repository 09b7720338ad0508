import { removePersistedQueries } from '@/api/queryPersistence';
import type { QueuedOperation } from '@/services/flight/outbox/operations';
import { unsavedChangesStore } from '@/stores/unsavedChangesStore';

import { useConfirm } from '../common/useFeedback';
import { useServices } from '../common/useServices';
import { summarizeOperations } from '../outbox/useSyncStatus';
import { useCurrentUser } from './useSession';

function getSignOutWarning(
  queuedOperations: QueuedOperation[],
  isTracking: boolean,
): string | null {
  if (unsavedChangesStore.getState() > 0) return 'Your unsaved edits will be lost.';
  const pendingSummary = summarizeOperations(queuedOperations);
  if (pendingSummary)
    return `Not sent yet: ${pendingSummary}. Nothing more is sent until you sign in on this device again.`;
  return isTracking
    ? 'Your round is still in play. This phone stops tracking it when you sign out.'
    : null;
}

/** Signs out, also without a connection. It asks first during a round or with unsent changes. */
export function useSignOut(): () => Promise<void> {
  const { session, flightRuntime, outboxClientStore } = useServices();
  const user = useCurrentUser();
  const confirm = useConfirm();

  async function confirmSignOut(): Promise<boolean> {
    const queuedOperations =
      outboxClientStore.getState().client?.store.getState().queuedOperations ?? [];
    const isTracking = flightRuntime?.store.getState().client?.tracker.isTracking() ?? false;
    const message = user.isGuest
      ? 'A guest cannot sign in again, so this round leaves the phone for good.'
      : getSignOutWarning(queuedOperations, isTracking);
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
    await flightRuntime?.store.getState().client?.endDutyAndFlush();
    await session.endSession();
    await removePersistedQueries(user.id);
  };
}
