import type { Timestamp } from '@fairpace/domain';

import {
  sendFlightCommand,
  setGroupAbsence,
  type TeeSheet,
  type TeeSheetGroup,
  undoFlightCommand,
} from '@/api/generated';

/** What a starter records about a group. Repeating one changes nothing. */
export type GroupMark = { groupId: string } & (
  | { type: 'tee_off' | 'return_to_waiting'; commandId: string }
  | { type: 'undo_command'; commandId: string; previousTeedOffAt: Timestamp | null }
  | { type: 'set_absence'; courseId: string; absence: TeeSheetGroup['absence'] }
);

export interface TimedMark {
  mark: GroupMark;
  at: Timestamp;
}

export function sendGroupMark({ mark, at }: TimedMark): Promise<{ data: unknown }> {
  const { groupId: flightId } = mark;
  switch (mark.type) {
    case 'tee_off':
    case 'return_to_waiting':
      return sendFlightCommand({
        path: { flightId },
        body: { id: mark.commandId, type: mark.type, at },
      });
    case 'undo_command':
      return undoFlightCommand({ path: { flightId, commandId: mark.commandId } });
    case 'set_absence':
      return setGroupAbsence({
        path: { courseId: mark.courseId },
        body: { flightIds: [flightId], absence: mark.absence },
      });
  }
}

function applyGroupMark(group: TeeSheetGroup, { mark, at }: TimedMark): TeeSheetGroup {
  if (mark.groupId !== group.id) return group;
  switch (mark.type) {
    case 'tee_off':
      return { ...group, teedOffAt: group.teedOffAt ?? at, isOnTee: false };
    case 'return_to_waiting':
      return { ...group, teedOffAt: null };
    case 'undo_command':
      return { ...group, teedOffAt: mark.previousTeedOffAt };
    case 'set_absence':
      return { ...group, absence: mark.absence };
  }
}

/** The sheet as it will be once the server has `marks`. */
export function applyGroupMarks(sheet: TeeSheet, marks: readonly TimedMark[]): TeeSheet {
  return { ...sheet, groups: sheet.groups.map((group) => marks.reduce(applyGroupMark, group)) };
}
