import { isTeamFormat } from '@fairpace/domain';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { EventRankingRow } from '@/api/generated';
import { Icon, Row, Text } from '@/components/common';
import { MIN_TOUCH_SIZE, spacing, useAppTheme } from '@/theme';
import { formatPosition, formatRankedValue, formatThru } from '@/utils/standings';

import type { RankedSettings } from './challengeWording';

interface RankingRowProps {
  row: EventRankingRow;
  rules: RankedSettings;
}

export default function RankingRow({ row, rules }: RankingRowProps): ReactElement {
  const { colors } = useAppTheme();
  const isPlaying = row.thru > 0 && row.thru < row.holeCount;
  const isTeam = isTeamFormat(rules.format);
  const name = row.name ?? `${isTeam ? 'Team' : 'Player'} ${row.playerNumber}`;
  const ownName = isTeam ? 'Your team' : 'You';

  return (
    <Row accessible style={[styles.row, row.isOwn && { backgroundColor: colors.selected }]}>
      <Text variant="titleLarge" style={styles.position}>
        {formatPosition(row)}
      </Text>
      <Row flex={1} gap="xs">
        <Text variant="titleMedium" numberOfLines={1} style={styles.name}>
          {row.isOwn ? ownName : name}
        </Text>
        {row.position === 1 && <Icon name="crown" size={18} color={colors.crown} label="Leader" />}
      </Row>
      {row.thru > 0 && (
        <Text variant="bodySmall" color="onSurfaceVariant">
          {isPlaying && 'thru '}
          {formatThru(row.thru, row.holeCount)}
        </Text>
      )}
      <Text variant="headlineSmall" align="right" style={styles.value}>
        {formatRankedValue(row.value, rules)}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: MIN_TOUCH_SIZE, paddingHorizontal: spacing.lg },
  position: { minWidth: 36 },
  value: { minWidth: 48 },
  name: { flexShrink: 1 },
});
