import * as z from 'zod';

import { calculateDeltaMinutes } from '../pace/delta.ts';
import type { HoleLog, Suspension } from '../progress/types.ts';
import type { Timestamp } from '../time.ts';

export const VISIT_OUTCOMES = [
  'friendly_word',
  'first_warning',
  'second_warning',
  'no_fault',
] as const;
export type VisitOutcome = (typeof VISIT_OUTCOMES)[number];

const MAX_VISIT_NOTE_LENGTH = 280;

export const visitNoteField = z
  .string()
  .trim()
  .max(MAX_VISIT_NOTE_LENGTH, `Use at most ${MAX_VISIT_NOTE_LENGTH} characters`);

/** The delta as it stood at the earlier instant `at`. */
export function calculatePastDeltaMinutes(
  holeLogs: readonly HoleLog[],
  suspensions: readonly Suspension[],
  at: Timestamp,
): number {
  const pastLogs = holeLogs
    .filter(({ enteredAt }) => enteredAt <= at)
    .map((holeLog) => ((holeLog.leftAt ?? at) > at ? { ...holeLog, leftAt: null } : holeLog));
  return calculateDeltaMinutes(pastLogs, suspensions, at);
}

/** A cause that is still named loses at least this much on a hole, whatever its average. */
const MIN_LOSS_MINUTES_PER_HOLE = 1;

export interface DelayOutlook {
  lostMinutes: number;
  playedHoleCount: number;
  /** After the current hole. */
  remainingHoleCount: number;
  blockedFlightCount: number;
}

/** The time that a visit can still save: the loss on the remaining holes, for the group and its queue. */
export function estimateSavableMinutes(outlook: DelayOutlook): number {
  const lossPerHole = outlook.lostMinutes / Math.max(1, outlook.playedHoleCount);
  return (
    Math.max(MIN_LOSS_MINUTES_PER_HOLE, lossPerHole) *
    outlook.remainingHoleCount *
    (1 + outlook.blockedFlightCount)
  );
}
