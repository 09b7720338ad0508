import { useMutation, useQueryClient } from '@tanstack/react-query';

import { deleteHoleCondition, type HoleCondition, saveHoleCondition } from '@/api/generated';
import { getCourseQueryKey, getFlagsQueryKey } from '@/api/generated/@tanstack/react-query.gen';

import type { Mutation } from '../common/useIdempotentMutation';

function useConditionMutation<Variables>(
  courseId: string,
  mutationFn: (variables: Variables) => Promise<unknown>,
): Mutation<Variables> {
  const queryClient = useQueryClient();
  const queryKeys = [
    getCourseQueryKey({ path: { courseId } }),
    getFlagsQueryKey({ path: { courseId } }),
  ];
  return useMutation({
    mutationFn,
    onSuccess: () =>
      Promise.all(queryKeys.map((queryKey) => queryClient.invalidateQueries({ queryKey }))),
  });
}

export function useSaveCondition(courseId: string): Mutation<HoleCondition> {
  return useConditionMutation(courseId, ({ id, ...body }: HoleCondition) =>
    saveHoleCondition({ path: { courseId, conditionId: id }, body }),
  );
}

/** The variable is the condition's id. */
export function useDeleteCondition(courseId: string): Mutation<string> {
  return useConditionMutation(courseId, (conditionId: string) =>
    deleteHoleCondition({ path: { courseId, conditionId } }),
  );
}
