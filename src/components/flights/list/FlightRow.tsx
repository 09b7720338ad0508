import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  Column,
  CountBadge,
  Icon,
  IconCircle,
  type IconName,
  ListRow,
  PACE_APPEARANCES,
  Row,
  Text,
} from '@/components/common';
import { spacing } from '@/theme';
import { formatCount, formatDelta, joinDetails } from '@/utils';

import type { FlightSummary } from '../flightSummaries';

/** Primitives only, so that `memo` skips every row whose text has not changed. */
export interface FlightRowContent extends Omit<FlightSummary, 'flight'> {
  flightId: string;
  unreadReplyCount: number;
}

interface FlightRowProps extends FlightRowContent {
  isSelected: boolean;
  onPress: (flightId: string) => void;
}

/** What the row's icons, colours and figures show, for screen readers. */
function describeStatus(row: FlightRowProps): string {
  const parts = [
    !row.isEnded && !row.isEstimated && PACE_APPEARANCES[row.status].label,
    row.deltaMin !== null && `${formatDelta(row.deltaMin)} min`,
    row.finishTime !== null && `finish ${row.finishTime}`,
    row.isMarshalDispatched && 'marshal dispatched',
    row.unreadReplyCount > 0 && formatCount(row.unreadReplyCount, 'unread reply', 'unread replies'),
  ];
  return parts.filter((part) => part && part !== row.description).join(', ');
}

function getStatusIcon({ isEstimated, isHeldUp, status }: FlightRowProps): IconName {
  if (isEstimated) return 'help';
  return isHeldUp && status !== 'no_position' ? 'timer-sand' : PACE_APPEARANCES[status].icon;
}

function FlightRow(row: FlightRowProps): ReactElement {
  const { tone } = PACE_APPEARANCES[row.status];
  const isFinished = row.isEnded && row.status !== 'no_position';

  return (
    <ListRow
      title={joinDetails(row.label, row.holeText)}
      subtitle={row.description}
      tone={row.needsMarshal ? 'behind' : undefined}
      hasDivider
      isSelected={row.isSelected}
      onPress={() => row.onPress(row.flightId)}
      leading={
        <View aria-hidden>
          <IconCircle
            icon={isFinished ? 'flag-checkered' : getStatusIcon(row)}
            tone={isFinished ? 'neutral' : tone}
          />
          <CountBadge count={row.unreadReplyCount} style={styles.badge} />
        </View>
      }
      trailing={
        <Column role="group" aria-label={describeStatus(row)} align="flex-end">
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
