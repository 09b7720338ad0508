import { compact, uniq } from 'es-toolkit';
import { sumPars } from '../course/index.ts';
import type { RoundCard } from '../scoring/index.ts';
import { type CompetitorScore, scoreCompetitor } from './competitorScore.ts';
import { type DivisionMember, type DivisionSettings, getDivision } from './divisions.ts';
import { FORMAT_RULES, getScoringMethod } from './formats.ts';
import {
  type Competitor,
  listRankingBases,
  type Rank,
  rankCompetitors,
  type RankingRules,
} from './ranking.ts';
import { getCompetitorStatus, groupCompetitors, type Members, type TeamMember } from './teams.ts';
import type { ParticipantStatus, RankingBasis } from './types.ts';

export interface EventPlayer extends TeamMember, DivisionMember {
  status: ParticipantStatus;
  /** True after an account deletion erased the name and handicap. */
  isAnonymized: boolean;
  /** Null without a flight, and for a member of a one-ball team whose card another member holds. */
  card: RoundCard | null;
}

type ScoreTotals = Omit<CompetitorScore, 'holes' | 'grossPoints' | 'hasFairwayResult'>;

export interface CompetitorResult extends Omit<Competitor, 'score'>, ScoreTotals {
  /** The player number of each member. */
  memberNumbers: number[];
  division: string | null;
  /** True when the handicap was erased, so that the net figures and points are not the player's. */
  isNetUnknown: boolean;
}

/** The standings of one division, or of the whole field, on one basis. */
export interface Board {
  division: string | null;
  basis: RankingBasis;
  ranks: Rank[];
}

/** It holds no name. A closed event stores it, so a change of its shape needs a migration. */
export interface EventResult {
  competitors: CompetitorResult[];
  /** The whole field on the event's own basis comes first. */
  boards: Board[];
}

export interface ResultRules extends RankingRules, DivisionSettings {
  holeNumbers: number[];
}

type ScoredCompetitor = Competitor & Pick<CompetitorResult, 'memberNumbers' | 'division'>;

function createCompetitor(
  members: Members<EventPlayer>,
  rules: ResultRules,
  scoreCards: typeof scoreCompetitor,
): ScoredCompetitor {
  const { hasSharedBall, maxTeamSize } = FORMAT_RULES[rules.format];
  const isFourBall = maxTeamSize > 1 && !hasSharedBall;
  // The empty card of an absent partner must not hide the other's no-return.
  const cards = compact(
    members.map(({ card, status }) =>
      isFourBall && status !== 'active' && card?.entries.length === 0 ? null : card,
    ),
  );
  const score = scoreCards(cards, rules);
  return {
    playerNumber: members[0].playerNumber,
    memberNumbers: members.map((member) => member.playerNumber),
    division: getDivision(members, rules),
    status: getCompetitorStatus(members),
    playingHandicap: isFourBall ? null : (cards[0]?.playingHandicap ?? null),
    score: cards.length > 0 ? score : { ...score, missingHoleNumbers: rules.holeNumbers },
  };
}

/** The lowest par among the cards of each length. */
function getLowestPars(players: readonly EventPlayer[]): Map<number, number> {
  const lowestPars = new Map<number, number>();
  for (const { holes } of compact(players.map(({ card }) => card)))
    lowestPars.set(
      holes.length,
      Math.min(sumPars(holes), lowestPars.get(holes.length) ?? Infinity),
    );
  return lowestPars;
}

/** On mixed tees, a complete card on a higher par gets the difference, so that net totals compare. */
function toCompetitorResult(
  { playerNumber, memberNumbers, division, status, playingHandicap, score }: ScoredCompetitor,
  lowestPars: Map<number, number>,
): CompetitorResult {
  const lowestPar =
    score.missingHoleNumbers.length === 0 ? lowestPars.get(score.holes.length) : undefined;
  return {
    playerNumber,
    memberNumbers,
    division,
    status,
    playingHandicap,
    thru: score.thru,
    isNoReturn: score.isNoReturn,
    gross: score.gross,
    toPar: score.toPar,
    net: lowestPar === undefined ? score.net : lowestPar + score.netToPar,
    netToPar: score.netToPar,
    points: score.points,
    fairwayPoints: score.fairwayPoints,
    strokesByHole: score.strokesByHole,
    missingHoleNumbers: score.missingHoleNumbers,
    isNetUnknown: false,
  };
}

/** Removes each figure from which the handicap of an individual in `playerNumbers` follows. No position changes. */
export function eraseNetFigures(
  result: EventResult,
  playerNumbers: number[],
  rules: RankingRules,
): EventResult {
  if (playerNumbers.length === 0) return result;
  const erasedNumbers = result.competitors
    .filter(
      ({ playerNumber, memberNumbers }) =>
        memberNumbers.length === 1 && playerNumbers.includes(playerNumber),
    )
    .map(({ playerNumber }) => playerNumber);
  const hasNetValues = ({ basis }: Board): boolean =>
    basis === 'net' && getScoringMethod(rules) !== 'fairways';
  return {
    competitors: result.competitors.map((competitor) =>
      erasedNumbers.includes(competitor.playerNumber)
        ? {
            ...competitor,
            playingHandicap: null,
            net: competitor.gross,
            netToPar: competitor.toPar,
            points: 0,
            isNetUnknown: true,
          }
        : competitor,
    ),
    boards: result.boards.map((board) => ({
      ...board,
      ranks: board.ranks.map((rank) =>
        hasNetValues(board) && erasedNumbers.includes(rank.playerNumber)
          ? { ...rank, value: null }
          : rank,
      ),
    })),
  };
}

/** Ranks the whole field and each division, gross and net, from the same cards. `scoreCards` can cache. */
export function calculateEventResult(
  players: readonly EventPlayer[],
  rules: ResultRules,
  scoreCards = scoreCompetitor,
): EventResult {
  const competitors = groupCompetitors(players, rules.format).map((members) =>
    createCompetitor(members, rules, scoreCards),
  );
  const divisions = uniq(compact(competitors.map(({ division }) => division))).sort();
  const lowestPars = getLowestPars(players);
  const boards = listRankingBases(rules).flatMap((basis) =>
    [null, ...divisions].map((division) => ({
      division,
      basis,
      ranks: rankCompetitors(
        competitors.filter((competitor) => division === null || competitor.division === division),
        { ...rules, rankingBasis: basis },
      ),
    })),
  );
  return eraseNetFigures(
    {
      competitors: competitors.map((competitor) => toCompetitorResult(competitor, lowestPars)),
      boards,
    },
    players.flatMap(({ isAnonymized, playerNumber }) => (isAnonymized ? playerNumber : [])),
    rules,
  );
}
