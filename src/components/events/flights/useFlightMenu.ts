import type { EventDetail, StartSheet, StartSheetFlight } from '@/api/generated';
import { type MenuItem, useConfirm } from '@/components/common';
import { useDeleteEventFlight } from '@/hooks/useStartSheet';

import { useResultToasts } from '../useResultToasts';
import { formatStart } from '../wording';
import { isInPlay } from './startSheet';
import { usePrintFlights } from './usePrintFlights';

/** Returns a function that lists the actions on one flight. */
export function useFlightMenu(
  event: EventDetail,
  sheet: StartSheet,
  onEdit: (flight: StartSheetFlight) => void,
): (flight: StartSheetFlight) => MenuItem[] {
  const confirm = useConfirm();
  const reportResult = useResultToasts();
  const printFlights = usePrintFlights(event, sheet);
  const { mutate } = useDeleteEventFlight(event.id);

  async function deleteFlight(flight: StartSheetFlight): Promise<void> {
    const isConfirmed = await confirm({
      title: `Delete the flight at ${formatStart(flight, sheet.utcOffsetMinutes)}?`,
      message: 'Its code stops working. Its players stay in the event, without a flight.',
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (isConfirmed) mutate(flight.id, reportResult('Flight deleted'));
  }

  return (flight) => [
    {
      label: 'Change start',
      icon: 'clock-edit-outline',
      isDisabled: flight.hasStarted,
      onPress: () => onEdit(flight),
    },
    {
      label: 'Print flight card',
      icon: 'printer-outline',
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
