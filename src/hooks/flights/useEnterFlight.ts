import { MS_PER_HOUR, type Timestamp } from '@fairpace/domain';
import { useMutation, type UseMutationResult, useQueryClient } from '@tanstack/react-query';

import { getErrorResponse } from '@/api/errors';
import * as api from '@/api/generated';
import {
  listOwnBookingsQueryKey,
  searchCoursesQueryKey,
} from '@/api/generated/@tanstack/react-query.gen';
import { getServerTime } from '@/stores/clockStore';

import { useFlightActions } from '../activeFlight/useActiveFlight';
import { useFlightClient } from '../activeFlight/useFlightClient';

/** Tracking that started earlier would drain the battery, and reach its time limit mid-round. */
const TRACKING_LEAD_TIME_MS = 2 * MS_PER_HOUR;

export type EnterFlightRequest =
  | { type: 'new_flight'; body: api.FlightRequest; guests: api.GuestRequest[] }
  | { type: 'flight'; body: api.JoinFlightRequest }
  | { type: 'booking'; body: api.BookingRequest }
  | { type: 'event'; body: api.EventEntryRequest };

export interface EnterFlightResult {
  flight: api.Flight;
  /** False for a later tee time: tracking then starts when the user opens the round. */
  isTracking: boolean;
}

export function shouldTrackNow(teeTime: Timestamp): boolean {
  return teeTime - getServerTime() <= TRACKING_LEAD_TIME_MS;
}

/** Resolves to null for a poster's code, and for that of a booking that nobody has joined. */
async function lookUpCode(code: string): Promise<api.CodePreview | null> {
  const body = { code };
  const { data: offer } = await api.getTeeTimeOffer({ body, throwOnError: false });
  return offer && offer.source !== 'flight' ? null : (await api.lookUpCode({ body })).data;
}

/** A mutation, because each automatic refetch of a wrong code would count as a failed guess. */
export function useCodeLookup(): UseMutationResult<api.CodePreview | null, Error, string> {
  return useMutation({ mutationFn: lookUpCode });
}

async function sendRequest(request: EnterFlightRequest): Promise<api.Flight> {
  if (request.type === 'flight') return (await api.joinFlight({ body: request.body })).data;
  if (request.type === 'booking') return (await api.joinBooking({ body: request.body })).data;
  if (request.type === 'event') return (await api.joinEvent({ body: request.body })).data;

  let flight = (await api.createFlight({ body: request.body })).data;
  for (const body of request.guests)
    flight = (await api.addGuest({ path: { flightId: flight.id }, body })).data;
  return flight;
}

/** Creates or joins a flight and opens its round. `confirmLeaving` runs if the user has another. */
export function useEnterFlight(
  confirmLeaving: () => Promise<boolean>,
): (request: EnterFlightRequest) => Promise<EnterFlightResult> {
  const queryClient = useQueryClient();
  const { sender, fetcher } = useFlightClient();
  const { trackFlight, closeFlight } = useFlightActions();

  async function switchFlight(request: EnterFlightRequest, error: unknown): Promise<api.Flight> {
    const response = getErrorResponse(error);
    if (response?.code !== 'already_in_flight' || !(await confirmLeaving())) throw error;
    await api.leaveFlight({ path: { flightId: String(response.params.flightId) } });
    await closeFlight();
    return sendRequest(request);
  }

  return async (request) => {
    // The previous round's scores and its finish can still be queued.
    await sender.flushOutbox();
    const flight = await sendRequest(request).catch((error: unknown) =>
      switchFlight(request, error),
    );
    const isTracking = shouldTrackNow(flight.plan.teeTime);
    await (isTracking ? trackFlight(flight) : fetcher.openFlight(flight));
    for (const queryKey of [searchCoursesQueryKey(), listOwnBookingsQueryKey()])
      void queryClient.invalidateQueries({ queryKey });
    return { flight, isTracking };
  };
}
