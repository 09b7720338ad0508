import {
  calculateDistanceMeters,
  type LatLng,
  MS_PER_MINUTE,
  MS_PER_SECOND,
} from '@fairpace/domain';
import { queryOptions, useQuery, useQueryClient } from '@tanstack/react-query';

import { collectPositions } from '@/services/location/collectPositions';
import type { DevicePosition, LocationService } from '@/services/location/types';

import { useFlightClient, useFlightRuntime } from '../activeFlight/useFlightClient';
import { useLocationAccess } from './useLocation';

/** From the centre, it covers the clubhouse and the car park of a long links course. */
const COURSE_RADIUS_METERS = 2500;
const MAX_POSITION_AGE_MS = MS_PER_MINUTE;
/** Starting a round waits at most this long for GPS. */
const POSITION_TIMEOUT_MS = 2 * MS_PER_SECOND;

interface CoursePresence {
  /** False while the position is unknown. */
  isAway: boolean;
  /** Waits for a position, also just after the permission was granted. */
  checkIsAway: () => Promise<boolean>;
}

/** Any accuracy is accepted, because a round is often started indoors. */
async function findFirstPosition(
  location: LocationService,
  signal: AbortSignal,
): Promise<DevicePosition | null> {
  const [position] = await collectPositions(location, {
    maxAgeMs: MAX_POSITION_AGE_MS,
    timeoutMs: POSITION_TIMEOUT_MS,
    isSufficient: () => true,
    signal,
  });
  return position ?? null;
}

/** Compares one position with `courseCentre`. The position never leaves the phone. */
export function useCoursePresence(courseCentre: LatLng | undefined): CoursePresence {
  const queryClient = useQueryClient();
  const { location } = useFlightClient().services;
  const { access } = useFlightRuntime();
  const isGranted = useLocationAccess().access === 'granted';
  const positionQuery = queryOptions({
    queryKey: ['firstPosition'],
    queryFn: ({ signal }) => findFirstPosition(location, signal).catch(() => null),
    networkMode: 'always',
    staleTime: MAX_POSITION_AGE_MS,
    gcTime: 0,
  });
  const { data } = useQuery({ ...positionQuery, enabled: isGranted });

  function isPositionAway(position: DevicePosition | null | undefined): boolean {
    if (!position || !courseCentre) return false;
    const distanceMeters = calculateDistanceMeters(position, courseCentre);
    return distanceMeters > COURSE_RADIUS_METERS + (position.accuracyMeters ?? 0);
  }

  return {
    isAway: isPositionAway(data),
    checkIsAway: async () =>
      access.isGranted() && isPositionAway(await queryClient.fetchQuery(positionQuery)),
  };
}
