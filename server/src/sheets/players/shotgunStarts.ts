import { groupBy, mapValues, uniq } from 'es-toolkit';
import { DateTime } from 'luxon';

import type { SheetPlayer } from '../sheets.schemas.ts';

/** One or two starting holes are a one-tee or two-tee start. */
const MIN_SHOTGUN_HOLE_COUNT = 3;
const LETTERS = ['A', 'B'];

function getHoleKey({ start, booking }: SheetPlayer): string {
  return start ? `${booking.courseName} ${start.startHole}` : '';
}

/** Sorts in starting order, and differs between the flights of one hole. */
function getFlightKey({ start, booking }: SheetPlayer): string {
  const isLast = start?.shotgunLabel?.endsWith('B') ?? false;
  return `${start?.localTime} ${Number(isLast)} ${booking.groupName?.padStart(10) ?? ''}`;
}

function addMinutes(localTime: string, minutes: number): string {
  return DateTime.fromISO(localTime, { zone: 'utc' }).plus({ minutes }).toFormat('HH:mm');
}

/** Labels a shotgun's flights. A B flight that is listed with A's time starts one interval later. */
export function resolveShotgunStarts<Player extends SheetPlayer>(
  sheetPlayers: Player[],
  intervalMinutes: number,
): Player[] {
  const flightKeysByHole = mapValues(groupBy(sheetPlayers, getHoleKey), (holePlayers) =>
    uniq(holePlayers.map(getFlightKey)).sort(),
  );
  const listFlightKeys = (sheetPlayer: SheetPlayer): string[] =>
    flightKeysByHole[getHoleKey(sheetPlayer)] ?? [];
  // More flights than letters from one hole are consecutive tee times.
  const shotgunHoles = uniq(
    sheetPlayers.flatMap((sheetPlayer) =>
      sheetPlayer.start && listFlightKeys(sheetPlayer).length <= LETTERS.length
        ? sheetPlayer.start.startHole
        : [],
    ),
  );
  const hasLabels = sheetPlayers.some(({ start }) => start?.shotgunLabel);
  if (shotgunHoles.length < MIN_SHOTGUN_HOLE_COUNT && !hasLabels) return sheetPlayers;

  return sheetPlayers.map((sheetPlayer) => {
    const flightKeys = listFlightKeys(sheetPlayer);
    if (
      !sheetPlayer.start ||
      (!sheetPlayer.start.shotgunLabel && flightKeys.length > LETTERS.length)
    )
      return sheetPlayer;
    const { localTime, startHole } = sheetPlayer.start;
    const index = flightKeys.indexOf(getFlightKey(sheetPlayer));
    const letter = flightKeys.length > 1 ? LETTERS[index] : '';
    const shotgunLabel = sheetPlayer.start.shotgunLabel ?? `${startHole}${letter}`;
    const sharesTime =
      localTime && shotgunLabel.endsWith('B') && flightKeys[index - 1]?.startsWith(localTime);
    return {
      ...sheetPlayer,
      start: {
        localTime: sharesTime ? addMinutes(localTime, intervalMinutes) : localTime,
        startHole,
        shotgunLabel,
      },
    };
  });
}
