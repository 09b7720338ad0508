import type { MapMarker } from '@/services/map/types';

export const MARKER_Z_INDEXES = {
  halo: 1,
  flag: 2,
  holeNumber: 3,
  target: 4,
  position: 5,
  label: 6,
};

export function createCentredBox(
  width: number,
  height = width,
): Pick<MapMarker, 'size' | 'anchor'> {
  return { size: { width, height }, anchor: { x: width / 2, y: height / 2 } };
}
