import {
  findPointAlongLine,
  calculateLineLengthMeters,
  MS_PER_MINUTE,
  MS_PER_SECOND,
} from '@fairpace/domain';
import { range } from 'es-toolkit';

import { createUser } from './accounts.ts';
import { createFix, createFlight, getFlight } from './flights.ts';

/** The start of a fix bucket, about 90 minutes ago. */
export const START_TIME = (Math.floor(Date.now() / MS_PER_MINUTE) - 90) * MS_PER_MINUTE;

export function toTimestamp(minutes) {
  return START_TIME + minutes * MS_PER_MINUTE;
}

/** A fix every 30 s from each tee to its green. A hole takes 12 minutes, and hole 1 starts at minute 0. */
export function createTrack(course, holeNumbers, offsetSeconds = 0) {
  return holeNumbers.flatMap((holeNumber) => {
    const { centreLine } = course.holes[holeNumber - 1];
    const lengthMeters = calculateLineLengthMeters(centreLine);
    return range(24).map((step) =>
      createFix(
        findPointAlongLine(centreLine, (Math.min(step, 20) / 20) * lengthMeters),
        toTimestamp((holeNumber - 1) * 12 + step / 2) + offsetSeconds * MS_PER_SECOND,
      ),
    );
  });
}

/** A waiting flight of two golfers, with its tee time at minute 0. */
export async function createPair(server, course, overrides = {}) {
  const golfers = [await createUser(server), await createUser(server)];
  const flight = await createFlight(server, course, golfers, { teeTime: START_TIME, ...overrides });
  return { golfer: golfers[0], partner: golfers[1], flight };
}

export async function getHoleLogs(user, flight) {
  return (await getFlight(user, flight)).progress.holeLogs;
}

/** Each hole log as [hole number, entry in whole minutes, whether it is measured]. */
export async function listHoleEntries(user, flight) {
  return (await getHoleLogs(user, flight)).map(({ holeNumber, enteredAt, isEstimated }) => [
    holeNumber,
    Math.floor((enteredAt - START_TIME) / MS_PER_MINUTE),
    !isEstimated,
  ]);
}
