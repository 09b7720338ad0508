import type { TeeColour } from '@fairpace/domain';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, useAppTheme } from '@/theme';

interface TeeSwatchProps {
  colour: TeeColour;
  size: number;
}

export default function TeeSwatch({ colour, size }: TeeSwatchProps): ReactElement {
  const { colors, map } = useAppTheme();
  const appearance = { backgroundColor: map.teeMarkers[colour], borderColor: colors.outline };
  return <View style={[styles.swatch, appearance, { width: size, height: size }]} />;
}

const styles = StyleSheet.create({
  swatch: { borderWidth: 1.5, borderRadius: radii.pill },
});
