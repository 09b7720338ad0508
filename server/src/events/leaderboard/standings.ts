import {
  listHoleScores,
  type Rank,
  rankCards,
  type RankingCard,
  type RankingRules,
  summarizeHoles,
} from '@fairpace/domain';

import type { ParticipantCard } from './leaderboard.repository.ts';

interface ScoredCard extends Omit<ParticipantCard, 'holes' | 'entryTuples'>, RankingCard {
  thru: number;
  gross: number;
  net: number;
}

export type Standing = ScoredCard & Rank;

function scoreCard(
  { holes, entryTuples, ...participant }: ParticipantCard,
  holeCount: number,
): ScoredCard {
  const entries = (entryTuples ?? []).map(([holeNumber, status, strokes, fairway]) => ({
    holeNumber,
    status,
    strokes,
    fairway,
    putts: null,
    penalties: null,
    correctedAt: null,
  }));
  const holeScores = listHoleScores({
    holes: holes ?? [],
    playingHandicap: participant.playingHandicap,
    entries,
  });
  const { thru, gross, toPar, net, netToPar, fairwayPoints } = summarizeHoles(holeScores);
  const scores = holeScores.flatMap(({ holeNumber, strokes }) =>
    strokes === null ? [] : { holeNumber, strokes },
  );
  return { ...participant, holeCount, scores, thru, gross, toPar, net, netToPar, fairwayPoints };
}

export function calculateStandings(
  cards: ParticipantCard[],
  event: RankingRules & { holeCount: number },
): Standing[] {
  return rankCards(
    cards.map((card) => scoreCard(card, event.holeCount)),
    event,
  );
}
