import { chunk, range } from 'es-toolkit';
import { type ReactElement, useState } from 'react';
import { type LayoutRectangle, StyleSheet, useWindowDimensions, View } from 'react-native';

import type { ClubhouseLeaderboard } from '@/api/generated';
import { Hills } from '@/components/brand';
import { Column, Icon, Row, Text } from '@/components/common';
import { spacing, useAppTheme } from '@/theme';

import { usePageRotation } from '../usePageRotation';
import { calculateBoardLayout, FOOTER_HEIGHT, scaleFont } from './boardLayout';
import { type BoardPage, listBoardPages } from './boardPages';
import ClubhouseContests from './ClubhouseContests';
import ClubhouseFooter from './ClubhouseFooter';
import ClubhouseHeader from './ClubhouseHeader';
import ClubhouseTable from './ClubhouseTable';

interface ClubhouseBoardProps {
  leaderboard: ClubhouseLeaderboard;
}

export default function ClubhouseBoard({ leaderboard }: ClubhouseBoardProps): ReactElement {
  const { rows, isVisible } = leaderboard;
  const { colors } = useAppTheme();
  const windowSize = useWindowDimensions();
  const [measuredSize, setMeasuredSize] = useState<LayoutRectangle>();
  const layout = calculateBoardLayout(measuredSize ?? windowSize, rows.length);
  const { scale, tableCount } = layout;
  const pages = listBoardPages(leaderboard, layout.rowsPerTable * tableCount);
  const rotation = usePageRotation(pages.length);
  const page = pages[rotation.pageIndex];
  const gap = (layout.isNarrow ? spacing.lg : spacing.xxxl) * scale;

  function renderPage(shownPage: BoardPage): ReactElement {
    if (shownPage.type === 'contests')
      return (
        <ClubhouseContests
          contests={shownPage.contests}
          course={leaderboard.event}
          layout={layout}
        />
      );
    const tables = chunk(shownPage.rows, Math.ceil(shownPage.rows.length / tableCount));
    return (
      <Row flex={1} align="flex-start" style={{ gap }}>
        {range(tableCount).map((index) => (
          <Column key={index} flex={1}>
            {tables[index] && (
              <ClubhouseTable event={shownPage.event} rows={tables[index]} layout={layout} />
            )}
          </Column>
        ))}
      </Row>
    );
  }

  return (
    <View
      role="main"
      onLayout={({ nativeEvent }) => setMeasuredSize(nativeEvent.layout)}
      style={[styles.board, { backgroundColor: colors.brand }]}
    >
      <View style={[StyleSheet.absoluteFill, { paddingHorizontal: gap }]}>
        <Hills variant="sidebar" height={FOOTER_HEIGHT * scale} style={styles.hills} />
        <ClubhouseHeader leaderboard={leaderboard} pageTitle={page?.title} layout={layout} />
        {page ? (
          renderPage(page)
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
        <ClubhouseFooter footnote={page?.footnote} layout={layout} rotation={rotation} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  board: { flex: 1, overflow: 'hidden' },
  hills: { position: 'absolute', left: 0, right: 0, bottom: 0 },
  message: { justifyContent: 'center' },
});
