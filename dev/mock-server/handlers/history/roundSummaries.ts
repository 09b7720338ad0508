import { summarizeRound } from '@fairpace/domain';

import type * as Api from '@/api/generated';
import { toLocalDate } from '@/utils';

import { createErrorResponse, createHandler } from '../../createHandler';
import { defineRecords } from '../../records';
import { flightRecords } from '../flights/flights';
import { getMockScorecard } from '../flights/scores';

interface RoundSummaryRecords {
  /** Replaces values of the summary, which is otherwise derived from `flightRecords.flight`. */
  overrides: Partial<Api.RoundSummary>;
}

export const roundSummaryRecords = defineRecords<RoundSummaryRecords>(() => ({ overrides: {} }));

export const roundSummaryHandlers = [
  createHandler<Api.GetRoundSummaryData, Api.GetRoundSummaryResponse>(
    'get',
    '/rounds/{roundId}',
    ({ path }) => {
      const { flight } = flightRecords;
      const card = getMockScorecard().players.find(({ roundId }) => roundId === path.roundId);
      if (!card) return createErrorResponse(404, 'not_found');
      return {
        id: card.roundId,
        flightId: flight.id,
        flightStatus: flight.progress.status,
        hasLeft: false,
        courseId: flight.courseId,
        courseName: flight.courseName,
        teeSetName: card.teeSetName,
        playDate: toLocalDate(flight.plan.teeTime, flight.utcOffsetMinutes),
        event: flight.event,
        totals: summarizeRound(card),
        time: null,
        isPersonalBest: false,
        card,
        waitMinutes: flight.pace.waitMinutes,
        averageFairwayPoints: null,
        sponsors: [],
        ...roundSummaryRecords.overrides,
      };
    },
  ),
];
