import { MS_PER_MINUTE } from '@fairpace/domain';

import type {
  EventFlightRequest,
  Participant,
  StartSheet,
  StartSheetFlight,
} from '@/api/generated';
import { toLocalTime } from '@/utils';

const DEFAULT_FIRST_LOCAL_TIME = '08:00';
export const SHOTGUN_LETTERS = ['A', 'B'] as const;

export function listParticipants({ flights, unassignedParticipants }: StartSheet): Participant[] {
  return [...flights.flatMap(({ participants }) => participants), ...unassignedParticipants];
}

export function isInPlay({ hasStarted, participants }: StartSheetFlight): boolean {
  return hasStarted || participants.some(({ hasScores }) => hasScores);
}

export function getFirstLocalTime({ flights: [firstFlight] }: StartSheet): string {
  return firstFlight
    ? toLocalTime(firstFlight.teeTime, firstFlight.utcOffsetMinutes)
    : DEFAULT_FIRST_LOCAL_TIME;
}

export function getFlightValues({
  teeTime,
  utcOffsetMinutes,
  startHole,
  shotgunLabel,
}: StartSheetFlight): EventFlightRequest {
  return {
    localTime: toLocalTime(teeTime, utcOffsetMinutes),
    startHole,
    shotgunLetter: SHOTGUN_LETTERS.find((letter) => shotgunLabel?.endsWith(letter)) ?? null,
  };
}

/** A new flight starts on the first tee, one interval after the last flight. */
export function getNewFlightValues(
  { flights, utcOffsetMinutes }: StartSheet,
  intervalMinutes: number,
): EventFlightRequest {
  const nextTeeTimes = flights.map(({ teeTime }) => teeTime + intervalMinutes * MS_PER_MINUTE);
  const localTime =
    flights.length > 0
      ? toLocalTime(Math.max(...nextTeeTimes), utcOffsetMinutes)
      : DEFAULT_FIRST_LOCAL_TIME;
  return { localTime, startHole: 1, shotgunLetter: null };
}
