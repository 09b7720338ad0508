import { type ReactElement, useState } from 'react';

import { Button, Notice, useActionRunner } from '@/components/common';
import { Screen } from '@/components/layout';
import FlightCodeCard from '@/components/players/FlightCodeCard';
import GuestDialog from '@/components/players/GuestDialog';
import PlayerList, { type ListedPlayer } from '@/components/players/PlayerList';
import WrongNameNotice from '@/components/players/WrongNameNotice';
import { useLeaveAction } from '@/components/activeFlight/useLeaveAction';
import { useIsOnline } from '@/hooks/common/useIsOnline';
import { useAddGuest, useRemoveGuest, useUpdateGuest } from '@/hooks/flights/useGuests';
import { useCloseScreen } from '@/hooks/navigation/useCloseScreen';
import { useActiveFlight } from '@/hooks/activeFlight/useActiveFlight';
import { useScorecard } from '@/hooks/activeFlight/useScorecard';
import { formatClockTime, joinDetails, PARTICIPANT_STATUS_LABELS } from '@/utils';

export default function FlightPlayersScreen(): ReactElement {
  const closeScreen = useCloseScreen();
  const { flight, course } = useActiveFlight();
  const leaveAction = useLeaveAction();
  const isOnline = useIsOnline();
  const runAction = useActionRunner();
  const addition = useAddGuest(flight.id);
  const removal = useRemoveGuest(flight.id);
  const update = useUpdateGuest(flight.id);
  const [editedRoundId, setEditedRoundId] = useState<string>();
  const editedGuest = flight.players.find(({ roundId }) => roundId === editedRoundId);
  const statusLabels = Object.fromEntries(
    useScorecard()
      .players.filter(({ status }) => status !== 'active')
      .map(({ roundId, status }) => [roundId, PARTICIPANT_STATUS_LABELS[status]]),
  );
  const [isDialogOpen, setIsDialogOpen] = useState(false);

  function closeDialog(): void {
    addition.reset();
    update.reset();
    setEditedRoundId(undefined);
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
    onEdit: ({ roundId }: ListedPlayer) => setEditedRoundId(roundId),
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
          Adding, editing or removing a guest needs a connection.
        </Notice>
      )}
      <PlayerList
        players={flight.players}
        statusLabels={statusLabels}
        guestActions={flight.event ? undefined : guestActions}
      />
      {flight.event && (
        <Notice>
          The organiser manages this flight. You can keep the score of anyone who has not joined.
        </Notice>
      )}
      {flight.event && <WrongNameNotice />}
      <Button variant="dangerText" icon="exit-run" {...leaveAction} />
      {editedGuest && (
        <GuestDialog
          teeSets={course.teeSets}
          flightTeeSetId={editedGuest.teeSetId}
          guest={editedGuest}
          isSaving={update.isPending}
          error={update.error}
          onSubmit={(guest) => update.mutate(guest, { onSuccess: closeDialog })}
          onDismiss={closeDialog}
        />
      )}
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
