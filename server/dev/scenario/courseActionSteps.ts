import { randomUUID } from 'node:crypto';

import { DateTime } from 'luxon';

import type { OperationInput } from './operations.ts';
import { createStep } from './step.ts';

function createDayInput(): OperationInput {
  return { path: { date: DateTime.utc().toISODate() } };
}

export const COURSE_ACTION_STEPS = [
  createStep('createUntrackedFlight', 'marshal', () => ({
    body: { id: randomUUID(), playerNames: ['Mika Laine'], currentHole: 4 },
  })),
  createStep('saveSighting', 'marshal', ({ values }) => ({
    path: { sightingId: values.flightId },
    body: { groupId: values.flightId, holeNumber: 1 },
  })),
  createStep('deleteSighting', 'marshal', ({ values }) => ({
    path: { sightingId: values.flightId },
  })),
  createStep('getDayReview', 'marshal', createDayInput),
  createStep('listDayTracks', 'marshal', createDayInput),
  createStep('getFlightDelay', 'player'),
  createStep('sendCourseBroadcast', 'marshal', () => ({
    body: { id: randomUUID(), body: 'Buggies on paths only' },
  })),
  createStep('delayCourseFlights', 'marshal', ({ values }) => ({
    body: { id: values.delayId, minutes: 5 },
  })),
  createStep('listCourseDelays', 'marshal'),
  createStep('listEventDelays', 'organiser'),
  createStep('shortenCourseDelay', 'marshal', () => ({ body: { minutes: 0 } })),
  createStep('shortenEventDelay', 'organiser', () => ({ body: { minutes: 0 } })),
  createStep('suspendPlay', 'marshal', ({ values }) => ({
    body: { id: values.suspensionId, reason: 'Lightning' },
  })),
  createStep('getSuspensionAcknowledgements', 'marshal'),
  createStep('acknowledgeSuspension', 'player', () => ({ body: { at: Date.now() } })),
  createStep('resumePlay', 'marshal'),
];
