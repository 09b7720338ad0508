import { useIsFocused } from '@react-navigation/native';

import type { LiveFlights } from '@/api/generated';
import { useToast } from '@/components/common';
import { useServices } from '@/hooks/common/useServices';
import { useSocketEvent } from '@/hooks/common/useSocket';

import { formatFlightLabel } from './flightWording';

/** Announces each reply from a flight of `live`, and offers to open one that is not open. */
export function useReplyAlerts(
  live: LiveFlights | undefined,
  openFlightId: string | undefined,
  onOpenFlight: (flightId: string) => void,
): void {
  const { feedback } = useServices();
  const showToast = useToast();
  const isFocused = useIsFocused();

  useSocketEvent('message:new', ({ message: { flightId, senderRole, body } }) => {
    const flight = live?.flights.find(({ id }) => id === flightId);
    if (!isFocused || !live || !flight || senderRole !== 'golfer') return;

    feedback.announceMessage();
    if (flightId === openFlightId) return;
    showToast(
      `${formatFlightLabel(flight, flight.utcOffsetMinutes, live.flights)} flight: ${body}`,
      {
        icon: 'message-text',
        action: { label: 'Open', onPress: () => onOpenFlight(flightId) },
      },
    );
  });
}
