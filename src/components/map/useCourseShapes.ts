import {
  findMissingPoint,
  getCentreLine,
  type HoleDraft,
  type SceneryShape,
  type UnassignedShape,
} from '@fairpace/domain';
import { useMemo } from 'react';

import type { MapLayer, MapViewProps } from '@/services/map/types';
import { useAppTheme } from '@/theme';

import { setOpacity } from './colors';
import {
  buildCentreLines,
  buildCourseLayers,
  createLayer,
  toOutlineLayers,
} from './layers/courseLayers';
import { bufferLine, roundBends } from './layers/outlines';
import { addSceneryLayers, buildSceneryLines, buildTreeLayer } from './layers/sceneryLayers';
import { buildUnassignedLayers, buildUnassignedLines } from './layers/unassignedLayers';
import type { MapState } from './useMapState';

interface CourseShapes {
  holes: readonly HoleDraft[];
  scenery: readonly SceneryShape[];
  unassignedShapes: readonly UnassignedShape[];
  delayedHoleNumbers: number[];
}

const DELAY_HALF_WIDTH_METERS = 34;

function buildDelayLayer(holes: HoleDraft[], color: string): MapLayer {
  const bands = holes.map((hole) =>
    bufferLine(roundBends(getCentreLine(hole) ?? []), DELAY_HALF_WIDTH_METERS),
  );
  return createLayer('delays', bands, setOpacity(color, 0.28), {
    color: setOpacity(color, 0.6),
    width: 1.5,
  });
}

/** The layers and lines of the course map. The layers keep their identity until a shape changes. */
export function useCourseShapes(
  { holes, scenery, unassignedShapes, delayedHoleNumbers }: CourseShapes,
  { showsImagery, visibleCamera: { metersPerPoint } }: MapState,
): Pick<MapViewProps, 'layers' | 'lines'> {
  const { map, tones } = useAppTheme();
  const palette = map.course;
  const delayKey = delayedHoleNumbers.join();

  const courseLayers = useMemo(() => {
    const outlineColor = holes.some(findMissingPoint) ? map.selection : undefined;
    const unassignedLayers = buildUnassignedLayers(unassignedShapes, palette, outlineColor);
    const layers = [...buildCourseLayers(holes, palette), ...unassignedLayers];
    return showsImagery
      ? toOutlineLayers(layers)
      : addSceneryLayers(
          layers,
          scenery,
          [buildTreeLayer(scenery, palette)],
          palette,
          palette.ground,
        );
  }, [holes, scenery, unassignedShapes, map, palette, showsImagery]);

  const layers = useMemo(() => {
    const numbers = delayKey.split(',').map(Number);
    const delayedHoles = holes.filter(({ number }) => numbers.includes(number));
    return delayedHoles.length > 0
      ? [...courseLayers, buildDelayLayer(delayedHoles, tones.behind.solid)]
      : courseLayers;
  }, [courseLayers, holes, delayKey, tones]);

  const lines = useMemo(
    () => [
      ...(showsImagery ? [] : buildSceneryLines(scenery, palette, metersPerPoint)),
      ...buildCentreLines(holes, palette),
      ...buildUnassignedLines(unassignedShapes, map.selection),
    ],
    [holes, scenery, unassignedShapes, map, palette, showsImagery, metersPerPoint],
  );
  return { layers, lines };
}
