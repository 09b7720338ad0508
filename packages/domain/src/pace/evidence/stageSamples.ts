import type { StageTimes } from '../../progress/stageTimes.ts';
import type { Group } from '../traffic/groups.ts';
import type { HoleHistory, PaceHole } from '../types.ts';

export const MIN_MOVING_METERS = 50;
/** A shorter time means that the phone did not go to the green with the players. */
export const MIN_GREEN_SECONDS = 60;
/** The error of a speed falls with the distance, until the flight's own variation dominates. */
const MOVING_WEIGHT = { unitMeters: 150, max: 1.3 };

/** A part of play in which nobody waits. Deviations are those of the value's logarithm. */
export interface StageMeasure {
  /** Higher is slower. */
  getValue: (stageTimes: StageTimes) => number | null;
  /** The precision of the value, as a multiple of a typical hole's. */
  getWeight: (stageTimes: StageTimes) => number;
  getHistoricalValue: (history: HoleHistory) => number | null;
  /** That of a four-ball on a course without a history. */
  defaultValue: number;
  /** Between courses, around `defaultValue`. */
  courseDeviation: number;
  /** Between the holes of one flight. The day's own deviation applies when it is larger. */
  minHoleDeviation: number;
  /** Between four-balls that are not slow. The day's own deviation applies when it is larger. */
  minFlightDeviation: number;
  /** Between flights of any size. It keeps a few two-balls from making a four-ball look slow. */
  fieldDeviation: number;
  /** Multiplies the measure's log-likelihood ratio. Fitted to simulated days. */
  evidenceWeight: number;
}

export interface StageMeasures {
  putting: StageMeasure;
  moving: StageMeasure;
}

function getGreenValue(seconds: number | null): number | null {
  return seconds !== null && seconds >= MIN_GREEN_SECONDS ? seconds : null;
}

function getSecondsPerMeter({ movingMeters, movingSeconds }: StageTimes): number | null {
  return movingMeters >= MIN_MOVING_METERS ? movingSeconds / movingMeters : null;
}

function getMovingWeight({ movingMeters }: StageTimes): number {
  return Math.min(MOVING_WEIGHT.max, movingMeters / MOVING_WEIGHT.unitMeters);
}

export const WALKER_MEASURES: StageMeasures = {
  putting: {
    getValue: ({ greenSeconds }) => getGreenValue(greenSeconds),
    getWeight: () => 1,
    getHistoricalValue: ({ greenSeconds }) => greenSeconds,
    defaultValue: 270,
    courseDeviation: 0.2,
    minHoleDeviation: 0.15,
    minFlightDeviation: 0.06,
    fieldDeviation: 0.15,
    evidenceWeight: 0.8,
  },
  moving: {
    getValue: getSecondsPerMeter,
    getWeight: getMovingWeight,
    getHistoricalValue: ({ walkingSecondsPerMeter }) => walkingSecondsPerMeter,
    defaultValue: 1 / 1.2,
    courseDeviation: 0.15,
    minHoleDeviation: 0.08,
    minFlightDeviation: 0.04,
    fieldDeviation: 0.06,
    evidenceWeight: 1.5,
  },
};

/** Weaker evidence: a cart's speed says little about its players, and no history is kept. */
export const CART_MEASURES: StageMeasures = {
  putting: {
    getValue: ({ greensideSeconds }) => getGreenValue(greensideSeconds),
    getWeight: () => 1,
    getHistoricalValue: () => null,
    defaultValue: 270,
    courseDeviation: 0.5,
    minHoleDeviation: 0.18,
    minFlightDeviation: 0.08,
    fieldDeviation: 0.15,
    evidenceWeight: 0.8,
  },
  moving: {
    getValue: getSecondsPerMeter,
    getWeight: getMovingWeight,
    getHistoricalValue: () => null,
    defaultValue: 1 / 3,
    courseDeviation: 0.25,
    minHoleDeviation: 0.12,
    minFlightDeviation: 0.05,
    fieldDeviation: 0.06,
    evidenceWeight: 0.3,
  },
};

export interface StageSample {
  visitIndex: number;
  hole: PaceHole;
  hasHistory: boolean;
  /** The logarithm of the value over the hole's historical value, or over the default. */
  logRatio: number;
  weight: number;
}

export function listStageSamples(group: Group, measure: StageMeasure): StageSample[] {
  const samples: StageSample[] = [];
  if (!group.isTracked) return samples;
  group.visits.forEach(({ holeLog: { stageTimes, isEstimated }, step: { hole } }, visitIndex) => {
    const value = stageTimes && !isEstimated ? measure.getValue(stageTimes) : null;
    if (!stageTimes || !value) return;
    const historicalValue = hole.history && measure.getHistoricalValue(hole.history);
    const logRatio = Math.log(value / (historicalValue || measure.defaultValue));
    const weight = measure.getWeight(stageTimes);
    samples.push({ visitIndex, hole, hasHistory: !!historicalValue, logRatio, weight });
  });
  return samples;
}
