import {
  type CardHole,
  type HoleScore,
  listHoleScores,
  type Rank,
  rankCards,
  type RankingCard,
  type RankingRules,
  summarizeHoles,
} from '@fairpace/domain';
import { memoize, sortBy } from 'es-toolkit';

import type { ParticipantCard } from './leaderboard.repository.ts';

interface ScoredCard extends ParticipantCard, RankingCard {
  thru: number;
  gross: number;
  net: number;
}

export type Standing = ScoredCard & Rank;

function hasStrokes(score: HoleScore): score is HoleScore & { strokes: number } {
  return score.strokes !== null;
}

function scoreCard(card: ParticipantCard, holes: CardHole[], holeCount: number): ScoredCard {
  const entries = (card.entryTuples ?? []).map(([holeNumber, status, strokes, fairway]) => ({
    holeNumber,
    status,
    strokes,
    fairway,
    putts: null,
    penalties: null,
    correctedAt: null,
  }));
  const holeScores = listHoleScores({
    holes,
    playingHandicap: card.playingHandicap,
    entries,
  });
  const { thru, gross, toPar, net, netToPar, fairwayPoints } = summarizeHoles(holeScores);
  const scores = holeScores.filter(hasStrokes);
  // The spread comes last, because V8 is slow to add properties to the result of a spread.
  return { holeCount, scores, thru, gross, toPar, net, netToPar, fairwayPoints, ...card };
}

/** Unranked cards keep their order. Ties are in the order of `playerNumber`, as in `rankCards`. */
function applyFrozenRanks(standings: Standing[]): Standing[] {
  return sortBy(
    standings.map((standing) => ({ ...standing, ...standing.frozenRank })),
    [
      ({ position }) => position ?? Infinity,
      ({ position, playerNumber }) => (position ? playerNumber : 0),
    ],
  );
}

export function calculateStandings(
  cards: ParticipantCard[],
  event: RankingRules & { holeCount: number },
): Standing[] {
  // The column's type is `CardHole[]`.
  const parseHoles = memoize((json: string) => JSON.parse(json) as CardHole[]);
  const standings = rankCards(
    cards.map((card) => scoreCard(card, parseHoles(card.holesJson ?? '[]'), event.holeCount)),
    event,
  );
  return cards.some((card) => card.frozenRank) ? applyFrozenRanks(standings) : standings;
}
