import type * as Api from '@/api/generated';

import { createHandler } from '../../createHandler';
import { defineRecords } from '../../records';
import { MOCK_COURSE } from '../courses/courses';

interface ReportRecords {
  golfers: Api.GolferMatch[];
  golferRounds: Api.GolferRounds;
  comparison: Api.PeriodComparison;
  /** The query of the latest comparison. */
  comparisonQuery: Record<string, string>;
  report: Api.WeeklyReport;
  isSubscribed: boolean;
}

export const reportRecords = defineRecords<ReportRecords>(() => ({
  golfers: [{ userId: 'user-2', name: 'Jordan Vale', roundCount: 1, lastDate: '2026-06-06' }],
  golferRounds: {
    rounds: [
      {
        flightId: 'flight-1',
        courseId: MOCK_COURSE.id,
        courseName: MOCK_COURSE.name,
        teeTime: Date.parse('2026-06-06T09:10Z'),
        utcOffsetMinutes: 0,
        status: 'finished',
        completedHoleCount: 18,
        totalMinutes: 298,
        waitMinutes: 41,
        ownDelayMinutes: 5,
      },
    ],
    attributedRoundCount: 1,
    minAttributedRoundCount: 5,
    means: null,
  },
  comparison: {
    differences: [
      {
        measure: 'round_minutes',
        period: { mean: 250, flightCount: 40, dayCount: 10 },
        otherPeriod: { mean: 253, flightCount: 32, dayCount: 8 },
        difference: -3,
        margin: 4.5,
      },
    ],
  },
  comparisonQuery: {},
  report: {
    range: { from: '2026-06-01', to: '2026-06-07' },
    days: [],
    holes: [],
    items: [{ label: 'Average round', value: '4:10', detail: 'Over 40 flights.' }],
  },
  isSubscribed: false,
}));

const SUBSCRIPTION_PATH = '/courses/{courseId}/weekly-report/subscription';

export const reportHandlers = [
  createHandler<Api.SearchGolfersData, Api.SearchGolfersResponse>(
    'get',
    '/clubs/{clubId}/golfers',
    () => reportRecords.golfers,
  ),
  createHandler<Api.GetGolferRoundsData, Api.GetGolferRoundsResponse>(
    'get',
    '/clubs/{clubId}/golfers/rounds',
    () => reportRecords.golferRounds,
  ),
  createHandler<Api.ComparePeriodsData, Api.ComparePeriodsResponse>(
    'get',
    '/courses/{courseId}/statistics/comparison',
    ({ query }) => {
      reportRecords.comparisonQuery = Object.fromEntries(query);
      return reportRecords.comparison;
    },
  ),
  createHandler<Api.GetWeeklyReportData, Api.GetWeeklyReportResponse>(
    'get',
    '/courses/{courseId}/weekly-report',
    () => reportRecords.report,
  ),
  createHandler<Api.GetReportSubscriptionData, Api.GetReportSubscriptionResponse>(
    'get',
    SUBSCRIPTION_PATH,
    () => ({ isSubscribed: reportRecords.isSubscribed }),
  ),
  createHandler<Api.SetReportSubscriptionData, void>('put', SUBSCRIPTION_PATH, ({ body }) => {
    reportRecords.isSubscribed = body.isSubscribed;
  }),
  createHandler<Api.CancelReportSubscriptionData, void>(
    'post',
    '/weekly-report/unsubscribe',
    () => {
      reportRecords.isSubscribed = false;
    },
  ),
];
