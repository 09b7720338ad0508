import { findOwnCard, type HoleScore, listCountedScores } from '@fairpace/domain';
import { sortBy } from 'es-toolkit';

import type { PlayerCard, Scorecard } from '@/api/generated';
import { getFirstName, PARTICIPANT_STATUS_LABELS } from '@/utils';

import { abbreviateNames, numberEqualLabels } from './columnLabels';

const MAX_PLAYER_COUNT_WITH_FULL_NAMES = 2;

export interface PlayerColumn {
  card: PlayerCard;
  /** "You", or a name that fits the column and that no other column has. */
  label: string;
  /** "Left" or "Withdrawn". Null for a player who is in the flight. */
  absence: string | null;
  isOwn: boolean;
  /** False when the flight no longer keeps this score. */
  isPlaying: boolean;
  /** In playing order. */
  scores: HoleScore[];
}

export interface PlayerScore extends PlayerColumn {
  score: HoleScore;
}

function describeAbsence({ status, hasLeft }: PlayerCard): string | null {
  if (status !== 'active') return PARTICIPANT_STATUS_LABELS[status];
  return hasLeft ? 'Left' : null;
}

function listLabels(cards: PlayerCard[], ownCard: PlayerCard | undefined): string[] {
  const partnerNames = cards.filter((card) => card !== ownCard).map(({ name }) => name);
  const shortNames =
    cards.length <= MAX_PLAYER_COUNT_WITH_FULL_NAMES ? partnerNames : abbreviateNames(partnerNames);
  return numberEqualLabels(
    cards.map((card) => {
      const isTeam = card.teammateRoundIds.length > 0;
      if (card === ownCard) return isTeam ? 'Your team' : 'You';
      const memberNames = card.name.split(' & ');
      if (isTeam)
        return memberNames.length > 1 ? memberNames.map(getFirstName).join(' & ') : card.name;
      return shortNames[partnerNames.indexOf(card.name)] ?? card.name;
    }),
  );
}

/** The column of `ownRoundId` comes first, then its partner's. A non-starter has no column. */
export function listPlayerColumns(
  { players, event }: Pick<Scorecard, 'players' | 'event'>,
  ownRoundId: string,
): PlayerColumn[] {
  const ownCard = findOwnCard(players, ownRoundId);
  const cards = sortBy(
    players.filter(
      (card) => card === ownCard || card.status === 'active' || card.entries.length > 0,
    ),
    [(card) => Number(card !== ownCard), (card) => Number(card.teamNumber !== ownCard?.teamNumber)],
  );
  const labels = listLabels(cards, ownCard);
  return cards.map((card, index) => ({
    card,
    label: labels[index] ?? card.name,
    absence: describeAbsence(card),
    isOwn: card === ownCard,
    // A participant who left the flight in the app is still ranked, so a partner keeps their score.
    isPlaying: card.status === 'active' && (!card.hasLeft || event !== null),
    scores: listCountedScores(card, event),
  }));
}

/** The columns of the user's side in a four-ball, and otherwise their one column. */
export function listOwnSide(columns: PlayerColumn[]): PlayerColumn[] {
  const teamNumber = columns.find(({ isOwn }) => isOwn)?.card.teamNumber ?? null;
  return columns.filter(
    ({ isOwn, card }) => isOwn || (teamNumber !== null && card.teamNumber === teamNumber),
  );
}

export function listPlayerScores(columns: PlayerColumn[], holeNumber: number): PlayerScore[] {
  return columns.flatMap((column) => {
    const score = column.scores.find((candidate) => candidate.holeNumber === holeNumber);
    return score ? { ...column, score } : [];
  });
}
