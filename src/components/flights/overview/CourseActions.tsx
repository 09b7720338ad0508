import type { ReactElement } from 'react';

import { Button, IconButton, Menu, type MenuItem, useBreakpoint } from '@/components/common';
import { useLiveFlightsSelector } from '@/hooks/flights/useLiveFlights';
import { formatCount } from '@/utils';

import { findActiveSuspension } from './activeSuspension';
import type { CourseDialogName } from './CourseDialog';
import ResumePlayButton from './ResumePlayButton';

interface CourseActionsProps {
  courseId: string;
  onOpenDialog: (name: CourseDialogName) => void;
}

const MENU_LABEL = 'Whole course';

function describeWaitingFlights(flightCount: number | undefined): string | undefined {
  if (flightCount === undefined) return undefined;
  return flightCount === 0
    ? 'No flight is waiting'
    : `${formatCount(flightCount, 'flight')} waiting`;
}

/** Buttons and a menu on a wide screen, and only the menu on a phone. */
export default function CourseActions({
  courseId,
  onOpenDialog,
}: CourseActionsProps): ReactElement {
  const isCompact = useBreakpoint() === 'compact';
  const courseState = useLiveFlightsSelector({ courseId }, (live) => ({
    suspension: findActiveSuspension(live),
    canDelay: live.flights.some(({ status }) => status === 'waiting'),
    // A group with an estimate is shown on the course, although a delay can call it back.
    waitingFlightCount: live.flights.filter(
      ({ status, estimate }) => status === 'waiting' && !estimate,
    ).length,
  }));
  // The actions stay available while the flights fail to load: a suspension cannot wait.
  const { suspension, canDelay, waitingFlightCount } = courseState ?? {};

  const broadcastItem: MenuItem = {
    label: 'Message all flights',
    icon: 'bullhorn-outline',
    onPress: () => onOpenDialog('broadcast'),
  };
  const suspendItem: MenuItem = {
    label: 'Suspend play',
    icon: 'weather-lightning',
    isDisabled: suspension !== undefined,
    onPress: () => onOpenDialog('suspend'),
  };
  const otherItems: MenuItem[] = [
    {
      label: 'Delay waiting flights',
      description: describeWaitingFlights(waitingFlightCount),
      icon: 'snowflake',
      isDisabled: canDelay === false,
      onPress: () => onOpenDialog('delay'),
    },
    {
      label: 'Add a group without a phone',
      icon: 'account-multiple-plus-outline',
      onPress: () => onOpenDialog('add_group'),
    },
  ];

  if (isCompact) {
    return (
      <Menu
        label={MENU_LABEL}
        items={[broadcastItem, suspendItem, ...otherItems]}
        renderAnchor={(openMenu) => (
          <Button label={MENU_LABEL} trailingIcon="chevron-up" onPress={openMenu} />
        )}
      />
    );
  }
  return (
    <>
      {suspension ? (
        <ResumePlayButton courseId={courseId} suspensionId={suspension.id} />
      ) : (
        <Button {...suspendItem} variant="outlined" />
      )}
      <Button {...broadcastItem} variant={suspension ? 'outlined' : 'primary'} />
      <Menu
        label={MENU_LABEL}
        items={otherItems}
        renderAnchor={(openMenu) => (
          <IconButton
            icon="dots-vertical"
            label={MENU_LABEL}
            variant="outlined"
            onPress={openMenu}
          />
        )}
      />
    </>
  );
}
