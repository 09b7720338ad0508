import type { StageTimes } from '../progress/stageTimes.ts';
import type { Group } from './groups.ts';
import type { HoleHistory, PaceHole } from './types.ts';

export const MIN_MOVING_METERS = 50;
/** A shorter time means that the phone did not go to the green with the players. */
export const MIN_GREEN_SECONDS = 60;

export type StageMeasureName = 'green' | 'walking' | 'greenside';

/** A part of play in which nobody waits. Deviations are those of the value's logarithm. */
export interface StageMeasure {
  name: StageMeasureName;
  isForCarts: boolean;
  /** Higher is slower. */
  getValue: (stageTimes: StageTimes) => number | null;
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
}

function getGreenValue(seconds: number | null): number | null {
  return seconds !== null && seconds >= MIN_GREEN_SECONDS ? seconds : null;
}

export const STAGE_MEASURES: readonly StageMeasure[] = [
  {
    name: 'green',
    isForCarts: false,
    getValue: ({ greenSeconds }) => getGreenValue(greenSeconds),
    getHistoricalValue: ({ greenSeconds }) => greenSeconds,
    defaultValue: 270,
    courseDeviation: 0.2,
    minHoleDeviation: 0.15,
    minFlightDeviation: 0.06,
    fieldDeviation: 0.15,
  },
  {
    name: 'walking',
    isForCarts: false,
    getValue: ({ movingMeters, movingSeconds }) =>
      movingMeters >= MIN_MOVING_METERS ? movingSeconds / movingMeters : null,
    getHistoricalValue: ({ walkingSecondsPerMeter }) => walkingSecondsPerMeter,
    defaultValue: 1 / 1.2,
    courseDeviation: 0.15,
    minHoleDeviation: 0.08,
    minFlightDeviation: 0.04,
    fieldDeviation: 0.06,
  },
  {
    name: 'greenside',
    isForCarts: true,
    getValue: ({ greensideSeconds }) => getGreenValue(greensideSeconds),
    getHistoricalValue: () => null,
    defaultValue: 270,
    courseDeviation: 0.5,
    minHoleDeviation: 0.18,
    minFlightDeviation: 0.08,
    fieldDeviation: 0.15,
  },
];

export interface StageSample {
  visitIndex: number;
  hole: PaceHole;
  hasHistory: boolean;
  /** The logarithm of the value over the hole's historical value, or over the default. */
  logRatio: number;
}

export function listStageSamples(group: Group, measure: StageMeasure): StageSample[] {
  const samples: StageSample[] = [];
  if (!group.isTracked || group.isInCart !== measure.isForCarts) return samples;
  group.visits.forEach(({ holeLog: { stageTimes, isEstimated }, step: { hole } }, visitIndex) => {
    const value = stageTimes && !isEstimated ? measure.getValue(stageTimes) : null;
    if (!value) return;
    const historicalValue = hole.history && measure.getHistoricalValue(hole.history);
    const logRatio = Math.log(value / (historicalValue || measure.defaultValue));
    samples.push({ visitIndex, hole, hasHistory: !!historicalValue, logRatio });
  });
  return samples;
}
