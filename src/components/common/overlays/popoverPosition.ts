import type { LayoutRectangle, ViewStyle } from 'react-native';

import { spacing } from '@/theme';

const MIN_WIDTH = 248;
const MIN_HEIGHT_BELOW_ANCHOR = 280;
const ANCHOR_GAP = spacing.xs;
const WINDOW_MARGIN = spacing.sm;

/** Positions a popover inside `windowSize`: below `anchor`, or above it when there is too little room. */
export function calculatePopoverPosition(
  anchor: LayoutRectangle,
  windowSize: { width: number; height: number },
): ViewStyle {
  const width = Math.max(MIN_WIDTH, anchor.width);
  const fitsLeftAligned = anchor.x + width + WINDOW_MARGIN <= windowSize.width;
  const left = fitsLeftAligned ? anchor.x : anchor.x + anchor.width - width;
  const top = anchor.y + anchor.height + ANCHOR_GAP;
  const heightBelow = windowSize.height - top - WINDOW_MARGIN;
  const heightAbove = anchor.y - ANCHOR_GAP - WINDOW_MARGIN;

  return heightBelow >= Math.min(MIN_HEIGHT_BELOW_ANCHOR, heightAbove)
    ? { left, width, top, maxHeight: heightBelow }
    : { left, width, bottom: windowSize.height - anchor.y + ANCHOR_GAP, maxHeight: heightAbove };
}
