import { isActiveParticipant, MAX_PLAYERS_PER_FLIGHT } from '@fairpace/domain';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { StartSheetFlight } from '@/api/generated';
import { Button, Card, Column, Menu, type MenuItem, Row, Text } from '@/components/common';
import { spacing } from '@/theme';
import {
  formatClockTime,
  formatHoleTitle,
  formatStartHole,
  joinDetails,
  type NamedNines,
} from '@/utils';

import { formatStart } from '../wording';
import FlightPlayerRow from './FlightPlayerRow';
import type { PlayerMover } from './usePlayerMover';

interface FlightCardProps {
  flight: StartSheetFlight;
  course: NamedNines;
  menuItems: MenuItem[];
  /** Omitted when the flights are read-only. */
  mover?: PlayerMover;
}

export default function FlightCard({
  flight,
  course,
  menuItems,
  mover,
}: FlightCardProps): ReactElement {
  const { id, participants } = flight;
  const start = formatStart(flight, course);
  const isMoveTarget =
    mover?.selectedPlayer !== undefined &&
    mover.selectedPlayer.flightId !== id &&
    participants.filter(isActiveParticipant).length < MAX_PLAYERS_PER_FLIGHT;

  return (
    <Card isFlush style={styles.card}>
      <Column role="group" aria-label={`Flight at ${start}`}>
        <Row gap="md" style={styles.header}>
          <Text variant="headlineLarge">
            {formatClockTime(flight.teeTime, flight.utcOffsetMinutes)}
          </Text>
          <Column flex={1}>
            <Text variant="titleSmall" numberOfLines={1}>
              {joinDetails(
                formatHoleTitle(formatStartHole(flight, course)),
                mover && flight.hasStarted && 'Started',
              )}
            </Text>
            <Text selectable variant="bodySmall" color="onSurfaceVariant" numberOfLines={1}>
              Code {flight.code}
            </Text>
          </Column>
          {isMoveTarget ? (
            <Button
              variant="tonal"
              label="Move here"
              accessibilityLabel={`Move here: ${start}`}
              onPress={() => mover.moveSelectedPlayer(id)}
            />
          ) : (
            mover && <Menu label={`Actions for ${start}`} items={menuItems} />
          )}
        </Row>
        {participants.map((player) => (
          <FlightPlayerRow key={player.id} player={player} mover={mover} />
        ))}
        {participants.length === 0 && (
          <Text color="onSurfaceVariant" style={styles.empty}>
            No players yet. Choose one to move here.
          </Text>
        )}
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1 },
  header: { minHeight: 64, padding: spacing.sm, paddingLeft: spacing.lg },
  empty: { padding: spacing.lg, paddingTop: 0 },
});
