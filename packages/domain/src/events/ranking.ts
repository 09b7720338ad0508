import { partition, sumBy } from 'es-toolkit';
import type { CompetitorScore } from './competitorScore.ts';
import { getScoringMethod, type ScoringMethod, type ScoringSettings } from './formats.ts';
import {
  type EventStatus,
  PARTICIPANT_STATUSES,
  type ParticipantStatus,
  type RankingBasis,
} from './types.ts';

const COUNTBACK_HOLE_COUNTS = [9, 6, 3, 1];

export interface RankingRules extends ScoringSettings {
  rankingBasis: RankingBasis;
  status: EventStatus;
  /** When false, equal scores share a position. */
  isCountbackEnabled: boolean;
}

/** A player or a team. */
export interface Competitor {
  /** Unique in the event. It orders competitors that share a position. */
  playerNumber: number;
  status: ParticipantStatus;
  /** Null without a handicap, and for a four-ball side, whose strokes belong to its players. */
  playingHandicap: number | null;
  score: CompetitorScore;
}

export interface Rank {
  playerNumber: number;
  /** Null for an unranked competitor. */
  position: number | null;
  isTied: boolean;
  isDecidedByCountback: boolean;
  /** The figure that ranks: a score to par, or points. Null before the first, and for a no-return. */
  value: number | null;
}

/** Compared element by element; lower is better. */
type SortKey = number[];

interface MethodRules {
  getValue: (score: CompetitorScore, basis: RankingBasis) => number;
  hasValue: (score: CompetitorScore) => boolean;
  getSortKey: (value: number, score: CompetitorScore) => SortKey;
  /** Whether a closed event ranks a card with missing holes. */
  isIncompleteCardRanked: boolean;
  /** The score of the last `holeCount` holes; lower is better. Null for a method without countback. */
  getCountbackValue:
    ((competitor: Competitor, holeCount: number, basis: RankingBasis) => number) | null;
}

/** Multiplied by the card's hole count, so that fractions of the handicap compare exactly. */
function getStrokesCountbackValue(
  { score: { holes }, playingHandicap }: Competitor,
  holeCount: number,
  basis: RankingBasis,
): number {
  const lastHoles = holes.slice(-holeCount);
  const toPar = sumBy(lastHoles, (hole) => hole.toPar) * holes.length;
  if (basis === 'gross') return toPar;
  return playingHandicap === null
    ? sumBy(lastHoles, (hole) => hole.netToPar) * holes.length
    : toPar - playingHandicap * lastHoles.length;
}

const METHOD_RULES: Record<ScoringMethod, MethodRules> = {
  strokes: {
    getValue: (score, basis) => (basis === 'net' ? score.netToPar : score.toPar),
    hasValue: (score) => score.thru > 0 && !score.isNoReturn,
    getSortKey: (value) => [value],
    isIncompleteCardRanked: false,
    getCountbackValue: getStrokesCountbackValue,
  },
  points: {
    getValue: (score, basis) => (basis === 'net' ? score.points : score.grossPoints),
    hasValue: (score) => score.thru > 0,
    getSortKey: (value) => [-value],
    // Rule 21.1b: a hole without a score gives no points.
    isIncompleteCardRanked: true,
    getCountbackValue: ({ score: { holes, missingHoleNumbers } }, holeCount, basis) => {
      const holeNumbers = [...holes.map((hole) => hole.holeNumber), ...missingHoleNumbers];
      const lastNumbers = holeNumbers.sort((first, second) => first - second).slice(-holeCount);
      const lastHoles = holes.filter((hole) => lastNumbers.includes(hole.holeNumber));
      return -sumBy(lastHoles, (hole) => (basis === 'net' ? hole.points : hole.grossPoints));
    },
  },
  fairways: {
    getValue: (score) => score.fairwayPoints,
    hasValue: (score) => score.thru > 0 || score.hasFairwayResult,
    getSortKey: (value, score) => [-value, score.toPar],
    isIncompleteCardRanked: false,
    getCountbackValue: null,
  },
};

function compareKeys(first: SortKey, second: SortKey): number {
  const index = first.findIndex((value, index) => value !== second[index]);
  return index === -1 ? 0 : (first[index] ?? 0) - (second[index] ?? 0);
}

/** Groups of competitors with equal keys, best first. */
function groupByKey(
  competitors: Competitor[],
  getKey: (competitor: Competitor) => SortKey,
): Competitor[][] {
  const sortedEntries = competitors
    .map((competitor) => ({ competitor, key: getKey(competitor) }))
    .sort((first, second) => compareKeys(first.key, second.key));
  const groups: Competitor[][] = [];
  let previousKey: SortKey | undefined;
  for (const { competitor, key } of sortedEntries) {
    if (previousKey && compareKeys(previousKey, key) === 0) groups.at(-1)?.push(competitor);
    else groups.push([competitor]);
    previousKey = key;
  }
  return groups;
}

/** The order within a shared position, and among the unranked. */
function compareListOrder(first: Competitor, second: Competitor): number {
  return (
    PARTICIPANT_STATUSES.indexOf(first.status) - PARTICIPANT_STATUSES.indexOf(second.status) ||
    second.score.thru - first.score.thru ||
    first.playerNumber - second.playerNumber
  );
}

function isComplete({ score }: Competitor): boolean {
  return score.missingHoleNumbers.length === 0;
}

/** The figure by which `score` ranks. Null before the first one, and for a no-return. */
export function getRankedValue(
  score: CompetitorScore,
  rules: ScoringSettings & { rankingBasis: RankingBasis },
): number | null {
  const { hasValue, getValue } = METHOD_RULES[getScoringMethod(rules)];
  return hasValue(score) ? getValue(score, rules.rankingBasis) : null;
}

function isRankable(competitor: Competitor, rules: RankingRules): boolean {
  const { hasValue, isIncompleteCardRanked } = METHOD_RULES[getScoringMethod(rules)];
  if (competitor.status !== 'active' || !hasValue(competitor.score)) return false;
  return rules.status !== 'closed' || isIncompleteCardRanked || isComplete(competitor);
}

/** Countback waits until every tied card is final: one still in play ties with all of them. */
function breakTie(competitors: Competitor[], rules: RankingRules): Competitor[][] {
  const { getCountbackValue } = METHOD_RULES[getScoringMethod(rules)];
  const isFinal = rules.status === 'closed' || competitors.every(isComplete);
  if (!getCountbackValue || !rules.isCountbackEnabled || !isFinal) return [competitors];
  return groupByKey(competitors, (competitor) =>
    COUNTBACK_HOLE_COUNTS.map((holeCount) =>
      getCountbackValue(competitor, holeCount, rules.rankingBasis),
    ),
  );
}

/** Returns the ranks in leaderboard order, which does not depend on the order of `competitors`. */
export function rankCompetitors(competitors: readonly Competitor[], rules: RankingRules): Rank[] {
  const { getValue, getSortKey } = METHOD_RULES[getScoringMethod(rules)];
  const [rankable, unranked] = partition([...competitors].sort(compareListOrder), (competitor) =>
    isRankable(competitor, rules),
  );
  const ranks: Rank[] = [];

  function addRanks(
    group: Competitor[],
    position: number | null,
    isDecidedByCountback: boolean,
  ): void {
    const isTied = position !== null && group.length > 1;
    for (const { playerNumber, score } of group)
      ranks.push({
        playerNumber,
        position,
        isTied,
        isDecidedByCountback,
        value: getRankedValue(score, rules),
      });
  }

  const ties = groupByKey(rankable, ({ score }) =>
    getSortKey(getValue(score, rules.rankingBasis), score),
  );
  for (const tie of ties) {
    const groups = breakTie(tie, rules);
    for (const group of groups) addRanks(group, ranks.length + 1, groups.length > 1);
  }
  addRanks(unranked, null, false);
  return ranks;
}

/** The event's own basis, then the other one where handicaps make a difference. */
export function listRankingBases(
  rules: ScoringSettings & { rankingBasis: RankingBasis },
): RankingBasis[] {
  if (getScoringMethod(rules) === 'fairways') return [rules.rankingBasis];
  return rules.rankingBasis === 'net' ? ['net', 'gross'] : ['gross', 'net'];
}
