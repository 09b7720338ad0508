import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { getTeeTimeOffer, type OwnBooking, type TeeTime, type TeeTimeOffer } from '@/api/generated';
import {
  listComingTeeTimesOptions,
  listOwnBookingsOptions,
} from '@/api/generated/@tanstack/react-query.gen';
import { LIVE_REFETCH_INTERVAL_MS } from '@/api/queryClient';

import { useCurrentUser } from '../account/useSession';

export function useTeeTimeOffer(code: string): UseQueryResult<TeeTimeOffer, unknown> {
  return useQuery({
    queryKey: ['teeTimeOffer', code],
    queryFn: async () => (await getTeeTimeOffer({ body: { code } })).data,
    gcTime: 0,
    // Repeating an unknown code would count as further guesses.
    refetchInterval: ({ state }) => state.status === 'success' && LIVE_REFETCH_INTERVAL_MS,
  });
}

/** The course's bookings near the current time that nobody has joined. */
export function useFreeTeeTimes(courseId: string): TeeTime[] {
  const { data = [] } = useQuery({
    ...listComingTeeTimesOptions({ path: { courseId } }),
    refetchInterval: LIVE_REFETCH_INTERVAL_MS,
  });
  return data.filter(({ isTaken }) => !isTaken);
}

export function useOwnBookings(): OwnBooking[] {
  const { isEmailVerified } = useCurrentUser();
  return useQuery({ ...listOwnBookingsOptions(), enabled: isEmailVerified }).data ?? [];
}
