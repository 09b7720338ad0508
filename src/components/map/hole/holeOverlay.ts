import { calculateDistanceMeters, type LatLng } from '@fairpace/domain';

import type { MapViewProps } from '@/services/map/types';

import { getMarkerBox } from '../markers/labelBoxes';
import { buildTargetOverlay } from '../markers/targetOverlay';
import { buildArcOverlay, type DistanceArc } from './distanceArcs';
import {
  buildFeatureLabels,
  type FeatureLabelOptions,
  listHazardBoxes,
  listPreferredLabelBoxes,
} from './featureLabels';
import { buildAimLines, buildPlayOverlay } from './playOverlay';

type Overlay = Pick<MapViewProps, 'lines' | 'markers'>;

interface HoleOverlayOptions extends FeatureLabelOptions {
  golfer: LatLng | null;
  /** The tapped point. */
  target: LatLng | null;
  shotStart: LatLng | null;
  arcs: readonly DistanceArc[];
}

/** Everything above the hole's shapes. Each group of labels avoids the markers before it. */
export function buildHoleOverlay(options: HoleOverlayOptions): Overlay {
  const { hole, origin, flag, target, arcs, camera, colors } = options;
  const overlays: Overlay[] = [
    buildPlayOverlay(options),
    target
      ? buildTargetOverlay({ ...options, target, metersPerPoint: camera.metersPerPoint })
      : { lines: buildAimLines(hole, origin, flag, colors), markers: [] },
  ];
  const listMarkers = (): Overlay['markers'] => overlays.flatMap(({ markers }) => markers);
  const addObstacles = (): HoleOverlayOptions => ({
    ...options,
    obstacles: [
      ...options.obstacles,
      ...listMarkers().map((marker) => getMarkerBox(marker, camera)),
    ],
  });

  const greenMeters = calculateDistanceMeters(origin, hole.greenCentre);
  overlays.push(
    buildArcOverlay(arcs, {
      ...addObstacles(),
      softObstacles: listHazardBoxes(options),
      reservedBoxes: listPreferredLabelBoxes(options),
      greenMeters,
    }),
  );
  overlays.push(buildFeatureLabels(addObstacles()));
  return { lines: overlays.flatMap(({ lines }) => lines), markers: listMarkers() };
}
