import { useQuery } from '@tanstack/react-query';

import type { Course } from '@/api/generated';
import { getCourseOptions } from '@/api/generated/@tanstack/react-query.gen';

import { useRoundSummary } from './useRoundSummary';
import { useOptionalActiveFlight } from '../activeFlight/useActiveFlight';

/** The course of one of the user's rounds. The open round needs no request. */
export function useRoundCourse(roundId: string): Course | undefined {
  const courseId = useRoundSummary(roundId).data?.courseId;
  const openCourse = useOptionalActiveFlight()?.course;
  const isOpenCourse = openCourse?.id === courseId;
  const { data } = useQuery({
    ...getCourseOptions({ path: { courseId: courseId ?? '' } }),
    enabled: courseId !== undefined && !isOpenCourse,
    staleTime: Infinity,
  });
  return isOpenCourse ? openCourse : data;
}
