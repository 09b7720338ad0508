import { DEFAULT_EVENT_OPTIONS } from '@fairpace/domain';
import { sortBy } from 'es-toolkit';

import type * as Api from '@/api/generated';

import { createHandler, findRecord } from '../../createHandler';
import { defineRecords } from '../../records';
import { MOCK_COURSE } from '../courses/courses';

export function createMockEvent(overrides: Partial<Api.EventDetail> = {}): Api.EventDetail {
  return {
    ...DEFAULT_EVENT_OPTIONS,
    id: 'event-1',
    clubId: MOCK_COURSE.clubId,
    courseId: MOCK_COURSE.id,
    courseName: MOCK_COURSE.name,
    holeCount: MOCK_COURSE.holeCount,
    name: 'Midsummer Cup',
    date: '2027-06-12',
    format: 'stroke',
    rankingBasis: 'net',
    teeSetId: 'yellow',
    handicapAllowancePercent: 95,
    isLiveScoringEnabled: true,
    isOpenEntryEnabled: false,
    status: 'live',
    code: 'MC7X4P',
    closedAt: null,
    hasClubhouseLink: false,
    participantCount: 0,
    flightCount: 0,
    ...overrides,
  };
}

/** A live fairway challenge of today, as a golfer receives it. */
export const MOCK_EVENT_SUMMARY: Api.EventRanking['event'] = {
  ...DEFAULT_EVENT_OPTIONS,
  id: 'event-1',
  name: 'Midsummer Cup',
  get date(): string {
    return MOCK_COURSE.today;
  },
  format: 'fairway',
  rankingBasis: 'gross',
  status: 'live',
  courseId: MOCK_COURSE.id,
  courseName: MOCK_COURSE.name,
  holeCount: 18,
};

export const eventRecords = defineRecords(() => ({ events: [createMockEvent()] }));

export function updateMockEvent(
  changes: Partial<Api.EventDetail>,
  eventId = 'event-1',
): Api.EventDetail {
  return Object.assign(findRecord(eventRecords.events, eventId), changes);
}

export const eventHandlers = [
  createHandler<Api.ListEventsData, Api.ListEventsResponse>('get', '/events', ({ query }) =>
    sortBy(
      eventRecords.events.filter(({ clubId }) => clubId === query.get('clubId')),
      [({ status }) => ['live', 'draft', 'closed'].indexOf(status)],
    )
      .slice(Number(query.get('offset')))
      .slice(0, Number(query.get('limit'))),
  ),
  createHandler<Api.CreateEventData, Api.CreateEventResponse>('post', '/events', ({ body }) => {
    const event = createMockEvent({ ...body, status: 'draft' });
    eventRecords.events.push(event);
    return event;
  }),
  createHandler<Api.DuplicateEventData, Api.DuplicateEventResponse>(
    'post',
    '/events/{eventId}/copies',
    ({ path, body }) => {
      const event = {
        ...findRecord(eventRecords.events, path.eventId),
        ...body,
        status: 'draft' as const,
      };
      eventRecords.events.push(event);
      return event;
    },
  ),
  createHandler<Api.GetEventData, Api.GetEventResponse>('get', '/events/{eventId}', ({ path }) =>
    findRecord(eventRecords.events, path.eventId),
  ),
  createHandler<Api.UpdateEventData, Api.UpdateEventResponse>(
    'put',
    '/events/{eventId}',
    ({ path, body }) => updateMockEvent(body, path.eventId),
  ),
  createHandler<Api.SetEventStatusData, Api.SetEventStatusResponse>(
    'put',
    '/events/{eventId}/status',
    ({ path, body }) => updateMockEvent({ status: body.status }, path.eventId),
  ),
  createHandler<Api.DeleteEventData, void>('delete', '/events/{eventId}', ({ path }) => {
    eventRecords.events = eventRecords.events.filter(({ id }) => id !== path.eventId);
  }),
  createHandler<Api.CreateClubhouseLinkData, Api.CreateClubhouseLinkResponse>(
    'post',
    '/events/{eventId}/clubhouse-link',
    ({ path }) => {
      updateMockEvent({ hasClubhouseLink: true }, path.eventId);
      return { url: 'https://fairpace.example/console/clubhouse#token=clubhouse-token' };
    },
  ),
  createHandler<Api.RevokeClubhouseLinkData, void>(
    'delete',
    '/events/{eventId}/clubhouse-link',
    ({ path }) => {
      updateMockEvent({ hasClubhouseLink: false }, path.eventId);
    },
  ),
];
