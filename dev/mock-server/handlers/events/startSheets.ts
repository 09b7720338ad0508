import type * as Api from '@/api/generated';
import { toTimestamp } from '@/utils';

import { createHandler } from '../../createHandler';
import { defineRecords } from '../../records';
import { createMockEvent } from './events';
import { participantRecords, updateMockParticipant } from './participants';

type StoredFlight = Omit<Api.StartSheetFlight, 'participants'>;

interface StartSheetRecords {
  flights: StoredFlight[];
  closedHoleNumbers: number[];
  drawRequests: Api.DrawRequest[];
}

export const startSheetRecords = defineRecords<StartSheetRecords>(() => ({
  flights: [],
  closedHoleNumbers: [],
  drawRequests: [],
}));

export function addMockEventFlight(
  localTime: string,
  overrides: Partial<StoredFlight> = {},
): StoredFlight {
  const flightNumber = startSheetRecords.flights.length + 1;
  const flight = {
    id: `flight-${flightNumber}`,
    code: `FKT4W${flightNumber + 1}`,
    teeTime: toTimestamp(createMockEvent().date, localTime, 0),
    utcOffsetMinutes: 0,
    startHole: 1,
    shotgunLabel: null,
    hasStarted: false,
    ...overrides,
  };
  startSheetRecords.flights.push(flight);
  return flight;
}

function deleteFlight(flightId: string): void {
  startSheetRecords.flights = startSheetRecords.flights.filter(({ id }) => id !== flightId);
}

function getStartSheet(): Api.StartSheet {
  const listPlayers = (id: string | null): Api.Participant[] =>
    participantRecords.participants.filter(({ flightId }) => flightId === id);
  return {
    flights: startSheetRecords.flights.map((flight) => ({
      ...flight,
      participants: listPlayers(flight.id),
    })),
    closedHoleNumbers: startSheetRecords.closedHoleNumbers,
    unassignedParticipants: listPlayers(null),
    utcOffsetMinutes: 0,
  };
}

export const startSheetHandlers = [
  createHandler<Api.GetStartSheetData, Api.GetStartSheetResponse>(
    'get',
    '/events/{eventId}/flights',
    getStartSheet,
  ),
  createHandler<Api.SetEventHoleClosureData, Api.SetEventHoleClosureResponse>(
    'post',
    '/events/{eventId}/hole-closures',
    ({ body: { holeNumber, isClosed } }) => {
      const otherNumbers = startSheetRecords.closedHoleNumbers.filter(
        (number) => number !== holeNumber,
      );
      startSheetRecords.closedHoleNumbers = isClosed ? [...otherNumbers, holeNumber] : otherNumbers;
      return getStartSheet();
    },
  ),
  createHandler<Api.DrawEventFlightsData, Api.DrawEventFlightsResponse>(
    'post',
    '/events/{eventId}/draw',
    ({ body }) => {
      startSheetRecords.drawRequests.push(body);
      addMockEventFlight(body.firstLocalTime);
      return getStartSheet();
    },
  ),
  createHandler<Api.SaveEventFlightData, Api.SaveEventFlightResponse>(
    'put',
    '/events/{eventId}/flights/{flightId}',
    ({ path, body }) => {
      deleteFlight(path.flightId);
      addMockEventFlight(body.localTime, { id: path.flightId, startHole: body.startHole });
      return getStartSheet();
    },
  ),
  createHandler<Api.DeleteEventFlightData, Api.DeleteEventFlightResponse>(
    'delete',
    '/events/{eventId}/flights/{flightId}',
    ({ path }) => {
      deleteFlight(path.flightId);
      return getStartSheet();
    },
  ),
  createHandler<Api.AssignParticipantsData, Api.AssignParticipantsResponse>(
    'post',
    '/events/{eventId}/assignments',
    ({ body }) => {
      for (const { participantId, flightId } of body.assignments)
        updateMockParticipant(participantId, { flightId });
      return getStartSheet();
    },
  ),
];
