import { type HoleDraft, type HoleGeometry, pickHoleGeometry, type TeeSet } from '@fairpace/domain';

import type { courseHoles, holes } from '../../database/schema/index.ts';

export type HoleRow = typeof holes.$inferSelect;
export type CourseHoleRow = typeof courseHoles.$inferSelect;

/** The geometry without the tee points of other courses' tee sets. */
export function selectCourseGeometry(hole: HoleGeometry, teeSets: TeeSet[]): HoleGeometry {
  const teePoints = hole.teePoints.filter(({ teeSetId }) =>
    teeSets.some(({ id }) => id === teeSetId),
  );
  return { ...pickHoleGeometry(hole), teePoints };
}

export function createHoleDraftFromRows(
  { number, par, strokeIndex, parTimeMin, ownTees }: CourseHoleRow,
  hole: HoleGeometry,
  teeSets: TeeSet[],
): HoleDraft {
  return {
    number,
    par,
    strokeIndex,
    parTimeMin,
    ...selectCourseGeometry({ ...hole, ...ownTees }, teeSets),
  };
}
