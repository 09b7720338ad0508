import { range } from 'es-toolkit';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Row } from '@/components/common';
import { radii, useAppTheme } from '@/theme';

interface HoleProgressBarProps {
  holeCount: number;
  /** In playing order; -1 before the start. */
  currentIndex: number;
}

export default function HoleProgressBar({
  holeCount,
  currentIndex,
}: HoleProgressBarProps): ReactElement {
  const { colors } = useAppTheme();

  function getSegmentColor(index: number): string {
    if (index === currentIndex) return colors.onBrand;
    return index < currentIndex ? colors.accent : colors.brandRaised;
  }

  return (
    <Row aria-hidden gap="xs">
      {range(holeCount).map((index) => (
        <View key={index} style={[styles.segment, { backgroundColor: getSegmentColor(index) }]} />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  segment: { flex: 1, height: 6, borderRadius: radii.pill },
});
