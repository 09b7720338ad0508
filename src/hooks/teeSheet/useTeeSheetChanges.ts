import { useMutation } from '@tanstack/react-query';

import {
  type AbsenceRequest,
  type BookingsRequest,
  type FlightMerge,
  issuePoster,
  mergeFlights,
  type Poster,
  saveBookings,
  separateFlight,
  setGroupAbsence,
  setTeeTimes,
  type TeeTimesRequest,
} from '@/api/generated';

import type { Mutation } from '../common/useIdempotentMutation';
import { useTeeSheetRefetch } from './useTeeSheet';

interface TeeSheetChanges {
  isPending: boolean;
  saveBookings: (body: BookingsRequest) => Promise<unknown>;
  setAbsence: (body: AbsenceRequest) => Promise<unknown>;
  setTeeTimes: (body: TeeTimesRequest) => Promise<unknown>;
  separateFlight: (mergedFlightId: string) => Promise<unknown>;
}

/** Stays pending until the sheet shows the change, so that a second tap cannot repeat it. */
export function useTeeSheetMutation<Variables, Result>(
  sendRequest: (variables: Variables) => Promise<{ data: Result }>,
): Mutation<Variables, Result> {
  const refetchSheet = useTeeSheetRefetch();
  return useMutation({
    mutationFn: async (variables: Variables) => (await sendRequest(variables)).data,
    onSuccess: refetchSheet,
  });
}

export function useTeeSheetChanges(courseId: string): TeeSheetChanges {
  const { mutateAsync, isPending } = useTeeSheetMutation(
    (sendRequest: () => Promise<{ data: unknown }>) => sendRequest(),
  );
  const path = { courseId };
  return {
    isPending,
    saveBookings: (body) => mutateAsync(() => saveBookings({ path, body })),
    setAbsence: (body) => mutateAsync(() => setGroupAbsence({ path, body })),
    setTeeTimes: (body) => mutateAsync(() => setTeeTimes({ path, body })),
    separateFlight: (mergedFlightId) =>
      mutateAsync(() => separateFlight({ path: { courseId, mergedFlightId } })),
  };
}

export function useSaveBookings(courseId: string): Mutation<BookingsRequest> {
  return useTeeSheetMutation((body: BookingsRequest) => saveBookings({ path: { courseId }, body }));
}

export function useMergeFlights(courseId: string): Mutation<[string, string], FlightMerge> {
  return useTeeSheetMutation((flightIds: [string, string]) =>
    mergeFlights({ path: { courseId }, body: { flightIds } }),
  );
}

/** The variable is the code to replace, if any. */
export function useIssuePoster(clubId: string): Mutation<string | undefined, Poster> {
  return useMutation({
    mutationFn: async (replacedCode: string | undefined) =>
      (await issuePoster({ path: { clubId }, body: { replacedCode } })).data,
  });
}
