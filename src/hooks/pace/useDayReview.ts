import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { DayReview, DayTrack, FlightDelay } from '@/api/generated';
import {
  getDayReviewOptions,
  getFlightDelayOptions,
  listDayTracksOptions,
} from '@/api/generated/@tanstack/react-query.gen';

export function useDayReview(courseId: string, date: string): UseQueryResult<DayReview, unknown> {
  return useQuery(getDayReviewOptions({ path: { courseId, date } }));
}

/** Kept no longer than it is shown, because a golfer can delete their positions. */
export function useDayTracks(courseId: string, date: string): UseQueryResult<DayTrack[], unknown> {
  return useQuery({ ...listDayTracksOptions({ path: { courseId, date } }), gcTime: 0 });
}

export function useFlightDelay(flightId: string): UseQueryResult<FlightDelay, unknown> {
  return useQuery(getFlightDelayOptions({ path: { flightId } }));
}
