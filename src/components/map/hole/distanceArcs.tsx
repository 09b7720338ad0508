import {
  calculateBearingDegrees,
  calculateDistanceMeters,
  calculateLineLengthMeters,
  findPointAlongLine,
  type Hole,
  type LatLng,
  movePoint,
} from '@fairpace/domain';
import { range } from 'es-toolkit';

import { RADIANS_PER_DEGREE } from '@/services/map/camera';
import type { MapCamera, MapMarker, MapViewProps } from '@/services/map/types';
import type { MapColors } from '@/theme';
import { type DistanceUnit, METERS_PER_UNIT } from '@/utils';

import { setOpacity } from '../colors';
import { getMarkerBox, isOverlapping, type LabelBox } from '../markers/labelBoxes';
import MapLabel from '../markers/MapLabel';
import { MARKER_Z_INDEXES } from '../markers/markers';
import { isContained, type LabelSpace } from './labelLayout';

const ARC_DISTANCES = [100, 150, 200] as const;
const HALF_WIDTH_METERS = 26;
/** Keeps the ends, and so the label, on the screen of a short hole. */
const MAX_HALF_WIDTH = 56;
const SEGMENT_COUNT = 12;
const SEARCH_STEP_METERS = 2;
/** An arc this close to the golfer repeats the distance card. */
const MIN_LEAD_METERS = 15;
const LABEL_SIZE = { width: 30, height: 18 };

export interface DistanceArc {
  /** From the green's centre, in the golfer's unit. */
  distance: (typeof ARC_DISTANCES)[number];
  radiusMeters: number;
  centre: LatLng;
  /** From `centre` to where the arc crosses the centre line. */
  bearingDegrees: number;
}

interface ArcOverlayOptions extends LabelSpace {
  /** From the golfer to the green's centre. */
  greenMeters: number;
  /** Later labels want these, so an arc's label takes its other end where that is free. */
  reservedBoxes: LabelBox[];
  camera: MapCamera;
  colors: MapColors;
}

/** The arcs around the green's centre, each where it crosses the centre line. */
export function listDistanceArcs(
  { centreLine, greenCentre }: Hole,
  unit: DistanceUnit,
): DistanceArc[] {
  const linePoints = range(calculateLineLengthMeters(centreLine), 0, -SEARCH_STEP_METERS).map(
    (meters) => findPointAlongLine(centreLine, meters),
  );
  return ARC_DISTANCES.flatMap((distance) => {
    const radiusMeters = distance * METERS_PER_UNIT[unit];
    const crossing = linePoints.find(
      (point) => calculateDistanceMeters(point, greenCentre) >= radiusMeters,
    );
    if (!crossing) return [];
    const bearingDegrees = calculateBearingDegrees(greenCentre, crossing);
    return { distance, radiusMeters, centre: greenCentre, bearingDegrees };
  });
}

/** From right to left, as seen from the tee. */
function listArcPoints(
  { centre, radiusMeters, bearingDegrees }: DistanceArc,
  { metersPerPoint }: MapCamera,
): LatLng[] {
  const halfWidthMeters = Math.min(HALF_WIDTH_METERS, MAX_HALF_WIDTH * metersPerPoint);
  const halfDegrees = halfWidthMeters / radiusMeters / RADIANS_PER_DEGREE;
  return range(SEGMENT_COUNT + 1).map((index) =>
    movePoint(
      centre,
      radiusMeters,
      bearingDegrees + halfDegrees * ((2 * index) / SEGMENT_COUNT - 1),
    ),
  );
}

/** The label at the arc's right end, and at its left end. */
function listLabelOptions(
  distance: DistanceArc['distance'],
  points: LatLng[],
  colors: MapColors,
): MapMarker[] {
  return [...points.slice(0, 1), ...points.slice(-1)].map((position, index) => ({
    id: `arc-${distance}`,
    position,
    content: (
      <MapLabel
        text={String(distance)}
        variant="figureSmall"
        color={colors.arcs[distance]}
        backgroundColor={setOpacity(colors.label, 0.6)}
      />
    ),
    size: LABEL_SIZE,
    anchor: { x: index * LABEL_SIZE.width, y: LABEL_SIZE.height / 2 },
    zIndex: MARKER_Z_INDEXES.halo,
  }));
}

/** The arcs between the golfer and the green, each labelled at an end that nothing covers. */
export function buildArcOverlay(
  arcs: readonly DistanceArc[],
  {
    greenMeters,
    camera,
    colors,
    bounds,
    obstacles,
    softObstacles,
    reservedBoxes,
  }: ArcOverlayOptions,
): Pick<MapViewProps, 'lines' | 'markers'> {
  const arcsAhead = arcs
    .filter(({ radiusMeters }) => radiusMeters <= greenMeters - MIN_LEAD_METERS)
    .map((arc) => ({ distance: arc.distance, points: listArcPoints(arc, camera) }));
  const findFreeLabel = (labels: MapMarker[], boxes: LabelBox[]): MapMarker | undefined =>
    labels.find((label) => {
      const box = getMarkerBox(label, camera);
      return isContained(box, bounds) && !boxes.some((other) => isOverlapping(box, other, 0));
    });
  return {
    lines: arcsAhead.map(({ distance, points }) => ({
      id: `arc-${distance}`,
      points,
      color: colors.arcs[distance],
      width: 1.5,
      isDashed: false,
    })),
    markers: arcsAhead.flatMap(({ distance, points }) => {
      const labels = listLabelOptions(distance, points, colors);
      return (
        findFreeLabel(labels, [...obstacles, ...softObstacles, ...reservedBoxes]) ??
        findFreeLabel(labels, [...obstacles, ...softObstacles]) ??
        findFreeLabel(labels, obstacles) ??
        []
      );
    }),
  };
}
