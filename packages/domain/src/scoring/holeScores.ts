import type { CardHole } from '../course/index.ts';
import { allocateHandicapStrokes } from './handicap.ts';
import { createScoreEntry, type ScoreEntry, type ScoreStatus } from './scoreEntry.ts';
import type { FairwayResult } from './scoreFields.ts';

const DOUBLE_BOGEY_STROKES_OVER_PAR = 2;
const STABLEFORD_POINTS_FOR_PAR = 2;
const REGULATION_PUTT_COUNT = 2;
const MIN_PAR_WITH_FAIRWAY = 4;

/** The part of a `ScoreEntry` that totals need. */
export interface ScoreValues extends Omit<ScoreEntry, 'edits' | 'skippedAt' | 'contestMeters'> {
  /** The net double bogey that the hole counted when its player's handicap was erased. */
  fixedStrokes?: number | null;
}

/** One player's column of the scorecard. */
export interface RoundCard {
  /** In playing order. */
  holes: readonly CardHole[];
  playingHandicap: number | null;
  /** Without the event's allowance. It decides net double bogey. Null when it is `playingHandicap`. */
  courseHandicap?: number | null;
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
  /** Stableford points, after handicap strokes. */
  points: number | null;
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

export function calculateStablefordPoints(strokes: number, par: number): number {
  return Math.max(0, STABLEFORD_POINTS_FOR_PAR + par - strokes);
}

function getHolePoints({ status, strokes }: ScoreValues, netPar: number): number | null {
  if (strokes !== null) return calculateStablefordPoints(strokes, netPar);
  return status === 'unscored' ? null : 0;
}

function calculateHoleScore(
  { par, strokeIndex }: CardHole,
  entry: ScoreValues,
  handicapStrokes: number,
  courseHandicapStrokes: number,
): HoleScore {
  const netDoubleBogey =
    entry.fixedStrokes ?? par + DOUBLE_BOGEY_STROKES_OVER_PAR + courseHandicapStrokes;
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
    points: getHolePoints(entry, par + handicapStrokes),
    putts: entry.putts,
    penalties: entry.penalties,
    fairway,
    fairwayPoints: fairway === 'hit' ? 1 : 0,
    isGreenInRegulation: isGreenInRegulation(entry, par),
    isLocked: entry.correctedAt !== null,
  };
}

/** One score for each of the card's holes, in playing order. */
export function listHoleScores(card: RoundCard): HoleScore[] {
  const { holes, playingHandicap, courseHandicap, entries } = card;
  const handicapStrokes = allocateHandicapStrokes(playingHandicap ?? 0, holes);
  const courseHandicapStrokes = allocateHandicapStrokes(
    courseHandicap ?? playingHandicap ?? 0,
    holes,
  );
  const entriesByHoleNumber = new Map(entries.map((entry) => [entry.holeNumber, entry]));
  return holes.map((hole) =>
    calculateHoleScore(
      hole,
      entriesByHoleNumber.get(hole.number) ?? createScoreEntry(hole.number),
      handicapStrokes.get(hole.number) ?? 0,
      courseHandicapStrokes.get(hole.number) ?? 0,
    ),
  );
}
