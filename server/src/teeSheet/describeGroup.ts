import {
  type BookingPlayer,
  getClearance,
  GUEST_NAME,
  listFlightHoles,
  listHolesInPlayingOrder,
  type Timestamp,
} from '@fairpace/domain';
import { pick, sumBy } from 'es-toolkit';

import { getUtcOffsetMinutes } from '../courses/localTime.ts';
import type { SheetFlight } from './sheetLoader.ts';
import type { TeeSheetGroup } from './teeSheet.schemas.ts';

export function createUnlistedPlayer(name = GUEST_NAME): BookingPlayer {
  return { name, email: null, handicap: null };
}

export function getTeeId(course: SheetFlight['course'], startHole: number): string {
  return course.holes[startHole - 1]?.id ?? course.id;
}

/** Guests stand in for the players whom the group's size includes but nobody has named. */
function listPlayers(flight: SheetFlight, mergedFlights: SheetFlight[]): BookingPlayer[] {
  const bookedPlayers = [flight, ...mergedFlights].flatMap(({ bookedPlayers: players }) => players);
  const hasBookedNames = bookedPlayers.some(({ name }) => name !== GUEST_NAME);
  const players = hasBookedNames ? bookedPlayers : flight.cardNames.map(createUnlistedPlayer);
  const length = (flight.groupSize ?? 0) - players.length;
  return [...players, ...Array.from({ length }, () => createUnlistedPlayer())];
}

export function describeGroup(
  flight: SheetFlight,
  mergedFlights: SheetFlight[],
  now: Timestamp,
): TeeSheetGroup {
  const { course, state, removalReason } = flight;
  const { plan, progress } = state;
  const holes = listHolesInPlayingOrder(listFlightHoles(course, plan, state.playDate), plan);
  const isOnTee = progress.status === 'playing' && progress.detector.provisionalStart === 'tee';
  return {
    courseId: course.id,
    utcOffsetMinutes: getUtcOffsetMinutes(plan.teeTime, course.timeZone),
    teeId: getTeeId(course, plan.startHole),
    players: listPlayers(flight, mergedFlights),
    mergedFlightIds: mergedFlights.map(({ id }) => id),
    parTimeMinutes: sumBy(holes, ({ parTimeMin }) => parTimeMin),
    absence: removalReason === 'no_show' || removalReason === 'cancelled' ? removalReason : null,
    isCheckedIn: state.playerIds.length > 0,
    isTracked: progress.placement === 'gps',
    isOnTee,
    teedOffAt: isOnTee ? null : (progress.holeLogs[0]?.enteredAt ?? progress.finishedAt),
    clearance: holes[0]
      ? getClearance(progress, holes[0], plan.teeSetId, now)
      : { status: 'unknown', distanceMeters: null },
    ...pick(flight, ['id', 'code', 'shotgunLabel', 'eventName']),
    ...pick(plan, ['teeTime', 'startHole', 'holeCount', 'usesCarts']),
  };
}
