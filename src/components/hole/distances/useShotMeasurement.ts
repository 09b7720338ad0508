import { calculateDistanceMeters, type LatLng } from '@fairpace/domain';
import useLatestCallback from 'use-latest-callback';

import { useToast } from '@/components/common';
import { useFlightActions } from '@/hooks/activeFlight/useActiveFlight';
import { useFlightState } from '@/hooks/activeFlight/useFlightClient';
import { type DistanceUnit, formatDistance } from '@/utils';

interface ShotMeasurement {
  /** Null while no shot is being measured. */
  start: LatLng | null;
  /** From `start` to the golfer, or null without either. */
  meters: number | null;
  toggleMeasurement: () => void;
}

export function useShotMeasurement(position: LatLng | null, unit: DistanceUnit): ShotMeasurement {
  const showToast = useToast();
  const { setShotStart } = useFlightActions();
  const start = useFlightState(({ cachedFlight }) => cachedFlight?.shotStart ?? null);
  const meters = start && position && calculateDistanceMeters(start, position);

  const toggleMeasurement = useLatestCallback(() => {
    void setShotStart(start ? null : position);
    if (meters !== null) showToast(`Your shot went ${formatDistance(meters, unit)}`);
    else if (position) showToast('Spot marked. Now go to your ball.');
    else if (!start) showToast('Waiting for GPS. Try again in a moment.', { isError: true });
  });
  return { start, meters, toggleMeasurement };
}
