import { findPointAlongLine, getCentreLine, type HoleDraft, type LatLng } from '@fairpace/domain';
import { groupBy, uniq } from 'es-toolkit';

import type { MapCamera, MapMarker } from '@/services/map/types';
import type { AppTheme } from '@/theme';
import { abbreviateHoleLabel, formatHoleTitle } from '@/utils';

import { listFramingPoints } from '../layers/holeGeometry';
import { getMarkerBox, isOverlapping } from './labelBoxes';
import MapLabel from './MapLabel';
import { createCentredBox, MARKER_Z_INDEXES } from './markers';

/** A draft has neither a physical id nor a label. */
export type MapHole = HoleDraft & { id?: string; label?: string };

const HOLE_NUMBER_SIZE = 21;
const CHARACTER_WIDTH = 6.5;
/** How far down its centre line a label can move, as multiples of its height. */
const SHIFT_FACTORS = [0.5, 1, 1.5, 2, 2.5, 3];

/** Holes that start at the same point, as on nine holes played twice, share a label: "1/10". */
function groupByStart(holes: readonly MapHole[]): { position: LatLng; holes: MapHole[] }[] {
  const starts = holes.flatMap((hole) =>
    listFramingPoints(hole)
      .slice(0, 1)
      .map((position) => ({ hole, position })),
  );
  const groups = groupBy(starts, ({ position }) => `${position.lat},${position.lng}`);
  return Object.values(groups).flatMap((group) =>
    group.slice(0, 1).map(({ position }) => ({ position, holes: group.map(({ hole }) => hole) })),
  );
}

function createMarker(
  holes: MapHole[],
  allLabels: string[],
  position: LatLng,
  isSelected: boolean,
  { colors }: AppTheme,
): MapMarker {
  const labels = uniq(holes.map(({ label, number }) => label ?? String(number)));
  const text = labels.map((label) => abbreviateHoleLabel(label, allLabels)).join('/');
  const width = HOLE_NUMBER_SIZE + Math.max(0, text.length - 2) * CHARACTER_WIDTH;
  return {
    id: `hole-${holes[0]?.id ?? text}`,
    position,
    content: (
      <MapLabel
        text={text}
        variant="figureSmall"
        color={isSelected ? colors.onPrimary : colors.onSurface}
        backgroundColor={isSelected ? colors.primary : colors.background}
      />
    ),
    ...createCentredBox(Math.ceil(width), HOLE_NUMBER_SIZE),
    zIndex: MARKER_Z_INDEXES.holeNumber,
    accessibilityLabel: formatHoleTitle(labels.join(' and ')),
  };
}

/** A label at each tee. One that would overlap an earlier label moves down its own hole. */
export function createHoleNumberMarkers(
  allHoles: readonly MapHole[],
  selectedHoleNumber: number | null,
  camera: MapCamera,
  theme: AppTheme,
): MapMarker[] {
  const markers: MapMarker[] = [];
  const allLabels = allHoles.flatMap(({ label }) => label ?? []);
  const isFree = (marker: MapMarker): boolean =>
    markers.every(
      (other) => !isOverlapping(getMarkerBox(marker, camera), getMarkerBox(other, camera), -1),
    );

  for (const { position, holes } of groupByStart(allHoles)) {
    const isSelected = holes.some(({ number }) => number === selectedHoleNumber);
    const marker = createMarker(holes, allLabels, position, isSelected, theme);
    const centreLine = (holes[0] && getCentreLine(holes[0])) ?? [position];
    const shiftedMarkers = SHIFT_FACTORS.map((factor) => ({
      ...marker,
      position: findPointAlongLine(centreLine, factor * HOLE_NUMBER_SIZE * camera.metersPerPoint),
    }));
    markers.push([marker, ...shiftedMarkers].find(isFree) ?? marker);
  }
  return markers;
}
