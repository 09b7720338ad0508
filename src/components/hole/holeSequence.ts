import type { Hole } from '@/api/generated';

/** The hole `offset` holes after `hole` in `holes`, which are in playing order. */
export function findRelativeHole(holes: Hole[], hole: Hole, offset: number): Hole | undefined {
  return holes[holes.findIndex(({ number }) => number === hole.number) + offset];
}
