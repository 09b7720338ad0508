import { projectPosition } from '@/services/map/camera';
import type { MapCamera, MapMarker, ScreenPoint, Size } from '@/services/map/types';

/** A rectangle on the screen. `centre` is an offset from the centre of the viewport. */
export interface LabelBox extends Size {
  centre: ScreenPoint;
}

export function isOverlapping(first: LabelBox, second: LabelBox, gap: number): boolean {
  return (
    Math.abs(first.centre.x - second.centre.x) < (first.width + second.width) / 2 + gap &&
    Math.abs(first.centre.y - second.centre.y) < (first.height + second.height) / 2 + gap
  );
}

export function getMarkerBox({ position, size, anchor }: MapMarker, camera: MapCamera): LabelBox {
  const { x, y } = projectPosition(position, camera);
  return {
    ...size,
    centre: { x: x - anchor.x + size.width / 2, y: y - anchor.y + size.height / 2 },
  };
}
