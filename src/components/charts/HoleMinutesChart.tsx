import { type CourseDraft, getHoleLabel } from '@fairpace/domain';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/common';
import { spacing, useAppTheme } from '@/theme';
import { abbreviateHoleLabel, formatDelta, formatHoleName } from '@/utils';

interface HoleMinutes {
  holeNumber: number;
  /** Minutes over the hole's par time; null for a hole without a time. */
  deltaMinutes: number | null;
}

interface HoleMinutesChartProps {
  /** In playing order. */
  holes: readonly HoleMinutes[];
  nines?: CourseDraft['nines'];
  /** The colour of the holes where the most time was lost. */
  slowTone?: 'neutral' | 'warning' | 'behind';
  plotHeight?: number;
}

/** The least delta that is displayed as "+3". */
const SLOW_HOLE_MINUTES = 2.5;
const MIN_BAR_HEIGHT = 2;
const VALUE_LABEL_HEIGHT = 18;
const LABEL_WIDTH = 32;

function describeHoles(holes: readonly HoleMinutes[], nines: CourseDraft['nines']): string {
  const descriptions = holes.flatMap(({ holeNumber, deltaMinutes }) =>
    deltaMinutes === null
      ? []
      : `${formatHoleName(getHoleLabel({ nines }, holeNumber))} ${formatDelta(deltaMinutes)}`,
  );
  return `Minutes against par time: ${descriptions.join(', ') || 'no holes timed yet'}`;
}

export default function HoleMinutesChart({
  holes,
  nines,
  slowTone = 'warning',
  plotHeight = 88,
}: HoleMinutesChartProps): ReactElement {
  const { chart, colors, tones } = useAppTheme();
  const deltas = holes.map((hole) => hole.deltaMinutes ?? 0);
  const maxMinutes = Math.max(SLOW_HOLE_MINUTES, ...deltas);
  const heightPerMinute = plotHeight / (maxMinutes - Math.min(0, ...deltas));
  const baselineY = VALUE_LABEL_HEIGHT + maxMinutes * heightPerMinute;

  function renderBar(deltaMinutes: number): ReactElement {
    const height = Math.max(MIN_BAR_HEIGHT, Math.abs(deltaMinutes) * heightPerMinute);
    if (deltaMinutes <= 0) {
      return (
        <View style={[styles.bar, { top: baselineY, height, backgroundColor: tones.ok.solid }]} />
      );
    }
    const top = baselineY - height;
    const isSlow = deltaMinutes >= SLOW_HOLE_MINUTES;
    return (
      <>
        <View
          style={[
            styles.bar,
            { top, height, backgroundColor: isSlow ? tones[slowTone].solid : chart.muted },
          ]}
        />
        {isSlow && (
          <Text
            variant="figureSmall"
            tone={slowTone}
            allowFontScaling={false}
            style={[styles.label, { top: top - VALUE_LABEL_HEIGHT }]}
          >
            {formatDelta(deltaMinutes)}
          </Text>
        )}
      </>
    );
  }

  return (
    <View
      accessible
      role="img"
      aria-label={describeHoles(holes, nines)}
      style={[styles.chart, { height: VALUE_LABEL_HEIGHT + plotHeight + spacing.xxl }]}
    >
      <View style={[styles.baseline, { top: baselineY, backgroundColor: colors.outlineVariant }]} />
      {holes.map(({ holeNumber, deltaMinutes }) => (
        <View key={holeNumber} style={styles.column}>
          {deltaMinutes !== null && renderBar(deltaMinutes)}
          <Text
            variant="caption"
            color="onSurfaceVariant"
            allowFontScaling={false}
            style={[styles.label, styles.holeNumber]}
          >
            {abbreviateHoleLabel(getHoleLabel({ nines }, holeNumber))}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { flexDirection: 'row' },
  baseline: { position: 'absolute', left: 0, right: 0, height: 1 },
  column: { flex: 1, alignItems: 'center' },
  bar: { position: 'absolute', width: '68%', maxWidth: 24, borderRadius: spacing.xs },
  label: { position: 'absolute', width: LABEL_WIDTH, textAlign: 'center' },
  holeNumber: { bottom: 0 },
});
