import { useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';

import {
  assignParticipants,
  deleteEventFlight,
  drawEventFlights,
  type DrawRequest,
  type EventFlightRequest,
  type FlightAssignment,
  type HoleClosureRequest,
  saveEventFlight,
  setEventHoleClosure,
  setParticipantStatus,
  type StartSheet,
} from '@/api/generated';
import { getStartSheetOptions } from '@/api/generated/@tanstack/react-query.gen';
import { LIVE_REFETCH_INTERVAL_MS } from '@/api/queryClient';
import { refetchAfterChange } from '@/api/refetchAfterChange';

import type { Mutation } from '../common/useIdempotentMutation';
import { useSocketEvent } from '../common/useSocket';
import { useEventMutation } from './useEvents';

type FlightValues = EventFlightRequest & { flightId: string };

export interface AssignmentPlan {
  assignments: FlightAssignment[];
  /** A replaced participant who has scores, and therefore cannot leave the flight. */
  withdrawnParticipantId?: string;
}

export function useStartSheet(eventId: string): UseQueryResult<StartSheet, unknown> {
  const queryClient = useQueryClient();
  const options = getStartSheetOptions({ path: { eventId } });
  const query = useQuery({ ...options, refetchInterval: LIVE_REFETCH_INTERVAL_MS });

  // A delay or a start changes a waiting flight without a `leaderboard:update`.
  useSocketEvent('flight:update', ({ flights: updates }) => {
    const isOutdated = query.data?.flights.some(
      ({ id, hasStarted }) =>
        !hasStarted && updates.some((update) => update.flightId === id && !update.isPositionOnly),
    );
    if (isOutdated) void refetchAfterChange(queryClient, options.queryKey);
  });
  return query;
}

export function useDrawFlights(eventId: string): Mutation<DrawRequest, StartSheet> {
  return useEventMutation(eventId, (body: DrawRequest) =>
    drawEventFlights({ path: { eventId }, body }),
  );
}

export function useSaveEventFlight(eventId: string): Mutation<FlightValues> {
  return useEventMutation(eventId, ({ flightId, ...body }: FlightValues) =>
    saveEventFlight({ path: { eventId, flightId }, body }),
  );
}

export function useDeleteEventFlight(eventId: string): Mutation<string> {
  return useEventMutation(eventId, (flightId: string) =>
    deleteEventFlight({ path: { eventId, flightId } }),
  );
}

export function useSetHoleClosure(eventId: string): Mutation<HoleClosureRequest> {
  return useEventMutation(eventId, (body: HoleClosureRequest) =>
    setEventHoleClosure({ path: { eventId }, body }),
  );
}

export function useAssignParticipants(eventId: string): Mutation<AssignmentPlan> {
  return useEventMutation(
    eventId,
    async ({ assignments, withdrawnParticipantId }: AssignmentPlan) => {
      // First, because a withdrawn participant does not count towards the flight's limit.
      if (withdrawnParticipantId) {
        await setParticipantStatus({
          path: { eventId, participantId: withdrawnParticipantId },
          body: { status: 'withdrawn' },
        });
      }
      return assignParticipants({ path: { eventId }, body: { assignments } });
    },
  );
}
