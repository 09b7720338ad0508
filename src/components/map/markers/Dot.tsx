import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, useAppTheme } from '@/theme';

import { setOpacity } from '../colors';

interface DotProps {
  color: string;
  diameter: number;
  /** Outlines the halo. */
  hasRing?: boolean;
}

/** An outlined dot in a translucent halo that fills the marker's box. */
export default function Dot({ color, diameter, hasRing }: DotProps): ReactElement {
  const borderColor = useAppTheme().map.markerOutline;
  return (
    <View
      style={[
        styles.halo,
        hasRing && styles.outlined,
        { backgroundColor: setOpacity(color, 0.25), borderColor },
      ]}
    >
      <View
        style={[
          styles.outlined,
          { width: diameter, height: diameter, backgroundColor: color, borderColor },
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  halo: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
  outlined: { borderWidth: 2, borderRadius: radii.pill },
});
