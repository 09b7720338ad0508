import type { FlightAhead, FlightsAhead } from '@/api/generated';
import { formatCount, formatHoleSpan } from '@/utils';

/** The title of the flight at `index` in the list, which is nearest first. */
export function formatFlightTitle(index: number): string {
  return index === 0 ? 'Next flight' : `${index + 1} flights ahead`;
}

export function describeFlightState({
  hasPosition,
  isEstimated,
  isBlocking,
  delayCause,
}: Pick<FlightAhead, 'hasPosition' | 'isEstimated' | 'isBlocking' | 'delayCause'>): string | null {
  if (isBlocking) return 'Slow play';
  if (isEstimated) return 'No phone';
  if (!hasPosition) return 'No position';
  return delayCause === 'flight_ahead' ? 'Held up' : null;
}

/** Says where the flight's delay comes from. Null when there is none, or its cause is unknown. */
export function describeDelaySource({
  pace,
  flights,
  delayHoleLabels = [],
}: FlightsAhead): string | null {
  if (pace.delayCause === 'own_pace') {
    return pace.blockedFlightCount > 0
      ? `You are holding up ${formatCount(pace.blockedFlightCount, 'flight')}. Please pick up the pace.`
      : 'Your flight has lost time. Please pick up the pace.';
  }
  const blockingIndex = flights.findIndex(({ isBlocking }) => isBlocking);
  if (blockingIndex === 0) return 'The delay starts with the next flight.';
  if (blockingIndex > 0) return `The delay starts ${formatFlightTitle(blockingIndex)}.`;
  if (delayHoleLabels.length > 0)
    return `The delay starts ahead of you, on ${formatHoleSpan(delayHoleLabels)}. It is not yours.`;
  return pace.delayCause === 'flight_ahead' ? 'The course is busy. The delay is not yours.' : null;
}
