import type { Timestamp } from '../time.ts';
import {
  applyScoreEdit,
  createScoreEdit,
  createScoreEntry,
  type ScoreEdit,
  type ScoreEntry,
} from './scoreEntry.ts';
import type { ScoreChanges } from './scoreFields.ts';

function getScoreChanges({ status, strokes, putts, fairway, penalties }: ScoreEntry): ScoreChanges {
  return { strokes: status === 'picked_up' ? status : strokes, putts, fairway, penalties };
}

export function hasScoreValues(entry: ScoreEntry): boolean {
  return (
    entry.status === 'skipped' ||
    Object.values(getScoreChanges(entry)).some((value) => value !== null)
  );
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
    const edit = createScoreEdit(entry, getScoreChanges(source), now);
    const skippedAt = source.status === 'skipped' ? edit.editedAt : null;
    return applyScoreEdit({ ...entry, skippedAt }, edit);
  });
}

/** The edits of a move, and each edit that is redated after it, are a millisecond apart. */
const MOVE_DURATION_MS = 1000;

/**
 * Dates an edit that waited in an outbox after the move of its hole, which would otherwise supersede
 * it. An edit that a player has made since the move still wins.
 */
export function redateMovedEdit(entry: ScoreEntry, edit: ScoreEdit, movedAt: Timestamp): ScoreEdit {
  const isEditedSinceMove = entry.edits.some(
    ({ editedAt }) => editedAt > movedAt + MOVE_DURATION_MS,
  );
  return isEditedSinceMove ? edit : createScoreEdit(entry, edit, edit.editedAt);
}
