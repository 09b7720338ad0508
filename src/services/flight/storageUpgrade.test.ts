import AsyncStorage from '@react-native-async-storage/async-storage';
import { omit } from 'es-toolkit';

import { usePreferencesStore } from '@/stores/preferencesStore';

import { courseRecords } from '../../../dev/mock-server/handlers/courses/courses';
import { flagRecords } from '../../../dev/mock-server/handlers/courses/flags';
import { createMockFlight, flightRecords } from '../../../dev/mock-server/handlers/flights/flights';
import { addMockMessage, messageRecords } from '../../../dev/mock-server/handlers/duty/messages';
import { getMockScorecard } from '../../../dev/mock-server/handlers/flights/scores';
import STORED_VALUES from '../../../test/fixtures/storage-1.1.1.json';
import {
  HOLES,
  listScoredHoles,
  listUploadedFixes,
  playHole,
  restartPhone,
  restoreConnection,
} from '../../../test/support/flightScenario';
import { startPhoneWithStorage } from '../../../test/support/storedRelease';
import { readStoredValue } from '../storage/storage';

// Release 1.1.1 wrote the fixture: a flight on hole 3 without a signal, with a score that met a
// server fault, a queued hole change, fix, reply and score, and an unsent flag.

let phone;

beforeEach(async () => {
  phone = await startPhoneWithStorage(STORED_VALUES);
});

it('opens the round on its hole without a signal', () => {
  expect(phone.getState().activeFlight).toMatchObject({
    currentHole: { number: 3, label: '3' },
    progress: { status: 'playing' },
  });
});

it('has every field of a current response', () => {
  const { course, flight, messages, scorecard } = phone.getState().cachedFlight;
  const currentFlight = createMockFlight();
  const pairs = [
    // The mock's record also has the fields of a course summary.
    [course, omit(courseRecords.courses[0], ['isInUse', 'holeIds'])],
    [course.holes[0], HOLES[0]],
    [flight, currentFlight],
    [flight.plan, currentFlight.plan],
    [flight.players[0], currentFlight.players[0]],
    [flight.pace, currentFlight.pace],
    [flight.progress, currentFlight.progress],
    [flight.progress.detector, currentFlight.progress.detector],
    [messages[0], addMockMessage()],
    [scorecard, getMockScorecard()],
    [scorecard.players[0], getMockScorecard().players[0]],
  ];

  const missingFields = pairs.flatMap(([stored, current]) =>
    Object.keys(current).filter((field) => !(field in stored)),
  );

  expect(missingFields).toEqual([]);
});

it('keeps detecting holes without a signal', async () => {
  await playHole(phone, 3);
  await playHole(phone, 4);

  expect(phone.getState().activeFlight.currentHole.number).toBe(4);
});

it('delivers everything that was queued', async () => {
  await restoreConnection(phone);

  expect(listScoredHoles()).toEqual([2, 3]);
  expect(flightRecords.commands).toMatchObject([{ type: 'set_hole', holeNumber: 3 }]);
  expect(listUploadedFixes()).toHaveLength(1);
  expect(messageRecords.messages).toMatchObject([{ body: 'On our way' }]);
  expect(flagRecords.flags).toEqual([{ holeNumber: 1, point: HOLES[0].greenCentre }]);
  expect(phone.getState()).toMatchObject({ queuedOperations: [], deadLetters: [] });
});

it('queues the flag once, and discards the query cache', async () => {
  phone = await restartPhone(phone);

  expect(phone.getState().queuedOperations.filter(({ type }) => type === 'set_flag')).toHaveLength(
    1,
  );
  expect(await AsyncStorage.getItem('user:user-1:query-cache')).toBeNull();
});

it('downloads the course again', async () => {
  flightRecords.flight.version = 1000;

  await restoreConnection(phone);

  expect(phone.getState().cachedFlight.course.holes[0].id).toBe(HOLES[0].id);
});

it('keeps the distance unit', async () => {
  await usePreferencesStore.persist.rehydrate();

  expect(usePreferencesStore.getState().distanceUnit).toBe('yards');
});

it("keeps an admin's unsaved course edits", async () => {
  const key = 'user:user-1:course-setup:course-1';
  const state = { setup: { revision: 3 }, editedCourse: { name: 'Edited' } };
  await AsyncStorage.setItem(key, JSON.stringify({ version: 1, state }));

  expect(await readStoredValue(key)).toMatchObject({ ...state, setup: { holeIds: [] } });
});
