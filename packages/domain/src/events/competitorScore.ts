import { groupBy, sumBy } from 'es-toolkit';
import {
  calculateStablefordPoints,
  type HoleScore,
  listHoleScores,
  type RoundCard,
} from '../scoring/index.ts';
import { isHolingOutRequired, type ScoringSettings } from './formats.ts';

/** A competitor's result on one hole. In a four-ball, each value is the side's better one. */
export interface CompetitorHole {
  holeNumber: number;
  gross: number;
  toPar: number;
  net: number;
  netToPar: number;
  grossPoints: number;
  points: number;
}

type HoleTotals = Omit<CompetitorHole, 'holeNumber'>;

export interface CompetitorScore extends HoleTotals {
  /** The holes that count, by number. */
  holes: CompetitorHole[];
  /** The gross strokes of `holes`, by hole number. */
  strokesByHole: Record<number, number>;
  /** The holes that have no score yet, by number. */
  missingHoleNumbers: number[];
  /** The number of holes played, including those of a no-return. */
  thru: number;
  /** True when a hole that had to be holed out was not. */
  isNoReturn: boolean;
  fairwayPoints: number;
  hasFairwayResult: boolean;
}

type CountedScore = HoleScore & { strokes: number };

function isCounted(score: HoleScore): score is CountedScore {
  return score.strokes !== null;
}

function toCompetitorHole(score: CountedScore): CompetitorHole {
  const { holeNumber, strokes, par, handicapStrokes, status, points } = score;
  const net = strokes - handicapStrokes;
  return {
    holeNumber,
    gross: strokes,
    toPar: strokes - par,
    net,
    netToPar: net - par,
    grossPoints: status === 'holed' ? calculateStablefordPoints(strokes, par) : 0,
    points: points ?? 0,
  };
}

function selectBetterBall(first: CompetitorHole, second: CompetitorHole): CompetitorHole {
  const { gross, toPar } = second.toPar < first.toPar ? second : first;
  const { net, netToPar } = second.netToPar < first.netToPar ? second : first;
  return {
    holeNumber: first.holeNumber,
    gross,
    toPar,
    net,
    netToPar,
    grossPoints: Math.max(first.grossPoints, second.grossPoints),
    points: Math.max(first.points, second.points),
  };
}

/** Like `listHoleScores`, but a pick-up has no strokes where the hole must be holed out. */
export function listCountedScores(card: RoundCard, settings: ScoringSettings | null): HoleScore[] {
  const scores = listHoleScores(card);
  if (!settings || !isHolingOutRequired(settings)) return scores;
  return scores.map((score) =>
    score.status === 'picked_up' ? { ...score, strokes: null, toPar: null } : score,
  );
}

/** `cards` holds one card, or those of a four-ball side, of which one score on a hole is enough. */
export function scoreCompetitor(
  cards: readonly RoundCard[],
  settings: ScoringSettings,
): CompetitorScore {
  const scores = cards.flatMap((card) => listCountedScores(card, settings));
  const holes: CompetitorHole[] = [];
  const missingHoleNumbers: number[] = [];
  let noReturnCount = 0;

  // Integer keys are in ascending order.
  for (const [key, holeScores] of Object.entries(groupBy(scores, (score) => score.holeNumber))) {
    const balls = holeScores.filter(isCounted).map(toCompetitorHole);
    if (balls.length > 0) holes.push(balls.reduce(selectBetterBall));
    else if (holeScores.every(({ status }) => status === 'picked_up')) noReturnCount += 1;
    else missingHoleNumbers.push(Number(key));
  }

  return {
    holes,
    strokesByHole: Object.fromEntries(holes.map((hole) => [hole.holeNumber, hole.gross])),
    missingHoleNumbers,
    thru: holes.length + noReturnCount,
    isNoReturn: noReturnCount > 0,
    gross: sumBy(holes, (hole) => hole.gross),
    toPar: sumBy(holes, (hole) => hole.toPar),
    net: sumBy(holes, (hole) => hole.net),
    netToPar: sumBy(holes, (hole) => hole.netToPar),
    grossPoints: sumBy(holes, (hole) => hole.grossPoints),
    points: sumBy(holes, (hole) => hole.points),
    fairwayPoints: sumBy(scores, (score) => score.fairwayPoints),
    hasFairwayResult: scores.some(({ fairway }) => fairway !== null && fairway !== 'na'),
  };
}
