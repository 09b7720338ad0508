import { countBy } from 'es-toolkit';

import type {
  BookingChange,
  BookingSummary,
  TeeSheet,
  TeeSheetImportUndoResult,
} from '@/api/generated';
import type { Tone } from '@/theme';
import { joinDetails, formatCount } from '@/utils';

import {
  formatCourseName,
  formatShotgunStart,
  formatTeeName,
  formatTeeTime,
} from '../sheetWording';

export const CHANGE_APPEARANCES: Record<BookingChange['type'], { label: string; tone: Tone }> = {
  added: { label: 'Added', tone: 'ok' },
  moved: { label: 'Moved', tone: 'info' },
  updated: { label: 'Changed', tone: 'info' },
  restored: { label: 'Rebooked', tone: 'ok' },
  cancelled: { label: 'Cancelled', tone: 'warning' },
  kept: { label: 'Kept', tone: 'neutral' },
  unchanged: { label: 'Unchanged', tone: 'neutral' },
};

const KEPT_REASONS: Record<NonNullable<BookingChange['keptReason']>, string> = {
  started: 'Has teed off, so stays as it is',
  checked_in: 'Not in these rows, but has checked in',
  event: 'Belongs to an event, so stays as it is',
  merged: 'Merged with another group, so stays as it is',
  not_listed: 'Not in these rows',
};

/** "3 added · 1 cancelled · 38 unchanged". */
export function summarizeChanges(changes: BookingChange[]): string {
  const counts: Partial<Record<string, number>> = countBy(changes, ({ type }) => type);
  return joinDetails(
    ...Object.entries(CHANGE_APPEARANCES).map(
      ([type, { label }]) => counts[type] !== undefined && `${counts[type]} ${label.toLowerCase()}`,
    ),
  );
}

function formatStart(sheet: TeeSheet, summary: BookingSummary): string {
  const tee = formatShotgunStart(sheet, summary) ?? formatTeeName(sheet, summary);
  return joinDetails(tee, formatCourseName(sheet, summary.courseId));
}

/** Unlike a set difference, it counts each of several guests. */
function subtractNames(names: string[], otherNames: string[]): string[] {
  const countName = (list: string[], name: string): number =>
    list.filter((item) => item === name).length;
  return names.filter(
    (name, index) => countName(names.slice(0, index + 1), name) > countName(otherNames, name),
  );
}

function describePlayers(before: BookingSummary, after: BookingSummary): string {
  const addedNames = subtractNames(after.playerNames, before.playerNames);
  const removedNames = subtractNames(before.playerNames, after.playerNames);
  const text = joinDetails(
    addedNames.length > 0 && `In: ${addedNames.join(', ')}`,
    removedNames.length > 0 && `Out: ${removedNames.join(', ')}`,
  );
  return text || 'New handicap or e-mail address';
}

/** One line for each field that changes. */
export function describeChange(
  sheet: TeeSheet,
  { before, after, changedFields, keptReason }: BookingChange,
): string[] {
  if (keptReason) return [KEPT_REASONS[keptReason]];
  if (!before)
    return [
      joinDetails(
        formatStart(sheet, after),
        `${after.holeCount} holes`,
        after.usesCarts && 'In carts',
      ),
    ];

  const descriptions: Record<BookingChange['changedFields'][number], string> = {
    teeTime: `Time: was ${formatTeeTime(before)}`,
    start: `Start: ${formatStart(sheet, after)}, was ${formatStart(sheet, before)}`,
    holeCount: `Holes: ${after.holeCount}, was ${before.holeCount}`,
    usesCarts: after.usesCarts ? 'In carts, was walking' : 'Walking, was in carts',
    players: describePlayers(before, after),
  };
  return changedFields.length > 0
    ? changedFields.map((field) => descriptions[field])
    : [formatStart(sheet, after)];
}

export function summarizeUndo({ undoneCount, keptCount }: TeeSheetImportUndoResult): string {
  if (undoneCount === 0) return 'Nothing was undone: the groups have changed since the import.';
  if (keptCount === 0) return 'Import undone';
  return `Import undone, except for ${formatCount(keptCount, 'group that has', 'groups that have')} changed since.`;
}
