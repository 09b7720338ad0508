import type { CourseDraft } from '@fairpace/domain';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { memoize } from 'es-toolkit';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';

import { createCourse } from '@/api/generated';

import { useStaffScope } from '../staff/useStaffScope';

/** Creates drafts in sequence, so that each finds the nines of the earlier ones. A retry repeats none. */
export function useCreateCourses(): UseMutationResult<void, Error, CourseDraft[]> {
  const path = { clubId: useStaffScope().club.id };
  const [getCourseId] = useState(() => memoize((_name: string) => randomUUID()));
  return useMutation({
    mutationFn: async (courses) => {
      for (const course of courses)
        await createCourse({ path, body: { id: getCourseId(course.name), course } });
    },
  });
}
