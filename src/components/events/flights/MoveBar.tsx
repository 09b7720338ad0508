import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import type { Participant } from '@/api/generated';
import { Button, Card, Column, IconButton, Row, Text } from '@/components/common';
import { spacing } from '@/theme';

import ParticipantDialog from '../participants/ParticipantDialog';
import type { EventProps } from '../types';
import type { PlayerMover } from './usePlayerMover';

interface MoveBarProps extends EventProps {
  player: Participant;
  mover: PlayerMover;
}

export default function MoveBar({ event, course, player, mover }: MoveBarProps): ReactElement {
  const [isReplacing, setIsReplacing] = useState(false);
  const hasFlight = player.flightId !== null;

  function replacePlayer(substitute: Participant): void {
    setIsReplacing(false);
    mover.choosePlayer(substitute);
  }

  return (
    <Card color="brand" style={styles.card}>
      <Row wrap justify="flex-end">
        <Column role="status" aria-live="polite" style={styles.text}>
          <Text variant="titleMedium" color="onBrand" numberOfLines={1}>
            Moving {player.name}
          </Text>
          <Text variant="bodySmall" color="onBrandVariant">
            Choose a flight, or a player to {hasFlight ? 'swap with' : 'replace'}.
          </Text>
        </Column>
        {hasFlight && (
          <Button variant="onBrand" label="Replace" onPress={() => setIsReplacing(true)} />
        )}
        {hasFlight && !player.hasScores && (
          <Button
            variant="onBrand"
            label="Take out"
            onPress={() => mover.moveSelectedPlayer(null)}
          />
        )}
        <IconButton
          variant="onBrand"
          icon="close"
          label="Cancel the move"
          isBusy={mover.isSaving}
          onPress={mover.clearSelection}
        />
      </Row>
      {isReplacing && (
        <ParticipantDialog
          event={event}
          course={course}
          title={`Who replaces ${player.name}?`}
          submitLabel="Add and replace"
          onSaved={replacePlayer}
          onDismiss={() => setIsReplacing(false)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.md },
  text: { flexGrow: 1, flexShrink: 1, flexBasis: 280 },
});
