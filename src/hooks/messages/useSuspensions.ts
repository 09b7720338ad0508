import { useMutation, useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';

import {
  resumePlay,
  suspendPlay,
  type SuspensionAcknowledgements,
  type SuspensionRequest,
} from '@/api/generated';
import { getSuspensionAcknowledgementsOptions } from '@/api/generated/@tanstack/react-query.gen';
import { LIVE_REFETCH_INTERVAL_MS } from '@/api/queryClient';
import { refetchAfterChange } from '@/api/refetchAfterChange';

import { type Mutation, useIdempotentMutation } from '../common/useIdempotentMutation';
import { useSocketEvent } from '../common/useSocket';
import { useLiveFlightsRefetch } from '../flights/useLiveFlights';

export function useSuspendPlay(courseId: string): Mutation<Omit<SuspensionRequest, 'id'>> {
  return useIdempotentMutation(
    (id, request) => suspendPlay({ path: { courseId }, body: { ...request, id } }),
    useLiveFlightsRefetch(),
  );
}

export function useResumePlay(courseId: string, suspensionId: string): Mutation<void> {
  return useMutation({
    mutationFn: () => resumePlay({ path: { courseId, suspensionId } }),
    onSuccess: useLiveFlightsRefetch(),
  });
}

export function useSuspensionAcknowledgements(
  courseId: string,
  suspensionId: string,
): UseQueryResult<SuspensionAcknowledgements, unknown> {
  const client = useQueryClient();
  const options = getSuspensionAcknowledgementsOptions({ path: { courseId, suspensionId } });
  const refetchAcknowledgements = (): void => void refetchAfterChange(client, options.queryKey);

  useSocketEvent('connect', refetchAcknowledgements);
  useSocketEvent('message:ack', ({ message }) => {
    if (message.broadcastId === suspensionId) refetchAcknowledgements();
  });
  return useQuery({ ...options, refetchInterval: LIVE_REFETCH_INTERVAL_MS });
}
