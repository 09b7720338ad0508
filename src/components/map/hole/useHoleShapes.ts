import { calculateBounds, type Hole, isInsideBounds, type SceneryShape } from '@fairpace/domain';
import { useMemo } from 'react';

import type { MapViewProps } from '@/services/map/types';
import { useAppTheme } from '@/theme';

import { buildCourseLayers, toOutlineLayers } from '../layers/courseLayers';
import { buildHoleLayers, buildNeighbourLayers } from '../layers/holeLayers';
import { addSceneryLayers, buildSceneryLines } from '../layers/sceneryLayers';
import type { MapState } from '../useMapState';
import { buildCrownLayers } from './treeCrowns';

const MAX_LINE_OFFSET_METERS = 150;

/** The hole in its setting. The layers keep their identity while the golfer walks. */
export function useHoleShapes(
  hole: Hole,
  holes: readonly Hole[],
  scenery: readonly SceneryShape[],
  { showsImagery, visibleCamera: { metersPerPoint } }: MapState,
): Pick<MapViewProps, 'layers' | 'lines'> {
  const palette = useAppTheme().map.hole;

  const layers = useMemo(() => {
    if (showsImagery) return toOutlineLayers(buildCourseLayers([hole], palette));
    return addSceneryLayers(
      [...buildNeighbourLayers(hole, holes, palette), ...buildHoleLayers(hole, palette)],
      scenery,
      buildCrownLayers(hole, scenery, palette),
      palette,
      palette.rough,
    );
  }, [hole, holes, scenery, palette, showsImagery]);

  const lines = useMemo(() => {
    const bounds = calculateBounds(hole.centreLine, MAX_LINE_OFFSET_METERS);
    const nearbyShapes = scenery.filter(
      ({ type, points }) =>
        type === 'stream' || points.some((point) => isInsideBounds(point, bounds)),
    );
    return showsImagery ? [] : buildSceneryLines(nearbyShapes, palette, metersPerPoint);
  }, [hole, scenery, palette, showsImagery, metersPerPoint]);

  return { layers, lines };
}
