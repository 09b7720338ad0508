import { DELETED_USER_NAME, type HoleScore, listHoleScores } from '@fairpace/domain';
import { partition } from 'es-toolkit';

import type { PlayerCard } from '@/api/generated';
import { getFirstName, getInitials } from '@/utils';

const MAX_PLAYER_COUNT_WITH_FULL_NAMES = 2;

export interface PlayerColumn {
  card: PlayerCard;
  /** "You", or a name that fits the column. */
  label: string;
  isOwn: boolean;
  /** In playing order. */
  scores: HoleScore[];
}

export interface PlayerScore extends PlayerColumn {
  score: HoleScore;
}

function formatShortName({ name }: PlayerCard, partners: PlayerCard[]): string {
  if (name === DELETED_USER_NAME) return name;
  const firstName = getFirstName(name);
  const isUnique = partners.filter((card) => getFirstName(card.name) === firstName).length === 1;
  const [, lastInitial] = getInitials(name);
  return isUnique || !lastInitial ? firstName : `${firstName} ${lastInitial}`;
}

/** The column of `ownRoundId` comes first. */
export function listPlayerColumns(cards: PlayerCard[], ownRoundId: string): PlayerColumn[] {
  const [ownCards, partners] = partition(cards, (card) => card.roundId === ownRoundId);
  const hasFullNames = cards.length <= MAX_PLAYER_COUNT_WITH_FULL_NAMES;
  return [...ownCards, ...partners].map((card) => {
    const isOwn = card.roundId === ownRoundId;
    const name = hasFullNames ? card.name : formatShortName(card, partners);
    return { card, isOwn, label: isOwn ? 'You' : name, scores: listHoleScores(card) };
  });
}

export function listPlayerScores(columns: PlayerColumn[], holeNumber: number): PlayerScore[] {
  return columns.flatMap((column) => {
    const score = column.scores.find((candidate) => candidate.holeNumber === holeNumber);
    return score ? { ...column, score } : [];
  });
}
