import type { UnassignedArea, UnassignedLine, UnassignedShape } from '../types.ts';

export const UNASSIGNED_AREA_TYPES = ['green', 'tee', 'fairway', 'bunker', 'water'] as const;
export const MAX_UNASSIGNED_SHAPES = 2000;

export function listUnassignedAreas(
  shapes: readonly UnassignedShape[] | undefined,
  type?: UnassignedArea['type'],
): UnassignedArea[] {
  return (shapes ?? [])
    .filter((shape) => shape.type !== 'line')
    .filter((area) => type === undefined || area.type === type);
}

export function listUnassignedLines(shapes: readonly UnassignedShape[] = []): UnassignedLine[] {
  return shapes.filter((shape) => shape.type === 'line');
}
