import { type Hole, listHolesInPlayingOrder } from '../course/index.ts';
import type { FlightContext, FlightProgress } from './types.ts';

/** Every rule asks for the playing order, for every fix. */
const plannedHolesByContext = new WeakMap<FlightContext, readonly Hole[]>();

export function listPlannedHoles(context: FlightContext): readonly Hole[] {
  const holes =
    plannedHolesByContext.get(context) ?? listHolesInPlayingOrder(context.holes, context.plan);
  plannedHolesByContext.set(context, holes);
  return holes;
}

/** The current hole's index in the playing order, or -1 before the start. */
export function getCurrentIndex({ holeLogs }: FlightProgress): number {
  return holeLogs.length - 1;
}

/** The hole `offset` holes after the current one in the playing order. */
export function findHole(
  progress: FlightProgress,
  context: FlightContext,
  offset = 0,
): Hole | undefined {
  return listPlannedHoles(context)[getCurrentIndex(progress) + offset];
}
