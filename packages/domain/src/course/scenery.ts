import type { LatLng } from '../geometry/index.ts';

export const SCENERY_TYPES = ['wood', 'clearing', 'tree', 'path', 'stream'] as const;
export type SceneryType = (typeof SCENERY_TYPES)[number];

export const MAX_SCENERY_SHAPES = 3000;

/** Decoration for the maps. No distance or rule depends on it. */
export interface SceneryShape {
  /** A clearing is an inner ring of a wood. */
  type: SceneryType;
  /** The outline of a wood or clearing, the position of a tree, or the line of a path or stream. */
  points: LatLng[];
}
