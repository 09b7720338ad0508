import type { Timestamp } from '@fairpace/domain';
import { useMutation } from '@tanstack/react-query';

import {
  correctStartTime,
  createUntrackedFlight,
  type FlightCommandRequest,
  sendFlightCommand,
  type UntrackedFlightRequest,
} from '@/api/generated';

import { type Mutation, useIdempotentMutation } from './useIdempotentMutation';
import { useLiveFlightsRefetch } from './useLiveFlights';

type UntrackedFlight = Omit<UntrackedFlightRequest, 'id'>;

export function useSendFlightCommand(flightId: string): Mutation<FlightCommandRequest> {
  return useMutation({
    mutationFn: (body: FlightCommandRequest) => sendFlightCommand({ path: { flightId }, body }),
    onSuccess: useLiveFlightsRefetch(),
  });
}

export function useCorrectStartTime(flightId: string): Mutation<Timestamp> {
  return useMutation({
    mutationFn: (startedAt: Timestamp) =>
      correctStartTime({ path: { flightId }, body: { startedAt } }),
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
