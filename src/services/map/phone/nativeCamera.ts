import type { LatLng } from '@fairpace/domain';
import type { Camera, LatLng as Coordinate } from 'react-native-maps';

import { calculateMetersPerPoint, calculateZoom, RADIANS_PER_DEGREE } from '../camera';
import type { MapCamera, Size } from '../types';

const GOOGLE_TILE_SIZE = 256;
/** Apple does not document the vertical field of view of its camera; developers measure 30. */
const APPLE_FIELD_OF_VIEW_DEGREES = 30;
const GROUND_HEIGHT_PER_ALTITUDE =
  2 * Math.tan((APPLE_FIELD_OF_VIEW_DEGREES / 2) * RADIANS_PER_DEGREE);

export function toCoordinate({ lat, lng }: LatLng): Coordinate {
  return { latitude: lat, longitude: lng };
}

export function fromCoordinate({ latitude, longitude }: Coordinate): LatLng {
  return { lat: latitude, lng: longitude };
}

/** Apple Maps reads `altitude` and Google Maps reads `zoom`. */
export function toNativeCamera(camera: MapCamera, { height }: Size): Camera {
  return {
    center: toCoordinate(camera.centre),
    heading: (camera.headingDegrees + 360) % 360,
    pitch: 0,
    altitude: (camera.metersPerPoint * height) / GROUND_HEIGHT_PER_ALTITUDE,
    zoom: calculateZoom(camera, GOOGLE_TILE_SIZE),
  };
}

export function fromNativeCamera(
  { center, heading, altitude, zoom = 0 }: Camera,
  { height }: Size,
): MapCamera {
  const centre = fromCoordinate(center);
  return {
    centre,
    headingDegrees: heading,
    metersPerPoint: altitude
      ? (altitude * GROUND_HEIGHT_PER_ALTITUDE) / height
      : calculateMetersPerPoint(centre, zoom, GOOGLE_TILE_SIZE),
  };
}
