import type { HoleDraft, LatLng } from '@fairpace/domain';
import type { ReactElement } from 'react';
import Svg, { Ellipse, Path } from 'react-native-svg';

import type { MapMarker, Size } from '@/services/map/types';
import { useAppTheme } from '@/theme';

import { MARKER_Z_INDEXES } from './markers';

const SIZE = { width: 30, height: 40 };
const CUP = { x: 6, y: 36 };

/** Eighteen full-size pins would cover a course's greens. */
const SMALL_PIN_SCALE = 0.6;

function FlagPin({ size }: { size: Size }): ReactElement {
  const { map } = useAppTheme();
  return (
    <Svg {...size} viewBox={`0 0 ${SIZE.width} ${SIZE.height}`}>
      <Path
        d="M6 36l17-6"
        stroke={map.cup}
        strokeOpacity={0.18}
        strokeWidth={2}
        strokeLinecap="round"
      />
      <Ellipse cx={CUP.x} cy={CUP.y} rx={4.5} ry={2.6} fill={map.cup} />
      <Path d="M7 2l21 7.5L7 17z" fill={map.flag} />
      <Path d="M6 35V2" stroke={map.flagPole} strokeWidth={2.2} strokeLinecap="round" />
    </Svg>
  );
}

export function createFlagMarker(position: LatLng, scale = 1): MapMarker {
  const size = { width: SIZE.width * scale, height: SIZE.height * scale };
  return {
    id: 'flag',
    position,
    content: <FlagPin size={size} />,
    size,
    anchor: { x: CUP.x * scale, y: CUP.y * scale },
    zIndex: MARKER_Z_INDEXES.flag,
    accessibilityLabel: 'Flag',
  };
}

export function createPinMarkers(holes: readonly HoleDraft[]): MapMarker[] {
  return holes.flatMap(({ number, greenCentre }) =>
    greenCentre
      ? {
          ...createFlagMarker(greenCentre, SMALL_PIN_SCALE),
          id: `pin-${number}`,
          accessibilityLabel: `Pin of hole ${number}`,
        }
      : [],
  );
}
