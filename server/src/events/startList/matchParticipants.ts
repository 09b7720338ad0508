import { GUEST_NAME } from '@fairpace/domain';

import { getNameKey } from '../../sheets/cells/parseNames.ts';
import type { RowProblem, SheetPlayer } from '../../sheets/sheets.schemas.ts';
import type { Participant } from '../state/participants.schemas.ts';

export interface MatchedPlayer extends SheetPlayer {
  /** Undefined for a new participant. */
  participant: Participant | undefined;
}

export function isUnnamedGuest({ name, email }: Pick<SheetPlayer, 'name' | 'email'>): boolean {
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
  sheetPlayer: SheetPlayer,
  firstWithEmail: SheetPlayer | undefined,
  sameNamePlayers: SheetPlayer[],
): RowProblem | undefined {
  if (firstWithEmail && firstWithEmail !== sheetPlayer) {
    return {
      column: 'email',
      message: `Row ${firstWithEmail.rowNumber} has the same e-mail address. If two players share it, keep it for one of them`,
    };
  }
  const duplicate = sameNamePlayers
    .slice(0, sameNamePlayers.indexOf(sheetPlayer))
    .find((other) => !other.email || !sheetPlayer.email);
  return (
    duplicate && {
      column: 'name',
      message: `Row ${duplicate.rowNumber} has the same name. If these are two players, add an initial or give each an e-mail address`,
    }
  );
}

/** Finds each player's participant by e-mail address, or else by name, and reports duplicates. */
export function matchParticipants(
  sheetPlayers: SheetPlayer[],
  participants: Participant[],
): MatchedPlayer[] {
  const playersByEmail = indexByEmail(sheetPlayers);
  const playersByName = indexByName(sheetPlayers);
  const participantsByEmail = indexByEmail(participants);
  const unmatchedByName = indexByName(
    participants.filter((participant) => !playersByEmail.has(participant.email)),
  );

  return sheetPlayers.map((sheetPlayer) => {
    const nameKey = getNameKey(sheetPlayer.name);
    const emailMatch = participantsByEmail.get(sheetPlayer.email);
    const candidates = emailMatch ? [emailMatch] : (unmatchedByName.get(nameKey) ?? []);
    if (!emailMatch) unmatchedByName.delete(nameKey);

    const problem: RowProblem | undefined =
      candidates.length > 1
        ? {
            column: 'name',
            message: `The event has ${candidates.length} participants with this name. Add the e-mail address of this one`,
          }
        : findDuplicateProblem(
            sheetPlayer,
            playersByEmail.get(sheetPlayer.email),
            playersByName.get(nameKey) ?? [],
          );
    return {
      ...sheetPlayer,
      participant: candidates[0],
      problems: sheetPlayer.problems.concat(problem ?? []),
    };
  });
}

/** Guests share a name, so each takes a stored guest of the flight that `getFlightId` gives it. */
export function matchGuests(
  sheetPlayers: MatchedPlayer[],
  participants: Participant[],
  getFlightId: (sheetPlayer: MatchedPlayer) => string | undefined,
): Map<MatchedPlayer, Participant> {
  const matches = new Map<MatchedPlayer, Participant>();
  let guests = participants.filter(isUnnamedGuest);
  for (const sheetPlayer of sheetPlayers.filter(isUnnamedGuest)) {
    const guest = guests.find(
      ({ flightId }) => !sheetPlayer.start || !flightId || flightId === getFlightId(sheetPlayer),
    );
    if (guest) matches.set(sheetPlayer, guest);
    guests = guests.filter((candidate) => candidate !== guest);
  }
  return matches;
}
