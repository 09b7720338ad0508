import { GUEST_NAME, MAX_PLAYERS_PER_FLIGHT } from '@fairpace/domain';
import { groupBy, sortBy, sum, uniqBy } from 'es-toolkit';

import type { SheetPlayer } from '../sheets.schemas.ts';

export interface SheetGroup<Player extends SheetPlayer = SheetPlayer> {
  start: NonNullable<SheetPlayer['start']>;
  sheetPlayers: Player[];
}

/** Players with the same course, time and starting hole form a group. Sorted by time and hole. */
export function groupPlayers<Player extends SheetPlayer>(
  sheetPlayers: Player[],
): SheetGroup<Player>[] {
  const playersByStart = groupBy(sheetPlayers, ({ start, booking }) =>
    JSON.stringify([start, booking.courseName?.toLowerCase()]),
  );
  const groups = Object.values(playersByStart).flatMap((members) =>
    members[0]?.start ? { start: members[0].start, sheetPlayers: members } : [],
  );
  return sortBy(groups, [
    ({ start }) => start.localTime ?? '',
    ({ start }) => start.startHole,
    ({ start }) => start.shotgunLabel ?? '',
  ]);
}

/** Parties that share a tee time each have a count. A group's own count can repeat on its rows. */
function calculateGroupSize(sheetPlayers: SheetPlayer[]): number {
  const counts = uniqBy(
    sheetPlayers,
    ({ booking, rowNumber }) => booking.reference ?? rowNumber,
  ).map(({ booking }) => booking.playerCount ?? 0);
  const isRepeatedSize =
    sum(counts) > MAX_PLAYERS_PER_FLIGHT ||
    sheetPlayers.every(
      ({ booking }) => !booking.reference && booking.playerCount === sheetPlayers.length,
    );
  return isRepeatedSize ? Math.max(...counts) : sum(counts);
}

/** A guest for each player whom a group's count includes but the file does not name. */
export function listUnnamedGuests(sheetPlayers: SheetPlayer[]): SheetPlayer[] {
  return groupPlayers(sheetPlayers).flatMap(({ sheetPlayers: members }) => {
    const [first] = members;
    if (!first) return [];
    return Array.from({ length: calculateGroupSize(members) - members.length }, () => ({
      ...first,
      name: GUEST_NAME,
      email: null,
      handicap: null,
      courseHandicap: null,
      gender: null,
      problems: [],
    }));
  });
}

/** On a tee sheet, every player needs a start, and a group has a size limit. */
export function addStartProblems(sheetPlayers: SheetPlayer[]): SheetPlayer[] {
  const groupSizes = new Map(
    groupPlayers(sheetPlayers).flatMap((group) =>
      group.sheetPlayers.map((sheetPlayer) => [sheetPlayer, group.sheetPlayers.length]),
    ),
  );
  return sheetPlayers.map((sheetPlayer) => {
    const size = groupSizes.get(sheetPlayer);
    if (sheetPlayer.problems.length > 0 || (size && size <= MAX_PLAYERS_PER_FLIGHT))
      return sheetPlayer;
    const message = size
      ? `${size} players have this tee time and hole. A group has at most ${MAX_PLAYERS_PER_FLIGHT}`
      : 'This player has no tee time';
    return { ...sheetPlayer, problems: [{ column: 'teeTime', message }] };
  });
}
