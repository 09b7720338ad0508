import { MS_PER_MINUTE, type Timestamp } from '@fairpace/domain';
import { randomLogNormal } from 'd3-random';
import { sumBy } from 'es-toolkit';

import type { RandomSource } from './random.ts';
import type { PlayedHole, PlayedStage, SimulationHole, StageFactors } from './types.ts';

interface StagePlan {
  progress: number;
  shotMinutes: number;
  /** The walk to the next stage, or from the green to the next tee. */
  walkMinutes: number;
}

const PAR_3_STAGES: StagePlan[] = [
  { progress: 0, shotMinutes: 2, walkMinutes: 2.5 },
  { progress: 1, shotMinutes: 4.2, walkMinutes: 1.7 },
];
const PAR_4_STAGES: StagePlan[] = [
  { progress: 0, shotMinutes: 2, walkMinutes: 3 },
  { progress: 0.6, shotMinutes: 1.8, walkMinutes: 1.8 },
  { progress: 1, shotMinutes: 3.2, walkMinutes: 1.7 },
];
const PAR_5_STAGES: StagePlan[] = [
  { progress: 0, shotMinutes: 2, walkMinutes: 2.8 },
  { progress: 0.45, shotMinutes: 1.6, walkMinutes: 2 },
  { progress: 0.78, shotMinutes: 1.6, walkMinutes: 1.5 },
  { progress: 1, shotMinutes: 3.2, walkMinutes: 1.7 },
];

/** Clubs set par times that an average flight on an empty course beats slightly. */
const PLAYING_SHARE_OF_PAR_TIME = 0.95;
const SHOT_TIME_LOG_DEVIATION = 0.2;
const WALK_TIME_LOG_DEVIATION = 0.1;
const LOST_BALL_PROBABILITY = 0.05;
const LOST_BALL_SEARCH_MS = 3 * MS_PER_MINUTE;

interface HoleOptions<CourseHole> {
  hole: CourseHole;
  enteredAt: Timestamp;
  paceFactor: number;
  stageFactors: StageFactors;
  /** The stages of the flight that teed off on this hole before. */
  stagesAhead: readonly PlayedStage[];
  random: RandomSource;
}

function getStagePlans(par: number): StagePlan[] {
  if (par === 3) return PAR_3_STAGES;
  return par === 4 ? PAR_4_STAGES : PAR_5_STAGES;
}

/** A flight plays from a stage only when the flight ahead has finished the next one. */
export function playHole<CourseHole extends SimulationHole>({
  hole,
  enteredAt,
  paceFactor,
  stageFactors,
  stagesAhead,
  random,
}: HoleOptions<CourseHole>): PlayedHole<CourseHole> {
  const plans = getStagePlans(hole.par);
  const holeMinutes = hole.parTimeMin * PLAYING_SHARE_OF_PAR_TIME + (hole.extraMinutes ?? 0);
  const planMinutes = sumBy(plans, (plan) => plan.shotMinutes + plan.walkMinutes);
  const msPerPlanMinute = (MS_PER_MINUTE * paceFactor * holeMinutes) / planMinutes;
  const drawDurationMs = (minutes: number, logDeviation: number): number =>
    Math.round(minutes * msPerPlanMinute * randomLogNormal.source(random)(0, logDeviation)());
  const searchMs = random() < LOST_BALL_PROBABILITY ? LOST_BALL_SEARCH_MS : 0;

  const stages: PlayedStage[] = [];
  let arrivedAt = enteredAt;
  for (const [index, { progress, shotMinutes, walkMinutes }] of plans.entries()) {
    const startedAt = Math.max(arrivedAt, stagesAhead[index + 1]?.endedAt ?? arrivedAt);
    const shotMs = drawDurationMs(shotMinutes * stageFactors.shots, SHOT_TIME_LOG_DEVIATION);
    const endedAt = startedAt + shotMs + (index === 1 ? searchMs : 0);
    stages.push({ progress, arrivedAt, startedAt, endedAt });
    arrivedAt =
      endedAt + drawDurationMs(walkMinutes * stageFactors.moving, WALK_TIME_LOG_DEVIATION);
  }

  const waitMs = sumBy(stages, (stage) => stage.startedAt - stage.arrivedAt);
  return { hole, enteredAt, leftAt: arrivedAt, trueWaitMinutes: waitMs / MS_PER_MINUTE, stages };
}
