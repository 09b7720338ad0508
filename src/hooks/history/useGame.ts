import { MS_PER_HOUR } from '@fairpace/domain';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { Game, HoleAverage } from '@/api/generated';
import { getGameOptions, listHoleAveragesOptions } from '@/api/generated/@tanstack/react-query.gen';
import { PERSISTED_QUERY_OPTIONS, RECENT_QUERY_OPTIONS } from '@/api/queryPersistence';

export function useGame(): UseQueryResult<Game, unknown> {
  return useQuery({ ...getGameOptions(), ...PERSISTED_QUERY_OPTIONS });
}

export function useHoleAverages(
  courseId: string,
  staleTime = 0,
): UseQueryResult<HoleAverage[], unknown> {
  const options = listHoleAveragesOptions({ path: { courseId } });
  return useQuery({ ...options, ...RECENT_QUERY_OPTIONS, staleTime });
}

/** For a round in play, during which the averages do not change. Undefined for an unplayed hole. */
export function useHoleAverage(courseId: string, holeNumber: number): HoleAverage | undefined {
  const { data } = useHoleAverages(courseId, 6 * MS_PER_HOUR);
  return data?.find((average) => average.holeNumber === holeNumber);
}
