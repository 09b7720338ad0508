import type * as Api from '@/api/generated';

import { createHandler } from '../../createHandler';
import { defineRecords } from '../../records';
import { MOCK_COURSE } from '../courses/courses';

interface StatisticsRecords {
  holeStatistics: Api.HoleStatistics;
  roundStatistics: Api.RoundStatistics;
  planner: Api.TeeIntervalPlans;
  flights: Api.PastFlight[];
}

const RANGE = { from: '2026-05-14', to: '2026-06-12' };

function createHoleFigures({ number, par, parTimeMin }: Api.Hole): Api.HoleFigures {
  // Hole 1 is 2 minutes slow, and hole 2 is 1 minute slow.
  const delayMinutes = Math.max(0, 3 - number);
  return {
    holeNumber: number,
    holeLabel: String(number),
    par,
    parTimeMin,
    flightCount: 40,
    attributedFlightCount: 40,
    meanMinutes: parTimeMin + delayMinutes + 0.5,
    meanPlayingMinutes: parTimeMin + delayMinutes,
    meanWaitMinutes: 0.5,
    meanParTimeMinutes: parTimeMin,
    meanOwnDelayMinutes: delayMinutes,
    bottleneckRank: number,
    unblockedFlightCount: 25,
    suggestedParTimeMin: parTimeMin + delayMinutes,
  };
}

function createRoundStatistics(): Api.RoundStatistics {
  const total = {
    flightCount: 40,
    meanRoundMinutes: 264,
    meanParTimeMinutes: 252,
    meanWaitMinutes: 9,
    withinParTimePercent: 25,
  };
  const starts = {
    flightCount: 40,
    lateFlightCount: 4,
    latePercent: 10,
    meanStartDelayMinutes: 0.8,
  };
  return {
    range: RANGE,
    holeCount: 18,
    total,
    previousRange: { from: '2026-04-14', to: '2026-05-13' },
    previousTotal: { ...total, meanRoundMinutes: 270 },
    distribution: [
      { fromMinutes: 250, toMinutes: 260, flightCount: 10 },
      { fromMinutes: 260, toMinutes: 270, flightCount: 30 },
    ],
    days: [{ ...total, date: '2026-06-11' }],
    lateStarts: { thresholdMinutes: 2, total: starts, hours: [{ ...starts, teeHour: 8 }] },
    interventions: [
      { type: 'message', flightCount: 8, meanDeltaChangeMinutes: -2.4 },
      { type: 'dispatched', flightCount: 5, meanDeltaChangeMinutes: -3.1 },
      { type: 'skip', flightCount: 1, meanDeltaChangeMinutes: null },
    ],
  };
}

function createPastFlight(playerName: string, index: number): Api.PastFlight {
  return {
    id: `flight-${index + 1}`,
    teeTime: Date.UTC(2026, 5, 11 - index, 8, 30),
    utcOffsetMinutes: 0,
    shotgunLabel: null,
    playerNames: [playerName],
    isAbandoned: false,
    holeCount: 18,
    completedHoleCount: 18,
    totalMinutes: 264,
    deltaMin: 12,
    waitMinutes: 9,
  };
}

export const statisticsRecords = defineRecords<StatisticsRecords>(() => ({
  holeStatistics: {
    range: RANGE,
    flightCount: 40,
    trackedPercent: 70,
    holes: MOCK_COURSE.holes.map(createHoleFigures),
    heatMap: [{ teeHour: 8, holeNumber: 1, flightCount: 40, meanOverParMinutes: 2.5 }],
  },
  roundStatistics: createRoundStatistics(),
  planner: {
    teeIntervalMin: 10,
    flightCount: 40,
    plans: [
      { teeIntervalMin: 8, flightCount: 60, roundMinutes: 298, waitMinutes: 43 },
      { teeIntervalMin: 10, flightCount: 48, roundMinutes: 262, waitMinutes: 7 },
    ],
  },
  flights: ['Maya Chen', 'Tom Reid'].map(createPastFlight),
}));

export const statisticsHandlers = [
  createHandler<Api.GetHoleStatisticsData, Api.GetHoleStatisticsResponse>(
    'get',
    '/courses/{courseId}/statistics/holes',
    () => statisticsRecords.holeStatistics,
  ),
  createHandler<Api.GetRoundStatisticsData, Api.GetRoundStatisticsResponse>(
    'get',
    '/courses/{courseId}/statistics/rounds',
    () => statisticsRecords.roundStatistics,
  ),
  createHandler<Api.GetTeeIntervalPlansData, Api.GetTeeIntervalPlansResponse>(
    'get',
    '/courses/{courseId}/statistics/tee-intervals',
    () => statisticsRecords.planner,
  ),
  // A page holds one flight.
  createHandler<Api.ListPastFlightsData, Api.ListPastFlightsResponse>(
    'get',
    '/courses/{courseId}/statistics/flights',
    ({ query }) => {
      const { flights } = statisticsRecords;
      const index = flights.findIndex(({ id }) => id === query.get('cursor')) + 1;
      const [flight, nextFlight] = flights.slice(index);
      return {
        flights: flight ? [flight] : [],
        nextCursor: flight && nextFlight ? flight.id : null,
      };
    },
  ),
  createHandler<Api.ExportStatisticsTableData, void>(
    'get',
    '/courses/{courseId}/statistics/exports/{table}',
    ({ path }) => new Response(path.table, { headers: { 'content-type': 'text/csv' } }),
  ),
  createHandler<Api.UpdateParTimesData, Api.UpdateParTimesResponse>(
    'put',
    '/courses/{courseId}/par-times',
    ({ body }) => {
      for (const hole of statisticsRecords.holeStatistics.holes)
        Object.assign(
          hole,
          body.parTimes.find(({ holeNumber }) => holeNumber === hole.holeNumber),
        );
    },
  ),
];
