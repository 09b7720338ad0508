import { useMutation, useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';

import {
  cancelReportSubscription,
  type ComparePeriodsData,
  type PeriodComparison,
  type ReportSubscription,
  setReportSubscription,
  type WeeklyReport,
} from '@/api/generated';
import {
  comparePeriodsOptions,
  getReportSubscriptionOptions,
  getReportSubscriptionQueryKey,
  getWeeklyReportOptions,
} from '@/api/generated/@tanstack/react-query.gen';

import type { Mutation } from '../common/useIdempotentMutation';
import { useStaffCourse } from '../staff/useStaffScope';

export type ComparisonQuery = ComparePeriodsData['query'];

export function usePeriodComparison(
  query: ComparisonQuery,
): UseQueryResult<PeriodComparison, unknown> {
  const path = { courseId: useStaffCourse().id };
  return useQuery(comparePeriodsOptions({ path, query }));
}

export function useWeeklyReport(date: string): UseQueryResult<WeeklyReport, unknown> {
  const path = { courseId: useStaffCourse().id };
  return useQuery(getWeeklyReportOptions({ path, query: { date } }));
}

export function useReportSubscription(): UseQueryResult<ReportSubscription, unknown> {
  return useQuery(getReportSubscriptionOptions({ path: { courseId: useStaffCourse().id } }));
}

export function useSetReportSubscription(): Mutation<boolean> {
  const queryClient = useQueryClient();
  const path = { courseId: useStaffCourse().id };
  return useMutation({
    mutationFn: (isSubscribed: boolean) => setReportSubscription({ path, body: { isSubscribed } }),
    onSuccess: (_response, isSubscribed) =>
      queryClient.setQueryData(getReportSubscriptionQueryKey({ path }), { isSubscribed }),
  });
}

export function useCancelReportSubscription(): Mutation<string> {
  return useMutation({
    mutationFn: (token: string) => cancelReportSubscription({ body: { token } }),
  });
}
