import { clamp, meanBy, once, sumBy } from 'es-toolkit';

import type { Group } from './groups.ts';
import { calculateMedian, calculateUpperDeviation } from './quantiles.ts';
import {
  listStageSamples,
  STAGE_MEASURES,
  type StageMeasure,
  type StageMeasureName,
  type StageSample,
} from './stageSamples.ts';

// A stage time is the course's level, plus an effect of the hole, one of the flight, and noise.
// The level pools all holes, so a flight has a norm even on a hole that no other phone has played.

/** The number of today's flights that the prior of a hole's effect counts for. */
const HOLE_PRIOR_FLIGHT_COUNTS = { withHistory: 10, withoutHistory: 2 };
/** Between days on one course, around its history. */
const DAY_DEVIATION = 0.05;
/** With fewer flights, the day's deviations are unknown and taken to be above their minimums. */
const MIN_FLIGHTS_FOR_DEVIATIONS = 5;
const UNKNOWN_DEVIATION_FACTOR = 1.3;
const MIN_SAMPLES_PER_FLIGHT = 2;
/** A search for a ball counts no more than a very slow green. */
const MAX_RESIDUAL = 0.5;
/** The variance of a median, as a multiple of that of a mean. */
const MEDIAN_VARIANCE_RATIO = 1.5;

/** A flight's values of one measure, against the norm of the other flights. */
export interface StageResiduals {
  name: StageMeasureName;
  /** By visit index, the logarithm of the value over the norm. */
  values: (number | undefined)[];
  /** The variance that falls with the number of holes. */
  holeVariance: number;
  /** The variance that does not: that between ordinary flights, and that of the norm. */
  flightVariance: number;
}

interface FlightSamples {
  group: Group;
  samples: StageSample[];
  meanLogRatio: number;
}

function toFlightSamples(group: Group, samples: StageSample[]): FlightSamples {
  return { group, samples, meanLogRatio: meanBy(samples, ({ logRatio }) => logRatio) };
}

function clampResidual(residual: number): number {
  return clamp(residual, -MAX_RESIDUAL, MAX_RESIDUAL);
}

/** Takes from each sample the effect of its hole, as the other samples of that hole show it. */
function removeHoleEffects(flights: readonly FlightSamples[]): FlightSamples[] {
  const totalsByHole = new Map<string, { sum: number; count: number }>();
  for (const { samples, meanLogRatio } of flights) {
    for (const { hole, logRatio } of samples) {
      const totals = totalsByHole.get(hole.id) ?? { sum: 0, count: 0 };
      totals.sum += clampResidual(logRatio - meanLogRatio);
      totals.count += 1;
      totalsByHole.set(hole.id, totals);
    }
  }
  return flights.map(({ group, samples, meanLogRatio }) => {
    const adjustedSamples = samples.map(({ visitIndex, hole, hasHistory, logRatio }) => {
      const { sum = 0, count = 1 } = totalsByHole.get(hole.id) ?? {};
      const priorCount = HOLE_PRIOR_FLIGHT_COUNTS[hasHistory ? 'withHistory' : 'withoutHistory'];
      const effect = (sum - clampResidual(logRatio - meanLogRatio)) / (count - 1 + priorCount);
      return { visitIndex, hole, hasHistory, logRatio: logRatio - effect };
    });
    return toFlightSamples(group, adjustedSamples);
  });
}

function estimateVariances(
  flights: readonly FlightSamples[],
  { minHoleDeviation, minFlightDeviation }: StageMeasure,
): Pick<StageResiduals, 'holeVariance' | 'flightVariance'> {
  const squareSum = sumBy(flights, ({ samples, meanLogRatio }) =>
    sumBy(samples, ({ logRatio }) => clampResidual(logRatio - meanLogRatio) ** 2),
  );
  const observedHoleVariance = squareSum / sumBy(flights, ({ samples }) => samples.length - 1);
  const isKnown = flights.length >= MIN_FLIGHTS_FOR_DEVIATIONS;
  const factor = isKnown ? 1 : UNKNOWN_DEVIATION_FACTOR;
  const holeVariance = Math.max((minHoleDeviation * factor) ** 2, observedHoleVariance);
  // The means of flights also vary through the noise of their holes.
  const observedFlightVariance =
    calculateUpperDeviation(flights.map(({ meanLogRatio }) => meanLogRatio)) ** 2 -
    meanBy(flights, ({ samples }) => holeVariance / samples.length);
  return {
    holeVariance,
    flightVariance: Math.max(
      (minFlightDeviation * factor) ** 2,
      isKnown ? observedFlightVariance : 0,
    ),
  };
}

/** Weighs the median of `otherFlights` against the prior level of 0, by their variances. */
function estimateLevel(
  otherFlights: readonly FlightSamples[],
  priorVariance: number,
  flightVariance: number,
  holeVariance: number,
): { level: number; levelVariance: number } {
  if (otherFlights.length === 0) return { level: 0, levelVariance: priorVariance };
  const precision =
    sumBy(otherFlights, ({ samples }) => 1 / (flightVariance + holeVariance / samples.length)) /
    MEDIAN_VARIANCE_RATIO;
  const levelVariance = 1 / (precision + 1 / priorVariance);
  const median = calculateMedian(otherFlights.map(({ meanLogRatio }) => meanLogRatio));
  return { level: median * precision * levelVariance, levelVariance };
}

/** Returns the residuals of a group, or null when it has too few stage times of `measure`. */
function fitMeasure(
  groups: readonly Group[],
  measure: StageMeasure,
): (group: Group) => StageResiduals | null {
  const flights = removeHoleEffects(
    groups
      .map((group) => toFlightSamples(group, listStageSamples(group, measure)))
      .filter(({ samples }) => samples.length >= MIN_SAMPLES_PER_FLIGHT),
  );
  const { holeVariance, flightVariance } = estimateVariances(flights, measure);
  return (group) => {
    const samples = flights.find((flight) => flight.group === group)?.samples;
    if (!samples) return null;
    const hasHistory = samples.every((sample) => sample.hasHistory);
    const { level, levelVariance } = estimateLevel(
      flights.filter((flight) => flight.group !== group),
      (hasHistory ? DAY_DEVIATION : measure.courseDeviation) ** 2,
      Math.max(flightVariance, measure.fieldDeviation ** 2),
      holeVariance,
    );
    const values: StageResiduals['values'] = [];
    for (const { visitIndex, logRatio } of samples)
      values[visitIndex] = clampResidual(logRatio - level);
    return {
      name: measure.name,
      values,
      holeVariance,
      flightVariance: flightVariance + levelVariance,
    };
  };
}

/** Returns a group's residuals for each measure that it has stage times of. */
export type StageResidualsGetter = (group: Group) => StageResiduals[];

export function fitStageNorms(groups: readonly Group[]): StageResidualsGetter {
  // A measure is fitted on first use, because most flights lose no time and are never examined.
  const fits = STAGE_MEASURES.map((measure) => ({
    isForCarts: measure.isForCarts,
    getFit: once(() => fitMeasure(groups, measure)),
  }));
  return (group) =>
    fits
      .filter(({ isForCarts }) => isForCarts === group.isInCart)
      .flatMap(({ getFit }) => getFit()(group) ?? []);
}
