import type { LatLng } from '@fairpace/domain';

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

/** `points` must not be empty. */
export function getEnclosingBox(points: readonly LatLng[], camera: MapCamera): LabelBox {
  const offsets = points.map((point) => projectPosition(point, camera));
  const [xs, ys] = [offsets.map(({ x }) => x), offsets.map(({ y }) => y)];
  const [left, top] = [Math.min(...xs), Math.min(...ys)];
  const [width, height] = [Math.max(...xs) - left, Math.max(...ys) - top];
  return { centre: { x: left + width / 2, y: top + height / 2 }, width, height };
}
