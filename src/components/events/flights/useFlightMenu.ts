import { isActiveParticipant } from '@fairpace/domain';

import type { EventDetail, StartSheet, StartSheetFlight } from '@/api/generated';
import { type MenuItem, useActionRunner } from '@/components/common';
import { useDeleteEventFlight } from '@/hooks/events/useStartSheet';

import { formatStart } from '../wording';
import { isInPlay } from './startSheet';
import { usePrintFlights } from './usePrintFlights';

/** Returns a function that lists the actions on one flight. */
export function useFlightMenu(
  event: EventDetail,
  sheet: StartSheet,
  { onEdit, onEnterCards }: Record<'onEdit' | 'onEnterCards', (flight: StartSheetFlight) => void>,
): (flight: StartSheetFlight) => MenuItem[] {
  const runAction = useActionRunner();
  const printFlights = usePrintFlights(event, sheet);
  const { mutateAsync } = useDeleteEventFlight(event.id);

  function deleteFlight(flight: StartSheetFlight): void {
    runAction({
      confirmation: {
        title: `Delete the flight at ${formatStart(flight, event)}?`,
        message: 'Its code stops working. Its players stay in the event, without a flight.',
        confirmLabel: 'Delete',
        isDestructive: true,
      },
      sendRequest: () => mutateAsync(flight.id),
      successMessage: 'Flight deleted',
    });
  }

  return (flight) => [
    {
      label: 'Change start',
      icon: 'clock-edit-outline',
      isDisabled: flight.hasStarted,
      onPress: () => onEdit(flight),
    },
    {
      label: 'Enter paper cards',
      icon: 'keyboard-outline',
      isDisabled: event.status !== 'live',
      onPress: () => onEnterCards(flight),
    },
    {
      label: 'Print flight card',
      icon: 'printer-outline',
      isDisabled: !flight.participants.some(isActiveParticipant),
      onPress: () => printFlights('flightCards', [flight]),
    },
    {
      label: 'Delete flight',
      icon: 'trash-can-outline',
      isDestructive: true,
      isDisabled: isInPlay(flight),
      onPress: () => deleteFlight(flight),
    },
  ];
}
