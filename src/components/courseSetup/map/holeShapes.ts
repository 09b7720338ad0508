import { type HoleDraft, type HolePart, listHoleParts, type TeeSet } from '@fairpace/domain';

import type { IconName } from '@/components/common';
import type { EditableShape, ShapeType } from '@/services/map/editor/types';
import type { Tone } from '@/theme';

/** What a press on the map or a drawing sets. */
export type MapTarget = HolePart | { kind: 'centre' };

interface TargetAppearance {
  label: string;
  type: ShapeType;
  icon: IconName;
  tone: Tone;
}

export interface HoleShape extends EditableShape {
  part: HolePart;
  label: string;
  /** Describes the default geometry of a shape that is not drawn. */
  defaultDescription?: string;
  isRemovable: boolean;
}

export const TARGET_APPEARANCES: Record<MapTarget['kind'], TargetAppearance> = {
  centre: { label: 'Course centre', type: 'point', icon: 'map-marker-outline', tone: 'ok' },
  tee: { label: 'Tee', type: 'point', icon: 'golf-tee', tone: 'ok' },
  teePoint: { label: 'Tee marker', type: 'point', icon: 'golf-tee', tone: 'neutral' },
  greenCentre: { label: 'Green centre', type: 'point', icon: 'flag-variant', tone: 'ok' },
  green: { label: 'Green', type: 'polygon', icon: 'vector-polygon', tone: 'ok' },
  centreLine: {
    label: 'Centre line',
    type: 'linestring',
    icon: 'vector-polyline',
    tone: 'neutral',
  },
  fairway: { label: 'Fairway', type: 'polygon', icon: 'grass', tone: 'ok' },
  bunker: { label: 'Bunker', type: 'polygon', icon: 'grain', tone: 'warning' },
  water: { label: 'Water', type: 'polygon', icon: 'waves', tone: 'info' },
  teeBox: { label: 'Tee box', type: 'polygon', icon: 'vector-rectangle', tone: 'neutral' },
};

export function getTargetLabel(target: MapTarget, teeSets: TeeSet[]): string {
  const teeSet = target.kind === 'teePoint' && teeSets.find(({ id }) => id === target.teeSetId);
  return teeSet ? `${teeSet.name} marker` : TARGET_APPEARANCES[target.kind].label;
}

function describeDefault(hole: HoleDraft, { kind }: HolePart): string | undefined {
  if (kind === 'green' && !hole.greenPolygon) return 'Round until you draw it';
  return kind === 'centreLine' && !hole.centreLine ? 'Straight until you draw it' : undefined;
}

/** Shapes with the same label are numbered: "Bunker 1", "Bunker 2". */
export function listHoleShapes(hole: HoleDraft, teeSets: TeeSet[]): HoleShape[] {
  const parts = listHoleParts(hole);
  return parts.map((geometry) => {
    const { part } = geometry;
    const label = getTargetLabel(part, teeSets);
    const siblings = parts.filter((other) => getTargetLabel(other.part, teeSets) === label);
    const defaultDescription = describeDefault(hole, part);
    return {
      ...geometry,
      id: JSON.stringify([hole.number, part]),
      type: TARGET_APPEARANCES[part.kind].type,
      label: siblings.length > 1 ? `${label} ${siblings.indexOf(geometry) + 1}` : label,
      defaultDescription,
      isRemovable: !defaultDescription && part.kind !== 'tee' && part.kind !== 'greenCentre',
    };
  });
}
