import { GUEST_NAME, type RoundTotals, type Timestamp } from '@fairpace/domain';

import type { PastRound } from '@/api/generated';
import { hasFlightStarted } from '@/components/activeFlight/hasFlightStarted';
import type { ActiveFlight } from '@/hooks/activeFlight/useActiveFlight';
import {
  formatFlightStart,
  formatHoleTitle,
  formatLocalDate,
  formatScoreToPar,
  getFirstName,
  joinDetails,
} from '@/utils';

const AFTERNOON_START_HOUR = 12;
const EVENING_START_HOUR = 18;
const FULL_ROUND_HOLE_COUNT = 18;

export function formatGreeting(displayName: string, hour: number): string {
  const salutation = displayName === GUEST_NAME ? '' : `, ${getFirstName(displayName)}`;
  if (hour < AFTERNOON_START_HOUR) return `Good morning${salutation}`;
  return `Good ${hour < EVENING_START_HOUR ? 'afternoon' : 'evening'}${salutation}`;
}

/** "Hole 7 of 18 · +4 after 6 · Flight K7M2QD". */
export function describeActiveFlight(
  { flight, course, progress, holes, currentHole }: ActiveFlight,
  { toPar, thru }: RoundTotals,
  now: Timestamp,
): string {
  const score = thru > 0 && `${formatScoreToPar(toPar)} after ${thru}`;
  const code = `Flight ${flight.code}`;
  if (progress.status === 'finished') return joinDetails(score, code);
  if (!hasFlightStarted(progress))
    return joinDetails(
      formatFlightStart({ ...flight, ...flight.plan, nines: course.nines }, now),
      code,
    );

  // "Hole 12 of 9" would be wrong for a flight that starts on another tee, and "Red 4 of 18" anywhere.
  const isNumbered = currentHole.label === String(currentHole.number);
  const holeTotal = isNumbered && flight.plan.startHole === 1 ? ` of ${holes.length}` : '';
  return joinDetails(`${formatHoleTitle(currentHole.label)}${holeTotal}`, score, code);
}

/** "Sun 6 June · Yellow tees", with the year when it is not `currentYear`. */
export function describePastRound(round: PastRound, currentYear: number): string {
  const { playDate, event, teeSetName } = round;
  return joinDetails(
    formatLocalDate(playDate, playDate.startsWith(String(currentYear)) ? 'medium' : 'withYear'),
    event?.name ?? (teeSetName && `${teeSetName} tees`),
  );
}

/** Null for a complete 18-hole card, and for a card without scores. */
export function describeScoredHoles({ thru, holeCount }: PastRound['totals']): string | null {
  if (thru === 0 || thru === FULL_ROUND_HOLE_COUNT) return null;
  return thru === holeCount ? `${holeCount} holes` : `${thru} of ${holeCount} holes`;
}
