import { calculateFlightProgress, createFlightProgress, type FlightInput } from '@fairpace/domain';
import { isEqual } from 'es-toolkit';

import type * as Api from '@/api/generated';
import { createFlightContext } from '@/services/flight/activeFlight';

import { createHandler, findRecord } from '../../createHandler';
import { defineRecords } from '../../records';
import { courseRecords, MOCK_COURSE } from '../courses/courses';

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

/** A command has the id that its request gave it. */
type StoredInput = FlightInput & { id?: string };

const inputRecords = defineRecords<{ inputs: StoredInput[] }>(() => ({ inputs: [] }));

function findLastCommand(): Api.Flight['lastCommand'] {
  const command = inputRecords.inputs.findLast(({ id }) => id !== undefined);
  if (!command?.id) return null;
  const holeNumber = command.type === 'set_hole' ? command.holeNumber : null;
  // Only the command route stores an id.
  const type = command.type as Api.UndoableCommand['type'];
  return { id: command.id, type, at: command.at, holeNumber, authorRole: 'player' };
}

/** As on the server, the progress is a function of the stored inputs. */
function recalculateFlight(isAppended: boolean): Api.Flight {
  const { flight } = flightRecords;
  const course = findRecord(courseRecords.courses, flight.courseId);
  const progress = calculateFlightProgress(
    inputRecords.inputs,
    createFlightContext({ flight, course }),
  );
  if (isAppended && isEqual(progress, flight.progress)) return flight;

  const version = flight.version + 1;
  const isPositionOnly =
    isAppended &&
    progress.status === flight.progress.status &&
    isEqual(progress.holeLogs, flight.progress.holeLogs);
  if (!isPositionOnly) flightRecords.changeVersion = version;
  flightRecords.flight = { ...flight, progress, lastCommand: findLastCommand(), version };
  return flightRecords.flight;
}

export function applyMockInputs(inputs: StoredInput[]): Api.Flight {
  const stored = inputRecords.inputs;
  const isAppended = inputs.every((input) => stored.every(({ at }) => at <= input.at));
  const newInputs = inputs.filter((input) => !stored.some((other) => isEqual(other, input)));
  inputRecords.inputs = [...stored, ...newInputs];
  return recalculateFlight(isAppended);
}

export function undoMockCommand(commandId: string): Api.Flight {
  inputRecords.inputs = inputRecords.inputs.filter(({ id }) => id !== commandId);
  return recalculateFlight(false);
}

export function changeMockPlan(changes: Api.PlanChangeRequest): Api.Flight {
  const { flight } = flightRecords;
  flightRecords.flight = { ...flight, plan: { ...flight.plan, ...changes } };
  return recalculateFlight(false);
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
