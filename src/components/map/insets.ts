import { mapValues } from 'es-toolkit';

import type { MapInsets } from '@/services/map/types';

export const NO_INSETS: MapInsets = { top: 0, right: 0, bottom: 0, left: 0 };

export function addMargin(insets: MapInsets, margin: number): MapInsets {
  return mapValues(insets, (inset) => inset + margin);
}
