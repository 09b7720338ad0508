import { closePolygon, toLngLatTuple } from '@fairpace/domain';
import { isEqual } from 'es-toolkit';
import type { Feature } from 'geojson';
import type { GeoJSONSource, LayerSpecification, Map as MapLibreMap } from 'maplibre-gl';
import { useEffect, useRef } from 'react';

import type { MapLayer, MapLine, MapViewProps } from '../types';
import { useMapLibreMap } from './mapLibreContext';
import { LINE_SOURCE_ID, POLYGON_SOURCE_ID, SLOT_IDS } from './mapStyle';

type MapLibreShapesProps = Pick<MapViewProps, 'layers' | 'lines'>;

function toPolygonFeatures({ id, polygons }: MapLayer): Feature[] {
  return polygons.map((polygon) => ({
    type: 'Feature',
    properties: { layerId: id },
    geometry: { type: 'Polygon', coordinates: [closePolygon(polygon).map(toLngLatTuple)] },
  }));
}

function toLineFeature({ points, ...properties }: MapLine): Feature {
  return {
    type: 'Feature',
    properties,
    geometry: { type: 'LineString', coordinates: points.map(toLngLatTuple) },
  };
}

function toStyleLayers({ id, fillColor, stroke }: MapLayer): LayerSpecification[] {
  const fill = {
    id: `${id}-fill`,
    type: 'fill',
    source: POLYGON_SOURCE_ID,
    filter: ['==', ['get', 'layerId'], id],
    paint: { 'fill-color': fillColor },
  } satisfies LayerSpecification;
  if (!stroke) return [fill];
  return [
    fill,
    {
      ...fill,
      id: `${id}-stroke`,
      type: 'line',
      layout: { 'line-join': 'round' },
      paint: { 'line-color': stroke.color, 'line-width': stroke.width },
    },
  ];
}

function setFeatures(map: MapLibreMap, sourceId: string, features: Feature[]): void {
  map.getSource<GeoJSONSource>(sourceId)?.setData({ type: 'FeatureCollection', features });
}

export default function MapLibreShapes({ layers, lines }: MapLibreShapesProps): null {
  const map = useMapLibreMap();

  useEffect(() => {
    const styleLayers = layers.flatMap(toStyleLayers);
    setFeatures(map, POLYGON_SOURCE_ID, layers.flatMap(toPolygonFeatures));
    styleLayers.forEach((layer) => map.addLayer(layer, SLOT_IDS.polygons));
    return () => styleLayers.forEach(({ id }) => map.removeLayer(id));
  }, [map, layers]);

  // setData repaints the whole canvas, and most renders only move a marker.
  const drawnLinesRef = useRef<readonly MapLine[]>([]);
  useEffect(() => {
    if (isEqual(lines, drawnLinesRef.current)) return;
    drawnLinesRef.current = lines;
    setFeatures(map, LINE_SOURCE_ID, lines.map(toLineFeature));
  }, [map, lines]);

  return null;
}
