import {
  calculateDistanceMeters,
  findPointAlongLine,
  getCentreLine,
  type HoleDraft,
  type LatLng,
} from '@fairpace/domain';
import { groupBy } from 'es-toolkit';

import type { MapMarker } from '@/services/map/types';
import type { AppTheme } from '@/theme';

import { listFramingPoints } from '../layers/holeGeometry';
import MapLabel from './MapLabel';
import { createCentredBox, MARKER_Z_INDEXES } from './markers';

const HOLE_NUMBER_SIZE = 21;
/** How far down its centre line a label can move, as multiples of its size. */
const SHIFT_FACTORS = [0.5, 1, 1.5, 2];

interface HoleLabel {
  holeNumbers: number[];
  position: LatLng;
  centreLine: LatLng[] | null;
}

/** Holes that start at the same point, as on nine holes played twice, share a label: "1/10". */
function listLabels(holes: readonly HoleDraft[]): HoleLabel[] {
  const starts = holes.flatMap((hole) =>
    listFramingPoints(hole)
      .slice(0, 1)
      .map((position) => ({ hole, position })),
  );
  const groups = groupBy(starts, ({ position }) => `${position.lat},${position.lng}`);
  return Object.values(groups).flatMap((group) =>
    group.slice(0, 1).map(({ hole, position }) => ({
      holeNumbers: group.map((start) => start.hole.number),
      position,
      centreLine: getCentreLine(hole),
    })),
  );
}

/** Moves each label that would overlap an earlier one down its own hole. */
function separateLabels(labels: HoleLabel[], metersPerPoint: number): HoleLabel[] {
  const sizeMeters = HOLE_NUMBER_SIZE * metersPerPoint;
  const separatedLabels: HoleLabel[] = [];
  for (const label of labels) {
    const { holeNumbers, position, centreLine } = label;
    const shiftedPositions = centreLine
      ? SHIFT_FACTORS.map((factor) => findPointAlongLine(centreLine, factor * sizeMeters))
      : [];
    const freePosition = [position, ...shiftedPositions].find((candidate) =>
      separatedLabels.every(
        (other) =>
          calculateDistanceMeters(candidate, other.position) >=
          (sizeMeters * (holeNumbers.length + other.holeNumbers.length)) / 2,
      ),
    );
    separatedLabels.push({ ...label, position: freePosition ?? position });
  }
  return separatedLabels;
}

export function createHoleNumberMarkers(
  holes: readonly HoleDraft[],
  selectedHoleNumber: number | null,
  metersPerPoint: number,
  { colors }: AppTheme,
): MapMarker[] {
  return separateLabels(listLabels(holes), metersPerPoint).map(({ holeNumbers, position }) => {
    const isSelected = holeNumbers.some((number) => number === selectedHoleNumber);
    return {
      id: `hole-${holeNumbers[0]}`,
      position,
      content: (
        <MapLabel
          text={holeNumbers.join('/')}
          variant="figureSmall"
          color={isSelected ? colors.onPrimary : colors.onSurface}
          backgroundColor={isSelected ? colors.primary : colors.background}
        />
      ),
      ...createCentredBox(HOLE_NUMBER_SIZE * holeNumbers.length, HOLE_NUMBER_SIZE),
      zIndex: MARKER_Z_INDEXES.holeNumber,
      accessibilityLabel: `Hole ${holeNumbers.join(' and ')}`,
    };
  });
}
