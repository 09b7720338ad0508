import {
  type LatLng,
  listUnassignedAreas,
  listUnassignedLines,
  type UnassignedArea,
  type UnassignedShape,
} from '@fairpace/domain';

import type { MapLayer, MapLine } from '@/services/map/types';

import { createLayer, type Palette } from './courseLayers';

/** Imported outlines that have no hole yet. Tee boxes and greens get `outlineColor`, if given. */
export function buildUnassignedLayers(
  shapes: readonly UnassignedShape[],
  palette: Palette,
  outlineColor?: string,
): MapLayer[] {
  const listPolygons = (type: UnassignedArea['type']): LatLng[][] =>
    listUnassignedAreas(shapes, type).map(({ polygon }) => polygon);
  const outline = outlineColor ? { color: outlineColor, width: 2 } : undefined;
  return [
    createLayer('unassigned-water', listPolygons('water'), palette.water),
    createLayer('unassigned-fairways', listPolygons('fairway'), palette.fringe),
    createLayer('unassigned-bunkers', listPolygons('bunker'), palette.sand),
    createLayer('unassigned-tee-boxes', listPolygons('tee'), palette.line, outline),
    createLayer('unassigned-greens', listPolygons('green'), palette.green, outline),
  ].filter(({ polygons }) => polygons.length > 0);
}

export function buildUnassignedLines(shapes: readonly UnassignedShape[], color: string): MapLine[] {
  return listUnassignedLines(shapes).map(({ points }, index) => ({
    id: `unassigned-line-${index}`,
    points,
    color,
    width: 1.5,
    isDashed: true,
  }));
}

/** The points that a camera must show while holes are being numbered. */
export function listUnassignedPoints(shapes: readonly UnassignedShape[]): LatLng[] {
  return shapes.flatMap((shape) => {
    if (shape.type === 'line') return shape.points;
    return shape.type === 'water' || shape.type === 'bunker' ? [] : shape.polygon;
  });
}
