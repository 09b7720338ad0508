import { clamp, groupBy, mapValues, mean, meanBy, median, sumBy } from 'es-toolkit';

import type { Group, HoleVisit } from './groups.ts';
import { calculateMedianWithPrior, calculateUpperDeviation } from './quantiles.ts';
import {
  listStageSamples,
  STAGE_MEASURES,
  type StageMeasure,
  type StageSample,
} from './stageSamples.ts';

/** The number of today's flights that a hole's history counts for. */
const HISTORY_FLIGHT_COUNT = 5;
/** With fewer flights, the day's deviations are unknown and taken to be above their minimums. */
const MIN_FLIGHTS_FOR_DEVIATIONS = 5;
const UNKNOWN_DEVIATION_FACTOR = 1.3;
const MIN_HOLES_PER_FLIGHT = 3;
/** One hole proves nothing, and a search for a ball counts no more than a very slow green. */
const MIN_SAMPLE_COUNT = 2;
const MAX_RESIDUAL = 0.5;
/** The variance of a median, as a multiple of that of a mean. */
const MEDIAN_VARIANCE_RATIO = 1.5;

/** Today's values of one measure. */
export interface StageNorm {
  measure: StageMeasure;
  samplesByHole: Partial<Record<string, StageSample[]>>;
  holeDeviation: number;
  flightDeviation: number;
}

function calculateStageNorm(groups: readonly Group[], measure: StageMeasure): StageNorm {
  const samplesByFlight = groups.map((group) => listStageSamples(group, measure));
  const getHoleId = ({ visit }: StageSample): string => visit.step.hole.id;
  const samplesByHole = groupBy(samplesByFlight.flat(), getHoleId);
  const mediansByHole = mapValues(samplesByHole, (samples) =>
    median(samples.map(({ logValue }) => logValue)),
  );
  const residualsByFlight = samplesByFlight
    .filter((samples) => samples.length >= MIN_HOLES_PER_FLIGHT)
    .map((samples) =>
      samples.map((sample) => sample.logValue - (mediansByHole[getHoleId(sample)] ?? 0)),
    );
  if (residualsByFlight.length < MIN_FLIGHTS_FOR_DEVIATIONS) {
    return {
      measure,
      samplesByHole,
      holeDeviation: measure.minHoleDeviation * UNKNOWN_DEVIATION_FACTOR,
      flightDeviation: measure.minFlightDeviation * UNKNOWN_DEVIATION_FACTOR,
    };
  }

  const holeResiduals = residualsByFlight.flatMap((residuals) => {
    const flightMean = mean(residuals);
    return residuals.map((residual) => residual - flightMean);
  });
  const holeDeviation = Math.max(measure.minHoleDeviation, calculateUpperDeviation(holeResiduals));
  // The means of flights also vary through the noise of their holes.
  const flightVariance =
    calculateUpperDeviation(residualsByFlight.map(mean)) ** 2 -
    meanBy(residualsByFlight, ({ length }) => holeDeviation ** 2 / length);
  const flightDeviation = Math.sqrt(Math.max(measure.minFlightDeviation ** 2, flightVariance));
  return { measure, samplesByHole, holeDeviation, flightDeviation };
}

export function calculateStageNorms(groups: readonly Group[]): StageNorm[] {
  return STAGE_MEASURES.map((measure) => calculateStageNorm(groups, measure));
}

interface Residual {
  /** The logarithm of the flight's value over the norm of the other flights on the hole. */
  value: number;
  normFlightCount: number;
}

function calculateResidual(visit: HoleVisit, norm: StageNorm): Residual | null {
  const { hole, group } = visit.step;
  const samples = norm.samplesByHole[hole.id] ?? [];
  const ownSample = samples.find((sample) => sample.visit === visit);
  if (!ownSample) return null;

  const otherValues = samples
    .filter((sample) => sample.visit.step.group !== group)
    .map(({ logValue }) => logValue);
  const historicalValue = hole.history && norm.measure.getHistoricalValue(hole.history);
  const historyWeight = historicalValue ? HISTORY_FLIGHT_COUNT : 0;
  const normFlightCount = otherValues.length + historyWeight;
  if (normFlightCount === 0) return null;

  const logNorm = Math.max(
    calculateMedianWithPrior(otherValues, Math.log(historicalValue ?? 1), historyWeight),
    Math.log(norm.measure.minNorm),
  );
  const value = clamp(ownSample.logValue - logNorm, -MAX_RESIDUAL, MAX_RESIDUAL);
  return { value, normFlightCount };
}

function calculateMeasureScore(visits: readonly HoleVisit[], norm: StageNorm): number | null {
  const residuals = visits.flatMap((visit) => calculateResidual(visit, norm) ?? []);
  if (residuals.length < MIN_SAMPLE_COUNT) return null;
  const normVarianceRatio = meanBy(
    residuals,
    ({ normFlightCount }) => MEDIAN_VARIANCE_RATIO / normFlightCount,
  );
  const variance =
    (norm.holeDeviation ** 2 / residuals.length + norm.flightDeviation ** 2) *
    (1 + normVarianceRatio);
  return meanBy(residuals, ({ value }) => value) / Math.sqrt(variance);
}

/**
 * By how many standard deviations a flight was slower than the norm on `visits`, on greens, in
 * walking or in both. 0 when it was slower in neither, and null without enough stage times.
 */
export function calculateSlowPlayScore(
  visits: readonly HoleVisit[],
  norms: readonly StageNorm[],
): number | null {
  const scores = norms.flatMap((norm) => calculateMeasureScore(visits, norm) ?? []);
  if (scores.length === 0) return null;
  return Math.sqrt(sumBy(scores, (score) => Math.max(0, score) ** 2));
}
