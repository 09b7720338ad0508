import { listHolesInPlayingOrder, type Timestamp } from '@fairpace/domain';
import { randomNormal } from 'd3-random';
import { minBy } from 'es-toolkit';

import { playHole } from './playHole.ts';
import { createRandomSource, type RandomSource } from './random.ts';
import type {
  FlightStart,
  PlayedStage,
  SimulatedFlight,
  SimulationHole,
  StageFactors,
} from './types.ts';

const PACE_FACTOR_DEVIATION = 0.04;
const TWO_BALL_SHOT_FACTOR = 0.6;
/** A cart is fast between shots, but its players walk from it to their balls and back. */
const CART_FACTORS: StageFactors = { shots: 1.5, moving: 0.45 };

interface DayOptions<CourseHole> {
  seed: number;
  /** Sorted by number. Every flight plays all of them. */
  holes: readonly CourseHole[];
  starts: readonly FlightStart[];
}

interface FlightState<CourseHole extends SimulationHole> {
  flight: SimulatedFlight<CourseHole>;
  paceFactor: number;
  random: RandomSource;
  remainingHoles: CourseHole[];
  teeArrivalAt: Timestamp;
  /** True until another flight has teed off on `playThroughHoleNumber` in front of this one. */
  isPlayThroughPending: boolean;
}

function getStageFactors(flight: SimulatedFlight): StageFactors {
  const { slowness, isTwoBall, usesCart, playedHoles } = flight;
  const factors = { shots: isTwoBall ? TWO_BALL_SHOT_FACTOR : 1, moving: 1 };
  if (usesCart) {
    factors.shots *= CART_FACTORS.shots;
    factors.moving *= CART_FACTORS.moving;
  }
  if (slowness && playedHoles.length >= slowness.fromHoleIndex) {
    factors.shots *= slowness.shots;
    factors.moving *= slowness.moving;
  }
  return factors;
}

function isYielding(state: FlightState<SimulationHole>): boolean {
  const { flight, remainingHoles, isPlayThroughPending } = state;
  return isPlayThroughPending && remainingHoles[0]?.number === flight.playThroughHoleNumber;
}

/** The first flight to reach a tee. One that yields plays only when no other flight is left. */
function findNextToTeeOff<State extends FlightState<SimulationHole>>(
  states: State[],
): State | undefined {
  const activeStates = states.filter((state) => state.remainingHoles.length > 0);
  const readyStates = activeStates.filter((state) => !isYielding(state));
  return minBy(readyStates, (state) => state.teeArrivalAt) ?? activeStates[0];
}

/**
 * Plays one day shot by shot, and returns the flights in the order of `starts`. The same options
 * give the same day. It uses none of the pace rules, so that it can measure them.
 */
export function simulateDay<CourseHole extends SimulationHole>({
  seed,
  holes,
  starts,
}: DayOptions<CourseHole>): SimulatedFlight<CourseHole>[] {
  const states = starts.map((start, index): FlightState<CourseHole> => {
    const random = createRandomSource('flight', seed, index);
    const drawnPaceFactor = randomNormal.source(random)(1, PACE_FACTOR_DEVIATION)();
    return {
      flight: { ...start, playedHoles: [] },
      paceFactor: start.paceFactor ?? drawnPaceFactor,
      random,
      remainingHoles: listHolesInPlayingOrder(holes, { ...start, holeCount: holes.length }),
      teeArrivalAt: start.teeTime,
      isPlayThroughPending: start.playThroughHoleNumber !== undefined,
    };
  });

  const lastStagesByHole = new Map<CourseHole, PlayedStage[]>();
  for (;;) {
    const state = findNextToTeeOff(states);
    const hole = state?.remainingHoles.shift();
    if (!state || !hole) return states.map(({ flight }) => flight);

    const stagesAhead = lastStagesByHole.get(hole) ?? [];
    const playedHole = playHole({
      ...state,
      hole,
      enteredAt: state.teeArrivalAt,
      stageFactors: getStageFactors(state.flight),
      stagesAhead,
    });
    lastStagesByHole.set(hole, playedHole.stages);
    state.flight.playedHoles.push(playedHole);
    state.teeArrivalAt = playedHole.leftAt;
    for (const otherState of states.filter(isYielding)) {
      if (otherState.remainingHoles[0] === hole) otherState.isPlayThroughPending = false;
    }
  }
}
