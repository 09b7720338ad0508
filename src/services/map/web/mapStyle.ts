import type { LineLayerSpecification, StyleSpecification } from 'maplibre-gl';

import { DASH_PATTERN } from '../dashPattern';

export const POLYGON_SOURCE_ID = 'polygons';
export const LINE_SOURCE_ID = 'lines';

/** Hidden layers, in paint order. Each kind of content is inserted before its own slot. */
export const SLOT_IDS = { world: 'world-slot', imagery: 'imagery-slot', polygons: 'polygon-slot' };

function createLineLayer(id: string, isDashed: boolean): LineLayerSpecification {
  return {
    id,
    type: 'line',
    source: LINE_SOURCE_ID,
    filter: ['==', ['get', 'isDashed'], isDashed],
    layout: { 'line-join': 'round' },
    paint: {
      'line-color': ['get', 'color'],
      'line-width': ['get', 'width'],
      ...(isDashed && { 'line-dasharray': DASH_PATTERN }),
    },
  };
}

/** The style names no glyphs, sprites or tiles, so the map makes no request of its own. */
export const MAP_STYLE: StyleSpecification = {
  version: 8,
  sources: {
    [POLYGON_SOURCE_ID]: {
      type: 'geojson',
      data: { type: 'FeatureCollection', features: [] },
      maxzoom: 20,
      tolerance: 0.1,
    },
    [LINE_SOURCE_ID]: { type: 'geojson', data: { type: 'FeatureCollection', features: [] } },
  },
  layers: [
    ...Object.values(SLOT_IDS).map(
      (id) => ({ id, type: 'background', layout: { visibility: 'none' } }) as const,
    ),
    createLineLayer('dashed-lines', true),
    createLineLayer('solid-lines', false),
  ],
};
