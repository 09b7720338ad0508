import type { ReactElement } from 'react';

import { Notice } from '@/components/common';
import { useSyncStatus } from '@/hooks/useSyncStatus';
import { useRootNavigation } from '@/navigation/useRootNavigation';
import { formatCount } from '@/utils';

export default function SyncNotice(): ReactElement | null {
  const navigation = useRootNavigation();
  const { pendingSummary, deadLetterCount } = useSyncStatus();
  const action = { label: 'Review', onPress: () => navigation.navigate('SyncStatus') };

  if (deadLetterCount > 0) {
    return (
      <Notice tone="warning" action={action}>
        {`${formatCount(deadLetterCount, 'change was', 'changes were')} not accepted`}
      </Notice>
    );
  }
  if (pendingSummary === null) return null;
  return (
    <Notice icon="cloud-upload-outline" action={action}>
      {`${pendingSummary} saved on this phone`}
    </Notice>
  );
}
