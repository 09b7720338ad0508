import type { CardHole } from '../course/index.ts';
import { allocateHandicapStrokes } from './handicap.ts';
import { createScoreEntry, type ScoreEntry, type ScoreStatus } from './scoreEntry.ts';
import type { FairwayResult } from './scoreFields.ts';

const DOUBLE_BOGEY_STROKES_OVER_PAR = 2;
const REGULATION_PUTT_COUNT = 2;
const MIN_PAR_WITH_FAIRWAY = 4;

/** The part of a `ScoreEntry` that totals need. */
export type ScoreValues = Omit<ScoreEntry, 'edits' | 'skippedAt'>;

/** One player's column of the scorecard. */
export interface RoundCard {
  /** In playing order. */
  holes: readonly CardHole[];
  playingHandicap: number | null;
  entries: readonly ScoreValues[];
}

/** What the card shows for one hole. A null value is unrecorded. */
export interface HoleScore {
  holeNumber: number;
  par: number;
  strokeIndex: number;
  handicapStrokes: number;
  status: ScoreStatus;
  /** Net double bogey when `status` is `picked_up` or `skipped`. */
  strokes: number | null;
  toPar: number | null;
  putts: number | null;
  penalties: number | null;
  /** Always `na` on a par 3, and never on another hole. */
  fairway: FairwayResult | null;
  fairwayPoints: number;
  isGreenInRegulation: boolean | null;
  isLocked: boolean;
}

function getFairwayResult({ fairway }: ScoreValues, par: number): FairwayResult | null {
  if (par < MIN_PAR_WITH_FAIRWAY) return 'na';
  return fairway === 'na' ? null : fairway;
}

function isGreenInRegulation({ strokes, putts }: ScoreValues, par: number): boolean | null {
  if (strokes === null || putts === null) return null;
  return strokes - putts <= par - REGULATION_PUTT_COUNT;
}

function calculateHoleScore(
  { par, strokeIndex }: CardHole,
  entry: ScoreValues,
  handicapStrokes: number,
): HoleScore {
  const netDoubleBogey = par + DOUBLE_BOGEY_STROKES_OVER_PAR + handicapStrokes;
  const strokes = entry.status === 'unscored' ? null : (entry.strokes ?? netDoubleBogey);
  const fairway = getFairwayResult(entry, par);
  return {
    holeNumber: entry.holeNumber,
    par,
    strokeIndex,
    handicapStrokes,
    status: entry.status,
    strokes,
    toPar: strokes === null ? null : strokes - par,
    putts: entry.putts,
    penalties: entry.penalties,
    fairway,
    fairwayPoints: fairway === 'hit' ? 1 : 0,
    isGreenInRegulation: isGreenInRegulation(entry, par),
    isLocked: entry.correctedAt !== null,
  };
}

/** One score for each of the card's holes, in playing order. */
export function listHoleScores({ holes, playingHandicap, entries }: RoundCard): HoleScore[] {
  const handicapStrokes = allocateHandicapStrokes(playingHandicap ?? 0, holes);
  const entriesByHoleNumber = new Map(entries.map((entry) => [entry.holeNumber, entry]));
  return holes.map((hole) =>
    calculateHoleScore(
      hole,
      entriesByHoleNumber.get(hole.number) ?? createScoreEntry(hole.number),
      handicapStrokes.get(hole.number) ?? 0,
    ),
  );
}
