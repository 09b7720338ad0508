import { type ReactElement, useState } from 'react';

import { Button, Notice, useActionRunner } from '@/components/common';
import { Screen } from '@/components/layout';
import FlightCodeCard from '@/components/players/FlightCodeCard';
import GuestDialog from '@/components/players/GuestDialog';
import PlayerList, { type ListedPlayer } from '@/components/players/PlayerList';
import { useLeaveAction } from '@/components/round/useLeaveAction';
import { useActiveRound } from '@/hooks/useActiveRound';
import { useAddGuest, useRemoveGuest } from '@/hooks/useGuests';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useCloseScreen } from '@/navigation/useCloseScreen';
import { formatClockTime, joinDetails } from '@/utils';

export default function FlightPlayersScreen(): ReactElement {
  const closeScreen = useCloseScreen();
  const { flight, course } = useActiveRound();
  const leaveAction = useLeaveAction();
  const isOnline = useIsOnline();
  const runAction = useActionRunner();
  const addition = useAddGuest(flight.id);
  const removal = useRemoveGuest(flight.id);
  const [isDialogOpen, setIsDialogOpen] = useState(false);

  function closeDialog(): void {
    addition.reset();
    setIsDialogOpen(false);
  }

  function removeGuest({ roundId, name }: ListedPlayer): void {
    runAction({
      confirmation: {
        title: `Remove ${name}?`,
        message: 'Their scores disappear from the card.',
        confirmLabel: 'Remove',
        isDestructive: true,
      },
      sendRequest: () => removal.mutateAsync(roundId),
    });
  }

  const guestActions = {
    onAdd: () => setIsDialogOpen(true),
    onRemove: removeGuest,
    removingRoundId: removal.isPending ? removal.variables : undefined,
  };

  return (
    <Screen
      title="Your flight"
      subtitle={joinDetails(
        flight.event?.name ?? flight.courseName,
        `Tee time ${formatClockTime(flight.plan.teeTime, flight.utcOffsetMinutes)}`,
      )}
      onBack={closeScreen}
    >
      <FlightCodeCard flight={flight} />
      {!isOnline && !flight.event && (
        <Notice tone="neutral" icon="cloud-off-outline" title="Offline">
          Adding or removing a guest needs a connection.
        </Notice>
      )}
      <PlayerList players={flight.players} guestActions={flight.event ? undefined : guestActions} />
      {flight.event && (
        <Notice>
          The organiser manages this flight. You can keep the score of anyone who has not joined.
        </Notice>
      )}
      <Button variant="dangerText" icon="exit-run" {...leaveAction} />
      {isDialogOpen && (
        <GuestDialog
          teeSets={course.teeSets}
          flightTeeSetId={flight.plan.teeSetId}
          isSaving={addition.isPending}
          error={addition.error}
          onSubmit={(guest) => addition.mutate(guest, { onSuccess: closeDialog })}
          onDismiss={closeDialog}
        />
      )}
    </Screen>
  );
}
