import type { ReactElement } from 'react';
import Svg, { Circle, Path } from 'react-native-svg';

import { useAppTheme } from '@/theme';

interface LogoProps {
  size: number;
  /** Selects the colours for a dark green surface. */
  isOnBrand?: boolean;
}

/** The same geometry as assets/logo.svg. */
export default function Logo({ size, isOnBrand = false }: LogoProps): ReactElement {
  const { colors } = useAppTheme();
  const dialColor = isOnBrand ? colors.onBrand : colors.primary;

  return (
    <Svg width={size} height={size} viewBox="0 0 48 48" aria-hidden>
      <Path d="M25 1.5 39.5 7.5 25 13.5Z" fill={isOnBrand ? colors.accent : colors.tertiary} />
      <Path
        d="M16.4 8.1A19.5 19.5 0 1 0 41.9 18.4M24 26V3"
        fill="none"
        stroke={dialColor}
        strokeWidth={3.8}
        strokeLinecap="round"
      />
      <Circle cx={24} cy={26} r={4.2} fill={dialColor} />
    </Svg>
  );
}
