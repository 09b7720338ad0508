import { closePolygon, type LatLng, roundPoint, toLatLng, toLngLatTuple } from '@fairpace/domain';
import { isEqual, partition, uniqBy } from 'es-toolkit';
import { randomUUID } from 'expo-crypto';
import type { Map as MapLibreMap } from 'maplibre-gl';
import {
  type GeoJSONStoreGeometries,
  type HexColor,
  TerraDraw,
  TerraDrawLineStringMode,
  TerraDrawModeUndoRedo,
  TerraDrawPointMode,
  TerraDrawPolygonMode,
  TerraDrawSelectMode,
} from 'terra-draw';
import { TerraDrawMapLibreGLAdapter } from 'terra-draw-maplibre-gl-adapter';

import type { MapColors } from '@/theme';

import type { EditableShape } from './types';

/** With the default of 40 px, the third click would close a bunker. */
const POINTER_DISTANCE_PIXELS = 8;
/** Wide enough to show around a hole's number. */
const POINT_RADIUS_PIXELS = 14;
/** terra-draw looks for points in a square of this width. */
export const SELECTION_DISTANCE_PIXELS = 20;

export function createTerraDraw(map: MapLibreMap, colors: MapColors): TerraDraw {
  // The theme's hex colours have the type string.
  const [color, outlineColor] = [colors.selection, colors.markerOutline] as HexColor[];
  const pointerDistance = POINTER_DISTANCE_PIXELS;
  const reshapable = {
    feature: {
      // The course's problem list explains a crossing; a refused drag would not.
      selfIntersectable: true,
      coordinates: { draggable: true, deletable: true, midpoints: { draggable: true } },
    },
  };
  const closingPoint = { closingPointColor: color, closingPointOutlineColor: outlineColor };

  return new TerraDraw({
    adapter: new TerraDrawMapLibreGLAdapter({ map }),
    idStrategy: { getId: randomUUID, isValidId: () => true },
    undoRedo: { modeLevel: new TerraDrawModeUndoRedo() },
    modes: [
      new TerraDrawPointMode({
        styles: {
          pointWidth: POINT_RADIUS_PIXELS,
          pointColor: color,
          pointOpacity: 0.15,
          pointOutlineColor: color,
          pointOutlineWidth: 2,
        },
      }),
      // The course map already paints stored lines and outlines.
      new TerraDrawLineStringMode({
        pointerDistance,
        styles: {
          ...closingPoint,
          lineStringColor: color,
          lineStringWidth: ({ properties }) => (properties.isStored ? 0 : 2),
        },
      }),
      new TerraDrawPolygonMode({
        pointerDistance,
        styles: {
          ...closingPoint,
          fillColor: color,
          fillOpacity: ({ properties }) => (properties.isStored ? 0 : 0.15),
          outlineColor: color,
          outlineWidth: ({ properties }) => (properties.isStored ? 0 : 2),
        },
      }),
      new TerraDrawSelectMode({
        pointerDistance: SELECTION_DISTANCE_PIXELS,
        keyEvents: { deselect: 'Escape', delete: null, rotate: null, scale: null },
        flags: {
          point: { feature: { draggable: true } },
          linestring: reshapable,
          polygon: reshapable,
        },
        styles: {
          selectedPointWidth: POINT_RADIUS_PIXELS,
          selectedPointColor: color,
          selectedPointOpacity: 0.5,
          selectedPointOutlineColor: color,
          selectedLineStringColor: color,
          selectedLineStringWidth: 2,
          selectedPolygonColor: color,
          selectedPolygonFillOpacity: 0.15,
          selectedPolygonOutlineColor: color,
          selectedPolygonOutlineWidth: 2,
          selectionPointWidth: 4,
          selectionPointColor: outlineColor,
          selectionPointOutlineColor: color,
          midPointWidth: 3,
          midPointColor: color,
          midPointOutlineWidth: 0,
        },
      }),
    ],
  });
}

function toGeometry({ type, points }: EditableShape): GeoJSONStoreGeometries {
  if (type === 'point') return { type: 'Point', coordinates: points.flatMap(toLngLatTuple) };
  if (type === 'linestring') return { type: 'LineString', coordinates: points.map(toLngLatTuple) };
  return { type: 'Polygon', coordinates: [closePolygon(points).map(toLngLatTuple)] };
}

function listPositions(geometry: GeoJSONStoreGeometries): number[][] {
  if (geometry.type === 'Point') return [geometry.coordinates];
  if (geometry.type === 'LineString') return geometry.coordinates;
  return geometry.coordinates.flat().slice(0, -1);
}

export function getShapePoints(draw: TerraDraw, id: string): LatLng[] {
  const geometry = draw.getSnapshotFeature(id)?.geometry;
  return geometry ? listPositions(geometry).map(toLatLng).map(roundPoint) : [];
}

/** Of identical shapes, keeps the selected or the first: terra-draw cannot drag a covered point. */
export function omitCoveredShapes(
  shapes: readonly EditableShape[],
  selectedId: string | null,
): EditableShape[] {
  const selectedFirst = partition(shapes, ({ id }) => id === selectedId).flat();
  return uniqBy(selectedFirst, ({ points }) => JSON.stringify(points.map(roundPoint)));
}

/** Replaces only the shapes that differ, so that a drag in progress continues. */
export function setShapes(draw: TerraDraw, shapes: readonly EditableShape[]): void {
  // terra-draw rejects coordinates with more than nine decimals.
  const roundedShapes = shapes.map((shape) => ({ ...shape, points: shape.points.map(roundPoint) }));
  const isCurrent = (id: string): boolean =>
    isEqual(roundedShapes.find((shape) => shape.id === id)?.points, getShapePoints(draw, id));
  const storedIds = draw
    .getSnapshot()
    .filter(({ properties }) => properties.isStored)
    .map(({ id }) => String(id));

  draw.removeFeatures(storedIds.filter((id) => !isCurrent(id)));
  draw.addFeatures(
    roundedShapes
      .filter(({ id }) => !draw.hasFeature(id))
      .map((shape) => ({
        type: 'Feature',
        id: shape.id,
        geometry: toGeometry(shape),
        properties: { mode: shape.type, isStored: true },
      })),
  );
}
