import type { ReactElement } from 'react';

import { Notice } from '@/components/common';
import { useRootNavigation } from '@/hooks/navigation/useRootNavigation';
import { useSyncStatus } from '@/hooks/outbox/useSyncStatus';

export default function SyncNotice(): ReactElement | null {
  const navigation = useRootNavigation();
  const { pendingSummary, deadLetterSummary } = useSyncStatus();
  const action = { label: 'Review', onPress: () => navigation.navigate('SyncStatus') };

  if (deadLetterSummary !== null) {
    return (
      <Notice tone="warning" action={action}>
        {deadLetterSummary}
      </Notice>
    );
  }
  if (pendingSummary === null) return null;
  return (
    <Notice icon="cloud-upload-outline" action={action}>
      {pendingSummary}
    </Notice>
  );
}
