import {
  type InfiniteData,
  matchQuery,
  type Query,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  useMutation,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import { uniqBy } from 'es-toolkit';

import {
  createEvent,
  type CreateEventRequest,
  deleteEvent,
  duplicateEvent,
  type DuplicateEventRequest,
  type EventDetail,
  type EventSettings,
  type EventStatusRequest,
  setEventStatus,
  updateEvent,
} from '@/api/generated';
import {
  getEventOptions,
  listEventsInfiniteOptions,
  listEventsQueryKey,
} from '@/api/generated/@tanstack/react-query.gen';
import { LIVE_REFETCH_INTERVAL_MS } from '@/api/queryClient';
import { refetchAfterChange } from '@/api/refetchAfterChange';

import type { Mutation } from '../common/useIdempotentMutation';
import { useSocketEvent } from '../common/useSocket';

const PAGE_SIZE = 30;

/** A player's score changes neither the event's settings nor its late scores. */
function dependsOnScores(query: Query): boolean {
  return !['getEvent', 'listLateScores'].some((_id) => matchQuery({ queryKey: [{ _id }] }, query));
}

/** Returns a function that refetches the query of every operation under /events/{eventId}. */
function useEventRefetch(eventId: string): () => Promise<void> {
  const queryClient = useQueryClient();
  return () => refetchAfterChange(queryClient, [{ path: { eventId } }]);
}

/** An event that was created between two requests moves another one into the next page. */
function selectEvents({ pages }: InfiniteData<EventDetail[]>): EventDetail[] {
  return uniqBy(pages.flat(), ({ id }) => id);
}

/** The events that the user manages at one club: live ones, drafts, and then results. */
export function useEvents(
  clubId: string,
  isVisible: boolean,
): UseInfiniteQueryResult<EventDetail[], unknown> {
  return useInfiniteQuery({
    ...listEventsInfiniteOptions({ query: { clubId, order: 'status', limit: PAGE_SIZE } }),
    initialPageParam: 0,
    getNextPageParam: (page, pages) => (page.length < PAGE_SIZE ? null : pages.length * PAGE_SIZE),
    select: selectEvents,
    // Subscribing again refetches, so the list is current after an event's page closes.
    subscribed: isVisible,
  });
}

/** The event. While this is mounted, all of the event's queries follow `leaderboard:update`. */
export function useEvent(eventId: string): UseQueryResult<EventDetail, unknown> {
  const queryClient = useQueryClient();
  const refetchQueries = useEventRefetch(eventId);
  useSocketEvent('connect', refetchQueries);
  useSocketEvent('leaderboard:update', (update) => {
    if (update.eventId !== eventId) return;
    const predicate = update.isScoreOnly ? dependsOnScores : undefined;
    void refetchAfterChange(queryClient, [{ path: { eventId } }], predicate);
  });
  return useQuery({
    ...getEventOptions({ path: { eventId } }),
    refetchInterval: LIVE_REFETCH_INTERVAL_MS,
  });
}

/** A write that stays pending until the event's visible queries show its result. */
export function useEventMutation<Variables, Result>(
  eventId: string,
  sendRequest: (variables: Variables) => Promise<{ data: Result }>,
): Mutation<Variables, Result> {
  const refetchQueries = useEventRefetch(eventId);
  return useMutation({
    mutationFn: async (variables: Variables) => (await sendRequest(variables)).data,
    onSuccess: refetchQueries,
    // A refusal usually means that the page is out of date.
    onError: () => void refetchQueries(),
  });
}

export function useCreateEvent(): Mutation<CreateEventRequest, EventDetail> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: async (body: CreateEventRequest) => (await createEvent({ body })).data,
    onSuccess: () => void queryClient.invalidateQueries({ queryKey: listEventsQueryKey() }),
  });
}

export function useDuplicateEvent(eventId: string): Mutation<DuplicateEventRequest, EventDetail> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: async (body: DuplicateEventRequest) =>
      (await duplicateEvent({ path: { eventId }, body })).data,
    onSuccess: () => void queryClient.invalidateQueries({ queryKey: listEventsQueryKey() }),
  });
}

export function useUpdateEvent(eventId: string): Mutation<EventSettings> {
  return useEventMutation(eventId, (body: EventSettings) =>
    updateEvent({ path: { eventId }, body }),
  );
}

export function useSetEventStatus(eventId: string): Mutation<EventStatusRequest> {
  return useEventMutation(eventId, (body: EventStatusRequest) =>
    setEventStatus({ path: { eventId }, body }),
  );
}

export function useDeleteEvent(eventId: string): Mutation<void> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () => deleteEvent({ path: { eventId } }),
    onSuccess: () => queryClient.resetQueries({ queryKey: listEventsQueryKey() }),
  });
}
