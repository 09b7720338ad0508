import type { Position } from 'geojson';
import { useEffect } from 'react';
import { merge, mesh } from 'topojson-client';
import world from 'world-atlas/countries-110m.json';

import { useAppTheme } from '@/theme';

import { useMapLibreMap } from './mapLibreContext';
import { SLOT_IDS } from './mapStyle';

/** Removes the jump of 360 degrees from a ring that crosses the antimeridian, as Eurasia does. */
function unwrapRing(ring: Position[]): Position[] {
  let previousLng = ring[0]?.[0] ?? 0;
  return ring.map(([lng = 0, lat = 0]) => {
    previousLng = lng + 360 * Math.round((previousLng - lng) / 360);
    return [previousLng, lat];
  });
}

const { countries } = world.objects;
const LAND_COORDINATES = merge(world, countries.geometries).coordinates.map((rings) =>
  rings.map(unwrapRing),
);
const BORDERS = mesh(world, countries, (country, neighbour) => country !== neighbour);

export default function MapLibreWorld(): null {
  const map = useMapLibreMap();
  const { water, ground, fairway } = useAppTheme().map.course;

  useEffect(() => {
    map
      .addSource('land', {
        type: 'geojson',
        data: { type: 'MultiPolygon', coordinates: LAND_COORDINATES },
      })
      .addSource('borders', { type: 'geojson', data: BORDERS })
      .addLayer(
        { id: 'ocean', type: 'background', paint: { 'background-color': water } },
        SLOT_IDS.world,
      )
      .addLayer(
        { id: 'land', type: 'fill', source: 'land', paint: { 'fill-color': ground } },
        SLOT_IDS.world,
      )
      .addLayer(
        { id: 'borders', type: 'line', source: 'borders', paint: { 'line-color': fairway } },
        SLOT_IDS.world,
      );
    return () => {
      map.removeLayer('ocean').removeLayer('land').removeLayer('borders');
      map.removeSource('land').removeSource('borders');
    };
  }, [map, water, ground, fairway]);

  return null;
}
