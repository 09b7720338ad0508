import { minBy } from 'es-toolkit';

/** One hole of one flight's route. All times are minutes on a clock that the caller chooses. */
export interface QueueStep {
  physicalHoleNumber: number;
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
  previousExitMinutes?: ReadonlyMap<number, number>;
  /** How far a flight's time on a hole can deviate, relative to the flight ahead. */
  deviationMinutes?: number;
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
  { previousExitMinutes, deviationMinutes = 0 }: QueueOptions = {},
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
    const previousExitMinute = lastExitMinutes.get(step.physicalHoleNumber) ?? -Infinity;
    const shortfallMinutes = previousExitMinute + step.headwayMinutes - unblockedExitMinute;
    const waitMinutes = calculateMeanWaitMinutes(shortfallMinutes, deviationMinutes);
    const exitMinute = unblockedExitMinute + waitMinutes;
    lastExitMinutes.set(step.physicalHoleNumber, exitMinute);
    state.waitMinutesByStep.push(waitMinutes);
    state.minute = exitMinute + step.breakMinutes;
  }

  return states.map(({ minute, ...result }) => ({ ...result, finishMinute: minute }));
}
