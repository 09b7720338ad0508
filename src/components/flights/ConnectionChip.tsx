import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Chip } from '@/components/common';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useIsSocketConnected } from '@/hooks/useSocket';

const APPEARANCES = {
  connected: { label: 'Live', tone: 'ok', icon: 'access-point' },
  connecting: { label: 'Connecting', tone: 'warning', icon: 'sync' },
  offline: { label: 'Offline', tone: 'neutral', icon: 'cloud-off-outline' },
} as const;

export default function ConnectionChip(): ReactElement {
  const isOnline = useIsOnline();
  const socketState = useIsSocketConnected() ? 'connected' : 'connecting';

  return (
    <View role="status" aria-live="polite">
      <Chip {...APPEARANCES[isOnline ? socketState : 'offline']} />
    </View>
  );
}
