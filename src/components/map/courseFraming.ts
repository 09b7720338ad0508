import {
  findMissingPoint,
  type HoleDraft,
  type LatLng,
  type UnassignedShape,
} from '@fairpace/domain';

import type { MapFraming } from '@/services/map/camera';
import type { MapInsets, Size } from '@/services/map/types';
import { MIN_TOUCH_SIZE, spacing } from '@/theme';

import { addMargin, NO_INSETS } from './insets';
import { listFramingPoints } from './layers/holeGeometry';
import { listUnassignedPoints } from './layers/unassignedLayers';
import { ATTRIBUTION_HEIGHT } from './MapAttribution';

/** The top margin has room for a flight's pill. */
const MARGINS = { ...addMargin(NO_INSETS, spacing.xxxl), top: 44 };
const CONTROLS_INSET = MIN_TOUCH_SIZE + spacing.xl;
const MIN_PORTRAIT_ASPECT_RATIO = 1.2;
const MIN_HOLE_SPAN_METERS = 250;
const MIN_COURSE_SPAN_METERS = 400;
/** Leaves room for the holes that are still to be placed. */
const MIN_DRAFT_SPAN_METERS = 1000;
const WORLD_CORNERS = [
  { lat: -55, lng: -170 },
  { lat: 70, lng: 179 },
];

/** The controls are along the edge where the map has room to spare. */
export function getControlsDirection({ width, height }: Size): 'row' | 'column' {
  return height / width >= MIN_PORTRAIT_ASPECT_RATIO ? 'row' : 'column';
}

/** Keeps the course clear of the controls and the attribution. */
export function getCourseInsets(size: Size, hasAttribution: boolean): MapInsets {
  const attributionInset = hasAttribution ? ATTRIBUTION_HEIGHT + spacing.sm : 0;
  return getControlsDirection(size) === 'row'
    ? { ...MARGINS, bottom: CONTROLS_INSET + attributionInset }
    : { ...MARGINS, right: CONTROLS_INSET, bottom: MARGINS.bottom + attributionInset };
}

/** Frames the first that has a position: the selected hole, the course, `centre` or the world. */
export function createCourseFraming(
  holes: readonly HoleDraft[],
  centre: LatLng | null,
  selectedHoleNumber: number | null,
  unassignedShapes: readonly UnassignedShape[],
): Omit<MapFraming, 'insets'> {
  const holePoints = holes
    .filter(({ number }) => number === selectedHoleNumber)
    .flatMap(listFramingPoints);
  const unassignedPoints = holes.some(findMissingPoint)
    ? listUnassignedPoints(unassignedShapes)
    : [];
  const coursePoints = [...holes.flatMap(listFramingPoints), ...unassignedPoints];
  const candidates = [holePoints, coursePoints, centre ? [centre] : []];
  const isMostlyUnplaced =
    unassignedPoints.length === 0 && holes.filter(findMissingPoint).length > holes.length / 2;
  const minCourseSpanMeters = isMostlyUnplaced ? MIN_DRAFT_SPAN_METERS : MIN_COURSE_SPAN_METERS;
  return {
    points: candidates.find(({ length }) => length > 0) ?? WORLD_CORNERS,
    headingDegrees: 0,
    minSpanMeters: holePoints.length > 0 ? MIN_HOLE_SPAN_METERS : minCourseSpanMeters,
  };
}
