import { type LatLng, movePoint } from './geometry.ts';

export type Bounds = [west: number, south: number, east: number, north: number];

export function calculateBounds(points: readonly LatLng[], marginMeters = 0): Bounds {
  let [west, south, east, north] = [Infinity, Infinity, -Infinity, -Infinity];
  for (const { lat, lng } of points) {
    west = Math.min(west, lng);
    south = Math.min(south, lat);
    east = Math.max(east, lng);
    north = Math.max(north, lat);
  }
  const southWest = movePoint({ lat: south, lng: west }, marginMeters * Math.SQRT2, 225);
  const northEast = movePoint({ lat: north, lng: east }, marginMeters * Math.SQRT2, 45);
  return [southWest.lng, southWest.lat, northEast.lng, northEast.lat];
}

export function isInsideBounds({ lat, lng }: LatLng, [west, south, east, north]: Bounds): boolean {
  return lng >= west && lng <= east && lat >= south && lat <= north;
}

export function containsBounds(outer: Bounds, [west, south, east, north]: Bounds): boolean {
  const [outerWest, outerSouth, outerEast, outerNorth] = outer;
  return outerWest <= west && outerSouth <= south && east <= outerEast && north <= outerNorth;
}

/** The shoelace formula. `size` is in square degrees, so it only compares nearby polygons. */
export function measurePolygon(polygon: readonly LatLng[]): { size: number; centroid: LatLng } {
  // Relative coordinates keep the precision that small polygons need.
  const origin = polygon[0] ?? { lat: 0, lng: 0 };
  const offsets = polygon.map(({ lat, lng }) => ({ lat: lat - origin.lat, lng: lng - origin.lng }));
  let [doubleArea, latMoment, lngMoment] = [0, 0, 0];
  for (const [index, from] of offsets.entries()) {
    const to = offsets[(index + 1) % offsets.length] ?? from;
    const crossProduct = from.lng * to.lat - to.lng * from.lat;
    doubleArea += crossProduct;
    latMoment += (from.lat + to.lat) * crossProduct;
    lngMoment += (from.lng + to.lng) * crossProduct;
  }
  return {
    size: Math.abs(doubleArea) / 2,
    centroid: {
      lat: origin.lat + latMoment / (3 * doubleArea),
      lng: origin.lng + lngMoment / (3 * doubleArea),
    },
  };
}
