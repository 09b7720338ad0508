import { meanBy, range, sum } from 'es-toolkit';

import { calculateHeadwayMinutes, type QueueHole, simulateQueue } from '../traffic/queueModel.ts';

const MIN_PLANNED_INTERVAL_MINUTES = 7;
const MAX_PLANNED_INTERVAL_MINUTES = 14;
const TEE_SHEET_MINUTES = 8 * 60;

/** Tuned on simulated days. The mean of the pace factors is 1. */
const TYPICAL_VARIATION = { paceFactors: [1, 1.04, 0.985, 1.015, 0.96] };

interface PaceVariation {
  /** Consecutive flights repeat this sequence. */
  paceFactors: readonly number[];
  /** Default: that of `simulateQueue`. */
  deviationMinutes?: number;
}

export interface TeeIntervalPlan {
  teeIntervalMin: number;
  flightCount: number;
  /** The mean over the day's flights, waiting included. */
  roundMinutes: number;
  waitMinutes: number;
}

/** The round of each flight of a full tee sheet, in starting order. */
export function simulateTeeSheet(
  holes: readonly QueueHole[],
  teeIntervalMin: number,
  { paceFactors, deviationMinutes }: PaceVariation,
): { roundMinutes: number; waitMinutesByHole: number[] }[] {
  const getPaceFactor = (flightIndex: number): number =>
    paceFactors[flightIndex % paceFactors.length] ?? 1;
  const flights = range(Math.floor(TEE_SHEET_MINUTES / teeIntervalMin)).map((flightIndex) => {
    const paceFactor = getPaceFactor(flightIndex);
    // The slower of two consecutive flights sets the headway between them.
    const headwayFactor = Math.max(paceFactor, getPaceFactor(flightIndex - 1));
    const route = holes.map((hole, holeIndex) => ({
      physicalHoleId: String(holeIndex),
      playingMinutes: hole.playingMinutes * paceFactor,
      headwayMinutes: calculateHeadwayMinutes(hole) * headwayFactor,
      breakMinutes: 0,
    }));
    return { entryMinute: flightIndex * teeIntervalMin, route };
  });
  return simulateQueue(flights, { deviationMinutes }).map(
    ({ flight, finishMinute, waitMinutesByStep }) => ({
      roundMinutes: finishMinute - flight.entryMinute,
      waitMinutesByHole: waitMinutesByStep,
    }),
  );
}

/** Round time against flights per day, for eight hours of tee times at 7 to 14 minutes. */
export function planTeeIntervals(holes: readonly QueueHole[]): TeeIntervalPlan[] {
  const intervals = range(MIN_PLANNED_INTERVAL_MINUTES, MAX_PLANNED_INTERVAL_MINUTES + 1);
  return intervals.map((teeIntervalMin) => {
    const rounds = simulateTeeSheet(holes, teeIntervalMin, TYPICAL_VARIATION);
    return {
      teeIntervalMin,
      flightCount: rounds.length,
      roundMinutes: meanBy(rounds, (round) => round.roundMinutes),
      waitMinutes: meanBy(rounds, (round) => sum(round.waitMinutesByHole)),
    };
  });
}
