import { useMutation } from '@tanstack/react-query';
import { Fragment, type ReactElement } from 'react';

import {
  Button,
  EmptyView,
  Notice,
  SectionHeading,
  useActionRunner,
  useToast,
} from '@/components/common';
import { Screen } from '@/components/layout';
import SyncRowList from '@/components/sync/SyncRowList';
import { groupDeadLetters, listSyncRows } from '@/components/sync/syncRows';
import { useOptionalActiveFlight } from '@/hooks/activeFlight/useActiveFlight';
import { useIsOnline } from '@/hooks/common/useIsOnline';
import { useCloseScreen } from '@/hooks/navigation/useCloseScreen';
import { useOutbox } from '@/hooks/outbox/useSyncStatus';

const DISMISSAL_CONFIRMATION = {
  title: 'Clear this list?',
  message: 'The changes that were not accepted are removed from this phone.',
  confirmLabel: 'Clear',
  isDestructive: true,
};

export default function SyncStatusScreen(): ReactElement {
  const { queuedOperations, deadLetters, flushOutbox, dismissDeadLetters } = useOutbox();
  const activeFlight = useOptionalActiveFlight();
  const isOnline = useIsOnline();
  const closeScreen = useCloseScreen();
  const showToast = useToast();
  const runAction = useActionRunner();
  const flush = useMutation({
    mutationFn: flushOutbox,
    onSuccess: (isEmpty) => {
      if (!isEmpty)
        showToast('Could not send yet. Everything stays saved on this phone.', { isError: true });
    },
  });
  // A single fix is on its way, and would make the list flash every 15 s.
  const isWaiting =
    queuedOperations.length > 1 || queuedOperations.some(({ type }) => type !== 'fix');

  return (
    <Screen
      title="Unsent changes"
      onBack={closeScreen}
      actions={
        isWaiting && (
          <Button
            size="large"
            icon="cloud-upload"
            label="Send now"
            isBusy={flush.isPending}
            onPress={() => flush.mutate()}
          />
        )
      }
    >
      {!isWaiting && deadLetters.length === 0 && (
        <EmptyView
          illustration="scorecard"
          title="Everything is sent"
          message="Without signal, your scores and messages wait here and are sent later."
          action={{ label: 'Done', onPress: closeScreen }}
        />
      )}
      {deadLetters.length > 0 && (
        <>
          <SectionHeading title="Not accepted" />
          {groupDeadLetters(deadLetters, activeFlight).map(({ reason, rows }) => (
            <Fragment key={reason}>
              <Notice tone="warning" icon="alert">
                {reason}
              </Notice>
              <SyncRowList rows={rows} tone="warning" />
            </Fragment>
          ))}
          <Button
            variant="outlined"
            label="Clear this list"
            onPress={() =>
              runAction({ confirmation: DISMISSAL_CONFIRMATION, sendRequest: dismissDeadLetters })
            }
          />
        </>
      )}
      {isWaiting && (
        <>
          <SectionHeading title="Waiting to be sent" />
          <Notice
            tone="neutral"
            icon={isOnline ? 'cloud-sync-outline' : 'cloud-off-outline'}
            title={isOnline ? 'Trying to send' : 'No signal'}
          >
            Nothing is lost. Fairpace sends these by itself once it has a connection.
          </Notice>
          <SyncRowList rows={listSyncRows(queuedOperations, activeFlight)} tone="neutral" />
        </>
      )}
    </Screen>
  );
}
