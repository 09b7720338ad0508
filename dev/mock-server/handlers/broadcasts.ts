import type * as Api from '@/api/generated';

import { createHandler } from '../createHandler';
import { defineRecords } from '../records';
import { liveFlightRecords } from './liveFlights';

type BroadcastBody = Api.BroadcastRequest | Api.StartDelayRequest;

export const broadcastRecords = defineRecords<{ requests: BroadcastBody[] }>(() => ({
  requests: [],
}));

function storeBroadcast({ body }: { body: BroadcastBody }): Api.BroadcastResult {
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
  createHandler<Api.DelayCourseFlightsData, Api.DelayCourseFlightsResponse>(
    'post',
    '/courses/{courseId}/delays',
    storeBroadcast,
  ),
  createHandler<Api.DelayEventFlightsData, Api.DelayEventFlightsResponse>(
    'post',
    '/events/{eventId}/delays',
    storeBroadcast,
  ),
];
