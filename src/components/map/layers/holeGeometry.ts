import {
  calculateBearingDegrees,
  calculateDistanceMeters,
  calculateDistanceToPolygonMeters,
  getCentreLine,
  getGreenPolygon,
  movePoint,
  type HoleDraft,
  type LatLng,
} from '@fairpace/domain';
import { compact } from 'es-toolkit';

const MAX_FRAMED_GREEN_RADIUS_METERS = 30;
const TEE_BOX_HALF_DIAGONAL_METERS = 6;
const TEE_BOX_CORNER_DEGREES = [40, 140, 220, 320];

function listTees({ tee, teePoints }: HoleDraft): LatLng[] {
  return compact([tee, ...teePoints.map(({ point }) => point)]);
}

/** The mapped tee boxes, and a rectangle for each tee point that has none. */
export function listTeeBoxes(hole: HoleDraft): LatLng[][] {
  const teeBoxes = [...hole.teeBoxes];
  for (const tee of listTees(hole)) {
    if (
      teeBoxes.some(
        (box) => calculateDistanceToPolygonMeters(tee, box) < TEE_BOX_HALF_DIAGONAL_METERS,
      )
    )
      continue;
    const bearingDegrees = calculateBearingDegrees(tee, getCentreLine(hole)?.[1] ?? tee);
    teeBoxes.push(
      TEE_BOX_CORNER_DEGREES.map((degrees) =>
        movePoint(tee, TEE_BOX_HALF_DIAGONAL_METERS, bearingDegrees + degrees),
      ),
    );
  }
  return teeBoxes;
}

/** The green without the other hole's half of a double green. */
export function listGreenFramingPoints(hole: HoleDraft): LatLng[] {
  const { greenCentre } = hole;
  const vertices = getGreenPolygon(hole) ?? [];
  if (!greenCentre) return vertices;
  return [greenCentre, ...vertices].filter(
    (point) => calculateDistanceMeters(greenCentre, point) <= MAX_FRAMED_GREEN_RADIUS_METERS,
  );
}

/** The points that a camera must show. Hazards are left out, because a lake or sea can be huge. */
export function listFramingPoints(hole: HoleDraft): LatLng[] {
  return [...listTees(hole), ...(getCentreLine(hole) ?? []), ...listGreenFramingPoints(hole)];
}
