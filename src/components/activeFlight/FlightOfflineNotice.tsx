import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { OfflineNotice } from '@/components/common';
import { useIsOnline } from '@/hooks/common/useIsOnline';
import { useSyncedAt, useSyncStatus } from '@/hooks/outbox/useSyncStatus';
import { spacing } from '@/theme';

/** While the phone is offline, gives the age of the flight's data and what waits to be sent. */
export default function FlightOfflineNotice(): ReactElement | null {
  const isOnline = useIsOnline();
  const syncedAt = useSyncedAt();
  const { pendingSummary } = useSyncStatus();
  if (isOnline || syncedAt === null) return null;

  return (
    <OfflineNotice
      updatedAt={syncedAt}
      pendingSummary={pendingSummary ?? undefined}
      style={styles.notice}
    />
  );
}

const styles = StyleSheet.create({
  notice: { marginHorizontal: spacing.lg, marginTop: spacing.md, marginBottom: spacing.sm },
});
