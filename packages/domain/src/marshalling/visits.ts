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
