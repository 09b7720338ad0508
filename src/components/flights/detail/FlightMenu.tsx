import { compact } from 'es-toolkit';
import { lazy, Suspense, useState, type ReactElement } from 'react';

import { IconButton, Menu, type MenuItem } from '@/components/common';
import { useCorrectionState } from '@/hooks/flights/useFlightCorrections';

import { useCorrectionItems } from '../corrections/useCorrectionItems';
import CorrectHoleDialog from '../dialogs/CorrectHoleDialog';
import StartHoleDialog from '../dialogs/StartHoleDialog';
import type { FlightDetail } from './flightDetail';

// Their time picker is too large for the console's first load.
const StartTimeDialog = lazy(() => import('../dialogs/StartTimeDialog'));
const TeeTimeDialog = lazy(() => import('../dialogs/TeeTimeDialog'));

const DIALOGS = {
  hole: CorrectHoleDialog,
  startHole: StartHoleDialog,
  startTime: StartTimeDialog,
  teeTime: TeeTimeDialog,
};
type DialogName = keyof typeof DIALOGS;

interface FlightMenuProps {
  detail: FlightDetail;
  /** An organiser can neither correct a start time nor remove a flight. */
  isOrganiser?: boolean;
  /** Omitted where the map is in view. */
  onShowOnMap?: () => void;
}

export default function FlightMenu({
  detail,
  isOrganiser = false,
  onShowOnMap,
}: FlightMenuProps): ReactElement | null {
  const { flight, isEnded, isPast } = detail;
  const stateQuery = useCorrectionState(flight.id);
  const corrections = useCorrectionItems(detail, stateQuery);
  const [dialogName, setDialogName] = useState<DialogName>();
  if (isPast && isOrganiser) return null;

  const createDialogItem = (name: DialogName, label: string, icon: MenuItem['icon']): MenuItem => ({
    label,
    icon,
    onPress: () => setDialogName(name),
  });
  const hasStarted = flight.holeLogs.length > 0;
  const todayItems = compact<MenuItem | false | null | undefined>([
    onShowOnMap &&
      flight.lastFix &&
      !isEnded && { label: 'Show on the map', icon: 'map-marker-outline', onPress: onShowOnMap },
    corrections.undo,
    !isEnded && createDialogItem('hole', 'Correct the hole', 'flag-outline'),
    !isOrganiser && createDialogItem('startTime', 'Correct the start time', 'timer-edit-outline'),
    createDialogItem('startHole', 'Set the starting hole', 'golf-tee'),
    hasStarted || flight.status === 'finished'
      ? corrections.returnToWaiting
      : createDialogItem('teeTime', 'Change the tee time', 'clock-edit-outline'),
    corrections.finishOrResume,
  ]);
  const items = compact([
    ...(isPast ? [] : todayItems),
    !isOrganiser && corrections.removeOrRestore,
  ]);
  const Dialog = dialogName && DIALOGS[dialogName];

  return (
    <>
      <Menu
        label="Flight options"
        items={items}
        renderAnchor={(openMenu) => (
          <IconButton
            icon="dots-vertical"
            label="Flight options"
            onPress={() => {
              void stateQuery.refetch();
              openMenu();
            }}
          />
        )}
      />
      {Dialog && (
        <Suspense>
          <Dialog detail={detail} onDismiss={() => setDialogName(undefined)} />
        </Suspense>
      )}
    </>
  );
}
