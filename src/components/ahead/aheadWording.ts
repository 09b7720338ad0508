import type { FlightAhead, FlightsAhead } from '@/api/generated';
import { formatCount } from '@/utils';

/** The title of the flight at `index` in the list, which is nearest first. */
export function formatFlightTitle(index: number): string {
  return index === 0 ? 'Next flight' : `${index + 1} flights ahead`;
}

export function describeFlightState({
  hasPosition,
  isBlocking,
  delayCause,
}: Pick<FlightAhead, 'hasPosition' | 'isBlocking' | 'delayCause'>): string | null {
  if (!hasPosition) return 'No position';
  if (isBlocking) return 'Slow play';
  return delayCause === 'flight_ahead' ? 'Held up' : null;
}

/** Says where the flight's delay comes from. Null when there is none, or its cause is unknown. */
export function describeDelaySource({ pace, flights }: FlightsAhead): string | null {
  if (pace.delayCause === 'own_pace') {
    return pace.blockedFlightCount > 0
      ? `You are holding up ${formatCount(pace.blockedFlightCount, 'flight')}. Please pick up the pace.`
      : 'Your flight has lost time. Please pick up the pace.';
  }
  const blockingIndex = flights.findIndex(({ isBlocking }) => isBlocking);
  if (blockingIndex === 0) return 'The delay starts with the next flight.';
  if (blockingIndex > 0) return `The delay starts ${formatFlightTitle(blockingIndex)}.`;
  return pace.delayCause === 'flight_ahead' ? 'The course is busy. The delay is not yours.' : null;
}
