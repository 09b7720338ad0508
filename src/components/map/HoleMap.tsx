import {
  calculateDistanceMeters,
  getDistanceOrigin,
  type HazardDistances,
  type Hole,
  type LatLng,
  type SceneryShape,
} from '@fairpace/domain';
import { useMemo, useState, type ReactElement, type ReactNode } from 'react';

import type { MapInsets, Size } from '@/services/map/types';
import { spacing, useAppTheme } from '@/theme';
import type { DistanceUnit } from '@/utils';

import { listDistanceArcs } from './hole/distanceArcs';
import { createHoleFraming, getNextFramedPosition } from './hole/holeFraming';
import { buildHoleOverlay } from './hole/holeOverlay';
import { createLabelSpace } from './hole/labelSpace';
import { useHoleShapes } from './hole/useHoleShapes';
import { NO_INSETS } from './insets';
import { ATTRIBUTION_HEIGHT } from './MapAttribution';
import MapButton from './MapButton';
import MapFrame from './MapFrame';
import { TARGET_SIZE } from './markers/targetOverlay';
import { useMapState } from './useMapState';

interface HoleMapProps {
  /** Keep the identity of `hole`, `holes` and `scenery` between renders, or the polygons are redrawn. */
  hole: Hole;
  /** All holes of the course; the neighbours are drawn dimmed. */
  holes: readonly Hole[];
  scenery?: readonly SceneryShape[];
  teeSetId: string | null;
  unit: DistanceUnit;
  /** Today's flag. */
  flag: LatLng | null;
  /** The golfer. Without a position near the hole, a tapped target is measured from the tee. */
  position: LatLng | null;
  /** The hazards to label, measured from the same origin. */
  hazards?: readonly HazardDistances[];
  /** Where the shot that is being measured was played from. */
  shotStart?: LatLng | null;
  /** The edges that the screen's overlays cover. The controls sit above `insets.bottom`. */
  insets?: MapInsets;
  /** What covers the bottom left and the top left corner, within the top and bottom insets. */
  panel?: Size;
  topLeftCorner?: Size;
  attribution: string | null;
  /** False while distances are hidden. */
  canMeasure?: boolean;
  /** Further `MapButton`s. */
  children?: ReactNode;
}

const NO_SHAPES: readonly never[] = [];
const NO_SIZE = { width: 0, height: 0 };

/**
 * One hole in its setting, with the green at the top. The camera follows the golfer, and a tap
 * measures to that point. Fills its parent.
 */
export default function HoleMap({
  hole,
  holes,
  scenery = NO_SHAPES,
  teeSetId,
  unit,
  flag,
  position,
  hazards = NO_SHAPES,
  shotStart = null,
  insets = NO_INSETS,
  panel = NO_SIZE,
  topLeftCorner = NO_SIZE,
  attribution,
  canMeasure = true,
  children,
}: HoleMapProps): ReactElement {
  const { map: colors } = useAppTheme();
  const { point: origin, isTee } = getDistanceOrigin(hole, teeSetId, position);
  const golfer = isTee ? null : origin;

  const [wholeHoleNumber, setWholeHoleNumber] = useState<number | null>(null);
  const followsGolfer = wholeHoleNumber !== hole.number;
  const [lastFramedPosition, setLastFramedPosition] = useState<LatLng | null>(null);
  const framedPosition = getNextFramedPosition(lastFramedPosition, followsGolfer ? golfer : null);
  if (framedPosition !== lastFramedPosition) setLastFramedPosition(framedPosition);
  const framingInsets = {
    ...insets,
    bottom: insets.bottom + (attribution ? ATTRIBUTION_HEIGHT + spacing.xs : 0),
  };
  const state = useMapState(
    (size) => createHoleFraming(hole, framedPosition, { insets: framingInsets, panel }, size),
    JSON.stringify([hole.tee, hole.greenCentre, framedPosition]),
  );
  const camera = state.visibleCamera;

  const [lastTap, setLastTap] = useState<{ holeNumber: number; point: LatLng } | null>(null);
  const target = canMeasure && lastTap?.holeNumber === hole.number ? lastTap.point : null;
  function toggleTarget(point: LatLng): void {
    const isOnTarget =
      target && calculateDistanceMeters(point, target) / camera.metersPerPoint <= TARGET_SIZE / 2;
    setLastTap(isOnTarget ? null : { holeNumber: hole.number, point });
  }

  const [controlsSize, setControlsSize] = useState(NO_SIZE);
  const shapes = useHoleShapes(hole, holes, scenery, state);
  const arcs = useMemo(() => listDistanceArcs(hole, unit), [hole, unit]);
  const corners = { topLeft: topLeftCorner, bottomRight: controlsSize };
  const overlay = buildHoleOverlay({
    ...createLabelSpace(state.size, { insets, panel }, corners),
    hole,
    origin,
    golfer,
    flag,
    target,
    shotStart,
    hazards,
    arcs,
    unit,
    camera,
    colors,
  });

  return (
    <MapFrame
      state={state}
      accessibilityLabel={`Map of hole ${hole.label}`}
      attribution={attribution}
      insets={insets}
      backgroundColor={colors.hole.rough}
      layers={shapes.layers}
      lines={[...shapes.lines, ...overlay.lines]}
      markers={overlay.markers}
      onPress={canMeasure ? toggleTarget : undefined}
      onControlsResize={setControlsSize}
    >
      {!state.isFitted && (
        <MapButton
          icon="image-filter-center-focus"
          label="Recentre the map"
          onPress={state.resetCamera}
        />
      )}
      {state.isFitted && golfer && (
        <MapButton
          icon={followsGolfer ? 'arrow-expand-vertical' : 'crosshairs-gps'}
          label={followsGolfer ? 'Show the whole hole' : 'Follow me up the hole'}
          onPress={() => setWholeHoleNumber(followsGolfer ? hole.number : null)}
        />
      )}
      {children}
    </MapFrame>
  );
}
