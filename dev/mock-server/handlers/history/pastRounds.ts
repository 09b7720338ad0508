import type * as Api from '@/api/generated';

import { createHandler } from '../../createHandler';
import { defineRecords } from '../../records';
import { MOCK_COURSE } from '../courses/courses';

/** A complete round of 83 strokes in 3 h 58. */
export function createMockPastRound(overrides: Partial<Api.PastRound> = {}): Api.PastRound {
  return {
    id: 'past-round-1',
    flightId: 'past-flight-1',
    flightStatus: 'finished',
    hasLeft: false,
    courseId: MOCK_COURSE.id,
    courseName: MOCK_COURSE.name,
    teeSetName: 'Yellow',
    playDate: '2026-06-06',
    event: null,
    totals: {
      holeCount: 18,
      par: 72,
      thru: 18,
      isComplete: true,
      gross: 83,
      toPar: 11,
      net: 70,
      netToPar: -2,
      fairwayPoints: 9,
      recordedFairwayCount: 14,
      remainingFairwayCount: 0,
      greenInRegulationCount: 7,
      recordedGreenCount: 18,
      putts: 33,
      penalties: 1,
    },
    time: { totalMinutes: 238, deltaMin: -3, paceStatus: 'ok', holes: [] },
    waitMinutes: 0,
    isPersonalBest: false,
    ...overrides,
  };
}

interface PastRoundRecords {
  rounds: Api.PastRound[];
  statistics: Api.GolferStatistics;
  game: Api.Game;
  holeAverages: Api.HoleAverage[];
}

export const pastRoundRecords = defineRecords<PastRoundRecords>(() => ({
  rounds: [],
  game: {
    roundCount: 0,
    trend: [],
    fairways: { left: 0, hit: 0, right: 0, roundCount: 0 },
    parAverages: [],
    breakdown: { birdie: 0, par: 0, bogey: 0, double_bogey: 0 },
    courses: [],
  },
  holeAverages: [],
  statistics: {
    holeCount: 18,
    averageScore: null,
    averageTotalMinutes: null,
    fairwayHitRate: null,
    fairwayInsight: null,
  },
}));

export const pastRoundHandlers = [
  createHandler<Api.ListPastRoundsData, Api.ListPastRoundsResponse>(
    'get',
    '/me/rounds',
    ({ query }) => {
      const { rounds } = pastRoundRecords;
      const startIndex = rounds.findIndex(({ id }) => id === query.get('cursor')) + 1;
      const endIndex = startIndex + Number(query.get('limit') ?? rounds.length);
      const cursorRound = endIndex < rounds.length ? rounds[endIndex - 1] : undefined;
      return { rounds: rounds.slice(startIndex, endIndex), nextCursor: cursorRound?.id ?? null };
    },
  ),
  createHandler<Api.GetGameData, Api.GetGameResponse>(
    'get',
    '/me/game',
    () => pastRoundRecords.game,
  ),
  createHandler<Api.ListHoleAveragesData, Api.ListHoleAveragesResponse>(
    'get',
    '/me/game/courses/{courseId}',
    () => pastRoundRecords.holeAverages,
  ),
  createHandler<Api.GetGolferStatisticsData, Api.GetGolferStatisticsResponse>(
    'get',
    '/me/statistics',
    () => pastRoundRecords.statistics,
  ),
];
