import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Chip } from '@/components/common';
import { useIsOnline } from '@/hooks/common/useIsOnline';
import { useIsSocketConnected } from '@/hooks/common/useSocket';

interface ConnectionChipProps {
  /** For a crowded header. The page's own notice says when the phone is offline. */
  showsOnlyConnecting?: boolean;
}

const APPEARANCES = {
  connected: { label: 'Live', tone: 'ok', icon: 'access-point' },
  connecting: { label: 'Connecting', tone: 'warning', icon: 'sync' },
  offline: { label: 'Offline', tone: 'neutral', icon: 'cloud-off-outline' },
} as const;

export default function ConnectionChip({
  showsOnlyConnecting,
}: ConnectionChipProps): ReactElement | null {
  const isOnline = useIsOnline();
  const socketState = useIsSocketConnected() ? 'connected' : 'connecting';
  const state = isOnline ? socketState : 'offline';
  if (state !== 'connecting' && showsOnlyConnecting) return null;

  return (
    <View role="status" aria-live="polite">
      <Chip {...APPEARANCES[state]} />
    </View>
  );
}
