import {
  type InfiniteData,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  useMutation,
  type UseMutationResult,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';

import {
  type DateRange,
  exportStatisticsTable,
  type HoleStatistics,
  type ParTimesRequest,
  type PastFlight,
  type PastFlightsPage,
  type RoundStatistics,
  type StatisticsTable,
  type TeeIntervalPlans,
  updateParTimes,
} from '@/api/generated';
import {
  getHoleStatisticsOptions,
  getHoleStatisticsQueryKey,
  getRoundStatisticsOptions,
  getTeeIntervalPlansOptions,
  listPastFlightsInfiniteOptions,
} from '@/api/generated/@tanstack/react-query.gen';

import { useFileExport } from '../common/useFileExport';
import { useStaffCourse } from '../staff/useStaffScope';

export type RoundLength = RoundStatistics['holeCount'];

interface StatisticsExport {
  exportTable: (table: StatisticsTable) => void;
  isExporting: boolean;
}

function useCoursePath(): { courseId: string } {
  return { courseId: useStaffCourse().id };
}

export function useHoleStatistics(range: DateRange): UseQueryResult<HoleStatistics, unknown> {
  return useQuery(getHoleStatisticsOptions({ path: useCoursePath(), query: range }));
}

export function useRoundStatistics(
  range: DateRange,
  holeCount: RoundLength,
): UseQueryResult<RoundStatistics, unknown> {
  return useQuery(
    getRoundStatisticsOptions({ path: useCoursePath(), query: { ...range, holeCount } }),
  );
}

export function useTeeIntervalPlans(range: DateRange): UseQueryResult<TeeIntervalPlans, unknown> {
  return useQuery(getTeeIntervalPlansOptions({ path: useCoursePath(), query: range }));
}

function selectFlights({ pages }: InfiniteData<PastFlightsPage>): PastFlight[] {
  return pages.flatMap((page) => page.flights);
}

/** Latest first. */
export function usePastFlights(range: DateRange): UseInfiniteQueryResult<PastFlight[], unknown> {
  const path = useCoursePath();
  return useInfiniteQuery({
    ...listPastFlightsInfiniteOptions({ path, query: range }),
    initialPageParam: { path },
    getNextPageParam: (page) => page.nextCursor,
    select: selectFlights,
  });
}

export function useUpdateParTimes(): UseMutationResult<unknown, Error, ParTimesRequest> {
  const queryClient = useQueryClient();
  const path = useCoursePath();
  return useMutation({
    mutationFn: (body: ParTimesRequest) => updateParTimes({ path, body }),
    onSuccess: () =>
      queryClient.invalidateQueries({ queryKey: getHoleStatisticsQueryKey({ path }) }),
  });
}

export function useStatisticsExport(range: DateRange, holeCount: RoundLength): StatisticsExport {
  const { id: courseId, name } = useStaffCourse();
  const { exportFile, isExporting } = useFileExport();
  return {
    isExporting,
    exportTable: (table) =>
      exportFile({
        title: `${name} ${table} ${range.from} to ${range.to}`,
        extension: 'csv',
        download: (options) =>
          exportStatisticsTable({
            ...options,
            path: { courseId, table },
            query: { ...range, holeCount },
          }),
      }),
  };
}
