import { hasRecentPosition, MS_PER_MINUTE, type Timestamp } from '@fairpace/domain';
import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { SuspensionAcknowledgements, UnacknowledgedFlight } from '@/api/generated';
import { Chip, Dialog, ListRow, Notice, QueryView, SkeletonList } from '@/components/common';
import { useNow } from '@/hooks/common/useNow';
import { spacing } from '@/theme';
import { joinDetails, formatHoleTitle } from '@/utils';

import { formatStartLabel } from '../flightWording';

interface UnacknowledgedFlightsDialogProps {
  query: UseQueryResult<SuspensionAcknowledgements, unknown>;
  onFlightPress: (flightId: string) => void;
  onDismiss: () => void;
}

function describePosition({ status, estimate, currentHoleLabel }: UnacknowledgedFlight): string {
  if (estimate) return `${formatHoleTitle(estimate.holeLabel)}, estimated`;
  return status === 'waiting' ? 'Not started' : formatHoleTitle(currentHoleLabel);
}

/** A locked phone receives alerts only in the responses to its positions. */
function renderContactChip(flight: UnacknowledgedFlight, now: Timestamp): ReactElement | undefined {
  if (!flight.hasPhone) return <Chip label="No phone" tone="warning" />;
  if (flight.status === 'waiting' || hasRecentPosition(flight, now)) return undefined;
  return <Chip label="No contact" tone="warning" />;
}

export default function UnacknowledgedFlightsDialog({
  query,
  onFlightPress,
  onDismiss,
}: UnacknowledgedFlightsDialogProps): ReactElement {
  const now = useNow(MS_PER_MINUTE);
  return (
    <Dialog
      title="Not acknowledged"
      description="These flights may not know that play is suspended. Go in person to those without a phone or contact."
      onDismiss={onDismiss}
    >
      <QueryView
        query={query}
        skeleton={<SkeletonList variant="rows" />}
        isEmpty={({ unacknowledgedFlights }) => unacknowledgedFlights.length === 0}
        empty={<Notice tone="ok">Every flight has now acknowledged.</Notice>}
      >
        {({ unacknowledgedFlights }) => (
          <View style={styles.rows}>
            {unacknowledgedFlights.map((flight) => (
              <ListRow
                key={flight.id}
                title={joinDetails(
                  formatStartLabel(flight, flight.utcOffsetMinutes),
                  describePosition(flight),
                )}
                subtitle={flight.playerNames.join(', ')}
                trailing={renderContactChip(flight, now)}
                hasDivider
                onPress={() => onFlightPress(flight.id)}
              />
            ))}
          </View>
        )}
      </QueryView>
    </Dialog>
  );
}

const styles = StyleSheet.create({
  rows: { marginHorizontal: -spacing.lg },
});
