import { omit, partition } from 'es-toolkit';

import { mapHolesToNewStart, type StartHoleChange } from '../progress/start/startHoleChange.ts';
import type { Timestamp } from '../time.ts';
import {
  applyHoleSkip,
  applyScoreEdit,
  createScoreEdit,
  createScoreEntry,
  findLatestEdit,
  type ScoreEdit,
  type ScoreEntry,
} from './scoreEntry.ts';
import { CLEARED_SCORE, SCORE_FIELDS, type ScoreChanges } from './scoreFields.ts';

/** The `originalEditedAt` of a move's own clearing of a hole, which precedes every player's edit. */
const BEFORE_ALL_EDITS = 0;

const MOVED_FIELDS = SCORE_FIELDS.filter((field) => field in CLEARED_SCORE);

function getScoreChanges({ status, strokes, putts, fairway, penalties }: ScoreEntry): ScoreChanges {
  return { strokes: status === 'picked_up' ? status : strokes, putts, fairway, penalties };
}

function hasScoreValues(entry: ScoreEntry): boolean {
  return (
    entry.status === 'skipped' ||
    Object.values(getScoreChanges(entry)).some((value) => value !== null)
  );
}

function getOriginalTime({ editedAt, originalEditedAt }: ScoreEdit): Timestamp {
  return originalEditedAt ?? editedAt;
}

/** An edit for each field that a player entered or cleared, with the time at which they did. */
function listPlayerEdits(entry: ScoreEntry): ScoreEdit[] {
  const values = getScoreChanges(entry);
  return MOVED_FIELDS.flatMap((field) => {
    const edit = findLatestEdit(entry.edits, field);
    if (!edit || getOriginalTime(edit) === BEFORE_ALL_EDITS) return [];
    return { [field]: values[field], editedAt: getOriginalTime(edit) };
  });
}

function isEntryUsed(entry: ScoreEntry): boolean {
  return entry.status === 'skipped' || listPlayerEdits(entry).length > 0;
}

/** Dates `edit` from `now`, and after every edit of `entry`. */
function redateEdit(entry: ScoreEntry, edit: ScoreEdit, now: Timestamp): ScoreEdit {
  return { ...createScoreEdit(entry, edit, now), originalEditedAt: edit.editedAt };
}

export function listScoredHoleNumbers(entries: readonly ScoreEntry[]): number[] {
  return entries.filter(hasScoreValues).map(({ holeNumber }) => holeNumber);
}

/**
 * The new number of each hole in a flight's `entries` that was counted from the old start. A hole
 * that was cleared goes where a score on it would, but never changes where the scores go.
 */
export function mapEntriesToNewStart(
  change: StartHoleChange,
  entries: readonly ScoreEntry[],
): Map<number, number> {
  const scoredHoleNumbers = listScoredHoleNumbers(entries);
  const destinations = mapHolesToNewStart(change, scoredHoleNumbers);
  const unmovedHoleNumbers = scoredHoleNumbers.filter((number) => !destinations.has(number));
  for (const { holeNumber } of entries.filter(isEntryUsed)) {
    const destination = mapHolesToNewStart(change, [...scoredHoleNumbers, holeNumber]).get(
      holeNumber,
    );
    if (destination !== undefined && !unmovedHoleNumbers.includes(destination))
      destinations.set(holeNumber, destination);
  }
  return destinations;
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
    if (!isEntryUsed(entry) && !isEntryUsed(source)) return [];
    const clearingEdit = { ...CLEARED_SCORE, editedAt: BEFORE_ALL_EDITS };
    const movedEntry = [clearingEdit, ...listPlayerEdits(source)].reduce<ScoreEntry>(
      (result, edit) => applyScoreEdit(result, redateEdit(result, edit, now)),
      { ...entry, skippedAt: null },
    );
    return source.status === 'skipped'
      ? applyHoleSkip(movedEntry, movedEntry.edits[0]?.editedAt ?? now)
      : movedEntry;
  });
}

/** True when a change of the starting hole has moved a score onto `entry` or away from it. */
export function hasMovedEdits(entry: ScoreEntry): boolean {
  return entry.edits.some(({ originalEditedAt }) => originalEditedAt !== undefined);
}

/**
 * Dates an edit that waited in an outbox after the move of its hole, which would otherwise supersede
 * it. It loses each field that a player entered or cleared later, before or after the move.
 */
export function redateMovedEdit(entry: ScoreEntry, edit: ScoreEdit): ScoreEdit {
  const [olderEdits, newerEdits] = partition(
    entry.edits,
    (storedEdit) => getOriginalTime(storedEdit) < edit.editedAt,
  );
  const lostFields = SCORE_FIELDS.filter((field) => findLatestEdit(newerEdits, field));
  return redateEdit({ ...entry, edits: olderEdits }, omit(edit, lostFields), edit.editedAt);
}
