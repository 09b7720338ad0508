import { type RoundTotals, summarizeNines } from '@fairpace/domain';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/common';
import { type ColorName, spacing, type TextVariant, useAppTheme } from '@/theme';
import { formatScoreToPar, MISSING_VALUE } from '@/utils';

import type { PlayerColumn } from './playerColumns';
import ScorecardRow, { MAX_GRID_FONT_SCALE } from './ScorecardRow';

const TITLES = { out: 'Out', in: 'In', total: 'Total' };

interface ScorecardTotalRowProps {
  section: keyof typeof TITLES;
  columns: PlayerColumn[];
  /** Omitted for the total, which is as tall as its content. */
  height?: number;
}

type PlayerTotals = PlayerColumn & { totals: RoundTotals };

function describeTotals({ label, totals }: PlayerTotals): string {
  if (totals.thru === 0) return `${label}: no score`;
  return `${label}: ${totals.gross}, ${formatScoreToPar(totals.toPar)}`;
}

function renderText(
  value: string | number | undefined,
  variant: TextVariant = 'figureSmall',
  color?: ColorName,
): ReactElement {
  return (
    <Text variant={variant} color={color} maxFontSizeMultiplier={MAX_GRID_FONT_SCALE}>
      {value}
    </Text>
  );
}

function renderSubtotal({ totals }: PlayerTotals): ReactElement {
  return renderText(totals.thru === 0 ? MISSING_VALUE : totals.gross, 'titleLarge');
}

function renderTotal({ card, totals }: PlayerTotals): ReactElement {
  if (totals.thru === 0) return renderText(MISSING_VALUE);
  return (
    <>
      <View style={styles.gross}>
        {renderText(totals.gross, 'headlineSmall')}
        {renderText(formatScoreToPar(totals.toPar), 'figureSmall', 'onSurfaceVariant')}
      </View>
      {card.playingHandicap !== null && (
        <Text
          variant="caption"
          color="onSurfaceVariant"
          allowFontScaling={false}
        >{`Net ${totals.net}`}</Text>
      )}
    </>
  );
}

export default function ScorecardTotalRow({
  section,
  columns,
  height,
}: ScorecardTotalRowProps): ReactElement {
  const { colors } = useAppTheme();
  const players = columns.map((column) => ({
    ...column,
    totals: summarizeNines(column.card)[section],
  }));
  const isTotal = section === 'total';

  return (
    <ScorecardRow
      accessibilityLabel={[TITLES[section], ...players.map(describeTotals)].join('. ')}
      hole={renderText(TITLES[section])}
      par={renderText(players[0]?.totals.par)}
      players={players}
      renderPlayer={isTotal ? renderTotal : renderSubtotal}
      style={isTotal ? styles.total : { height, backgroundColor: colors.surfaceVariant }}
    />
  );
}

const styles = StyleSheet.create({
  total: { minHeight: 48, paddingBottom: spacing.xs },
  // In a narrow column, the score to par wraps below the strokes.
  gross: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'center',
    columnGap: 2,
    marginBottom: -3,
    paddingHorizontal: 2,
  },
});
