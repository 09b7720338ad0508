import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/common';
import { radii, useAppTheme } from '@/theme';

import { setOpacity } from '../colors';

interface StackedLabelProps {
  upperText: string;
  lowerText: string | null;
  lowerColor: string;
}

export const STACKED_LINE_HEIGHT = 17;

/** Two lines that fill the marker's box. The box is fixed, so the text does not scale. */
export default function StackedLabel({
  upperText,
  lowerText,
  lowerColor,
}: StackedLabelProps): ReactElement {
  const { map } = useAppTheme();
  const renderLine = (text: string, color: string): ReactElement => (
    <Text
      variant="titleLarge"
      allowFontScaling={false}
      numberOfLines={1}
      style={[styles.line, { color }]}
    >
      {text}
    </Text>
  );
  return (
    <View style={[styles.label, { backgroundColor: setOpacity(map.label, 0.88) }]}>
      {renderLine(upperText, map.onLabel)}
      {lowerText !== null && renderLine(lowerText, lowerColor)}
    </View>
  );
}

const styles = StyleSheet.create({
  label: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: radii.chip },
  line: { fontSize: 16, lineHeight: STACKED_LINE_HEIGHT },
});
