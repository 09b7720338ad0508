import { formatNumber } from './numbers';

export type DistanceUnit = 'meters' | 'yards';

export const METERS_PER_UNIT: Record<DistanceUnit, number> = { meters: 1, yards: 0.9144 };

export const DISTANCE_UNIT_SYMBOLS: Record<DistanceUnit, string> = { meters: 'm', yards: 'yd' };

/** Converts `meters` to a whole number of `unit`. */
export function convertDistance(meters: number, unit: DistanceUnit): number {
  return Math.round(meters / METERS_PER_UNIT[unit]);
}

/** "352 m", "385 yd". */
export function formatDistance(meters: number, unit: DistanceUnit): string {
  return `${formatNumber(convertDistance(meters, unit))} ${DISTANCE_UNIT_SYMBOLS[unit]}`;
}
