import { clamp } from 'es-toolkit';

import { getGroupFactor, type Group, type HoleVisit } from './groups.ts';
import { getPlayingMinutes, type PlayingNorms } from './playingNorms.ts';
import { calculateHeadwayMinutes } from './queueModel.ts';
import { calculateSlowPlayScore, type StageNorm } from './stageEvidence.ts';
import { calculateEarliestExitMinute } from './traffic.ts';

export const TUNE = {
  tolerance: 1.07,
  margin: 2,
  lostTouch: 7,
  section: 5,
  slowExcess: 1.5,
  slowScore: 2.8,
  slowScoreLate: 2.3,
  keepScore: 1.5,
  cap: 8,
  clear: 3,
  window: 8,
  minWindow: 3,
  scoreMinutes: 1,
};

/** `lost_touch` and `slow_play` name the flight. `section` puts the cause in front of it. */
export type FindingType = 'lost_touch' | 'slow_play' | 'section';

/** What was known about a flight's delay at the end of one hole, or now on its current hole. */
export interface DelayFinding {
  visit: HoleVisit;
  /** Recent time lost that neither normal play nor the groups ahead explain. */
  excessMinutes: number;
  /** The index of the visit on which the excess began to build up. */
  onsetIndex: number;
  slowPlayScore: number | null;
  type: FindingType | null;
}

export interface DelayNorms {
  playing: PlayingNorms;
  stages: readonly StageNorm[];
}

/** A course that plays fast does not make a flight slow that keeps to its par times. */
export function calculateToleratedMinutes(playingMinutes: number, norms: PlayingNorms): number {
  return playingMinutes * Math.max(TUNE.tolerance, 1 / norms.dayFactor);
}

/** A cumulative sum test: each hole adds its time over the tolerated, and catching up clears it. */
function calculateExcessMinutes(
  visit: HoleVisit,
  previousMinutes: number,
  norms: PlayingNorms,
): number {
  const { step, traffic, elapsedMinutes, exitMinute } = visit;
  if (!visit.isPlayed) return previousMinutes;
  const playingMinutes = getPlayingMinutes(step.hole, norms);
  const toleratedMinutes = calculateToleratedMinutes(playingMinutes, norms) * getGroupFactor(visit);
  const headwayMinutes = calculateHeadwayMinutes({ par: step.hole.par, playingMinutes });
  const latestBlockedMinute =
    calculateEarliestExitMinute(traffic, headwayMinutes) +
    TUNE.margin * Math.sqrt(traffic.possibleGroupCount + 1);
  const excessMinutes = Math.min(
    previousMinutes + elapsedMinutes - toleratedMinutes,
    (exitMinute ?? 0) - latestBlockedMinute,
  );
  // Until a hole is completed, it can only add to the excess.
  return clamp(excessMinutes, exitMinute === null ? previousMinutes : 0, TUNE.cap);
}

function classifyDelay(
  { visit, excessMinutes, slowPlayScore }: Omit<DelayFinding, 'type'>,
  previousType: FindingType | null,
): FindingType | null {
  const score = slowPlayScore ?? 0;
  const isContinuing = previousType !== null && excessMinutes >= TUNE.clear;
  if (
    visit.traffic.isFullyKnown &&
    (excessMinutes + TUNE.scoreMinutes * score >= TUNE.lostTouch || isContinuing)
  )
    return 'lost_touch';

  const isOutOfPosition = excessMinutes >= TUNE.section || isContinuing;
  let minScore = isOutOfPosition ? TUNE.slowScoreLate : TUNE.slowScore;
  if (previousType === 'slow_play') minScore = TUNE.keepScore;
  if (score >= minScore) return 'slow_play';
  return isOutOfPosition ? 'section' : null;
}

/** One finding for each visit of a tracked flight. */
export function listDelayFindings({ visits, isTracked }: Group, norms: DelayNorms): DelayFinding[] {
  if (!isTracked) return [];
  const findings: DelayFinding[] = [];
  for (const [index, visit] of visits.entries()) {
    const previous = findings.at(-1);
    const excessMinutes = calculateExcessMinutes(
      visit,
      previous?.excessMinutes ?? 0,
      norms.playing,
    );
    const onsetIndex = previous?.excessMinutes ? previous.onsetIndex : index;
    const endIndex = visit.exitMinute === null ? index : index + 1;
    const startIndex = clamp(onsetIndex, endIndex - TUNE.window, endIndex - TUNE.minWindow);
    const slowPlayScore =
      excessMinutes >= TUNE.slowExcess
        ? calculateSlowPlayScore(visits.slice(Math.max(0, startIndex), endIndex), norms.stages)
        : null;
    const evidence = { visit, excessMinutes, onsetIndex, slowPlayScore };
    findings.push({ ...evidence, type: classifyDelay(evidence, previous?.type ?? null) });
  }
  return findings;
}
