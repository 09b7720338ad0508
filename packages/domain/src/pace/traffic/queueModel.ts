import { minBy } from 'es-toolkit';

const PAR_3_HEADWAY_MINUTES = 9;
const DEFAULT_HEADWAY_MINUTES = 7;

// The next two values are tuned on simulated days.

/** A hole's time ends at the next tee, so the hole is free for this much of it. */
const WALK_TO_NEXT_TEE_MINUTES = 2.3;

/** Without it, the finish of a flight in a queue is too early. */
const HOLE_TIME_DEVIATION_MINUTES = 3;

export interface QueueHole {
  par: number;
  /** The usual time on the hole without waiting. */
  playingMinutes: number;
}

/** One hole of one flight's route. All times are minutes on a clock that the caller chooses. */
export interface QueueStep {
  physicalHoleId: string;
  playingMinutes: number;
  /** The minimum time between two flights leaving the hole. */
  headwayMinutes: number;
  /** A pause between this hole and the next. */
  breakMinutes: number;
}

export interface QueueFlight {
  /** When the flight enters, or entered, the first hole of `route`. */
  entryMinute: number;
  route: readonly QueueStep[];
}

interface QueueResult<Flight> {
  flight: Flight;
  finishMinute: number;
  /** One value for each step of the route. */
  waitMinutesByStep: number[];
}

interface QueueOptions {
  /** By physical hole, the last exit before the simulation starts. */
  previousExitMinutes?: ReadonlyMap<string, number>;
  /** How far a flight's time on a hole can deviate, relative to the flight ahead. */
  deviationMinutes?: number;
}

/** How long after the flight ahead a flight directly behind it can leave the same hole. */
export function getHeadwayMinutes(par: number): number {
  return par === 3 ? PAR_3_HEADWAY_MINUTES : DEFAULT_HEADWAY_MINUTES;
}

/**
 * A hole of par k holds k - 2 flights, so a slow hole needs more than the usual headway. No hole
 * needs more than its playing time.
 */
export function calculateHeadwayMinutes({ par, playingMinutes }: QueueHole): number {
  const capacityHeadwayMinutes = (playingMinutes - WALK_TO_NEXT_TEE_MINUTES) / (par - 2);
  return Math.min(playingMinutes, Math.max(getHeadwayMinutes(par), capacityHeadwayMinutes));
}

/**
 * The mean wait when `shortfallMinutes` deviates uniformly by up to `deviationMinutes`. A flight
 * that just keeps its headway loses time when the one ahead is slow, and gains none when it is fast.
 */
function calculateMeanWaitMinutes(shortfallMinutes: number, deviationMinutes: number): number {
  if (Math.abs(shortfallMinutes) >= deviationMinutes) return Math.max(0, shortfallMinutes);
  return (shortfallMinutes + deviationMinutes) ** 2 / (4 * deviationMinutes);
}

/**
 * Moves flights through their routes, first come, first served on each hole. A flight leaves a hole
 * at the latest of minute 0, its entry plus its playing time, and the previous exit plus the headway.
 */
export function simulateQueue<Flight extends QueueFlight>(
  flights: readonly Flight[],
  { previousExitMinutes, deviationMinutes = HOLE_TIME_DEVIATION_MINUTES }: QueueOptions = {},
): QueueResult<Flight>[] {
  const lastExitMinutes = new Map(previousExitMinutes);
  const states = flights.map((flight) => ({
    flight,
    minute: flight.entryMinute,
    waitMinutesByStep: new Array<number>(),
  }));

  let activeStates = states;
  for (;;) {
    const state = minBy(activeStates, ({ minute }) => minute);
    if (!state) break;
    const step = state.flight.route[state.waitMinutesByStep.length];
    if (!step) {
      activeStates = activeStates.filter((activeState) => activeState !== state);
      continue;
    }
    const unblockedExitMinute = Math.max(0, state.minute + step.playingMinutes);
    const previousExitMinute = lastExitMinutes.get(step.physicalHoleId) ?? -Infinity;
    const shortfallMinutes = previousExitMinute + step.headwayMinutes - unblockedExitMinute;
    const waitMinutes = calculateMeanWaitMinutes(shortfallMinutes, deviationMinutes);
    const exitMinute = unblockedExitMinute + waitMinutes;
    lastExitMinutes.set(step.physicalHoleId, exitMinute);
    state.waitMinutesByStep.push(waitMinutes);
    state.minute = exitMinute + step.breakMinutes;
  }

  return states.map(({ flight, minute, waitMinutesByStep }) => ({
    flight,
    finishMinute: minute,
    waitMinutesByStep,
  }));
}
