import type { LatLng } from '@fairpace/domain';
import { clamp, mean, minBy, range } from 'es-toolkit';

import type { MapCamera, MapInsets, ScreenPoint, Size } from './types';

/** The sphere of the Web Mercator projection, which Apple, Google and MapLibre all use. */
const EARTH_RADIUS_METERS = 6_378_137;
export const RADIANS_PER_DEGREE = Math.PI / 180;

const MIN_METERS_PER_POINT = 0.04;
const MAX_METERS_PER_POINT = 50_000;

const FITTED_HEADINGS_DEGREES = range(-90, 90, 5);
const MIN_ROTATION_GAIN = 1.06;

export interface MapFraming {
  /** Must not be empty. */
  points: readonly LatLng[];
  headingDegrees: number;
  insets: MapInsets;
  /** Limits the zoom when `points` are close together. */
  minSpanMeters: number;
}

function toMercator({ lat, lng }: LatLng): ScreenPoint {
  return { x: lng * RADIANS_PER_DEGREE, y: -Math.asinh(Math.tan(lat * RADIANS_PER_DEGREE)) };
}

function fromMercator({ x, y }: ScreenPoint): LatLng {
  return { lat: Math.atan(Math.sinh(-y)) / RADIANS_PER_DEGREE, lng: x / RADIANS_PER_DEGREE };
}

function calculateMetersPerRadian({ lat }: LatLng): number {
  return EARTH_RADIUS_METERS * Math.cos(lat * RADIANS_PER_DEGREE);
}

function rotatePoint({ x, y }: ScreenPoint, degrees: number): ScreenPoint {
  const cos = Math.cos(degrees * RADIANS_PER_DEGREE);
  const sin = Math.sin(degrees * RADIANS_PER_DEGREE);
  return { x: x * cos - y * sin, y: x * sin + y * cos };
}

/** The offset of `position` from the centre of the viewport. */
export function projectPosition(position: LatLng, camera: MapCamera): ScreenPoint {
  const scale = calculateMetersPerRadian(camera.centre) / camera.metersPerPoint;
  const centre = toMercator(camera.centre);
  const { x, y } = toMercator(position);
  return rotatePoint(
    { x: (x - centre.x) * scale, y: (y - centre.y) * scale },
    -camera.headingDegrees,
  );
}

/** The inverse of `projectPosition`. */
export function unprojectOffset(offset: ScreenPoint, camera: MapCamera): LatLng {
  const scale = calculateMetersPerRadian(camera.centre) / camera.metersPerPoint;
  const centre = toMercator(camera.centre);
  const { x, y } = rotatePoint(offset, camera.headingDegrees);
  return fromMercator({ x: centre.x + x / scale, y: centre.y + y / scale });
}

export function isInViewport(offset: ScreenPoint, { width, height }: Size): boolean {
  return Math.abs(offset.x) <= width / 2 && Math.abs(offset.y) <= height / 2;
}

/** The closest camera that shows all `points` inside the insets of a viewport of `size`. */
export function fitCamera(
  { points, headingDegrees, insets, minSpanMeters }: MapFraming,
  size: Size,
): MapCamera {
  const centre = {
    lat: mean(points.map(({ lat }) => lat)),
    lng: mean(points.map(({ lng }) => lng)),
  };
  const meterCamera = { centre, headingDegrees, metersPerPoint: 1 };
  const offsets = points.map((point) => projectPosition(point, meterCamera));
  const xs = offsets.map(({ x }) => x);
  const ys = offsets.map(({ y }) => y);
  const [left, right] = [Math.min(...xs), Math.max(...xs)];
  const [top, bottom] = [Math.min(...ys), Math.max(...ys)];

  // Overlays can cover most of a small screen; the points still get a quarter of each dimension.
  const freeWidth = Math.max(size.width - insets.left - insets.right, size.width / 4);
  const freeHeight = Math.max(size.height - insets.top - insets.bottom, size.height / 4);
  const metersPerPoint = Math.max(
    Math.max(right - left, minSpanMeters) / freeWidth,
    Math.max(bottom - top, minSpanMeters) / freeHeight,
  );
  const centreOffset = {
    x: (left + right + (insets.right - insets.left) * metersPerPoint) / 2,
    y: (top + bottom + (insets.bottom - insets.top) * metersPerPoint) / 2,
  };
  return { centre: unprojectOffset(centreOffset, meterCamera), headingDegrees, metersPerPoint };
}

/** `fitCamera` at the heading that shows `points` largest. A turn from north must gain enough. */
export function fitRotatedCamera(framing: MapFraming, size: Size): MapCamera {
  const cameras = FITTED_HEADINGS_DEGREES.map((headingDegrees) =>
    fitCamera({ ...framing, headingDegrees }, size),
  );
  const getCost = ({ metersPerPoint, headingDegrees }: MapCamera): number =>
    metersPerPoint * (headingDegrees === 0 ? 1 : MIN_ROTATION_GAIN);
  return minBy(cameras, getCost) ?? fitCamera(framing, size);
}

/** Moves the map's content by `change`. */
export function panCamera(camera: MapCamera, change: ScreenPoint): MapCamera {
  return { ...camera, centre: unprojectOffset({ x: -change.x, y: -change.y }, camera) };
}

/** Magnifies by `factor`. The position at the offset `focus` does not move. */
export function zoomCamera(
  camera: MapCamera,
  factor: number,
  focus: ScreenPoint = { x: 0, y: 0 },
): MapCamera {
  const metersPerPoint = clamp(
    camera.metersPerPoint / factor,
    MIN_METERS_PER_POINT,
    MAX_METERS_PER_POINT,
  );
  return panCamera({ ...camera, centre: unprojectOffset(focus, camera), metersPerPoint }, focus);
}

/** `tileSize` is the width of the world at zoom 0: 256 points for Google, 512 for MapLibre. */
export function calculateMetersPerPoint(centre: LatLng, zoom: number, tileSize: number): number {
  return (2 * Math.PI * calculateMetersPerRadian(centre)) / (tileSize * 2 ** zoom);
}

export function calculateZoom({ centre, metersPerPoint }: MapCamera, tileSize: number): number {
  return Math.log2(calculateMetersPerPoint(centre, 0, tileSize) / metersPerPoint);
}
