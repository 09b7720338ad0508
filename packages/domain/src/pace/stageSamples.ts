import type { StageTimes } from '../progress/stageTimes.ts';
import type { Group, HoleVisit } from './groups.ts';
import type { HoleHistory } from './types.ts';

export const MIN_MOVING_METERS = 50;
/** A shorter time means that the phone did not go to the green with the players. */
export const MIN_GREEN_SECONDS = 60;

/** A part of play in which nobody waits. Deviations are those of the value's logarithm. */
export interface StageMeasure {
  isForCarts: boolean;
  /** Higher is slower. */
  getValue: (stageTimes: StageTimes) => number | null;
  getHistoricalValue: (history: HoleHistory) => number | null;
  /** Keeps a day of two-balls from making a four-ball look slow. */
  minNorm: number;
  /** Between the holes of one flight. The day's own deviation applies when it is larger. */
  minHoleDeviation: number;
  /** Between flights that are not slow. */
  minFlightDeviation: number;
}

function getGreenValue(seconds: number | null): number | null {
  return seconds !== null && seconds >= MIN_GREEN_SECONDS ? seconds : null;
}

export const STAGE_MEASURES: readonly StageMeasure[] = [
  {
    isForCarts: false,
    getValue: ({ greenSeconds }) => getGreenValue(greenSeconds),
    getHistoricalValue: ({ greenSeconds }) => greenSeconds,
    minNorm: 180,
    minHoleDeviation: 0.15,
    minFlightDeviation: 0.05,
  },
  {
    isForCarts: false,
    getValue: ({ movingMeters, movingSeconds }) =>
      movingMeters >= MIN_MOVING_METERS ? movingSeconds / movingMeters : null,
    getHistoricalValue: ({ walkingSecondsPerMeter }) => walkingSecondsPerMeter,
    minNorm: 0,
    minHoleDeviation: 0.08,
    minFlightDeviation: 0.04,
  },
  {
    isForCarts: true,
    getValue: ({ greensideSeconds }) => getGreenValue(greensideSeconds),
    getHistoricalValue: () => null,
    minNorm: 180,
    minHoleDeviation: 0.18,
    minFlightDeviation: 0.08,
  },
];

export interface StageSample {
  visit: HoleVisit;
  logValue: number;
}

export function listStageSamples(group: Group, measure: StageMeasure): StageSample[] {
  if (!group.isTracked || group.isInCart !== measure.isForCarts) return [];
  return group.visits.flatMap((visit) => {
    const { stageTimes, isEstimated } = visit.holeLog;
    const value = stageTimes && !isEstimated ? measure.getValue(stageTimes) : null;
    return value === null ? [] : { visit, logValue: Math.log(value) };
  });
}
