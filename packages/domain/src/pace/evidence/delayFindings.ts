import { once } from 'es-toolkit';

import { MAX_WARNING_DELTA_MINUTES } from '../delta.ts';
import { calculateExcessMinutes, calculateSlackMinutes } from './excessTime.ts';
import { hasSectionEvidence } from './sectionEvidence.ts';
import type { Group, HoleVisit } from '../traffic/groups.ts';
import type { PlayingNorms } from '../traffic/playingNorms.ts';
import { calculateSlowFlightLogOdds, collectFlightEvidence } from './slowFlightOdds.ts';
import { calculateSlowPlayScore } from './stageEvidence.ts';
import type { StageResidualsGetter } from './stageNorms.ts';
import { calculateQueueWaitMinutes } from '../traffic/traffic.ts';

// The thresholds trade early detection against wrong accusations. docs/pace.md has the results.

/** A flight that loses no time is not examined, however it spends it. */
const MIN_EXAMINED_MINUTES = 0.5;
/** One hole proves nothing. */
const MIN_EXAMINED_HOLE_COUNT = 2;
/** Directly behind a tracked flight, this excess is evidence by itself. */
const CONCLUSIVE_MINUTES = 6;
/** With a smaller excess, the stage times were the evidence. */
const MIN_LOST_TOUCH_MINUTES = 2;
/** A finding lasts until both the excess and the odds are below these, so that it does not flicker. */
const MIN_CONTINUING = { excessMinutes: 3, logOdds: -2 };
/** Normal play is then twice as likely as slow play. */
const MAX_NORMAL_PLAY_SCORE = -0.7;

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
  /** Those of a slow flight, from the completed holes. -Infinity when it was not examined. */
  logOdds: number;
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

function hasLostTouch({ visit, excessMinutes }: DelayFinding): boolean {
  return visit.traffic.isFullyKnown && excessMinutes >= MIN_LOST_TOUCH_MINUTES;
}

/** Other lost time can be waiting, so it names no flight without slow stage times. */
function canBeNamed(finding: DelayFinding): boolean {
  return hasLostTouch(finding) || (finding.slowPlayScore ?? 0) > 0;
}

function findEvidence(
  finding: DelayFinding,
  isBehindByItself: boolean,
  wasNamed: boolean,
): FindingType | null {
  if (!canBeNamed(finding)) return null;
  const { visit, excessMinutes, logOdds } = finding;
  const isConclusive = visit.traffic.isFullyKnown && excessMinutes >= CONCLUSIVE_MINUTES;
  const isContinuing = wasNamed && excessMinutes >= MIN_CONTINUING.excessMinutes;
  const isNamed =
    logOdds >= (wasNamed ? MIN_CONTINUING.logOdds : 0) ||
    (isBehindByItself && (isConclusive || isContinuing));
  if (!isNamed) return null;
  return hasLostTouch(finding) ? 'lost_touch' : 'slow_play';
}

function isBehindSection(
  { visit, excessMinutes }: DelayFinding,
  endIndex: number,
  wasSection: boolean,
  norms: PlayingNorms,
): boolean {
  const { isFullyKnown, possibleGroupCount } = visit.traffic;
  if (isFullyKnown || excessMinutes < MIN_CONTINUING.excessMinutes) return false;
  if (wasSection) return true;
  const visits = visit.step.group.visits.slice(0, endIndex);
  const slackMinutes = calculateSlackMinutes(visit, norms);
  return hasSectionEvidence({ visits, excessMinutes, slackMinutes, possibleGroupCount });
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
  const getEvidence = once(() =>
    collectFlightEvidence(group, norms.getStageResiduals(group), norms.playing),
  );
  const findings: DelayFinding[] = [];
  let ownDelayMinutes = 0;
  group.visits.forEach((visit, index) => {
    const previous = findings.at(-1);
    const previousType = previous?.type ?? null;
    const excessMinutes = calculateExcessMinutes(
      visit,
      previous?.excessMinutes ?? 0,
      norms.playing,
    );
    ownDelayMinutes += calculateOwnDelayMinutes(visit);
    const onsetIndex = previous?.excessMinutes ? previous.onsetIndex : index;
    const finding: DelayFinding = {
      visit,
      excessMinutes,
      onsetIndex,
      slowPlayScore: null,
      logOdds: -Infinity,
      type: null,
    };
    findings.push(finding);
    if (excessMinutes < MIN_EXAMINED_MINUTES) return;

    const isCompleted = visit.exitMinute !== null;
    const endIndex = isCompleted ? index + 1 : index;
    if (isBehindSection(finding, index + 1, previousType === 'section', norms.playing))
      finding.type = 'section';
    else if (ownDelayMinutes <= 0) return;
    finding.slowPlayScore = calculateSlowPlayScore(getEvidence().stages, endIndex);
    if (!isCompleted) {
      finding.logOdds = previous?.logOdds ?? -Infinity;
    } else if (endIndex >= MIN_EXAMINED_HOLE_COUNT && canBeNamed(finding)) {
      const input = { visit, endIndex, excessMinutes, ownDelayMinutes };
      finding.logOdds = calculateSlowFlightLogOdds(getEvidence(), input);
    }
    const wasNamed = previousType !== null && previousType !== 'section';
    finding.type =
      findEvidence(finding, ownDelayMinutes > MAX_WARNING_DELTA_MINUTES, wasNamed) ?? finding.type;
  });
  return findings;
}
