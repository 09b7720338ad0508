import { chunk, range } from 'es-toolkit';
import { type ReactElement, useState } from 'react';
import { type LayoutRectangle, StyleSheet, useWindowDimensions, View } from 'react-native';

import type { ClubhouseLeaderboard } from '@/api/generated';
import { Hills } from '@/components/brand';
import { Column, Icon, Row, Text } from '@/components/common';
import { spacing, useAppTheme } from '@/theme';

import { sortUnstartedRows } from '../sortUnstartedRows';
import { usePageRotation } from '../usePageRotation';
import { calculateBoardLayout, FOOTER_HEIGHT, scaleFont } from './boardLayout';
import ClubhouseFooter from './ClubhouseFooter';
import ClubhouseHeader from './ClubhouseHeader';
import ClubhouseTable from './ClubhouseTable';

interface ClubhouseBoardProps {
  leaderboard: ClubhouseLeaderboard;
}

export default function ClubhouseBoard({ leaderboard }: ClubhouseBoardProps): ReactElement {
  const { event, rows, isVisible } = leaderboard;
  const { colors } = useAppTheme();
  const windowSize = useWindowDimensions();
  const [measuredSize, setMeasuredSize] = useState<LayoutRectangle>();
  const layout = calculateBoardLayout(measuredSize ?? windowSize, rows.length);
  const { scale, tableCount } = layout;
  const pages = chunk(sortUnstartedRows(rows), layout.rowsPerTable * tableCount);
  const rotation = usePageRotation(pages.length);
  const pageRows = pages[rotation.pageIndex];
  const tables = pageRows && chunk(pageRows, Math.ceil(pageRows.length / tableCount));
  const gap = (layout.isNarrow ? spacing.lg : spacing.xxxl) * scale;

  return (
    <View
      role="main"
      onLayout={({ nativeEvent }) => setMeasuredSize(nativeEvent.layout)}
      style={[styles.board, { backgroundColor: colors.brand }]}
    >
      <View style={[StyleSheet.absoluteFill, { paddingHorizontal: gap }]}>
        <Hills variant="sidebar" height={FOOTER_HEIGHT * scale} style={styles.hills} />
        <ClubhouseHeader leaderboard={leaderboard} layout={layout} />
        {tables ? (
          <Row flex={1} align="flex-start" style={{ gap }}>
            {range(tableCount).map((index) => (
              <Column key={index} flex={1}>
                {tables[index] && (
                  <ClubhouseTable event={event} rows={tables[index]} layout={layout} />
                )}
              </Column>
            ))}
          </Row>
        ) : (
          <Column flex={1} align="center" gap="lg" style={styles.message}>
            <Icon name="trophy-outline" size={96 * scale} color={colors.accent} />
            <Text
              variant="displaySmall"
              color="onBrand"
              align="center"
              style={scaleFont(40, layout)}
            >
              {isVisible
                ? 'The players will appear here soon'
                : 'The result appears when the event closes'}
            </Text>
          </Column>
        )}
        <ClubhouseFooter leaderboard={leaderboard} layout={layout} rotation={rotation} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  board: { flex: 1, overflow: 'hidden' },
  hills: { position: 'absolute', left: 0, right: 0, bottom: 0 },
  message: { justifyContent: 'center' },
});
