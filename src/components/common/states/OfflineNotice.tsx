import { MS_PER_SECOND, type Timestamp } from '@fairpace/domain';
import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { useIsOnline } from '@/hooks/common/useIsOnline';
import { useNow } from '@/hooks/common/useNow';
import { formatAge, joinDetails } from '@/utils';

import Notice from '../Notice';

interface OfflineNoticeProps {
  updatedAt: Timestamp;
  /** Makes the notice a warning. */
  isOutdated?: boolean;
  /** What waits to be sent: "3 scores saved on this phone". */
  pendingSummary?: string;
  onRetry?: () => void;
  style?: StyleProp<ViewStyle>;
}

const AGE_REFRESH_INTERVAL_MS = 15 * MS_PER_SECOND;

function getTitle(isOnline: boolean, isOutdated: boolean): string {
  if (isOutdated) return isOnline ? 'Out of date' : 'Offline and out of date';
  return isOnline ? 'Could not refresh' : 'Offline';
}

/** Gives the age of cached content while the network or the server is unreachable. */
export default function OfflineNotice({
  updatedAt,
  isOutdated = false,
  pendingSummary,
  onRetry,
  style,
}: OfflineNoticeProps): ReactElement {
  const isOnline = useIsOnline();
  const now = useNow(AGE_REFRESH_INTERVAL_MS);

  return (
    <Notice
      tone={isOutdated ? 'warning' : 'neutral'}
      icon="cloud-off-outline"
      title={getTitle(isOnline, isOutdated)}
      action={isOnline && onRetry ? { label: 'Try again', onPress: onRetry } : undefined}
      style={style}
    >
      {joinDetails(`Last update ${formatAge(updatedAt, now)}`, pendingSummary)}
    </Notice>
  );
}
