import type { Hole } from '../course/index.ts';
import { calculateLineLengthMeters, projectOntoLine, type LatLng } from '../geometry/index.ts';

/** A golfer aims past a bend of the centre line that is nearer than this. */
const MIN_AIM_METERS = 60;

/** The route from `origin` through the remaining bends of the hole to the green's centre. */
export function buildLineOfPlay(origin: LatLng, { centreLine, greenCentre }: Hole): LatLng[] {
  const minProgressMeters = projectOntoLine(origin, centreLine).progressMeters + MIN_AIM_METERS;
  const bends = centreLine
    .slice(0, -1)
    .filter(
      (_, index) => calculateLineLengthMeters(centreLine.slice(0, index + 1)) >= minProgressMeters,
    );
  return [origin, ...bends, greenCentre];
}
