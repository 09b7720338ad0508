import { applyHoleSkip, applyScoreEdit, createScoreEntry } from '@fairpace/domain';
import { sortBy } from 'es-toolkit';

import type { PlayerCard, ScoreEntry } from '@/api/generated';

import type { Operation } from './outbox/operations';

/** The server's entry after a player's edit, from a response or a socket event. */
export interface SavedEntry {
  roundId: string;
  entry: ScoreEntry;
}

export function getScoreEntry(card: PlayerCard, holeNumber: number): ScoreEntry {
  return (
    card.entries.find((entry) => entry.holeNumber === holeNumber) ?? {
      ...createScoreEntry(holeNumber),
      correctedByName: null,
    }
  );
}

function updateEntry(
  card: PlayerCard,
  holeNumber: number,
  update: (entry: ScoreEntry) => ScoreEntry,
): PlayerCard {
  const otherEntries = card.entries.filter((entry) => entry.holeNumber !== holeNumber);
  const entries = [...otherEntries, update(getScoreEntry(card, holeNumber))];
  return { ...card, entries: sortBy(entries, ['holeNumber']) };
}

/** The latest edit of each field wins, so `card` can be older or newer than the saved entry. */
export function mergeSavedEntry(card: PlayerCard, { roundId, entry }: SavedEntry): PlayerCard {
  if (roundId !== card.roundId) return card;
  return updateEntry(card, entry.holeNumber, (stored) =>
    entry.edits.reduce(applyScoreEdit, stored),
  );
}

export function changesScorecard(operation: Operation): boolean {
  return (
    operation.type === 'score' ||
    operation.type === 'confirm_card' ||
    (operation.type === 'answer_skip' && operation.answer === 'accepted')
  );
}

/** `operation` must belong to the flight of `card`. */
export function applyScoreOperation(card: PlayerCard, operation: Operation): PlayerCard {
  if (operation.type === 'score' && operation.roundId === card.roundId) {
    const edit = { ...operation.changes, editedAt: operation.at };
    return updateEntry(card, operation.holeNumber, (entry) => applyScoreEdit(entry, edit));
  }
  if (operation.type === 'confirm_card' && operation.roundId === card.roundId)
    return { ...card, confirmedAt: operation.at };
  if (operation.type === 'answer_skip' && operation.answer === 'accepted')
    return updateEntry(card, operation.holeNumber, (entry) => applyHoleSkip(entry, operation.at));
  return card;
}
