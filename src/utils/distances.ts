import { formatNumber } from './numbers';

export type DistanceUnit = 'meters' | 'yards';

const METERS_PER_YARD = 0.9144;

export const DISTANCE_UNIT_SYMBOLS: Record<DistanceUnit, string> = { meters: 'm', yards: 'yd' };

/** Converts `meters` to a whole number of `unit`. */
export function convertDistance(meters: number, unit: DistanceUnit): number {
  return Math.round(unit === 'yards' ? meters / METERS_PER_YARD : meters);
}

/** "352 m", "385 yd". */
export function formatDistance(meters: number, unit: DistanceUnit): string {
  return `${formatNumber(convertDistance(meters, unit))} ${DISTANCE_UNIT_SYMBOLS[unit]}`;
}
