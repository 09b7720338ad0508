import { type ReactElement, useState } from 'react';

import type { GuestRequest, TeeSet } from '@/api/generated';
import GuestDialog from '@/components/players/GuestDialog';
import PlayerList, { type ListedPlayer } from '@/components/players/PlayerList';
import { useCurrentUser } from '@/hooks/account/useSession';

interface NewFlightPlayersProps {
  teeSets: TeeSet[];
  flightTeeSetId: string | undefined;
  guests: GuestRequest[];
  onChange: (guests: GuestRequest[]) => void;
}

export default function NewFlightPlayers({
  teeSets,
  flightTeeSetId,
  guests,
  onChange,
}: NewFlightPlayersProps): ReactElement {
  const user = useCurrentUser();
  const [isDialogOpen, setIsDialogOpen] = useState(false);

  function toListedPlayer(player: GuestRequest, userId: string | null): ListedPlayer {
    const teeSet = teeSets.find(({ id }) => id === (player.teeSetId ?? flightTeeSetId));
    return {
      ...player,
      userId,
      handicap: player.handicap ?? null,
      teeSetName: teeSet?.name ?? null,
    };
  }

  return (
    <>
      <PlayerList
        players={[
          toListedPlayer(
            { roundId: user.id, name: user.displayName, handicap: user.handicap },
            user.id,
          ),
          ...guests.map((guest) => toListedPlayer(guest, null)),
        ]}
        guestActions={{
          onAdd: () => setIsDialogOpen(true),
          onRemove: (guest) => onChange(guests.filter(({ roundId }) => roundId !== guest.roundId)),
        }}
      />
      {isDialogOpen && (
        <GuestDialog
          teeSets={teeSets}
          flightTeeSetId={flightTeeSetId}
          onSubmit={(guest) => {
            onChange([...guests, guest]);
            setIsDialogOpen(false);
          }}
          onDismiss={() => setIsDialogOpen(false)}
        />
      )}
    </>
  );
}
