import type { HoleDraft, LatLng } from '@fairpace/domain';
import { groupBy } from 'es-toolkit';

import type { MapMarker } from '@/services/map/types';
import type { AppTheme, MapColors } from '@/theme';

import { listFramingPoints } from '../layers/holeGeometry';
import Dot from './Dot';
import MapLabel from './MapLabel';
import { createCentredBox, MARKER_Z_INDEXES } from './markers';

const HOLE_NUMBER_SIZE = 21;

export function createPositionMarker(position: LatLng, colors: MapColors): MapMarker {
  return {
    id: 'position',
    position,
    content: <Dot color={colors.position} diameter={19} />,
    ...createCentredBox(40),
    zIndex: MARKER_Z_INDEXES.position,
    accessibilityLabel: 'Your position',
  };
}

/** Holes that start at the same point, as on nine holes played twice, share a marker: "1/10". */
export function createHoleNumberMarkers(
  holes: readonly HoleDraft[],
  selectedHoleNumber: number | null,
  { colors }: AppTheme,
): MapMarker[] {
  const starts = holes.flatMap((hole) =>
    listFramingPoints(hole)
      .slice(0, 1)
      .map((position) => ({ number: hole.number, position })),
  );
  return Object.values(
    groupBy(starts, ({ position }) => `${position.lat},${position.lng}`),
  ).flatMap((group) => {
    const numbers = group.map(({ number }) => number);
    const isSelected = numbers.some((number) => number === selectedHoleNumber);
    return group.slice(0, 1).map(({ number, position }) => ({
      id: `hole-${number}`,
      position,
      content: (
        <MapLabel
          text={numbers.join('/')}
          variant="figureSmall"
          color={isSelected ? colors.onPrimary : colors.onSurface}
          backgroundColor={isSelected ? colors.primary : colors.background}
        />
      ),
      ...createCentredBox(HOLE_NUMBER_SIZE * numbers.length, HOLE_NUMBER_SIZE),
      zIndex: MARKER_Z_INDEXES.holeNumber,
      accessibilityLabel: `Hole ${numbers.join(' and ')}`,
    }));
  });
}
