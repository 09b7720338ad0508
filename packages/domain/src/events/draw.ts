import { orderBy, range, sortBy } from 'es-toolkit';

import type { Hole } from '../course/index.ts';
import { MS_PER_MINUTE, type Timestamp } from '../time.ts';
import type { ParticipantStatus, StartType } from './types.ts';

const SHOTGUN_FLIGHTS_PER_HOLE = 2;

export interface DrawOptions {
  startType: StartType;
  firstTeeTime: Timestamp;
  intervalMinutes: number;
  flightSize: number;
  /** The holes that the event plays, sorted by number. */
  holes: readonly Pick<Hole, 'number' | 'par'>[];
}

export interface StartSlot {
  teeTime: Timestamp;
  startHole: number;
  /** "7A" or "7B" in a shotgun start, otherwise null. */
  shotgunLabel: string | null;
}

export interface DrawnFlight<Player> extends StartSlot {
  players: Player[];
}

/** Only an active participant is drawn, and counts towards a flight's player limit. */
export function isActiveParticipant({ status }: { status: ParticipantStatus }): boolean {
  return status === 'active';
}

export function calculateShotgunCapacity(holeCount: number, flightSize: number): number {
  return holeCount * SHOTGUN_FLIGHTS_PER_HOLE * flightSize;
}

/** Sizes differ by at most one. Smaller flights play faster, so they come first. */
export function calculateFlightSizes(playerCount: number, flightSize: number): number[] {
  const flightCount = Math.ceil(playerCount / flightSize);
  return range(flightCount).map((index) => Math.floor((playerCount + index) / flightCount));
}

function getTeeTime(options: DrawOptions, intervalCount: number): Timestamp {
  return options.firstTeeTime + intervalCount * options.intervalMinutes * MS_PER_MINUTE;
}

function listShotgunSlots(flightCount: number, options: DrawOptions): StartSlot[] {
  const firstSlots = options.holes.map(({ number }) => ({
    teeTime: getTeeTime(options, 0),
    startHole: number,
    shotgunLabel: `${number}A`,
  }));
  // Two flights fit on a par 5 at once, while a second flight on a par 3 starts a queue.
  const secondSlots = orderBy(options.holes, ['par'], ['desc']).map(({ number }) => ({
    teeTime: getTeeTime(options, 1),
    startHole: number,
    shotgunLabel: `${number}B`,
  }));
  return sortBy([...firstSlots, ...secondSlots].slice(0, flightCount), ['startHole', 'teeTime']);
}

function listSlots(flightCount: number, options: DrawOptions): StartSlot[] {
  if (options.startType === 'shotgun') return listShotgunSlots(flightCount, options);

  const teeCount = options.startType === 'two_tees' ? 2 : 1;
  const firstStartHole = options.holes[0]?.number ?? 1;
  const secondStartHole = firstStartHole + Math.floor(options.holes.length / 2);
  return range(flightCount).map((index) => ({
    teeTime: getTeeTime(options, Math.floor(index / teeCount)),
    startHole: index % teeCount === 0 ? firstStartHole : secondStartHole,
    shotgunLabel: null,
  }));
}

/** Groups `players` in the given order. Returns null when they exceed a shotgun's capacity. */
export function drawFlights<Player>(
  players: readonly Player[],
  options: DrawOptions,
): DrawnFlight<Player>[] | null {
  const sizes = calculateFlightSizes(players.length, options.flightSize);
  const slots = listSlots(sizes.length, options);
  if (slots.length < sizes.length) return null;

  const remainingPlayers = [...players];
  return slots.map((slot, index) => ({
    ...slot,
    players: remainingPlayers.splice(0, sizes[index]),
  }));
}
