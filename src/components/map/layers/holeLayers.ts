import { calculateBearingDegrees, projectOntoLine, type Hole } from '@fairpace/domain';
import { mapValues } from 'es-toolkit';

import type { MapLayer } from '@/services/map/types';
import type { MapColors } from '@/theme';

import { mixColors } from '../colors';
import { buildCourseLayers, type Palette } from './courseLayers';
import { createStripes, roundCorners } from './outlines';

const MAX_NEIGHBOUR_METERS = 220;
/** How much of its own colour a neighbouring hole keeps; the rest is the colour of the rough. */
const NEIGHBOUR_COLOR_WEIGHT = 0.28;
const STRIPE_ANGLE_DEGREES = 25;

/** One hole in detail: rounded outlines, edges and mowing stripes. */
export function buildHoleLayers(hole: Hole, palette: Palette): MapLayer[] {
  const stripeDegrees = calculateBearingDegrees(hole.tee, hole.greenCentre) + STRIPE_ANGLE_DEGREES;

  return buildCourseLayers([hole], palette).flatMap((courseLayer) => {
    const layer = { ...courseLayer, polygons: courseLayer.polygons.map(roundCorners) };
    if (layer.id === 'bunkers') {
      return {
        ...layer,
        stroke: { color: mixColors(palette.sand, palette.firstCut, 0.75), width: 1 },
      };
    }
    if (layer.id !== 'fairways') return layer;
    return [
      {
        ...layer,
        id: 'fairway-edges',
        stroke: { color: mixColors(palette.fairway, palette.firstCut, 0.5), width: 7 },
      },
      layer,
      {
        id: 'fairway-stripes',
        polygons: layer.polygons.flatMap((polygon) =>
          createStripes(polygon, hole.tee, stripeDegrees),
        ),
        fillColor: mixColors(palette.green, palette.fairway, 0.14),
      },
    ];
  });
}

function isNear(hole: Hole, other: Hole): boolean {
  return other.centreLine.some(
    (point) => projectOntoLine(point, hole.centreLine).offsetMeters < MAX_NEIGHBOUR_METERS,
  );
}

/** The holes around `hole`, dimmed. The colours are opaque, so that overlaps do not show. */
export function buildNeighbourLayers(
  hole: Hole,
  holes: readonly Hole[],
  palette: MapColors['hole'],
): MapLayer[] {
  const neighbours = holes.filter((other) => other.number !== hole.number && isNear(hole, other));
  const dimmedPalette = mapValues(palette, (color) =>
    mixColors(color, palette.rough, NEIGHBOUR_COLOR_WEIGHT),
  );
  return buildCourseLayers(neighbours, dimmedPalette).map((layer) => ({
    ...layer,
    id: `neighbour-${layer.id}`,
  }));
}
