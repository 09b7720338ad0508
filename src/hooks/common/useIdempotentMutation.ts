import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { isEqual } from 'es-toolkit';
import { randomUUID } from 'expo-crypto';
import { useRef } from 'react';

export type Mutation<Variables, Result = unknown> = UseMutationResult<Result, Error, Variables>;

/**
 * Passes a request id to `sendRequest`. A retry with equal variables repeats the id, so a request
 * whose response was lost takes effect once.
 */
export function useIdempotentMutation<Variables, Result>(
  sendRequest: (id: string, variables: Variables) => Promise<{ data: Result }>,
  onSuccess?: (result: Result) => unknown,
): Mutation<Variables, Result> {
  const unconfirmedRequest = useRef<{ id: string; variables: Variables }>(null);

  return useMutation({
    mutationFn: async (variables: Variables) => {
      const previous = unconfirmedRequest.current;
      const id = previous && isEqual(previous.variables, variables) ? previous.id : randomUUID();
      unconfirmedRequest.current = { id, variables };
      const { data } = await sendRequest(id, variables);
      unconfirmedRequest.current = null;
      return data;
    },
    onSuccess,
  });
}
