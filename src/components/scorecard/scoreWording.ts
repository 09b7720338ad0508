import { type FairwayResult, findOwnCard, type HoleScore } from '@fairpace/domain';

import type { Scorecard } from '@/api/generated';
import type { IconName } from '@/components/common';
import { formatCount, formatDelta, joinDetails } from '@/utils';

export const FAIRWAY_APPEARANCES = {
  left: { label: 'Left', icon: 'arrow-top-left', description: 'missed left' },
  hit: { label: 'Hit', icon: 'check', description: 'fairway hit' },
  right: { label: 'Right', icon: 'arrow-top-right', description: 'missed right' },
} satisfies Partial<Record<FairwayResult, { label: string; icon: IconName; description: string }>>;

type RecordedFairway = keyof typeof FAIRWAY_APPEARANCES;

const SCORE_NAMES_BY_TO_PAR = new Map([
  [-2, 'Eagle'],
  [-1, 'Birdie'],
  [0, 'Par'],
  [1, 'Bogey'],
  [2, 'Double'],
]);

/** Null on a par 3, and while the result is unrecorded. */
export function getRecordedFairway({ fairway }: HoleScore): RecordedFairway | null {
  return fairway === 'na' ? null : fairway;
}

/** "Ace", "Birdie", "+3". */
export function formatScoreName(strokes: number, par: number): string {
  if (strokes === 1) return 'Ace';
  return SCORE_NAMES_BY_TO_PAR.get(strokes - par) ?? formatDelta(strokes - par);
}

/** "5 strokes", "picked up, counts 7", "no score". */
export function describeStrokes({ status, strokes }: HoleScore): string {
  if (strokes === null) return status === 'picked_up' ? 'picked up, no score' : 'no score';
  if (status === 'holed') return formatCount(strokes, 'stroke');
  return `${status === 'skipped' ? 'skipped' : 'picked up'}, counts ${strokes}`;
}

/** Everything that a cell of the card shows, for screen readers. */
export function describeScore(score: HoleScore): string {
  const fairway = getRecordedFairway(score);
  return [
    describeStrokes(score),
    fairway && FAIRWAY_APPEARANCES[fairway].description,
    score.putts !== null && formatCount(score.putts, 'putt'),
    score.penalties && formatCount(score.penalties, 'penalty', 'penalties'),
    score.isLocked && 'locked',
  ]
    .filter(Boolean)
    .join(', ');
}

/** "Heron Lakes · Yellow tees", or "Wednesday Stableford · Division B". */
export function describeScorecard(
  { courseName, event, players }: Scorecard,
  ownRoundId: string,
  isClosed: boolean,
): string {
  const { teeSetName, division } = findOwnCard(players, ownRoundId) ?? {};
  return joinDetails(
    event?.name ?? courseName,
    division?.replaceAll(' ', '\u00A0') ?? (teeSetName && `${teeSetName} tees`),
    isClosed && 'Card closed',
  );
}
