import { buildLineOfPlay, type Hole, isInsidePolygon, type LatLng } from '@fairpace/domain';
import { compact } from 'es-toolkit';

import type { MapLine, MapViewProps } from '@/services/map/types';
import type { MapColors } from '@/theme';

import { setOpacity } from '../colors';
import { roundBends } from '../layers/outlines';
import Dot from '../markers/Dot';
import { createFlagMarker } from '../markers/FlagPin';
import { createCentredBox, MARKER_Z_INDEXES } from '../markers/markers';
import { createPositionMarker } from '../markers/positionMarker';

interface PlayOverlayOptions {
  flag: LatLng | null;
  golfer: LatLng | null;
  shotStart: LatLng | null;
  colors: MapColors;
}

/** Dashes from `origin` around the remaining bends to the flag. There are none on the green. */
export function buildAimLines(
  hole: Hole,
  origin: LatLng,
  flag: LatLng | null,
  colors: MapColors,
): MapLine[] {
  if (isInsidePolygon(origin, hole.greenPolygon)) return [];
  const points = roundBends([
    ...buildLineOfPlay(origin, hole).slice(0, -1),
    flag ?? hole.greenCentre,
  ]);
  const color = setOpacity(colors.hole.line, 0.75);
  return [{ id: 'line-of-play', points, color, width: 1.3, isDashed: true }];
}

/** The flag, the golfer, and the shot that is being measured. */
export function buildPlayOverlay({
  flag,
  golfer,
  shotStart,
  colors,
}: PlayOverlayOptions): Pick<MapViewProps, 'lines' | 'markers'> {
  return {
    lines:
      shotStart && golfer
        ? [
            {
              id: 'shot',
              points: [shotStart, golfer],
              color: colors.shot,
              width: 3,
              isDashed: false,
            },
          ]
        : [],
    markers: compact([
      flag && createFlagMarker(flag),
      shotStart && {
        id: 'shot-start',
        position: shotStart,
        content: <Dot color={colors.shot} diameter={12} />,
        ...createCentredBox(22),
        zIndex: MARKER_Z_INDEXES.target,
        accessibilityLabel: 'Start of your shot',
      },
      golfer && createPositionMarker(golfer, colors),
    ]),
  };
}
