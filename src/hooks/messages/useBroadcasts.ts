import { type BroadcastResult, sendCourseBroadcast, sendEventBroadcast } from '@/api/generated';
import type { FlightScope } from '@/api/liveFlights';

import { type Mutation, useIdempotentMutation } from '../common/useIdempotentMutation';

export function useSendBroadcast(scope: FlightScope): Mutation<string, BroadcastResult> {
  return useIdempotentMutation((id, body: string) =>
    'courseId' in scope
      ? sendCourseBroadcast({ path: scope, body: { id, body } })
      : sendEventBroadcast({ path: scope, body: { id, body } }),
  );
}
