import type { LatLng } from '@fairpace/domain';

export type ShapeType = 'point' | 'linestring' | 'polygon';

export interface EditableShape {
  id: string;
  type: ShapeType;
  points: LatLng[];
}

export interface ShapeEditorProps {
  shapes: readonly EditableShape[];
  selectedId: string | null;
  /** What the user is adding. A point is placed by the map's `onPress`, which phones also have. */
  drawingType: ShapeType | null;
  onSelect: (id: string | null) => void;
  /** `points` is empty when the user deletes the shape. */
  onChange: (id: string, points: LatLng[]) => void;
  onDraw: (points: LatLng[]) => void;
  onCancel: () => void;
}
