import type { ReactElement } from 'react';
import Svg, { Circle, G, Path } from 'react-native-svg';

import { useAppTheme } from '@/theme';

import {
  ILLUSTRATION_SHAPES,
  type IllustrationColor,
  type IllustrationName,
} from './illustrationShapes';

interface IllustrationProps {
  name: IllustrationName;
  width?: number;
}

export default function Illustration({ name, width = 160 }: IllustrationProps): ReactElement {
  const { colors, dark, map, tones } = useAppTheme();
  const fills: Record<IllustrationColor, string> = {
    line: colors.brandDeep,
    surface: colors.fixedLight,
    accent: colors.accent,
    grass: map.hole.green,
    sand: map.hole.sand,
    gold: tones.leader.solid,
  };

  return (
    <Svg width={width} height={width * 0.75} viewBox="0 0 160 120" aria-hidden>
      <Circle cx={80} cy={60} r={58} fill={dark ? colors.hill : colors.primaryContainer} />
      <Path d="M25.6 80C60 66 95 92 136.3 74A58 58 0 0 1 25.6 80Z" fill={map.hole.fringe} />
      <G stroke={fills.line} strokeWidth={2.5} strokeLinecap="round" strokeLinejoin="round">
        {ILLUSTRATION_SHAPES[name].map(({ path, fill }) => (
          <Path key={path} d={path} fill={fill ? fills[fill] : 'none'} />
        ))}
      </G>
    </Svg>
  );
}
