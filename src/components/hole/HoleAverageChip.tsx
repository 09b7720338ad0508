import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Column, Text } from '@/components/common';
import { setOpacity } from '@/components/map/colors';
import { useHoleAverage } from '@/hooks/history/useGame';
import { useActiveFlight } from '@/hooks/activeFlight/useActiveFlight';
import { radii, spacing, useAppTheme } from '@/theme';
import { formatCount } from '@/utils';

interface HoleAverageChipProps {
  holeNumber: number;
}

const MAX_FONT_SCALE = 1.15;

/** The golfer's average score on the hole. Renders nothing for a hole that they have not played. */
export default function HoleAverageChip({ holeNumber }: HoleAverageChipProps): ReactElement | null {
  const { map } = useAppTheme();
  const average = useHoleAverage(useActiveFlight().course.id, holeNumber);
  if (!average) return null;

  const textProps = { maxFontSizeMultiplier: MAX_FONT_SCALE, style: { color: map.onLabel } };
  return (
    <Column accessible style={[styles.chip, { backgroundColor: setOpacity(map.label, 0.6) }]}>
      <Text variant="labelSmall" {...textProps}>
        Your avg {average.averageStrokes.toFixed(1)}
      </Text>
      <Text variant="caption" {...textProps}>
        {formatCount(average.roundCount, 'round')}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  chip: {
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.banner,
    pointerEvents: 'none',
  },
});
