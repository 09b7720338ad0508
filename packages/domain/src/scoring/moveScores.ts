import { omit, partition } from 'es-toolkit';

import type { Timestamp } from '../time.ts';
import {
  applyScoreEdit,
  createScoreEdit,
  createScoreEntry,
  findLatestEdit,
  type ScoreEdit,
  type ScoreEntry,
} from './scoreEntry.ts';
import { CLEARED_SCORE, SCORE_FIELDS, type ScoreChanges } from './scoreFields.ts';

function getScoreChanges({ status, strokes, putts, fairway, penalties }: ScoreEntry): ScoreChanges {
  return { strokes: status === 'picked_up' ? status : strokes, putts, fairway, penalties };
}

export function hasScoreValues(entry: ScoreEntry): boolean {
  return (
    entry.status === 'skipped' ||
    Object.values(getScoreChanges(entry)).some((value) => value !== null)
  );
}

/** An edit for each of the entry's values, with the time at which a player entered it. */
function listValueEdits(entry: ScoreEntry): ScoreEdit[] {
  const values = getScoreChanges(entry);
  return SCORE_FIELDS.flatMap((field) => {
    const edit = findLatestEdit(entry.edits, field);
    const value = values[field] ?? null;
    if (!edit || value === null) return [];
    return { [field]: value, editedAt: edit.originalEditedAt ?? edit.editedAt };
  });
}

/** Dates `edit` from `now`, and after every edit of `entry`. */
function redateEdit(entry: ScoreEntry, edit: ScoreEdit, now: Timestamp): ScoreEdit {
  return { ...createScoreEdit(entry, edit, now), originalEditedAt: edit.editedAt };
}

/**
 * The entries of one card that change when its scores move to the holes in `destinations`. The move
 * is an edit, so a phone that repeats an earlier one cannot restore the old hole. A contest entry
 * stays on its hole.
 */
export function moveScores(
  entries: readonly ScoreEntry[],
  destinations: ReadonlyMap<number, number>,
  now: Timestamp,
): ScoreEntry[] {
  const getEntry = (holeNumber: number): ScoreEntry =>
    entries.find((entry) => entry.holeNumber === holeNumber) ?? createScoreEntry(holeNumber);
  const sources = new Map([...destinations].map(([from, to]) => [to, getEntry(from)]));

  return [...new Set([...destinations.keys(), ...destinations.values()])].flatMap((holeNumber) => {
    const entry = getEntry(holeNumber);
    const source = sources.get(holeNumber) ?? createScoreEntry(holeNumber);
    if (!hasScoreValues(entry) && !hasScoreValues(source)) return [];
    const clearingEdit = createScoreEdit(entry, CLEARED_SCORE, now);
    const skippedAt = source.status === 'skipped' ? clearingEdit.editedAt : null;
    return listValueEdits(source).reduce(
      (movedEntry, edit) => applyScoreEdit(movedEntry, redateEdit(movedEntry, edit, now)),
      applyScoreEdit({ ...entry, skippedAt }, clearingEdit),
    );
  });
}

/** The edits of a move, and each edit that is redated after it, are a millisecond apart. */
const MOVE_DURATION_MS = 1000;

/** When a player made `edit`. The move's own clearing of the hole precedes every player's edit. */
function getOriginalTime({ editedAt, originalEditedAt }: ScoreEdit, movedAt: Timestamp): number {
  const isPartOfMove = editedAt >= movedAt && editedAt <= movedAt + MOVE_DURATION_MS;
  return originalEditedAt ?? (isPartOfMove ? -Infinity : editedAt);
}

/**
 * Dates an edit that waited in an outbox after the move of its hole, which would otherwise supersede
 * it. It loses each field that a player entered later, before or after the move.
 */
export function redateMovedEdit(entry: ScoreEntry, edit: ScoreEdit, movedAt: Timestamp): ScoreEdit {
  const [olderEdits, newerEdits] = partition(
    entry.edits,
    (storedEdit) => getOriginalTime(storedEdit, movedAt) < edit.editedAt,
  );
  const lostFields = SCORE_FIELDS.filter((field) => findLatestEdit(newerEdits, field));
  return redateEdit({ ...entry, edits: olderEdits }, omit(edit, lostFields), edit.editedAt);
}
