import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Column, Figure, Text } from '@/components/common';
import { radii, spacing, useAppTheme } from '@/theme';
import { convertDistance, DISTANCE_UNIT_SYMBOLS, type DistanceUnit, formatDistance } from '@/utils';

import { SIDE_PANEL_WIDTH } from '../SidePanel';

interface ShotCardProps {
  /** Null while the phone has no position. */
  meters: number | null;
  unit: DistanceUnit;
}

export const SHOT_CARD_HEIGHT = 64;

/** The distance from where the measured shot was played to the golfer. */
export default function ShotCard({ meters, unit }: ShotCardProps): ReactElement {
  const { map } = useAppTheme();
  return (
    <Column
      accessible
      role="group"
      aria-label={`Your shot ${meters === null ? 'is waiting for GPS' : formatDistance(meters, unit)}`}
      style={[styles.card, { backgroundColor: map.label }]}
    >
      <Text variant="overline" maxFontSizeMultiplier={1.1} style={{ color: map.shot }}>
        Your shot
      </Text>
      <Figure
        variant="headlineLarge"
        value={meters === null ? '–' : convertDistance(meters, unit)}
        unit={DISTANCE_UNIT_SYMBOLS[unit]}
        maxFontSizeMultiplier={1}
        style={{ color: map.onLabel }}
      />
    </Column>
  );
}

const styles = StyleSheet.create({
  card: {
    width: SIDE_PANEL_WIDTH,
    height: SHOT_CARD_HEIGHT,
    justifyContent: 'center',
    paddingHorizontal: spacing.md,
    borderRadius: radii.card,
  },
});
