import type { ContestType } from '@fairpace/domain';

import { type DistanceUnit, formatDistance } from './distances';
import { formatNumber } from './numbers';

const METERS_PER_FOOT = 0.3048;
const INCHES_PER_FOOT = 12;
const FEET_PER_YARD = 3;

export const CONTEST_NAMES: Record<ContestType, string> = {
  nearest_pin: 'Nearest the pin',
  longest_drive: 'Longest drive',
};

/** The unit in which a distance is typed. Where courses are in yards, a green is measured in feet. */
export function getContestUnit(
  type: ContestType,
  unit: DistanceUnit,
): { symbol: string; meters: number } {
  if (unit === 'meters') return { symbol: 'm', meters: 1 };
  return type === 'nearest_pin'
    ? { symbol: 'ft', meters: METERS_PER_FOOT }
    : { symbol: 'yd', meters: FEET_PER_YARD * METERS_PER_FOOT };
}

/** "2.35 m", "7 ft 9 in", "268 yd". */
export function formatContestDistance(
  type: ContestType,
  meters: number,
  unit: DistanceUnit,
): string {
  if (type === 'longest_drive') return formatDistance(meters, unit);
  if (unit === 'meters') return `${formatNumber(meters, 2)} m`;
  const inches = Math.round((meters / METERS_PER_FOOT) * INCHES_PER_FOOT);
  return `${Math.floor(inches / INCHES_PER_FOOT)} ft ${inches % INCHES_PER_FOOT} in`;
}
