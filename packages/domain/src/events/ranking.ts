import { groupBy, partition, sortBy, sumBy } from 'es-toolkit';

import {
  type EventFormat,
  type EventStatus,
  PARTICIPANT_STATUSES,
  type ParticipantStatus,
  type RankingBasis,
} from './types.ts';

const COUNTBACK_HOLE_COUNTS = [9, 6, 3, 1];

export interface RankingRules {
  format: EventFormat;
  rankingBasis: RankingBasis;
  status: EventStatus;
}

export interface RankingCard {
  /** Unique in the event. It orders cards that share a position. */
  playerNumber: number;
  status: ParticipantStatus;
  /** The number of holes on a complete card. */
  holeCount: number;
  scores: readonly { holeNumber: number; strokes: number }[];
  playingHandicap: number | null;
  toPar: number;
  netToPar: number;
  fairwayPoints: number;
}

export interface Rank {
  /** Null for an unranked card. */
  position: number | null;
  isTied: boolean;
  isDecidedByCountback: boolean;
}

/** Compared element by element; lower is better. */
type SortKey = number[];

const UNRANKED: Rank = { position: null, isTied: false, isDecidedByCountback: false };

function compareKeys(first: SortKey, second: SortKey): number {
  return first.map((value, index) => value - (second[index] ?? 0)).find(Boolean) ?? 0;
}

/** Groups of cards with equal keys, best first. */
function groupByKey<Card>(cards: Card[], getKey: (card: Card) => SortKey): Card[][] {
  const sortedEntries = cards
    .map((card) => ({ card, key: getKey(card) }))
    .sort((first, second) => compareKeys(first.key, second.key));
  const groups = groupBy(sortedEntries, ({ key }) => JSON.stringify(key));
  return Object.values(groups).map((entries) => entries.map(({ card }) => card));
}

export function isCardComplete(card: RankingCard): boolean {
  return card.scores.length === card.holeCount;
}

function isRankable(card: RankingCard, rules: RankingRules): boolean {
  if (card.status !== 'active') return false;
  return rules.status === 'closed' ? isCardComplete(card) : card.scores.length > 0;
}

function getScoreKey(card: RankingCard, rules: RankingRules): SortKey {
  if (rules.format === 'fairway') return [-card.fairwayPoints, card.toPar];
  return [rules.rankingBasis === 'net' ? card.netToPar : card.toPar];
}

/** Multiplied by `holeCount`, so that fractions of the handicap compare exactly. */
function getCountbackKey(card: RankingCard, rules: RankingRules): SortKey {
  const handicap = rules.rankingBasis === 'net' ? (card.playingHandicap ?? 0) : 0;
  const scores = sortBy(card.scores, ['holeNumber']);
  return COUNTBACK_HOLE_COUNTS.map((lastHoleCount) => {
    const strokes = sumBy(scores.slice(-lastHoleCount), (score) => score.strokes);
    return strokes * card.holeCount - handicap * lastHoleCount;
  });
}

/** Countback waits until every tied card is complete: one still in play ties with all of them. */
function breakTie<Card extends RankingCard>(cards: Card[], rules: RankingRules): Card[][] {
  if (rules.format !== 'stroke' || !cards.every(isCardComplete)) return [cards];
  return groupByKey(cards, (card) => getCountbackKey(card, rules));
}

/** Returns the cards in leaderboard order, which does not depend on the order of `cards`. */
export function rankCards<Card extends RankingCard>(
  cards: readonly Card[],
  rules: RankingRules,
): (Card & Rank)[] {
  const [rankableCards, unrankedCards] = partition(
    sortBy(cards, [
      (card) => PARTICIPANT_STATUSES.indexOf(card.status),
      (card) => -card.scores.length,
      (card) => card.playerNumber,
    ]),
    (card) => isRankable(card, rules),
  );

  const rankedCards: (Card & Rank)[] = [];
  for (const equalCards of groupByKey(rankableCards, (card) => getScoreKey(card, rules))) {
    const groups = breakTie(equalCards, rules);
    for (const group of groups) {
      const rank = {
        position: rankedCards.length + 1,
        isTied: group.length > 1,
        isDecidedByCountback: groups.length > 1,
      };
      // Two spreads are slower in V8, and a leaderboard is ranked after every score.
      rankedCards.push(...group.map((card) => Object.assign({}, card, rank)));
    }
  }
  return [...rankedCards, ...unrankedCards.map((card) => ({ ...card, ...UNRANKED }))];
}
