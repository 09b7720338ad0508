import { orderBy, uniq } from 'es-toolkit';

import type { Timestamp } from '../time.ts';
import {
  CLEARED_SCORE,
  type FairwayResult,
  getMaxPenalties,
  SCORE_FIELDS,
  type ScoreChanges,
} from './scoreFields.ts';

export const SCORE_STATUSES = ['unscored', 'holed', 'picked_up', 'skipped'] as const;
export type ScoreStatus = (typeof SCORE_STATUSES)[number];

export interface ScoreEdit extends ScoreChanges {
  /** When the golfer made the edit, on the server's clock. */
  editedAt: Timestamp;
  /** The `editedAt` that the edit had before it moved to another hole. */
  originalEditedAt?: Timestamp;
}

/** One player's record of one hole. `listHoleScores` adds what depends on par and handicap. */
export interface ScoreEntry {
  holeNumber: number;
  status: ScoreStatus;
  /** Includes penalties. Null unless `status` is `holed`. */
  strokes: number | null;
  putts: number | null;
  fairway: FairwayResult | null;
  penalties: number | null;
  /** The entry in the hole's contest. */
  contestMeters: number | null;
  /** The latest edit of each field, newest first. The values above are derived from these. */
  edits: ScoreEdit[];
  skippedAt: Timestamp | null;
  /** The time of the organiser's correction, which locks the entry. */
  correctedAt: Timestamp | null;
}

export function createScoreEntry(holeNumber: number): ScoreEntry {
  return {
    holeNumber,
    status: 'unscored',
    ...CLEARED_SCORE,
    contestMeters: null,
    edits: [],
    skippedAt: null,
    correctedAt: null,
  };
}

/** An edit that wins over those in `entry`, even if they came from a clock that is ahead of `now`. */
export function createScoreEdit(
  entry: ScoreEntry,
  changes: ScoreChanges,
  now: Timestamp,
): ScoreEdit {
  return { ...changes, editedAt: Math.max(now, ...entry.edits.map((edit) => edit.editedAt + 1)) };
}

/** Orders edits with equal times by their content, which is the same on every device. */
function serializeChanges(edit: ScoreEdit): string {
  return SCORE_FIELDS.map((field) => String(edit[field])).join();
}

export function findLatestEdit(
  edits: ScoreEdit[],
  field: keyof ScoreChanges,
): ScoreEdit | undefined {
  return edits.find((edit) => edit[field] !== undefined);
}

function mergeEdits(storedEdits: ScoreEdit[], newEdit: ScoreEdit): ScoreEdit[] {
  const edits = orderBy(uniq([...storedEdits, newEdit]), ['editedAt', serializeChanges], ['desc']);
  return edits.filter((edit) =>
    SCORE_FIELDS.some((field) => findLatestEdit(edits, field) === edit),
  );
}

function getScoreStatus({ edits, skippedAt }: ScoreEntry): ScoreStatus {
  const { strokes = null, editedAt = -Infinity } = findLatestEdit(edits, 'strokes') ?? {};
  if (strokes === 'picked_up') return 'picked_up';
  if (strokes !== null) return 'holed';
  return skippedAt !== null && skippedAt >= editedAt ? 'skipped' : 'unscored';
}

function deriveValues<Entry extends ScoreEntry>(entry: Entry): Entry {
  const status = getScoreStatus(entry);
  const editedStrokes = findLatestEdit(entry.edits, 'strokes')?.strokes;
  const strokes = typeof editedStrokes === 'number' ? editedStrokes : null;
  const putts = findLatestEdit(entry.edits, 'putts')?.putts ?? null;
  // Valid edits can combine into more putts or penalties than strokes. The true count is then unknown.
  const arePuttsValid = status === 'unscored' || (strokes !== null && (putts ?? 0) <= strokes);
  const validPutts = arePuttsValid ? putts : null;
  const penalties = findLatestEdit(entry.edits, 'penalties')?.penalties ?? null;
  const arePenaltiesValid =
    strokes === null || (penalties ?? 0) <= getMaxPenalties(strokes, validPutts);
  return {
    ...entry,
    status,
    strokes,
    putts: validPutts,
    fairway: findLatestEdit(entry.edits, 'fairway')?.fairway ?? null,
    penalties: arePenaltiesValid ? penalties : null,
    contestMeters: findLatestEdit(entry.edits, 'contestMeters')?.contestMeters ?? null,
  };
}

/** True when `entry` already holds `edit`, or a later edit of each of its fields. */
export function isEditSuperseded(entry: ScoreEntry, edit: ScoreEdit): boolean {
  return mergeEdits(entry.edits, edit).every((mergedEdit) => entry.edits.includes(mergedEdit));
}

/**
 * The latest edit of each field wins, so any order or repetition of the same edits gives the same
 * entry. A locked entry is returned unchanged.
 */
export function applyScoreEdit<Entry extends ScoreEntry>(entry: Entry, edit: ScoreEdit): Entry {
  if (entry.correctedAt !== null) return entry;
  return deriveValues({ ...entry, edits: mergeEdits(entry.edits, edit) });
}

/** Applies the organiser's `changes` over every stored edit, and locks the entry unless it has no score. */
export function applyScoreCorrection<Entry extends ScoreEntry>(
  entry: Entry,
  changes: ScoreChanges,
  correctedAt: Timestamp,
): Entry {
  const edits = mergeEdits(entry.edits, createScoreEdit(entry, changes, correctedAt));
  const correctedEntry = deriveValues({ ...entry, edits });
  return {
    ...correctedEntry,
    correctedAt: correctedEntry.status === 'unscored' ? null : correctedAt,
  };
}

/** A skip never replaces a player's own score, whenever that arrives. A later "Clear" removes it. */
export function applyHoleSkip<Entry extends ScoreEntry>(entry: Entry, skippedAt: Timestamp): Entry {
  if (entry.correctedAt !== null) return entry;
  return deriveValues({ ...entry, skippedAt: Math.max(skippedAt, entry.skippedAt ?? skippedAt) });
}
