import { useEffect } from 'react';

import { useMapLibreMap } from './mapLibreContext';
import { SLOT_IDS } from './mapStyle';

interface MapLibreImageryProps {
  /** A raster tile template with {z}, {x} and {y}. */
  tileUrl: string;
}

const IMAGERY_ID = 'imagery';
const TILE_SIZE = 256;
/** Few providers have tiles beyond this zoom; MapLibre enlarges the last level. */
const MAX_TILE_ZOOM = 19;

export default function MapLibreImagery({ tileUrl }: MapLibreImageryProps): null {
  const map = useMapLibreMap();

  useEffect(() => {
    map.addSource(IMAGERY_ID, {
      type: 'raster',
      tiles: [tileUrl],
      tileSize: TILE_SIZE,
      maxzoom: MAX_TILE_ZOOM,
    });
    map.addLayer({ id: IMAGERY_ID, type: 'raster', source: IMAGERY_ID }, SLOT_IDS.imagery);
    return () => {
      map.removeLayer(IMAGERY_ID).removeSource(IMAGERY_ID);
    };
  }, [map, tileUrl]);

  return null;
}
