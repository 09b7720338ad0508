import { sortBy } from 'es-toolkit';

import type { ScreenPoint, Size } from '@/services/map/types';

import { isOverlapping, type LabelBox } from '../markers/labelBoxes';

export type LabelSide = 'left' | 'right' | 'above' | 'below';

export interface LabelRequest {
  /** What the label describes. */
  target: LabelBox;
  size: Size;
  side: LabelSide;
}

export interface LabelSpace {
  /** Labels stay inside it. */
  bounds: LabelBox;
  /** No label covers these. */
  obstacles: LabelBox[];
  /** A label covers these only when it has no other position. */
  softObstacles: LabelBox[];
}

export interface LabelPlacement extends LabelBox {
  /** Too far from its target to be read without a leader line. */
  isDisplaced: boolean;
}

const DIRECTIONS: Record<LabelSide, ScreenPoint> = {
  left: { x: -1, y: 0 },
  right: { x: 1, y: 0 },
  above: { x: 0, y: -1 },
  below: { x: 0, y: 1 },
};
const LABEL_GAP = 3;
const OUTWARD_SHIFTS = [0, 12, 26, 44];
const SIDEWAYS_SHIFTS = [0, -11, 11, -22, 22, -34, 34, -48, 48];
/** The cost of another side than the preferred one, as a shift in points. */
const OTHER_SIDE_COST = 36;
const MAX_ADJACENT_GAP = 8;

/** The best position first. */
export function listCandidates({ target, size, side }: LabelRequest): LabelBox[] {
  const candidates = Object.entries(DIRECTIONS).flatMap(([candidateSide, { x, y }]) =>
    OUTWARD_SHIFTS.flatMap((outward) =>
      SIDEWAYS_SHIFTS.map((sideways) => ({
        ...size,
        centre: {
          x:
            target.centre.x +
            x * ((target.width + size.width) / 2 + LABEL_GAP + outward) +
            y * sideways,
          y:
            target.centre.y +
            y * ((target.height + size.height) / 2 + LABEL_GAP + outward) +
            x * sideways,
        },
        cost: Math.hypot(outward, sideways) + (candidateSide === side ? 0 : OTHER_SIDE_COST),
      })),
    ),
  );
  return sortBy(candidates, ['cost']).map(({ centre }) => ({ ...size, centre }));
}

export function isContained(box: LabelBox, bounds: LabelBox): boolean {
  return (
    Math.abs(box.centre.x - bounds.centre.x) <= (bounds.width - box.width) / 2 &&
    Math.abs(box.centre.y - bounds.centre.y) <= (bounds.height - box.height) / 2
  );
}

/**
 * Gives each label the free position nearest to its target; earlier requests have priority. A label
 * without a free position is left out.
 */
export function layOutLabels<Request extends LabelRequest>(
  requests: readonly Request[],
  { bounds, obstacles, softObstacles }: LabelSpace,
): (Request & { placement: LabelPlacement })[] {
  const takenBoxes = [...obstacles];
  return requests.flatMap((request) => {
    const candidates = listCandidates(request);
    const isFree = (box: LabelBox): boolean =>
      isContained(box, bounds) &&
      !takenBoxes.some((other) => isOverlapping(box, other, LABEL_GAP - 1));
    const isClear = (box: LabelBox): boolean =>
      isFree(box) && !softObstacles.some((other) => isOverlapping(box, other, 0));
    const box = candidates.find(isClear) ?? candidates.find(isFree);
    if (!box) return [];
    takenBoxes.push(box);
    const isDisplaced = !isOverlapping(box, request.target, MAX_ADJACENT_GAP);
    return { ...request, placement: { ...box, isDisplaced } };
  });
}
