import { range, sortBy, sumBy } from 'es-toolkit';

import { isInViewport } from '@/services/map/camera';
import type { ScreenPoint, Size } from '@/services/map/types';

import { isOverlapping, type LabelBox } from './labelBoxes';

export interface PillRequest {
  /** The flight's offset from the centre of the viewport. */
  point: ScreenPoint;
  width: number;
  /** A high-priority flight keeps its text on a dense map. */
  isHighPriority: boolean;
}

export interface PillPlacement extends LabelBox {
  /** Shows only the status icon. */
  isCompact: boolean;
  /** Moved away from its flight, so it needs a leader line. */
  isDisplaced: boolean;
}

const PILL_HEIGHT = 26;
export const POINTER_HEIGHT = 6;
const COMPACT_SIZE = 22;
const PILL_GAP = 7;
const OBSTACLE_GAP = 1;
const MAX_COVERED_SHARE = 0.2;
/** Fewer flights than this fit around a single point. */
const MIN_DENSE_PILL_COUNT = 10;

const SHIFT_STEP = 17;
const MAX_SHIFT = 85;
const AXIS_SHIFTS = range(-MAX_SHIFT, MAX_SHIFT + 1, SHIFT_STEP);
const SHIFTS_NEAREST_FIRST = sortBy(
  AXIS_SHIFTS.flatMap((y) => AXIS_SHIFTS.map((x) => ({ x, y }))),
  [({ x, y }) => Math.hypot(x, y)],
);

function createPlacement(
  { point, width }: PillRequest,
  isCompact: boolean,
  shift: ScreenPoint,
): PillPlacement {
  const offsetY = isCompact ? 0 : PILL_HEIGHT / 2 + POINTER_HEIGHT;
  return {
    centre: { x: point.x + shift.x, y: point.y + shift.y - offsetY },
    width: isCompact ? COMPACT_SIZE : width,
    height: isCompact ? COMPACT_SIZE : PILL_HEIGHT,
    isCompact,
    isDisplaced: shift.x !== 0 || shift.y !== 0,
  };
}

function findFreePlacement(
  request: PillRequest,
  isCompact: boolean,
  placements: readonly PillPlacement[],
  obstacles: readonly LabelBox[],
  viewport: Size,
): PillPlacement | null {
  for (const shift of SHIFTS_NEAREST_FIRST) {
    const placement = createPlacement(request, isCompact, shift);
    const centreBounds = {
      width: viewport.width - placement.width,
      height: viewport.height - placement.height,
    };
    if (
      isInViewport(placement.centre, centreBounds) &&
      !placements.some((other) => isOverlapping(placement, other, PILL_GAP)) &&
      !obstacles.some((obstacle) => isOverlapping(placement, obstacle, OBSTACLE_GAP))
    ) {
      return placement;
    }
  }
  return null;
}

/** Whether full pills would hide the part of the map that the flights occupy. */
function isMapDense(requests: readonly PillRequest[], viewport: Size): boolean {
  const visibleRequests = requests.filter(({ point }) => isInViewport(point, viewport));
  if (visibleRequests.length < MIN_DENSE_PILL_COUNT) return false;

  const calculateSpan = (axis: keyof ScreenPoint, maxSpan: number): number => {
    const values = visibleRequests.map(({ point }) => point[axis]);
    return Math.min(Math.max(...values) - Math.min(...values) + 2 * MAX_SHIFT, maxSpan);
  };
  const occupiedArea = calculateSpan('x', viewport.width) * calculateSpan('y', viewport.height);
  return (
    sumBy(visibleRequests, ({ width }) => width * PILL_HEIGHT) > MAX_COVERED_SHARE * occupiedArea
  );
}

/**
 * Gives each pill the free position nearest to its flight; earlier requests have priority. A pill
 * with no free position becomes compact. No pill covers one of `obstacles`.
 */
export function layOutPills<Request extends PillRequest>(
  requests: readonly Request[],
  viewport: Size,
  obstacles: readonly LabelBox[] = [],
): (Request & { placement: PillPlacement })[] {
  const isDense = isMapDense(requests, viewport);
  const placements: PillPlacement[] = [];

  return requests.map((request) => {
    const placement =
      findFreePlacement(
        request,
        isDense && !request.isHighPriority,
        placements,
        obstacles,
        viewport,
      ) ??
      findFreePlacement(request, true, placements, obstacles, viewport) ??
      createPlacement(request, true, { x: 0, y: 0 });
    placements.push(placement);
    return { ...request, placement };
  });
}
