import {
  calculateDistanceMeters,
  getDistanceOrigin,
  type Hole,
  type LatLng,
} from '@fairpace/domain';
import { compact } from 'es-toolkit';
import { useMemo, useState, type ReactElement } from 'react';

import type { MapInsets } from '@/services/map/types';
import { useAppTheme } from '@/theme';
import type { DistanceUnit } from '@/utils';

import { createHoleFraming, getNextFramedPosition } from './holeFraming';
import { NO_INSETS } from './insets';
import { buildCentreLines, buildCourseLayers, toOutlineLayers } from './layers/courseLayers';
import { buildHoleLayers, buildNeighbourLayers } from './layers/holeLayers';
import { ATTRIBUTION_HEIGHT } from './MapAttribution';
import MapButton from './MapButton';
import MapFrame from './MapFrame';
import { createFlagMarker } from './markers/FlagPin';
import { createPositionMarker } from './markers/positionMarker';
import { buildTargetOverlay, TARGET_SIZE } from './markers/targetOverlay';
import { useMapState } from './useMapState';

interface HoleMapProps {
  /** Keep the identity of `hole` and `holes` between renders, or the polygons are redrawn. */
  hole: Hole;
  /** All holes of the course; the neighbours are drawn dimmed. */
  holes: readonly Hole[];
  teeSetId: string | null;
  unit: DistanceUnit;
  /** Today's flag. */
  flag: LatLng | null;
  /** The golfer. Without a position near the hole, a tapped target is measured from the tee. */
  position: LatLng | null;
  /** The edges that the screen's overlays cover. The controls sit above `insets.bottom`. */
  insets?: MapInsets;
  /** Raises the controls above an overlay that covers only the bottom right corner. */
  controlsOffset?: number;
  attribution: string | null;
  /** False while distances are hidden. */
  canMeasure?: boolean;
}

/** One hole, tee at the bottom and green at the top. A tap measures to that point. Fills its parent. */
export default function HoleMap({
  hole,
  holes,
  teeSetId,
  unit,
  flag,
  position,
  insets = NO_INSETS,
  controlsOffset = 0,
  attribution,
  canMeasure = true,
}: HoleMapProps): ReactElement {
  const { map: colors } = useAppTheme();
  const origin = getDistanceOrigin(hole, teeSetId, position);
  const golfer = origin.isTee ? null : origin.point;

  const [followsGolfer, setFollowsGolfer] = useState(false);
  const [lastFramedPosition, setLastFramedPosition] = useState<LatLng | null>(null);
  const framedPosition = getNextFramedPosition(lastFramedPosition, followsGolfer ? golfer : null);
  if (framedPosition !== lastFramedPosition) setLastFramedPosition(framedPosition);
  const framingBottom = insets.bottom + (attribution ? controlsOffset + ATTRIBUTION_HEIGHT : 0);
  const state = useMapState(
    () => createHoleFraming(hole, framedPosition, { ...insets, bottom: framingBottom }),
    JSON.stringify([hole.tee, hole.greenCentre, framedPosition]),
  );
  const { showsImagery } = state;
  const { metersPerPoint } = state.visibleCamera;

  const [lastTap, setLastTap] = useState<{ holeNumber: number; point: LatLng } | null>(null);
  const target = canMeasure && lastTap?.holeNumber === hole.number ? lastTap.point : null;
  const targetOverlay =
    target &&
    buildTargetOverlay({ origin: origin.point, target, hole, flag, unit, metersPerPoint, colors });

  function toggleTarget(point: LatLng): void {
    const isOnTarget =
      target && calculateDistanceMeters(point, target) / metersPerPoint <= TARGET_SIZE / 2;
    setLastTap(isOnTarget ? null : { holeNumber: hole.number, point });
  }

  const layers = useMemo(
    () =>
      showsImagery
        ? toOutlineLayers(buildCourseLayers([hole], colors.hole))
        : [
            ...buildNeighbourLayers(hole, holes, colors.hole),
            ...buildHoleLayers(hole, colors.hole),
          ],
    [hole, holes, colors, showsImagery],
  );

  return (
    <MapFrame
      state={state}
      accessibilityLabel={`Map of hole ${hole.number}`}
      attribution={attribution}
      bottomInset={insets.bottom}
      controlsOffset={controlsOffset}
      backgroundColor={colors.hole.rough}
      layers={layers}
      lines={targetOverlay?.lines ?? buildCentreLines([hole], colors.hole)}
      markers={compact([
        flag && createFlagMarker(flag),
        golfer && createPositionMarker(golfer, colors),
        ...(targetOverlay?.markers ?? []),
      ])}
      onPress={canMeasure ? toggleTarget : undefined}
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
          label={followsGolfer ? 'Show the whole hole' : 'Zoom in from me to the green'}
          onPress={() => setFollowsGolfer(!followsGolfer)}
        />
      )}
    </MapFrame>
  );
}
