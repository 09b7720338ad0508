import {
  type BroadcastResult,
  delayCourseFlights,
  delayEventFlights,
  sendCourseBroadcast,
  sendEventBroadcast,
} from '@/api/generated';
import type { FlightScope } from '@/api/liveFlights';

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
  return useIdempotentMutation(
    (id, minutes: number) =>
      'courseId' in scope
        ? delayCourseFlights({ path: scope, body: { id, minutes } })
        : delayEventFlights({ path: scope, body: { id, minutes } }),
    useLiveFlightsRefetch(),
  );
}
