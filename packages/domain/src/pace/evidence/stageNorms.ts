import { clamp, meanBy, once, partition, sumBy } from 'es-toolkit';

import type { Group } from '../traffic/groups.ts';
import { calculateMedian, calculateUpperDeviation } from '../quantiles.ts';
import { appendResidual, createResiduals, type Residuals } from './residuals.ts';
import {
  CART_MEASURES,
  listStageSamples,
  type StageMeasure,
  type StageMeasures,
  type StageSample,
  WALKER_MEASURES,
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

/** A flight's stage times against the norm of the other flights. Null with too few of them. */
export type StageResiduals = Record<keyof StageMeasures, Residuals | null>;

interface FlightSamples {
  group: Group;
  samples: StageSample[];
  meanLogRatio: number;
}

function calculateMeanLogRatio(samples: readonly StageSample[]): number {
  return sumBy(samples, ({ logRatio }) => logRatio) / samples.length;
}

function toFlightSamples(group: Group, samples: StageSample[]): FlightSamples {
  return { group, samples, meanLogRatio: calculateMeanLogRatio(samples) };
}

function clampResidual(residual: number): number {
  return clamp(residual, -MAX_RESIDUAL, MAX_RESIDUAL);
}

/** Takes from each sample the effect of its hole, as the other samples of that hole show it. */
function removeHoleEffects(flights: readonly FlightSamples[]): void {
  const totalsByHole = new Map<string, { sum: number; count: number }>();
  for (const { samples, meanLogRatio } of flights) {
    for (const { hole, logRatio } of samples) {
      const totals = totalsByHole.get(hole.id) ?? { sum: 0, count: 0 };
      totals.sum += clampResidual(logRatio - meanLogRatio);
      totals.count += 1;
      totalsByHole.set(hole.id, totals);
    }
  }
  for (const flight of flights) {
    for (const sample of flight.samples) {
      const { hole, hasHistory, logRatio } = sample;
      const { sum = 0, count = 1 } = totalsByHole.get(hole.id) ?? {};
      const priorCount = HOLE_PRIOR_FLIGHT_COUNTS[hasHistory ? 'withHistory' : 'withoutHistory'];
      const otherSum = sum - clampResidual(logRatio - flight.meanLogRatio);
      sample.logRatio -= otherSum / (count - 1 + priorCount);
    }
    flight.meanLogRatio = calculateMeanLogRatio(flight.samples);
  }
}

function estimateVariances(
  flights: readonly FlightSamples[],
  { minHoleDeviation, minFlightDeviation }: StageMeasure,
): Pick<Residuals, 'holeVariance' | 'flightVariance'> {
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
): (group: Group) => Residuals | null {
  const flights = groups
    .map((group) => toFlightSamples(group, listStageSamples(group, measure)))
    .filter(({ samples }) => samples.length >= MIN_SAMPLES_PER_FLIGHT);
  removeHoleEffects(flights);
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
    const { evidenceWeight } = measure;
    const residuals = createResiduals(
      holeVariance / evidenceWeight,
      (flightVariance + levelVariance) / evidenceWeight,
    );
    let sampleIndex = 0;
    group.visits.forEach((_visit, visitIndex) => {
      const sample = samples[sampleIndex];
      if (sample?.visitIndex !== visitIndex) return appendResidual(residuals, 0, 0);
      appendResidual(residuals, clampResidual(sample.logRatio - level), sample.weight);
      sampleIndex += 1;
    });
    return residuals;
  };
}

export type StageResidualsGetter = (group: Group) => StageResiduals;

function fitMeasures(groups: readonly Group[], measures: StageMeasures): StageResidualsGetter {
  const getPutting = fitMeasure(groups, measures.putting);
  const getMoving = fitMeasure(groups, measures.moving);
  return (group) => ({ putting: getPutting(group), moving: getMoving(group) });
}

/** Compares carts with carts, and walkers with walkers. */
export function fitStageNorms(groups: readonly Group[]): StageResidualsGetter {
  // The measures are fitted on first use, because no flight may need to be examined.
  const [carts, walkers] = partition(groups, ({ isInCart }) => isInCart);
  const getCartFit = once(() => fitMeasures(carts, CART_MEASURES));
  const getWalkerFit = once(() => fitMeasures(walkers, WALKER_MEASURES));
  return (group) => (group.isInCart ? getCartFit() : getWalkerFit())(group);
}
