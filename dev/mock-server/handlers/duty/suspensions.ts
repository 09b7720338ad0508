import type * as Api from '@/api/generated';

import { createHandler, findRecord } from '../../createHandler';
import { defineRecords } from '../../records';
import { liveFlightRecords } from '../flights/liveFlights';

export const acknowledgementRecords = defineRecords<Api.SuspensionAcknowledgements>(() => ({
  utcOffsetMinutes: 0,
  acknowledgedFlightCount: 0,
  unacknowledgedFlights: [],
}));

export const suspensionHandlers = [
  createHandler<Api.SuspendPlayData, Api.SuspendPlayResponse>(
    'post',
    '/courses/{courseId}/suspensions',
    ({ body }) => {
      const suspension = { id: body.id, reason: body.reason, startedAt: Date.now(), endedAt: null };
      liveFlightRecords.suspensions.push(suspension);
      return suspension;
    },
  ),
  createHandler<Api.ResumePlayData, Api.ResumePlayResponse>(
    'post',
    '/courses/{courseId}/suspensions/{suspensionId}/end',
    ({ path }) =>
      Object.assign(findRecord(liveFlightRecords.suspensions, path.suspensionId), {
        endedAt: Date.now(),
      }),
  ),
  createHandler<Api.GetSuspensionAcknowledgementsData, Api.GetSuspensionAcknowledgementsResponse>(
    'get',
    '/courses/{courseId}/suspensions/{suspensionId}/acknowledgements',
    () => acknowledgementRecords,
  ),
];
