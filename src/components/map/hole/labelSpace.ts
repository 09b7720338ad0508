import type { Size } from '@/services/map/types';

import type { LabelBox } from '../markers/labelBoxes';
import type { HoleOverlays } from './holeFraming';
import type { LabelSpace } from './labelLayout';

const EDGE_MARGIN = 6;

/** The part of a map of `size` between its top and bottom insets, and the corners that are covered. */
export function createLabelSpace(
  size: Size,
  { insets, panel }: HoleOverlays,
  corners: { topLeft: Size; bottomRight: Size },
): Omit<LabelSpace, 'softObstacles'> {
  const [top, bottom] = [insets.top - size.height / 2, size.height / 2 - insets.bottom];
  const createCornerBox = (corner: Size, xSign: number, y: number): LabelBox => ({
    ...corner,
    centre: { x: (xSign * (size.width - corner.width)) / 2, y },
  });
  const { topLeft, bottomRight } = corners;
  return {
    bounds: {
      centre: { x: 0, y: (top + bottom) / 2 },
      width: size.width - 2 * EDGE_MARGIN,
      height: bottom - top,
    },
    obstacles: [
      createCornerBox(topLeft, -1, top + topLeft.height / 2),
      createCornerBox(panel, -1, bottom - panel.height / 2),
      createCornerBox(bottomRight, 1, bottom - bottomRight.height / 2),
    ],
  };
}
