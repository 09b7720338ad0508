import { clamp } from 'es-toolkit';

import { calculateExcessMinutes } from './excessTime.ts';
import type { Group, HoleVisit } from './groups.ts';
import type { PlayingNorms } from './playingNorms.ts';
import { calculateSlowPlayScore, type StageNorm } from './stageEvidence.ts';
import { calculateQueueWaitMinutes } from './traffic.ts';

// The thresholds trade early detection against wrong accusations. docs/pace.md has the results.

const MIN_LOST_TOUCH_MINUTES = 6.5;
/** Slow greens and walking support a smaller excess. */
const LOST_TOUCH_MINUTES_PER_SCORE = 1;
const MIN_SECTION_MINUTES = 6;
/** A finding lasts until the excess is below this, so that it does not flicker. */
const MIN_CONTINUING_MINUTES = 3;
/** No flight is named whose whole round, without its waiting, is this close to par time. */
const MAX_TOLERATED_OWN_DELAY_MINUTES = 4;

/** A flight that loses no time is not examined, however it spends it. */
const MIN_EXAMINED_MINUTES = 1;
const MIN_EXAMINED_HOLE_COUNT = 3;
const MAX_EXAMINED_HOLE_COUNT = 8;
const MIN_SLOW_PLAY_SCORES = { inPosition: 2.9, outOfPosition: 2.6, continuing: 1.5 };
const MAX_NORMAL_PLAY_SCORE = 1.2;

/** `lost_touch` and `slow_play` name the flight. `section` puts the cause in front of it. */
type FindingType = 'lost_touch' | 'slow_play' | 'section';

/** What was known about a flight's delay at the end of one hole, or now on its current hole. */
export interface DelayFinding {
  visit: HoleVisit;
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

/** A phone in a cart cannot show that its flight is not slow. */
export function isPlayNormal({ visit, slowPlayScore }: DelayFinding): boolean {
  if (slowPlayScore === null || visit.step.group.isInCart) return false;
  return slowPlayScore < MAX_NORMAL_PLAY_SCORE;
}

function classifyDelay(
  { traffic }: HoleVisit,
  excessMinutes: number,
  score: number,
  previousType: FindingType | null,
): FindingType | null {
  const isContinuing = previousType !== null && excessMinutes >= MIN_CONTINUING_MINUTES;
  const supportedMinutes = excessMinutes + LOST_TOUCH_MINUTES_PER_SCORE * score;
  const wasNamed = isContinuing && previousType !== 'section';
  if (traffic.isFullyKnown && (supportedMinutes >= MIN_LOST_TOUCH_MINUTES || wasNamed))
    return 'lost_touch';

  const isOutOfPosition = excessMinutes >= MIN_SECTION_MINUTES || isContinuing;
  const position = isOutOfPosition ? 'outOfPosition' : 'inPosition';
  if (score >= MIN_SLOW_PLAY_SCORES[previousType === 'slow_play' ? 'continuing' : position])
    return 'slow_play';
  return isOutOfPosition && !traffic.isFullyKnown ? 'section' : null;
}

/** The completed holes since the onset. */
function listExaminedVisits(visits: HoleVisit[], onsetIndex: number, index: number): HoleVisit[] {
  const endIndex = visits[index]?.exitMinute === null ? index : index + 1;
  const holeCount = clamp(endIndex - onsetIndex, MIN_EXAMINED_HOLE_COUNT, MAX_EXAMINED_HOLE_COUNT);
  return visits.slice(Math.max(0, endIndex - holeCount), endIndex);
}

function calculateOwnDelayMinutes(visit: HoleVisit): number {
  if (!visit.isPlayed) return 0;
  const minutes =
    visit.elapsedMinutes - visit.holeLog.parTimeMin - calculateQueueWaitMinutes(visit);
  return visit.exitMinute === null ? Math.max(0, minutes) : minutes;
}

/** One finding for each visit of a tracked flight. */
export function listDelayFindings({ visits, isTracked }: Group, norms: DelayNorms): DelayFinding[] {
  if (!isTracked) return [];
  const findings: DelayFinding[] = [];
  let ownDelayMinutes = 0;
  for (const [index, visit] of visits.entries()) {
    const previous = findings.at(-1);
    const excessMinutes = calculateExcessMinutes(visit, previous, norms.playing);
    const onsetIndex = previous?.excessMinutes ? previous.onsetIndex : index;
    const slowPlayScore =
      excessMinutes >= MIN_EXAMINED_MINUTES
        ? calculateSlowPlayScore(listExaminedVisits(visits, onsetIndex, index), norms.stages)
        : null;
    const type = classifyDelay(visit, excessMinutes, slowPlayScore ?? 0, previous?.type ?? null);
    ownDelayMinutes += calculateOwnDelayMinutes(visit);
    const isTolerated = type !== 'section' && ownDelayMinutes <= MAX_TOLERATED_OWN_DELAY_MINUTES;
    findings.push({
      visit,
      excessMinutes,
      onsetIndex,
      slowPlayScore,
      type: isTolerated ? null : type,
    });
  }
  return findings;
}
