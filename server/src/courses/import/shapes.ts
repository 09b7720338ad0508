import {
  type Area,
  calculateBounds,
  calculateDistanceMeters,
  containsBounds,
  type LatLng,
  listRings,
  measurePolygon,
  roundPoint,
} from '@fairpace/domain';
import { flatten, partition, uniqBy } from 'es-toolkit';

import { assembleAreas, getPointKey } from './geometry/assembleRings.ts';
import { cleanArea, clipArea } from './geometry/cleanGeometry.ts';
import type { HoleLine } from './holeLines.ts';
import type { PlayFeature, PlayKind, Tags } from './mapFeatures.ts';
import { findCoordinateFault, type SkippedFeature, type SkipReason } from './skippedFeatures.ts';
import { SpatialIndex } from './geometry/spatialIndex.ts';

/** A river or lake is cut off this far from the holes, outside any view of one hole. */
const WATER_MARGIN_METERS = 400;
const MAX_SHAPE_SPAN_METERS = 4000;

/** One valid outline of a feature. */
export interface Shape {
  kind: PlayKind;
  tags: Tags;
  area: Area;
  centroid: LatLng;
  size: number;
}

function findAreaFault(kind: PlayKind, area: Area): SkipReason | undefined {
  const points = flatten(listRings(area));
  const coordinateFault = findCoordinateFault(points);
  if (coordinateFault || kind === 'water' || kind === 'boundary') return coordinateFault;

  const [west, south, east, north] = calculateBounds(points);
  const spanMeters = calculateDistanceMeters({ lat: south, lng: west }, { lat: north, lng: east });
  return spanMeters > MAX_SHAPE_SPAN_METERS ? 'implausible_size' : undefined;
}

function clipWater(area: Area, playIndex: SpatialIndex<LatLng[]>): Area | null {
  const areaBounds = calculateBounds(area.polygon);
  const nearbyPoints = playIndex.findItems(areaBounds).flat();
  if (nearbyPoints.length === 0) return null;
  const clipBounds = calculateBounds(nearbyPoints, WATER_MARGIN_METERS);
  if (containsBounds(clipBounds, areaBounds)) return area;
  const clippedArea = clipArea(area, clipBounds);
  return clippedArea.polygon.length > 0 ? clippedArea : null;
}

/** Appends each outline that cannot be used to `skippedFeatures`. */
export function extractShapes(
  features: PlayFeature[],
  holeLines: HoleLine[],
  skippedFeatures: SkippedFeature[],
): Shape[] {
  function createShapes(feature: PlayFeature, clip: (area: Area) => Area | null): Shape[] {
    const { kind, tags, lines } = feature;
    const skipFeature = (reason: SkipReason): Shape[] => {
      skippedFeatures.push({ kind, reason });
      return [];
    };
    const areas = [...feature.areas, ...assembleAreas(lines, [])];
    if (areas.length === 0) return skipFeature(lines.length > 0 ? 'not_an_outline' : 'no_geometry');

    return areas.flatMap((sourceArea) => {
      const reason = findAreaFault(kind, sourceArea);
      if (reason) return skipFeature(reason);
      const clippedArea = clip(sourceArea);
      if (!clippedArea) return [];
      const area = cleanArea(clippedArea);
      if (!area) return skipFeature('self_crossing');
      const { size, centroid } = measurePolygon(area.polygon);
      return [{ kind, tags, area, size, centroid: roundPoint(centroid) }];
    });
  }

  const [waterFeatures, landFeatures] = partition(features, ({ kind }) => kind === 'water');
  const landShapes = landFeatures.flatMap((feature) => createShapes(feature, (area) => area));
  const greens = landShapes.filter(({ kind }) => kind === 'green');
  const playIndex = new SpatialIndex(
    [...holeLines.map(({ points }) => points), ...greens.map(({ centroid }) => [centroid])],
    (points) => calculateBounds(points, WATER_MARGIN_METERS),
  );
  const waterShapes = waterFeatures.flatMap((feature) =>
    createShapes(feature, (area) => clipWater(area, playIndex)),
  );
  // A multipolygon and its outer way can both carry the tags.
  return uniqBy(
    [...waterShapes, ...landShapes],
    ({ kind, tags, centroid }) => `${kind} ${getPointKey(centroid)} ${tags.name}`,
  );
}
