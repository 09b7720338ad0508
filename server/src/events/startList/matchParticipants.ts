import { GUEST_NAME } from '@fairpace/domain';

import { getNameKey } from '../../sheets/cells/parseNames.ts';
import type { RowProblem, SheetEntry } from '../../sheets/sheets.schemas.ts';
import type { Participant } from '../participants/participants.schemas.ts';

export interface MatchedEntry extends SheetEntry {
  /** Undefined for a new participant. */
  participant: Participant | undefined;
}

export function isUnnamedGuest({ name, email }: Pick<SheetEntry, 'name' | 'email'>): boolean {
  return name === GUEST_NAME && email === null;
}

function indexByName<Item extends { name: string }>(items: Item[]): Map<string, Item[]> {
  const itemsByName = new Map<string, Item[]>();
  for (const item of items) {
    const key = getNameKey(item.name);
    if (key && item.name !== GUEST_NAME)
      itemsByName.set(key, [...(itemsByName.get(key) ?? []), item]);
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
  entry: SheetEntry,
  firstWithEmail: SheetEntry | undefined,
  sameNameEntries: SheetEntry[],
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
  entries: SheetEntry[],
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

/** Guests share a name, so each takes a stored guest of the flight that `getFlightId` gives it. */
export function matchGuests(
  entries: MatchedEntry[],
  participants: Participant[],
  getFlightId: (entry: MatchedEntry) => string | undefined,
): Map<MatchedEntry, Participant> {
  const matches = new Map<MatchedEntry, Participant>();
  let guests = participants.filter(isUnnamedGuest);
  for (const entry of entries.filter(isUnnamedGuest)) {
    const guest = guests.find(
      ({ flightId }) => !entry.start || !flightId || flightId === getFlightId(entry),
    );
    if (guest) matches.set(entry, guest);
    guests = guests.filter((candidate) => candidate !== guest);
  }
  return matches;
}
