import {
  calculateTargetDistances,
  findPointAlongLine,
  type Hole,
  type LatLng,
} from '@fairpace/domain';

import type { MapViewProps, MapMarker } from '@/services/map/types';
import type { MapColors } from '@/theme';
import { formatDistance, type DistanceUnit } from '@/utils';

import Dot from './Dot';
import MapLabel from './MapLabel';
import { createCentredBox, MARKER_Z_INDEXES } from './markers';

interface TargetOverlayOptions {
  origin: LatLng;
  target: LatLng;
  hole: Hole;
  flag: LatLng | null;
  unit: DistanceUnit;
  metersPerPoint: number;
  colors: MapColors;
}

interface Leg {
  id: 'target-leg' | 'remaining-leg';
  points: LatLng[];
  meters: number;
  description: string;
}

export const TARGET_SIZE = 34;
const LABEL_SIZE = { width: 64, height: 28 };
/** On a leg shorter than this, a label would cover the leg's ends, so it moves to one side. */
const MIN_LABELLED_LEG_LENGTH = 76;
const LABEL_SIDE_OFFSET = 56;

function createLegLabel(
  { id, points, meters, description }: Leg,
  { unit, metersPerPoint, colors }: TargetOverlayOptions,
): MapMarker {
  const text = formatDistance(meters, unit);
  const sideOffset = id === 'target-leg' ? -LABEL_SIDE_OFFSET : LABEL_SIDE_OFFSET;
  const isShort = meters / metersPerPoint < MIN_LABELLED_LEG_LENGTH;
  return {
    id,
    position: findPointAlongLine(points, meters / 2),
    content: (
      <MapLabel
        text={text}
        variant="titleLarge"
        color={colors.onLabel}
        backgroundColor={colors.label}
      />
    ),
    size: LABEL_SIZE,
    anchor: { x: LABEL_SIZE.width / 2 + (isShort ? sideOffset : 0), y: LABEL_SIZE.height / 2 },
    zIndex: MARKER_Z_INDEXES.label,
    accessibilityLabel: `${text} ${description}`,
  };
}

/** The tapped target, the leg to it, the leg from it to the green, and their distances. */
export function buildTargetOverlay(
  options: TargetOverlayOptions,
): Pick<MapViewProps, 'lines' | 'markers'> {
  const { origin, target, hole, flag, colors } = options;
  const { targetMeters, remainingMeters } = calculateTargetDistances(origin, target, hole, flag);
  const legs: Leg[] = [
    {
      id: 'target-leg',
      points: [origin, target],
      meters: targetMeters,
      description: 'to the target',
    },
    {
      id: 'remaining-leg',
      points: [target, flag ?? hole.greenCentre],
      meters: remainingMeters,
      description: `from the target to the ${flag ? 'flag' : 'centre of the green'}`,
    },
  ];

  return {
    lines: legs.map(({ id, points }) => ({
      id,
      points,
      color: colors.hole.line,
      width: 2,
      isDashed: id === 'remaining-leg',
    })),
    markers: [
      {
        id: 'target',
        position: target,
        content: <Dot color={colors.markerOutline} diameter={6} hasRing />,
        ...createCentredBox(TARGET_SIZE),
        zIndex: MARKER_Z_INDEXES.target,
      },
      ...legs.map((leg) => createLegLabel(leg, options)),
    ],
  };
}
