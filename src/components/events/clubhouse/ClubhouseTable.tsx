import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ClubhouseRow, EventHeader } from '@/api/generated';
import { Icon, Row, Text } from '@/components/common';
import { radii, spacing, useAppTheme } from '@/theme';
import { formatPosition } from '@/utils';

import { listScoreColumns } from '../scoreColumns';
import { getCompetitorNoun } from '../wording';
import { type BoardLayout, COLUMN_HEADER_HEIGHT, scaleFont } from './boardLayout';

interface ClubhouseTableProps {
  event: EventHeader;
  rows: ClubhouseRow[];
  layout: BoardLayout;
}

const FIGURE_COLUMN_WIDTH = 58;
/** For one table across a wide screen. */
const WIDE_FIGURE_COLUMN_WIDTH = 96;

export default function ClubhouseTable({ event, rows, layout }: ClubhouseTableProps): ReactElement {
  const { colors, tones } = useAppTheme();
  const { scale } = layout;
  const columns = listScoreColumns(event).filter(
    ({ priority }) => priority !== 'secondary' || !layout.isNarrow,
  );
  const isWide = layout.isWide && layout.tableCount === 1;
  const cellStyle = { width: (isWide ? WIDE_FIGURE_COLUMN_WIDTH : FIGURE_COLUMN_WIDTH) * scale };
  const paddingHorizontal = spacing.lg * scale;
  const rowGap = spacing.xs * scale;
  const rowStyle = {
    height: layout.rowHeight - rowGap,
    marginBottom: rowGap,
    paddingHorizontal,
    borderRadius: radii.chip * scale,
  };
  const titleProps = {
    role: 'columnheader',
    variant: 'overline',
    color: 'onBrandVariant',
  } as const;
  const titleFont = scaleFont(12, layout);

  function renderRow(row: ClubhouseRow): ReactElement {
    const isLeader = row.position === 1;
    const color = isLeader ? tones.leader.onSolid : colors.onSurface;
    const detailColor = isLeader ? color : colors.onSurfaceVariant;
    return (
      <Row
        key={row.playerNumber}
        role="row"
        style={[rowStyle, { backgroundColor: isLeader ? tones.leader.solid : colors.surface }]}
      >
        <Text
          role="cell"
          variant="titleLarge"
          style={[cellStyle, scaleFont(24, layout), { color }]}
        >
          {formatPosition(row)}
          {row.isDecidedByCountback && '*'}
        </Text>
        <Row role="cell" flex={1}>
          <Text
            variant="titleLarge"
            numberOfLines={1}
            style={[
              styles.name,
              scaleFont(row.players.length > 1 && layout.tableCount > 1 ? 18 : 25, layout),
              { color },
            ]}
          >
            {row.name}
          </Text>
          {isLeader && <Icon name="crown" size={24 * scale} color={color} label="Leader" />}
        </Row>
        {columns.map(({ title, priority, formatValue, isUnderPar }) => (
          <Text
            key={title}
            role="cell"
            variant="titleLarge"
            align="right"
            style={[
              cellStyle,
              priority === 'ranking'
                ? [scaleFont(30, layout), { color }]
                : [scaleFont(22, layout), { color: detailColor }],
              isUnderPar(row) && !isLeader && { color: colors.error },
            ]}
          >
            {formatValue(row)}
          </Text>
        ))}
      </Row>
    );
  }

  return (
    <View role="table" aria-label="Leaderboard">
      <Row role="row" style={{ height: COLUMN_HEADER_HEIGHT * scale, paddingHorizontal }}>
        <Text {...titleProps} style={[cellStyle, titleFont]}>
          Pos
        </Text>
        <Text {...titleProps} style={[styles.playerTitle, titleFont]}>
          {getCompetitorNoun(event)}
        </Text>
        {columns.map(({ title }) => (
          <Text key={title} {...titleProps} align="right" style={[cellStyle, titleFont]}>
            {title}
          </Text>
        ))}
      </Row>
      {rows.map(renderRow)}
    </View>
  );
}

const styles = StyleSheet.create({
  name: { flexShrink: 1 },
  playerTitle: { flex: 1 },
});
