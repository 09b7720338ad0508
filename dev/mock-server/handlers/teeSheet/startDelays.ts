import type * as Api from '@/api/generated';

import { createHandler, findRecord } from '../../createHandler';
import { defineRecords } from '../../records';
import { liveFlightRecords } from '../flights/liveFlights';

export const delayRecords = defineRecords<{ delays: Api.StartDelay[] }>(() => ({ delays: [] }));

export function addMockDelay(minutes: number, id = 'delay-1'): Api.BroadcastResult {
  const flightCount = liveFlightRecords.flights.length;
  delayRecords.delays.push({
    id,
    minutes,
    flightCount,
    authorName: 'Dana Moss',
    createdAt: Date.now(),
    utcOffsetMinutes: 0,
    canChange: true,
  });
  return { flightCount };
}

function listDelays(): Api.StartDelay[] {
  return delayRecords.delays.filter(({ minutes }) => minutes > 0);
}

function shortenDelay(delayId: string, change: Api.StartDelayChange): Api.BroadcastResult {
  const { flightCount } = Object.assign(findRecord(delayRecords.delays, delayId), change);
  return { flightCount };
}

export const startDelayHandlers = [
  createHandler<Api.ListCourseDelaysData, Api.ListCourseDelaysResponse>(
    'get',
    '/courses/{courseId}/delays',
    listDelays,
  ),
  createHandler<Api.DelayCourseFlightsData, Api.DelayCourseFlightsResponse>(
    'post',
    '/courses/{courseId}/delays',
    ({ body }) => addMockDelay(body.minutes, body.id),
  ),
  createHandler<Api.ShortenCourseDelayData, Api.ShortenCourseDelayResponse>(
    'put',
    '/courses/{courseId}/delays/{delayId}',
    ({ path, body }) => shortenDelay(path.delayId, body),
  ),
  createHandler<Api.ListEventDelaysData, Api.ListEventDelaysResponse>(
    'get',
    '/events/{eventId}/delays',
    listDelays,
  ),
  createHandler<Api.DelayEventFlightsData, Api.DelayEventFlightsResponse>(
    'post',
    '/events/{eventId}/delays',
    ({ body }) => addMockDelay(body.minutes, body.id),
  ),
  createHandler<Api.ShortenEventDelayData, Api.ShortenEventDelayResponse>(
    'put',
    '/events/{eventId}/delays/{delayId}',
    ({ path, body }) => shortenDelay(path.delayId, body),
  ),
];
