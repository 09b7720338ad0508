import type * as Api from '@/api/generated';

import { createHandler } from '../../createHandler';
import { liveFlightRecords } from '../flights/liveFlights';

function countRecipients(): Api.BroadcastResult {
  return { flightCount: liveFlightRecords.flights.length };
}

export const broadcastHandlers = [
  createHandler<Api.SendCourseBroadcastData, Api.SendCourseBroadcastResponse>(
    'post',
    '/courses/{courseId}/broadcasts',
    countRecipients,
  ),
  createHandler<Api.SendEventBroadcastData, Api.SendEventBroadcastResponse>(
    'post',
    '/events/{eventId}/broadcasts',
    countRecipients,
  ),
];
