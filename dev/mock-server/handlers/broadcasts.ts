import type * as Api from '@/api/generated';

import { createHandler } from '../createHandler';
import { defineRecords } from '../records';
import { liveFlightRecords } from './liveFlights';

export const broadcastRecords = defineRecords<{ requests: Api.BroadcastRequest[] }>(() => ({
  requests: [],
}));

function storeBroadcast({ body }: { body: Api.BroadcastRequest }): Api.BroadcastResult {
  broadcastRecords.requests.push(body);
  return { flightCount: liveFlightRecords.flights.length };
}

export const broadcastHandlers = [
  createHandler<Api.SendCourseBroadcastData, Api.SendCourseBroadcastResponse>(
    'post',
    '/courses/{courseId}/broadcasts',
    storeBroadcast,
  ),
  createHandler<Api.SendEventBroadcastData, Api.SendEventBroadcastResponse>(
    'post',
    '/events/{eventId}/broadcasts',
    storeBroadcast,
  ),
];
