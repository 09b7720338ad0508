import { lazy, Suspense, useState, type ReactElement } from 'react';

import { Menu, type MenuItem, useActionRunner } from '@/components/common';
import { useSendFlightCommand } from '@/hooks/useFlightCorrections';

import CorrectHoleDialog from '../dialogs/CorrectHoleDialog';
import type { FlightDetail } from './flightDetail';

// Its time picker is too large for the console's first load.
const StartTimeDialog = lazy(() => import('../dialogs/StartTimeDialog'));

interface FlightMenuProps {
  detail: FlightDetail;
  /** Omitted where the map is in view. */
  onShowOnMap?: () => void;
}

export default function FlightMenu({ detail, onShowOnMap }: FlightMenuProps): ReactElement | null {
  const runAction = useActionRunner();
  const { mutateAsync: sendCommand } = useSendFlightCommand(detail.flight.id);
  const [dialogName, setDialogName] = useState<'start_time' | 'hole'>();
  if (detail.isPast) return null;

  const closeDialog = (): void => setDialogName(undefined);
  const finishItem: MenuItem = {
    label: 'Finish the flight',
    icon: 'flag-checkered',
    isDestructive: true,
    onPress: () =>
      runAction({
        confirmation: {
          title: `Finish the ${detail.label} flight?`,
          message: 'Its clock and tracking stop, and its scores stay. You can undo this today.',
          confirmLabel: 'Finish',
          isDestructive: true,
        },
        sendRequest: () => sendCommand({ type: 'finish' }),
        successMessage: 'Flight finished',
      }),
  };
  const resumeItem: MenuItem = {
    label: 'Put back on the course',
    icon: 'undo',
    onPress: () =>
      runAction({
        sendRequest: () => sendCommand({ type: 'resume' }),
        successMessage: 'The flight is back on the course',
      }),
  };
  const items: MenuItem[] = [
    {
      label: 'Correct the start time',
      icon: 'clock-edit-outline',
      onPress: () => setDialogName('start_time'),
    },
    {
      label: 'Correct the hole',
      icon: 'flag-outline',
      isDisabled: detail.isEnded,
      onPress: () => setDialogName('hole'),
    },
    detail.isEnded ? resumeItem : finishItem,
  ];
  if (onShowOnMap && detail.flight.lastFix && !detail.isEnded)
    items.unshift({ label: 'Show on the map', icon: 'map-marker-outline', onPress: onShowOnMap });

  return (
    <>
      <Menu label="Flight options" items={items} />
      {dialogName === 'hole' && <CorrectHoleDialog detail={detail} onDismiss={closeDialog} />}
      {dialogName === 'start_time' && (
        <Suspense>
          <StartTimeDialog detail={detail} onDismiss={closeDialog} />
        </Suspense>
      )}
    </>
  );
}
