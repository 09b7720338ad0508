import type { Timestamp } from '@fairpace/domain';

import type { JoinEventRequest } from '#server/events/joining/joining.schemas';
import type { EventDetail } from '#server/events/events.schemas';
import type { StartSheet } from '#server/events/flights/eventFlights.schemas';

import type { ApiClient } from '../apiClient.ts';
import { DEMO_LOGINS } from '../seed/logins.ts';
import { signIn } from './accounts.ts';

/** By tee time, the requests that join the flights of the demo organiser's live events. */
export async function listEventEntries(
  anonymousApi: ApiClient,
  courseId: string,
): Promise<Map<Timestamp, JoinEventRequest>> {
  const api = await signIn(anonymousApi, DEMO_LOGINS.heronLakes.organiser.email);
  const events = await api.sendRequest<EventDetail[]>('GET', '/events');
  const startSheets = await Promise.all(
    events
      .filter((event) => event.status === 'live' && event.courseId === courseId)
      .map((event) => api.sendRequest<StartSheet>('GET', `/events/${event.id}/flights`)),
  );
  return new Map(
    startSheets
      .flatMap((startSheet) => startSheet.flights)
      .filter((flight) => flight.startHole === 1)
      .map(({ teeTime, code, participants }) => [
        teeTime,
        { code, participantId: participants[0]?.id },
      ]),
  );
}
