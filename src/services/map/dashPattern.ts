import type { MapLine } from './types';

/** The lengths of a dash and a gap, in multiples of the line's width. */
export const DASH_PATTERN = [2.5, 3];

export function getDashPattern({ isDashed, width }: MapLine): number[] | undefined {
  return isDashed ? DASH_PATTERN.map((multiple) => multiple * width) : undefined;
}
