import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Ellipse, Path } from 'react-native-svg';

import { useAppTheme } from '@/theme';

import Hills from './Hills';

interface LandscapeProps {
  /** `hero` ends in the page background; `landscape` ends in grass. */
  variant: 'hero' | 'landscape';
  height: number;
}

/** Hills with a green and its flag, which keep their proportions at any width. */
export default function Landscape({ variant, height }: LandscapeProps): ReactElement {
  const { colors, map } = useAppTheme();

  return (
    <View aria-hidden>
      <Hills variant={variant} height={height} />
      <View style={styles.green}>
        <Svg width={height} height={height} viewBox="0 0 100 100">
          <Ellipse cx={50} cy={61} rx={42} ry={9} fill={map.hole.green} />
          <Ellipse cx={55} cy={61} rx={4} ry={1.3} fill={colors.brand} />
          <Path d="M55 20 76 28 55 36Z" fill={colors.accent} />
          <Path d="M55 20.5V60.5" stroke={colors.onBrand} strokeWidth={2} strokeLinecap="round" />
        </Svg>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  green: { position: 'absolute', top: 0, left: '46%', right: 0, alignItems: 'center' },
});
