import { clamp, meanBy, range, sum } from 'es-toolkit';

import { simulateQueue } from './queueModel.ts';
import type { PaceHole } from './types.ts';
import { getHeadwayMinutes } from './waiting.ts';

const MIN_PLANNED_INTERVAL_MINUTES = 7;
const MAX_PLANNED_INTERVAL_MINUTES = 14;
const TEE_SHEET_MINUTES = 8 * 60;

/** A hole's time ends at the next tee, so the hole is free for up to this much of it. */
const MAX_WALK_TO_NEXT_TEE_MINUTES = 1.5;

type PlannerHole = Pick<PaceHole, 'par' | 'playingMinutes'>;

export interface TeeIntervalPlan {
  teeIntervalMin: number;
  flightCount: number;
  /** The mean over the day's flights, waiting included. */
  roundMinutes: number;
  waitMinutes: number;
}

/**
 * A hole of par k holds k - 2 flights, so its headway is the time that one flight occupies it,
 * divided by k - 2. The walk leaves a range for that, within which the usual headway applies.
 */
function calculateCapacityHeadwayMinutes({ par, playingMinutes }: PlannerHole): number {
  const flightCapacity = par - 2;
  return clamp(
    getHeadwayMinutes(par),
    (playingMinutes - MAX_WALK_TO_NEXT_TEE_MINUTES) / flightCapacity,
    playingMinutes / flightCapacity,
  );
}

/** The round of each flight of a full tee sheet, in starting order. */
export function simulateTeeSheet(
  holes: readonly PlannerHole[],
  teeIntervalMin: number,
): { roundMinutes: number; waitMinutesByHole: number[] }[] {
  const route = holes.map(({ par, playingMinutes }, index) => ({
    physicalHoleNumber: index + 1,
    playingMinutes,
    headwayMinutes: calculateCapacityHeadwayMinutes({ par, playingMinutes }),
    breakMinutes: 0,
  }));
  const flights = range(Math.floor(TEE_SHEET_MINUTES / teeIntervalMin)).map((index) => ({
    entryMinute: index * teeIntervalMin,
    route,
  }));
  return simulateQueue(flights).map(({ flight, finishMinute, waitMinutesByStep }) => ({
    roundMinutes: finishMinute - flight.entryMinute,
    waitMinutesByHole: waitMinutesByStep,
  }));
}

/** Round time against flights per day, for eight hours of tee times at 7 to 14 minutes. */
export function planTeeIntervals(holes: readonly PlannerHole[]): TeeIntervalPlan[] {
  const intervals = range(MIN_PLANNED_INTERVAL_MINUTES, MAX_PLANNED_INTERVAL_MINUTES + 1);
  return intervals.map((teeIntervalMin) => {
    const rounds = simulateTeeSheet(holes, teeIntervalMin);
    return {
      teeIntervalMin,
      flightCount: rounds.length,
      roundMinutes: meanBy(rounds, (round) => round.roundMinutes),
      waitMinutes: meanBy(rounds, (round) => sum(round.waitMinutesByHole)),
    };
  });
}
