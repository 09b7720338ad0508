import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Text } from '@/components/common';
import { spacing, useAppTheme } from '@/theme';
import { formatHandicap } from '@/utils';

import type { PlayerColumn } from './playerColumns';
import ScorecardRow, { MAX_GRID_FONT_SCALE } from './ScorecardRow';

interface ScorecardHeaderRowProps {
  columns: PlayerColumn[];
}

function renderPlayer({ label, absence, card: { playingHandicap } }: PlayerColumn): ReactElement {
  const textProps = { align: 'center', maxFontSizeMultiplier: MAX_GRID_FONT_SCALE } as const;
  return (
    <>
      <Text {...textProps} variant="labelMedium" numberOfLines={label.includes(' ') ? 2 : 1}>
        {label}
      </Text>
      {absence !== null && (
        <Text {...textProps} variant="caption" tone="warning" numberOfLines={1}>
          {absence}
        </Text>
      )}
      {absence === null && playingHandicap !== null && (
        <Text
          {...textProps}
          variant="caption"
          color="onSurfaceVariant"
          numberOfLines={1}
        >{`Hcp ${formatHandicap(playingHandicap)}`}</Text>
      )}
    </>
  );
}

export default function ScorecardHeaderRow({ columns }: ScorecardHeaderRowProps): ReactElement {
  const { colors } = useAppTheme();
  return (
    <ScorecardRow
      heading={
        <Text
          variant="overline"
          color="onSurfaceVariant"
          maxFontSizeMultiplier={MAX_GRID_FONT_SCALE}
        >
          Hole
        </Text>
      }
      players={columns}
      renderPlayer={renderPlayer}
      style={[styles.row, { backgroundColor: colors.surface, borderColor: colors.outlineVariant }]}
    />
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 40, paddingVertical: spacing.xs, borderBottomWidth: 1 },
});
