import type { DevicePosition } from './types';

/**
 * Returns `positions` on the device's clock. Android dates some by the satellites' clock, which is
 * the server's. The clock on which the newest position is nearer to now is taken to be its own.
 * `clockOffsetMs` is the server's clock minus the device's.
 */
export function alignPositionTimes(
  positions: DevicePosition[],
  clockOffsetMs: number,
): DevicePosition[] {
  const ageMs = Date.now() - Math.max(...positions.map(({ recordedAt }) => recordedAt));
  const isSatelliteTime = Math.abs(ageMs + clockOffsetMs) < Math.abs(ageMs);
  if (!isSatelliteTime) return positions;
  return positions.map((position) => ({
    ...position,
    recordedAt: position.recordedAt - clockOffsetMs,
  }));
}
