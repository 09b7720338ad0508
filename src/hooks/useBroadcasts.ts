import { useQueryClient } from '@tanstack/react-query';

import {
  type BroadcastResult,
  delayCourseFlights,
  delayEventFlights,
  sendCourseBroadcast,
  sendEventBroadcast,
} from '@/api/generated';
import { getStartSheetQueryKey } from '@/api/generated/@tanstack/react-query.gen';
import type { FlightScope } from '@/api/liveFlights';
import { refetchAfterChange } from '@/api/refetchAfterChange';

import { type Mutation, useIdempotentMutation } from './useIdempotentMutation';
import { useLiveFlightsRefetch } from './useLiveFlights';

export function useSendBroadcast(scope: FlightScope): Mutation<string, BroadcastResult> {
  return useIdempotentMutation((id, body: string) =>
    'courseId' in scope
      ? sendCourseBroadcast({ path: scope, body: { id, body } })
      : sendEventBroadcast({ path: scope, body: { id, body } }),
  );
}

export function useDelayFlights(scope: FlightScope): Mutation<number, BroadcastResult> {
  const client = useQueryClient();
  const refetchFlights = useLiveFlightsRefetch();
  return useIdempotentMutation(
    (id, minutes: number) =>
      'courseId' in scope
        ? delayCourseFlights({ path: scope, body: { id, minutes } })
        : delayEventFlights({ path: scope, body: { id, minutes } }),
    () =>
      Promise.all([
        refetchFlights(),
        'eventId' in scope && refetchAfterChange(client, getStartSheetQueryKey({ path: scope })),
      ]),
  );
}
