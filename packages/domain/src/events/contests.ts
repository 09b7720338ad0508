import { orderBy } from 'es-toolkit';
import type { ContestType } from './types.ts';

export interface Contest {
  holeNumber: number;
  type: ContestType;
}

const DISTANCE_ORDERS: Record<ContestType, 'asc' | 'desc'> = {
  nearest_pin: 'asc',
  longest_drive: 'desc',
};

/** Best first. */
export function sortContestEntries<Entry extends { distanceMeters: number }>(
  type: ContestType,
  entries: readonly Entry[],
): Entry[] {
  return orderBy(entries, ['distanceMeters'], [DISTANCE_ORDERS[type]]);
}
