import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { SuspensionAcknowledgements } from '@/api/generated';
import { Chip, Dialog, ListRow, Notice, QueryView, SkeletonList } from '@/components/common';
import { spacing } from '@/theme';
import { joinDetails } from '@/utils';

import { formatFlightLabel } from '../flightWording';

interface UnacknowledgedFlightsDialogProps {
  query: UseQueryResult<SuspensionAcknowledgements, unknown>;
  onFlightPress: (flightId: string) => void;
  onDismiss: () => void;
}

export default function UnacknowledgedFlightsDialog({
  query,
  onFlightPress,
  onDismiss,
}: UnacknowledgedFlightsDialogProps): ReactElement {
  return (
    <Dialog
      title="Not acknowledged"
      description="These flights may not know that play is suspended."
      onDismiss={onDismiss}
    >
      <QueryView
        query={query}
        skeleton={<SkeletonList variant="rows" />}
        isEmpty={({ unacknowledgedFlights }) => unacknowledgedFlights.length === 0}
        empty={<Notice tone="ok">Every flight has now acknowledged.</Notice>}
      >
        {({ unacknowledgedFlights, utcOffsetMinutes }) => (
          <View style={styles.rows}>
            {unacknowledgedFlights.map((flight) => (
              <ListRow
                key={flight.id}
                title={joinDetails(
                  formatFlightLabel(flight, utcOffsetMinutes),
                  flight.status === 'waiting' ? 'Not started' : `Hole ${flight.currentHole}`,
                )}
                subtitle={flight.playerNames.join(', ')}
                trailing={flight.hasPhone ? undefined : <Chip label="No phone" tone="warning" />}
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
