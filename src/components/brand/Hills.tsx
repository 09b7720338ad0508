import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { useAppTheme, type ColorName } from '@/theme';

interface HillsProps {
  variant: keyof typeof LAYERS;
  height: number;
  style?: StyleProp<ViewStyle>;
}

interface Layer {
  color: ColorName;
  /** The upper edge, from x = 0 to x = 400 in a 400 × 100 view box. */
  edge: string;
}

const LANDSCAPE_LAYERS: Layer[] = [
  {
    color: 'brandRaised',
    edge: 'M0 42C40 20 80 12 120 13 185 14 240 38 280 38 325 38 360 10 400 1',
  },
  { color: 'hill', edge: 'M0 66C100 80 190 42 280 43 325 43 365 48 400 54' },
];

const LAYERS = {
  landscape: LANDSCAPE_LAYERS,
  hero: [...LANDSCAPE_LAYERS, { color: 'background', edge: 'M0 91C70 68 220 112 400 87' }],
  header: [
    { color: 'brandRaised', edge: 'M0 58C110 20 250 78 400 4' },
    { color: 'background', edge: 'M0 96C120 66 280 100 400 78' },
  ],
  sidebar: [
    { color: 'brandRaised', edge: 'M0 55C130-20 250 70 400 4' },
    { color: 'brandDeep', edge: 'M0 80C130 115 270 45 400 80' },
  ],
  footer: [
    { color: 'hill', edge: 'M0 60C50-5 120-5 200 95 290 95 350-15 400 14' },
    { color: 'brand', edge: 'M0 48C70 20 130 92 200 92 270 92 320 34 400 62' },
  ],
} satisfies Record<string, Layer[]>;

/** Decorative hills that stretch to the parent's width. */
export default function Hills({ variant, height, style }: HillsProps): ReactElement {
  const { colors } = useAppTheme();

  return (
    <View aria-hidden style={[styles.container, style]}>
      <Svg width="100%" height={height} viewBox="0 0 400 100" preserveAspectRatio="none">
        {LAYERS[variant].map(({ color, edge }) => (
          <Path key={color} d={`${edge}V110H0Z`} fill={colors[color]} />
        ))}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  // The overlap hides the anti-aliased seam with the view below.
  container: { marginBottom: -1, pointerEvents: 'none' },
});
