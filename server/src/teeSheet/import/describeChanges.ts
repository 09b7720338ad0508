import { isEqual, sortBy } from 'es-toolkit';

import { getUtcOffsetMinutes } from '../../courses/localTime.ts';
import type { BookingValues } from '../bookingEdits.service.ts';
import { createUnlistedPlayer } from '../describeGroup.ts';
import { hasStarted, type SheetFlight } from '../sheetLoader.ts';
import {
  type BookingChange,
  type BookingSummary,
  CHANGED_FIELDS,
} from './teeSheetImport.schemas.ts';

const FIELD_GETTERS: Record<(typeof CHANGED_FIELDS)[number], (values: BookingValues) => unknown> = {
  teeTime: ({ teeTime }) => teeTime,
  start: ({ course, startHole }) => [course.id, startHole],
  holeCount: ({ holeCount }) => holeCount,
  usesCarts: ({ usesCarts }) => usesCarts,
  players: ({ players }) => sortBy(players, ['name']),
};

export function getStoredValues(flight: SheetFlight): BookingValues {
  const { course, shotgunLabel, isBooking, bookedPlayers, cardNames } = flight;
  const players = isBooking ? bookedPlayers : cardNames.map(createUnlistedPlayer);
  return { ...flight.state.plan, course, shotgunLabel, players };
}

function summarizeValues(values: BookingValues): BookingSummary {
  const { course, teeTime, players } = values;
  return {
    ...values,
    courseId: course.id,
    utcOffsetMinutes: getUtcOffsetMinutes(teeTime, course.timeZone),
    playerNames: players.map(({ name }) => name),
  };
}

function findKeptReason(
  flight: SheetFlight,
  dayFlights: SheetFlight[],
): BookingChange['keptReason'] {
  if (flight.eventName !== null) return 'event';
  if (hasStarted(flight)) return 'started';
  const hasMerges = dayFlights.some(({ mergedIntoFlightId }) => mergedIntoFlightId === flight.id);
  return hasMerges || flight.mergedIntoFlightId ? 'merged' : undefined;
}

export function describeChange(
  values: BookingValues,
  flight: SheetFlight | undefined,
  dayFlights: SheetFlight[],
): BookingChange {
  const after = summarizeValues(values);
  if (!flight) return { type: 'added', changedFields: [], before: null, after };

  const stored = getStoredValues(flight);
  const changedFields = CHANGED_FIELDS.filter(
    (field) => !isEqual(FIELD_GETTERS[field](stored), FIELD_GETTERS[field](values)),
  );
  const change = { changedFields, before: summarizeValues(stored), after };
  const keptReason = findKeptReason(flight, dayFlights);
  if (keptReason && changedFields.length > 0)
    return { ...change, type: 'kept', keptReason, after: change.before };

  const isMoved = changedFields.includes('teeTime') || changedFields.includes('start');
  // A no-show stays one unless the file gives the group a new time.
  if (flight.removalReason === 'cancelled' || (flight.removalReason === 'no_show' && isMoved))
    return { ...change, type: 'restored' };
  if (isMoved) return { ...change, type: 'moved' };
  return { ...change, type: changedFields.length > 0 ? 'updated' : 'unchanged' };
}

export function describeMissingGroup(flight: SheetFlight, isCancelling: boolean): BookingChange {
  const summary = summarizeValues(getStoredValues(flight));
  const change = { changedFields: [], before: summary, after: summary };
  if (hasStarted(flight)) return { ...change, type: 'kept', keptReason: 'started' };
  if (flight.state.playerIds.length > 0)
    return { ...change, type: 'kept', keptReason: 'checked_in' };
  return isCancelling
    ? { ...change, type: 'cancelled' }
    : { ...change, type: 'kept', keptReason: 'not_listed' };
}
