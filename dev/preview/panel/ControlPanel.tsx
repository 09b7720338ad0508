import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { Wordmark } from '@/components/brand';
import { Card, Chip, EmptyView, Row } from '@/components/common';
import { useFlightRouting } from '@/hooks/navigation/useFlightRouting';
import { spacing } from '@/theme';

import type { PreviewPhone } from '../previewPhone';
import AlertNotice from './AlertNotice';
import DeviceControls from './DeviceControls';
import PositionCard from './PositionCard';

interface ControlPanelProps {
  phone: PreviewPhone;
}

export default function ControlPanel({ phone }: ControlPanelProps): ReactElement {
  const { isRestored } = useFlightRouting();
  const { alerts } = useStore(phone.alertStore);

  return (
    <ScrollView contentContainerStyle={styles.content}>
      <Row gap="md">
        <Wordmark size={32} />
        <Chip label="Phone preview" tone="neutral" />
      </Row>
      {alerts.map((alert) => (
        <AlertNotice key={alert.id} alert={alert} />
      ))}
      <Card style={styles.position}>
        {isRestored ? (
          <PositionCard phone={phone} />
        ) : (
          <EmptyView
            illustration="map"
            title="Sign in on the phone"
            message="Then move it around a course from here. The test logins are in dev/README.md."
          />
        )}
      </Card>
      <DeviceControls store={phone.deviceStore} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.md, padding: spacing.xs },
  position: { flexGrow: 1 },
});
