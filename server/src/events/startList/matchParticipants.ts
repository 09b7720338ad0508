import { deburr } from 'es-toolkit';

import type { Participant } from '../participants/participants.schemas.ts';
import type { RowProblem, StartListEntry } from './startList.schemas.ts';

export interface MatchedEntry extends StartListEntry {
  /** Undefined for a new participant. */
  participant: Participant | undefined;
}

/** Equal for names that differ only in case, accents, punctuation or word order. */
function getNameKey(name: string): string {
  const words = deburr(name)
    .toLowerCase()
    .replace(/['’]/g, '')
    .match(/[\p{L}\p{M}\p{N}]+/gu);
  return words?.sort().join(' ') ?? '';
}

function indexByName<Item extends { name: string }>(items: Item[]): Map<string, Item[]> {
  const itemsByName = new Map<string, Item[]>();
  for (const item of items) {
    const key = getNameKey(item.name);
    if (key) itemsByName.set(key, [...(itemsByName.get(key) ?? []), item]);
  }
  return itemsByName;
}

/** The first item with each address. */
function indexByEmail<Item extends { email: string | null }>(
  items: Item[],
): Map<string | null, Item> {
  return new Map(
    items
      .filter((item) => item.email)
      .toReversed()
      .map((item) => [item.email, item]),
  );
}

function findDuplicateProblem(
  entry: StartListEntry,
  firstWithEmail: StartListEntry | undefined,
  sameNameEntries: StartListEntry[],
): RowProblem | undefined {
  if (firstWithEmail && firstWithEmail !== entry) {
    return {
      column: 'email',
      message: `Row ${firstWithEmail.rowNumber} has the same e-mail address. If two players share it, keep it for one of them`,
    };
  }
  const duplicate = sameNameEntries
    .slice(0, sameNameEntries.indexOf(entry))
    .find((other) => !other.email || !entry.email);
  return (
    duplicate && {
      column: 'name',
      message: `Row ${duplicate.rowNumber} has the same name. If these are two players, add an initial or give each an e-mail address`,
    }
  );
}

/** Finds each entry's participant by e-mail address, or else by name, and reports duplicates. */
export function matchParticipants(
  entries: StartListEntry[],
  participants: Participant[],
): MatchedEntry[] {
  const entriesByEmail = indexByEmail(entries);
  const entriesByName = indexByName(entries);
  const participantsByEmail = indexByEmail(participants);
  const unmatchedByName = indexByName(
    participants.filter((participant) => !entriesByEmail.has(participant.email)),
  );

  return entries.map((entry) => {
    const nameKey = getNameKey(entry.name);
    const emailMatch = participantsByEmail.get(entry.email);
    const candidates = emailMatch ? [emailMatch] : (unmatchedByName.get(nameKey) ?? []);
    if (!emailMatch) unmatchedByName.delete(nameKey);

    const problem: RowProblem | undefined =
      candidates.length > 1
        ? {
            column: 'name',
            message: `The event has ${candidates.length} participants with this name. Add the e-mail address of this one`,
          }
        : findDuplicateProblem(
            entry,
            entriesByEmail.get(entry.email),
            entriesByName.get(nameKey) ?? [],
          );
    return { ...entry, participant: candidates[0], problems: entry.problems.concat(problem ?? []) };
  });
}
