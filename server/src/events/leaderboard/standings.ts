import {
  type Board,
  type CompetitorResult,
  type EventResult,
  getTeamName,
  isTeamFormat,
  type Rank,
} from '@fairpace/domain';
import { compact } from 'es-toolkit';

import { holdsCard } from '../../rounds/scores/scoreRules.ts';
import type { EventDetail } from '../events.schemas.ts';
import type { FieldPlayer } from './leaderboard.repository.ts';

/** A rank with its result, and the names and rounds of its members. In a team, the ids are the first member's. */
export interface Standing
  extends
    CompetitorResult,
    Rank,
    Pick<FieldPlayer, 'participantId' | 'flightId' | 'roundId' | 'handicap'> {
  name: string;
  /** The team's label, which can be a number from the draw. */
  team: string | null;
  players: FieldPlayer[];
  holeCount: number;
  isConfirmed: boolean;
}

/** Both maps are by player number. Rows are built on request, because a golfer needs few of them. */
export interface Standings {
  event: EventDetail;
  result: EventResult;
  competitorsByNumber: ReadonlyMap<number, CompetitorResult>;
  playersByNumber: ReadonlyMap<number, FieldPlayer>;
}

function indexByPlayerNumber<Item extends { playerNumber: number }>(
  items: Item[],
): Map<number, Item> {
  return new Map(items.map((item) => [item.playerNumber, item]));
}

export function createStandings(
  event: EventDetail,
  result: EventResult,
  players: FieldPlayer[],
): Standings {
  return {
    event,
    result,
    competitorsByNumber: indexByPlayerNumber(result.competitors),
    playersByNumber: indexByPlayerNumber(players),
  };
}

function createRow(standings: Standings, rank: Rank): Standing | undefined {
  const { event, competitorsByNumber, playersByNumber } = standings;
  const competitor = competitorsByNumber.get(rank.playerNumber);
  if (!competitor) return undefined;
  const players = compact(competitor.memberNumbers.map((number) => playersByNumber.get(number)));
  const [first] = players;
  if (!first) return undefined;
  const team = isTeamFormat(event.format) ? first.team : null;
  const playedCards = players.filter(
    (player) => holdsCard(player) && (player.status === 'active' || player.cardRoundId !== null),
  );
  // The spreads come last, because V8 is slow to add properties to the result of a spread.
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
    ...rank,
  };
}

export function listRows(standings: Standings, ranks: readonly Rank[]): Standing[] {
  return compact(ranks.map((rank) => createRow(standings, rank)));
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
