import { type ReactElement, useState } from 'react';

import { getErrorMessage } from '@/api/errors';
import { Button, Notice, useConfirm, useToast } from '@/components/common';
import { Screen } from '@/components/layout';
import FlightCodeCard from '@/components/players/FlightCodeCard';
import GuestDialog from '@/components/players/GuestDialog';
import PlayerList, { type ListedPlayer } from '@/components/players/PlayerList';
import { useActiveRound, useRoundActions } from '@/hooks/useActiveRound';
import { useAddGuest, useRemoveGuest } from '@/hooks/useGuests';
import { useIsOnline } from '@/hooks/useIsOnline';
import type { RootScreenProps } from '@/navigation/types';
import { formatClockTime, joinDetails } from '@/utils';

export default function FlightPlayersScreen({
  navigation,
}: RootScreenProps<'FlightPlayers'>): ReactElement {
  const { flight, course } = useActiveRound();
  const { leaveRound } = useRoundActions();
  const isOnline = useIsOnline();
  const confirm = useConfirm();
  const showToast = useToast();
  const addition = useAddGuest(flight.id);
  const removal = useRemoveGuest(flight.id);
  const [isDialogOpen, setIsDialogOpen] = useState(false);

  function showError(error: unknown): void {
    showToast(getErrorMessage(error), { isError: true });
  }

  function closeDialog(): void {
    addition.reset();
    setIsDialogOpen(false);
  }

  async function removeGuest({ roundId, name }: ListedPlayer): Promise<void> {
    const isConfirmed = await confirm({
      title: `Remove ${name}?`,
      message: 'Their scores disappear from the card.',
      confirmLabel: 'Remove',
      isDestructive: true,
    });
    if (isConfirmed) removal.mutate(roundId, { onError: showError });
  }

  async function leaveFlight(): Promise<void> {
    const isLastUser = !flight.event && flight.players.filter(({ userId }) => userId).length === 1;
    const isConfirmed = await confirm({
      title: 'Leave this flight?',
      message: isLastUser
        ? 'You are its only player with the app, so the round ends. Your scores so far are kept.'
        : 'Your scores so far are kept, and you can come back with the flight code.',
      confirmLabel: 'Leave',
      isDestructive: true,
    });
    if (isConfirmed) await leaveRound().catch(showError);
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
      onBack={() => navigation.goBack()}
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
