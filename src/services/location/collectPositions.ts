import type { DevicePosition, LocationService } from './types';

interface SamplingOptions {
  /** A watch can start with a cached position from where the user stood before. */
  maxAgeMs: number;
  timeoutMs: number;
  /** Ends the sampling before the timeout. */
  isSufficient: (position: DevicePosition) => boolean;
  /** Ends the sampling when the caller no longer needs a position. */
  signal?: AbortSignal;
}

/** Watches the position for at most `timeoutMs`, and resolves to the recent ones, oldest first. */
export async function collectPositions(
  location: LocationService,
  { maxAgeMs, timeoutMs, isSufficient, signal }: SamplingOptions,
): Promise<DevicePosition[]> {
  const positions: DevicePosition[] = [];
  let finishSampling: () => void;
  const sampling = new Promise<void>((resolve) => {
    finishSampling = resolve;
  });
  signal?.addEventListener('abort', () => finishSampling());
  const stopWatch = await location.watchPosition((position) => {
    if (Date.now() - position.recordedAt > maxAgeMs) return;
    positions.push(position);
    if (isSufficient(position)) finishSampling();
  });
  const timer = setTimeout(() => finishSampling(), timeoutMs);
  await sampling;
  clearTimeout(timer);
  stopWatch();
  return positions;
}
