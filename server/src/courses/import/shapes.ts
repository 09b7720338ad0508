import {
  type Area,
  calculateDistanceMeters,
  type LatLng,
  listRings,
  roundPoint,
} from '@fairpace/domain';
import { flatten, uniqBy } from 'es-toolkit';

import { assembleAreas, getPointKey } from './assembleRings.ts';
import { cleanArea, clipArea } from './cleanGeometry.ts';
import type { HoleLine } from './holeLines.ts';
import type { FeatureKind, MapFeature, Tags } from './mapFeatures.ts';
import { calculateBounds, containsBounds, measurePolygon } from './planarGeometry.ts';
import { findCoordinateFault, type SkippedFeature, type SkipReason } from './skippedFeatures.ts';
import { SpatialIndex } from './spatialIndex.ts';

/** A river or lake is cut off this far from the holes, outside any view of one hole. */
const WATER_MARGIN_METERS = 400;
const MAX_SHAPE_SPAN_METERS = 4000;

/** One valid outline of a feature. */
export interface Shape {
  kind: FeatureKind;
  tags: Tags;
  area: Area;
  centroid: LatLng;
  size: number;
}

function findAreaFault(kind: FeatureKind, area: Area): SkipReason | undefined {
  const points = flatten(listRings(area));
  const coordinateFault = findCoordinateFault(points);
  if (coordinateFault || kind === 'water' || kind === 'boundary') return coordinateFault;

  const [west, south, east, north] = calculateBounds(points);
  const spanMeters = calculateDistanceMeters({ lat: south, lng: west }, { lat: north, lng: east });
  return spanMeters > MAX_SHAPE_SPAN_METERS ? 'implausible_size' : undefined;
}

/** Appends each outline that cannot be used to `skippedFeatures`. */
export function extractShapes(
  features: MapFeature[],
  holeLines: HoleLine[],
  skippedFeatures: SkippedFeature[],
): Shape[] {
  const holeIndex = new SpatialIndex(holeLines, ({ points }) =>
    calculateBounds(points, WATER_MARGIN_METERS),
  );

  function clipWater(area: Area): Area | null {
    const areaBounds = calculateBounds(area.polygon);
    const nearbyPoints = holeIndex.findItems(areaBounds).flatMap(({ points }) => points);
    if (nearbyPoints.length === 0) return null;
    const clipBounds = calculateBounds(nearbyPoints, WATER_MARGIN_METERS);
    if (containsBounds(clipBounds, areaBounds)) return area;
    const clippedArea = clipArea(area, clipBounds);
    return clippedArea.polygon.length > 0 ? clippedArea : null;
  }

  function createShapes({ kind, tags }: MapFeature, sourceArea: Area): Shape[] {
    const reason = findAreaFault(kind, sourceArea);
    if (reason) {
      skippedFeatures.push({ kind, reason });
      return [];
    }
    const relevantArea = kind === 'water' ? clipWater(sourceArea) : sourceArea;
    if (!relevantArea) return [];

    const area = cleanArea(relevantArea);
    if (!area) {
      skippedFeatures.push({ kind, reason: 'self_crossing' });
      return [];
    }
    const { size, centroid } = measurePolygon(area.polygon);
    return [{ kind, tags, area, size, centroid: roundPoint(centroid) }];
  }

  const shapes = features.flatMap((feature) => {
    const { kind, lines } = feature;
    const areas = [...feature.areas, ...assembleAreas(lines, [])];
    if (areas.length === 0)
      skippedFeatures.push({ kind, reason: lines.length > 0 ? 'not_an_outline' : 'no_geometry' });
    return areas.flatMap((area) => createShapes(feature, area));
  });
  // A multipolygon and its outer way can both carry the tags.
  return uniqBy(
    shapes,
    ({ kind, tags, centroid }) => `${kind} ${getPointKey(centroid)} ${tags.name}`,
  );
}
