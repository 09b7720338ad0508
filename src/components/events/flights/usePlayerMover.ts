import { useState } from 'react';

import type { Participant, StartSheet } from '@/api/generated';
import { useConfirm, useToast } from '@/components/common';
import { useAssignParticipants } from '@/hooks/useStartSheet';

import { useResultToasts } from '../useResultToasts';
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
  const confirm = useConfirm();
  const showToast = useToast();
  const reportResult = useResultToasts();
  const { mutate, isPending } = useAssignParticipants(eventId);
  const [selectedId, setSelectedId] = useState<string>();
  const participants = listParticipants(sheet);
  const selectedPlayer = participants.find(({ id }) => id === selectedId);
  const clearSelection = (): void => setSelectedId(undefined);

  async function applyMove(move: PlayerMove): Promise<void> {
    if (move.confirmation && !(await confirm(move.confirmation))) return;
    const undoAction = {
      label: 'Undo',
      onPress: () => mutate(planUndo(move, participants), reportResult('Moved back')),
    };
    mutate(move, {
      onError: reportResult(move.successMessage).onError,
      onSuccess: () => {
        clearSelection();
        showToast(move.successMessage, { action: move.confirmation ? undefined : undoAction });
      },
    });
  }

  function choosePlayer(player: Participant): void {
    if (isPending) return;
    if (selectedPlayer && selectedPlayer.flightId !== player.flightId) {
      void applyMove(planSwap(selectedPlayer, player));
    } else {
      setSelectedId(player.id === selectedId ? undefined : player.id);
      onSelect();
    }
  }

  function moveSelectedPlayer(flightId: string | null): void {
    if (selectedPlayer && !isPending) void applyMove(planMove(selectedPlayer, flightId));
  }

  return { selectedPlayer, isSaving: isPending, choosePlayer, moveSelectedPlayer, clearSelection };
}
