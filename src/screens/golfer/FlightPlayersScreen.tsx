import { type ReactElement, useState } from 'react';

import { Button, Notice, useActionRunner } from '@/components/common';
import { Screen } from '@/components/layout';
import FlightCodeCard from '@/components/players/FlightCodeCard';
import GuestDialog from '@/components/players/GuestDialog';
import PlayerList, { type ListedPlayer } from '@/components/players/PlayerList';
import { useActiveRound, useRoundActions } from '@/hooks/useActiveRound';
import { useAddGuest, useRemoveGuest } from '@/hooks/useGuests';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useCloseScreen } from '@/navigation/useCloseScreen';
import { formatClockTime, joinDetails } from '@/utils';

export default function FlightPlayersScreen(): ReactElement {
  const closeScreen = useCloseScreen();
  const { flight, course } = useActiveRound();
  const { leaveRound } = useRoundActions();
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

  function leaveFlight(): void {
    const isLastUser = !flight.event && flight.players.filter(({ userId }) => userId).length === 1;
    runAction({
      confirmation: {
        title: 'Leave this flight?',
        message: isLastUser
          ? 'You are its only player with the app, so the round ends. Your scores so far are kept.'
          : 'Your scores so far are kept, and you can come back with the flight code.',
        confirmLabel: 'Leave',
        isDestructive: true,
      },
      sendRequest: leaveRound,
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
      <Button variant="dangerText" icon="exit-run" label="Leave flight" onPress={leaveFlight} />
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
