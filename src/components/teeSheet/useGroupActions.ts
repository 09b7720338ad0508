import { compact, upperFirst } from 'es-toolkit';

import type { TeeSheetGroup } from '@/api/generated';
import { type MenuItem, useActionRunner } from '@/components/common';
import { useStaffCourse } from '@/hooks/staff/useStaffScope';
import { useTeeSheetChanges } from '@/hooks/teeSheet/useTeeSheetChanges';

import type { SheetDialogState } from './dialogs/SheetDialog';
import { findGroupBehind, type SheetDay } from './sheetDay';
import { formatGroupName } from './sheetWording';
import { useMarkActions } from './useMarkActions';
import { useUndoableAction } from './useUndoableAction';

type ActionName =
  | 'teeOff'
  | 'restore'
  | 'edit'
  | 'swap'
  | 'noShow'
  | 'returnToTee'
  | 'merge'
  | 'separate'
  | 'open'
  | 'cancel';

/** An action that does not apply to the group is false. */
export type GroupActions = Record<ActionName, MenuItem | false>;

interface Handlers {
  onOpenDialog: (dialog: SheetDialogState) => void;
  onOpenFlight: (flightId: string) => void;
  /** The group has left the tee, or will not play. */
  onGroupHandled: () => void;
}

export function listMenuItems(actions: GroupActions): MenuItem[] {
  return compact(Object.values(actions));
}

export function useGroupActions(
  day: SheetDay,
  { onOpenDialog, onOpenFlight, onGroupHandled }: Handlers,
): { isPending: boolean; getActions: (group: TeeSheetGroup) => GroupActions } {
  const courseId = useStaffCourse().id;
  const changes = useTeeSheetChanges(courseId);
  const { isPending, sendCommand, setAbsence } = useMarkActions(courseId, onGroupHandled);
  const { runAction } = useUndoableAction();
  const runRequest = useActionRunner();
  const formatName = (group: TeeSheetGroup): string => upperFirst(formatGroupName(group));

  function swapGroups(first: TeeSheetGroup, second: TeeSheetGroup): void {
    const setTeeTimes = (firstTime: number, secondTime: number): Promise<unknown> =>
      changes.setTeeTimes({
        flights: [
          { id: first.id, teeTime: firstTime },
          { id: second.id, teeTime: secondTime },
        ],
      });
    runAction(
      `${formatName(first)} and ${formatGroupName(second)} have swapped`,
      () => setTeeTimes(second.teeTime, first.teeTime),
      () => setTeeTimes(first.teeTime, second.teeTime),
    );
  }

  function separateGroups({ mergedFlightIds }: TeeSheetGroup): void {
    runRequest({
      sendRequest: () => Promise.all(mergedFlightIds.map(changes.separateFlight)),
      successMessage: 'The groups are separate again',
    });
  }

  function getActions(group: TeeSheetGroup): GroupActions {
    const isPresent = group.absence === null;
    const isWaiting = isPresent && group.teedOffAt === null;
    const isEditable = isPresent && group.eventName === null;
    const canBeAbsent = isWaiting && !group.isOnTee;
    const groupBehind = isWaiting && findGroupBehind(day, group);
    return {
      teeOff: isWaiting &&
        day.isToday && {
          label: 'Teed off',
          icon: 'golf-tee',
          onPress: () => sendCommand(group, 'tee_off', 'has teed off'),
        },
      restore: !isPresent && {
        label: 'Put back on the sheet',
        icon: 'restore',
        onPress: () => setAbsence(group, null, 'is back on the sheet'),
      },
      edit: isEditable && {
        label: 'Edit group',
        icon: 'pencil-outline',
        onPress: () => onOpenDialog({ type: 'edit', group }),
      },
      swap: groupBehind
        ? {
            label: `Swap with ${formatGroupName(groupBehind)}`,
            icon: 'swap-vertical',
            onPress: () => swapGroups(group, groupBehind),
          }
        : false,
      noShow: canBeAbsent &&
        day.isToday && {
          label: 'No-show',
          icon: 'account-remove-outline',
          onPress: () => setAbsence(group, 'no_show', 'is a no-show'),
        },
      returnToTee: group.teedOffAt !== null &&
        day.isToday &&
        !group.isTracked && {
          label: 'Not teed off yet',
          icon: 'undo',
          onPress: () => sendCommand(group, 'return_to_waiting', 'is waiting again'),
        },
      merge: isEditable && {
        label: 'Merge with another group',
        icon: 'call-merge',
        onPress: () => onOpenDialog({ type: 'merge', group }),
      },
      separate: group.mergedFlightIds.length > 0 && {
        label: 'Separate merged groups',
        icon: 'call-split',
        onPress: () => separateGroups(group),
      },
      open: isPresent &&
        day.isToday && {
          label: 'Open flight',
          icon: 'map-marker-outline',
          onPress: () => onOpenFlight(group.id),
        },
      cancel: canBeAbsent &&
        isEditable && {
          label: 'Cancel booking',
          icon: 'cancel',
          isDestructive: true,
          onPress: () => setAbsence(group, 'cancelled', 'is cancelled'),
        },
    };
  }

  return { isPending: isPending || changes.isPending, getActions };
}
