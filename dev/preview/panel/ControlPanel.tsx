import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { Wordmark } from '@/components/brand';
import { Card, Chip, EmptyView, Notice, Row } from '@/components/common';
import { useRoundRuntime } from '@/hooks/useRoundClient';
import { useRoundRouting } from '@/hooks/useRoundRouting';
import { spacing } from '@/theme';

import type { PreviewPhone } from '../previewPhone';
import DeviceControls from './DeviceControls';
import PositionCard from './PositionCard';

interface ControlPanelProps {
  phone: PreviewPhone;
}

export default function ControlPanel({ phone }: ControlPanelProps): ReactElement {
  const runtime = useRoundRuntime();
  const { isRestored } = useRoundRouting();
  const { alerts } = useStore(phone.alertStore);

  return (
    <ScrollView contentContainerStyle={styles.content}>
      <Row gap="md">
        <Wordmark size={32} />
        <Chip label="Phone preview" tone="neutral" />
      </Row>
      {alerts.map(({ id, title, body, canAcknowledge }) => (
        <Notice
          key={id}
          tone="warning"
          icon="bell-ring"
          title={title}
          action={
            canAcknowledge
              ? { label: 'Acknowledge', onPress: () => runtime.handleAcknowledgement(id) }
              : undefined
          }
        >
          {body}
        </Notice>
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
