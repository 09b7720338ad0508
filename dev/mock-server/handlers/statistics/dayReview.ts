import { MS_PER_MINUTE } from '@fairpace/domain';

import type * as Api from '@/api/generated';

import { createHandler } from '../../createHandler';
import { defineRecords } from '../../records';
import { MOCK_COURSE } from '../courses/courses';

interface DayReviewRecords {
  flights: Api.DayFlight[];
  ownExplanation: Api.DelayExplanation | null;
}

const FIRST_TEE_TIME = Date.UTC(2026, 5, 12, 8, 50);
const HOLE_MINUTES = 16;

function createDayFlight(
  index: number,
  playerName: string,
  state: Api.HoleState,
  explanation: Partial<Api.StaffDelayExplanation>,
): Api.DayFlight {
  const teeTime = FIRST_TEE_TIME + index * 10 * MS_PER_MINUTE;
  const getEntryTime = (holeIndex: number): number =>
    teeTime + holeIndex * HOLE_MINUTES * MS_PER_MINUTE;
  return {
    id: `flight-${index + 1}`,
    teeTime,
    shotgunLabel: null,
    startHoleLabel: '1',
    playerNames: [playerName],
    holes: MOCK_COURSE.holes.map(({ id }, holeIndex) => ({
      holeId: id,
      enteredAt: getEntryTime(holeIndex),
      leftAt: getEntryTime(holeIndex + 1),
      state,
      deltaMin: 2 * (holeIndex + 1),
    })),
    roundMinutes: MOCK_COURSE.holes.length * HOLE_MINUTES,
    explanation: {
      deltaMin: 36,
      waitMinutes: 0,
      unattributedMinutes: 0,
      ownDelayMinutes: 36,
      slowHoleLabels: [],
      waits: [],
      ...explanation,
    },
    interventions: [],
  };
}

export const dayReviewRecords = defineRecords<DayReviewRecords>(() => ({
  flights: [
    createDayFlight(0, 'Pat Reyes', 'slow', { slowHoleLabels: ['1', '2', '3'] }),
    createDayFlight(1, 'Rosa Novak', 'waiting', {
      waitMinutes: 40,
      ownDelayMinutes: -4,
      waits: [{ causeType: 'flight', flightId: 'flight-1', minutes: 40, holeLabels: ['5', '7'] }],
    }),
  ],
  ownExplanation: null,
}));

export const dayReviewHandlers = [
  createHandler<Api.GetDayReviewData, Api.GetDayReviewResponse>(
    'get',
    '/courses/{courseId}/days/{date}',
    ({ path }) => ({
      date: path.date,
      utcOffsetMinutes: 0,
      clockChanges: [],
      courseIds: [MOCK_COURSE.id],
      suspensions: [],
      flights: dayReviewRecords.flights,
      inferredGroups: [],
    }),
  ),
  createHandler<Api.ListDayTracksData, Api.ListDayTracksResponse>(
    'get',
    '/courses/{courseId}/days/{date}/tracks',
    () => [],
  ),
  createHandler<Api.GetFlightDelayData, Api.GetFlightDelayResponse>(
    'get',
    '/flights/{flightId}/delay',
    () => ({ explanation: dayReviewRecords.ownExplanation }),
  ),
];
