import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { EventHeader, EventRankingRow } from '@/api/generated';
import { Icon, Row, Text } from '@/components/common';
import { MIN_TOUCH_SIZE, spacing, useAppTheme } from '@/theme';
import { formatPosition, formatThru } from '@/utils/standings';

import { formatRankedValue } from './challengeWording';

interface RankingRowProps {
  row: EventRankingRow;
  rules: Pick<EventHeader, 'format' | 'rankingBasis'> & { holeCount: number };
}

export default function RankingRow({ row, rules }: RankingRowProps): ReactElement {
  const { colors } = useAppTheme();
  const isPlaying = row.thru > 0 && row.thru < rules.holeCount;

  return (
    <Row accessible style={[styles.row, row.isOwn && { backgroundColor: colors.selected }]}>
      <Text variant="titleLarge" style={styles.position}>
        {formatPosition(row)}
      </Text>
      <Row flex={1} gap="xs">
        <Text variant="titleMedium" numberOfLines={1} style={styles.name}>
          {row.isOwn ? 'You' : (row.name ?? `Player ${row.playerNumber}`)}
        </Text>
        {row.position === 1 && <Icon name="crown" size={18} color={colors.crown} label="Leader" />}
      </Row>
      {row.thru > 0 && (
        <Text variant="bodySmall" color="onSurfaceVariant">
          {isPlaying && 'thru '}
          {formatThru(row.thru, rules.holeCount)}
        </Text>
      )}
      <Text variant="headlineSmall" align="right" style={styles.value}>
        {formatRankedValue(row, rules)}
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
