import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/common';
import { radii, type TextVariant } from '@/theme';

interface MapLabelProps {
  text: string;
  variant: TextVariant;
  color: string;
  backgroundColor: string;
}

/** A pill that fills the marker's box. The box is fixed, so the text does not scale. */
export default function MapLabel({
  text,
  variant,
  color,
  backgroundColor,
}: MapLabelProps): ReactElement {
  return (
    <View style={[styles.pill, { backgroundColor }]}>
      <Text variant={variant} allowFontScaling={false} numberOfLines={1} style={{ color }}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
});
