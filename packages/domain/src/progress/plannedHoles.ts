import { type PlayingHole, listHolesInPlayingOrder } from '../course/index.ts';
import { memoizeLast } from './memoizeLast.ts';
import type { FlightContext, FlightProgress } from './types.ts';

export const listPlannedHoles = memoizeLast(
  ({ holes, plan }: FlightContext): readonly PlayingHole[] => listHolesInPlayingOrder(holes, plan),
);

/** The current hole's index in the playing order, or -1 before the start. */
export function getCurrentIndex({ holeLogs }: FlightProgress): number {
  return holeLogs.length - 1;
}

/** The hole of the last log, or the starting hole until the flight starts. */
export function getCurrentHoleNumber(
  holeLogs: readonly { holeNumber: number }[],
  startHole: number,
): number {
  return holeLogs.at(-1)?.holeNumber ?? startHole;
}

/** The hole `offset` holes after the current one in the playing order. */
export function findHole(
  progress: FlightProgress,
  context: FlightContext,
  offset = 0,
): PlayingHole | undefined {
  return listPlannedHoles(context)[getCurrentIndex(progress) + offset];
}
