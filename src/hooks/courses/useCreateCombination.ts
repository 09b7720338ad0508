import { joinNines, type Nine, type NineSource } from '@fairpace/domain';
import { useMutation } from '@tanstack/react-query';

import { type CourseSetup, getCourseSetup } from '@/api/generated';

import type { Mutation } from '../common/useIdempotentMutation';
import { useCreateCourse } from './useCourseSetup';

/** A nine, with a course that plays it and supplies its cards. */
export interface ClubNine extends Nine {
  courseId: string;
  nineIndex: number;
}

interface Combination {
  name: string;
  first: ClubNine;
  second: ClubNine;
}

async function fetchNineSource({ courseId, nineIndex }: ClubNine): Promise<NineSource> {
  const { data } = await getCourseSetup({ path: { courseId } });
  return { course: data.course, nineIndex };
}

export function useCreateCombination(): Mutation<Combination, CourseSetup> {
  const creation = useCreateCourse();
  return useMutation({
    mutationFn: async ({ name, first, second }: Combination) => {
      const course = joinNines(
        ...(await Promise.all([fetchNineSource(first), fetchNineSource(second)])),
      );
      const nines = [first, second].map((nine) => ({ id: nine.id, name: nine.name }));
      return creation.mutateAsync({ ...course, name, nines, unassignedShapes: [] });
    },
  });
}
