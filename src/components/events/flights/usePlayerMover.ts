import { useState } from 'react';

import type { Participant, StartSheet } from '@/api/generated';
import { useActionRunner } from '@/components/common';
import { useAssignParticipants } from '@/hooks/events/useStartSheet';

import { planMove, planSwap, planUndo, type PlayerMove } from './playerMoves';
import { listParticipants } from './startSheet';

export interface PlayerMover {
  selectedPlayer: Participant | undefined;
  isSaving: boolean;
  /** Selects `player`, or swaps them with the selected player of another flight. */
  choosePlayer: (player: Participant) => void;
  moveSelectedPlayer: (flightId: string | null) => void;
  clearSelection: () => void;
}

/** Moves players in two presses, which works alike by mouse, touch and keyboard. */
export function usePlayerMover(
  eventId: string,
  sheet: StartSheet,
  onSelect: () => void,
): PlayerMover {
  const runAction = useActionRunner();
  const { mutateAsync, isPending } = useAssignParticipants(eventId);
  const [selectedId, setSelectedId] = useState<string>();
  const participants = listParticipants(sheet);
  const selectedPlayer = participants.find(({ id }) => id === selectedId);
  const clearSelection = (): void => setSelectedId(undefined);

  function applyMove(move: PlayerMove): void {
    const undoMove = (): void =>
      runAction({
        sendRequest: () => mutateAsync(planUndo(move, participants)),
        successMessage: 'Moved back',
      });
    runAction({
      confirmation: move.confirmation,
      sendRequest: () => mutateAsync(move, { onSuccess: clearSelection }),
      successMessage: move.successMessage,
      successAction: move.confirmation ? undefined : { label: 'Undo', onPress: undoMove },
    });
  }

  function choosePlayer(player: Participant): void {
    if (isPending) return;
    if (selectedPlayer && selectedPlayer.flightId !== player.flightId) {
      applyMove(planSwap(selectedPlayer, player));
    } else {
      setSelectedId(player.id === selectedId ? undefined : player.id);
      onSelect();
    }
  }

  function moveSelectedPlayer(flightId: string | null): void {
    if (selectedPlayer && !isPending) applyMove(planMove(selectedPlayer, flightId));
  }

  return { selectedPlayer, isSaving: isPending, choosePlayer, moveSelectedPlayer, clearSelection };
}
