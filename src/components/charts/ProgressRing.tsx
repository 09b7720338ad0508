import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { Column, Text } from '@/components/common';
import { useAppTheme } from '@/theme';

interface ProgressRingProps {
  label: string;
  /** The text inside the ring. */
  value: string;
  /** The filled share, from 0 to 1. */
  ratio?: number;
}

const SIZE = 80;
const STROKE_WIDTH = 8;
const RING = {
  cx: SIZE / 2,
  cy: SIZE / 2,
  r: (SIZE - STROKE_WIDTH) / 2,
  strokeWidth: STROKE_WIDTH,
  fill: 'none',
};
const CIRCUMFERENCE = 2 * Math.PI * RING.r;

export default function ProgressRing({ label, value, ratio = 0 }: ProgressRingProps): ReactElement {
  const { chart, tones } = useAppTheme();

  return (
    <Column accessible role="img" aria-label={`${label}: ${value}`} align="center" gap="xs">
      <View style={styles.ring}>
        <View style={styles.arc}>
          <Svg width={SIZE} height={SIZE}>
            <Circle {...RING} stroke={chart.track} />
            {ratio > 0 && (
              <Circle
                {...RING}
                stroke={tones.ok.solid}
                strokeLinecap="round"
                strokeDasharray={[ratio * CIRCUMFERENCE, CIRCUMFERENCE]}
              />
            )}
          </Svg>
        </View>
        <Text variant="headlineSmall" maxFontSizeMultiplier={1}>
          {value}
        </Text>
      </View>
      <Text variant="labelMedium" color="onSurfaceVariant">
        {label}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  ring: { width: SIZE, height: SIZE, alignItems: 'center', justifyContent: 'center' },
  arc: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});
