import {
  calculatePlayingHandicap,
  type CardHole,
  type FlightPlan,
  listHolesInPlayingOrder,
} from '@fairpace/domain';
import { pick } from 'es-toolkit';

import type { PublishedCourse } from '../courses/courses.schemas.ts';

interface PlayerSettings {
  handicap: number | null;
  teeSetId: string | null;
  allowancePercent?: number;
}

interface RoundValues {
  handicap: number | null;
  playingHandicap: number | null;
  teeSetId: string | null;
  teeSetName: string | null;
  holes: CardHole[];
}

/** The pars, tee set and handicap that a round keeps, whatever later happens to the course. */
export function buildRoundValues(
  course: Pick<PublishedCourse, 'teeSets'> & { holes: CardHole[] },
  plan: Pick<FlightPlan, 'startHole' | 'holeCount'>,
  { handicap, teeSetId, allowancePercent }: PlayerSettings,
): RoundValues {
  const teeSet = course.teeSets.find((candidate) => candidate.id === teeSetId);
  return {
    handicap,
    playingHandicap: calculatePlayingHandicap({
      handicapIndex: handicap,
      teeSet,
      courseHoles: course.holes,
      holeCount: plan.holeCount,
      allowancePercent,
    }),
    teeSetId: teeSet?.id ?? null,
    teeSetName: teeSet?.name ?? null,
    holes: listHolesInPlayingOrder(course.holes, plan).map((hole) =>
      pick(hole, ['number', 'par', 'strokeIndex']),
    ),
  };
}
