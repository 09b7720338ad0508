import { MS_PER_MINUTE } from '@fairpace/domain';
import { sum } from 'es-toolkit';

import type * as Api from '@/api/generated';

import { createHandler } from '../../createHandler';
import { defineRecords } from '../../records';
import { MOCK_COURSE } from '../courses/courses';
import { applyMockInputs, createMockFlight } from './flights';

interface LiveFlightRecords {
  flights: Api.LiveFlight[];
  /** Flights that only a request for their id returns. */
  pastFlights: Api.LiveFlight[];
  suspensions: Api.Suspension[];
  inferredGroups: Api.InferredGroup[];
  delaySections: Api.DelaySection[];
  sightings: Map<string, Api.SightingRequest>;
  untrackedFlightRequests: Api.UntrackedFlightRequest[];
}

interface LiveFlightOverrides extends Partial<Omit<Api.LiveFlight, 'pace'>> {
  /** The time on each hole from hole 1. The last is the current hole. */
  holeMinutes?: number[];
  pace?: Partial<Api.FlightPace>;
}

export const liveFlightRecords = defineRecords<LiveFlightRecords>(() => ({
  flights: [],
  pastFlights: [],
  suspensions: [],
  inferredGroups: [],
  delaySections: [],
  sightings: new Map(),
  untrackedFlightRequests: [],
}));

function createHoleLogs(holeMinutes: number[]): Api.HoleLog[] {
  const now = Date.now();
  const getEntryTime = (index: number): number =>
    now - sum(holeMinutes.slice(index)) * MS_PER_MINUTE;
  return MOCK_COURSE.holes
    .slice(0, holeMinutes.length)
    .map(({ id, number, parTimeMin }, index) => ({
      holeId: id,
      holeNumber: number,
      enteredAt: getEntryTime(index),
      leftAt: number < holeMinutes.length ? getEntryTime(index + 1) : null,
      parTimeMin,
      source: 'gps',
      isEstimated: false,
      breakEndsAt: null,
    }));
}

/** Stores a playing flight, by default 5 minutes into hole 1, and returns it. */
export function addMockLiveFlight({
  holeMinutes = [5],
  pace,
  ...overrides
}: LiveFlightOverrides = {}): Api.LiveFlight {
  const holeLogs = createHoleLogs(holeMinutes);
  const tee = MOCK_COURSE.holes[holeLogs.length - 1]?.tee;
  const flight: Api.LiveFlight = {
    id: `flight-${liveFlightRecords.flights.length + 1}`,
    courseId: MOCK_COURSE.id,
    eventId: null,
    status: holeLogs.length > 0 ? 'playing' : 'waiting',
    teeTime: holeLogs[0]?.enteredAt ?? Date.now(),
    startHole: 1,
    startHoleLabel: '1',
    holeCount: 18,
    shotgunLabel: null,
    currentHole: holeLogs.at(-1)?.holeNumber ?? 1,
    utcOffsetMinutes: MOCK_COURSE.utcOffsetMinutes,
    currentHoleLabel: String(holeLogs.at(-1)?.holeNumber ?? 1),
    isTracked: holeLogs.length > 0,
    estimate: null,
    playerNames: ['Jordan Vale', 'Pat Reyes'],
    holeLogs,
    lastFix: tee ? { ...tee, at: Date.now() } : null,
    isPositionUnavailable: false,
    version: 1,
    pace: { ...createMockFlight().pace, ...pace },
    blockingFlightId: null,
    blockingSectionId: null,
    unreadReplyCount: 0,
    hasPhone: true,
    dispatchedAt: null,
    ...overrides,
  };
  liveFlightRecords.flights.push(flight);
  return flight;
}

function addMockUntrackedFlight(shotgunLabel: string, hole: Api.Hole): Api.LiveFlight {
  const { number: holeNumber, label: holeLabel, tee: position } = hole;
  return addMockLiveFlight({
    shotgunLabel,
    holeMinutes: [],
    hasPhone: false,
    estimate: { holeNumber, holeLabel, position, hasFinished: false, lastSighting: null },
  });
}

/** Stores 1A on hole 4 and 1B on hole 3 without a phone, and 1C, which waits behind them. */
export function addMockDelaySection(): void {
  const holes = MOCK_COURSE.holes.slice(2, 4);
  const groups = [...holes]
    .reverse()
    .map((hole, index) => addMockUntrackedFlight(index === 0 ? '1A' : '1B', hole));
  const { id } = addMockLiveFlight({
    id: 'waiting-flight',
    shotgunLabel: '1C',
    holeMinutes: [23, 2],
    pace: { paceStatus: 'behind', delayCause: 'flight_ahead' },
    blockingSectionId: 'waiting-flight',
  });
  liveFlightRecords.delaySections.push({
    id,
    courseId: MOCK_COURSE.id,
    flightAheadId: null,
    flightBehindId: id,
    groupIds: groups.map((group) => group.id),
    holes,
    lostMinutes: 9,
    playBehind: 'normal',
  });
}

export function getMockLiveFlights(): Api.LiveFlights {
  const { flights, suspensions, inferredGroups, delaySections } = liveFlightRecords;
  const { today: date, utcOffsetMinutes } = MOCK_COURSE;
  return {
    serverTime: Date.now(),
    date,
    utcOffsetMinutes,
    courseIds: [MOCK_COURSE.id],
    suspensions,
    flights,
    inferredGroups,
    delaySections,
  };
}

export const liveFlightHandlers = [
  createHandler<Api.SaveSightingData, Api.SaveSightingResponse>(
    'put',
    '/courses/{courseId}/sightings/{sightingId}',
    ({ path, body }) => void liveFlightRecords.sightings.set(path.sightingId, body),
  ),
  createHandler<Api.DeleteSightingData, Api.DeleteSightingResponse>(
    'delete',
    '/courses/{courseId}/sightings/{sightingId}',
    ({ path }) => void liveFlightRecords.sightings.delete(path.sightingId),
  ),
  createHandler<Api.GetCourseLiveFlightsData, Api.GetCourseLiveFlightsResponse>(
    'get',
    '/courses/{courseId}/flights',
    getMockLiveFlights,
  ),
  createHandler<Api.GetEventLiveFlightsData, Api.GetEventLiveFlightsResponse>(
    'get',
    '/events/{eventId}/live-flights',
    getMockLiveFlights,
  ),
  createHandler<Api.GetLiveFlightData, Api.GetLiveFlightResponse>(
    'get',
    '/flights/{flightId}/live',
    ({ path }) => ({
      ...getMockLiveFlights(),
      flights: [...liveFlightRecords.flights, ...liveFlightRecords.pastFlights].filter(
        ({ id }) => id === path.flightId,
      ),
    }),
  ),
  createHandler<Api.CreateUntrackedFlightData, Api.CreateUntrackedFlightResponse>(
    'post',
    '/courses/{courseId}/flights',
    ({ body }) => {
      liveFlightRecords.untrackedFlightRequests.push(body);
      return createMockFlight({ id: body.id });
    },
  ),
  createHandler<Api.CorrectStartTimeData, Api.CorrectStartTimeResponse>(
    'put',
    '/flights/{flightId}/start-time',
    ({ body }) => applyMockInputs([{ type: 'correct_start_time', at: Date.now(), ...body }]),
  ),
];
