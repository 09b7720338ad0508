import {
  calculatePlayingHandicap,
  type CardHole,
  type CourseCards,
  type Gender,
  getCard,
  listHolesInPlayingOrder,
  type PlayingOrder,
} from '@fairpace/domain';

interface PlayerSettings {
  handicap: number | null;
  courseHandicap?: number | null;
  teeSetId: string | null;
  gender?: Gender | null;
  allowancePercent?: number;
}

interface RoundValues {
  handicap: number | null;
  playingHandicap: number | null;
  teeSetId: string | null;
  teeSetName: string | null;
  gender: Gender | null;
  holes: CardHole[];
}

/** The pars, tee set and handicap that a round keeps, whatever later happens to the course. */
export function buildRoundValues(
  cards: CourseCards,
  plan: PlayingOrder,
  { handicap, courseHandicap, teeSetId, gender = null, allowancePercent }: PlayerSettings,
): RoundValues {
  const teeSet = cards.teeSets.find((candidate) => candidate.id === teeSetId);
  const card = getCard(cards, teeSetId, gender);
  return {
    handicap,
    playingHandicap: calculatePlayingHandicap({
      handicapIndex: handicap,
      courseHandicap,
      card,
      plan,
      allowancePercent,
    }),
    teeSetId: teeSet?.id ?? null,
    teeSetName: teeSet?.name ?? null,
    gender,
    holes: listHolesInPlayingOrder(card.holes, plan),
  };
}
