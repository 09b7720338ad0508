import { findPointAlongLine, MS_PER_MINUTE } from '@fairpace/domain';
import { focusManager } from '@tanstack/react-query';

import { createMessageActions } from '@/services/flight/actions/messageActions';
import { createFlightActions } from '@/services/flight/actions/flightActions';
import { useClockStore } from '@/stores/clockStore';

import { MOCK_COURSE } from '../../dev/mock-server/handlers/courses/courses';
import { createMockFlight, flightRecords } from '../../dev/mock-server/handlers/flights/flights';
import { fixRecords } from '../../dev/mock-server/handlers/flights/fixes';
import { scoreRecords } from '../../dev/mock-server/handlers/flights/scores';
import { setOffline } from './mockApi';
import { createTestServices, restartProcess, signIn, trackFlight } from './testServices';

// Drives the flight runtime with no component mounted. The clock moves only by `advanceClock`.

export const TEE_TIME = Date.UTC(2027, 4, 15, 8);
export const HOLES = MOCK_COURSE.holes;

let now;

beforeEach(() => {
  now = TEE_TIME;
  jest.spyOn(Date, 'now').mockImplementation(() => now);
  focusManager.setFocused(true);
  useClockStore.setState({ offsetMs: 0 });
  flightRecords.flight = createMockFlight();
});

export function advanceClock(ms) {
  now += ms;
}

export async function createPhone(services) {
  const client = await services.flightRuntime.loadClient();
  const actions = { ...createFlightActions(client), ...createMessageActions(client) };
  const { getState } = client.store;
  return {
    ...services,
    ...actions,
    client,
    getState,
    saveStrokes: (holeNumber, strokes) =>
      actions.saveScore('flight-1', getState().cachedFlight.scorecard.players[0], holeNumber, {
        strokes,
      }),
    /** Runs the location task with a position recorded now. */
    recordPosition: (point, overrides) =>
      services.flightRuntime.handlePositions([createPosition(point, overrides)]),
  };
}

/** A signed-in phone that tracks `flightRecords.flight`. */
export async function startPhone(overrides) {
  const services = createTestServices(overrides);
  await signIn(services);
  await trackFlight(services);
  const phone = await createPhone(services);
  await phone.client.synchronizeFlight();
  return phone;
}

export async function restartPhone(phone) {
  const services = restartProcess(phone);
  await services.session.restoreSession();
  return createPhone(services);
}

export function createPosition(point, overrides) {
  return { ...point, accuracyMeters: 5, recordedAt: now, ...overrides };
}

/** Walks from the tee to the green in 12.5 minutes, with a position every 30 s. */
export async function playHole(phone, holeNumber) {
  for (let stepIndex = 0; stepIndex < 25; stepIndex += 1) {
    await phone.recordPosition(
      findPointAlongLine(HOLES[holeNumber - 1].centreLine, stepIndex * 25),
    );
    advanceClock(MS_PER_MINUTE / 2);
  }
}

export function listUploadedFixes() {
  return fixRecords.batches.flatMap(({ fixes }) => fixes);
}

export async function restoreConnection(phone) {
  setOffline(false);
  await phone.client.synchronizeFlight();
}

export function listScoredHoles() {
  return scoreRecords.edits.map(({ holeNumber }) => holeNumber);
}
