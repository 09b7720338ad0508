import { applyFlightInputs, createFlightProgress, type FlightInput } from '@fairpace/domain';
import { isEqual } from 'es-toolkit';

import type * as Api from '@/api/generated';
import { createFlightContext } from '@/services/round/activeRound';

import { createHandler, findRecord } from '../createHandler';
import { defineRecords } from '../records';
import { courseRecords, MOCK_COURSE } from './courses';

const TEE_SET = { teeSetId: 'yellow', teeSetName: 'Yellow' };

/** A waiting flight of the signed-in user and a guest, with its tee time now. */
export function createMockFlight(overrides: Partial<Api.Flight> = {}): Api.Flight {
  return {
    id: 'flight-1',
    code: 'K7M2QX',
    clubId: MOCK_COURSE.clubId,
    courseId: MOCK_COURSE.id,
    courseName: MOCK_COURSE.name,
    courseRevision: MOCK_COURSE.revision,
    event: null,
    plan: {
      teeTime: Date.now(),
      startHole: 1,
      holeCount: 18,
      teeSetId: TEE_SET.teeSetId,
      isShotgunStart: false,
      groupSize: 1,
      usesCarts: false,
      closedHoleNumbers: [],
    },
    shotgunLabel: null,
    players: [
      {
        roundId: 'round-1',
        userId: 'user-1',
        name: 'Alex Moreau',
        handicap: 12.4,
        playingHandicap: 13,
        ...TEE_SET,
      },
      {
        roundId: 'round-2',
        userId: null,
        name: 'Sam Okafor',
        handicap: null,
        playingHandicap: null,
        ...TEE_SET,
      },
    ],
    progress: createFlightProgress(),
    lastCommand: null,
    removalReason: null,
    pace: {
      deltaMin: 0,
      paceStatus: 'ok',
      gapAheadMin: null,
      waitMinutes: 0,
      ownDelayMinutes: 0,
      delayCause: 'none',
      blockedFlightCount: 0,
      forecastFinishAt: null,
      nextTeeWaitMinutes: null,
    },
    suspensions: [],
    isPositionUnavailable: false,
    deviceRole: 'primary',
    version: 1,
    utcOffsetMinutes: 0,
    serverTime: Date.now(),
    ...overrides,
  };
}

interface FlightRecords {
  flight: Api.Flight;
  /** Whether `flight` is the signed-in user's active flight. */
  isActive: boolean;
  /** The version at which more than the position last changed. */
  changeVersion: number;
  commands: Api.FlightCommandRequest[];
  flightsAhead: Api.FlightAhead[];
}

export const flightRecords = defineRecords<FlightRecords>(() => ({
  flight: createMockFlight(),
  isActive: false,
  changeVersion: 1,
  commands: [],
  flightsAhead: [],
}));

/** Advances the stored flight with the domain's reducer. */
export function applyMockInputs(inputs: FlightInput[]): Api.Flight {
  const { flight } = flightRecords;
  const course = findRecord(courseRecords.courses, flight.courseId);
  const progress = applyFlightInputs(
    flight.progress,
    inputs,
    createFlightContext({ flight, course }),
  );
  if (isEqual(progress, flight.progress)) return flight;
  const version = flight.version + 1;
  const isPositionOnly =
    progress.status === flight.progress.status &&
    isEqual(progress.holeLogs, flight.progress.holeLogs);
  if (!isPositionOnly) flightRecords.changeVersion = version;
  flightRecords.flight = { ...flight, progress, version };
  return flightRecords.flight;
}

export const flightHandlers = [
  createHandler<Api.GetActiveFlightData, Api.GetActiveFlightResponse>(
    'get',
    '/me/active-flight',
    () => {
      const { flight, isActive } = flightRecords;
      return { flight: isActive && flight.progress.status !== 'finished' ? flight : null };
    },
  ),
  createHandler<Api.SendFlightCommandData, Api.SendFlightCommandResponse>(
    'post',
    '/flights/{flightId}/commands',
    ({ body }) => {
      flightRecords.commands.push(body);
      return applyMockInputs([{ at: Date.now(), ...body }]);
    },
  ),
  createHandler<Api.ClaimPrimaryDeviceData, Api.ClaimPrimaryDeviceResponse>(
    'put',
    '/flights/{flightId}/primary-device',
    () => {
      flightRecords.flight.deviceRole = 'primary';
      return flightRecords.flight;
    },
  ),
  createHandler<Api.LeaveFlightData, void>('post', '/flights/{flightId}/leave', () => {
    flightRecords.isActive = false;
  }),
  // Before the next handler, whose pattern matches this path too.
  createHandler<Api.GetFlightsAheadData, Api.GetFlightsAheadResponse>(
    'get',
    '/flights/ahead',
    () => ({
      serverTime: Date.now(),
      pace: flightRecords.flight.pace,
      flights: flightRecords.flightsAhead,
    }),
  ),
  createHandler<Api.GetFlightData, Api.GetFlightResponse>(
    'get',
    '/flights/{flightId}',
    () => flightRecords.flight,
  ),
];
