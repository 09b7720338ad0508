import { calculateCoursePace, MS_PER_HOUR } from '@fairpace/domain';
import { expect, it } from 'vitest';

import { createPaceCourse, observeDay } from './observeDay.ts';
import { simulateDay } from './simulateDay.ts';
import { STANDARD_HOLES } from './standardHoles.ts';
import { createShotgunStarts, createTwoTeeStarts } from './starts.ts';

const TEE_TIMES = { firstTeeTime: 0, intervalMinutes: 10, flightCount: 22 };
const SLOW_INDEX = 6;

const STARTS = [
  ['two-tee', createTwoTeeStarts(TEE_TIMES)],
  ['shotgun', createShotgunStarts(STANDARD_HOLES, TEE_TIMES)],
];

function calculatePaceAfterThreeHours(starts, slowOverrides) {
  const flights = simulateDay({
    seed: 1,
    holes: STANDARD_HOLES,
    starts: starts.map((start, index) => ({
      ...start,
      isBooked: true,
      paceFactor: 1,
      ...(index === SLOW_INDEX && { paceFactor: 1.25, ...slowOverrides }),
    })),
  });
  const snapshot = observeDay(flights, createPaceCourse(STANDARD_HOLES), 3 * MS_PER_HOUR);
  const { flights: entries, delaySections } = calculateCoursePace(snapshot);
  const slowEntries = entries.filter(({ pace }) => pace.delayCause === 'own_pace');
  return { slowFlightIds: slowEntries.map(({ flight }) => flight.id), delaySections };
}

it.each(STARTS)('names only the slow flight after a %s start', (_name, starts) => {
  expect(calculatePaceAfterThreeHours(starts)).toEqual({ slowFlightIds: ['6'], delaySections: [] });
});

it.each(STARTS)('puts an untracked slow group in a section after a %s start', (_name, starts) => {
  expect(calculatePaceAfterThreeHours(starts, { isUntracked: true })).toMatchObject({
    slowFlightIds: [],
    delaySections: [{ groupIds: ['6'] }],
  });
});
