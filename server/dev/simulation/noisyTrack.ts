import {
  BACKGROUND_FIX_INTERVAL_MS,
  FIX_INTERVAL_MS,
  type Hole,
  movePoint,
  MS_PER_MINUTE,
  MS_PER_SECOND,
} from '@fairpace/domain';
import { randomNormal } from 'd3-random';
import { range } from 'es-toolkit';

import type { TrackPoint } from '../replay/inputFiles.ts';
import { findPosition, listWalks } from '../simulator/track.ts';
import type { RandomSource } from './random.ts';
import type { SimulatedFlight } from './types.ts';

const NOISE_METERS = 5;
const POOR_FIX_PROBABILITY = 0.03;
const POOR_FIX_NOISE_METERS = 20;
const LOST_FIX_PROBABILITY = 0.03;
/** A phone in a pocket takes half as many fixes. */
const BACKGROUND_PROBABILITY = 0.5;
const EXTRA_TRACKING_MS = 3 * MS_PER_MINUTE;

/** What the flight's phone records, with times from its tee time. */
export function recordNoisyTrack(
  flight: SimulatedFlight<Hole>,
  random: RandomSource,
): TrackPoint[] {
  const walks = listWalks(flight, null);
  const drawNoise = randomNormal.source(random)();
  const intervalMs =
    random() < BACKGROUND_PROBABILITY ? BACKGROUND_FIX_INTERVAL_MS : FIX_INTERVAL_MS;
  const durationMs = (flight.playedHoles.at(-1)?.leftAt ?? flight.teeTime) - flight.teeTime;
  return range(-EXTRA_TRACKING_MS, durationMs + EXTRA_TRACKING_MS, intervalMs)
    .filter(() => random() >= LOST_FIX_PROBABILITY)
    .map((elapsedMs) => {
      const accuracyMeters = random() < POOR_FIX_PROBABILITY ? POOR_FIX_NOISE_METERS : NOISE_METERS;
      const position = findPosition(walks, flight.teeTime + elapsedMs);
      const northPoint = movePoint(position, drawNoise() * accuracyMeters, 0);
      const point = movePoint(northPoint, drawNoise() * accuracyMeters, 90);
      return { ...point, accuracyMeters, elapsedSeconds: elapsedMs / MS_PER_SECOND };
    });
}
