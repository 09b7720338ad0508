import type { CourseDraft } from '@fairpace/domain';
import {
  useMutation,
  type UseMutationResult,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';

import {
  type CourseSetup,
  createCourse,
  deleteCourse,
  publishCourse,
  type SaveCourseRequest,
  saveCourseSetup,
  unpublishCourse,
} from '@/api/generated';
import {
  getCourseSetupOptions,
  getCourseSetupQueryKey,
  listClubCoursesQueryKey,
} from '@/api/generated/@tanstack/react-query.gen';

import { useStaffScope } from '../staff/useStaffScope';
import { useCourseChanges } from './useCourseChanges';
import { useWriteStoredCourse } from './useStoredCourse';

type SetupMutation<Variables> = UseMutationResult<CourseSetup, Error, Variables>;

export function useCourseSetup(courseId: string): UseQueryResult<CourseSetup, unknown> {
  const query = useQuery({
    ...getCourseSetupOptions({ path: { courseId } }),
    refetchOnWindowFocus: false,
  });
  useCourseChanges(courseId, ['setup'], query.refetch);
  return query;
}

function useInvalidateCourseList(): () => Promise<void> {
  const queryClient = useQueryClient();
  const queryKey = listClubCoursesQueryKey({ path: { clubId: useStaffScope().club.id } });
  return () => queryClient.invalidateQueries({ queryKey });
}

function useSetupMutation<Variables>(
  courseId: string,
  sendRequest: (variables: Variables) => Promise<{ data: CourseSetup }>,
): SetupMutation<Variables> {
  const queryClient = useQueryClient();
  const invalidateCourseList = useInvalidateCourseList();
  const queryKey = getCourseSetupQueryKey({ path: { courseId } });
  return useMutation({
    mutationFn: async (variables: Variables) => (await sendRequest(variables)).data,
    onSuccess: (setup) => {
      queryClient.setQueryData(queryKey, setup);
      return invalidateCourseList();
    },
    // A refusal can mean that the server has a newer revision.
    onError: () => void queryClient.invalidateQueries({ queryKey }),
  });
}

export function useCreateCourse(): SetupMutation<CourseDraft> {
  const path = { clubId: useStaffScope().club.id };
  const [id] = useState(randomUUID);
  return useSetupMutation(id, (course) => createCourse({ path, body: { id, course } }));
}

export function useSaveCourse(courseId: string): SetupMutation<SaveCourseRequest> {
  return useSetupMutation(courseId, (body) => saveCourseSetup({ path: { courseId }, body }));
}

/** The variable is the revision to publish. */
export function usePublishCourse(courseId: string): SetupMutation<number> {
  return useSetupMutation(courseId, (revision) =>
    publishCourse({ path: { courseId }, body: { revision } }),
  );
}

export function useUnpublishCourse(courseId: string): SetupMutation<void> {
  return useSetupMutation(courseId, () => unpublishCourse({ path: { courseId } }));
}

export function useDeleteCourse(courseId: string): UseMutationResult<unknown, Error, void> {
  const invalidateCourseList = useInvalidateCourseList();
  const { mutate: writeStoredCourse } = useWriteStoredCourse(courseId);
  return useMutation({
    mutationFn: () => deleteCourse({ path: { courseId } }),
    onSuccess: () => {
      writeStoredCourse(null);
      return invalidateCourseList();
    },
  });
}
