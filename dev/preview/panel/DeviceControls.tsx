import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { Card, Column, SegmentedChoice, Text } from '@/components/common';
import { SwitchRow } from '@/components/forms';

import { ACCURATE_GPS_METERS, type DeviceStore } from '../deviceStore';

interface DeviceControlsProps {
  store: DeviceStore;
}

const WEAK_GPS_METERS = 65;

const ACCESS_OPTIONS = [
  { value: 'undetermined', label: 'Not asked' },
  { value: 'granted', label: 'Allowed' },
  { value: 'approximate', label: 'Approximate' },
  { value: 'denied', label: 'Denied' },
  { value: 'services_off', label: 'Off' },
] as const;

export default function DeviceControls({ store }: DeviceControlsProps): ReactElement {
  const { locationAccess, accuracyMeters, areAlertsEnabled, isOnline } = useStore(store);
  return (
    <Card>
      <Column gap="sm">
        <Text variant="titleMedium">Location access</Text>
        <SegmentedChoice
          label="Location access"
          options={ACCESS_OPTIONS}
          value={locationAccess}
          onChange={(value) => store.setState({ locationAccess: value })}
        />
        <SwitchRow
          label="Weak GPS"
          hint={`Positions are accurate to ${WEAK_GPS_METERS} m, so the app discards them`}
          value={accuracyMeters === WEAK_GPS_METERS}
          onChange={(isWeak) =>
            store.setState({ accuracyMeters: isWeak ? WEAK_GPS_METERS : ACCURATE_GPS_METERS })
          }
        />
        <SwitchRow
          label="Notifications off"
          value={!areAlertsEnabled}
          onChange={(isOff) => store.setState({ areAlertsEnabled: !isOff })}
        />
        <SwitchRow
          label="Offline"
          hint="Reload the page for a cold start without signal"
          value={!isOnline}
          onChange={(isOffline) => store.setState({ isOnline: !isOffline })}
        />
      </Column>
    </Card>
  );
}
