import type { ReactElement } from 'react';

import { Notice } from '@/components/common';
import { useSyncStatus } from '@/hooks/useSyncStatus';
import { useRootNavigation } from '@/navigation/useRootNavigation';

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
