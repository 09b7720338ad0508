import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  Column,
  CountBadge,
  Icon,
  IconCircle,
  ListRow,
  PACE_APPEARANCES,
  Row,
  Text,
} from '@/components/common';
import { spacing } from '@/theme';
import { formatCount, formatDelta, joinDetails } from '@/utils';

import type { FlightSummary } from '../flightSummaries';

/** Primitives only, so that `memo` skips every row whose text has not changed. */
interface FlightRowProps extends Omit<FlightSummary, 'flight'> {
  flightId: string;
  holeNumber: number;
  unreadReplyCount: number;
  isSelected: boolean;
  onPress: (flightId: string) => void;
}

function formatAccessibilityLabel(row: FlightRowProps): string {
  const parts = [
    `${row.label} on hole ${row.holeNumber}`,
    !row.isEnded && PACE_APPEARANCES[row.status].label,
    row.deltaMin !== null && `${formatDelta(row.deltaMin)} min`,
    row.description,
    row.finishTime !== null && `finish ${row.finishTime}`,
    row.isMarshalDispatched && 'marshal dispatched',
    row.unreadReplyCount > 0 && formatCount(row.unreadReplyCount, 'unread reply', 'unread replies'),
  ];
  return [...new Set(parts)].filter(Boolean).join(', ');
}

function FlightRow(row: FlightRowProps): ReactElement {
  const { icon, tone } = PACE_APPEARANCES[row.status];
  const isFinished = row.isEnded && row.status !== 'no_position';

  return (
    <ListRow
      title={joinDetails(row.label, `Hole ${row.holeNumber}`)}
      subtitle={row.description}
      accessibilityLabel={formatAccessibilityLabel(row)}
      tone={row.needsMarshal ? 'behind' : undefined}
      hasDivider
      isSelected={row.isSelected}
      onPress={() => row.onPress(row.flightId)}
      leading={
        <View>
          <IconCircle
            icon={isFinished ? 'flag-checkered' : icon}
            tone={isFinished ? 'neutral' : tone}
          />
          <CountBadge count={row.unreadReplyCount} style={styles.badge} />
        </View>
      }
      trailing={
        <Column align="flex-end">
          <Row gap="xs">
            {row.isMarshalDispatched && <Icon name="golf-cart" size={18} />}
            {row.deltaMin !== null && (
              <Text variant="headlineSmall" tone={tone}>
                {formatDelta(row.deltaMin)}
              </Text>
            )}
          </Row>
          {row.finishTime !== null && (
            <Row gap="xs">
              <Icon name="flag-checkered" size={11} />
              <Text variant="caption" color="onSurfaceVariant">
                {row.finishTime}
              </Text>
            </Row>
          )}
        </Column>
      }
    />
  );
}

export default memo(FlightRow);

const styles = StyleSheet.create({
  badge: { position: 'absolute', top: -spacing.xs, right: -spacing.xs },
});
