import type { Map as MapLibreMap } from 'maplibre-gl';
import { createContext, useContext } from 'react';

export const MapLibreContext = createContext<MapLibreMap | null>(null);

/** The enclosing map, with its style loaded. Layers that are added to it paint above the course. */
export function useMapLibreMap(): MapLibreMap {
  const map = useContext(MapLibreContext);
  if (!map) throw new Error('useMapLibreMap must be called inside WebMapView');
  return map;
}
