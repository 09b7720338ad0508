import type * as Api from '@/api/generated';

import { createHandler } from '../createHandler';
import { defineRecords } from '../records';
import { MOCK_COURSE } from './courses';

export function createMockRankingRow(
  overrides: Partial<Api.EventRankingRow> = {},
): Api.EventRankingRow {
  return {
    playerNumber: 17,
    position: 1,
    isTied: false,
    isDecidedByCountback: false,
    status: 'active',
    thru: 12,
    gross: 50,
    toPar: 2,
    net: 44,
    netToPar: -4,
    fairwayPoints: 7,
    name: null,
    isOwn: false,
    ...overrides,
  };
}

export const rankingRecords = defineRecords<Api.EventRanking>(() => ({
  event: {
    id: 'event-1',
    name: 'Midsummer Cup',
    date: MOCK_COURSE.today,
    format: 'fairway',
    rankingBasis: 'gross',
    status: 'live',
    courseId: MOCK_COURSE.id,
    courseName: MOCK_COURSE.name,
    holeCount: 18,
  },
  isVisible: true,
  rankedCount: 48,
  participantCount: 52,
  rows: [createMockRankingRow()],
}));

export const rankingHandlers = [
  createHandler<Api.GetEventRankingData, Api.GetEventRankingResponse>(
    'get',
    '/events/{eventId}/ranking',
    () => ({ ...rankingRecords, rows: rankingRecords.isVisible ? rankingRecords.rows : [] }),
  ),
];
