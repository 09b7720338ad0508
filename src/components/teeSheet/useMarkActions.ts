import { upperFirst } from 'es-toolkit';
import { randomUUID } from 'expo-crypto';

import type { TeeSheetGroup } from '@/api/generated';
import { useActionRunner } from '@/components/common';
import { useWriteToast } from '@/hooks/outbox/useWriteToast';
import { useGroupMarker } from '@/hooks/teeSheet/useGroupMarks';
import type { GroupMark } from '@/services/flight/outbox/groupMarks';

import { formatGroupName } from './sheetWording';

/** `outcome` follows the group's name in the toast, which offers Undo. */
interface MarkActions {
  isPending: boolean;
  sendCommand: (
    group: TeeSheetGroup,
    type: 'tee_off' | 'return_to_waiting',
    outcome: string,
  ) => void;
  setAbsence: (group: TeeSheetGroup, absence: TeeSheetGroup['absence'], outcome: string) => void;
}

/** The starter's actions that need no signal. */
export function useMarkActions(courseId: string, onMarked: () => void): MarkActions {
  const { isPending, markGroup } = useGroupMarker();
  const runRequest = useActionRunner();
  const showResult = useWriteToast();

  function runMark(group: TeeSheetGroup, outcome: string, mark: GroupMark, undo: GroupMark): void {
    const name = formatGroupName(group);
    const undoMark = (): void =>
      runRequest({
        sendRequest: async () => showResult('Undone', await markGroup(undo, name)),
      });
    runRequest({
      sendRequest: async () => {
        const result = await markGroup(mark, name);
        onMarked();
        showResult(`${upperFirst(name)} ${outcome}`, result, { label: 'Undo', onPress: undoMark });
      },
    });
  }

  function sendCommand(
    group: TeeSheetGroup,
    type: 'tee_off' | 'return_to_waiting',
    outcome: string,
  ): void {
    const command = { groupId: group.id, commandId: randomUUID() };
    const undo = { ...command, type: 'undo_command', previousTeedOffAt: group.teedOffAt } as const;
    runMark(group, outcome, { ...command, type }, undo);
  }

  function setAbsence(
    group: TeeSheetGroup,
    absence: TeeSheetGroup['absence'],
    outcome: string,
  ): void {
    const mark = { type: 'set_absence', groupId: group.id, courseId, absence } as const;
    runMark(group, outcome, mark, { ...mark, absence: group.absence });
  }

  return { isPending, sendCommand, setAbsence };
}
