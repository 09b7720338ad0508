import { once } from 'es-toolkit';

import { MAX_WARNING_DELTA_MINUTES } from './delta.ts';
import { calculateExcessMinutes } from './excessTime.ts';
import type { Group, HoleVisit, Traffic } from './groups.ts';
import type { PlayingNorms } from './playingNorms.ts';
import { calculateSlowPlayScore } from './stageEvidence.ts';
import type { StageResidualsGetter } from './stageNorms.ts';
import { calculateQueueWaitMinutes } from './traffic.ts';

// The thresholds trade early detection against wrong accusations. docs/pace.md has the results.

/** A flight that loses no time is not examined, however it spends it. */
const MIN_EXAMINED_MINUTES = 1;
/** A finding lasts until the excess is below this, so that it does not flicker. */
const MIN_CONTINUING_MINUTES = 3;

/** Directly behind a tracked flight, lost time is evidence. With a high score, less is needed. */
const LOST_TOUCH = {
  conclusiveMinutes: 6,
  minMinutes: 2,
  minutesPerScore: 2,
  minTotalMinutes: 4.5,
};
/** On its first holes, a flight has no record of normal play that speaks for it. */
const HEAD_START = { holeCount: 5, minutes: 1.5 };
/** Elsewhere, lost time can be waiting. It only supports a score that is evidence by itself. */
const SLOW_PLAY = { minScore: 0.8, minTotalScore: 3, scorePerMinute: 0.3 };
/** Normal play is then twice as likely as slow play. */
const MAX_NORMAL_PLAY_SCORE = -0.7;

/** Each possible group in front makes a slow one more likely, and absorbs part of its delay. */
const SECTION = { minMinutes: 8, minutesPerGroup: 0.2, maxGroupCount: 5 };
/** A flight in a queue would have played the hole about this much under par time. */
const HIDDEN_GAIN_MINUTES = 0.5;

/** `lost_touch` and `slow_play` name the flight. `section` puts the cause in front of it. */
type FindingType = 'lost_touch' | 'slow_play' | 'section';

/** What was known about a flight's delay at the end of one hole, or now on its current hole. */
export interface DelayFinding {
  visit: HoleVisit;
  excessMinutes: number;
  /** The index of the visit on which the excess began to build up. */
  onsetIndex: number;
  /** Positive when the stage times speak for slow play, negative when for normal play. */
  slowPlayScore: number | null;
  type: FindingType | null;
}

export interface DelayNorms {
  playing: PlayingNorms;
  getStageResiduals: StageResidualsGetter;
}

/** A phone in a cart cannot show that its flight is not slow. */
export function isPlayNormal({ visit, slowPlayScore }: DelayFinding): boolean {
  if (slowPlayScore === null || visit.step.group.isInCart) return false;
  return slowPlayScore < MAX_NORMAL_PLAY_SCORE;
}

function hasLostTouch(excessMinutes: number, score: number | null, visitIndex: number): boolean {
  if (excessMinutes >= LOST_TOUCH.conclusiveMinutes) return true;
  if (score === null || excessMinutes < LOST_TOUCH.minMinutes) return false;
  const headStartMinutes = visitIndex < HEAD_START.holeCount ? HEAD_START.minutes : 0;
  const totalMinutes = excessMinutes + LOST_TOUCH.minutesPerScore * score + headStartMinutes;
  return totalMinutes >= LOST_TOUCH.minTotalMinutes;
}

function findEvidence(
  { visit, excessMinutes, slowPlayScore }: DelayFinding,
  visitIndex: number,
  previousType: FindingType | null,
): FindingType | null {
  const wasNamed = previousType !== null && previousType !== 'section';
  const isContinuing = wasNamed && excessMinutes >= MIN_CONTINUING_MINUTES;
  const isOutOfPosition = isContinuing || hasLostTouch(excessMinutes, slowPlayScore, visitIndex);
  if (visit.traffic.isFullyKnown && isOutOfPosition) return 'lost_touch';

  if (slowPlayScore === null || slowPlayScore < SLOW_PLAY.minScore) return null;
  const totalScore = slowPlayScore + SLOW_PLAY.scorePerMinute * excessMinutes;
  return isContinuing || totalScore >= SLOW_PLAY.minTotalScore ? 'slow_play' : null;
}

function isBehindSection(traffic: Traffic, excessMinutes: number, wasDelayed: boolean): boolean {
  const groupCount = Math.min(traffic.possibleGroupCount, SECTION.maxGroupCount);
  const minMinutes = SECTION.minMinutes - SECTION.minutesPerGroup * groupCount;
  return (
    !traffic.isFullyKnown && excessMinutes >= (wasDelayed ? MIN_CONTINUING_MINUTES : minMinutes)
  );
}

function calculateOwnDelayMinutes(visit: HoleVisit): number {
  if (!visit.isPlayed) return 0;
  const waitMinutes = calculateQueueWaitMinutes(visit);
  const gainMinutes = waitMinutes > 0 ? HIDDEN_GAIN_MINUTES : 0;
  const minutes = visit.elapsedMinutes - visit.holeLog.parTimeMin - waitMinutes - gainMinutes;
  return visit.exitMinute === null ? Math.max(0, minutes) : minutes;
}

/** One finding for each visit of a tracked flight. */
export function listDelayFindings(group: Group, norms: DelayNorms): DelayFinding[] {
  if (!group.isTracked) return [];
  const getResiduals = once(() => norms.getStageResiduals(group));
  const findings: DelayFinding[] = [];
  let ownDelayMinutes = 0;
  group.visits.forEach((visit, index) => {
    const previous = findings.at(-1);
    const previousType = previous?.type ?? null;
    const excessMinutes = calculateExcessMinutes(visit, previous, norms.playing);
    ownDelayMinutes += calculateOwnDelayMinutes(visit);

    // No flight is named that would not be `behind` without its waiting.
    const canBeNamed =
      excessMinutes >= MIN_EXAMINED_MINUTES && ownDelayMinutes > MAX_WARNING_DELTA_MINUTES;
    const isSection = isBehindSection(visit.traffic, excessMinutes, previousType !== null);
    const slowPlayScore =
      canBeNamed || isSection
        ? calculateSlowPlayScore(getResiduals(), visit.exitMinute === null ? index : index + 1)
        : null;
    const onsetIndex = previous?.excessMinutes ? previous.onsetIndex : index;
    const finding: DelayFinding = { visit, excessMinutes, onsetIndex, slowPlayScore, type: null };
    const evidence = canBeNamed ? findEvidence(finding, index, previousType) : null;
    finding.type = evidence ?? (isSection ? 'section' : null);
    findings.push(finding);
  });
  return findings;
}
