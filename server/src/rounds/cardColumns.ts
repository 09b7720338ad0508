import {
  getCompetitorStatus,
  getDivision,
  getTeamName,
  groupCompetitors,
  isTeamFormat,
  type Members,
} from '@fairpace/domain';
import { sortBy } from 'es-toolkit';

import type { CardFlight, CardRound } from './rounds.repository.ts';
import { holdsCard } from './scores/scoreRules.ts';
import type { PlayerCard } from './scores/scores.schemas.ts';

export type CardColumn = Omit<PlayerCard, 'entries'> & Pick<CardRound, 'cardRoundId'>;

type EventRound = CardRound & { playerNumber: number; columnIndex: number };

function listCompetitorColumns(
  members: Members<EventRound>,
  event: NonNullable<CardFlight['event']>,
): CardColumn[] {
  const teamNumber = isTeamFormat(event.format) ? members[0].playerNumber : null;
  const division = getDivision(members, event);
  const orderedMembers = sortBy(members, ['columnIndex']);
  return orderedMembers.filter(holdsCard).map((round) => {
    const column = { ...round, teamNumber, division, teammateRoundIds: [] };
    if (round.cardRoundId === null) return column;
    return {
      ...column,
      name: getTeamName(round.team) ?? orderedMembers.map(({ name }) => name).join(' & '),
      status: getCompetitorStatus(members),
      hasLeft: members.every(({ hasLeft }) => hasLeft),
      teammateRoundIds: members.filter((member) => member !== round).map(({ roundId }) => roundId),
    };
  });
}

/** The columns of a flight's card, in the order of `rounds`: partners side by side, and one for a one-ball team. */
export function listCardColumns(rounds: CardRound[], { event }: CardFlight): CardColumn[] {
  if (!event) return rounds.map((round) => ({ teamNumber: null, teammateRoundIds: [], ...round }));
  const competitors = groupCompetitors(
    rounds.map((round, columnIndex) => ({
      ...round,
      columnIndex,
      playerNumber: round.playerNumber ?? -columnIndex,
    })),
    event.format,
  );
  return sortBy(competitors, [
    (members) => Math.min(...members.map(({ columnIndex }) => columnIndex)),
  ]).flatMap((members) => listCompetitorColumns(members, event));
}
