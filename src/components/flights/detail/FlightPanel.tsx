import { isEqual } from 'es-toolkit';
import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Column, IconButton, Row, Text } from '@/components/common';
import { spacing } from '@/theme';

import type { FlightDetail } from './flightDetail';
import FlightMenu from './FlightMenu';
import FlightStatusChip from './FlightStatusChip';
import FlightTabs from './FlightTabs';

interface FlightPanelProps {
  detail: FlightDetail;
  onOpenFlight: (flightId: string) => void;
  onClose: () => void;
}

/** Flight detail beside the overview's map. */
function FlightPanel({ detail, onOpenFlight, onClose }: FlightPanelProps): ReactElement {
  return (
    <Column role="region" aria-label="Flight detail" flex={1}>
      <Row style={styles.header}>
        <Row wrap flex={1} rowGap={0}>
          <Text variant="headlineSmall" headingLevel={2}>
            {detail.label} flight
          </Text>
          <FlightStatusChip summary={detail} />
        </Row>
        <FlightMenu detail={detail} />
        <IconButton icon="close" label="Close flight detail" onPress={onClose} />
      </Row>
      <FlightTabs detail={detail} onOpenFlight={onOpenFlight} />
    </Column>
  );
}

const styles = StyleSheet.create({
  header: { gap: 0, paddingTop: spacing.xs, paddingLeft: spacing.lg },
});

export default memo(FlightPanel, isEqual);
