import { MS_PER_HOUR } from '@fairpace/domain';
import { useMemo, useState } from 'react';

import type { TimeRange } from './dayLines';

const ZOOM_FACTOR = 2;
const MIN_VISIBLE_MS = 2 * MS_PER_HOUR;
/** On a phone, a longer time leaves no space between the lines of consecutive tee times. */
const INITIAL_COMPACT_VISIBLE_MS = 5 * MS_PER_HOUR;

export interface ChartZoom {
  /** The plot's width as a multiple of its visible part. */
  scale: number;
  canZoomIn: boolean;
  zoomIn: () => void;
  zoomOut: () => void;
}

export function useChartZoom({ from, to }: TimeRange, isCompact: boolean): ChartZoom {
  const [chosenScale, setScale] = useState<number>();
  const initialScale = isCompact ? (to - from) / INITIAL_COMPACT_VISIBLE_MS : 1;
  const scale = Math.max(1, chosenScale ?? initialScale);
  const canZoomIn = (to - from) / (scale * ZOOM_FACTOR) >= MIN_VISIBLE_MS;

  return useMemo(
    () => ({
      scale,
      canZoomIn,
      zoomIn: () => setScale(scale * ZOOM_FACTOR),
      zoomOut: () => setScale(scale / ZOOM_FACTOR),
    }),
    [scale, canZoomIn],
  );
}
