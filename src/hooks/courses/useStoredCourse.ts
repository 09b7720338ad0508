import type { CourseDraft, Timestamp } from '@fairpace/domain';
import {
  useMutation,
  type UseMutationResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';

import type { CourseSetup } from '@/api/generated';
import {
  createUserKey,
  readStoredValue,
  removeStoredValue,
  writeStoredValue,
} from '@/services/storage/storage';

import { useCurrentUser } from '../account/useSession';

/** The phone's copy of a course that is being edited. */
export interface StoredCourse {
  /** The revision that `editedCourse` is based on. */
  setup: CourseSetup;
  fetchedAt: Timestamp;
  /** Null without unsaved edits. */
  editedCourse: CourseDraft | null;
}

function useStorageKey(courseId: string): string {
  return createUserKey(useCurrentUser().id, `course-setup:${courseId}`);
}

/** Reads the copy once for each mount of the caller. */
export function useStoredCourse(courseId: string): UseQueryResult<StoredCourse | null> {
  const storageKey = useStorageKey(courseId);
  return useQuery({
    queryKey: ['storedCourse', storageKey],
    queryFn: () => readStoredValue<StoredCourse>(storageKey),
    networkMode: 'always',
    staleTime: 'static',
    gcTime: 0,
  });
}

/** The variable is the new copy, or null to remove it. */
export function useWriteStoredCourse(
  courseId: string,
): UseMutationResult<void, Error, StoredCourse | null> {
  const storageKey = useStorageKey(courseId);
  return useMutation({
    // Mutations of one scope run in series, so the last edit is the last write.
    scope: { id: storageKey },
    mutationFn: (course: StoredCourse | null) =>
      course ? writeStoredValue(storageKey, course) : removeStoredValue(storageKey),
  });
}
