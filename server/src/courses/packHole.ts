import type { Hole, LatLng } from '@fairpace/domain';
import { zipWith } from 'es-toolkit';

interface PackedPoints {
  latitudes: number[];
  longitudes: number[];
}

function packPoints(points: readonly LatLng[]): PackedPoints {
  return { latitudes: points.map(({ lat }) => lat), longitudes: points.map(({ lng }) => lng) };
}

function unpackPoints({ latitudes, longitudes }: PackedPoints): LatLng[] {
  return zipWith(latitudes, longitudes, (lat, lng) => ({ lat, lng }));
}

/**
 * An equal hole that stores its polygons as arrays of numbers, and rebuilds one on each read.
 * A point takes 16 bytes that way and about 80 as an object, and a course has over a thousand.
 */
export function packHole({ greenPolygon, teeBoxes, ...hole }: Hole): Hole {
  const packedGreen = packPoints(greenPolygon);
  const packedTeeBoxes = teeBoxes.map(packPoints);
  return {
    ...hole,
    get greenPolygon(): LatLng[] {
      return unpackPoints(packedGreen);
    },
    get teeBoxes(): LatLng[][] {
      return packedTeeBoxes.map(unpackPoints);
    },
  };
}
