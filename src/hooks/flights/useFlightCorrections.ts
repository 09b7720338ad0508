import type { Timestamp } from '@fairpace/domain';
import { useMutation, useQuery, type UseQueryResult } from '@tanstack/react-query';

import {
  changeFlightPlan,
  correctStartTime,
  createUntrackedFlight,
  type Flight,
  type FlightCommandRequest,
  getFlight,
  type PlanChangeRequest,
  removeFlight,
  restoreFlight,
  sendFlightCommand,
  undoFlightCommand,
  type UntrackedFlightRequest,
} from '@/api/generated';

import { type Mutation, useIdempotentMutation } from '../common/useIdempotentMutation';
import { useLiveFlightsRefetch } from './useLiveFlights';

type UntrackedFlight = Omit<UntrackedFlightRequest, 'id'>;

/** What can be undone. It loads only on `refetch`, because any colleague or golfer can change it. */
export function useCorrectionState(
  flightId: string,
): UseQueryResult<Pick<Flight, 'lastCommand' | 'removalReason'>> {
  return useQuery({
    queryKey: ['flight-corrections', flightId],
    queryFn: async () => (await getFlight({ path: { flightId } })).data,
    enabled: false,
    gcTime: 0,
  });
}

export function useSendFlightCommand(flightId: string): Mutation<FlightCommandRequest, Flight> {
  return useIdempotentMutation(
    (id, command: FlightCommandRequest) =>
      sendFlightCommand({ path: { flightId }, body: { ...command, id } }),
    useLiveFlightsRefetch(),
  );
}

export function useUndoFlightCommand(flightId: string): Mutation<string> {
  return useMutation({
    mutationFn: (commandId: string) => undoFlightCommand({ path: { flightId, commandId } }),
    onSuccess: useLiveFlightsRefetch(),
  });
}

export function useCorrectStartTime(flightId: string): Mutation<Timestamp, Flight> {
  return useIdempotentMutation(
    (id, startedAt: Timestamp) => correctStartTime({ path: { flightId }, body: { id, startedAt } }),
    useLiveFlightsRefetch(),
  );
}

export function useChangeFlightPlan(flightId: string): Mutation<PlanChangeRequest> {
  return useMutation({
    mutationFn: (body: PlanChangeRequest) => changeFlightPlan({ path: { flightId }, body }),
    onSuccess: useLiveFlightsRefetch(),
  });
}

export function useSetFlightRemoved(flightId: string): Mutation<boolean> {
  return useMutation({
    mutationFn: (isRemoved: boolean) =>
      (isRemoved ? removeFlight : restoreFlight)({ path: { flightId } }),
    onSuccess: useLiveFlightsRefetch(),
  });
}

export function useCreateUntrackedFlight(courseId: string): Mutation<UntrackedFlight> {
  return useIdempotentMutation(
    (id, flight: UntrackedFlight) =>
      createUntrackedFlight({ path: { courseId }, body: { ...flight, id } }),
    useLiveFlightsRefetch(),
  );
}
