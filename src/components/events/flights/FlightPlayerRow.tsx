import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { Participant } from '@/api/generated';
import { Chip, Icon, Row, Text, Touchable } from '@/components/common';
import { MIN_TOUCH_SIZE, spacing, useAppTheme } from '@/theme';
import { formatHandicapIndex } from '@/utils';

import ParticipantStatusChip from '../participants/ParticipantStatusChip';
import { formatTeam } from '../wording';
import type { PlayerMover } from './usePlayerMover';

interface FlightPlayerRowProps {
  player: Participant;
  mover?: PlayerMover;
}

export default function FlightPlayerRow({ player, mover }: FlightPlayerRowProps): ReactElement {
  const { colors, tones } = useAppTheme();
  const isSelected = mover?.selectedPlayer?.id === player.id;

  return (
    <Touchable
      disabled={!mover}
      isCurrent={isSelected}
      onPress={() => mover?.choosePlayer(player)}
      style={[
        styles.row,
        { borderColor: colors.outlineVariant },
        isSelected && { backgroundColor: colors.selected },
      ]}
    >
      <Row flex={1}>
        <Text variant="titleSmall" numberOfLines={2} style={styles.name}>
          {player.name}
        </Text>
        {player.accountName !== null && (
          <Icon name="cellphone-check" size={16} color={tones.ok.text} label="Joined in the app" />
        )}
      </Row>
      {player.team !== null && <Chip label={formatTeam(player.team)} style={styles.name} />}
      <ParticipantStatusChip status={player.status} />
      {player.handicap !== null && (
        <Text variant="bodySmall" color="onSurfaceVariant">
          Hcp {formatHandicapIndex(player.handicap)}
        </Text>
      )}
      {mover && (
        <Icon
          name={isSelected ? 'check-circle' : 'swap-horizontal'}
          size={18}
          color={mover.selectedPlayer ? colors.primary : colors.outline}
        />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: MIN_TOUCH_SIZE,
    paddingLeft: spacing.lg,
    paddingRight: spacing.xxl,
    borderTopWidth: 1,
  },
  name: { flexShrink: 1 },
});
