import {
  type Board,
  type CompetitorResult,
  type EventResult,
  getTeamName,
  isTeamFormat,
  type Rank,
} from '@fairpace/domain';
import { compact, keyBy } from 'es-toolkit';

import { holdsCard } from '../../rounds/scores/scoreRules.ts';
import type { EventDetail } from '../events.schemas.ts';
import type { FieldPlayer } from './leaderboard.repository.ts';

/** A result with the names and rounds of its members. In a team, the ids are the first member's. */
export interface NamedCompetitor
  extends
    CompetitorResult,
    Pick<FieldPlayer, 'participantId' | 'flightId' | 'roundId' | 'handicap'> {
  name: string;
  /** The team's label, which can be a number from the draw. */
  team: string | null;
  players: FieldPlayer[];
  holeCount: number;
  isConfirmed: boolean;
}

export interface Standings {
  event: EventDetail;
  result: EventResult;
  competitorsByNumber: Record<number, NamedCompetitor>;
}

export type Standing = NamedCompetitor & Rank;

function nameCompetitor(
  competitor: CompetitorResult,
  players: FieldPlayer[],
  event: EventDetail,
): NamedCompetitor | undefined {
  const [first] = players;
  if (!first) return undefined;
  const team = isTeamFormat(event.format) ? first.team : null;
  const playedCards = players.filter(
    (player) => holdsCard(player) && (player.status === 'active' || player.cardRoundId !== null),
  );
  // The spread comes last, because V8 is slow to add properties to the result of a spread.
  return {
    name: getTeamName(team) ?? players.map(({ name }) => name).join(' & '),
    team,
    players,
    participantId: first.participantId,
    flightId: first.flightId,
    roundId: first.roundId,
    handicap: players.length === 1 ? first.handicap : null,
    holeCount: competitor.thru + competitor.missingHoleNumbers.length,
    isConfirmed:
      playedCards.length > 0 && playedCards.every(({ confirmedAt }) => confirmedAt !== null),
    ...competitor,
  };
}

export function createStandings(
  event: EventDetail,
  result: EventResult,
  players: FieldPlayer[],
): Standings {
  const playersByNumber = keyBy(players, ({ playerNumber }) => playerNumber);
  const competitors = result.competitors.map((competitor) =>
    nameCompetitor(
      competitor,
      compact(competitor.memberNumbers.map((number) => playersByNumber[number])),
      event,
    ),
  );
  return {
    event,
    result,
    competitorsByNumber: keyBy(compact(competitors), ({ playerNumber }) => playerNumber),
  };
}

export function listRows({ competitorsByNumber }: Standings, ranks: readonly Rank[]): Standing[] {
  return ranks.flatMap((rank) => {
    const competitor = competitorsByNumber[rank.playerNumber];
    return competitor ? Object.assign({}, competitor, rank) : [];
  });
}

/** The board at `boardIndex`, or else that of `division` on the event's own basis. */
export function selectBoard(
  { result }: Standings,
  boardIndex?: number,
  division: string | null = null,
): Board & { boardIndex: number } {
  const defaultIndex = result.boards.findIndex((board) => board.division === division);
  const index =
    boardIndex !== undefined && boardIndex < result.boards.length ? boardIndex : defaultIndex;
  const board = result.boards[index];
  if (!board) throw new Error(`The result has no board for division ${division}`);
  return { ...board, boardIndex: index };
}

/** The whole field, on the event's own basis. */
export function listOverallRows(standings: Standings): Standing[] {
  return listRows(standings, selectBoard(standings).ranks);
}
