import type * as Api from '@/api/generated';

import { createHandler } from '../../createHandler';
import { defineRecords } from '../../records';
import { MOCK_EVENT_SUMMARY } from './events';

export function createMockRankingRow(
  overrides: Partial<Api.EventRankingRow> = {},
): Api.EventRankingRow {
  return {
    playerNumber: 17,
    position: 1,
    isTied: false,
    isDecidedByCountback: false,
    isNetUnknown: false,
    status: 'active',
    value: 7,
    isNoReturn: false,
    holeCount: 18,
    points: 28,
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
  event: { ...MOCK_EVENT_SUMMARY },
  isVisible: true,
  boards: [{ division: null, basis: 'gross' }],
  boardIndex: 0,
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
